"""The choices of the time zone picker. Hermes can neither list time zones nor name them."""

from datetime import datetime, timedelta
from functools import cache, lru_cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from babel.dates import get_timezone_location

from rondo.models.users import Locale
from rondo.schemas.studios import TimezoneResponse
from rondo.services.notifications.messages import FORMAT_LOCALES


@cache
def load_country_codes() -> dict[str, str]:
    """Maps each inhabited time zone to its country, which leaves out the historical aliases."""
    table = files("tzdata").joinpath("zoneinfo/zone.tab").read_text(encoding="utf-8")
    rows = [line.split("\t") for line in table.splitlines() if not line.startswith("#")]
    return {timezone: country_code for country_code, _, timezone, *_ in rows}


def describe_timezones(locale: Locale, now: datetime) -> list[TimezoneResponse]:
    return describe_timezones_at(locale, now.replace(minute=0, second=0, microsecond=0))


@lru_cache(maxsize=len(Locale))
def describe_timezones_at(locale: Locale, hour_start: datetime) -> list[TimezoneResponse]:
    """Cached, since naming 400 zones would block the event loop on every request."""
    format_locale = FORMAT_LOCALES[locale]
    return [
        TimezoneResponse(
            iana_name=name,
            city=get_timezone_location(ZoneInfo(name), format_locale, return_city=True),
            country=format_locale.territories[country_code],
            utc_offset_minutes=get_utc_offset_minutes(name, hour_start),
        )
        for name, country_code in sorted(load_country_codes().items())
    ]


def get_utc_offset_minutes(timezone: str, now: datetime) -> int:
    utc_offset = now.astimezone(ZoneInfo(timezone)).utcoffset()
    assert utc_offset is not None, "astimezone returns an aware datetime"
    return utc_offset // timedelta(minutes=1)
