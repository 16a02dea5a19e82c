"""Generates the events of a series. Every writer holds the studio's schedule lock."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select

from rondo.context import Context, Transaction
from rondo.errors import ConflictError, InvalidFieldError
from rondo.models.events import Closure, Event, EventSeries
from rondo.schemas.scheduling import Recurrence
from rondo.services.announcements import announce_studio_change
from rondo.services.dates import ONE_DAY, get_local_date
from rondo.services.scheduling.locks import lock_schedule
from rondo.services.scheduling.recurrence import (
    GENERATION_HORIZON,
    IS_SERIES_UNFINISHED,
    get_occurrence_start,
    list_days,
    list_occurrence_dates,
    set_start_time,
)


async def list_closed_days(
    transaction: Transaction, studio_id: UUID, first_day: date, last_day: date
) -> set[date]:
    """Returns every day of the closures that overlap the range."""
    closures = await transaction.session.scalars(
        select(Closure).where(
            Closure.studio_id == studio_id,
            Closure.first_day <= last_day,
            Closure.last_day >= first_day,
        )
    )
    return {day for closure in closures for day in list_days(closure.first_day, closure.last_day)}


async def check_studio_open(transaction: Transaction, studio_id: UUID, day: date) -> None:
    if await list_closed_days(transaction, studio_id, day, day):
        raise ConflictError(
            "closed_on_day", f"The studio is closed on {day}", fields={"startAt": "closed_on_day"}
        )


async def list_following_ids(transaction: Transaction, event: Event) -> list[UUID]:
    """Returns `event` and the later occurrences that have not started, cancelled ones included."""
    later_ids = await transaction.session.scalars(
        select(Event.id).where(
            Event.series_id == event.series_id,
            Event.occurrence_date > event.occurrence_date,
            Event.start_at > transaction.now,
        )
    )
    return [event.id, *later_ids]


async def list_vacant_dates(
    transaction: Transaction, series: EventSeries, first_day: date, last_day: date
) -> list[date]:
    """Returns the future days of the rule on which the studio is open and no event exists."""
    occupied_days = await transaction.session.scalars(
        select(Event.occurrence_date).where(
            Event.series_id == series.id, Event.occurrence_date.between(first_day, last_day)
        )
    )
    closed_days = await list_closed_days(transaction, series.studio_id, first_day, last_day)
    excluded_days = {*occupied_days, *closed_days}
    return [
        day
        for day in list_occurrence_dates(series, first_day, last_day)
        if day not in excluded_days and get_occurrence_start(series, day) > transaction.now
    ]


async def create_occurrences(
    transaction: Transaction, series: EventSeries, first_day: date, last_day: date
) -> None:
    for day in await list_vacant_dates(transaction, series, first_day, last_day):
        transaction.session.add(
            Event(
                studio_id=series.studio_id,
                series_id=series.id,
                occurrence_date=day,
                start_at=get_occurrence_start(series, day),
                **series.copy_details(),
            )
        )
        announce_studio_change(transaction, series.studio_id)


async def extend_series(transaction: Transaction, series: EventSeries) -> None:
    horizon = max(transaction.now.date(), series.first_day) + GENERATION_HORIZON
    last_day = min(horizon, series.last_day or date.max)
    if last_day > series.generated_until:
        await create_occurrences(transaction, series, series.generated_until + ONE_DAY, last_day)
        series.generated_until = last_day


def check_recurrence_includes_day(recurrence: Recurrence, day: date) -> None:
    if day.isoweekday() not in recurrence.weekdays:
        raise InvalidFieldError(
            "weekdays", "start_day_not_selected", f"weekdays must include {day.isoweekday()}"
        )
    if recurrence.last_day is not None and recurrence.last_day < day:
        raise InvalidFieldError("lastDay", "end_before_start", f"lastDay is before {day}")


async def start_series(
    transaction: Transaction, event: Event, recurrence: Recurrence, timezone: str
) -> None:
    """Makes `event` the first occurrence of a new series."""
    first_day = get_local_date(event.start_at, timezone)
    check_recurrence_includes_day(recurrence, first_day)
    series = EventSeries(
        studio_id=event.studio_id,
        first_day=first_day,
        generated_until=first_day,
        **recurrence.model_dump(),
        **event.copy_details(),
    )
    set_start_time(series, event.start_at, timezone)
    await transaction.insert_row(series)
    event.series_id = series.id
    event.occurrence_date = first_day
    await extend_series(transaction, series)


async def find_series_to_extend(transaction: Transaction) -> Sequence[UUID]:
    horizon = transaction.now.date() + GENERATION_HORIZON
    series_ids = await transaction.session.scalars(
        select(EventSeries.id).where(EventSeries.generated_until < horizon, IS_SERIES_UNFINISHED)
    )
    return series_ids.all()


async def extend_series_by_id(context: Context, series_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        series = await transaction.session.get_one(EventSeries, series_id)
        await lock_schedule(transaction, series.studio_id)
        await transaction.session.refresh(series)
        await extend_series(transaction, series)
