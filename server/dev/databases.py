import asyncio
import shutil
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import create_async_engine

from dev.environment import SERVER_DIRECTORY, get_database_url, get_state_directory
from rondo.database import build_async_url


async def execute_maintenance_sql(database_url: str, sql: str) -> bool:
    """Runs `sql` on the server of `database_url`. Returns whether it selected a row."""
    url = build_async_url(database_url).set(database="postgres")
    engine = create_async_engine(url, isolation_level="AUTOCOMMIT")
    try:
        async with engine.connect() as connection:
            result = await connection.execute(text(sql))
            return result.returns_rows and result.first() is not None
    finally:
        await engine.dispose()


def create_temporary_database_url() -> str:
    url = make_url(get_database_url()).set(database=f"rondo_test_{uuid4().hex[:12]}")
    return url.render_as_string(hide_password=False)


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


async def prepare_database(database_url: str) -> None:
    """Creates the database if it is missing, and migrates it."""
    name = make_url(database_url).database
    if not await execute_maintenance_sql(
        database_url, f"SELECT 1 FROM pg_database WHERE datname = '{name}'"
    ):
        await execute_maintenance_sql(database_url, f'CREATE DATABASE "{name}"')
        shutil.rmtree(get_state_directory(database_url), ignore_errors=True)
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


async def drop_database(database_url: str) -> None:
    name = make_url(database_url).database
    await execute_maintenance_sql(database_url, f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')
    shutil.rmtree(get_state_directory(database_url), ignore_errors=True)
