from contextlib import asynccontextmanager

import httpx
import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import create_async_engine

from rondo.database import build_async_url
from rondo.main import create_app
from rondo.routers.dependencies import TransactionDep
from tests.support.processes import find_free_port


@asynccontextmanager
async def connect_to_app(app):
    transport = httpx.ASGITransport(app=app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://rondo.test") as http_client:
        yield http_client
    await app.state.context.close()


async def request_sql_route(context, *statements):
    app = create_app(context.settings, context.adapters)

    @app.get("/sql")
    async def execute_statements(transaction: TransactionDep):
        for statement in statements:
            await transaction.session.execute(text(statement))

    async with connect_to_app(app) as api:
        return await api.get("/sql")


def get_outcome(response):
    return response.status_code, response.json()["code"]


@pytest.fixture
async def api_without_database(context):
    database_url = f"postgresql://rondo@127.0.0.1:{find_free_port()}/rondo"
    settings = context.settings.model_copy(update={"database_url": database_url})
    async with connect_to_app(create_app(settings, context.adapters)) as api:
        yield api


async def test_ready_reports_both_stores(api):
    response = await api.get("/ready")

    assert response.json() == {"status": "ok", "database": "ok", "redis": "ok"}


async def test_health_needs_no_database(api_without_database):
    assert (await api_without_database.get("/health")).status_code == 200


async def test_ready_without_database_returns_503(api_without_database):
    assert get_outcome(await api_without_database.get("/ready")) == (503, "service_unavailable")


async def test_lost_connection_returns_503(context):
    response = await request_sql_route(context, "SELECT pg_terminate_backend(pg_backend_pid())")

    assert get_outcome(response) == (503, "service_unavailable")


async def test_lock_timeout_returns_503(context):
    async with context.engine.begin() as connection:
        await connection.execute(text("LOCK TABLE calendar_feeds"))
        response = await request_sql_route(
            context, "SET LOCAL lock_timeout = '1ms'", "LOCK TABLE calendar_feeds"
        )

    assert get_outcome(response) == (503, "service_unavailable")


async def test_pool_timeout_returns_503(context, database_url):
    app = create_app(context.settings, context.adapters)
    engine = create_async_engine(
        build_async_url(database_url), pool_size=1, max_overflow=0, pool_timeout=0.01
    )
    app.state.context.engine = app.state.context.autocommit_engine = engine

    async with connect_to_app(app) as api, engine.connect():
        response = await api.get("/ready")

    assert get_outcome(response) == (503, "service_unavailable")


async def test_sql_error_returns_500(context):
    assert get_outcome(await request_sql_route(context, "SELECT 1 / 0")) == (500, "internal_error")
