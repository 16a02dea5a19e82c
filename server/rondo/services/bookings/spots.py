"""The rules on an event's spots, and the one statement that takes a spot."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, false, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm.attributes import set_committed_value

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.entitlements import Entitlement
from rondo.models.events import Event, EventStatus
from rondo.models.studios import Membership
from rondo.models.waitlist import WaitlistEntry
from rondo.schemas.bookings import BookingResponse
from rondo.services.announcements import announce_spots

# A conflict is a live booking for the event or a used idempotency key. It changes nothing.
# A parameter named like a column would also be added to the SET clauses of TAKE_SPOT.
NEW_BOOKING = (
    insert(Booking)
    .values(
        id=bindparam("new_id"),
        event_id=bindparam("new_event_id"),
        membership_id=bindparam("new_membership_id"),
        entitlement_id=bindparam("new_entitlement_id"),
        booked_by=bindparam("new_booked_by"),
        status=bindparam("new_status"),
        complimentary=bindparam("new_complimentary"),
        holds_credit=bindparam("new_holds_credit"),
        cutoff_waived=false(),
        idempotency_key=bindparam("new_idempotency_key"),
        created_at=bindparam("new_created_at"),
    )
    .on_conflict_do_nothing()
    .returning(Booking.id, Booking.event_id, Booking.membership_id, Booking.entitlement_id)
    .cte("new_booking")
)
# One round trip, since the event stays locked until the commit.
TAKE_SPOT = select(NEW_BOOKING.c.id).add_cte(
    update(Event)
    .where(Event.id == NEW_BOOKING.c.event_id)
    .values(booked_count=Event.booked_count + 1)
    .cte("taken_spot"),
    update(Entitlement)
    .where(Entitlement.id == NEW_BOOKING.c.entitlement_id)
    .values(credits_used=Entitlement.credits_used + 1)
    .cte("used_credit"),
    delete(WaitlistEntry)
    .where(
        WaitlistEntry.event_id == NEW_BOOKING.c.event_id,
        WaitlistEntry.membership_id == NEW_BOOKING.c.membership_id,
    )
    .cte("left_waitlist"),
)


def get_cancel_deadline(event: Event, *, is_cutoff_waived: bool = False) -> datetime:
    """The first instant at which a client can no longer cancel."""
    return event.start_at - timedelta(hours=0 if is_cutoff_waived else event.cutoff_hours)


def is_full(event: Event) -> bool:
    return event.booked_count >= event.capacity


def check_not_cancelled(event: Event) -> None:
    if event.status is EventStatus.CANCELLED:
        raise ConflictError("event_cancelled", f"Event {event.id} is cancelled")


def check_upcoming(event: Event, now: datetime) -> None:
    check_not_cancelled(event)
    if now >= event.start_at:
        raise ConflictError("already_started", f"Event {event.id} has started")


async def has_live_booking(transaction: Transaction, event_id: UUID, membership_id: UUID) -> bool:
    booking_id = await transaction.session.scalar(
        select(Booking.id).where(
            Booking.event_id == event_id,
            Booking.membership_id == membership_id,
            Booking.status != BookingStatus.CANCELLED,
        )
    )
    return booking_id is not None


def build_duplicate_error(event: Event) -> ConflictError:
    return ConflictError("duplicate", f"The client already has a booking for event {event.id}")


async def take_spot(
    transaction: Transaction,
    event: Event,
    membership: Membership,
    entitlement_id: UUID | None,
    *,
    booked_by: UUID,
    status: BookingStatus = BookingStatus.BOOKED,
    idempotency_key: str | None = None,
) -> BookingResponse:
    """Requires both locks and a free spot. An `entitlement_id` of None is complimentary."""
    booking = BookingResponse(
        id=uuid4(),
        event_id=event.id,
        client_id=membership.client_id,
        entitlement_id=entitlement_id,
        booked_by=booked_by,
        status=status,
        complimentary=entitlement_id is None,
        holds_credit=entitlement_id is not None,
        created_at=transaction.now,
    )
    values = dict(booking, membership_id=membership.id, idempotency_key=idempotency_key)
    parameters = {f"new_{name}": value for name, value in values.items()}
    if await transaction.session.scalar(TAKE_SPOT, parameters) is None:
        raise build_duplicate_error(event)
    set_committed_value(event, "booked_count", event.booked_count + 1)
    announce_spots(transaction, event)
    return booking
