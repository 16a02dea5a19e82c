"""Loads a subscription and keeps its derived columns in step with its purchases and pauses."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, and_, bindparam, exists, or_, select

from rondo.context import Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.purchases import (
    AttemptStatus,
    PaymentAttempt,
    PaymentKind,
    Purchase,
    PurchaseStatus,
)
from rondo.models.studios import Membership
from rondo.models.subscriptions import (
    ENDED_STATUSES,
    Subscription,
    SubscriptionPause,
    SubscriptionStatus,
)
from rondo.services.access import Caller
from rondo.services.billing.periods import BillingCalendar, DayRange
from rondo.services.billing.transitions import derive_live_status


def build_pending_attempt_condition(*kinds: PaymentKind) -> Exists:
    """True for a Subscription row that has a pending attempt of one of `kinds`."""
    return (
        exists()
        .where(
            Purchase.subscription_id == Subscription.id,
            PaymentAttempt.purchase_id == Purchase.id,
            PaymentAttempt.status == AttemptStatus.PENDING,
            PaymentAttempt.kind.in_(kinds),
        )
        .correlate(Subscription)
    )


# Rendered as literals, so that a prepared statement can use the partial indexes.
IS_LIVE = Subscription.status.not_in(
    bindparam("ended_statuses", ENDED_STATUSES, expanding=True, literal_execute=True)
)
IS_PAST_DUE = Subscription.status == SubscriptionStatus.PAST_DUE
HAS_PENDING_PAYMENT = build_pending_attempt_condition(PaymentKind.CARD, PaymentKind.SEPA)
HAS_UNKNOWN_CHARGE = build_pending_attempt_condition(PaymentKind.CARD)
HAS_UNBILLED_PERIOD = or_(
    Subscription.ends_on.is_(None), Subscription.next_billing_date < Subscription.ends_on
)


async def find_subscription_membership_id(
    transaction: Transaction, subscription_id: UUID
) -> UUID | None:
    return await transaction.session.scalar(
        select(Subscription.membership_id).where(Subscription.id == subscription_id)
    )


async def find_subscription(
    transaction: Transaction, subscription_id: UUID, *conditions: ColumnElement[bool]
) -> Subscription | None:
    return await transaction.session.scalar(
        select(Subscription).where(Subscription.id == subscription_id, *conditions)
    )


async def get_subscription_membership(
    transaction: Transaction, caller: Caller, subscription_id: UUID
) -> Membership:
    """Raises NotFoundError unless `caller` is the subscriber or the studio's coach."""
    membership = await transaction.session.scalar(
        select(Membership).join(Subscription).where(Subscription.id == subscription_id)
    )
    if membership is None:
        raise NotFoundError("Resource")
    caller.check_membership_access(membership)
    return membership


async def load_subscription(transaction: Transaction, subscription_id: UUID) -> Subscription:
    """The row may be gone: a declined first payment deletes it."""
    subscription = await transaction.session.get(
        Subscription, subscription_id, populate_existing=True
    )
    if subscription is None:
        raise NotFoundError("Resource")
    return subscription


async def list_pauses(transaction: Transaction, subscription_id: UUID) -> list[SubscriptionPause]:
    return list(
        await transaction.session.scalars(
            select(SubscriptionPause)
            .where(SubscriptionPause.subscription_id == subscription_id)
            .order_by(SubscriptionPause.first_day)
        )
    )


def build_calendar(subscription: Subscription, pauses: list[SubscriptionPause]) -> BillingCalendar:
    assert subscription.billing_period is not None, "A subscription has a billing_period"
    day_ranges = tuple(DayRange(pause.first_day, pause.last_day) for pause in pauses)
    return BillingCalendar(subscription.start_date, subscription.billing_period, day_ranges)


async def load_calendar(transaction: Transaction, subscription: Subscription) -> BillingCalendar:
    return build_calendar(subscription, await list_pauses(transaction, subscription.id))


def update_dates(subscription: Subscription, calendar: BillingCalendar) -> None:
    period_count = subscription.billed_period_count
    subscription.current_period_start = calendar.get_billing_date(period_count - 1)
    subscription.next_billing_date = calendar.get_billing_date(period_count)
    subscription.commitment_ends_at = calendar.get_billing_date(subscription.min_commitment_periods)


async def update_status(transaction: Transaction, subscription: Subscription) -> None:
    if subscription.status in ENDED_STATUSES:
        return
    is_first_payment = and_(Purchase.period_index == 0, Purchase.status == PurchaseStatus.PENDING)
    owed_times = list(
        await transaction.session.scalars(
            select(Purchase.owed_since).where(
                Purchase.subscription_id == subscription.id,
                or_(Purchase.owed_since.is_not(None), is_first_payment),
            )
        )
    )
    has_amount_owed = any(owed_times)
    subscription.status = derive_live_status(
        has_amount_owed=has_amount_owed,
        is_cancel_requested=subscription.cancel_requested_at is not None,
        is_first_payment_pending=None in owed_times,
    )
    if not has_amount_owed:
        subscription.expires_on = None


def has_ended(subscription: Subscription, today: date) -> bool:
    """Also true between `ends_on` and the run of the job that updates the status."""
    is_past_end_date = subscription.ends_on is not None and subscription.ends_on <= today
    return is_past_end_date or subscription.status in ENDED_STATUSES


def check_not_ended(subscription: Subscription, today: date) -> None:
    if has_ended(subscription, today):
        raise ConflictError("subscription_already_ended", "The subscription has ended")


async def check_no_unknown_charge(transaction: Transaction, subscription: Subscription) -> None:
    if await find_subscription(transaction, subscription.id, HAS_UNKNOWN_CHARGE):
        raise ConflictError("payment_pending", "A charge of the subscription has no outcome yet")
