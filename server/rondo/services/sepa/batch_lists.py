"""Batches as the coach's screens show them."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select, true

from rondo.context import Transaction
from rondo.errors import NotFoundError
from rondo.models.sepa import BatchStatus, DebitStatus, DirectDebit, SepaBatch
from rondo.schemas.base import Page
from rondo.schemas.sepa_batches import BatchResponse
from rondo.services.access import StudioAccess
from rondo.services.dates import get_local_date
from rondo.services.pagination import PageRequest, fetch_page
from rondo.services.sepa.business_days import get_previous_business_day

RETURN_TOTALS = (
    select(
        func.count().label("returned_count"),
        func.coalesce(func.sum(DirectDebit.amount_cents), 0).label("returned_cents"),
    )
    .where(DirectDebit.batch_id == SepaBatch.id, DirectDebit.status == DebitStatus.RETURNED)
    .lateral()
)
SELECT_BATCHES = select(SepaBatch, RETURN_TOTALS).join_from(SepaBatch, RETURN_TOTALS, true())


def get_file_name(batch: SepaBatch) -> str:
    return f"sepa-{batch.collection_date}-{batch.reference}.xml"


def is_batch_outdated(batch: SepaBatch, today: date) -> bool:
    upload_deadline = get_previous_business_day(batch.collection_date)
    return batch.status is BatchStatus.UNSENT and today > upload_deadline


def is_batch_settled(transaction: Transaction, batch: SepaBatch) -> bool:
    return batch.settles_at is not None and batch.settles_at <= transaction.now


def build_batch_response(
    transaction: Transaction, studio: StudioAccess, row: Row[*tuple[Any, ...]]
) -> BatchResponse:
    batch: SepaBatch = row.SepaBatch
    return BatchResponse(
        id=batch.id,
        reference=batch.reference,
        file_name=get_file_name(batch),
        status=batch.status,
        collection_date=batch.collection_date,
        upload_deadline=get_previous_business_day(batch.collection_date),
        is_outdated=is_batch_outdated(batch, get_local_date(transaction.now, studio.timezone)),
        is_settled=is_batch_settled(transaction, batch),
        debit_count=batch.debit_count,
        total_cents=batch.total_cents,
        returned_count=row.returned_count,
        returned_cents=row.returned_cents,
        created_at=batch.created_at,
        sent_at=batch.sent_at,
        settles_at=batch.settles_at,
    )


async def get_batch_response(
    transaction: Transaction, studio: StudioAccess, batch_id: UUID
) -> BatchResponse:
    result = await transaction.session.execute(
        SELECT_BATCHES.where(SepaBatch.id == batch_id, SepaBatch.studio_id == studio.studio_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Batch")
    return build_batch_response(transaction, studio, row)


async def list_batches(
    transaction: Transaction, studio: StudioAccess, page: PageRequest
) -> Page[BatchResponse]:
    rows, next_cursor = await fetch_page(
        transaction,
        SELECT_BATCHES.where(
            SepaBatch.studio_id == studio.studio_id, SepaBatch.status != BatchStatus.DISCARDED
        ),
        page,
        sort_column=SepaBatch.created_at,
        id_column=SepaBatch.id,
        descending=True,
    )
    items = [build_batch_response(transaction, studio, row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
