from datetime import timedelta

import pytest

from rondo.models.entitlements import Entitlement
from tests.support.booking import (
    book_event,
    create_client_with_pack,
    get_event,
    get_json,
    get_refusal,
    join_waitlist,
    list_live_bookings,
    list_message_keys,
    post_cancellation,
)


@pytest.fixture
async def event(factory, coach):
    return await factory.create_event(coach.studio, capacity=1)


@pytest.fixture
async def booking(api, client, event, pack):
    return await book_event(api, client, event)


@pytest.fixture
async def waiting_clients(api, factory, coach, event, booking):
    clients = [await create_client_with_pack(factory, coach.studio) for _ in range(2)]
    for client in clients:
        await join_waitlist(api, client, event)
    return clients


async def list_positions(api, clients, event):
    return [(await get_event(api, client, event))["myWaitlistPosition"] for client in clients]


async def list_booked_membership_ids(factory):
    return {booking.membership_id for booking in await list_live_bookings(factory)}


async def test_positions_follow_the_order_of_joining(api, event, waiting_clients):
    assert await list_positions(api, waiting_clients, event) == [1, 2]


async def test_joining_again_keeps_the_position(api, event, waiting_clients):
    response = await join_waitlist(api, waiting_clients[0], event)

    assert (response.json()["myWaitlistPosition"], response.json()["waitlistCount"]) == (1, 2)


async def test_leaving_moves_the_others_up(api, event, waiting_clients):
    await api.delete(f"/events/{event.id}/waitlist", headers=waiting_clients[0].headers)

    assert await list_positions(api, waiting_clients, event) == [None, 1]


async def test_joining_a_class_with_a_free_spot_returns_409(api, client, event):
    assert get_refusal(await join_waitlist(api, client, event)) == (409, "class_not_full")


async def test_booked_client_cannot_join(api, client, event, booking):
    assert get_refusal(await join_waitlist(api, client, event)) == (409, "duplicate")


async def test_my_waitlist_lists_the_awaited_classes(api, factory, coach, event, waiting_clients):
    await factory.create_event(coach.studio)

    page = await get_json(api, waiting_clients[1], "/me/waitlist")

    assert [(row["id"], row["myWaitlistPosition"]) for row in page["items"]] == [(str(event.id), 2)]


async def test_freed_spot_books_the_first_waiting_client(
    api, factory, client, event, booking, waiting_clients
):
    await post_cancellation(api, client, booking)

    assert await list_booked_membership_ids(factory) == {waiting_clients[0].membership.id}
    assert await list_positions(api, waiting_clients, event) == [None, 1]


async def test_promotion_uses_one_credit(api, factory, client, booking, waiting_clients):
    await post_cancellation(api, client, booking)

    (charged_pack,) = await factory.list_rows(Entitlement, Entitlement.credits_used == 1)
    assert charged_pack.membership_id == waiting_clients[0].membership.id


async def test_promotion_notifies_only_the_promoted_client(
    api, factory, client, booking, waiting_clients
):
    await post_cancellation(api, client, booking)

    message_keys = [await list_message_keys(factory, waiting) for waiting in waiting_clients]
    assert message_keys == [["waitlist_promoted"], []]


async def test_cancellation_by_a_promoted_client_promotes_the_next(
    api, factory, client, event, booking, waiting_clients
):
    await post_cancellation(api, client, booking)
    promoted_booking = {"id": (await get_event(api, waiting_clients[0], event))["myBookingId"]}

    await post_cancellation(api, waiting_clients[0], promoted_booking)

    assert await list_booked_membership_ids(factory) == {waiting_clients[1].membership.id}


async def test_client_without_credits_is_skipped_and_keeps_the_position(
    api, factory, coach, client, event, booking
):
    client_without_pack = await factory.create_client(coach.studio)
    client_with_pack = await create_client_with_pack(factory, coach.studio)
    await join_waitlist(api, client_without_pack, event)
    await join_waitlist(api, client_with_pack, event)

    await post_cancellation(api, client, booking)

    assert await list_booked_membership_ids(factory) == {client_with_pack.membership.id}
    assert await list_positions(api, [client_without_pack], event) == [1]


async def test_skipped_client_is_told_once(api, factory, coach, client, event, booking):
    client_without_pack = await factory.create_client(coach.studio)
    await join_waitlist(api, client_without_pack, event)

    await post_cancellation(api, client, booking)
    await post_cancellation(api, client, await book_event(api, client, event))

    assert await list_message_keys(factory, client_without_pack) == ["waitlist_skipped"]


async def test_spot_freed_after_the_cutoff_is_announced_to_all_and_given_to_none(
    api, factory, clock, coach, event, booking, waiting_clients
):
    clock.set_now(event.start_at - timedelta(hours=2))

    await post_cancellation(api, coach, booking)

    assert await list_booked_membership_ids(factory) == set()
    for waiting_client in waiting_clients:
        assert await list_message_keys(factory, waiting_client) == ["waitlist_spot_open"]


async def test_first_to_book_after_the_cutoff_leaves_the_waitlist(
    api, clock, coach, event, booking, waiting_clients
):
    clock.set_now(event.start_at - timedelta(hours=1))
    await post_cancellation(api, coach, booking)

    await book_event(api, waiting_clients[1], event)

    assert await list_positions(api, waiting_clients, event) == [1, None]


async def test_spot_freed_after_the_start_is_not_offered(
    api, factory, clock, coach, event, booking, waiting_clients
):
    clock.set_now(event.start_at)

    await post_cancellation(api, coach, booking)

    assert await list_booked_membership_ids(factory) == set()
    assert await list_message_keys(factory, waiting_clients[0]) == []


async def test_raised_capacity_books_the_first_waiting_client(
    api, factory, coach, event, waiting_clients
):
    await api.patch(f"/events/{event.id}", json={"capacity": 2}, headers=coach.headers)

    assert await list_positions(api, waiting_clients, event) == [None, 1]
    assert waiting_clients[0].membership.id in await list_booked_membership_ids(factory)
