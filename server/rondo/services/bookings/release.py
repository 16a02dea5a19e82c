"""Gives spots and credits back. The caller holds the locks that each docstring names."""

from collections import Counter
from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from rondo.context import Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.entitlements import Entitlement
from rondo.models.events import Event
from rondo.models.standing_bookings import StandingBooking
from rondo.models.studios import Membership, Studio
from rondo.models.waitlist import WaitlistEntry
from rondo.services.announcements import announce_spots
from rondo.services.bookings.locks import HOLDS_SPOT_OR_CREDIT
from rondo.services.bookings.waitlist import fill_free_spots
from rondo.services.dates import get_local_date

EXPIRED_PACK_EXTENSION = timedelta(days=7)


async def release_bookings(
    transaction: Transaction, bookings: Sequence[Booking], *, refund_credit: bool
) -> None:
    """Cancels `bookings` and offers their spots to the waitlists.

    Requires `lock_events_and_clients` for their events and memberships, taken before `bookings`
    were read. A booking frees its spot once and returns its credit once.
    """
    live_bookings = [
        booking for booking in bookings if booking.status is not BookingStatus.CANCELLED
    ]
    events = await transaction.session.scalars(
        select(Event)
        .where(Event.id.in_({booking.event_id for booking in live_bookings}))
        .order_by(Event.start_at)
    )
    events_by_id = {event.id: event for event in events}
    for booking in live_bookings:
        booking.status = BookingStatus.CANCELLED
        booking.cancelled_at = transaction.now
        events_by_id[booking.event_id].booked_count -= 1
    if refund_credit:
        await refund_credits(transaction, [booking for booking in bookings if booking.holds_credit])
    await fill_free_spots(transaction, events_by_id.values())
    for event in events_by_id.values():
        announce_spots(transaction, event)


async def refund_credits(transaction: Transaction, bookings: Sequence[Booking]) -> None:
    credit_counts = Counter(booking.entitlement_id for booking in bookings)
    rows = await transaction.session.execute(
        select(Entitlement, Studio.timezone)
        .join(Membership, Membership.id == Entitlement.membership_id)
        .join(Studio, Studio.id == Membership.studio_id)
        .where(Entitlement.id.in_(credit_counts.keys()))
        .execution_options(populate_existing=True)
    )
    for entitlement, timezone in rows:
        entitlement.credits_used -= credit_counts[entitlement.id]
        today = get_local_date(transaction.now, timezone)
        if entitlement.subscription_id is None and entitlement.valid_until < today:
            entitlement.valid_until = today + EXPIRED_PACK_EXTENSION
    for booking in bookings:
        booking.holds_credit = False


async def release_future_bookings(
    transaction: Transaction,
    membership_id: UUID,
    *,
    entitlement_ids: Collection[UUID] | None = None,
) -> list[Booking]:
    """Cancels and refunds the client's bookings for classes that have not started.

    Requires `lock_membership_with_events`. The caller tells the client.
    """
    statement = (
        select(Booking)
        .join(Event)
        .where(
            Booking.membership_id == membership_id,
            Booking.status != BookingStatus.CANCELLED,
            Event.start_at > transaction.now,
        )
        .order_by(Event.start_at)
        .execution_options(populate_existing=True)
    )
    if entitlement_ids is not None:
        statement = statement.where(Booking.entitlement_id.in_(entitlement_ids))
    bookings = list(await transaction.session.scalars(statement))
    await release_bookings(transaction, bookings, refund_credit=True)
    return bookings


async def release_membership(transaction: Transaction, membership_id: UUID) -> None:
    """For a client who leaves: ends their standing bookings, waitlist entries and bookings.

    Requires `lock_membership_with_events`.
    """
    for model in (StandingBooking, WaitlistEntry):
        await transaction.session.execute(delete(model).where(model.membership_id == membership_id))
    await release_future_bookings(transaction, membership_id)


async def cancel_event_bookings(
    transaction: Transaction, event_ids: Collection[UUID]
) -> dict[UUID, set[UUID]]:
    """Refunds every credit, forfeited ones included, and clears the waitlists.

    Requires `lock_events_and_clients(include_booked=True)`. Maps each event id to the user ids of
    the clients who were booked, waiting or refunded.
    """
    session = transaction.session
    user_ids_by_event_id: dict[UUID, set[UUID]] = {event_id: set() for event_id in event_ids}
    is_waiting = WaitlistEntry.event_id.in_(event_ids)
    waiting_clients = await session.execute(
        select(WaitlistEntry.event_id, Membership.client_id).join(Membership).where(is_waiting)
    )
    for event_id, client_id in waiting_clients:
        user_ids_by_event_id[event_id].add(client_id)
    await session.execute(delete(WaitlistEntry).where(is_waiting))
    result = await session.execute(
        select(Booking, Membership.client_id)
        .join(Membership, Membership.id == Booking.membership_id)
        .where(Booking.event_id.in_(event_ids), HOLDS_SPOT_OR_CREDIT)
        .execution_options(populate_existing=True)
    )
    rows = result.all()
    for booking, client_id in rows:
        user_ids_by_event_id[booking.event_id].add(client_id)
    await release_bookings(transaction, [booking for booking, _ in rows], refund_credit=True)
    return user_ids_by_event_id
