from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from sqlalchemy.exc import IntegrityError

from rondo.context import Context, Transaction
from rondo.errors import ConflictError, UnauthenticatedError
from rondo.models.users import CodePurpose, Role, User
from rondo.schemas.auth import SessionResponse, SignInRequest, SignUpRequest
from rondo.services.accounts.one_time_codes import send_code
from rondo.services.accounts.passwords import hash_password, verify_password
from rondo.services.accounts.rate_limits import check_rate_limit, limit_failures
from rondo.services.accounts.sessions import create_session_token
from rondo.services.accounts.studios import create_studio
from rondo.services.accounts.users import build_user_response, find_account, lock_account

SIGN_IN_WINDOW = timedelta(minutes=15)


class InvalidCredentialsError(UnauthenticatedError):
    """The same for an unknown address and for a wrong password."""

    def __init__(self) -> None:
        super().__init__(
            "invalid_credentials",
            "email and password match no account",
            fields={"password": "invalid_credentials"},
        )


async def flush_account_email(transaction: Transaction) -> None:
    """The unique index decides, so two simultaneous requests cannot take one address."""
    try:
        await transaction.session.flush()
    except IntegrityError:
        raise ConflictError(
            "email_taken", "email belongs to another account", fields={"email": "email_taken"}
        ) from None


async def start_session(transaction: Transaction, user: User) -> SessionResponse:
    token = await create_session_token(transaction, user.id)
    return SessionResponse(token=token, user=build_user_response(user))


async def create_account(
    context: Context, request: SignUpRequest, ip_address: str
) -> SessionResponse:
    await check_rate_limit(context, "sign_up", ip_address, 60, timedelta(hours=1))
    password_hash = await hash_password(context.settings, request.password)
    async with context.begin_transaction() as transaction:
        user = User(
            email=request.email,
            name=request.name,
            phone=request.phone,
            role=request.role,
            locale=request.locale,
            password_hash=password_hash,
            created_at=transaction.now,
        )
        transaction.session.add(user)
        await flush_account_email(transaction)
        if user.role is Role.COACH:
            studio_name = request.studio_name or request.name
            await create_studio(transaction, user.id, studio_name, request.timezone)
        await send_code(transaction, user, CodePurpose.EMAIL_VERIFICATION)
        return await start_session(transaction, user)


@asynccontextmanager
async def limit_sign_in_failures(
    context: Context, email: str, ip_address: str
) -> AsyncIterator[None]:
    """The strictest limit is per pair, so one stranger cannot lock the account's owner out."""
    async with (
        limit_failures(context, "sign_in_pair", f"{email} {ip_address}", 10, SIGN_IN_WINDOW),
        limit_failures(context, "sign_in_ip", ip_address, 100, SIGN_IN_WINDOW),
        limit_failures(context, "sign_in_email", email, 30, SIGN_IN_WINDOW),
    ):
        yield


async def authenticate_password(
    context: Context, request: SignInRequest, ip_address: str
) -> SessionResponse:
    async with limit_sign_in_failures(context, request.email, ip_address):
        async with context.begin_transaction() as transaction:
            account = await find_account(transaction, request.email)
        password_hash = account.password_hash if account else None
        is_correct = await verify_password(context.settings, request.password, password_hash)
        if account is None or not is_correct:
            raise InvalidCredentialsError

    async with context.begin_transaction() as transaction:
        user = await lock_account(transaction, account.id)
        # A reset during the hashing revoked every session, and must revoke this one too.
        if user.password_hash != password_hash:
            raise InvalidCredentialsError
        return await start_session(transaction, user)
