"""A card refund has a payment's three steps: commit it, call the processor, apply the outcome."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from rondo.adapters.card_processor import ProcessorTimeoutError
from rondo.context import Context, Transaction
from rondo.errors import ConflictError
from rondo.models.client_actions import ClientActionKind
from rondo.models.purchases import PaymentKind, Purchase, PurchaseStatus
from rondo.models.refunds import Refund, RefundMethod, Withdrawal, WithdrawalStatus
from rondo.schemas.back_office import RefundRequest
from rondo.schemas.subscriptions import EndSubscriptionRequest
from rondo.services.access import Caller
from rondo.services.back_office.audit_log import log_purchase_action
from rondo.services.billing.attempts import (
    PROCESSOR_TIMEOUT_SECONDS,
    find_pending_attempt,
    withdraw_attempt,
)
from rondo.services.billing.endings import end_subscription_as_coach
from rondo.services.billing.grants import find_purchase_entitlement
from rondo.services.billing.management import read_managed_subscription
from rondo.services.billing.notices import notify_client
from rondo.services.billing.outcomes import find_live_subscription
from rondo.services.billing.subscription_state import (
    has_ended,
    update_status,
)
from rondo.services.bookings.locks import lock_membership_with_events
from rondo.services.bookings.release import release_future_bookings
from rondo.services.locking import lock_membership
from rondo.services.notifications.messages import Money
from rondo.services.shop.purchases import get_accessible_purchase
from rondo.services.shop.receipts import issue_credit_note

RETRY_INTERVAL = timedelta(minutes=5)


def list_refund_methods(context: Context, purchase: Purchase) -> list[RefundMethod]:
    """The first method is the default. An empty list means that there is nothing to refund."""
    if purchase.status is PurchaseStatus.PAID:
        if purchase.amount_cents == 0:
            return [RefundMethod.UNCOLLECTED]
        if purchase.payment_kind is PaymentKind.CARD and context.adapters.card_processor:
            return [RefundMethod.CARD, RefundMethod.REPAID]
        return [RefundMethod.REPAID]
    return [RefundMethod.UNCOLLECTED] if is_uncollected(purchase) else []


def is_uncollected(purchase: Purchase) -> bool:
    """True for a pending debit, and for an amount owed that no card is being charged for."""
    if purchase.status is PurchaseStatus.PENDING:
        return purchase.payment_kind is PaymentKind.SEPA
    return purchase.owed_since is not None


async def find_refund(transaction: Transaction, purchase_id: UUID) -> Refund | None:
    return await transaction.session.scalar(select(Refund).where(Refund.purchase_id == purchase_id))


async def refund_purchase(
    context: Context, coach: Caller, purchase_id: UUID, request: RefundRequest
) -> None:
    """A purchase has at most one refund, so a repeated request changes nothing."""
    async with context.begin_transaction() as transaction:
        purchase = await get_accessible_purchase(transaction, coach, purchase_id)
        await lock_membership_with_events(transaction, purchase.membership_id)
        await transaction.session.refresh(purchase)
        if await find_refund(transaction, purchase_id):
            return
        method = choose_refund_method(list_refund_methods(context, purchase), request.method)
        attempt = await find_pending_attempt(transaction, purchase)
        if attempt is not None and not await withdraw_attempt(transaction, attempt):
            raise ConflictError("refund_debit_at_bank", "The bank already has the purchase's debit")
        revoked_credits = await revoke_purchase(transaction, purchase)
        if request.ends_subscription and purchase.subscription_id is not None:
            await end_refunded_subscription(
                transaction, coach, purchase.subscription_id, request.reason
            )
        await log_purchase_action(
            transaction,
            purchase,
            ClientActionKind.PURCHASE_REFUNDED,
            actor_id=coach.user_id,
            reason=request.reason,
            credits_delta=-revoked_credits or None,
        )
        refund = await transaction.insert_row(
            Refund(purchase_id=purchase_id, method=method, created_at=transaction.now)
        )
        if method is not RefundMethod.CARD:
            await complete_refund(transaction, refund, purchase)
            return
        refund.retry_at = transaction.now
    await send_card_refund(context, refund.id)


def choose_refund_method(
    methods: list[RefundMethod], requested_method: RefundMethod | None
) -> RefundMethod:
    if not methods or requested_method not in (None, *methods):
        raise ConflictError(
            "not_refundable", f"The purchase's refund methods are [{', '.join(methods)}]"
        )
    return requested_method or methods[0]


async def revoke_purchase(transaction: Transaction, purchase: Purchase) -> int:
    """Takes back what the purchase gave. Returns the number of credits revoked."""
    purchase.owed_since = purchase.next_retry_on = None
    await transaction.session.execute(
        update(Withdrawal)
        .where(Withdrawal.purchase_id == purchase.id)
        .values(status=WithdrawalStatus.REFUNDED)
    )
    entitlement = await find_purchase_entitlement(transaction, purchase)
    if entitlement is None:
        return 0
    entitlement.revoked_at = transaction.now
    await release_future_bookings(
        transaction, purchase.membership_id, entitlement_ids=[entitlement.id]
    )
    await transaction.session.flush()
    await transaction.session.refresh(entitlement)
    return (
        0
        if entitlement.credits_total is None
        else entitlement.credits_total - entitlement.credits_used
    )


async def end_refunded_subscription(
    transaction: Transaction, coach: Caller, subscription_id: UUID, reason: str
) -> None:
    managed = await read_managed_subscription(transaction, coach, subscription_id)
    if not has_ended(managed.subscription, managed.today):
        await end_subscription_as_coach(transaction, managed, EndSubscriptionRequest(reason=reason))


async def complete_refund(transaction: Transaction, refund: Refund, purchase: Purchase) -> None:
    refund.retry_at = None
    purchase.status = PurchaseStatus.REFUNDED
    purchase.refunded_at = transaction.now
    if subscription := await find_live_subscription(transaction, purchase):
        await update_status(transaction, subscription)
    values = {"amount": Money(purchase.amount_cents)}
    await notify_client(
        transaction, purchase, f"refund_{refund.method}", values, is_email_required=True
    )
    await issue_credit_note(transaction, purchase)


async def find_due_refund_ids(transaction: Transaction) -> Sequence[UUID]:
    statement = select(Refund.id).where(Refund.retry_at <= transaction.now)
    return (await transaction.session.scalars(statement)).all()


async def send_card_refund(context: Context, refund_id: UUID) -> None:
    """After a timeout the job sends the refund again, under the same idempotency key."""
    async with context.begin_transaction() as transaction:
        purchase_id = await transaction.session.scalar(
            update(Refund)
            .where(Refund.id == refund_id, Refund.retry_at <= transaction.now)
            .values(retry_at=transaction.now + RETRY_INTERVAL)
            .returning(Refund.purchase_id)
        )
        processor = context.adapters.card_processor
        if purchase_id is None or processor is None:
            return
        purchase = await transaction.session.get_one(Purchase, purchase_id)
    assert purchase.provider_tx_id is not None, "A purchase paid by card has a provider_tx_id"
    try:
        async with asyncio.timeout(PROCESSOR_TIMEOUT_SECONDS):
            await processor.refund_charge(
                idempotency_key=str(refund_id),
                transaction_id=purchase.provider_tx_id,
                amount_cents=purchase.amount_cents,
            )
    except (ProcessorTimeoutError, TimeoutError):
        return
    async with context.begin_transaction() as transaction:
        purchase = await transaction.session.get_one(Purchase, purchase_id)
        await lock_membership(transaction, purchase.membership_id)
        refund = await transaction.session.get_one(Refund, refund_id)
        if refund.retry_at is not None:
            await complete_refund(transaction, refund, purchase)
