"""Fans one Redis subscription out to the sockets of this process."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import structlog
from sqlalchemy import bindparam, select

from rondo.adapters.live_updates import LiveUpdate, receive_live_updates
from rondo.context import Context
from rondo.models.events import Event
from rondo.models.users import AuthSession
from rondo.schemas.live_updates import EventSpots
from rondo.services.access import Caller
from rondo.services.live.subscriber import Subscriber
from rondo.services.locking import ROW_IDS

RETRY_DELAY_SECONDS = 1
SESSION_CHECK_SECONDS = 2

SELECT_SPOTS = select(
    Event.id.label("event_id"),
    Event.studio_id,
    Event.booked_count,
    (Event.capacity - Event.booked_count).label("spots_left"),
).where(Event.id == ROW_IDS)
SELECT_VALID_SESSIONS = select(AuthSession.id).where(
    AuthSession.id == ROW_IDS, AuthSession.expires_at > bindparam("now")
)

logger = structlog.get_logger()


async def repeat_forever(run_step: Callable[[], Awaitable[None]]) -> None:
    """Outlives an outage of Redis or PostgreSQL."""
    while True:
        try:
            await run_step()
        except Exception as error:
            logger.warning("live_step_failed", step=run_step.__name__, error=type(error).__name__)
            await asyncio.sleep(RETRY_DELAY_SECONDS)


class LiveUpdateHub:
    def __init__(self, context: Context) -> None:
        self._context = context
        self._subscribers: set[Subscriber] = set()
        self._subscribers_by_studio: dict[UUID, set[Subscriber]] = {}
        self._changed_event_ids: set[UUID] = set()
        self._has_changed_events = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        steps = (self._relay_updates, self._broadcast_spots, self._check_sessions)
        async with asyncio.TaskGroup() as task_group:
            tasks = [task_group.create_task(repeat_forever(step)) for step in steps]
            yield
            for task in tasks:
                task.cancel()

    @contextmanager
    def subscribe_caller(self, caller: Caller) -> Iterator[Subscriber]:
        subscriber = Subscriber(caller)
        self._subscribers.add(subscriber)
        for studio_id in caller.studios:
            self._subscribers_by_studio.setdefault(studio_id, set()).add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers.remove(subscriber)
            for studio_id in caller.studios:
                self._subscribers_by_studio[studio_id].remove(subscriber)
                if not self._subscribers_by_studio[studio_id]:
                    del self._subscribers_by_studio[studio_id]

    async def _relay_updates(self) -> None:
        key_prefix = self._context.settings.redis_key_prefix
        async for batch in receive_live_updates(self._context.redis, key_prefix):
            if batch is None:
                for subscriber in self._subscribers:
                    subscriber.queue_change()
            else:
                self._dispatch_batch(batch)

    def _dispatch_batch(self, batch: list[LiveUpdate]) -> None:
        """All updates of a batch belong to one studio."""
        subscribers = self._subscribers_by_studio.get(batch[0].studio_id)
        if subscribers is None:
            return
        if event_ids := {update.event_id for update in batch if update.event_id is not None}:
            self._changed_event_ids |= event_ids
            self._has_changed_events.set()
        if user_ids := {update.user_id for update in batch if update.event_id is None}:
            is_studio_wide = None in user_ids
            for subscriber in subscribers:
                caller = subscriber.caller
                if is_studio_wide or caller.is_coach or caller.user_id in user_ids:
                    subscriber.queue_change()

    async def _broadcast_spots(self) -> None:
        """Reads the counts here, because two processes can publish out of commit order."""
        await self._has_changed_events.wait()
        event_ids, self._changed_event_ids = self._changed_event_ids, set()
        self._has_changed_events.clear()
        try:
            async with self._context.autocommit_engine.connect() as connection:
                rows = await connection.execute(SELECT_SPOTS, {"row_ids": list(event_ids)})
        except Exception:
            self._changed_event_ids |= event_ids
            self._has_changed_events.set()
            raise
        for row in rows:
            spots = EventSpots.model_validate(row)
            for subscriber in self._subscribers_by_studio.get(row.studio_id, ()):
                subscriber.queue_spots(spots)

    async def _check_sessions(self) -> None:
        """Polls with one query for all sockets, so a revocation also holds while Redis is down."""
        await asyncio.sleep(SESSION_CHECK_SECONDS)
        subscribers = list(self._subscribers)
        if not subscribers:
            return
        parameters = {
            "row_ids": [subscriber.caller.session_id for subscriber in subscribers],
            "now": self._context.adapters.clock.get_now(),
        }
        async with self._context.autocommit_engine.connect() as connection:
            valid_ids = set(await connection.scalars(SELECT_VALID_SESSIONS, parameters))
        for subscriber in subscribers:
            if subscriber.caller.session_id not in valid_ids:
                subscriber.revoke()
