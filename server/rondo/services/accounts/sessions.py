from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import and_, bindparam, delete, func, select

from rondo.context import Context, Transaction
from rondo.errors import UnauthenticatedError
from rondo.models.studios import Membership, Studio
from rondo.models.users import AuthSession, User
from rondo.services.access import Caller, StudioAccess
from rondo.settings import Settings

SESSION_LIFETIME = timedelta(days=730)
TOKEN_ALGORITHM = "HS256"
CACHED_TOKEN_COUNT = 10_000

OWNED_STUDIO = Studio.__table__.alias("owned_studio")
SELECT_CALLER = (
    select(
        User.id,
        User.role,
        Studio.id.label("studio_id"),
        Studio.timezone,
        Membership.id.label("membership_id"),
    )
    .select_from(AuthSession)
    .join(User, User.id == AuthSession.user_id)
    .outerjoin(Membership, and_(Membership.client_id == User.id, Membership.ended_at.is_(None)))
    .outerjoin(OWNED_STUDIO, OWNED_STUDIO.c.owner_id == User.id)
    .outerjoin(Studio, Studio.id == func.coalesce(Membership.studio_id, OWNED_STUDIO.c.id))
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
)


def encode_token(settings: Settings, session_id: UUID) -> str:
    secret = settings.session_secret.get_secret_value()
    return jwt.encode({"sid": str(session_id)}, secret, algorithm=TOKEN_ALGORITHM)


# Only the signature check is cached. Expiry and revocation are read on every request.
@lru_cache(maxsize=CACHED_TOKEN_COUNT)
def decode_session_id(token: str, secret: str) -> UUID:
    try:
        return UUID(jwt.decode(token, secret, algorithms=[TOKEN_ALGORITHM])["sid"])
    except JWTError:
        raise UnauthenticatedError("unauthenticated", "The session token is invalid") from None


async def create_session_token(transaction: Transaction, user_id: UUID) -> str:
    auth_session = await transaction.insert_row(
        AuthSession(
            user_id=user_id,
            created_at=transaction.now,
            expires_at=transaction.now + SESSION_LIFETIME,
        )
    )
    return encode_token(transaction.settings, auth_session.id)


async def authenticate_token(context: Context, token: str) -> Caller:
    """Loads the caller and all of their studios in one query."""
    session_id = decode_session_id(token, context.settings.session_secret.get_secret_value())
    parameters = {"session_id": session_id, "now": context.adapters.clock.get_now()}
    async with context.autocommit_engine.connect() as connection:
        rows = (await connection.execute(SELECT_CALLER, parameters)).all()
    if not rows:
        raise UnauthenticatedError("unauthenticated", "The session is expired or revoked")
    studios = {
        row.studio_id: StudioAccess(row.studio_id, row.timezone, row.membership_id)
        for row in rows
        if row.studio_id is not None
    }
    return Caller(rows[0].id, session_id, rows[0].role, studios)


async def revoke_session(transaction: Transaction, session_id: UUID) -> None:
    await transaction.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


async def revoke_user_sessions(
    transaction: Transaction, user_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    await transaction.session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != kept_session_id)
    )
