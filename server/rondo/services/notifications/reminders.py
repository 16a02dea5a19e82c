from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.events import Event
from rondo.models.studios import Membership, Studio
from rondo.schemas.notifications import ReminderResponse

# iOS keeps at most 64 pending local notifications per app.
MAX_REMINDER_COUNT = 60


async def list_reminders(transaction: Transaction, user_id: UUID) -> list[ReminderResponse]:
    """The client's next booked classes, across all of their studios."""
    rows = await transaction.session.execute(
        select(
            Booking.event_id,
            Event.studio_id,
            Studio.name.label("studio_name"),
            Studio.timezone,
            Event.title,
            Event.location,
            Event.start_at,
        )
        .join(Membership, Membership.id == Booking.membership_id)
        .join(Event, Event.id == Booking.event_id)
        .join(Studio, Studio.id == Event.studio_id)
        .where(
            Membership.client_id == user_id,
            Event.studio_id == Membership.studio_id,
            Event.start_at > transaction.now,
            Booking.status == BookingStatus.BOOKED,
        )
        .order_by(Event.start_at, Event.id)
        .limit(MAX_REMINDER_COUNT)
    )
    return [ReminderResponse.model_validate(row) for row in rows]
