"""Resolves card attempts whose outcome a timeout or a crash left unknown."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from rondo.adapters.card_processor import Charge, ProcessorTimeoutError
from rondo.context import Context, Transaction
from rondo.models.payment_methods import PaymentMethod
from rondo.models.purchases import AttemptStatus, PaymentAttempt, Purchase
from rondo.services.billing.attempts import (
    PROCESSOR_TIMEOUT_SECONDS,
    ChargeRequest,
    apply_charge,
    build_charge_request,
    send_charge,
)
from rondo.services.billing.notices import notify_client
from rondo.services.billing.outcomes import find_live_subscription
from rondo.services.billing.transitions import get_next_check_time
from rondo.services.locking import lock_membership

# After this delay, a charge that the processor does not know can no longer be in transit.
DELIVERY_TIMEOUT = timedelta(hours=1)
NOT_RECEIVED = Charge(transaction_id="", decline_reason="not_received")


async def find_unresolved_attempt_ids(transaction: Transaction) -> list[UUID]:
    return list(
        await transaction.session.scalars(
            select(PaymentAttempt.id).where(PaymentAttempt.next_check_at <= transaction.now)
        )
    )


async def reconcile_attempt(context: Context, attempt_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        session = transaction.session
        attempt = await session.get_one(PaymentAttempt, attempt_id)
        purchase = await session.get_one(Purchase, attempt.purchase_id)
        await lock_membership(transaction, purchase.membership_id)
        await session.refresh(attempt)
        if attempt.next_check_at is None or attempt.next_check_at > transaction.now:
            return
        attempt.next_check_at = get_next_check_time(attempt.created_at, transaction.now)
        card = await session.get_one(PaymentMethod, attempt.payment_method_id)
        request = build_charge_request(attempt, purchase, card)
        is_timed_out = transaction.now - attempt.created_at >= DELIVERY_TIMEOUT
        allows_resend = await is_resend_allowed(transaction, purchase, card, is_timed_out)

    processor = context.adapters.card_processor
    if processor is None:
        return
    try:
        async with asyncio.timeout(PROCESSOR_TIMEOUT_SECONDS):
            charge = await processor.find_charge(idempotency_key=str(attempt_id))
    except (ProcessorTimeoutError, TimeoutError):
        return
    if charge is None and allows_resend:
        charge = await send_charge(context, request)
    elif charge is None and is_timed_out:
        charge = NOT_RECEIVED
    if charge is not None:
        await apply_reconciled_charge(context, request, charge)


async def is_resend_allowed(
    transaction: Transaction, purchase: Purchase, card: PaymentMethod, is_timed_out: bool
) -> bool:
    """A renewal stays due however late it is. A checkout is charged only while it is recent."""
    subscription = await find_live_subscription(transaction, purchase)
    has_subscription_ended = purchase.subscription_id is not None and subscription is None
    if card.removed_at is not None or has_subscription_ended:
        return False
    return bool(purchase.period_index) or not is_timed_out


async def apply_reconciled_charge(context: Context, request: ChargeRequest, charge: Charge) -> None:
    async with context.begin_transaction() as transaction:
        await apply_charge(transaction, request, charge)
        attempt = await transaction.session.get_one(PaymentAttempt, request.attempt_id)
        purchase = await transaction.session.get_one(Purchase, attempt.purchase_id)
        # A success is announced by its receipt, and an amount owed by its own notice.
        if attempt.status is AttemptStatus.FAILED and purchase.owed_since is None:
            await notify_client(transaction, purchase, "checkout_failed")
