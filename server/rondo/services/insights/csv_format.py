"""Formats cells so that Excel, set to the coach's language, reads each as its own type."""

import re
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from zoneinfo import ZoneInfo

from rondo.models.users import Locale
from rondo.services.notifications.messages import load_catalog

# Text that Excel would evaluate as a formula, or strip of its leading zero.
UNSAFE_TEXT_PATTERN = re.compile(r"\s*[=+\-@]|0\d+$")

Cell = str | int | Decimal | date | datetime | None


class CsvFormat:
    def __init__(self, locale: Locale, timezone: str) -> None:
        self.delimiter, self._decimal_separator = (",", ".") if locale is Locale.EN else (";", ",")
        self._terms = load_catalog(locale)["export_terms"]
        self._zone = ZoneInfo(timezone)

    def translate_term(self, term: str) -> str:
        return self._terms[term]

    def format_cell(self, cell: Cell) -> str:
        match cell:
            case None:
                return ""
            case StrEnum():
                return self.translate_term(cell)
            case str():
                return f"'{cell}" if UNSAFE_TEXT_PATTERN.match(cell) else cell
            case Decimal():
                return f"{cell:.2f}".replace(".", self._decimal_separator)
            case datetime():
                return f"{cell.astimezone(self._zone):%Y-%m-%d %H:%M}"
            case _:
                return str(cell)
