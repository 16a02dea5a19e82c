"""Turns an uploaded CSV or XLSX file into rows of text, starting at the header row."""

import csv
import io
import unicodedata
import zipfile
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from typing import NamedTuple

import charset_normalizer
from openpyxl import load_workbook
from openpyxl.cell.cell import TYPE_NUMERIC, Cell, MergedCell

from rondo.errors import InvalidInputError, PayloadTooLargeError, RondoError
from rondo.schemas.client_imports import MAX_COLUMN_COUNT
from rondo.services.clients.imports.headers import count_header_fields
from rondo.services.clients.imports.vocabulary import fold_text

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_UNCOMPRESSED_BYTES = 30 * 1024 * 1024
# An XLSX file can repeat one shared string in every cell, so its size does not bound its text.
MAX_TEXT_LENGTH = 10_000_000
MAX_CELL_LENGTH = 300
MAX_SHEET_COUNT = 10
LAST_SHEET_ROW_NUMBER = 1_048_576
HEADER_SEARCH_ROW_COUNT = 30
# The first and last row and column. Explicit, because some programs declare wrong dimensions.
SHEET_BOUNDS = (1, LAST_SHEET_ROW_NUMBER, 1, MAX_COLUMN_COUNT)
# The text of a cell whose formula was saved without its result.
UNCALCULATED_FORMULA = "#FORMULA!"

CSV_DELIMITERS = ",;\t|"
CSV_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
ZIP_SIGNATURE = b"PK\x03\x04"
# Shared by .xls files and password-protected .xlsx files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


class TableRow(NamedTuple):
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    # Empty when the file has no header row.
    headers: list[str]
    rows: list[TableRow]

    @property
    def column_count(self) -> int:
        return max(len(self.headers), *(len(row.cells) for row in self.rows))


def read_table(content: bytes) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError("import_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise InvalidInputError("import_legacy_workbook", "file is an XLS or encrypted workbook")
    rows = read_xlsx_rows(content) if content.startswith(ZIP_SIGNATURE) else read_csv_rows(content)
    table = split_header(rows)
    if not table.rows:
        raise InvalidInputError("import_empty", "file has no data row")
    if len(table.rows) > MAX_ROW_COUNT:
        raise build_row_limit_error()
    return table


def build_row_limit_error() -> RondoError:
    return PayloadTooLargeError("import_too_many_rows", f"file exceeds {MAX_ROW_COUNT} rows")


def build_unreadable_error() -> RondoError:
    return InvalidInputError("import_unreadable", "file is neither valid CSV nor valid XLSX")


def format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return value.date().isoformat()
        case float() if value.is_integer():
            return str(int(value))
    words = unicodedata.normalize("NFC", str(value)[:MAX_CELL_LENGTH]).split()
    # Phones and browsers put invisible direction marks around copied numbers.
    return "".join(filter(str.isprintable, " ".join(words)))


def number_rows(value_rows: Iterable[Iterable[object]]) -> Iterator[TableRow]:
    """Yields the rows that hold text, without their trailing empty cells."""
    for number, values in enumerate(value_rows, start=1):
        if not any(values):
            continue
        cells = [format_cell(value) for value in islice(values, MAX_COLUMN_COUNT)]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield TableRow(number, cells)


def collect_rows(rows: Iterable[TableRow]) -> list[TableRow]:
    """Stops at the first row beyond a limit."""
    collected_rows: list[TableRow] = []
    text_length = 0
    for row in rows:
        collected_rows.append(row)
        text_length += sum(map(len, row.cells))
        if len(collected_rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise build_row_limit_error()
        if text_length > MAX_TEXT_LENGTH:
            raise PayloadTooLargeError("import_too_large", f"text exceeds {MAX_TEXT_LENGTH} chars")
    return collected_rows


def score_layout(rows: Iterable[TableRow]) -> tuple[int, int]:
    """Ranks delimiters and sheets: by recognised headers, then by rows with several cells."""
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    field_count = max((count_header_fields(row.cells) for row in first_rows), default=-1)
    return field_count, sum(len(row.cells) > 1 for row in first_rows)


def read_csv_rows(content: bytes) -> list[TableRow]:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=CSV_ENCODINGS, threshold=1).best()
    if decoded is None or "\x00" in str(decoded):
        raise build_unreadable_error()
    text = str(decoded)

    def parse_rows(delimiter: str, *, strict: bool = False) -> Iterator[TableRow]:
        lines = io.StringIO(text, newline="")
        reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
        return number_rows(reader)

    try:
        delimiter = max(CSV_DELIMITERS, key=lambda candidate: score_layout(parse_rows(candidate)))
        # Without `strict`, an unclosed quote would absorb all later rows into one cell.
        return collect_rows(parse_rows(delimiter, strict=True))
    except csv.Error as error:
        raise InvalidInputError("import_broken_quotes", f"Malformed CSV: {error}") from None


def read_xlsx_rows(content: bytes) -> list[TableRow]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            # zipfile reads no more than an entry's declared size, so the sum is a true bound.
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                message = f"file expands beyond {MAX_UNCOMPRESSED_BYTES} bytes"
                raise PayloadTooLargeError("import_too_large", message)
        return read_best_sheet(content)
    except RondoError:
        raise
    except Exception as error:
        # openpyxl has no error type: a damaged file raises whatever its parsers raise.
        raise build_unreadable_error() from error


def read_best_sheet(content: bytes) -> list[TableRow]:
    # openpyxl reads either the formulas or their results.
    with (
        closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as results,
        closing(load_workbook(io.BytesIO(content), read_only=True)) as sources,
    ):
        sheets = [sheet for sheet in results.worksheets if sheet.sheet_state == "visible"]
        sheet = max(
            sheets[:MAX_SHEET_COUNT],
            key=lambda sheet: score_layout(
                number_rows(sheet.iter_rows(*SHEET_BOUNDS, values_only=True))
            )[0],
        )
        row_pairs = zip(
            sheet.iter_rows(*SHEET_BOUNDS),
            sources[sheet.title].iter_rows(*SHEET_BOUNDS, values_only=True),
            strict=True,
        )
        value_rows = (
            list(map(read_cell_value, cells, source_row)) if any(source_row) else []
            for cells, source_row in row_pairs
        )
        return collect_rows(number_rows(value_rows))


def read_cell_value(cell: Cell | MergedCell, source: object) -> object:
    """A formula that yields an empty string has no value either, but is not of the default type."""
    is_uncalculated = source is not None and cell.value is None and cell.data_type == TYPE_NUMERIC
    return UNCALCULATED_FORMULA if is_uncalculated else cell.value


def split_header(rows: list[TableRow]) -> Table:
    """Drops the title above the header row, and the header's repetitions on later pages."""
    if not rows:
        return Table([], [])
    header_row = max(
        rows[:HEADER_SEARCH_ROW_COUNT],
        key=lambda row: (count_header_fields(row.cells), len(row.cells)),
    )
    if count_header_fields(header_row.cells) == 0:
        return Table([], rows)
    header_text = fold_text(" ".join(header_row.cells))
    data_rows = [
        row
        for row in rows
        if row.number > header_row.number and fold_text(" ".join(row.cells)) != header_text
    ]
    return Table(header_row.cells, data_rows)
