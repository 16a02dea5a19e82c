"""Password resets, password changes, e-mail verification and e-mail changes."""

from datetime import timedelta
from uuid import UUID

from rondo.context import Context, Transaction
from rondo.errors import InvalidFieldError
from rondo.models.users import CodePurpose, User
from rondo.schemas.auth import (
    ChangeEmailRequest,
    ChangePasswordRequest,
    ResetPasswordRequest,
    SessionResponse,
)
from rondo.schemas.users import UserResponse
from rondo.services.access import Caller
from rondo.services.accounts.authentication import flush_account_email, start_session
from rondo.services.accounts.one_time_codes import find_usable_code, redeem_code, send_code
from rondo.services.accounts.passwords import hash_password, verify_password
from rondo.services.accounts.rate_limits import check_rate_limit, limit_failures
from rondo.services.accounts.sessions import revoke_user_sessions
from rondo.services.accounts.users import (
    announce_profile_change,
    build_user_response,
    find_account,
    lock_account,
    queue_account_email,
)
from rondo.services.clients.claims import claim_client_records

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
MAX_WRONG_CODES_PER_DAY = 20


class InvalidCodeError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("code", "invalid_code", "code is wrong, expired or used")


async def mark_email_verified(transaction: Transaction, user: User) -> None:
    user.email_verified_at = transaction.now
    await claim_client_records(transaction, user)


async def replace_password(
    transaction: Transaction, user: User, password_hash: str, kept_session_id: UUID | None
) -> None:
    user.password_hash = password_hash
    await revoke_user_sessions(transaction, user.id, kept_session_id=kept_session_id)
    queue_account_email(transaction, user, "password_changed")


async def send_password_reset_code(context: Context, email: str, ip_address: str) -> None:
    """Answers the same whether or not `email` has an account."""
    await check_rate_limit(context, "reset_code_ip", ip_address, 30, HOUR)
    await check_rate_limit(context, "reset_code_email", email, 5, HOUR)
    async with context.begin_transaction() as transaction:
        if account := await find_account(transaction, email):
            user = await lock_account(transaction, account.id)
            await send_code(transaction, user, CodePurpose.PASSWORD_RESET)


async def reset_password_by_code(
    context: Context, request: ResetPasswordRequest, ip_address: str
) -> SessionResponse:
    async with (
        limit_failures(context, "reset_ip", ip_address, 30, HOUR),
        limit_failures(context, "reset_email", request.email, MAX_WRONG_CODES_PER_DAY, DAY),
    ):
        password_hash = await hash_password(context.settings, request.password)
        async with context.begin_transaction() as transaction:
            account = await find_account(transaction, request.email)
            user = await lock_account(transaction, account.id) if account else None
            purpose = CodePurpose.PASSWORD_RESET
            if user and await redeem_code(transaction, user, purpose, request.code):
                await replace_password(transaction, user, password_hash, kept_session_id=None)
                await mark_email_verified(transaction, user)
                return await start_session(transaction, user)
        raise InvalidCodeError


async def send_verification_code(
    context: Context, user_id: UUID, *, keeps_usable_code: bool
) -> None:
    if keeps_usable_code:
        async with context.begin_transaction() as transaction:
            if await find_usable_code(transaction, user_id, CodePurpose.EMAIL_VERIFICATION):
                return
    await check_rate_limit(context, "verification_code", user_id, 5, HOUR)
    async with context.begin_transaction() as transaction:
        user = await lock_account(transaction, user_id)
        if user.email_verified_at is None:
            await send_code(transaction, user, CodePurpose.EMAIL_VERIFICATION)


async def verify_email_by_code(context: Context, user_id: UUID, code: str) -> UserResponse:
    async with limit_failures(context, "verification", user_id, MAX_WRONG_CODES_PER_DAY, DAY):
        async with context.begin_transaction() as transaction:
            user = await lock_account(transaction, user_id)
            if await redeem_code(transaction, user, CodePurpose.EMAIL_VERIFICATION, code):
                await mark_email_verified(transaction, user)
        if user.email_verified_at is None:
            raise InvalidCodeError
    return build_user_response(user)


async def check_current_password(context: Context, user_id: UUID, password: str) -> None:
    """Refuses with 422, since a 401 would tell the app that its session has ended."""
    async with limit_failures(context, "current_password", user_id, 10, HOUR):
        async with context.begin_transaction() as transaction:
            user = await transaction.session.get_one(User, user_id)
        if not await verify_password(context.settings, password, user.password_hash):
            raise InvalidFieldError("currentPassword", "wrong_password", "currentPassword is wrong")


async def change_account_password(
    context: Context, caller: Caller, request: ChangePasswordRequest
) -> None:
    await check_current_password(context, caller.user_id, request.current_password)
    password_hash = await hash_password(context.settings, request.new_password)
    async with context.begin_transaction() as transaction:
        user = await lock_account(transaction, caller.user_id)
        await replace_password(transaction, user, password_hash, caller.session_id)


async def change_account_email(
    context: Context, caller: Caller, request: ChangeEmailRequest
) -> UserResponse:
    await check_current_password(context, caller.user_id, request.current_password)
    await check_rate_limit(context, "email_change", caller.user_id, 5, HOUR)
    async with context.begin_transaction() as transaction:
        user = await lock_account(transaction, caller.user_id)
        if request.email == user.email:
            return build_user_response(user)
        # An unverified address may be a typing error that reaches a stranger.
        if user.email_verified_at is not None:
            queue_account_email(transaction, user, "email_changed", email=request.email)
        user.email = request.email
        user.email_verified_at = None
        await flush_account_email(transaction)
        await send_code(transaction, user, CodePurpose.EMAIL_VERIFICATION)
        announce_profile_change(transaction, caller)
        return build_user_response(user)
