from uuid import UUID

from fastapi import APIRouter

from rondo.routers.dependencies import CoachDep, TransactionDep
from rondo.schemas.studios import ChecklistResponse, UpdateChecklistRequest
from rondo.services.accounts.checklist import get_checklist_state, update_checklist_state

router = APIRouter(tags=["studios"])


@router.get("/studios/{studio_id}/checklist")
async def get_checklist(
    studio_id: UUID, coach: CoachDep, transaction: TransactionDep
) -> ChecklistResponse:
    return await get_checklist_state(transaction, coach.get_studio(studio_id).studio_id)


@router.patch("/studios/{studio_id}/checklist")
async def update_checklist(
    studio_id: UUID, request: UpdateChecklistRequest, coach: CoachDep, transaction: TransactionDep
) -> ChecklistResponse:
    return await update_checklist_state(transaction, coach.get_studio(studio_id).studio_id, request)
