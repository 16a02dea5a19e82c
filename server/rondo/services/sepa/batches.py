"""A batch's life cycle. Each step is a fixed number of statements, whatever the batch's size."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Uuid, any_, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from rondo.context import Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.sepa import BatchStatus, DebitStatus, DirectDebit, SepaBatch, SepaMandate
from rondo.models.studios import Studio
from rondo.schemas.sepa_batches import ReadyDebitsResponse
from rondo.services.access import StudioAccess
from rondo.services.announcements import announce_user_change
from rondo.services.dates import get_day_start, get_local_date
from rondo.services.idempotency import derive_row_id, is_already_created
from rondo.services.sepa.batch_lists import is_batch_settled
from rondo.services.sepa.business_days import add_business_days, roll_to_business_day
from rondo.services.sepa.creditors import get_creditor
from rondo.services.sepa.debits import IS_COLLECTABLE, summarize_ready_debits
from rondo.services.sepa.pre_notifications import MAX_DELAY_DAYS, get_earliest_announced_date
from rondo.services.sepa.references import BATCH_PREFIX, generate_reference

MAX_BATCH_SIZE = 10_000
RETURN_PERIOD_BUSINESS_DAYS = 5


def get_collection_date(upload_date: date, earliest_date: date) -> date:
    """The bank needs one business day, and works on a weekend's upload on Monday."""
    return max(earliest_date, add_business_days(roll_to_business_day(upload_date), 1))


def plan_collection_date(today: date, announced_dates: Sequence[date]) -> date:
    """No debit is collected before its announced date, and a delayed one is announced again."""
    collection_date = get_collection_date(today, max(announced_dates))
    if (collection_date - min(announced_dates)).days > MAX_DELAY_DAYS:
        return max(collection_date, get_earliest_announced_date(today))
    return collection_date


async def get_ready_debits(transaction: Transaction, studio: StudioAccess) -> ReadyDebitsResponse:
    summary = await summarize_ready_debits(transaction, studio.studio_id)
    result = await transaction.session.scalars(
        select(DirectDebit.announced_date)
        .distinct()
        .where(DirectDebit.studio_id == studio.studio_id, IS_COLLECTABLE)
    )
    announced_dates = result.all()
    today = get_local_date(transaction.now, studio.timezone)
    return ReadyDebitsResponse(
        count=summary.count,
        total_cents=summary.total_cents,
        collection_date=plan_collection_date(today, announced_dates) if announced_dates else None,
    )


