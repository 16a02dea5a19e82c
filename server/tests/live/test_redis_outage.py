"""Each test has a Redis server of its own, which it may stop."""

import httpx
import pytest

from rondo.main import create_app
from rondo.services.announcements import announce_spots
from tests.support.servers import RedisServer
from tests.support.sockets import (
    open_authenticated_socket,
    receive_message,
    serve_app,
    wait_for_redis_subscribers,
)


@pytest.fixture
async def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    await server.start()
    yield server
    await server.stop()


@pytest.fixture
def app(context, redis_server):
    return create_app(
        context.settings.model_copy(update={"redis_url": redis_server.url}), context.adapters
    )


@pytest.fixture
async def api_url(app):
    async with serve_app(app) as api_url:
        await wait_for_redis_subscribers(app.state.context)
        yield api_url


async def test_restart_tells_devices_to_refetch(api_url, client, redis_server):
    async with open_authenticated_socket(api_url, client) as socket:
        await redis_server.stop()
        await redis_server.start()

        assert await receive_message(socket) == {"type": "changed"}


async def test_updates_resume_after_a_restart(app, api_url, factory, client, redis_server):
    event = await factory.create_event(client.studio)
    async with open_authenticated_socket(api_url, client) as socket:
        await redis_server.stop()
        await redis_server.start()
        await receive_message(socket)

        async with app.state.context.begin_transaction() as transaction:
            announce_spots(transaction, event)

        assert (await receive_message(socket))["type"] == "spots"


async def test_api_stays_ready_without_redis(api_url, redis_server):
    await redis_server.stop()

    async with httpx.AsyncClient() as http_client:
        response = await http_client.get(f"{api_url}/ready")

    assert (response.status_code, response.json()["redis"]) == (200, "unavailable")
