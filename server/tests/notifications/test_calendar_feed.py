from datetime import timedelta

from icalendar import Calendar

from rondo.models.bookings import BookingStatus
from rondo.models.events import EventStatus
from rondo.services.notifications.calendar_feeds import MAX_FETCHES_PER_HOUR
from tests.support.notifications import insert_booking, update_row


async def create_feed_url(api, actor):
    return (await api.post("/me/calendar-feed", headers=actor.headers)).json()["url"]


async def fetch_entries(api, actor):
    response = await api.get(await create_feed_url(api, actor))
    return Calendar.from_ical(response.content).events


async def test_client_feed_holds_only_own_bookings(api, factory, client):
    booked_event = await factory.create_event(client.studio)
    other_event = await factory.create_event(client.studio, title="Barre")
    await insert_booking(factory, client, booked_event)
    await insert_booking(factory, await factory.create_client(client.studio), other_event)

    (entry,) = await fetch_entries(api, client)

    assert (entry["SUMMARY"], entry["STATUS"]) == ("Vinyasa Flow", "CONFIRMED")
    assert (entry.start, entry.duration) == (booked_event.start_at, timedelta(hours=1))


async def test_coach_feed_holds_only_own_timetable(api, factory, coach):
    await factory.create_event(coach.studio, booked_count=3)
    await factory.create_event((await factory.create_coach()).studio)

    (entry,) = await fetch_entries(api, coach)

    assert entry["DESCRIPTION"] == "3 of 10 booked, with Léa Martin"


async def test_moved_event_keeps_its_uid_with_a_higher_sequence(api, context, factory, coach):
    event = await factory.create_event(coach.studio)
    (before,) = await fetch_entries(api, coach)

    await update_row(context, event, start_at=event.start_at + timedelta(hours=2), revision=1)

    (after,) = await fetch_entries(api, coach)
    assert (after["UID"], after.start) == (before["UID"], before.start + timedelta(hours=2))
    assert after["SEQUENCE"] > before["SEQUENCE"]


async def test_cancelled_event_is_published_as_cancelled(api, context, factory, coach):
    event = await factory.create_event(coach.studio)

    await update_row(context, event, status=EventStatus.CANCELLED)

    (entry,) = await fetch_entries(api, coach)
    assert (entry["STATUS"], entry["SEQUENCE"]) == ("CANCELLED", 1)
    assert entry["SUMMARY"] == "Cancelled: Vinyasa Flow"


async def test_cancelled_booking_is_published_as_cancelled(api, factory, client):
    event = await factory.create_event(client.studio)
    await insert_booking(factory, client, event, status=BookingStatus.CANCELLED)

    (entry,) = await fetch_entries(api, client)

    assert (entry["STATUS"], entry["SEQUENCE"]) == ("CANCELLED", 1)


async def test_rebooked_event_is_one_confirmed_entry(api, factory, client):
    event = await factory.create_event(client.studio)
    await insert_booking(factory, client, event, status=BookingStatus.CANCELLED)
    await insert_booking(factory, client, event)

    (entry,) = await fetch_entries(api, client)

    assert (entry["STATUS"], entry["SEQUENCE"]) == ("CONFIRMED", 2)


async def test_user_text_stays_text(api, factory, coach):
    description = "Mat; towel, water\nEND:VEVENT\nBEGIN:VEVENT"
    await factory.create_event(coach.studio, description=description)

    (entry,) = await fetch_entries(api, coach)

    assert entry["DESCRIPTION"].endswith(description)


async def test_feed_is_served_as_a_calendar(api, client):
    response = await api.get(await create_feed_url(api, client))

    assert response.headers["content-type"] == "text/calendar; charset=utf-8"


async def test_creating_twice_keeps_the_url(api, client):
    assert await create_feed_url(api, client) == await create_feed_url(api, client)


async def test_revoked_url_stays_dead_after_creating_another(api, client):
    revoked_url = await create_feed_url(api, client)

    await api.delete("/me/calendar-feed", headers=client.headers)
    await create_feed_url(api, client)

    assert (await api.get(revoked_url)).status_code == 404


async def test_fetch_time_is_reported(api, client):
    await fetch_entries(api, client)

    response = await api.get("/me/calendar-feed", headers=client.headers)

    assert response.json()["feed"]["lastFetchedAt"] == "2027-01-11T08:00:00Z"


async def test_fetches_are_rate_limited(api, context, client):
    context.settings.rate_limit_multiplier = 1
    url = await create_feed_url(api, client)
    for _ in range(MAX_FETCHES_PER_HOUR):
        await api.get(url)

    assert (await api.get(url)).status_code == 429
