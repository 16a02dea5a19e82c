from dataclasses import replace
from datetime import timedelta

from rondo.models.bookings import BookingStatus
from tests.support.notifications import insert_booking


async def list_studio_names(api, client):
    response = await api.get("/me/reminders", headers=client.headers)
    return [item["studioName"] for item in response.json()["items"]]


async def test_reminders_cover_every_studio_in_start_order(api, factory, client):
    other_studio = (await factory.create_coach(name="Box Nord")).studio
    membership = await factory.create_membership(other_studio, client.user)
    sooner_event = await factory.create_event(
        other_studio, start_at=factory.now + timedelta(hours=3)
    )
    await insert_booking(factory, client, await factory.create_event(client.studio))
    await insert_booking(factory, replace(client, membership=membership), sooner_event)

    assert await list_studio_names(api, client) == ["Box Nord", "Studio Alma"]


async def test_cancelled_booking_has_no_reminder(api, factory, client):
    event = await factory.create_event(client.studio)
    await insert_booking(factory, client, event, status=BookingStatus.CANCELLED)

    assert await list_studio_names(api, client) == []


async def test_started_class_has_no_reminder(api, factory, client):
    event = await factory.create_event(client.studio, start_at=factory.now)
    await insert_booking(factory, client, event)

    assert await list_studio_names(api, client) == []


async def test_another_clients_booking_has_no_reminder(api, factory, client):
    other_client = await factory.create_client(client.studio)
    await insert_booking(factory, other_client, await factory.create_event(client.studio))

    assert await list_studio_names(api, client) == []
