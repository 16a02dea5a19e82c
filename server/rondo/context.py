from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import TypeVar

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.ext.asyncio import AsyncSession

from rondo.adapters.card_processor import CardProcessor
from rondo.adapters.clock import Clock
from rondo.adapters.file_storage import FileStorage
from rondo.adapters.live_updates import LiveUpdate, LiveUpdatePublisher
from rondo.adapters.mailer import Mailer
from rondo.database import create_engine
from rondo.settings import Settings

REDIS_TIMEOUT_SECONDS = 1

Row = TypeVar("Row")


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    mailer: Mailer
    file_storage: FileStorage
    # Without a processor, no card is offered.
    card_processor: CardProcessor | None


@dataclass
class Transaction:
    """One database transaction, with one `now` for every rule that runs inside it."""

    session: AsyncSession
    now: datetime
    settings: Settings
    live_updates: list[LiveUpdate] = field(default_factory=list)

    async def insert_row(self, row: Row) -> Row:
        """Flushes at once, so `row` has its id and later rows can reference it."""
        self.session.add(row)
        await self.session.flush()
        return row


class Context:
    """The connections and adapters of one process."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_engine(settings)
        # Shares the pool. A read outside a transaction saves the BEGIN and COMMIT round trips.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.redis: Redis = Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        )
        self.publisher = LiveUpdatePublisher(self.redis)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Transaction]:
        """Commits on exit, then publishes the live updates. An exception discards both."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session, session.begin():
            transaction = Transaction(session, self.adapters.clock.get_now(), self.settings)
            yield transaction
        unique_updates = dict.fromkeys(transaction.live_updates)
        self.publisher.queue_updates(self.settings.redis_key_prefix, unique_updates)

    async def close(self) -> None:
        await self.publisher.wait_until_published()
        await self.engine.dispose()
        await self.redis.aclose()
