"""Takes every lock that freeing a spot needs: a freed spot spends a waiting client's credit."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import or_, select, union

from rondo.context import Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.events import Event
from rondo.models.studios import Membership
from rondo.models.waitlist import WaitlistEntry
from rondo.services.locking import lock_events, lock_membership, lock_memberships

# A cancellation without refund has freed its spot but still holds its credit.
HOLDS_SPOT_OR_CREDIT = or_(Booking.status != BookingStatus.CANCELLED, Booking.holds_credit)


async def lock_events_and_clients(
    transaction: Transaction,
    event_ids: Collection[UUID],
    membership_ids: Collection[UUID] = (),
    *,
    include_booked: bool = False,
) -> list[Event]:
    """Locks the events, then `membership_ids` and the waiting (and booked) memberships."""
    session = transaction.session
    events = await lock_events(transaction, event_ids)
    affected_ids = set(membership_ids)
    affected_ids.update(
        await session.scalars(
            select(WaitlistEntry.membership_id).where(WaitlistEntry.event_id.in_(event_ids))
        )
    )
    if include_booked:
        affected_ids.update(
            await session.scalars(
                select(Booking.membership_id).where(
                    Booking.event_id.in_(event_ids), HOLDS_SPOT_OR_CREDIT
                )
            )
        )
    await lock_memberships(transaction, affected_ids)
    return events


async def lock_membership_with_events(transaction: Transaction, membership_id: UUID) -> Membership:
    await lock_memberships_with_events(transaction, [membership_id])
    # Holds the lock already. This reads the row, or raises if a claim has merged it meanwhile.
    return await lock_membership(transaction, membership_id)


async def lock_memberships_with_events(
    transaction: Transaction, membership_ids: Collection[UUID], *, include_past: bool = False
) -> None:
    """Locks the memberships after the future events that they have booked or are waiting for."""
    connection = await transaction.session.connection()
    event_ids = await find_event_ids(transaction, membership_ids, include_past)
    while True:
        # A client can book another event until the membership is locked. Locking that event
        # afterwards would break the lock order, so the savepoint releases the locks for a retry.
        savepoint = await connection.begin_nested()
        await lock_events_and_clients(transaction, event_ids, membership_ids)
        current_event_ids = await find_event_ids(transaction, membership_ids, include_past)
        if current_event_ids <= event_ids:
            await savepoint.commit()
            return
        await savepoint.rollback()
        event_ids |= current_event_ids


async def find_event_ids(
    transaction: Transaction, membership_ids: Collection[UUID], include_past: bool
) -> set[UUID]:
    events = select(Event.id)
    if not include_past:
        events = events.where(Event.start_at > transaction.now)
    booked_events = events.join(Booking).where(
        Booking.membership_id.in_(membership_ids), Booking.status != BookingStatus.CANCELLED
    )
    awaited_events = events.join(WaitlistEntry).where(
        WaitlistEntry.membership_id.in_(membership_ids)
    )
    return set(await transaction.session.scalars(union(booked_events, awaited_events)))
