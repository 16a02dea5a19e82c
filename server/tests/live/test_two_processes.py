from datetime import UTC, datetime

import httpx

from dev.environment import create_dev_settings
from tests.support.processes import run_api_process
from tests.support.sockets import (
    open_authenticated_socket,
    receive_message,
    wait_for_redis_subscribers,
)


async def test_booking_through_one_process_reaches_a_socket_on_another(
    database_url, context, clock, factory
):
    clock.set_now(datetime.now(UTC))
    context.settings = create_dev_settings(database_url)
    studio = (await factory.create_coach()).studio
    booker, observer = await factory.create_client(studio), await factory.create_client(studio)
    event = await factory.create_event(studio, capacity=10)
    await factory.create_entitlement(booker)

    async with run_api_process(database_url) as first, run_api_process(database_url) as second:
        await wait_for_redis_subscribers(context, subscriber_count=2)
        async with (
            open_authenticated_socket(second.url, observer) as socket,
            httpx.AsyncClient(base_url=first.url, headers=booker.headers) as first_api,
        ):
            (await first_api.post("/bookings", json={"eventId": str(event.id)})).raise_for_status()
            message = await receive_message(socket)

    assert message["events"] == [{"eventId": str(event.id), "bookedCount": 1, "spotsLeft": 9}]
