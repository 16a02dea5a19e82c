"""Edits an event together with the following ones of its series."""

from datetime import date
from uuid import UUID

from rondo.context import Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.events import Event, EventSeries, EventStatus
from rondo.schemas.scheduling import EventSeriesResponse, UpdateEventRequest
from rondo.services.bookings.locks import lock_events_and_clients
from rondo.services.dates import get_local_date, get_week_start
from rondo.services.scheduling.cancellation import cancel_locked_events, get_cancellation_impact
from rondo.services.scheduling.categories import check_category_usable
from rondo.services.scheduling.event_changes import Changes, apply_event_changes
from rondo.services.scheduling.locks import get_studio_event
from rondo.services.scheduling.occurrences import (
    create_occurrences,
    extend_series,
    list_following_ids,
)
from rondo.services.scheduling.recurrence import get_occurrence_start, set_start_time
from rondo.services.scheduling.series_rules import build_moved_recurrence, change_series_rule


async def get_series_response(
    transaction: Transaction, studio_id: UUID, event_id: UUID
) -> EventSeriesResponse:
    event = await get_studio_event(transaction, studio_id, event_id)
    if event.occurrence_date is None:
        raise NotFoundError("Series")
    series = await transaction.session.get_one(EventSeries, event.series_id)
    following_ids = await list_following_ids(transaction, event)
    return EventSeriesResponse(
        id=series.id,
        weekdays=series.weekdays,
        interval_weeks=series.interval_weeks,
        last_day=series.last_day,
        occurrence_date=event.occurrence_date,
        following=await get_cancellation_impact(transaction, following_ids),
    )


async def update_following_events(
    transaction: Transaction, first_event: Event, request: UpdateEventRequest, timezone: str
) -> None:
    series = await transaction.session.get_one(EventSeries, first_event.series_id)
    following_ids = await list_following_ids(transaction, first_event)
    events = await lock_events_and_clients(transaction, following_ids, include_booked=True)
    events_by_day = {event.occurrence_date: event for event in events if event.occurrence_date}
    old_day = min(events_by_day)
    new_day = get_new_occurrence_date(series, first_event, old_day, request, timezone)

    changes = request.get_changes()
    for name in changes.keys() - {"start_at"}:
        setattr(series, name, changes[name])
    if request.start_at is not None:
        set_start_time(series, request.start_at, timezone)
    await check_category_usable(transaction, series.studio_id, series.category_id)

    changes_rule = request.recurrence is not None or new_day != old_day
    if changes_rule:
        recurrence = request.recurrence or build_moved_recurrence(series, old_day, new_day)
        await change_series_rule(transaction, series, events_by_day, recurrence, new_day)
        dropped_events = [event for event in events if event.occurrence_date is None]
        if not request.allow_cancellation:
            await check_no_bookings(transaction, dropped_events)
        await cancel_locked_events(transaction, dropped_events)

    changes_by_event = {
        event: build_inherited_changes(transaction, series, event, day, changes)
        for day, event in events_by_day.items()
        if event.status is EventStatus.SCHEDULED
    }
    changes_by_event[first_event] = changes
    first_event.overridden_fields = sorted({*first_event.overridden_fields} - changes.keys())
    await apply_event_changes(transaction, changes_by_event)

    if changes_rule:
        await create_occurrences(transaction, series, series.first_day, series.generated_until)
        await extend_series(transaction, series)


def get_new_occurrence_date(
    series: EventSeries,
    event: Event,
    occurrence_date: date,
    request: UpdateEventRequest,
    timezone: str,
) -> date:
    if request.start_at is None:
        return occurrence_date
    # A new start moves the series to the studio's zone, in which the class may be on another day.
    new_day = get_local_date(request.start_at, timezone)
    if new_day == get_local_date(event.start_at, series.timezone):
        return occurrence_date
    if get_week_start(new_day) != get_week_start(occurrence_date):
        raise ConflictError(
            "series_move_outside_week",
            f"With scope following, startAt must stay in the week of {occurrence_date}",
            fields={"startAt": "series_move_outside_week"},
        )
    return new_day


def build_inherited_changes(
    transaction: Transaction, series: EventSeries, event: Event, old_day: date, changes: Changes
) -> Changes:
    """Returns the part of a series edit that reaches `event`, with the start on its own day."""
    inherited_changes = {name: value for name, value in changes.items() if name != "start_at"}
    day = event.occurrence_date or old_day
    start_at = get_occurrence_start(series, day)
    if ("start_at" in changes or day != old_day) and start_at > transaction.now:
        inherited_changes["start_at"] = start_at
    return {
        name: value
        for name, value in inherited_changes.items()
        if name not in event.overridden_fields
    }


async def check_no_bookings(transaction: Transaction, events: list[Event]) -> None:
    impact = await get_cancellation_impact(transaction, [event.id for event in events])
    if impact.booking_count > 0:
        raise ConflictError(
            "would_cancel_bookings",
            f"The rule cancels {impact.booking_count} bookings; set allowCancellation to accept",
            details=impact.model_dump(by_alias=True),
        )
