import asyncio
from datetime import timedelta

from rondo.models.events import EventStatus
from tests.support.booking import (
    book_event,
    create_client_with_pack,
    get_credits_used,
    get_event,
    get_refusal,
    list_live_bookings,
    list_message_keys,
    post_booking,
    post_cancellation,
)


async def post_walk_in(api, actor, event, client):
    body = {"clientId": str(client.user.id)}
    return await api.post(f"/events/{event.id}/walk-ins", json=body, headers=actor.headers)


async def test_booking_takes_one_spot_and_one_credit(api, factory, client, event, pack):
    booking = await book_event(api, client, event)

    assert booking["entitlementId"] == str(pack.id)
    assert await get_credits_used(factory, pack) == 1
    assert (await get_event(api, client, event))["spotsLeft"] == 9


async def test_booking_uses_the_named_entitlement(api, factory, client, event, pack):
    later_pack = await factory.create_entitlement(
        client, valid_until=pack.valid_until + timedelta(days=1)
    )

    booking = await book_event(api, client, event, entitlementId=later_pack.id)

    assert booking["entitlementId"] == str(later_pack.id)


async def test_booking_without_an_entitlement_returns_409(api, client, event):
    assert get_refusal(await post_booking(api, client, event)) == (409, "no_entitlement")


async def test_booking_with_a_long_expired_entitlement_returns_409(api, factory, client, event):
    last_year = factory.now.date() - timedelta(days=365)
    old_pack = await factory.create_entitlement(client, valid_from=last_year, valid_until=last_year)

    response = await post_booking(api, client, event, entitlementId=old_pack.id)

    assert get_refusal(response) == (409, "entitlement_expired")


async def test_booking_with_another_clients_entitlement_returns_404(
    api, factory, event, pack, coach
):
    other_client = await factory.create_client(coach.studio)

    response = await post_booking(api, other_client, event, entitlementId=pack.id)

    assert response.status_code == 404


async def test_booking_a_full_class_returns_409(api, factory, coach, client, pack):
    event = await factory.create_event(coach.studio, capacity=2, booked_count=2)

    assert get_refusal(await post_booking(api, client, event)) == (409, "class_full")


async def test_booking_at_the_start_time_returns_409(api, clock, client, event, pack):
    clock.set_now(event.start_at)

    assert get_refusal(await post_booking(api, client, event)) == (409, "already_started")


async def test_booking_a_cancelled_event_returns_409(api, factory, coach, client, pack):
    event = await factory.create_event(coach.studio, status=EventStatus.CANCELLED)

    assert get_refusal(await post_booking(api, client, event)) == (409, "event_cancelled")


async def test_second_booking_is_a_duplicate_and_uses_no_credit(api, factory, client, event, pack):
    await book_event(api, client, event)

    assert get_refusal(await post_booking(api, client, event)) == (409, "duplicate")
    assert await get_credits_used(factory, pack) == 1


async def test_duplicate_is_reported_before_class_full(api, factory, coach, client, pack):
    event = await factory.create_event(coach.studio, capacity=1)
    await book_event(api, client, event)

    assert get_refusal(await post_booking(api, client, event)) == (409, "duplicate")


async def test_booking_another_studios_event_returns_404(api, factory, client, pack):
    event = await factory.create_event((await factory.create_coach()).studio)

    assert (await post_booking(api, client, event)).status_code == 404


async def test_two_requests_for_the_last_spot_book_one_client(api, factory, coach):
    event = await factory.create_event(coach.studio, capacity=1)
    clients = [await create_client_with_pack(factory, coach.studio) for _ in range(2)]

    responses = await asyncio.gather(*(post_booking(api, client, event) for client in clients))

    assert {get_refusal(response) for response in responses} == {(201, None), (409, "class_full")}


async def test_concurrent_bookings_spend_the_last_credit_once(api, factory, coach):
    client = await create_client_with_pack(factory, coach.studio, credits_total=1)
    events = [await factory.create_event(coach.studio) for _ in range(5)]

    responses = await asyncio.gather(*(post_booking(api, client, event) for event in events))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_replayed_request_returns_the_first_booking(api, factory, client, event, pack):
    first_booking = await book_event(api, client, event, idempotency_key="key-1")

    assert await book_event(api, client, event, idempotency_key="key-1") == first_booking
    assert await get_credits_used(factory, pack) == 1


async def test_replay_after_a_cancellation_does_not_book_again(api, factory, client, event, pack):
    booking = await book_event(api, client, event, idempotency_key="key-1")
    await post_cancellation(api, client, booking)

    await book_event(api, client, event, idempotency_key="key-1")

    assert await list_live_bookings(factory) == []


async def test_idempotency_key_of_another_event_returns_409(
    api, factory, coach, client, event, pack
):
    await book_event(api, client, event, idempotency_key="key-1")
    other_event = await factory.create_event(coach.studio)

    response = await post_booking(api, client, other_event, idempotency_key="key-1")

    assert get_refusal(response) == (409, "idempotency_key_reused")


async def test_coach_booking_records_the_coach(api, coach, client, event, pack):
    booking = await book_event(api, coach, event, clientId=client.user.id)

    assert (booking["clientId"], booking["bookedBy"]) == (str(client.user.id), str(coach.user.id))


async def test_coach_booking_notifies_the_client(api, factory, coach, client, event, pack):
    await book_event(api, coach, event, clientId=client.user.id)

    assert await list_message_keys(factory, client) == ["booked_by_coach"]


async def test_coach_booking_without_a_client_returns_422(api, coach, event):
    assert (await post_booking(api, coach, event)).json()["fields"] == {"clientId": "missing"}


async def test_complimentary_booking_takes_a_spot_and_no_credit(
    api, factory, coach, client, event, pack
):
    await book_event(api, coach, event, clientId=client.user.id, complimentary=True)

    assert (await factory.reload_row(event)).booked_count == 1
    assert await get_credits_used(factory, pack) == 0


async def test_client_cannot_book_complimentary(api, client, event):
    assert (await post_booking(api, client, event, complimentary=True)).status_code == 403


async def test_client_cannot_book_for_another_client(api, factory, coach, client, event):
    other_client = await create_client_with_pack(factory, coach.studio)

    response = await post_booking(api, client, event, clientId=other_client.user.id)

    assert response.status_code == 403


async def test_started_event_refuses_a_booking_from_the_coach(
    api, clock, coach, client, event, pack
):
    clock.set_now(event.start_at)

    response = await post_booking(api, coach, event, clientId=client.user.id)

    assert get_refusal(response) == (409, "already_started")


async def test_walk_in_after_the_start_is_recorded_as_attended(
    api, clock, coach, client, event, pack
):
    clock.set_now(event.start_at + timedelta(minutes=5))

    assert (await post_walk_in(api, coach, event, client)).json()["status"] == "attended"


async def test_walk_in_respects_capacity(api, factory, coach, client, pack):
    event = await factory.create_event(coach.studio, capacity=1, booked_count=1)

    assert get_refusal(await post_walk_in(api, coach, event, client)) == (409, "class_full")
