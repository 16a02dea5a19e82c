import asyncio
import os

from alembic import context
from sqlalchemy import Connection
from sqlalchemy.ext.asyncio import create_async_engine

from rondo.database import build_async_url
from rondo.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_async_engine(build_async_url(database_url))
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(
    migrate_database(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
)
