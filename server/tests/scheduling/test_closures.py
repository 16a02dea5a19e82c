from datetime import UTC, datetime

import pytest

from dev.jobs import run_due_jobs

CLOSED_RANGE = {"firstDay": "2027-01-19", "lastDay": "2027-01-26"}


@pytest.fixture
async def events(planner):
    """Tuesdays at 18:00 UTC: 12, 19 and 26 January, and 2 February."""
    return await planner.create_series(lastDay="2027-02-02")


async def close_studio(planner, **overrides):
    return await planner.send_request("POST", "/closures", **CLOSED_RANGE | overrides)


async def test_preview_counts_without_cancelling(api, planner, coach, events, client):
    for event in events:
        await planner.book_client(event, client)

    response = await api.get("/closures/preview", params=CLOSED_RANGE, headers=coach.headers)

    assert response.json() == {"classCount": 2, "bookingCount": 2, "clientCount": 1}
    assert len(await planner.list_starts()) == 4


async def test_closure_cancels_events_of_its_local_days(planner, factory, coach):
    for day, hour in [(18, 22), (18, 23), (26, 22), (26, 23)]:
        await factory.create_event(coach.studio, start_at=datetime(2027, 1, day, hour, tzinfo=UTC))

    await close_studio(planner)

    assert await planner.list_starts() == ["01-18 22:00", "01-26 23:00"]


async def test_closure_refunds_credits(planner, factory, events, client, pack):
    for event in events[:3]:
        await planner.book_client(event, client, pack)

    await close_studio(planner)

    assert (await factory.reload_row(pack)).credits_used == 1


async def test_closure_sends_one_notification_with_reason(planner, events, client):
    for event in events:
        await planner.book_client(event, client)

    await close_studio(planner, reason="New {floor}")

    (notification,) = await planner.list_notifications("class_cancelled_with_reason")
    assert notification.body.endswith("Reason: New {floor}")


async def test_job_skips_closed_days(planner, clock, context):
    await planner.create_series()
    await close_studio(planner, firstDay="2027-04-12", lastDay="2027-04-18")
    clock.advance(weeks=3)

    await run_due_jobs(context)

    assert (await planner.list_starts())[-2:] == ["04-06 17:00", "04-20 17:00"]


async def test_new_series_skips_closed_days(planner):
    await close_studio(planner)

    await planner.create_series(lastDay="2027-02-02")

    assert await planner.list_starts() == ["01-12 18:00", "02-02 18:00"]


async def test_event_on_closed_day_returns_409(planner):
    await close_studio(planner)

    response = await planner.post_event(startAt="2027-01-20T10:00:00Z")

    assert response.json()["code"] == "closed_on_day"


async def test_reopening_recreates_series_events_unless_cancelled_before(planner, events):
    await planner.cancel_event(events[2])
    closure_id = (await close_studio(planner)).json()["id"]

    await planner.send_request("DELETE", f"/closures/{closure_id}")

    assert await planner.list_starts() == ["01-12 18:00", "01-19 18:00", "02-02 18:00"]


async def test_overlapping_closure_returns_409(planner):
    await close_studio(planner)

    response = await close_studio(planner, firstDay="2027-01-26", lastDay="2027-01-30")

    assert response.json()["code"] == "closure_overlap"


@pytest.mark.parametrize(
    ("field_name", "day", "expected_code"),
    [
        ("lastDay", "2027-01-18", "end_before_start"),
        ("lastDay", "2028-06-01", "closure_too_long"),
        ("firstDay", "2027-01-10", "start_in_past"),
    ],
)
async def test_invalid_range_names_its_field(planner, field_name, day, expected_code):
    response = await close_studio(planner, **{field_name: day})

    assert response.json()["fields"] == {field_name: expected_code}


async def test_client_sees_upcoming_closure(api, planner, client):
    await close_studio(planner)

    response = await api.get("/closures", headers=client.headers)

    assert [closure["firstDay"] for closure in response.json()["items"]] == ["2027-01-19"]