async def create_batch(
    transaction: Transaction, studio: StudioAccess, idempotency_key: str | None
) -> UUID:
    session = transaction.session
    batch_id = derive_row_id(studio.studio_id, idempotency_key)
    if await is_already_created(transaction, SepaBatch, batch_id):
        return batch_id
    await get_creditor(transaction, studio.studio_id, for_update=True)

    # A locked debit is being withdrawn. Waiting for it could deadlock with the withdrawal.
    result = await session.execute(
        select(DirectDebit.id, DirectDebit.amount_cents, DirectDebit.announced_date)
        .where(DirectDebit.studio_id == studio.studio_id, IS_COLLECTABLE)
        .order_by(DirectDebit.created_at)
        .limit(MAX_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    debits = result.all()
    if not debits:
        raise ConflictError("no_ready_debits", "No debit is ready for a batch")

    today = get_local_date(transaction.now, studio.timezone)
    announced_dates = [debit.announced_date for debit in debits]
    batch = await transaction.insert_row(
        SepaBatch(
            id=batch_id,
            studio_id=studio.studio_id,
            reference=generate_reference(BATCH_PREFIX),
            status=BatchStatus.UNSENT,
            collection_date=plan_collection_date(today, announced_dates),
            debit_count=len(debits),
            total_cents=sum(debit.amount_cents for debit in debits),
            created_at=transaction.now,
        )
    )
    await session.execute(
        update(DirectDebit)
        .where(DirectDebit.id == any_(literal([debit.id for debit in debits], ARRAY(Uuid))))
        .values(status=DebitStatus.BATCHED, batch_id=batch.id)
        .execution_options(synchronize_session=False)
    )
    await announce_to_coach(transaction, studio.studio_id)
    return batch.id


async def announce_to_coach(transaction: Transaction, studio_id: UUID) -> None:
    studio = await transaction.session.get_one(Studio, studio_id)
    announce_user_change(transaction, studio_id, studio.owner_id)


async def lock_batch(transaction: Transaction, studio: StudioAccess, batch_id: UUID) -> SepaBatch:
    batch = await transaction.session.scalar(
        select(SepaBatch)
        .where(SepaBatch.id == batch_id, SepaBatch.studio_id == studio.studio_id)
        .with_for_update(key_share=True)
    )
    if batch is None:
        raise NotFoundError("Batch")
    return batch


def check_batch_status(batch: SepaBatch, expected_status: BatchStatus) -> None:
    if batch.status is not expected_status:
        message = f"The batch is {batch.status}, expected {expected_status}"
        raise ConflictError("batch_status_changed", message)


async def mark_batch_sent(transaction: Transaction, studio: StudioAccess, batch_id: UUID) -> None:
    batch = await lock_batch(transaction, studio, batch_id)
    if batch.status is BatchStatus.SENT:
        return
    check_batch_status(batch, BatchStatus.UNSENT)

    # A bank collects a late file on its next business day, which delays the returns too.
    today = get_local_date(transaction.now, studio.timezone)
    collected_on = get_collection_date(today, batch.collection_date)
    settlement_date = add_business_days(collected_on, RETURN_PERIOD_BUSINESS_DAYS)
    batch.status = BatchStatus.SENT
    batch.sent_at = transaction.now
    batch.settles_at = get_day_start(settlement_date, studio.timezone)
    await transaction.session.execute(
        update(DirectDebit).where(DirectDebit.batch_id == batch.id).values(status=DebitStatus.SENT)
    )
    # Two batches can share mandates. The creditor's lock orders their updates.
    await get_creditor(transaction, studio.studio_id, for_update=True)
    await transaction.session.execute(
        update(SepaMandate)
        .where(SepaMandate.id == DirectDebit.mandate_id, DirectDebit.batch_id == batch.id)
        .values(last_used_on=func.greatest(SepaMandate.last_used_on, batch.collection_date))
        .execution_options(synchronize_session=False)
    )
    await announce_to_coach(transaction, studio.studio_id)


async def release_debits(transaction: Transaction, batch: SepaBatch) -> None:
    await transaction.session.execute(
        update(DirectDebit)
        .where(
            DirectDebit.batch_id == batch.id,
            DirectDebit.status.in_([DebitStatus.BATCHED, DebitStatus.SENT]),
        )
        .values(status=DebitStatus.READY, batch_id=None)
    )
    await announce_to_coach(transaction, batch.studio_id)


async def discard_batch(transaction: Transaction, studio: StudioAccess, batch_id: UUID) -> None:
    batch = await lock_batch(transaction, studio, batch_id)
    if batch.status is BatchStatus.DISCARDED:
        return
    check_batch_status(batch, BatchStatus.UNSENT)
    batch.status = BatchStatus.DISCARDED
    await release_debits(transaction, batch)


async def reject_batch(transaction: Transaction, studio: StudioAccess, batch_id: UUID) -> None:
    """The bank refused the whole file. No client is at fault, so the debits are ready again."""
    batch = await lock_batch(transaction, studio, batch_id)
    if batch.status is BatchStatus.REJECTED:
        return
    check_batch_status(batch, BatchStatus.SENT)
    if is_batch_settled(transaction, batch):
        raise ConflictError("batch_settled", "The debits are paid; record their returns instead")
    batch.status = BatchStatus.REJECTED
    batch.settles_at = None
    await release_debits(transaction, batch)
