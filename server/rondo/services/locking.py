"""Row locks. The order is fixed: events, then memberships, each in one call, sorted by id.

Lock first, then read what the lock guards, then write. Any other order can deadlock.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from rondo.context import Transaction
from rondo.errors import NotFoundError
from rondo.models.events import Event
from rondo.models.studios import Membership
from rondo.services.announcements import announce_user_change

ROW_IDS = any_(bindparam("row_ids", type_=ARRAY(Uuid)))

# key_share=True renders FOR NO KEY UPDATE, which does not block foreign key checks.
LOCK_EVENTS = (
    select(Event)
    .where(Event.id == ROW_IDS)
    .order_by(Event.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
LOCK_MEMBERSHIPS = (
    select(Membership)
    .where(Membership.id == ROW_IDS)
    .order_by(Membership.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_name(transaction: Transaction, name: str) -> None:
    """An advisory lock until the commit, for what has no row to lock. It precedes row locks."""
    lock_key = func.hashtextextended(name, 0)
    await transaction.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def lock_events(transaction: Transaction, event_ids: Collection[UUID]) -> list[Event]:
    return list(await transaction.session.scalars(LOCK_EVENTS, {"row_ids": list(event_ids)}))


async def lock_memberships(
    transaction: Transaction, membership_ids: Collection[UUID]
) -> list[Membership]:
    """Every write to a client's credits or billing takes this lock, so it also announces one."""
    parameters = {"row_ids": list(membership_ids)}
    memberships = list(await transaction.session.scalars(LOCK_MEMBERSHIPS, parameters))
    for membership in memberships:
        announce_user_change(transaction, membership.studio_id, membership.client_id)
    return memberships


async def lock_membership(transaction: Transaction, membership_id: UUID) -> Membership:
    memberships = await lock_memberships(transaction, [membership_id])
    if not memberships:
        # A claim merged the membership into another one while this transaction waited.
        raise NotFoundError("Client")
    return memberships[0]


async def lock_active_membership(transaction: Transaction, membership_id: UUID) -> Membership:
    """For a write that adds something, which a deletion that committed meanwhile would miss."""
    membership = await lock_membership(transaction, membership_id)
    if membership.ended_at is not None:
        raise NotFoundError("Client")
    return membership
