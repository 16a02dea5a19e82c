"""Reads dates as spreadsheets write them in the five languages."""

import re
from collections.abc import Iterable
from datetime import date, timedelta

from babel.dates import get_month_names

from rondo.errors import InvalidInputError
from rondo.schemas.client_imports import DateOrder
from rondo.services.clients.imports.vocabulary import fold_text
from rondo.services.notifications.messages import FORMAT_LOCALES

FIRST_YEAR = 2000
LAST_YEAR = 2099
# A date cell without its format shows the number of days since this date.
SPREADSHEET_EPOCH = date(1899, 12, 30)

TIME_SUFFIX_PATTERN = re.compile(r"[T, ]+\d{1,2}:\d{2}.*$")
NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2}) (\d{1,2}) (\d{4}|\d{2})")
YEAR_FIRST_PATTERN = re.compile(r"(\d{4}) (\d{1,2}) (\d{1,2})|(20\d{2})(\d{2})(\d{2})")
SERIAL_NUMBER_PATTERN = re.compile(r"(\d{5})( \d+)?")

MONTH_NUMBERS = {
    spelling: number
    for locale in FORMAT_LOCALES.values()
    for number, name in get_month_names("wide", locale=locale).items()
    for spelling in (fold_text(name), fold_text(name)[:4], fold_text(name)[:3])
    # "jui" abbreviates both juin and juillet.
    if spelling != "jui"
} | {"mrz": 3, "maerz": 3}


def fold_date(text: str) -> str:
    return fold_text(TIME_SUFFIX_PATTERN.sub("", text))


def build_date(year: int, month: int, day: int) -> date:
    full_year = year + FIRST_YEAR if year < 100 else year
    if not FIRST_YEAR <= full_year <= LAST_YEAR:
        raise ValueError(f"year {full_year} is outside {FIRST_YEAR} to {LAST_YEAR}")
    return date(full_year, month, day)


def parse_date(text: str, date_order: DateOrder) -> date:
    """Raises ValueError when `text` is not one complete date."""
    folded_text = fold_date(text)
    if match := YEAR_FIRST_PATTERN.fullmatch(folded_text):
        return build_date(*(int(group) for group in match.groups() if group))
    if match := NUMERIC_DATE_PATTERN.fullmatch(folded_text):
        first, second, year = map(int, match.groups())
        month, day = (second, first) if date_order is DateOrder.DAY_FIRST else (first, second)
        return build_date(year, month, day)
    if match := SERIAL_NUMBER_PATTERN.fullmatch(folded_text):
        serial_date = SPREADSHEET_EPOCH + timedelta(days=int(match[1]))
        return build_date(serial_date.year, serial_date.month, serial_date.day)
    return parse_date_with_month_name(folded_text)


def parse_date_with_month_name(folded_text: str) -> date:
    words = re.findall(r"[a-z]+", folded_text)
    months = [MONTH_NUMBERS[word] for word in words if word in MONTH_NUMBERS]
    numbers = re.findall(r"\d+", folded_text)
    if not months or len(numbers) != 2 or max(map(len, numbers)) > 4:
        raise ValueError(f"{folded_text!r} is not a date")
    day, year = reversed(numbers) if len(numbers[0]) == 4 else numbers
    # The last match is the month: "mar." before it is Tuesday in French and Spanish.
    return build_date(int(year), months[-1], int(day))


def infer_date_order(texts: Iterable[str]) -> DateOrder:
    """Returns the order that the column proves, and refuses to guess when it proves none."""
    proven_orders: set[DateOrder] = set()
    ambiguous_dates: list[tuple[str, int, int, int]] = []
    for text in texts:
        if match := NUMERIC_DATE_PATTERN.fullmatch(fold_date(text)):
            first, second, year = map(int, match.groups())
            if second <= 12 < first <= 31:
                proven_orders.add(DateOrder.DAY_FIRST)
            elif first <= 12 < second <= 31:
                proven_orders.add(DateOrder.MONTH_FIRST)
            elif first != second and is_valid_date(year, first, second):
                ambiguous_dates.append((text, year, first, second))
    if len(proven_orders) == 1:
        return proven_orders.pop()
    if not ambiguous_dates:
        return DateOrder.DAY_FIRST
    text, year, first, second = ambiguous_dates[0]
    raise InvalidInputError(
        "import_date_order_required",
        f"dateOrder is required, because {text!r} can be day first or month first",
        details={
            "example": text,
            "dayFirst": build_date(year, second, first).isoformat(),
            "monthFirst": build_date(year, first, second).isoformat(),
        },
    )


def is_valid_date(year: int, month: int, day: int) -> bool:
    try:
        build_date(year, month, day)
    except ValueError:
        return False
    return True
