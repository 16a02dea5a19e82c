"""Attaches what a coach recorded for an e-mail address to the account that verified it.

Only studios that the account has joined take part. Otherwise a coach could add any address and
so learn the name and phone number of its account.
"""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import aliased

from rondo.context import Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.client_actions import ClientAction
from rondo.models.client_records import ClientRecord
from rondo.models.entitlements import Entitlement
from rondo.models.notifications import Notification
from rondo.models.purchases import Purchase
from rondo.models.standing_bookings import StandingBooking
from rondo.models.studios import Membership
from rondo.models.subscriptions import Subscription
from rondo.models.users import User
from rondo.models.waitlist import WaitlistEntry
from rondo.services.bookings.locks import lock_memberships_with_events
from rondo.services.bookings.release import release_bookings
from rondo.services.clients.records import get_or_create_record, lock_client_directory

# Every table that references a membership, apart from ClientRecord, which is merged by field.
MOVED_MODELS = (
    Booking,
    ClientAction,
    Entitlement,
    Purchase,
    StandingBooking,
    Subscription,
    WaitlistEntry,
)

IS_LIVE_BOOKING = Booking.status != BookingStatus.CANCELLED


async def claim_client_records(transaction: Transaction, user: User) -> None:
    """Call it with no event or membership lock held. An unverified `user` claims nothing."""
    if user.email_verified_at is None:
        return
    studio_ids = await transaction.session.scalars(
        select(Membership.studio_id)
        .where(Membership.client_id == user.id, Membership.ended_at.is_(None))
        .order_by(Membership.studio_id)
    )
    locked_ids = list(studio_ids)
    for studio_id in locked_ids:
        await lock_client_directory(transaction, studio_id)
    joined = aliased(Membership)
    result = await transaction.session.execute(
        select(Membership, joined)
        .join(User, User.id == Membership.client_id)
        .join(joined, joined.studio_id == Membership.studio_id)
        .where(User.email == user.email, User.password_hash.is_(None), User.deleted_at.is_(None))
        .where(joined.client_id == user.id, joined.studio_id.in_(locked_ids))
    )
    await merge_memberships(transaction, [(source, target) for source, target in result])


async def merge_memberships(
    transaction: Transaction, pairs: list[tuple[Membership, Membership]]
) -> None:
    """Moves each added client (the source) into an account's membership (the target).

    The caller holds the directory lock of each studio.
    """
    if not pairs:
        return
    membership_ids = [membership.id for pair in pairs for membership in pair]
    await lock_memberships_with_events(transaction, membership_ids, include_past=True)
    for source, target in pairs:
        await delete_redundant_waitlist_entries(transaction, source.id, target.id)
        await release_duplicate_bookings(transaction, source.id, target.id)
        await merge_records(transaction, source.id, target.id)
        await move_rows(transaction, source, target)


async def delete_redundant_waitlist_entries(
    transaction: Transaction, source_id: UUID, target_id: UUID
) -> None:
    """A client who is booked does not wait, and one who waits twice keeps the earlier entry."""
    membership_ids = (source_id, target_id)
    booked_event_ids = select(Booking.event_id).where(
        Booking.membership_id.in_(membership_ids), IS_LIVE_BOOKING
    )
    earlier = aliased(WaitlistEntry)
    earlier_entries = select(earlier.id).where(
        earlier.membership_id.in_(membership_ids),
        earlier.event_id == WaitlistEntry.event_id,
        earlier.sequence < WaitlistEntry.sequence,
    )
    await transaction.session.execute(
        delete(WaitlistEntry).where(
            WaitlistEntry.membership_id.in_(membership_ids),
            WaitlistEntry.event_id.in_(booked_event_ids) | earlier_entries.exists(),
        )
    )


async def release_duplicate_bookings(
    transaction: Transaction, source_id: UUID, target_id: UUID
) -> None:
    """A client who holds two spots in one class keeps one and gets the other credit back."""
    bookings = await transaction.session.scalars(
        select(Booking)
        .where(Booking.membership_id.in_((source_id, target_id)), IS_LIVE_BOOKING)
        # The first of each event is kept: an attended one, else a free one, else the older one.
        .order_by(
            Booking.status != BookingStatus.ATTENDED, Booking.holds_credit, Booking.created_at
        )
        .execution_options(populate_existing=True)
    )
    kept_event_ids: set[UUID] = set()
    duplicates: list[Booking] = []
    for booking in bookings:
        if booking.event_id in kept_event_ids:
            duplicates.append(booking)
        kept_event_ids.add(booking.event_id)
    await release_bookings(transaction, duplicates, refund_credit=True)


async def merge_records(transaction: Transaction, source_id: UUID, target_id: UUID) -> None:
    source = await transaction.session.get(ClientRecord, source_id)
    if source is None:
        return
    target = await get_or_create_record(transaction, target_id)
    target.note = "\n\n".join(note for note in (source.note, target.note) if note)
    target.import_key = source.import_key or target.import_key
    await transaction.session.delete(source)


async def move_rows(transaction: Transaction, source: Membership, target: Membership) -> None:
    session = transaction.session
    for model in MOVED_MODELS:
        await session.execute(
            update(model).where(model.membership_id == source.id).values(membership_id=target.id)
        )
    await session.execute(
        update(Notification)
        .where(Notification.user_id == source.client_id)
        .values(user_id=target.client_id)
    )
    target.joined_at = min(source.joined_at, target.joined_at)
    await session.execute(
        update(User)
        .where(User.id == source.client_id)
        .values(name="", email=None, phone="", deleted_at=transaction.now)
    )
    # A request that was waiting for this row's lock fails, and so records nothing on it.
    await session.delete(source)
    await session.flush()
