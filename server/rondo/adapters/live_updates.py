from collections.abc import AsyncIterator, Collection
from uuid import UUID

import structlog
from pydantic import BaseModel, ConfigDict, TypeAdapter
from redis import RedisError
from redis.asyncio import Redis

logger = structlog.get_logger()


class LiveUpdate(BaseModel):
    """Announces a committed change to the devices of one studio. The coach receives all."""

    model_config = ConfigDict(frozen=True)

    studio_id: UUID
    # The one user, besides the coach, whom the change concerns. None addresses every client.
    user_id: UUID | None = None
    # Set when only an event's spots changed. Devices patch that event and refetch nothing.
    event_id: UUID | None = None


LIVE_UPDATE_BATCH = TypeAdapter(list[LiveUpdate])


def build_channel_name(key_prefix: str, studio_id: UUID | str) -> str:
    return f"{key_prefix}:live:{studio_id}"


async def publish_live_updates(
    redis: Redis, key_prefix: str, updates: Collection[LiveUpdate]
) -> None:
    """Best effort: PostgreSQL already holds the change, and devices refetch after a gap."""
    try:
        for studio_id in {update.studio_id for update in updates}:
            batch = [update for update in updates if update.studio_id == studio_id]
            channel_name = build_channel_name(key_prefix, studio_id)
            await redis.publish(channel_name, LIVE_UPDATE_BATCH.dump_json(batch))
    except RedisError as error:
        logger.warning("live_update_not_published", error=type(error).__name__)


async def receive_live_updates(
    redis: Redis, key_prefix: str
) -> AsyncIterator[list[LiveUpdate] | None]:
    """Yields the batches of every studio, and None each time the subscription (re)starts.

    Batches published before a None may have been lost. Raises RedisError when Redis is down.
    """
    async with redis.pubsub() as pubsub:
        await pubsub.psubscribe(build_channel_name(key_prefix, "*"))
        async for message in pubsub.listen():
            is_batch = message["type"] == "pmessage"
            yield LIVE_UPDATE_BATCH.validate_json(message["data"]) if is_batch else None
