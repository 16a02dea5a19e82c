"""Gives spots and credits back. The caller holds the locks that each docstring names."""

from collections.abc import Collection, Sequence
from datetime import date, timedelta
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
from rondo.services.dates import get_day_start, get_local_date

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
    for event in events_by_id.values():
        await fill_free_spots(transaction, event)
        announce_spots(transaction, event)


async def refund_credits(transaction: Transaction, bookings: Sequence[Booking]) -> None:
    rows = await transaction.session.execute(
        select(Entitlement, Studio.timezone)
        .join(Membership, Membership.id == Entitlement.membership_id)
        .join(Studio, Studio.id == Membership.studio_id)
        .where(Entitlement.id.in_({booking.entitlement_id for booking in bookings}))
        .execution_options(populate_existing=True)
    )
    for entitlement, timezone in rows:
        entitlement.credits_used -= sum(
            booking.entitlement_id == entitlement.id for booking in bookings
        )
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
    first_day: date | None = None,
    last_day: date | None = None,
) -> list[Booking]:
    """Cancels and refunds the client's bookings for classes that have not started.

    Requires `lock_membership_with_events`. The days are inclusive. The caller tells the client.
    """
    timezone = (
        await transaction.session.scalars(
            select(Studio.timezone).join(Membership).where(Membership.id == membership_id)
        )
    ).one()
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
    if first_day is not None:
        statement = statement.where(Event.start_at >= get_day_start(first_day, timezone))
    if last_day is not None:
        range_end = get_day_start(last_day + timedelta(days=1), timezone)
        statement = statement.where(Event.start_at < range_end)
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


async def cancel_event_bookings(transaction: Transaction, event: Event) -> list[UUID]:
    """Refunds every credit, forfeited ones included, and clears the waitlist.

    Requires `lock_events_and_clients(include_booked=True)`. Returns the user ids of the clients
    who were booked, waiting or refunded.
    """
    session = transaction.session
    waiting_client_ids = await session.scalars(
        select(Membership.client_id).join(WaitlistEntry).where(WaitlistEntry.event_id == event.id)
    )
    await session.execute(delete(WaitlistEntry).where(WaitlistEntry.event_id == event.id))
    result = await session.execute(
        select(Booking, Membership.client_id)
        .join(Membership, Membership.id == Booking.membership_id)
        .where(Booking.event_id == event.id, HOLDS_SPOT_OR_CREDIT)
        .execution_options(populate_existing=True)
    )
    rows = result.all()
    await release_bookings(transaction, [booking for booking, _ in rows], refund_credit=True)
    return list({*waiting_client_ids, *(client_id for _, client_id in rows)})
