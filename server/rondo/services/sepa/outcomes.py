"""The ends of a debit: paid, returned, or dropped with its mandate. Billing applies each one."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from rondo.context import Context, Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.purchases import PaymentAttempt, Purchase
from rondo.models.sepa import DebitStatus, DirectDebit, SepaBatch, SepaMandate
from rondo.models.studios import Membership
from rondo.schemas.sepa_returns import ReturnAction, ReturnRequest
from rondo.services.billing.membership_endings import stop_unsent_debit
from rondo.services.billing.outcomes import apply_payment_failure, apply_payment_success
from rondo.services.locking import lock_membership
from rondo.services.sepa.debits import HAS_DISABLED_MANDATE
from rondo.services.sepa.mandate_endings import disable_mandate
from rondo.services.sepa.return_codes import get_return_reason

SELECT_SENT_DEBIT_IDS = (
    select(DirectDebit.id)
    .join(SepaBatch, SepaBatch.id == DirectDebit.batch_id)
    .where(DirectDebit.status == DebitStatus.SENT)
)
SUBMITTED_STATUSES = (DebitStatus.SENT, DebitStatus.PAID, DebitStatus.RETURNED)


async def lock_debit(transaction: Transaction, debit_id: UUID) -> DirectDebit:
    """Locks the debit's membership for billing, then the debit itself against batch changes."""
    result = await transaction.session.execute(
        select(Purchase.membership_id)
        .join(DirectDebit, DirectDebit.purchase_id == Purchase.id)
        .where(DirectDebit.id == debit_id)
    )
    await lock_membership(transaction, result.scalar_one())
    return await transaction.session.get_one(DirectDebit, debit_id, with_for_update=True)


async def find_settled_debit_ids(transaction: Transaction) -> Sequence[UUID]:
    statement = SELECT_SENT_DEBIT_IDS.where(SepaBatch.settles_at <= transaction.now)
    return (await transaction.session.scalars(statement)).all()


async def settle_debit(context: Context, debit_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        debit = await lock_debit(transaction, debit_id)
        is_due = await transaction.session.scalar(
            SELECT_SENT_DEBIT_IDS.where(
                DirectDebit.id == debit_id, SepaBatch.settles_at <= transaction.now
            )
        )
        if not is_due:
            return
        debit.status = DebitStatus.PAID
        attempt = await transaction.session.get_one(PaymentAttempt, debit.attempt_id)
        await apply_payment_success(transaction, attempt, provider_tx_id=debit.reference)


async def find_uncollectable_debit_ids(transaction: Transaction) -> Sequence[UUID]:
    statement = select(DirectDebit.id).where(
        DirectDebit.status == DebitStatus.READY, HAS_DISABLED_MANDATE
    )
    return (await transaction.session.scalars(statement)).all()


async def fail_uncollectable_debit(context: Context, debit_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        debit = await lock_debit(transaction, debit_id)
        if debit.status is not DebitStatus.READY:
            return
        purchase = await transaction.session.get_one(Purchase, debit.purchase_id)
        membership = await transaction.session.get_one(Membership, purchase.membership_id)
        if membership.ended_at is not None:
            await stop_unsent_debit(transaction, purchase)
            return
        debit.status = DebitStatus.WITHDRAWN
        attempt = await transaction.session.get_one(PaymentAttempt, debit.attempt_id)
        await apply_payment_failure(
            transaction, attempt, reason="mandate_disabled", allows_retry=False
        )


def check_debit_submitted(status: DebitStatus) -> None:
    if status not in SUBMITTED_STATUSES:
        raise ConflictError("debit_not_sent", f"A {status} debit cannot be returned")


async def record_return(transaction: Transaction, request: ReturnRequest) -> bool:
    """Returns False when the debit was already returned."""
    debit = await lock_debit(transaction, request.debit_id)
    check_debit_submitted(debit.status)
    if debit.status is DebitStatus.RETURNED:
        return False
    debit.status = DebitStatus.RETURNED
    debit.return_code = request.code
    debit.returned_at = transaction.now

    action = get_return_reason(request.code).action
    if action is ReturnAction.DISABLE_MANDATE:
        mandate = await transaction.session.get_one(SepaMandate, debit.mandate_id)
        await disable_mandate(transaction, mandate, message_key="sepa_mandate_disabled")
    await apply_payment_failure(
        transaction,
        await transaction.session.get_one(PaymentAttempt, debit.attempt_id),
        reason=request.code or "returned",
        allows_retry=action is ReturnAction.RETRY,
    )
    return True


async def record_returns(
    context: Context, studio_id: UUID, requests: Sequence[ReturnRequest]
) -> int:
    """Checks every debit first. Each return then has its own transaction and membership lock."""
    debit_ids = {request.debit_id for request in requests}
    async with context.begin_transaction() as transaction:
        result = await transaction.session.scalars(
            select(DirectDebit.status).where(
                DirectDebit.id.in_(debit_ids), DirectDebit.studio_id == studio_id
            )
        )
        statuses = result.all()
    if len(statuses) < len(debit_ids):
        raise NotFoundError("Debit")
    for status in statuses:
        check_debit_submitted(status)

    recorded_count = 0
    for request in requests:
        async with context.begin_transaction() as transaction:
            if await record_return(transaction, request):
                recorded_count += 1
    return recorded_count
