"""Pay now: the client settles an amount owed. Repeating the request never pays twice."""

from uuid import UUID

from sqlalchemy import select

from rondo.context import Context, Transaction
from rondo.errors import ConflictError
from rondo.models.payment_methods import PaymentMethod, PaymentMethodKind
from rondo.models.purchases import PaymentKind, Purchase
from rondo.services.access import Caller
from rondo.services.billing.attempts import (
    charge_card_or_raise,
    find_pending_attempt,
    find_replayed_attempt,
    select_payment_method,
    start_payment,
    withdraw_attempt,
)
from rondo.services.billing.outcomes import find_live_subscription
from rondo.services.billing.subscription_methods import change_subscription_method
from rondo.services.billing.subscription_state import get_subscription_membership
from rondo.services.locking import lock_membership
from rondo.services.shop.purchases import get_accessible_purchase


async def pay_owed_purchase(
    context: Context,
    client: Caller,
    purchase_id: UUID,
    method_id: UUID | None,
    idempotency_key: str | None,
) -> None:
    """A subscription keeps `method_id` for its later payments."""
    # One request can pay several purchases of a subscription.
    purchase_key = idempotency_key and f"{idempotency_key}/{purchase_id}"
    async with context.begin_transaction() as transaction:
        purchase = await get_accessible_purchase(transaction, client, purchase_id)
        membership = await lock_membership(transaction, purchase.membership_id)
        await transaction.session.refresh(purchase)
        if purchase.owed_since is None or await find_replayed_attempt(
            transaction, membership.id, purchase_key
        ):
            return
        subscription = await find_live_subscription(transaction, purchase)
        if method_id is None and subscription is not None:
            method_id = subscription.payment_method_id
        method = await select_payment_method(context, transaction, membership, method_id)
        if subscription is not None:
            change_subscription_method(subscription, method)
        if await is_payment_under_way(transaction, purchase, method):
            return
        request = await start_payment(transaction, purchase, method, purchase_key)
    await charge_card_or_raise(context, request)


async def is_payment_under_way(
    transaction: Transaction, purchase: Purchase, method: PaymentMethod
) -> bool:
    """A card replaces a debit that the bank has not received, which is withdrawn here."""
    attempt = await find_pending_attempt(transaction, purchase)
    if attempt is None:
        return False
    if attempt.kind is PaymentKind.CARD or method.kind is PaymentMethodKind.SEPA:
        return True
    if not await withdraw_attempt(transaction, attempt):
        raise ConflictError("debit_pending", "The bank already has a debit for the purchase")
    return False


async def pay_owed_periods(
    context: Context,
    client: Caller,
    subscription_id: UUID,
    method_id: UUID | None,
    idempotency_key: str | None,
) -> None:
    async with context.begin_transaction() as transaction:
        await get_subscription_membership(transaction, client, subscription_id)
        purchase_ids = await transaction.session.scalars(
            select(Purchase.id)
            .where(Purchase.subscription_id == subscription_id, Purchase.owed_since.is_not(None))
            .order_by(Purchase.period_index)
        )
    for purchase_id in purchase_ids:
        await pay_owed_purchase(context, client, purchase_id, method_id, idempotency_key)
