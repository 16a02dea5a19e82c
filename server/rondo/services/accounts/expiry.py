"""Deletes expired sessions, one-time codes and rate limit counters."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from rondo.context import Context, Transaction
from rondo.models.rate_limits import RateLimitCounter
from rondo.models.users import AuthSession, OneTimeCode

ExpiringModel = type[AuthSession] | type[OneTimeCode] | type[RateLimitCounter]


async def find_expired_id(model: ExpiringModel, transaction: Transaction) -> Sequence[UUID]:
    """One id is enough, since `delete_expired_rows` clears the table in one statement."""
    statement = select(model.id).where(model.expires_at <= transaction.now).limit(1)
    return (await transaction.session.scalars(statement)).all()


async def delete_expired_rows(model: ExpiringModel, context: Context, _row_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        await transaction.session.execute(delete(model).where(model.expires_at <= transaction.now))
