from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Response

from rondo.routers.dependencies import CallerDep, ContextDep, TransactionDep
from rondo.schemas.users import DeletionPreviewResponse
from rondo.services.accounts.data_export import export_user_data
from rondo.services.accounts.deletion import delete_account
from rondo.services.accounts.deletion_preview import preview_deletion
from rondo.services.accounts.rate_limits import check_rate_limit

router = APIRouter(tags=["profile"])


@router.get("/me/export")
async def export_my_data(caller: CallerDep, context: ContextDep) -> Response:
    await check_rate_limit(context, "data_export", caller.user_id, 10, timedelta(hours=1))
    async with context.begin_transaction() as transaction:
        content = await export_user_data(transaction, caller)
    return Response(
        content,
        media_type="application/json",
        headers={"Content-Disposition": 'attachment; filename="rondo-data.json"'},
    )


@router.get("/me/deletion-preview")
async def get_deletion_preview(
    caller: CallerDep, transaction: TransactionDep
) -> DeletionPreviewResponse:
    return await preview_deletion(transaction, caller)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_me(caller: CallerDep, context: ContextDep) -> None:
    await delete_account(context, caller)
