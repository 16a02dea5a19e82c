from datetime import date, timedelta

import pytest

from rondo.models.events import Event
from tests.support.planning import FIRST_START


async def test_created_event_has_all_spots_left(planner):
    response = await planner.post_event(capacity=2)

    assert (response.status_code, response.json()["spotsLeft"]) == (201, 2)


async def test_instructor_replaces_owner_as_coach_name(planner):
    assert (await planner.post_event(instructorName="Sam")).json()["coachName"] == "Sam"


@pytest.mark.parametrize("empty_value", [None, " "])
async def test_clearing_instructor_restores_owner(planner, factory, coach, empty_value):
    event = await factory.create_event(coach.studio, instructor_name="Sam")

    response = await planner.patch_event(event, instructorName=empty_value)

    assert response.json()["coachName"] == coach.user.name


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("capacity", 0),
        ("capacity", 201),
        ("title", "x" * 61),
        ("durationMin", 10**12),
        ("cutoffHours", -1),
        ("startAt", "2027-01-10T18:00:00Z"),
        ("startAt", "9999-12-31T23:00:00Z"),
    ],
)
async def test_invalid_value_names_its_field(planner, field_name, value):
    response = await planner.post_event(**{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_archived_category_is_refused(planner, factory, coach):
    category = await factory.create_category(coach.studio, archived=True)

    response = await planner.post_event(categoryId=str(category.id))

    assert response.json()["code"] == "category_archived"


async def test_replayed_request_creates_one_event(api, factory, coach):
    category = await factory.create_category(coach.studio)
    body = {"categoryId": str(category.id), "title": "Flow", "startAt": FIRST_START, "capacity": 5}

    for _ in range(2):
        await api.post("/events", json=body, headers=coach.headers | {"Idempotency-Key": "a"})

    assert len(await factory.list_rows(Event)) == 1


async def test_null_keeps_the_current_value(planner, event):
    assert (await planner.patch_event(event, title=None)).json()["title"] == event.title


async def test_capacity_below_booked_count_returns_409(planner, factory, coach):
    event = await factory.create_event(coach.studio, booked_count=3)

    response = await planner.patch_event(event, capacity=2)

    assert (response.status_code, response.json()["details"]) == (409, {"bookedCount": 3})


@pytest.mark.usefixtures("pack")
async def test_raised_capacity_promotes_waiting_client(api, planner, factory, coach, client):
    event = await factory.create_event(coach.studio, capacity=1, booked_count=1)
    await api.post(f"/events/{event.id}/waitlist", headers=client.headers)

    await planner.patch_event(event, capacity=2)

    (entry,) = (await planner.get_roster(event))["entries"]
    assert entry["clientId"] == str(client.user.id)


async def test_move_notifies_booked_client_of_new_time(planner, event, client):
    await planner.book_client(event, client)

    await planner.patch_event(event, startAt=FIRST_START)

    (notification,) = await planner.list_notifications("class_moved")
    assert "19:00" in notification.body


async def test_move_lets_client_cancel_after_cutoff(api, planner, factory, event, client, pack):
    booking_id = await planner.book_client(event, client, pack)
    await planner.patch_event(event, startAt=(factory.now + timedelta(hours=1)).isoformat())

    await api.post(f"/bookings/{booking_id}/cancel", json={}, headers=client.headers)

    assert (await factory.reload_row(pack)).credits_used == 0


async def test_unchanged_start_sends_no_notification(planner, event, client):
    await planner.book_client(event, client)

    await planner.patch_event(event, title="Slow Flow", startAt=event.start_at.isoformat())

    assert await planner.list_notifications("class_moved") == []


async def test_new_location_notifies_booked_client(planner, event, client):
    await planner.book_client(event, client)

    await planner.patch_event(event, location="The park")

    (notification,) = await planner.list_notifications("class_relocated")
    assert "The park" in notification.body


async def test_edit_increments_revision(planner, factory, event):
    await planner.patch_event(event, durationMin=75)

    assert (await factory.reload_row(event)).revision == 1


async def test_moving_started_event_returns_409(planner, factory, coach):
    event = await factory.create_event(coach.studio, start_at=factory.now)

    response = await planner.patch_event(event, startAt=FIRST_START)

    assert response.json()["code"] == "already_started"


async def test_editing_cancelled_event_returns_409(planner, event):
    await planner.cancel_event(event)

    assert (await planner.patch_event(event, title="Yin")).json()["code"] == "event_cancelled"


async def test_cancel_refunds_credit(planner, factory, event, client, pack):
    await planner.book_client(event, client, pack)

    await planner.cancel_event(event)

    assert (await factory.reload_row(pack)).credits_used == 0


async def test_cancel_refunds_forfeited_credit(planner, factory, event, client, pack):
    booking_id = await planner.book_client(event, client, pack)
    await planner.send_request("POST", f"/bookings/{booking_id}/cancel", refundCredit=False)

    await planner.cancel_event(event)

    assert (await factory.reload_row(pack)).credits_used == 0


async def test_cancel_extends_expired_pack(planner, factory, clock, event, client):
    pack = await factory.create_entitlement(client, valid_until=date(2027, 1, 12))
    await planner.book_client(event, client, pack)
    clock.set_now(event.start_at + timedelta(days=1))

    await planner.cancel_event(event)

    assert (await factory.reload_row(pack)).valid_until == date(2027, 1, 20)


async def test_cancelling_twice_notifies_once(planner, event, client):
    await planner.book_client(event, client)

    await planner.cancel_event(event)
    await planner.cancel_event(event)

    assert len(await planner.list_notifications("class_cancelled")) == 1


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PATCH", ""), ("POST", "/cancel"), ("GET", "/roster"), ("POST", "/check-in")],
)
async def test_event_of_another_studio_returns_404(planner, factory, method, suffix):
    event = await factory.create_event((await factory.create_coach()).studio)

    response = await planner.send_request(method, f"/events/{event.id}{suffix}", scope="single")

    assert response.status_code == 404
