from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.events import Event, EventStatus
from rondo.models.notifications import NotificationTopic
from rondo.models.studios import Membership, Studio
from rondo.models.waitlist import WaitlistEntry
from rondo.services.bookings.locks import lock_events_and_clients
from rondo.services.bookings.notices import notify_about_event
from rondo.services.bookings.spots import (
    build_duplicate_error,
    check_upcoming,
    get_cancel_deadline,
    has_live_booking,
    is_full,
    take_spot,
)
from rondo.services.bookings.usability import find_booking_options
from rondo.services.locking import lock_active_membership, lock_events


async def join_waitlist(transaction: Transaction, event_id: UUID, membership_id: UUID) -> None:
    """Joining again keeps the position. No entitlement is needed until a spot is free."""
    (event,) = await lock_events(transaction, [event_id])
    await lock_active_membership(transaction, membership_id)
    check_upcoming(event, transaction.now)
    if await has_live_booking(transaction, event_id, membership_id):
        raise build_duplicate_error(event)
    if not is_full(event):
        raise ConflictError("class_not_full", f"Event {event_id} has a free spot")
    await add_waitlist_entry(transaction, event_id, membership_id)


async def add_waitlist_entry(transaction: Transaction, event_id: UUID, membership_id: UUID) -> None:
    await transaction.session.execute(
        insert(WaitlistEntry)
        .values(event_id=event_id, membership_id=membership_id, created_at=transaction.now)
        .on_conflict_do_nothing()
    )


async def leave_waitlist(transaction: Transaction, event_id: UUID, membership_id: UUID) -> None:
    # Locking the waiting clients also announces their new positions.
    await lock_events_and_clients(transaction, [event_id])
    await transaction.session.execute(
        delete(WaitlistEntry).where(
            WaitlistEntry.event_id == event_id, WaitlistEntry.membership_id == membership_id
        )
    )


async def fill_free_spots(transaction: Transaction, events: Iterable[Event]) -> None:
    """Offers the free spots to the waitlists, in the order of `events`.

    Requires `lock_events_and_clients` for `events`.
    """
    open_events = [
        event
        for event in events
        if event.status is EventStatus.SCHEDULED
        and transaction.now < event.start_at
        and not is_full(event)
    ]
    if not open_events:
        return
    rows = await transaction.session.execute(
        select(WaitlistEntry, Membership)
        .join(Membership)
        .where(
            WaitlistEntry.event_id.in_([event.id for event in open_events]),
            Membership.ended_at.is_(None),
        )
        .order_by(WaitlistEntry.sequence)
    )
    waitlists: dict[UUID, list[tuple[WaitlistEntry, Membership]]] = defaultdict(list)
    for entry, membership in rows:
        waitlists[entry.event_id].append((entry, membership))
    for event in open_events:
        if event.id in waitlists:
            await offer_free_spots(transaction, event, waitlists[event.id])


async def offer_free_spots(
    transaction: Transaction, event: Event, waiting: list[tuple[WaitlistEntry, Membership]]
) -> None:
    if transaction.now >= get_cancel_deadline(event):
        # A client who was booked now could not cancel, so each decides for themselves.
        client_ids = [membership.client_id for _, membership in waiting]
        await notify_about_event(
            transaction, client_ids, event, NotificationTopic.WAITLIST, "waitlist_spot_open"
        )
        return
    studio = await transaction.session.get_one(Studio, event.studio_id)
    for entry, membership in waiting:
        if is_full(event):
            break
        await promote_entry(transaction, event, entry, membership, studio.timezone)


async def promote_entry(
    transaction: Transaction,
    event: Event,
    entry: WaitlistEntry,
    membership: Membership,
    timezone: str,
) -> None:
    """A client without a usable entitlement is skipped and keeps the position."""
    client_id = membership.client_id
    options = await find_booking_options(transaction, event, membership.id, timezone)
    if options.default_entitlement_id is not None:
        await take_spot(
            transaction, event, membership, options.default_entitlement_id, booked_by=client_id
        )
        await notify_about_event(
            transaction, [client_id], event, NotificationTopic.WAITLIST, "waitlist_promoted"
        )
    elif entry.skipped_at is None:
        entry.skipped_at = transaction.now
        await notify_about_event(
            transaction, [client_id], event, NotificationTopic.WAITLIST, "waitlist_skipped"
        )
