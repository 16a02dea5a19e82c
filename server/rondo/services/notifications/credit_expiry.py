"""Tells a client once that unused credits are about to expire."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, exists, select

from rondo.context import Context, Transaction
from rondo.models.entitlements import Entitlement
from rondo.models.notifications import CreditExpiryNotice, NotificationTopic, SubjectKind
from rondo.models.studios import Membership, Studio
from rondo.services.locking import lock_membership
from rondo.services.notifications.outbox import notify_users

NOTICE_DAYS = 7
# Hours in the studio's time zone, so that nobody is e-mailed at night.
NOTICE_HOURS = range(9, 21)
# A client who has just bought a short pack knows when it expires.
MIN_ENTITLEMENT_AGE = timedelta(days=1)


def select_candidates(now: datetime) -> Select[Entitlement, str]:
    """The date range has a day of margin for time zones. `is_notice_due` is exact."""
    notice_exists = exists().where(
        CreditExpiryNotice.entitlement_id == Entitlement.id,
        CreditExpiryNotice.valid_until == Entitlement.valid_until,
    )
    return (
        select(Entitlement, Studio.timezone)
        .join(Membership, Membership.id == Entitlement.membership_id)
        .join(Studio, Studio.id == Membership.studio_id)
        .where(
            Entitlement.valid_until.between(
                now.date() - timedelta(days=1), now.date() + timedelta(days=NOTICE_DAYS + 1)
            ),
            Entitlement.subscription_id.is_(None),
            Entitlement.revoked_at.is_(None),
            Entitlement.credits_used < Entitlement.credits_total,
            Entitlement.created_at <= now - MIN_ENTITLEMENT_AGE,
            Membership.ended_at.is_(None),
            Studio.closed_at.is_(None),
            ~notice_exists,
        )
    )


def is_notice_due(entitlement: Entitlement, timezone: str, now: datetime) -> bool:
    local_now = now.astimezone(ZoneInfo(timezone))
    remaining_days = (entitlement.valid_until - local_now.date()).days
    return 0 <= remaining_days <= NOTICE_DAYS and local_now.hour in NOTICE_HOURS


async def find_expiring_entitlements(transaction: Transaction) -> Sequence[UUID]:
    candidates = await transaction.session.execute(select_candidates(transaction.now))
    return [
        entitlement.id
        for entitlement, timezone in candidates
        if is_notice_due(entitlement, timezone, transaction.now)
    ]


async def send_expiry_notice(context: Context, entitlement_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        session = transaction.session
        is_entitlement = Entitlement.id == entitlement_id
        membership_id = await session.scalar(
            select(Entitlement.membership_id).where(is_entitlement)
        )
        if membership_id is None:
            return
        membership = await lock_membership(transaction, membership_id)
        candidates = await session.execute(select_candidates(transaction.now).where(is_entitlement))
        for entitlement, timezone in candidates:
            if is_notice_due(entitlement, timezone, transaction.now):
                await notify_client(transaction, membership, entitlement)


async def notify_client(
    transaction: Transaction, membership: Membership, entitlement: Entitlement
) -> None:
    assert entitlement.credits_total is not None, "select_candidates excludes unlimited credits"
    transaction.session.add(
        CreditExpiryNotice(entitlement_id=entitlement.id, valid_until=entitlement.valid_until)
    )
    await notify_users(
        transaction,
        [membership.client_id],
        studio_id=membership.studio_id,
        topic=NotificationTopic.CREDITS,
        message_key="credits_expiring",
        values={
            "count": entitlement.credits_total - entitlement.credits_used,
            "name": entitlement.name,
            "valid_until": entitlement.valid_until,
        },
        subject_kind=SubjectKind.ENTITLEMENT,
        subject_id=entitlement.id,
    )
