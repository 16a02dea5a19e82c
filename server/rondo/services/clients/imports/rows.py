"""Validates the cells of each row."""

import re
from dataclasses import dataclass
from datetime import date

from pydantic import TypeAdapter

from rondo.errors import InvalidFieldError
from rondo.schemas.base import EmailAddress, Name, Phone
from rondo.schemas.client_imports import (
    DateOrder,
    ImportField,
    ImportOptionsRequest,
    RowErrorCode,
    RowErrorResponse,
)
from rondo.schemas.clients import MAX_CREDITS
from rondo.services.clients.imports.expiry_dates import infer_date_order, parse_date
from rondo.services.clients.imports.tables import UNCALCULATED_FORMULA, TableRow
from rondo.services.clients.imports.vocabulary import (
    CREDIT_UNITS,
    EMPTY_MARKERS,
    TOTAL_LABELS,
    UNLIMITED_WORDS,
    fold_text,
)

NAME_FIELDS = (ImportField.FIRST_NAME, ImportField.NAME, ImportField.LAST_NAME)
NAME_ADAPTER = TypeAdapter[str](Name)
EMAIL_ADAPTER = TypeAdapter[str](EmailAddress)
PHONE_ADAPTER = TypeAdapter[str](Phone)

# Exports protect text from spreadsheet programs as 'value or ="value".
TEXT_GUARD_PATTERN = re.compile(r"""^'(?=[-+=@\d])(.*)$|^="(.*)"$""")
# At most two decimals, because "1,000" may be a thousand.
CREDITS_PATTERN = re.compile(r"\+?(\d{1,9}(?:[.,]\d{1,2})?(?:[Ee]\+?\d{1,2})?) ?([^\W\d]*)")
# HTML, Markdown, or a spreadsheet error such as #REF!.
MARKUP_PATTERN = re.compile(r"<\w+>|\*\*|^#[A-Z]")

Values = dict[ImportField, str]


@dataclass(frozen=True, slots=True)
class ImportRow:
    number: int
    name: str
    email: str | None
    phone: str
    # None means unlimited, and 0 means no balance.
    credits: int | None
    expiry: date | None


@dataclass(frozen=True, slots=True)
class InvalidRow:
    error: RowErrorResponse
    client_key: str


class CellError(Exception):
    def __init__(self, code: RowErrorCode, value: str = "") -> None:
        super().__init__(f"{code}: {value!r}")
        self.code = code
        self.value = value


def fold_name(name: str) -> str:
    return fold_text(name) or name


def get_phone_suffix(phone: str) -> str:
    """The last digits are the same in the national and the international form."""
    return re.sub(r"\D", "", phone)[-8:]


def build_client_key(name: str, email: str | None, phone: str) -> str:
    """Rows with the same key describe the same client."""
    return email.lower() if email else f"{fold_name(name)}|{get_phone_suffix(phone)}"


def build_mapping(options: ImportOptionsRequest) -> dict[ImportField, int]:
    mapping = {assignment.field: assignment.index for assignment in options.mapping}
    if len(set(mapping.values())) < len(options.mapping):
        raise InvalidFieldError("mapping", "mapping_repeated", "mapping repeats a field or index")
    if mapping.keys().isdisjoint(NAME_FIELDS):
        raise InvalidFieldError("mapping", "mapping_name_missing", "mapping has no name field")
    return mapping


def read_values(row: TableRow, mapping: dict[ImportField, int]) -> Values:
    values = dict.fromkeys(ImportField, "")
    for field, index in mapping.items():
        if index < len(row.cells) and row.cells[index].lower() not in EMPTY_MARKERS:
            values[field] = TEXT_GUARD_PATTERN.sub(r"\1\2", row.cells[index])
    return values


def join_name(values: Values) -> str:
    parts = [values[field] for field in NAME_FIELDS if values[field]]
    return " ".join(part.title() if part.isupper() or part.islower() else part for part in parts)


def validate_cell(adapter: TypeAdapter[str], text: str, code: RowErrorCode) -> str:
    try:
        return adapter.validate_python(text)
    except ValueError:
        raise CellError(code, text) from None


def parse_name(values: Values) -> str:
    name = join_name(values)
    if not name:
        raise CellError(RowErrorCode.NAME_MISSING)
    has_details = any(value for field, value in values.items() if field not in NAME_FIELDS)
    # A footer such as "Exported on 3 May" is alone in its row.
    is_footer = not has_details and re.search(r"[\d:#*]", name)
    if is_footer or MARKUP_PATTERN.search(name) or not any(map(str.isalpha, name)):
        raise CellError(RowErrorCode.NAME_INVALID, name)
    return validate_cell(NAME_ADAPTER, name, RowErrorCode.NAME_TOO_LONG)


def parse_credits(text: str) -> int | None:
    if not text:
        return 0
    if fold_text(text) in UNLIMITED_WORDS:
        return None
    match = CREDITS_PATTERN.fullmatch(text)
    if match is not None:
        credits, unit = float(match[1].replace(",", ".")), fold_text(match[2])
        if credits.is_integer() and credits <= MAX_CREDITS and (not unit or unit in CREDIT_UNITS):
            return int(credits)
    raise CellError(RowErrorCode.CREDITS_INVALID, text)


def parse_expiry(text: str, credits: int | None, date_order: DateOrder) -> date | None:
    if not text and credits is None:
        raise CellError(RowErrorCode.EXPIRY_REQUIRED)
    if not text or credits == 0:
        return None
    try:
        return parse_date(text, date_order)
    except ValueError:
        raise CellError(RowErrorCode.EXPIRY_INVALID, text) from None


def parse_row(number: int, values: Values, date_order: DateOrder) -> ImportRow:
    if UNCALCULATED_FORMULA in values.values():
        raise CellError(RowErrorCode.FORMULA_UNCALCULATED)
    name = parse_name(values)
    email = values[ImportField.EMAIL].removeprefix("mailto:")
    email = email and validate_cell(EMAIL_ADAPTER, email, RowErrorCode.EMAIL_INVALID)
    phone = validate_cell(PHONE_ADAPTER, values[ImportField.PHONE], RowErrorCode.PHONE_INVALID)
    credits = parse_credits(values[ImportField.CREDITS])
    expiry = parse_expiry(values[ImportField.EXPIRY], credits, date_order)
    return ImportRow(number, name, email or None, phone, credits, expiry)


def is_total_row(values: Values) -> bool:
    return not values[ImportField.EMAIL] and fold_text(join_name(values)) in TOTAL_LABELS


def parse_rows(
    rows: list[TableRow], options: ImportOptionsRequest
) -> tuple[list[ImportRow], list[InvalidRow]]:
    mapping = build_mapping(options)
    values_by_row = [(row, read_values(row, mapping)) for row in rows]
    date_order = options.date_order or infer_date_order(
        values[ImportField.EXPIRY] for _, values in values_by_row
    )
    valid_rows: list[ImportRow] = []
    invalid_rows: list[InvalidRow] = []
    for row, values in values_by_row:
        if not any(values.values()) or is_total_row(values):
            continue
        try:
            valid_rows.append(parse_row(row.number, values, date_order))
        except CellError as cell_error:
            name = join_name(values)
            error = RowErrorResponse(
                row_number=row.number,
                name=name,
                code=cell_error.code,
                value=cell_error.value,
                other_row_number=None,
            )
            key = build_client_key(name, values[ImportField.EMAIL], values[ImportField.PHONE])
            invalid_rows.append(InvalidRow(error, key))
    return valid_rows, invalid_rows
