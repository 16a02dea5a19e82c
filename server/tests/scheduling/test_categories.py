import asyncio
from datetime import timedelta

import pytest

from rondo.models.events import EventStatus


async def list_names(api, actor):
    response = await api.get("/categories", headers=actor.headers)
    return [category["name"] for category in response.json()["items"]]


async def archive_category(planner, category_id):
    return await planner.send_request("PATCH", f"/categories/{category_id}", archived=True)


async def test_new_category_is_listed_last(api, planner, coach):
    await planner.send_request("POST", "/categories", name="Yoga", color="#2F9E77")
    await planner.send_request("POST", "/categories", name=" Barre ", color="#E2573F")

    assert await list_names(api, coach) == ["Yoga", "Barre"]


async def test_class_count_includes_only_upcoming_scheduled_events(planner, factory, coach, event):
    category = {"category_id": event.category_id}
    await factory.create_event(coach.studio, status=EventStatus.CANCELLED, **category)
    await factory.create_event(coach.studio, start_at=factory.now - timedelta(days=1), **category)

    response = await planner.send_request("GET", "/categories")

    assert response.json()["items"][0]["classCount"] == 1


async def test_update_changes_name_and_color(planner, event):
    path = f"/categories/{event.category_id}"

    body = (await planner.send_request("PATCH", path, name="Yin", color="#7b61d9")).json()

    assert (body["name"], body["color"]) == ("Yin", "#7B61D9")


@pytest.mark.parametrize(
    "body", [{"name": " "}, {"name": "x" * 41}, {"name": "a\0"}, {"name": "Yoga", "color": "red"}]
)
async def test_invalid_category_returns_422(planner, body):
    assert (await planner.send_request("POST", "/categories", **body)).status_code == 422


async def test_concurrent_requests_for_one_name_create_one_category(planner):
    responses = await asyncio.gather(
        *(planner.send_request("POST", "/categories", name=name) for name in ["Yoga", "YOGA"])
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_reorder_puts_omitted_categories_last(api, planner, factory, coach):
    _, second, third = [
        await factory.create_category(coach.studio, name=name, order=order)
        for order, name in enumerate("ABC")
    ]

    await planner.send_request(
        "PUT", "/categories/order", categoryIds=[str(third.id), str(second.id)]
    )

    assert await list_names(api, coach) == ["C", "B", "A"]


async def test_archive_with_future_event_returns_409(planner, event):
    response = await archive_category(planner, event.category_id)

    assert (response.status_code, response.json()["code"]) == (409, "category_has_future_events")


async def test_archive_succeeds_after_event_is_cancelled(planner, event):
    await planner.cancel_event(event)

    assert (await archive_category(planner, event.category_id)).json()["archived"] is True


async def test_archive_with_running_series_during_long_closure_returns_409(planner):
    first_event, *_ = await planner.create_series()
    await planner.send_request("POST", "/closures", firstDay="2027-01-12", lastDay="2027-06-30")

    assert (await archive_category(planner, first_event.category_id)).status_code == 409


async def test_archive_succeeds_after_series_is_cancelled(planner):
    first_event, *_ = await planner.create_series()
    await planner.cancel_event(first_event, scope="following")

    assert (await archive_category(planner, first_event.category_id)).status_code == 200


async def test_client_does_not_see_archived_categories(api, factory, coach, client):
    await factory.create_category(coach.studio, name="Yoga")
    await factory.create_category(coach.studio, name="Step", archived=True)

    assert await list_names(api, client) == ["Yoga"]


async def test_restored_category_is_visible_to_clients(api, planner, factory, coach, client):
    category = await factory.create_category(coach.studio, name="Step", archived=True)

    await planner.send_request("PATCH", f"/categories/{category.id}", archived=False)

    assert await list_names(api, client) == ["Step"]


async def test_category_of_another_studio_returns_404(planner, factory):
    category = await factory.create_category((await factory.create_coach()).studio)

    assert (await archive_category(planner, category.id)).status_code == 404
