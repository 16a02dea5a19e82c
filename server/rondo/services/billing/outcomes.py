"""The last step of every payment. The caller holds the membership lock."""

from rondo.context import Transaction
from rondo.models.purchases import (
    AttemptStatus,
    PaymentAttempt,
    PaymentKind,
    Purchase,
    PurchaseStatus,
)
from rondo.models.subscriptions import ENDED_STATUSES, Subscription
from rondo.services.billing.grants import (
    find_purchase_entitlement,
    grant_purchase,
    restore_entitlement,
)
from rondo.services.billing.notices import notify_client, notify_coach
from rondo.services.billing.subscription_state import load_subscription, update_status
from rondo.services.billing.transitions import GRACE_PERIOD, get_next_retry_date
from rondo.services.dates import get_studio_date
from rondo.services.notifications.messages import Money
from rondo.services.shop.receipts import issue_credit_note, issue_receipt


async def load_attempt_purchase(transaction: Transaction, attempt: PaymentAttempt) -> Purchase:
    """Also reloads `attempt`, which the caller may have read before taking the lock."""
    await transaction.session.flush()
    await transaction.session.refresh(attempt)
    return await transaction.session.get_one(Purchase, attempt.purchase_id, populate_existing=True)


async def find_live_subscription(
    transaction: Transaction, purchase: Purchase
) -> Subscription | None:
    if purchase.subscription_id is None:
        return None
    subscription = await load_subscription(transaction, purchase.subscription_id)
    return None if subscription.status in ENDED_STATUSES else subscription


async def apply_payment_success(
    transaction: Transaction, attempt: PaymentAttempt, *, provider_tx_id: str | None = None
) -> None:
    """Does nothing unless `attempt` is pending."""
    purchase = await load_attempt_purchase(transaction, attempt)
    if attempt.status is not AttemptStatus.PENDING:
        return
    attempt.status = AttemptStatus.SUCCEEDED
    attempt.next_check_at = None
    if purchase.status is PurchaseStatus.REFUNDED:
        return

    was_owed = purchase.owed_since is not None
    purchase.status = PurchaseStatus.PAID
    purchase.paid_at = transaction.now
    purchase.provider_tx_id = provider_tx_id
    purchase.owed_since = purchase.next_retry_on = None
    entitlement = await find_purchase_entitlement(transaction, purchase)
    if entitlement is None:
        await grant_purchase(transaction, purchase)
    else:
        await restore_entitlement(transaction, entitlement, purchase.studio_id)
    subscription = await find_live_subscription(transaction, purchase)
    if subscription is not None:
        await update_status(transaction, subscription)
    if was_owed:
        values = {"amount": Money(purchase.amount_cents)}
        await notify_client(transaction, subscription or purchase, "payment_recovered", values)
    await issue_receipt(transaction, purchase)


async def apply_payment_failure(
    transaction: Transaction, attempt: PaymentAttempt, *, reason: str, allows_retry: bool = True
) -> None:
    """Also reverses a succeeded `attempt`, as a SEPA return does. Idempotent."""
    purchase = await load_attempt_purchase(transaction, attempt)
    if attempt.status is AttemptStatus.FAILED:
        return
    attempt.status = AttemptStatus.FAILED
    attempt.failure_reason = reason
    attempt.next_check_at = None
    if purchase.status is PurchaseStatus.REFUNDED:
        values = {"amount": Money(purchase.amount_cents)}
        await notify_coach(transaction, purchase, "refunded_payment_returned", values)
        return

    purchase.status = PurchaseStatus.FAILED
    purchase.paid_at = None
    entitlement = await find_purchase_entitlement(transaction, purchase)
    if entitlement is None:
        await discard_unstarted_subscription(transaction, purchase)
        return
    entitlement.revoked_at = entitlement.revoked_at or transaction.now
    await record_amount_owed(transaction, purchase, allows_retry=allows_retry)
    await issue_credit_note(transaction, purchase)


async def discard_unstarted_subscription(transaction: Transaction, purchase: Purchase) -> None:
    """A declined checkout granted nothing, so it leaves no debt and no subscription."""
    subscription = await find_live_subscription(transaction, purchase)
    if subscription is not None:
        purchase.subscription_id = purchase.period_index = None
        await transaction.session.flush()
        await transaction.session.delete(subscription)


async def record_amount_owed(
    transaction: Transaction, purchase: Purchase, *, allows_retry: bool
) -> None:
    today = await get_studio_date(transaction, purchase.studio_id)
    is_first_failure = purchase.owed_since is None
    if is_first_failure:
        purchase.owed_since = transaction.now
        purchase.next_retry_on = get_next_retry_date(today, today)
    if not allows_retry:
        purchase.next_retry_on = None

    subscription = await find_live_subscription(transaction, purchase)
    if subscription is not None:
        if is_first_failure or not allows_retry:
            subscription.expires_on = today + GRACE_PERIOD
        await update_status(transaction, subscription)
    # A further card decline changes nothing that the first notice did not announce.
    if is_first_failure or purchase.payment_kind is PaymentKind.SEPA:
        await announce_amount_owed(transaction, purchase, subscription)


async def announce_amount_owed(
    transaction: Transaction, purchase: Purchase, subscription: Subscription | None
) -> None:
    values = {"amount": Money(purchase.amount_cents)}
    await notify_coach(transaction, purchase, "client_payment_failed", values)
    today = await get_studio_date(transaction, purchase.studio_id)
    if subscription and subscription.expires_on and subscription.expires_on > today:
        await notify_client(
            transaction,
            subscription,
            "renewal_failed",
            {**values, "date": subscription.expires_on},
            is_email_required=True,
        )
    else:
        await notify_client(transaction, purchase, "payment_failed", values, is_email_required=True)
