from datetime import timedelta

import pytest

from rondo.models.events import EventStatus
from rondo.schemas.events import EventResponse
from tests.support.booking import (
    book_event,
    get_event,
    get_json,
    get_paris_time,
    post_cancellation,
)


async def list_event_ids(api, actor, **params):
    return [row["id"] for row in (await get_json(api, actor, "/events", **params))["items"]]


async def create_events_at(factory, studio, *start_times):
    return [str((await factory.create_event(studio, start_at=start)).id) for start in start_times]


async def test_default_range_is_fourteen_local_days(api, factory, coach, client):
    _, *expected_ids, _ = await create_events_at(
        factory,
        coach.studio,
        get_paris_time(1, 10, 23, 59),
        get_paris_time(1, 11, 0),
        get_paris_time(1, 24, 23, 59),
        get_paris_time(1, 25, 0),
    )

    assert await list_event_ids(api, client) == expected_ids


async def test_date_range_includes_its_last_day(api, factory, coach):
    *expected_ids, _ = await create_events_at(
        factory, coach.studio, get_paris_time(1, 5, 23, 59), get_paris_time(1, 6, 0)
    )

    params = {"from": "2027-01-05", "to": "2027-01-05"}
    assert await list_event_ids(api, coach, **params) == expected_ids


async def test_instant_range_excludes_its_end(api, factory, coach):
    *expected_ids, _ = await create_events_at(
        factory, coach.studio, get_paris_time(1, 5, 1), get_paris_time(1, 6, 1)
    )

    params = {"from": "2027-01-05T00:00:00Z", "to": "2027-01-06T00:00:00Z"}
    assert await list_event_ids(api, coach, **params) == expected_ids


@pytest.mark.parametrize("last_day", ["2027-01-01", "2027-06-01", "9999-12-31", "tomorrow"])
async def test_invalid_range_returns_422_naming_the_field(api, client, last_day):
    response = await api.get("/events", params={"to": last_day}, headers=client.headers)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["to"]


async def test_category_filter_keeps_only_that_category(api, factory, coach, client, event):
    await factory.create_event(coach.studio)

    assert await list_event_ids(api, client, categoryId=str(event.category_id)) == [str(event.id)]


async def test_only_the_coach_sees_a_cancelled_event(api, factory, coach, client):
    event = await factory.create_event(coach.studio, status=EventStatus.CANCELLED)

    assert await list_event_ids(api, client) == []
    assert await list_event_ids(api, coach) == [str(event.id)]


async def test_schedule_leaves_out_other_studios(api, factory, client):
    await factory.create_event((await factory.create_coach()).studio)

    assert await list_event_ids(api, client) == []


async def test_event_of_another_studio_returns_404(api, factory, event):
    other_coach = await factory.create_coach()

    assert (await api.get(f"/events/{event.id}", headers=other_coach.headers)).status_code == 404


async def test_event_carries_its_end_and_cancel_deadline(api, client, event):
    (row,) = (await get_json(api, client, "/events"))["items"]

    assert (row["endAt"], row["cancelDeadline"]) == ("2027-01-12T09:00:00Z", "2027-01-12T06:00:00Z")


@pytest.mark.parametrize(("instructor_name", "expected"), [(None, "Léa Martin"), ("Noé", "Noé")])
async def test_coach_name_is_the_instructor_or_the_owner(
    api, factory, coach, client, instructor_name, expected
):
    event = await factory.create_event(coach.studio, instructor_name=instructor_name)

    assert (await get_event(api, client, event))["coachName"] == expected


async def test_event_shows_only_the_callers_booking(api, factory, coach, client, event, pack):
    booking = await book_event(api, client, event)
    other_client = await factory.create_client(coach.studio)

    assert (await get_event(api, client, event))["myBookingId"] == booking["id"]
    assert (await get_event(api, other_client, event))["myBookingId"] is None


async def test_event_is_listed_once_after_booking_again(api, client, event, pack):
    await post_cancellation(api, client, await book_event(api, client, event))
    await book_event(api, client, event)

    assert await list_event_ids(api, client) == [str(event.id)]


async def test_only_the_coach_sees_attendance_counts(api, clock, coach, client, event, pack):
    clock.set_now(event.start_at + timedelta(minutes=1))
    body = {"clientId": str(client.user.id)}
    await api.post(f"/events/{event.id}/walk-ins", json=body, headers=coach.headers)

    assert (await get_event(api, coach, event))["attendedCount"] == 1
    assert (await get_event(api, client, event))["attendedCount"] is None


async def test_schedule_json_equals_the_response_model(api, factory, coach, client, pack):
    event = await factory.create_event(coach.studio, description='Say "hi" \\ \n <b>é</b> 🙂')
    await book_event(api, client, event)
    expected_item = EventResponse.model_validate(await get_event(api, client, event))

    page = await get_json(api, client, "/events")

    assert page == {
        "items": [expected_item.model_dump(mode="json", by_alias=True)],
        "nextCursor": None,
    }
