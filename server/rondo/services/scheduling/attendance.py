from uuid import UUID

from sqlalchemy import select, update

from rondo.context import Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.studios import Membership
from rondo.services.announcements import announce_user_change
from rondo.services.locking import lock_events
from rondo.services.scheduling.locks import get_studio_event


async def set_attendance(
    transaction: Transaction, studio_id: UUID, booking_id: UUID, status: BookingStatus
) -> None:
    """Credits and spots do not change."""
    result = await transaction.session.execute(
        select(Booking, Membership.client_id)
        .join(Membership, Membership.id == Booking.membership_id)
        .where(Booking.id == booking_id, Membership.studio_id == studio_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Booking")
    booking, client_id = row
    (event,) = await lock_events(transaction, [booking.event_id])
    await transaction.session.refresh(booking)
    if booking.status is BookingStatus.CANCELLED:
        raise ConflictError("booking_cancelled", f"Booking {booking.id} is cancelled")
    if status is BookingStatus.NO_SHOW and transaction.now < event.start_at:
        raise ConflictError("not_started", f"Event {event.id} has not started")
    booking.status = status
    announce_user_change(transaction, studio_id, client_id)


async def check_in_all(transaction: Transaction, studio_id: UUID, event_id: UUID) -> None:
    """Marks every client who is still `booked` as attended. No-shows stay as they are."""
    event = await get_studio_event(transaction, studio_id, event_id)
    await lock_events(transaction, [event.id])
    client_ids = await transaction.session.scalars(
        update(Booking)
        .where(
            Booking.event_id == event.id,
            Booking.status == BookingStatus.BOOKED,
            Membership.id == Booking.membership_id,
        )
        .values(status=BookingStatus.ATTENDED)
        .returning(Membership.client_id)
        .execution_options(synchronize_session=False)
    )
    for client_id in client_ids:
        announce_user_change(transaction, studio_id, client_id)
