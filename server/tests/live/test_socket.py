import json

import pytest

from rondo.main import create_app
from rondo.routers import live_updates
from rondo.services.announcements import (
    announce_spots,
    announce_studio_change,
    announce_user_change,
)
from rondo.services.live import subscriber
from tests.support.notifications import send_notification, update_row
from tests.support.sockets import (
    connect_socket,
    open_authenticated_socket,
    receive_close_code,
    receive_message,
    serve_app,
    wait_for_redis_subscribers,
)

CHANGED = {"type": "changed"}


@pytest.fixture
async def api_url(context):
    async with serve_app(create_app(context.settings, context.adapters)) as api_url:
        await wait_for_redis_subscribers(context)
        yield api_url


@pytest.fixture
async def client_socket(api_url, client):
    async with open_authenticated_socket(api_url, client) as socket:
        yield socket


@pytest.fixture
async def event(factory, coach):
    return await factory.create_event(coach.studio, booked_count=3)


async def publish_update(context, announce, *arguments):
    async with context.begin_transaction() as transaction:
        announce(transaction, *arguments)


def build_spots_message(event, booked_count=3):
    spots = {"eventId": str(event.id), "bookedCount": booked_count, "spotsLeft": 10 - booked_count}
    return {"type": "spots", "events": [spots]}


async def test_spots_message_holds_only_the_counts(context, client_socket, event):
    await publish_update(context, announce_spots, event)

    assert await receive_message(client_socket) == build_spots_message(event)


async def test_late_announcement_carries_the_current_counts(context, client_socket, event):
    await update_row(context, event, booked_count=4)

    await publish_update(context, announce_spots, event)

    assert await receive_message(client_socket) == build_spots_message(event, booked_count=4)


async def test_studio_change_reaches_a_client(context, client, client_socket):
    await publish_update(context, announce_studio_change, client.studio.id)

    assert await receive_message(client_socket) == CHANGED


async def test_notification_reaches_its_recipient(context, client, client_socket):
    await send_notification(context, client)

    assert await receive_message(client_socket) == CHANGED


async def test_client_change_reaches_the_coach(api_url, context, coach, client):
    async with open_authenticated_socket(api_url, coach) as socket:
        await publish_update(context, announce_user_change, coach.studio.id, client.user.id)

        assert await receive_message(socket) == CHANGED


async def test_client_change_skips_other_clients(context, factory, client_socket, coach, event):
    other_client = await factory.create_client(coach.studio)

    await publish_update(context, announce_user_change, coach.studio.id, other_client.user.id)
    await publish_update(context, announce_spots, event)

    assert await receive_message(client_socket) == build_spots_message(event)


async def test_updates_skip_other_studios(context, factory, client_socket, event):
    other_studio = (await factory.create_coach()).studio

    await publish_update(context, announce_studio_change, other_studio.id)
    await publish_update(context, announce_spots, await factory.create_event(other_studio))
    await publish_update(context, announce_spots, event)

    assert await receive_message(client_socket) == build_spots_message(event)


async def test_client_hears_from_each_joined_studio(api_url, context, factory, client):
    second_studio = (await factory.create_coach()).studio
    await factory.create_membership(second_studio, client.user)

    async with open_authenticated_socket(api_url, client) as socket:
        await publish_update(context, announce_studio_change, second_studio.id)

        assert await receive_message(socket) == CHANGED


async def test_sign_out_closes_the_socket(api, client, client_socket):
    await api.post("/auth/signout", headers=client.headers)

    assert await receive_close_code(client_socket) == 4401


async def test_invalid_token_closes_the_socket(api_url):
    async with connect_socket(api_url) as socket:
        await socket.send(json.dumps({"token": "invalid"}))

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("frame", ["hello", "{}", '{"token": 1}', b"\x00\xff"])
async def test_malformed_first_message_closes_the_socket(api_url, frame):
    async with connect_socket(api_url) as socket:
        await socket.send(frame)

        assert await receive_close_code(socket) == 1008


async def test_silent_socket_is_closed(api_url, monkeypatch):
    monkeypatch.setattr(live_updates, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    async with connect_socket(api_url) as socket:
        assert await receive_close_code(socket) == 1008


async def test_idle_socket_receives_a_heartbeat(api_url, client, monkeypatch):
    monkeypatch.setattr(subscriber, "HEARTBEAT_SECONDS", 0.01)

    async with open_authenticated_socket(api_url, client) as socket:
        assert json.loads(await socket.recv()) == {"type": "heartbeat"}
