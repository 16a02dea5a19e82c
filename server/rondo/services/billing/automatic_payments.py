"""Renewals and retries: the payments that jobs start without the client."""

from datetime import date
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import aliased

from rondo.context import Context, Transaction
from rondo.models.payment_methods import PaymentMethod
from rondo.models.purchases import AttemptStatus, PaymentAttempt, Purchase
from rondo.models.studios import Studio
from rondo.models.subscriptions import Subscription
from rondo.services.billing.attempts import (
    ChargeRequest,
    charge_card,
    get_payment_kind,
    insert_attempt,
    is_method_supported,
    start_payment,
)
from rondo.services.billing.due_dates import find_ids_due_today
from rondo.services.billing.grants import grant_period
from rondo.services.billing.outcomes import apply_payment_failure, find_live_subscription
from rondo.services.billing.purchase_rows import insert_period_purchase
from rondo.services.billing.subscription_state import (
    HAS_UNBILLED_PERIOD,
    HAS_UNKNOWN_CHARGE,
    IS_LIVE,
    IS_PAST_DUE,
    find_subscription,
    find_subscription_membership_id,
    load_calendar,
    update_dates,
)
from rondo.services.billing.transitions import get_next_retry_date
from rondo.services.dates import get_local_date, get_studio_date
from rondo.services.locking import lock_membership
from rondo.services.shop.payment_methods import (
    is_method_chargeable,
    is_method_expired,
)

IS_RENEWABLE = IS_LIVE & ~IS_PAST_DUE & HAS_UNBILLED_PERIOD & ~HAS_UNKNOWN_CHARGE

RELATED_PURCHASE = aliased(Purchase)
# A retry never overlaps a pending payment of the same purchase or subscription.
IS_RETRYABLE = ~exists().where(
    or_(
        RELATED_PURCHASE.id == Purchase.id,
        RELATED_PURCHASE.subscription_id == Purchase.subscription_id,
    ),
    PaymentAttempt.purchase_id == RELATED_PURCHASE.id,
    PaymentAttempt.status == AttemptStatus.PENDING,
)


async def find_due_renewal_ids(transaction: Transaction) -> list[UUID]:
    statement = select(Subscription.id).join(Studio).where(IS_RENEWABLE)
    return await find_ids_due_today(transaction, statement, Subscription.next_billing_date)


async def renew_subscription(context: Context, subscription_id: UUID) -> None:
    """Bills one period. After downtime, each further scan bills the next one."""
    async with context.begin_transaction() as transaction:
        membership_id = await find_subscription_membership_id(transaction, subscription_id)
        if membership_id is None:
            return
        await lock_membership(transaction, membership_id)
        subscription = await find_subscription(transaction, subscription_id, IS_RENEWABLE)
        if subscription is None:
            return
        today = await get_studio_date(transaction, subscription.studio_id)
        if subscription.next_billing_date > today:
            return
        method = await load_method(transaction, subscription.payment_method_id)
        calendar = await load_calendar(transaction, subscription)
        subscription.billed_period_count += 1
        update_dates(subscription, calendar)
        purchase = await insert_period_purchase(transaction, subscription, get_payment_kind(method))
        await grant_period(transaction, subscription, calendar, purchase)
        request = await start_automatic_payment(context, transaction, purchase, method, today)
    await charge_card(context, request)


async def find_due_retry_ids(transaction: Transaction) -> list[UUID]:
    """Earlier periods come first, since a subscription has one retry pending at a time."""
    statement = select(Purchase.id).join(Studio).where(IS_RETRYABLE).order_by(Purchase.period_index)
    return await find_ids_due_today(transaction, statement, Purchase.next_retry_on)


async def retry_payment(context: Context, purchase_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        session = transaction.session
        purchase = await session.get_one(Purchase, purchase_id)
        await lock_membership(transaction, purchase.membership_id)
        await session.refresh(purchase)
        studio = await session.get_one(Studio, purchase.studio_id)
        today = get_local_date(transaction.now, studio.timezone)
        if purchase.next_retry_on is None or purchase.next_retry_on > today:
            return
        if not await session.scalar(select(IS_RETRYABLE).where(Purchase.id == purchase_id)):
            return
        subscription = await find_live_subscription(transaction, purchase)
        method = await load_method(transaction, (subscription or purchase).payment_method_id)
        # Only a live subscription can be given another method before the next retry.
        has_method = subscription or (method and is_method_chargeable(method, today))
        if purchase.owed_since is None or studio.closed_at is not None or not has_method:
            purchase.next_retry_on = None
            return
        failed_on = get_local_date(purchase.owed_since, studio.timezone)
        purchase.next_retry_on = get_next_retry_date(failed_on, today)
        request = await start_automatic_payment(context, transaction, purchase, method, today)
    await charge_card(context, request)


async def load_method(transaction: Transaction, method_id: UUID | None) -> PaymentMethod | None:
    return await transaction.session.get_one(PaymentMethod, method_id) if method_id else None


async def start_automatic_payment(
    context: Context,
    transaction: Transaction,
    purchase: Purchase,
    method: PaymentMethod | None,
    today: date,
) -> ChargeRequest | None:
    """A method that cannot be charged counts as a failed attempt."""
    if method is None or (
        is_method_chargeable(method, today) and is_method_supported(context, method)
    ):
        return await start_payment(transaction, purchase, method)
    kind = get_payment_kind(method)
    attempt = await insert_attempt(transaction, purchase, kind, method_id=method.id)
    reason = "expired_card" if is_method_expired(method, today) else "method_unusable"
    await apply_payment_failure(transaction, attempt, reason=reason)
    return None
