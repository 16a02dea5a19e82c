from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

SCHEDULE_WINDOW_DAYS = 14


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_day_start(day: date, timezone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(timezone)).astimezone(UTC)


def get_week_start(day: date) -> date:
    """Weeks run from Monday to Sunday."""
    return day - timedelta(days=day.weekday())
