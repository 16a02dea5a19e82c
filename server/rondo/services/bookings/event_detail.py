from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.models.bookings import Booking
from rondo.models.entitlements import Entitlement
from rondo.models.events import Event, EventSeries
from rondo.schemas.events import EventDetailResponse
from rondo.services.access import Caller
from rondo.services.bookings.schedule import get_event_response
from rondo.services.bookings.standing_bookings import find_standing_booking


async def get_event_detail(
    transaction: Transaction, caller: Caller, event_id: UUID
) -> EventDetailResponse:
    event = await get_event_response(transaction, caller, event_id)
    result = await transaction.session.execute(
        select(Event.occurrence_date, EventSeries.interval_weeks, Entitlement.id, Entitlement.name)
        .select_from(Event)
        .outerjoin(EventSeries, EventSeries.id == Event.series_id)
        .outerjoin(Booking, Booking.id == event.my_booking_id)
        .outerjoin(Entitlement, Entitlement.id == Booking.entitlement_id)
        .where(Event.id == event_id)
    )
    occurrence_date, interval_weeks, entitlement_id, entitlement_name = result.one()
    membership_id = caller.get_studio(event.studio_id).membership_id
    standing_booking = (
        await find_standing_booking(transaction, event_id, membership_id) if membership_id else None
    )
    return EventDetailResponse(
        **dict(event),
        my_entitlement_id=entitlement_id,
        my_entitlement_name=entitlement_name,
        my_standing_booking_id=standing_booking.id if standing_booking else None,
        repeat_weekday=occurrence_date.isoweekday() if occurrence_date else None,
        repeat_interval_weeks=interval_weeks,
    )
