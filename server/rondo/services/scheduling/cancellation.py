from collections.abc import Collection
from uuid import UUID

from sqlalchemy import distinct, func, select, update

from rondo.context import Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.events import Event, EventSeries, EventStatus
from rondo.schemas.scheduling import CancellationImpact, EditScope
from rondo.services.announcements import announce_studio_change
from rondo.services.bookings.locks import lock_events_and_clients
from rondo.services.bookings.release import cancel_event_bookings
from rondo.services.dates import ONE_DAY
from rondo.services.scheduling.locks import get_studio_event, lock_schedule
from rondo.services.scheduling.notices import notify_class_change
from rondo.services.scheduling.occurrences import list_following_ids
from rondo.services.scheduling.recurrence import set_last_day


async def get_cancellation_impact(
    transaction: Transaction, event_ids: Collection[UUID]
) -> CancellationImpact:
    is_live_booking = (Booking.event_id == Event.id) & (Booking.status != BookingStatus.CANCELLED)
    result = await transaction.session.execute(
        select(
            func.count(distinct(Event.id)).label("class_count"),
            func.count(Booking.id).label("booking_count"),
            func.count(distinct(Booking.membership_id)).label("client_count"),
        )
        .select_from(Event)
        .outerjoin(Booking, is_live_booking)
        .where(Event.id.in_(event_ids), Event.status == EventStatus.SCHEDULED)
    )
    return CancellationImpact.model_validate(result.one())


async def cancel_locked_events(
    transaction: Transaction, events: Collection[Event], *, reason: str = ""
) -> None:
    """Refunds and notifies. The caller holds the locks of `events` and of their clients."""
    scheduled_events = [event for event in events if event.status is EventStatus.SCHEDULED]
    for event in scheduled_events:
        event.status = EventStatus.CANCELLED
        event.revision += 1
        announce_studio_change(transaction, event.studio_id)
    user_ids = await cancel_event_bookings(transaction, [event.id for event in scheduled_events])
    user_ids_by_event = {event: user_ids[event.id] for event in scheduled_events}
    message_key = "class_cancelled_with_reason" if reason else "class_cancelled"
    await notify_class_change(transaction, user_ids_by_event, message_key, reason=reason)


async def cancel_events(transaction: Transaction, event_ids: Collection[UUID]) -> list[Event]:
    events = await lock_events_and_clients(transaction, event_ids, include_booked=True)
    await cancel_locked_events(transaction, events)
    return events


async def cancel_event(
    transaction: Transaction, studio_id: UUID, event_id: UUID, scope: EditScope
) -> None:
    await lock_schedule(transaction, studio_id)
    event = await get_studio_event(transaction, studio_id, event_id)
    if scope is EditScope.SINGLE or event.occurrence_date is None:
        await cancel_events(transaction, [event.id])
        return
    series = await transaction.session.get_one(EventSeries, event.series_id)
    set_last_day(series, event.occurrence_date - ONE_DAY)
    following_ids = await list_following_ids(transaction, event)
    for cancelled_event in await cancel_events(transaction, following_ids):
        cancelled_event.occurrence_date = None


async def cancel_studio_schedule(transaction: Transaction, studio_id: UUID) -> None:
    """Ends every series and cancels every future event. Call it before taking any row lock."""
    await lock_schedule(transaction, studio_id)
    await transaction.session.execute(
        update(EventSeries)
        .where(EventSeries.studio_id == studio_id)
        .values(last_day=EventSeries.generated_until)
    )
    event_ids = await transaction.session.scalars(
        select(Event.id).where(Event.studio_id == studio_id, Event.start_at > transaction.now)
    )
    await cancel_events(transaction, list(event_ids))
