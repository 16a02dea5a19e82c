import pytest

from dev.jobs import run_due_jobs
from rondo.models.events import Event

LAST_DAY = "2027-02-05"
# The second event, moved from Tuesday to Wednesday.
WEDNESDAY_START = "2027-01-20T18:00:00Z"


@pytest.fixture
async def events(planner):
    """Tuesdays at 18:00 UTC: 12, 19 and 26 January, and 2 February."""
    return await planner.create_series(lastDay=LAST_DAY)


async def list_titles(planner):
    return [event.title for event in await planner.list_scheduled_events()]


async def test_single_edit_changes_one_event(planner, events):
    await planner.patch_event(events[1], title="Yin")

    assert await list_titles(planner) == ["Flow", "Yin", "Flow", "Flow"]


async def test_following_edit_leaves_earlier_events(planner, events):
    await planner.patch_event(events[1], title="Yin", scope="following")

    assert await list_titles(planner) == ["Flow", "Yin", "Yin", "Yin"]


async def test_individual_edit_survives_following_edit(planner, factory, events):
    await planner.patch_event(events[2], title="Special")

    await planner.patch_event(events[0], title="Yin", capacity=15, scope="following")

    event = await factory.reload_row(events[2])
    assert (event.title, event.capacity) == ("Special", 15)


async def test_individual_move_survives_following_time_change(planner, events):
    await planner.patch_event(events[2], startAt="2027-01-28T09:00:00Z")

    await planner.patch_event(events[1], startAt="2027-01-19T19:00:00Z", scope="following")

    expected_starts = ["01-12 18:00", "01-19 19:00", "01-28 09:00", "02-02 19:00"]
    assert await planner.list_starts() == expected_starts


async def test_following_edit_reaches_events_generated_later(planner, clock, context):
    first_event, *_ = await planner.create_series()
    await planner.patch_event(first_event, title="Yin", scope="following")
    clock.advance(weeks=3)

    await run_due_jobs(context)

    assert await list_titles(planner) == ["Yin"] * 15


async def test_move_to_another_weekday_keeps_events_and_series(planner, events):
    await planner.patch_event(events[1], startAt=WEDNESDAY_START, scope="following")

    moved_events = await planner.list_scheduled_events(Event.series_id == events[0].series_id)
    assert [(event.id, event.start_at.day) for event in moved_events] == [
        (event.id, day) for event, day in zip(events, [12, 20, 27, 3], strict=True)
    ]


async def test_move_to_later_weekday_keeps_last_generated_event(planner, factory):
    events = await planner.create_series()

    await planner.patch_event(events[1], startAt=WEDNESDAY_START, scope="following")

    assert (await factory.reload_row(events[-1])).start_at.isoweekday() == 3


async def test_move_sends_one_notification_per_client(planner, events, client):
    for event in events:
        await planner.book_client(event, client)

    await planner.patch_event(events[1], startAt=WEDNESDAY_START, scope="following")

    (notification,) = await planner.list_notifications("class_moved")
    assert notification.title == "3 of your classes have moved"


async def test_individual_cancellation_survives_move(planner, events):
    await planner.cancel_event(events[2])

    await planner.patch_event(events[1], startAt=WEDNESDAY_START, scope="following")

    assert await planner.list_starts() == ["01-12 18:00", "01-20 18:00", "02-03 18:00"]


async def test_move_to_another_week_returns_409(planner, events):
    response = await planner.patch_event(
        events[1], startAt="2027-01-27T18:00:00Z", scope="following"
    )

    assert response.json()["code"] == "series_move_outside_week"


async def test_move_onto_another_day_of_the_series_returns_409(planner):
    events = await planner.create_series([2, 3])

    response = await planner.patch_event(events[2], startAt=WEDNESDAY_START, scope="following")

    assert response.json()["code"] == "series_day_taken"


async def test_added_weekday_creates_events(planner, events):
    await planner.patch_event(events[3], recurrence={"weekdays": [2, 4], "lastDay": LAST_DAY})

    assert (await planner.list_starts())[3:] == ["02-02 18:00", "02-04 18:00"]


async def test_longer_interval_cancels_weeks_between(planner, events):
    recurrence = {"weekdays": [2], "intervalWeeks": 2, "lastDay": LAST_DAY}

    await planner.patch_event(events[1], recurrence=recurrence)

    assert await planner.list_starts() == ["01-12 18:00", "01-19 18:00", "02-02 18:00"]


async def test_later_end_creates_events(planner, events):
    await planner.patch_event(events[0], recurrence={"weekdays": [2], "lastDay": "2027-02-09"})

    assert (await planner.list_starts())[3:] == ["02-02 18:00", "02-09 18:00"]


async def test_rule_that_cancels_bookings_changes_nothing_unless_allowed(planner, events, client):
    await planner.book_client(events[3], client)

    response = await planner.patch_event(
        events[0], recurrence={"weekdays": [2], "lastDay": "2027-01-19"}
    )

    assert response.json()["details"] == {"classCount": 2, "bookingCount": 1, "clientCount": 1}
    assert len(await planner.list_starts()) == 4


async def test_allowed_rule_change_refunds_bookings(planner, factory, events, client, pack):
    await planner.book_client(events[3], client, pack)

    await planner.patch_event(
        events[0], recurrence={"weekdays": [2], "lastDay": "2027-01-19"}, allowCancellation=True
    )

    assert (await factory.reload_row(pack)).credits_used == 0


async def test_capacity_below_any_following_event_changes_nothing(planner, factory, coach, events):
    for _ in range(2):
        await planner.book_client(events[2], await factory.create_client(coach.studio))

    response = await planner.patch_event(events[0], capacity=1, scope="following")

    assert response.json()["code"] == "capacity_below_booked"
    assert {event.capacity for event in await planner.list_scheduled_events()} == {10}


async def test_cancel_following_ends_series(planner, clock, context):
    events = await planner.create_series()
    await planner.cancel_event(events[2], scope="following")
    clock.advance(weeks=4)

    await run_due_jobs(context)

    assert await planner.list_starts() == ["01-12 18:00", "01-19 18:00"]


async def test_series_response_counts_following_classes_and_bookings(planner, events, client):
    for event in events[:3]:
        await planner.book_client(event, client)

    response = await planner.send_request("GET", f"/events/{events[1].id}/series")

    assert response.json()["following"] == {"classCount": 3, "bookingCount": 2, "clientCount": 1}


@pytest.mark.usefixtures("pack")
async def test_standing_booking_follows_move(api, planner, factory, clock, context, events, client):
    body = {"eventId": str(events[0].id)}
    await api.post("/standing-bookings", json=body, headers=client.headers)
    await planner.patch_event(events[1], startAt=WEDNESDAY_START, scope="following")
    clock.advance(days=12)

    await run_due_jobs(context)

    assert [(await factory.reload_row(event)).booked_count for event in events] == [1, 1, 1, 1]


async def test_new_time_after_a_time_zone_change_keeps_the_weekly_spacing(planner, coach, events):
    await planner.send_request("PATCH", f"/studios/{coach.studio.id}", timezone="Pacific/Auckland")

    await planner.patch_event(events[0], startAt="2027-01-12T19:00:00Z", scope="following")

    expected_starts = ["01-12 19:00", "01-19 19:00", "01-26 19:00", "02-02 19:00"]
    assert await planner.list_starts() == expected_starts
