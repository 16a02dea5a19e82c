"""A subscription with its payment timeline and the actions open to the caller."""

from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.models.entitlements import Entitlement
from rondo.models.purchases import (
    AttemptStatus,
    PaymentAttempt,
    PaymentKind,
    Purchase,
    PurchaseStatus,
)
from rondo.models.subscriptions import ENDED_STATUSES, Subscription, SubscriptionStatus
from rondo.schemas.subscriptions import SubscriptionDetailResponse, TimelineEntry, TimelineStatus
from rondo.services.access import Caller
from rondo.services.billing.cancellations import count_remaining_payments
from rondo.services.billing.management import ManagedSubscription, read_managed_subscription
from rondo.services.billing.pauses import has_pause_permission
from rondo.services.billing.subscription_lists import list_subscription_responses
from rondo.services.billing.subscription_state import has_ended
from rondo.services.dates import get_local_date

# Purchase History lists the older ones.
BILLED_ENTRY_COUNT = 6
UPCOMING_ENTRY_COUNT = 6


async def get_subscription_detail(
    transaction: Transaction, caller: Caller, subscription_id: UUID
) -> SubscriptionDetailResponse:
    managed = await read_managed_subscription(transaction, caller, subscription_id)
    subscription = managed.subscription
    (summary,) = await list_subscription_responses(transaction, Subscription.id == subscription_id)
    billed_entries = await list_billed_entries(transaction, managed)
    entitlement = await find_current_entitlement(transaction, managed)

    is_client = not caller.is_coach
    is_open = not has_ended(subscription, managed.today)
    is_charge_unknown = any(entry.status is TimelineStatus.UNKNOWN for entry in billed_entries)
    is_first_charge_unknown = is_charge_unknown and subscription.billed_period_count == 1
    is_cancelled = subscription.ends_on is not None
    can_resume = is_open and has_pause_permission(managed)
    return SubscriptionDetailResponse(
        **dict(summary),
        today=managed.today,
        timeline=[*billed_entries, *list_upcoming_entries(managed)],
        remaining_payment_count=count_remaining_payments(managed),
        latest_purchase_id=billed_entries[-1].purchase_id if billed_entries else None,
        current_entitlement_id=entitlement.id if entitlement else None,
        credits_left=count_credits_left(entitlement),
        failure_reason=await find_failure_reason(transaction, subscription_id),
        can_pay_now=is_client and summary.amount_owed_cents > 0 and not is_charge_unknown,
        can_change_method=is_client
        and subscription.price_cents > 0
        and (summary.has_next_payment or subscription.status is SubscriptionStatus.PAST_DUE),
        can_cancel=is_client and is_open and not is_cancelled and not is_first_charge_unknown,
        can_keep=is_client and is_open and is_cancelled and not subscription.is_ended_by_coach,
        can_pause=can_resume and summary.amount_owed_cents == 0 and not is_charge_unknown,
        can_resume=can_resume,
        can_end=caller.is_coach and is_open and not is_charge_unknown,
    )


def get_timeline_status(purchase: Purchase) -> TimelineStatus:
    if purchase.status is PurchaseStatus.PENDING and purchase.payment_kind is PaymentKind.CARD:
        return TimelineStatus.UNKNOWN
    if purchase.status is PurchaseStatus.FAILED and purchase.owed_since is not None:
        return TimelineStatus.OVERDUE
    return TimelineStatus(purchase.status)


async def list_billed_entries(
    transaction: Transaction, managed: ManagedSubscription
) -> list[TimelineEntry]:
    subscription = managed.subscription
    timezone = managed.caller.get_studio(subscription.studio_id).timezone
    is_recent = Purchase.period_index >= subscription.billed_period_count - BILLED_ENTRY_COUNT
    purchases = await transaction.session.scalars(
        select(Purchase)
        .where(
            Purchase.subscription_id == subscription.id,
            is_recent | Purchase.owed_since.is_not(None),
        )
        .order_by(Purchase.period_index)
    )
    return [
        TimelineEntry(
            due_on=get_local_date(purchase.created_at, timezone),
            amount_cents=purchase.amount_cents,
            status=get_timeline_status(purchase),
            purchase_id=purchase.id,
        )
        for purchase in purchases
    ]


def list_upcoming_entries(managed: ManagedSubscription) -> list[TimelineEntry]:
    """The payments up to the end date, or else the rest of the commitment or the next one."""
    subscription, calendar = managed.subscription, managed.calendar
    if subscription.status in ENDED_STATUSES:
        return []
    next_index = subscription.billed_period_count
    horizon = subscription.ends_on or max(
        subscription.commitment_ends_at, calendar.get_billing_date(next_index + 1)
    )
    return [
        TimelineEntry(
            due_on=due_on,
            amount_cents=subscription.price_cents,
            status=TimelineStatus.UPCOMING,
            purchase_id=None,
        )
        for due_on in calendar.list_billing_dates(next_index, horizon)[:UPCOMING_ENTRY_COUNT]
    ]


async def find_current_entitlement(
    transaction: Transaction, managed: ManagedSubscription
) -> Entitlement | None:
    if has_ended(managed.subscription, managed.today):
        return None
    period_index = max(managed.calendar.count_started_periods(managed.today) - 1, 0)
    return await transaction.session.scalar(
        select(Entitlement).where(
            Entitlement.subscription_id == managed.subscription.id,
            Entitlement.period_index == period_index,
        )
    )


def count_credits_left(entitlement: Entitlement | None) -> int | None:
    if entitlement is None or entitlement.credits_total is None:
        return None
    return 0 if entitlement.revoked_at else entitlement.credits_total - entitlement.credits_used


async def find_failure_reason(transaction: Transaction, subscription_id: UUID) -> str | None:
    return await transaction.session.scalar(
        select(PaymentAttempt.failure_reason)
        .join(Purchase)
        .where(
            Purchase.subscription_id == subscription_id,
            Purchase.owed_since.is_not(None),
            PaymentAttempt.status == AttemptStatus.FAILED,
        )
        .order_by(PaymentAttempt.created_at.desc())
        .limit(1)
    )
