from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from rondo.routers.dependencies import CallerDep, ContextDep
from rondo.routers.ip_addresses import IpAddressDep
from rondo.schemas.auth import (
    ChangeEmailRequest,
    ChangePasswordRequest,
    PasswordResetCodeRequest,
    ResetPasswordRequest,
    SessionResponse,
    VerifyEmailRequest,
)
from rondo.schemas.users import UserResponse
from rondo.services.accounts.credentials import (
    change_account_email,
    change_account_password,
    reset_password_by_code,
    send_password_reset_code,
    send_verification_code,
    verify_email_by_code,
)

router = APIRouter(tags=["auth"])


@router.post("/auth/password-reset/code", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset_code(
    request: PasswordResetCodeRequest, context: ContextDep, ip_address: IpAddressDep
) -> None:
    await send_password_reset_code(context, request.email, ip_address)


@router.post("/auth/password-reset")
async def reset_password(
    request: ResetPasswordRequest, context: ContextDep, ip_address: IpAddressDep
) -> SessionResponse:
    return await reset_password_by_code(context, request, ip_address)


@router.post("/me/email-verification/code", status_code=HTTPStatus.NO_CONTENT)
async def request_verification_code(
    caller: CallerDep,
    context: ContextDep,
    keeps_usable_code: Annotated[bool, Query(alias="keepsUsableCode")] = False,
) -> None:
    await send_verification_code(context, caller.user_id, keeps_usable_code=keeps_usable_code)


@router.post("/me/email-verification")
async def verify_email(
    request: VerifyEmailRequest, caller: CallerDep, context: ContextDep
) -> UserResponse:
    return await verify_email_by_code(context, caller.user_id, request.code)


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    request: ChangePasswordRequest, caller: CallerDep, context: ContextDep
) -> None:
    await change_account_password(context, caller, request)


@router.put("/me/email")
async def change_email(
    request: ChangeEmailRequest, caller: CallerDep, context: ContextDep
) -> UserResponse:
    return await change_account_email(context, caller, request)
