from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from rondo.context import Transaction
from rondo.models.studios import Studio

SCHEDULE_WINDOW_DAYS = 14
ONE_DAY = timedelta(days=1)


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_day_start(day: date, timezone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(timezone)).astimezone(UTC)


def get_week_start(day: date) -> date:
    """Weeks run from Monday to Sunday."""
    return day - timedelta(days=day.weekday())


async def get_studio_date(transaction: Transaction, studio_id: UUID) -> date:
    studio = await transaction.session.get_one(Studio, studio_id)
    return get_local_date(transaction.now, studio.timezone)
