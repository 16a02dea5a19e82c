from uuid import UUID

from fastapi import APIRouter

from rondo.routers.dependencies import CallerDep, CoachDep, TransactionDep
from rondo.schemas.base import Page
from rondo.schemas.studios import StudioResponse, UpdateStudioRequest
from rondo.services.accounts.studios import (
    get_owned_studio_response,
    list_studio_responses,
    replace_join_code,
    update_studio_settings,
)

router = APIRouter(tags=["studios"])


@router.get("/studios")
async def list_studios(caller: CallerDep, transaction: TransactionDep) -> Page[StudioResponse]:
    return Page(items=await list_studio_responses(transaction, caller), next_cursor=None)


@router.patch("/studios/{studio_id}")
async def update_studio(
    studio_id: UUID, request: UpdateStudioRequest, coach: CoachDep, transaction: TransactionDep
) -> StudioResponse:
    await update_studio_settings(transaction, coach.get_studio(studio_id).studio_id, request)
    return await get_owned_studio_response(transaction, coach)


@router.post("/studios/{studio_id}/join-code")
async def regenerate_join_code(
    studio_id: UUID, coach: CoachDep, transaction: TransactionDep
) -> StudioResponse:
    await replace_join_code(transaction, coach.get_studio(studio_id).studio_id)
    return await get_owned_studio_response(transaction, coach)
