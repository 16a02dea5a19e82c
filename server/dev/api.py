"""The dev API: `python -m dev.api`."""

import argparse
import asyncio
import os
import sys
from pathlib import Path

import httpx
import structlog
import uvicorn
from asyncpg import PostgresError
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy import exists, make_url, select
from sqlalchemy.exc import DBAPIError

from dev.databases import (
    create_temporary_database_url,
    drop_database,
    execute_maintenance_sql,
    prepare_database,
)
from dev.environment import (
    create_dev_settings,
    create_stand_ins,
    get_api_port,
    get_database_url,
    get_state_directory,
)
from dev.routes import create_dev_router
from dev.seed.studio_history import seed_sample_data
from rondo.main import create_app
from rondo.models.users import User


def create_dev_app(database_url: str) -> FastAPI:
    stand_ins = create_stand_ins(get_state_directory(database_url))
    app = create_app(create_dev_settings(database_url), stand_ins)
    app.include_router(create_dev_router(stand_ins))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def get_seeding_marker_path(database_url: str) -> Path:
    """The file exists while the seed runs, so the next start knows that it was interrupted."""
    return get_state_directory(database_url) / "seeding"


async def seed_database(database_url: str) -> None:
    app = create_dev_app(database_url)
    context = app.state.context
    async with context.begin_transaction() as transaction:
        has_users = await transaction.session.scalar(select(exists().select_from(User)))
    if not has_users:
        print("Seeding Studio Alma. This happens once and takes about half a minute.")
        get_seeding_marker_path(database_url).touch()
        transport = httpx.ASGITransport(app=app)
        async with httpx.AsyncClient(transport=transport, base_url="http://seed") as http_client:
            await seed_sample_data(context, context.adapters.clock, http_client)
        get_seeding_marker_path(database_url).unlink()
    await context.close()


async def check_services(database_url: str) -> None:
    """Exits with one line when PostgreSQL or Redis is unusable."""
    redis_url = create_dev_settings(database_url).redis_url
    try:
        await execute_maintenance_sql(database_url, "SELECT 1")
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL or set DATABASE_URL. {make_url(database_url)} failed: {reason}")
    try:
        async with Redis.from_url(redis_url) as redis:
            await redis.ping()
    except RedisError as error:
        sys.exit(f"Start Redis or set REDIS_URL. {error}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--no-seed", action="store_true", help="leave an empty database empty")
    parser.add_argument("--temporary", action="store_true", help="use a database until Ctrl-C")
    arguments = parser.parse_args()
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    database_url = create_temporary_database_url() if arguments.temporary else get_database_url()
    asyncio.run(check_services(database_url))
    if arguments.reset or get_seeding_marker_path(database_url).exists():
        asyncio.run(drop_database(database_url))
    try:
        asyncio.run(prepare_database(database_url))
        if not arguments.no_seed:
            asyncio.run(seed_database(database_url))
        uvicorn.run(
            create_dev_app(database_url),
            host=os.environ.get("API_HOST", "127.0.0.1"),
            port=get_api_port(),
            access_log=False,
            log_level="warning",
            ws_per_message_deflate=False,
        )
    finally:
        if arguments.temporary:
            asyncio.run(drop_database(database_url))


if __name__ == "__main__":
    main()
