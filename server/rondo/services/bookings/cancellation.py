from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.events import Event
from rondo.models.notifications import NotificationTopic
from rondo.models.studios import Membership
from rondo.schemas.bookings import BookingResponse
from rondo.services.access import Caller
from rondo.services.bookings.history import get_booking_response
from rondo.services.bookings.locks import lock_events_and_clients
from rondo.services.bookings.notices import notify_about_event
from rondo.services.bookings.release import release_bookings
from rondo.services.bookings.spots import get_cancel_deadline


async def cancel_booking(
    transaction: Transaction, caller: Caller, booking_id: UUID, *, refund_credit: bool
) -> BookingResponse:
    """`refund_credit` is the coach's choice. Cancelling again changes nothing."""
    result = await transaction.session.execute(
        select(Booking, Membership)
        .join(Membership, Membership.id == Booking.membership_id)
        .where(Booking.id == booking_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Booking")
    booking, membership = row
    caller.check_membership_access(membership)
    (event,) = await lock_events_and_clients(transaction, [booking.event_id], [membership.id])
    await transaction.session.refresh(booking)
    if booking.status is not BookingStatus.CANCELLED:
        if caller.is_coach:
            await cancel_as_coach(transaction, booking, event, membership, refund_credit)
        else:
            await cancel_as_client(transaction, booking, event)
    return await get_booking_response(transaction, booking_id)


async def cancel_as_client(transaction: Transaction, booking: Booking, event: Event) -> None:
    if transaction.now >= get_cancel_deadline(event, is_cutoff_waived=booking.cutoff_waived):
        raise ConflictError(
            "cutoff_passed",
            f"The cancellation cutoff of event {event.id} has passed",
            details={"cutoffHours": event.cutoff_hours},
        )
    if booking.status is not BookingStatus.BOOKED:
        raise ConflictError("attendance_recorded", f"Booking {booking.id} is {booking.status}")
    await release_bookings(transaction, [booking], refund_credit=True)


async def cancel_as_coach(
    transaction: Transaction,
    booking: Booking,
    event: Event,
    membership: Membership,
    refund_credit: bool,
) -> None:
    await release_bookings(transaction, [booking], refund_credit=refund_credit)
    if booking.complimentary:
        message_key = "cancelled_by_coach"
    elif refund_credit:
        message_key = "cancelled_by_coach_with_refund"
    else:
        message_key = "cancelled_by_coach_without_refund"
    await notify_about_event(
        transaction, [membership.client_id], event, NotificationTopic.BOOKINGS, message_key
    )
