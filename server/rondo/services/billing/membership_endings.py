"""Stops collecting from a deleted client, or for a closed studio."""

from sqlalchemy import or_, select

from rondo.context import Transaction
from rondo.models.purchases import Purchase, PurchaseStatus
from rondo.models.studios import Membership
from rondo.models.subscriptions import Subscription
from rondo.services.billing.attempts import find_pending_attempt, withdraw_attempt
from rondo.services.billing.endings import end_subscription_now
from rondo.services.billing.grants import find_purchase_entitlement
from rondo.services.billing.subscription_state import (
    IS_LIVE,
)


async def stop_membership_billing(transaction: Transaction, membership: Membership) -> None:
    """Ends every subscription, retry and unsent debit of a deleted client or a closed studio."""
    session = transaction.session
    subscriptions = await session.scalars(
        select(Subscription)
        .where(Subscription.membership_id == membership.id, IS_LIVE)
        .execution_options(populate_existing=True)
    )
    for subscription in subscriptions:
        await end_subscription_now(transaction, subscription)
    purchases = await session.scalars(
        select(Purchase)
        .where(
            Purchase.membership_id == membership.id,
            or_(Purchase.status == PurchaseStatus.PENDING, Purchase.next_retry_on.is_not(None)),
        )
        .execution_options(populate_existing=True)
    )
    for purchase in purchases:
        purchase.next_retry_on = None
        await stop_unsent_debit(transaction, purchase)


async def stop_unsent_debit(transaction: Transaction, purchase: Purchase) -> None:
    """The amount stays owed if the client used any of the credits."""
    attempt = await find_pending_attempt(transaction, purchase)
    if attempt is None or not await withdraw_attempt(transaction, attempt):
        return
    purchase.status = PurchaseStatus.FAILED
    if entitlement := await find_purchase_entitlement(transaction, purchase):
        entitlement.revoked_at = transaction.now
        if entitlement.credits_used > 0:
            purchase.owed_since = purchase.owed_since or transaction.now
