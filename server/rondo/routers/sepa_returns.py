from fastapi import APIRouter, UploadFile

from rondo.routers.body_limits import MULTIPART_OVERHEAD_BYTES
from rondo.routers.dependencies import CoachDep, ContextDep, OwnedStudioDep, TransactionDep
from rondo.schemas.base import Page
from rondo.schemas.sepa_returns import (
    RecordReturnsRequest,
    RecordReturnsResponse,
    ReturnReason,
    ReturnsPreviewResponse,
)
from rondo.services.sepa import return_codes
from rondo.services.sepa.outcomes import record_returns
from rondo.services.sepa.return_previews import MAX_BANK_FILE_BYTES, preview_returns

router = APIRouter(prefix="/sepa", tags=["sepa"])


@router.get("/return-reasons")
async def list_return_reasons(_coach: CoachDep) -> Page[ReturnReason]:
    return Page(items=return_codes.list_return_reasons(), next_cursor=None)


@router.post("/returns/preview", max_body_size=MAX_BANK_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
async def preview_sepa_returns(
    transaction: TransactionDep, studio: OwnedStudioDep, file: UploadFile
) -> ReturnsPreviewResponse:
    return await preview_returns(transaction, studio, await file.read())


@router.post("/returns")
async def record_sepa_returns(
    context: ContextDep, studio: OwnedStudioDep, request: RecordReturnsRequest
) -> RecordReturnsResponse:
    """Takes the matches of a preview, or one debit that the coach marks by hand."""
    recorded_count = await record_returns(context, studio.studio_id, request.returns)
    return RecordReturnsResponse(recorded_count=recorded_count)
