from fastapi import APIRouter

from rondo.routers.dependencies import CallerDep, TransactionDep
from rondo.schemas.users import UpdateProfileRequest, UserResponse
from rondo.services.accounts.users import get_profile, update_profile

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_me(caller: CallerDep, transaction: TransactionDep) -> UserResponse:
    return await get_profile(transaction, caller.user_id)


@router.patch("/me")
async def update_me(
    request: UpdateProfileRequest, caller: CallerDep, transaction: TransactionDep
) -> UserResponse:
    return await update_profile(transaction, caller, request)
