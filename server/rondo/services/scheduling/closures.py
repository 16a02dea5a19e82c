from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.errors import ConflictError, InvalidFieldError, NotFoundError
from rondo.models.events import Category, Closure, Event, EventSeries, EventStatus
from rondo.schemas.scheduling import CancellationImpact, ClosureRange, ClosureRequest
from rondo.services.access import StudioAccess
from rondo.services.announcements import announce_studio_change
from rondo.services.bookings.locks import lock_events_and_clients
from rondo.services.dates import ONE_DAY, get_day_start, get_local_date
from rondo.services.scheduling.cancellation import cancel_locked_events, get_cancellation_impact
from rondo.services.scheduling.locks import lock_schedule
from rondo.services.scheduling.occurrences import create_occurrences, list_closed_days


async def list_closures(transaction: Transaction, studio: StudioAccess) -> list[Closure]:
    """Returns the closures that have not ended."""
    today = get_local_date(transaction.now, studio.timezone)
    closures = await transaction.session.scalars(
        select(Closure)
        .where(Closure.studio_id == studio.studio_id, Closure.last_day >= today)
        .order_by(Closure.first_day)
    )
    return list(closures)


async def check_closure_range(
    transaction: Transaction, studio: StudioAccess, days: ClosureRange
) -> None:
    if days.first_day < get_local_date(transaction.now, studio.timezone):
        raise InvalidFieldError("firstDay", "start_in_past", "firstDay is before today")
    if await list_closed_days(transaction, studio.studio_id, days.first_day, days.last_day):
        raise ConflictError("closure_overlap", "The range overlaps another closure")


async def list_affected_event_ids(
    transaction: Transaction, studio: StudioAccess, days: ClosureRange
) -> list[UUID]:
    event_ids = await transaction.session.scalars(
        select(Event.id).where(
            Event.studio_id == studio.studio_id,
            Event.status == EventStatus.SCHEDULED,
            Event.start_at > transaction.now,
            Event.start_at >= get_day_start(days.first_day, studio.timezone),
            Event.start_at < get_day_start(days.last_day + ONE_DAY, studio.timezone),
        )
    )
    return list(event_ids)


async def preview_closure(
    transaction: Transaction, studio: StudioAccess, days: ClosureRange
) -> CancellationImpact:
    await check_closure_range(transaction, studio, days)
    event_ids = await list_affected_event_ids(transaction, studio, days)
    return await get_cancellation_impact(transaction, event_ids)


async def create_closure(
    transaction: Transaction, studio: StudioAccess, request: ClosureRequest
) -> Closure:
    await lock_schedule(transaction, studio.studio_id)
    await check_closure_range(transaction, studio, request)
    event_ids = await list_affected_event_ids(transaction, studio, request)
    events = await lock_events_and_clients(transaction, event_ids, include_booked=True)
    await cancel_locked_events(transaction, events, reason=request.reason)
    for event in events:
        # An event moved here from an open day keeps that day, or the day would be generated again.
        if event.occurrence_date and request.first_day <= event.occurrence_date <= request.last_day:
            event.occurrence_date = None
    announce_studio_change(transaction, studio.studio_id)
    return await transaction.insert_row(Closure(studio_id=studio.studio_id, **request.model_dump()))


async def delete_closure(transaction: Transaction, studio_id: UUID, closure_id: UUID) -> None:
    """Series get new, empty events on the reopened days. Cancelled events stay cancelled."""
    await lock_schedule(transaction, studio_id)
    closure = await transaction.session.get(Closure, closure_id)
    if closure is None or closure.studio_id != studio_id:
        raise NotFoundError("Closure")
    await transaction.session.delete(closure)
    affected_series = await transaction.session.scalars(
        select(EventSeries)
        .join(Category, Category.id == EventSeries.category_id)
        .where(
            EventSeries.studio_id == studio_id,
            EventSeries.generated_until >= closure.first_day,
            ~Category.archived,
        )
    )
    for series in affected_series:
        last_day = min(closure.last_day, series.generated_until)
        await create_occurrences(transaction, series, closure.first_day, last_day)
    announce_studio_change(transaction, studio_id)
