"""Points the usual fixtures at a PostgreSQL and a Redis that these tests own."""

from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx
import pytest

from dev.databases import drop_database, prepare_database
from dev.environment import create_dev_settings
from rondo.main import create_app
from tests.support.processes import load_process_stand_ins
from tests.support.servers import PostgresServer, RedisServer


@pytest.fixture(scope="module")
async def postgres_server():
    # Not pytest's directory, which only the current user may enter.
    with TemporaryDirectory() as data_directory:
        server = PostgresServer(data_directory)
        await server.create_cluster()
        await server.start()
        yield server
        await server.stop()


@pytest.fixture
async def redis_server(tmp_path, monkeypatch):
    server = RedisServer(tmp_path)
    await server.start()
    monkeypatch.setenv("REDIS_URL", server.url)
    yield server
    await server.stop()


@pytest.fixture
async def app(postgres_server, redis_server, log_stream):
    """Shares its database, clock and card processor with the processes that a test starts."""
    database_url = f"{postgres_server.url}/rondo_test_{uuid4().hex[:12]}"
    await prepare_database(database_url)
    app = create_app(create_dev_settings(database_url), load_process_stand_ins(database_url))
    yield app
    await app.state.context.close()
    await drop_database(database_url)


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def api(app):
    transport = httpx.ASGITransport(app=app)
    async with httpx.AsyncClient(transport=transport, base_url="http://rondo.test") as http_client:
        yield http_client
