from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from rondo.routers.dependencies import (
    IdempotencyKeyHeader,
    OwnedStudioDep,
    PageDep,
    TransactionDep,
)
from rondo.schemas.base import Page
from rondo.schemas.sepa_batches import BatchResponse, DebitResponse, ReadyDebitsResponse
from rondo.services.sepa import batches, debit_lists
from rondo.services.sepa.batch_files import generate_batch_file
from rondo.services.sepa.batch_lists import get_batch_response, list_batches

router = APIRouter(prefix="/sepa", tags=["sepa"])


class XmlResponse(Response):
    media_type = "application/xml"


@router.get("/ready-debits")
async def get_ready_debits(
    transaction: TransactionDep, studio: OwnedStudioDep
) -> ReadyDebitsResponse:
    return await batches.get_ready_debits(transaction, studio)


@router.get("/debits")
async def list_direct_debits(
    transaction: TransactionDep,
    studio: OwnedStudioDep,
    page: PageDep,
    batch_id: Annotated[UUID | None, Query(alias="batchId")] = None,
) -> Page[DebitResponse]:
    """The debits of a batch or, without `batchId`, those that are ready for the next one."""
    return await debit_lists.list_debits(transaction, studio.studio_id, batch_id, page)


@router.get("/batches")
async def list_sepa_batches(
    transaction: TransactionDep, studio: OwnedStudioDep, page: PageDep
) -> Page[BatchResponse]:
    return await list_batches(transaction, studio, page)


@router.post("/batches", status_code=201)
async def create_sepa_batch(
    transaction: TransactionDep,
    studio: OwnedStudioDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> BatchResponse:
    batch_id = await batches.create_batch(transaction, studio, idempotency_key)
    return await get_batch_response(transaction, studio, batch_id)


@router.get("/batches/{batch_id}")
async def get_sepa_batch(
    transaction: TransactionDep, studio: OwnedStudioDep, batch_id: UUID
) -> BatchResponse:
    return await get_batch_response(transaction, studio, batch_id)


@router.get("/batches/{batch_id}/file", response_class=XmlResponse)
async def download_sepa_batch_file(
    transaction: TransactionDep, studio: OwnedStudioDep, batch_id: UUID
) -> XmlResponse:
    file = await generate_batch_file(transaction, studio, batch_id)
    headers = {
        "Content-Disposition": f'attachment; filename="{file.name}"',
        "Cache-Control": "no-store",
    }
    return XmlResponse(file.content, headers=headers)


@router.post("/batches/{batch_id}/mark-sent")
async def mark_sepa_batch_sent(
    transaction: TransactionDep, studio: OwnedStudioDep, batch_id: UUID
) -> BatchResponse:
    await batches.mark_batch_sent(transaction, studio, batch_id)
    return await get_batch_response(transaction, studio, batch_id)


@router.post("/batches/{batch_id}/discard")
async def discard_sepa_batch(
    transaction: TransactionDep, studio: OwnedStudioDep, batch_id: UUID
) -> BatchResponse:
    await batches.discard_batch(transaction, studio, batch_id)
    return await get_batch_response(transaction, studio, batch_id)


@router.post("/batches/{batch_id}/reject")
async def reject_sepa_batch(
    transaction: TransactionDep, studio: OwnedStudioDep, batch_id: UUID
) -> BatchResponse:
    await batches.reject_batch(transaction, studio, batch_id)
    return await get_batch_response(transaction, studio, batch_id)
