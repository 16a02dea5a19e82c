"""Renders the texts in `rondo/locales/<locale>/*.toml`.

A message is a table with `title` and `body`. When the values include `count`, `title_one` and
`body_one` replace them for the locale's singular.
"""

import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from pathlib import Path
from zoneinfo import ZoneInfo

import babel
from babel.dates import format_date, format_skeleton, format_time
from babel.numbers import format_currency

from rondo.models.users import Locale

LOCALES_DIRECTORY = Path(__file__).parents[2] / "locales"
FORMAT_LOCALES = {
    Locale.EN: babel.Locale("en", "GB"),
    Locale.FR: babel.Locale("fr", "FR"),
    Locale.DE: babel.Locale("de", "DE"),
    Locale.ES: babel.Locale("es", "ES"),
    Locale.PT: babel.Locale("pt", "PT"),
}


@dataclass(frozen=True)
class Money:
    cents: int


MessageValue = str | int | Money | date | datetime


@dataclass(frozen=True)
class Message:
    title: str
    body: str


@cache
def load_catalog(locale: Locale) -> dict[str, dict[str, str]]:
    catalog: dict[str, dict[str, str]] = {}
    for path in sorted((LOCALES_DIRECTORY / locale).glob("*.toml")):
        catalog |= tomllib.loads(path.read_text(encoding="utf-8"))
    return catalog


def format_value(value: MessageValue, locale: Locale, timezone: str) -> str:
    format_locale = FORMAT_LOCALES[locale]
    match value:
        case Money(cents):
            return format_currency(cents / 100, "EUR", locale=format_locale)
        case datetime():
            zone = ZoneInfo(timezone)
            day = format_skeleton("MMMMEd", value, tzinfo=zone, locale=format_locale)
            return f"{day}, {format_time(value, 'HH:mm', tzinfo=zone)}"
        case date():
            return format_date(value, "long", locale=format_locale)
        case _:
            return str(value)


def render_message(
    message_key: str, locale: Locale, values: Mapping[str, MessageValue], timezone: str = "UTC"
) -> Message:
    templates = load_catalog(locale)[message_key]
    count = values.get("count")
    is_singular = isinstance(count, int) and FORMAT_LOCALES[locale].plural_form(count) == "one"
    texts = {name: format_value(value, locale, timezone) for name, value in values.items()}

    def render_part(part_name: str) -> str:
        singular_template = templates.get(f"{part_name}_one") if is_singular else None
        return (singular_template or templates[part_name]).format_map(texts)

    return Message(render_part("title"), render_part("body"))
