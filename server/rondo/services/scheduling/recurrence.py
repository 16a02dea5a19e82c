"""The calendar arithmetic of a series."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from rondo.models.events import EventSeries
from rondo.services.dates import ONE_DAY, get_week_start

GENERATION_HORIZON = timedelta(weeks=12)

IS_SERIES_UNFINISHED = EventSeries.last_day.is_distinct_from(EventSeries.generated_until)


def list_days(first_day: date, last_day: date) -> list[date]:
    return [first_day + offset * ONE_DAY for offset in range((last_day - first_day).days + 1)]


def list_occurrence_dates(series: EventSeries, first_day: date, last_day: date) -> list[date]:
    """Returns the days of the rule from `first_day` to `last_day`, both inclusive."""
    first_week_start = get_week_start(series.first_day)
    days = list_days(max(first_day, series.first_day), min(last_day, series.last_day or last_day))
    return [
        day
        for day in days
        if day.isoweekday() in series.weekdays
        and (day - first_week_start).days // 7 % series.interval_weeks == 0
    ]


def get_occurrence_start(series: EventSeries, day: date) -> datetime:
    """A time that daylight saving skips moves forward by the gap. A repeated one is the first."""
    return datetime.combine(day, series.start_time, ZoneInfo(series.timezone)).astimezone(UTC)


def set_start_time(series: EventSeries, start_at: datetime, timezone: str) -> None:
    series.start_time = start_at.astimezone(ZoneInfo(timezone)).time().replace(fold=0)
    series.timezone = timezone


def set_last_day(series: EventSeries, last_day: date | None) -> None:
    series.last_day = last_day
    series.generated_until = min(series.generated_until, last_day or date.max)
