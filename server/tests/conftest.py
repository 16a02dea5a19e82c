from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest

from dev.databases import create_temporary_database_url, drop_database, prepare_database
from dev.environment import create_dev_settings, create_stand_ins
from rondo.main import create_app
from rondo.models.base import Base
from tests.support.clock import FrozenClock
from tests.support.factory import Factory

pytest_plugins = ["tests.support.studio_fixtures"]

# Monday, 09:00 in Europe/Paris.
TEST_NOW = datetime(2027, 1, 11, 8, tzinfo=UTC)


@pytest.fixture(scope="session")
async def database_url():
    database_url = create_temporary_database_url()
    await prepare_database(database_url)
    yield database_url
    await drop_database(database_url)


@pytest.fixture(scope="session")
async def shared_app(database_url, tmp_path_factory):
    app = create_app(
        create_dev_settings(database_url), create_stand_ins(tmp_path_factory.mktemp("state"))
    )
    yield app
    await app.state.context.close()


@pytest.fixture
async def context(shared_app, database_url, tmp_path):
    """The app's context, with empty tables, default settings and new stand-ins."""
    context = shared_app.state.context
    context.settings = create_dev_settings(database_url)
    context.settings.redis_key_prefix = f"rondo_test_{uuid4().hex}"
    context.adapters = replace(create_stand_ins(tmp_path), clock=FrozenClock(TEST_NOW))
    async with context.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    return context


@pytest.fixture
def clock(context):
    return context.adapters.clock


@pytest.fixture
def processor(context):
    return context.adapters.card_processor


@pytest.fixture
def mailer(context):
    return context.adapters.mailer


@pytest.fixture
async def api(shared_app, context):
    transport = httpx.ASGITransport(app=shared_app)
    async with httpx.AsyncClient(transport=transport, base_url="http://rondo.test") as http_client:
        yield http_client


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def coach(factory):
    return await factory.create_coach()


@pytest.fixture
async def client(factory, coach):
    return await factory.create_client(coach.studio)
