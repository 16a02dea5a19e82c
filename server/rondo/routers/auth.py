from http import HTTPStatus

from fastapi import APIRouter

from rondo.routers.dependencies import CallerDep, ContextDep, TransactionDep
from rondo.routers.ip_addresses import IpAddressDep
from rondo.schemas.auth import SessionResponse, SignInRequest, SignUpRequest
from rondo.services.accounts.authentication import authenticate_password, create_account
from rondo.services.accounts.sessions import revoke_session

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=HTTPStatus.CREATED)
async def sign_up(
    request: SignUpRequest, context: ContextDep, ip_address: IpAddressDep
) -> SessionResponse:
    return await create_account(context, request, ip_address)


@router.post("/auth/signin")
async def sign_in(
    request: SignInRequest, context: ContextDep, ip_address: IpAddressDep
) -> SessionResponse:
    return await authenticate_password(context, request, ip_address)


@router.post("/auth/signout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(caller: CallerDep, transaction: TransactionDep) -> None:
    await revoke_session(transaction, caller.session_id)
