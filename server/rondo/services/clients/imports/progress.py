"""An import's progress, kept in Redis because its transaction is invisible until it commits.

The figure is only displayed, so a Redis failure never stops an import.
"""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from redis.exceptions import RedisError

from rondo.context import Context
from rondo.services.clients.imports.uploads import get_upload

PROGRESS_LIFETIME = timedelta(minutes=5)


def build_progress_key(context: Context, import_id: UUID) -> str:
    return f"{context.settings.redis_key_prefix}:import_progress:{import_id}"


async def report_progress(context: Context, import_id: UUID, percent: int) -> None:
    with suppress(RedisError):
        await context.redis.set(build_progress_key(context, import_id), percent, PROGRESS_LIFETIME)


async def get_progress_percent(context: Context, studio_id: UUID, import_id: UUID) -> int:
    async with context.begin_transaction() as transaction:
        upload = await get_upload(transaction, studio_id, import_id)
    if upload.result is not None:
        return 100
    try:
        return int(await context.redis.get(build_progress_key(context, import_id)) or 0)
    except RedisError:
        return 0
