"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold while Redis is down.

Each call takes its own connection: call before the request's transaction runs its first query.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert

from rondo.context import Context
from rondo.errors import RateLimitedError
from rondo.models.rate_limits import RateLimitCounter
from rondo.services.accounts.digests import compute_digest


def get_counter_id(context: Context, name: str, key: str | UUID) -> UUID:
    return UUID(compute_digest(context.settings, "rate_limit", name, str(key))[:32])


async def check_rate_limit(
    context: Context, name: str, key: str | UUID, limit: int, window: timedelta
) -> None:
    """Counts one hit, and raises RateLimitedError above `limit` hits per `window`."""
    now = context.adapters.clock.get_now()
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(id=get_counter_id(context, name, key), hit_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.id],
            set_={
                "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
    )
    async with context.autocommit_engine.connect() as connection:
        counter = (await connection.execute(statement)).one()
    if counter.hit_count > limit * context.settings.rate_limit_multiplier:
        retry_after_minutes = ceil((counter.expires_at - now) / timedelta(minutes=1))
        raise RateLimitedError(
            "rate_limited",
            f"Rate limit {name} exceeded; retry in {retry_after_minutes} min",
            details={"retryAfterMinutes": retry_after_minutes},
        )


@asynccontextmanager
async def limit_failures(
    context: Context, name: str, key: str | UUID, limit: int, window: timedelta
) -> AsyncIterator[None]:
    """Limits how often the block may raise.

    The hit is counted first and taken back on success, so parallel guesses cannot pass `limit`.
    """
    await check_rate_limit(context, name, key, limit, window)
    yield
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.id == get_counter_id(context, name, key))
            .values(hit_count=RateLimitCounter.hit_count - 1)
        )
