"""A debit from its creation until it enters a batch."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, func, select, update

from rondo.context import Transaction
from rondo.models.payment_methods import PaymentMethod
from rondo.models.purchases import PaymentAttempt, Purchase
from rondo.models.sepa import DebitStatus, DirectDebit, SepaMandate
from rondo.models.studios import Studio
from rondo.services.dates import get_local_date
from rondo.services.sepa.pre_notifications import get_earliest_announced_date, send_pre_notification
from rondo.services.sepa.references import DEBIT_PREFIX, generate_reference

HAS_DISABLED_MANDATE = (
    exists()
    .where(
        SepaMandate.id == DirectDebit.mandate_id,
        PaymentMethod.id == SepaMandate.payment_method_id,
        PaymentMethod.disabled_at.is_not(None),
    )
    .correlate(DirectDebit)
)
IS_COLLECTABLE = (DirectDebit.status == DebitStatus.READY) & ~HAS_DISABLED_MANDATE


@dataclass(frozen=True)
class DebitSummary:
    count: int
    total_cents: int


async def create_direct_debit(
    transaction: Transaction, attempt: PaymentAttempt, purchase: Purchase, method: PaymentMethod
) -> DirectDebit:
    """Queues `attempt` for the coach's next batch and sends the pre-notification."""
    result = await transaction.session.execute(
        select(SepaMandate, Studio.timezone)
        .join(Studio, Studio.id == SepaMandate.studio_id)
        .where(SepaMandate.payment_method_id == method.id)
    )
    mandate, timezone = result.one()
    today = get_local_date(transaction.now, timezone)
    debit = await transaction.insert_row(
        DirectDebit(
            studio_id=purchase.studio_id,
            attempt_id=attempt.id,
            purchase_id=purchase.id,
            mandate_id=mandate.id,
            reference=generate_reference(DEBIT_PREFIX),
            status=DebitStatus.READY,
            amount_cents=purchase.amount_cents,
            announced_date=get_earliest_announced_date(today),
            created_at=transaction.now,
        )
    )
    await send_pre_notification(transaction, debit)
    return debit


async def withdraw_unsent_debit(transaction: Transaction, attempt: PaymentAttempt) -> bool:
    """Returns False once the debit is in a batch, whose file may already be at the bank."""
    debit_id = await transaction.session.scalar(
        update(DirectDebit)
        .where(DirectDebit.attempt_id == attempt.id, DirectDebit.status == DebitStatus.READY)
        .values(status=DebitStatus.WITHDRAWN)
        .returning(DirectDebit.id)
    )
    return debit_id is not None


async def summarize_ready_debits(transaction: Transaction, studio_id: UUID) -> DebitSummary:
    result = await transaction.session.execute(
        select(func.count(), func.coalesce(func.sum(DirectDebit.amount_cents), 0)).where(
            DirectDebit.studio_id == studio_id, IS_COLLECTABLE
        )
    )
    return DebitSummary(*result.one())
