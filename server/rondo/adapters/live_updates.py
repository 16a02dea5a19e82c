import asyncio
from collections.abc import AsyncIterator, Iterable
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


class LiveUpdatePublisher:
    """Publishes in the background, so that no request waits for Redis.

    Best effort: PostgreSQL already holds the change, and devices refetch after a gap.
    """

    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._batches_by_channel: dict[str, list[LiveUpdate]] = {}
        self._task: asyncio.Task[None] | None = None

    def queue_updates(self, key_prefix: str, updates: Iterable[LiveUpdate]) -> None:
        for update in updates:
            channel_name = build_channel_name(key_prefix, update.studio_id)
            self._batches_by_channel.setdefault(channel_name, []).append(update)
        if self._batches_by_channel and (self._task is None or self._task.done()):
            self._task = asyncio.create_task(self._publish_batches())

    async def wait_until_published(self) -> None:
        if self._task is not None:
            await self._task

    async def _publish_batches(self) -> None:
        """The updates that are queued during one round trip share the next."""
        while self._batches_by_channel:
            batches_by_channel, self._batches_by_channel = self._batches_by_channel, {}
            pipeline = self._redis.pipeline(transaction=False)
            for channel_name, batch in batches_by_channel.items():
                pipeline.publish(channel_name, LIVE_UPDATE_BATCH.dump_json(batch))
            try:
                await pipeline.execute()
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
