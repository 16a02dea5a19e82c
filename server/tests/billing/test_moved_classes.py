"""The coach moves a class that a subscriber booked and paid for into the following period."""

import pytest

from rondo.models.bookings import Booking
from tests.support.billing import build_paris_time, read_json


@pytest.fixture
async def subscription(billing):
    """Its first period runs from 11 January to 10 February."""
    return await billing.subscribe(credits=1)


@pytest.fixture
async def moved_booking(billing, coach, subscription):
    booking = read_json(await billing.post_booking("2027-02-10"))
    body = {"startAt": build_paris_time("2027-02-12").isoformat()}
    path = f"/events/{booking['eventId']}"
    read_json(await billing.send_request("PATCH", path, body, actor=coach))
    return booking


async def get_booking_status(factory, booking):
    (row,) = await factory.list_rows(Booking, Booking.id == booking["id"])
    return row.status


async def test_cancelling_keeps_the_booking(billing, factory, subscription, moved_booking):
    await billing.post_action(subscription, "cancel")

    assert await get_booking_status(factory, moved_booking) == "booked"


async def test_end_date_keeps_the_booking(billing, factory, subscription, moved_booking):
    await billing.post_action(subscription, "cancel")

    await billing.run_jobs_on("2027-02-11")

    assert (await billing.fetch_subscription(subscription))["status"] == "cancelled"
    assert await get_booking_status(factory, moved_booking) == "booked"


async def test_later_pause_takes_no_second_credit(billing, coach, subscription, moved_booking):
    read_json(await billing.post_pause(subscription, "2027-03-01", "2027-03-07", actor=coach))

    assert [period.credits_used for period in await billing.list_periods()] == [1, 0]


async def test_pause_over_the_new_date_releases_the_booking(
    billing, factory, coach, subscription, moved_booking
):
    await billing.post_pause(subscription, "2027-02-12", "2027-02-14", actor=coach)

    assert await get_booking_status(factory, moved_booking) == "cancelled"
