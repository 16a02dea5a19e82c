"""The first two steps of a payment: commit an attempt, then call the processor with no lock."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from rondo.adapters.card_processor import Charge, ProcessorTimeoutError
from rondo.context import Context, Transaction
from rondo.errors import ConflictError, PaymentDeclinedError
from rondo.models.payment_methods import PaymentMethod, PaymentMethodKind
from rondo.models.purchases import (
    AttemptStatus,
    PaymentAttempt,
    PaymentKind,
    Purchase,
    PurchaseStatus,
)
from rondo.models.studios import Membership
from rondo.services.billing.grants import find_purchase_entitlement, grant_purchase
from rondo.services.billing.outcomes import apply_payment_failure, apply_payment_success
from rondo.services.billing.transitions import get_next_check_time
from rondo.services.locking import lock_membership
from rondo.services.sepa.debits import create_direct_debit, withdraw_unsent_debit
from rondo.services.shop.payment_methods import get_chargeable_method

# Below the app's request timeout, so the app receives the pending purchase.
PROCESSOR_TIMEOUT_SECONDS = 7


@dataclass(frozen=True)
class ChargeRequest:
    attempt_id: UUID
    membership_id: UUID
    token: str
    amount_cents: int
    is_renewal: bool


def build_charge_request(
    attempt: PaymentAttempt, purchase: Purchase, card: PaymentMethod
) -> ChargeRequest:
    return ChargeRequest(
        attempt_id=attempt.id,
        membership_id=purchase.membership_id,
        token=card.provider_token,
        amount_cents=purchase.amount_cents,
        is_renewal=bool(purchase.period_index),
    )


def is_method_supported(context: Context, method: PaymentMethod) -> bool:
    return method.kind is PaymentMethodKind.SEPA or context.adapters.card_processor is not None


async def select_payment_method(
    context: Context, transaction: Transaction, membership: Membership, method_id: UUID | None
) -> PaymentMethod:
    """The client's method `method_id`, or the default one for None."""
    method = await get_chargeable_method(transaction, membership, method_id)
    if not is_method_supported(context, method):
        raise ConflictError("cards_unavailable", "No card processor is configured")
    return method


def scope_idempotency_key(membership_id: UUID, idempotency_key: str | None) -> str | None:
    return None if idempotency_key is None else f"{membership_id}/{idempotency_key}"


async def find_replayed_attempt(
    transaction: Transaction, membership_id: UUID, idempotency_key: str | None
) -> PaymentAttempt | None:
    """The attempt of an earlier request with `idempotency_key`. A failed one raises again."""
    if idempotency_key is None:
        return None
    attempt = await transaction.session.scalar(
        select(PaymentAttempt).where(
            PaymentAttempt.idempotency_key == scope_idempotency_key(membership_id, idempotency_key)
        )
    )
    if attempt is not None and attempt.failure_reason is not None:
        raise PaymentDeclinedError(attempt.failure_reason)
    return attempt


async def find_pending_attempt(
    transaction: Transaction, purchase: Purchase
) -> PaymentAttempt | None:
    return await transaction.session.scalar(
        select(PaymentAttempt).where(
            PaymentAttempt.purchase_id == purchase.id,
            PaymentAttempt.status == AttemptStatus.PENDING,
        )
    )


async def withdraw_attempt(transaction: Transaction, attempt: PaymentAttempt) -> bool:
    """Stops a pending `attempt` if it is a debit that the bank has not received."""
    if attempt.kind is not PaymentKind.SEPA or not await withdraw_unsent_debit(
        transaction, attempt
    ):
        return False
    attempt.status = AttemptStatus.FAILED
    attempt.failure_reason = "withdrawn"
    await transaction.session.flush()
    return True


async def insert_attempt(
    transaction: Transaction,
    purchase: Purchase,
    kind: PaymentKind,
    *,
    method_id: UUID | None = None,
    idempotency_key: str | None = None,
) -> PaymentAttempt:
    purchase.status = PurchaseStatus.PENDING
    purchase.payment_kind = kind
    purchase.payment_method_id = method_id
    now = transaction.now
    return await transaction.insert_row(
        PaymentAttempt(
            purchase_id=purchase.id,
            payment_method_id=method_id,
            kind=kind,
            status=AttemptStatus.PENDING,
            idempotency_key=scope_idempotency_key(purchase.membership_id, idempotency_key),
            next_check_at=get_next_check_time(now, now) if kind is PaymentKind.CARD else None,
            created_at=now,
        )
    )


def get_payment_kind(method: PaymentMethod | None) -> PaymentKind:
    return PaymentKind.FREE if method is None else PaymentKind(method.kind)


async def start_payment(
    transaction: Transaction,
    purchase: Purchase,
    method: PaymentMethod | None,
    idempotency_key: str | None = None,
) -> ChargeRequest | None:
    """Records an attempt. For a card, pass the result to `charge_card` after the commit.

    `method` is None for a free purchase.
    """
    assert (method is None) == (purchase.amount_cents == 0), "Only a free purchase has no method"
    attempt = await insert_attempt(
        transaction,
        purchase,
        get_payment_kind(method),
        method_id=method.id if method else None,
        idempotency_key=idempotency_key,
    )
    if method is None:
        await apply_payment_success(transaction, attempt)
        return None
    if method.kind is PaymentMethodKind.CARD:
        return build_charge_request(attempt, purchase, method)
    await create_direct_debit(transaction, attempt, purchase, method)
    if await find_purchase_entitlement(transaction, purchase) is None:
        await grant_purchase(transaction, purchase)
    return None


async def send_charge(context: Context, request: ChargeRequest) -> Charge | None:
    """Returns None when the processor gives no conclusive answer."""
    processor = context.adapters.card_processor
    assert processor is not None, "A card attempt starts only with a card_processor"
    with suppress(ProcessorTimeoutError, TimeoutError):
        async with asyncio.timeout(PROCESSOR_TIMEOUT_SECONDS):
            return await processor.create_charge(
                idempotency_key=str(request.attempt_id),
                token=request.token,
                amount_cents=request.amount_cents,
                is_renewal=request.is_renewal,
            )
    return None


async def apply_charge(transaction: Transaction, request: ChargeRequest, charge: Charge) -> None:
    await lock_membership(transaction, request.membership_id)
    attempt = await transaction.session.get_one(PaymentAttempt, request.attempt_id)
    if charge.decline_reason is None:
        await apply_payment_success(transaction, attempt, provider_tx_id=charge.transaction_id)
    else:
        await apply_payment_failure(transaction, attempt, reason=charge.decline_reason)


async def charge_card(context: Context, request: ChargeRequest | None) -> str | None:
    """Returns the decline reason, if any. A timeout leaves the attempt to reconciliation."""
    if request is None or (charge := await send_charge(context, request)) is None:
        return None
    async with context.begin_transaction() as transaction:
        await apply_charge(transaction, request, charge)
    return charge.decline_reason


async def charge_card_or_raise(context: Context, request: ChargeRequest | None) -> None:
    if decline_reason := await charge_card(context, request):
        raise PaymentDeclinedError(decline_reason)
