"""Clients race for spots, and retry as the app does, while a part of the system fails."""

import asyncio
from collections import Counter
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest

from dev.jobs import run_due_jobs
from rondo.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from rondo.main import create_app
from rondo.models.bookings import Booking
from rondo.services.consistency import find_violations
from tests.support.booking import book_event, create_client_with_pack
from tests.support.processes import (
    WAIT_TIMEOUT_SECONDS,
    find_free_port,
    run_api_process,
    wait_until,
)
from tests.support.servers import run_smtp_server

CLIENT_COUNT = 12
EVENT_COUNT = 4
CAPACITY = 9
ANSWER_COUNT_BEFORE_FAULT = 8


class BookingRace:
    """Each client books each event in turn, with one Idempotency-Key for all of its retries."""

    def __init__(self, factory, clients, events):
        self.factory = factory
        self.clients = clients
        self.events = events
        self.answers = []
        self.retry_count = 0
        self.is_under_way = asyncio.Event()

    async def start_race(self, http_client):
        """Returns while most requests are still to be answered."""
        self.task = asyncio.gather(*(self.book_events(http_client, item) for item in self.clients))
        await asyncio.wait_for(self.is_under_way.wait(), WAIT_TIMEOUT_SECONDS)

    async def book_events(self, http_client, client):
        for event in self.events:
            answer = await wait_until(
                lambda event=event: self.post_booking(http_client, client, event)
            )
            self.answers.append(answer)
            if len(self.answers) == ANSWER_COUNT_BEFORE_FAULT:
                self.is_under_way.set()

    async def post_booking(self, http_client, client, event):
        """Returns None after a lost connection or a 503."""
        headers = client.headers | {"Idempotency-Key": str(event.id)}
        try:
            body = {"eventId": str(event.id)}
            response = await http_client.post("/bookings", json=body, headers=headers)
            if response.status_code != 503:
                return response.json()
        except httpx.TransportError:
            pass
        self.retry_count += 1
        return None

    async def check_result(self):
        await self.task
        bookings = await self.factory.list_rows(Booking)
        assert Counter(answer.get("code", "booked") for answer in self.answers) == {
            "booked": EVENT_COUNT * CAPACITY,
            "class_full": EVENT_COUNT * (CLIENT_COUNT - CAPACITY),
        }
        confirmed_ids = {answer["id"] for answer in self.answers if "id" in answer}
        assert confirmed_ids == {str(booking.id) for booking in bookings}
        assert await find_violations(self.factory.context.engine) == {}


@pytest.fixture
async def race(factory, coach):
    studio = coach.studio
    clients = [await create_client_with_pack(factory, studio) for _ in range(CLIENT_COUNT)]
    events = [await factory.create_event(studio, capacity=CAPACITY) for _ in range(EVENT_COUNT)]
    return BookingRace(factory, clients, events)


async def test_killed_api_loses_and_duplicates_no_booking(context, race):
    database_url = context.settings.database_url
    async with (
        run_api_process(database_url) as first_api,
        run_api_process(database_url) as second_api,
        httpx.AsyncClient(base_url=first_api.url, timeout=WAIT_TIMEOUT_SECONDS) as http_client,
    ):
        await race.start_race(http_client)

        first_api.process.kill()
        await wait_until(lambda: race.retry_count)
        http_client.base_url = second_api.url

        await race.check_result()


async def test_postgres_crash_loses_and_duplicates_no_booking(api, race, postgres_server):
    await race.start_race(api)

    await postgres_server.stop()
    await wait_until(lambda: race.retry_count)
    await postgres_server.start()

    await race.check_result()


async def test_redis_flush_fails_no_booking(api, context, race):
    await race.start_race(api)

    await context.redis.flushall()

    await race.check_result()
    assert race.retry_count == 0


async def test_stopped_redis_fails_no_booking(api, race, redis_server):
    await race.start_race(api)

    await redis_server.stop()

    await race.check_result()
    assert race.retry_count == 0


async def test_booking_and_browsing_never_wait_for_redis(context, race, redis_server):
    # With these timeouts, a request that waited for Redis would outlast the test's own timeout.
    redis_url = f"{redis_server.url}?socket_timeout=3600&socket_connect_timeout=3600"
    app = create_app(context.settings.model_copy(update={"redis_url": redis_url}), context.adapters)
    redis_server.suspend()

    transport = httpx.ASGITransport(app=app)
    async with httpx.AsyncClient(transport=transport, base_url="http://rondo.test") as api:
        await race.start_race(api)
        await race.check_result()
        schedule = await asyncio.wait_for(
            api.get("/events", headers=race.clients[0].headers), WAIT_TIMEOUT_SECONDS
        )
    await redis_server.stop()
    await app.state.context.close()

    assert [event["spotsLeft"] for event in schedule.json()["items"]] == [0] * EVENT_COUNT


async def test_stopped_smtp_delays_the_email_but_not_the_booking(
    api, context, factory, clock, coach, client
):
    port = find_free_port()
    smtp_settings = SmtpSettings(
        host="127.0.0.1", port=port, security="none", sender_address="hello@example.com"
    )
    context.adapters = replace(context.adapters, mailer=SmtpMailer(smtp_settings))
    await factory.create_entitlement(client)
    await book_event(api, coach, await factory.create_event(coach.studio), clientId=client.user.id)
    await run_due_jobs(context)

    with run_smtp_server(port) as messages:
        clock.set_now(clock.get_now() + timedelta(minutes=1))
        await run_due_jobs(context)

    assert [client.user.email in message["To"] for message in messages] == [True]
    assert await find_violations(context.engine) == {}
