import asyncio
from datetime import date

import pytest

from dev.jobs import run_due_jobs
from rondo.models.users import Locale
from rondo.schemas.entitlements import UnusableReason
from rondo.services.bookings.standing_attempts import book_standing_clients
from rondo.services.bookings.standing_bookings import move_standing_bookings
from rondo.services.notifications.messages import load_catalog
from tests.support.booking import (
    book_event,
    create_client_with_pack,
    create_series_events,
    get_event,
    get_json,
    get_paris_time,
    get_refusal,
    list_live_bookings,
    list_message_keys,
    post_cancellation,
)

TUESDAYS = [date(2027, 1, 12), date(2027, 1, 19), date(2027, 1, 26)]
# 26 January is the fourteenth day of the schedule from this instant on.
WINDOW_ENTRY_TIME = get_paris_time(1, 13, 0)


@pytest.fixture
async def events(factory, coach):
    return await create_series_events(factory, coach.studio, TUESDAYS, capacity=1)


@pytest.fixture
def advance_window(context, clock):
    async def run_jobs_at(now=WINDOW_ENTRY_TIME):
        clock.set_now(now)
        await run_due_jobs(context)

    return run_jobs_at


async def start_standing(api, client, event):
    body = {"eventId": str(event.id)}
    return await api.post("/standing-bookings", json=body, headers=client.headers)


async def list_booked_event_ids(factory):
    return {booking.event_id for booking in await list_live_bookings(factory)}


async def test_start_books_the_classes_inside_the_window(api, factory, client, events, pack):
    response = await start_standing(api, client, events[0])

    assert [attempt["outcome"] for attempt in response.json()["attempts"]] == ["booked", "booked"]
    assert await list_booked_event_ids(factory) == {events[0].id, events[1].id}


async def test_start_leaves_earlier_classes_alone(api, factory, client, events, pack):
    await start_standing(api, client, events[1])

    assert await list_booked_event_ids(factory) == {events[1].id}


async def test_start_covers_only_the_chosen_weekday(api, factory, coach, client, pack):
    days = [date(2027, 1, 12), date(2027, 1, 14)]
    tuesday_event, _ = await create_series_events(factory, coach.studio, days)

    await start_standing(api, client, tuesday_event)

    assert await list_booked_event_ids(factory) == {tuesday_event.id}


async def test_start_reports_why_a_class_was_not_booked(api, factory, client, events):
    await factory.create_entitlement(client, credits_total=1)

    attempts = (await start_standing(api, client, events[0])).json()["attempts"]

    assert [attempt["unusableReason"] for attempt in attempts] == [None, "no_credits_left"]


async def test_starting_twice_creates_one_standing_booking(api, client, events, pack):
    first_id = (await start_standing(api, client, events[0])).json()["id"]

    response = await start_standing(api, client, events[0])

    assert response.json() == {"id": first_id, "attempts": []}


async def test_start_on_a_single_class_returns_409(api, client, event):
    assert get_refusal(await start_standing(api, client, event)) == (409, "not_recurring")


async def test_class_detail_names_the_standing_booking(api, client, events, pack):
    standing_id = (await start_standing(api, client, events[0])).json()["id"]

    assert (await get_event(api, client, events[2]))["myStandingBookingId"] == standing_id


async def test_list_names_the_next_class(api, clock, client, events, pack):
    await start_standing(api, client, events[0])
    clock.set_now(WINDOW_ENTRY_TIME)

    page = await get_json(api, client, "/me/standing-bookings")

    assert [row["nextEventId"] for row in page["items"]] == [str(events[1].id)]


async def test_job_waits_until_the_class_enters_the_window(
    api, factory, client, events, pack, advance_window
):
    await start_standing(api, client, events[0])

    await advance_window(get_paris_time(1, 12, 23, 59))

    assert events[2].id not in await list_booked_event_ids(factory)


async def test_job_books_the_class_and_tells_the_client(
    api, factory, client, events, pack, advance_window
):
    await start_standing(api, client, events[0])

    await advance_window()

    assert events[2].id in await list_booked_event_ids(factory)
    assert await list_message_keys(factory, client) == ["standing_booked"]


async def test_job_on_two_workers_books_once(api, context, factory, clock, client, events, pack):
    await start_standing(api, client, events[0])
    clock.set_now(WINDOW_ENTRY_TIME)

    await asyncio.gather(*(book_standing_clients(context, events[2].id) for _ in range(2)))

    assert await list_message_keys(factory, client) == ["standing_booked"]


async def test_job_tells_the_client_why_it_could_not_book(
    api, factory, client, events, advance_window
):
    await factory.create_entitlement(client, credits_total=2)
    await start_standing(api, client, events[0])

    await advance_window()

    assert await list_message_keys(factory, client) == ["standing_no_credits_left"]


async def test_job_waitlists_the_later_request_for_a_contested_spot(
    api, factory, clock, coach, client, events, pack, advance_window
):
    later_client = await create_client_with_pack(factory, coach.studio)
    await start_standing(api, client, events[2])
    clock.advance(minutes=1)
    await start_standing(api, later_client, events[2])

    await advance_window()

    assert (await get_event(api, later_client, events[2]))["myWaitlistPosition"] == 1
    assert await list_message_keys(factory, later_client) == ["standing_waitlisted"]


async def test_job_does_not_undo_a_cancellation(api, factory, client, events, pack, advance_window):
    await start_standing(api, client, events[2])
    await post_cancellation(api, client, await book_event(api, client, events[2]))

    await advance_window()

    assert await list_booked_event_ids(factory) == set()


async def test_stop_keeps_existing_bookings_and_makes_no_more(
    api, factory, client, events, pack, advance_window
):
    standing_id = (await start_standing(api, client, events[0])).json()["id"]

    await api.delete(f"/standing-bookings/{standing_id}", headers=client.headers)
    await advance_window()

    assert await list_booked_event_ids(factory) == {events[0].id, events[1].id}


async def test_another_client_cannot_stop_it(api, factory, coach, client, events):
    standing_id = (await start_standing(api, client, events[0])).json()["id"]
    other_client = await factory.create_client(coach.studio)

    response = await api.delete(f"/standing-bookings/{standing_id}", headers=other_client.headers)

    assert response.status_code == 404


async def test_standing_booking_follows_a_weekday_change_from_its_first_day(
    api, context, factory, coach, client, pack, advance_window
):
    days = [date(2027, 1, 26), date(2027, 2, 3)]
    events = await create_series_events(factory, coach.studio, days)
    await start_standing(api, client, events[0])
    async with context.begin_transaction() as transaction:
        await move_standing_bookings(transaction, events[0].series_id, {2: 3}, date(2027, 2, 2))

    await advance_window(get_paris_time(1, 22))

    assert await list_booked_event_ids(factory) == {event.id for event in events}


def test_every_unusable_reason_has_a_notification_text():
    assert {f"standing_{reason}" for reason in UnusableReason} <= load_catalog(Locale.EN).keys()
