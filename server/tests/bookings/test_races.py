"""Concurrent requests against two live API processes on one database."""

import asyncio
import random
from collections import Counter
from contextlib import AsyncExitStack
from datetime import UTC, datetime
from itertools import cycle

import httpx
import pytest

from rondo.models.entitlements import Entitlement
from rondo.models.waitlist import WaitlistEntry
from tests.support.booking import (
    book_event,
    create_client_with_pack,
    get_refusal,
    join_waitlist,
    list_live_bookings,
    post_booking,
    post_cancellation,
)
from tests.support.processes import WAIT_TIMEOUT_SECONDS, run_api_process


@pytest.fixture(autouse=True)
def use_process_time(clock):
    clock.set_now(datetime.now(UTC))


@pytest.fixture(scope="module")
async def live_apis(database_url):
    """Yields HTTP clients for the two processes in turn."""
    async with AsyncExitStack() as stack:
        http_clients = []
        for _ in range(2):
            process = await stack.enter_async_context(run_api_process(database_url))
            http_client = httpx.AsyncClient(
                base_url=process.url,
                timeout=WAIT_TIMEOUT_SECONDS,
                limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
            )
            http_clients.append(await stack.enter_async_context(http_client))
        yield cycle(http_clients)


async def create_clients(factory, studio, client_count):
    return await asyncio.gather(
        *(create_client_with_pack(factory, studio) for _ in range(client_count))
    )


async def count_credits_used(factory):
    return sum(entitlement.credits_used for entitlement in await factory.list_rows(Entitlement))


async def test_500_clients_racing_for_20_spots_get_exactly_20(live_apis, factory, coach):
    event = await factory.create_event(coach.studio, capacity=20)
    clients = await create_clients(factory, coach.studio, 500)

    responses = await asyncio.gather(
        *(post_booking(next(live_apis), client, event) for client in clients)
    )

    assert Counter(map(get_refusal, responses)) == {(201, None): 20, (409, "class_full"): 480}
    assert len(await list_live_bookings(factory)) == 20
    assert (await factory.reload_row(event)).booked_count == 20
    assert await count_credits_used(factory) == 20


async def test_50_cancellations_and_50_joins_give_each_spot_once_and_in_order(
    api, live_apis, factory, coach
):
    event = await factory.create_event(coach.studio, capacity=50)
    booked_clients = await create_clients(factory, coach.studio, 50)
    waiting_clients = await create_clients(factory, coach.studio, 55)
    joining_clients = await create_clients(factory, coach.studio, 50)
    bookings = [await book_event(api, client, event) for client in booked_clients]
    for client in waiting_clients:
        await join_waitlist(api, client, event)
    requests = [
        post_cancellation(next(live_apis), client, booking)
        for client, booking in zip(booked_clients, bookings, strict=True)
    ] + [join_waitlist(next(live_apis), client, event) for client in joining_clients]
    random.Random(6).shuffle(requests)

    responses = await asyncio.gather(*requests)

    assert Counter(response.status_code for response in responses) == {200: 50, 201: 50}
    booked_ids = {booking.membership_id for booking in await list_live_bookings(factory)}
    assert booked_ids == {client.membership.id for client in waiting_clients[:50]}
    assert (await factory.reload_row(event)).booked_count == 50
    assert await count_credits_used(factory) == 50
    assert len(await factory.list_rows(WaitlistEntry)) == 55


async def test_cancellations_that_promote_each_others_clients_do_not_deadlock(
    api, live_apis, factory, coach
):
    clients = await create_clients(factory, coach.studio, 20)
    events = [await factory.create_event(coach.studio, capacity=1) for _ in clients]
    bookings = [await book_event(api, *pair) for pair in zip(clients, events, strict=True)]
    for client, event in zip(clients, reversed(events), strict=True):
        await join_waitlist(api, client, event)

    responses = await asyncio.gather(
        *(post_cancellation(next(live_apis), *pair) for pair in zip(clients, bookings, strict=True))
    )

    assert Counter(response.status_code for response in responses) == {200: 20}
    assert await count_credits_used(factory) == 20
