from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, UploadFile, status

from rondo.routers.body_limits import MULTIPART_OVERHEAD_BYTES
from rondo.routers.dependencies import ContextDep, OwnedStudioDep
from rondo.schemas.client_imports import (
    ApplyImportRequest,
    ClientImportResponse,
    ImportCounts,
    ImportOptionsRequest,
    ImportPreviewResponse,
    ImportProgressResponse,
)
from rondo.services.accounts.rate_limits import check_rate_limit
from rondo.services.clients.imports import previews, progress, uploads, writes
from rondo.services.clients.imports.tables import MAX_FILE_BYTES

router = APIRouter(tags=["clientImports"])

UPLOADS_PER_HOUR = 30


@router.post(
    "/client-imports",
    status_code=status.HTTP_201_CREATED,
    max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_client_import(
    file: UploadFile, studio: OwnedStudioDep, context: ContextDep
) -> ClientImportResponse:
    """Reads a CSV or XLSX file and suggests a field for each column. No client changes yet."""
    await check_rate_limit(
        context, "client_import", studio.studio_id, UPLOADS_PER_HOUR, timedelta(hours=1)
    )
    return await uploads.store_upload(context, studio.studio_id, await file.read())


@router.post("/client-imports/{import_id}/preview")
async def preview_client_import(
    import_id: UUID, request: ImportOptionsRequest, studio: OwnedStudioDep, context: ContextDep
) -> ImportPreviewResponse:
    """Answers 422 `import_date_order_required` when the dates can be read in two ways."""
    return await previews.preview_import(context, studio, import_id, request)


@router.post("/client-imports/{import_id}/apply")
async def apply_client_import(
    import_id: UUID, request: ApplyImportRequest, studio: OwnedStudioDep, context: ContextDep
) -> ImportCounts:
    """Writes all valid rows or none. A replay returns the first result."""
    return await writes.apply_import(context, studio, import_id, request)


@router.get("/client-imports/{import_id}/progress")
async def get_client_import_progress(
    import_id: UUID, studio: OwnedStudioDep, context: ContextDep
) -> ImportProgressResponse:
    percent = await progress.get_progress_percent(context, studio.studio_id, import_id)
    return ImportProgressResponse(percent=percent)
