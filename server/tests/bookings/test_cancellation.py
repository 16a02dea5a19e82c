from datetime import timedelta

import pytest
from sqlalchemy import update

from rondo.models.bookings import Booking
from tests.support.booking import (
    book_event,
    get_credits_used,
    get_event,
    get_refusal,
    list_message_keys,
    post_cancellation,
)


@pytest.fixture
async def booking(api, client, event, pack):
    return await book_event(api, client, event)


async def test_cancellation_returns_the_spot_and_the_credit(
    api, factory, client, event, pack, booking
):
    response = await post_cancellation(api, client, booking)

    assert response.json()["status"] == "cancelled"
    assert await get_credits_used(factory, pack) == 0
    assert (await get_event(api, client, event))["spotsLeft"] == 10


async def test_cancellation_just_before_the_cutoff_succeeds(api, clock, client, event, booking):
    clock.set_now(event.start_at - timedelta(hours=2, seconds=1))

    assert (await post_cancellation(api, client, booking)).status_code == 200


async def test_cancellation_exactly_at_the_cutoff_returns_409(api, clock, client, event, booking):
    clock.set_now(event.start_at - timedelta(hours=2))

    assert get_refusal(await post_cancellation(api, client, booking)) == (409, "cutoff_passed")


async def test_waived_cutoff_allows_cancellation_until_the_start(
    api, context, clock, client, event, booking
):
    async with context.begin_transaction() as transaction:
        await transaction.session.execute(update(Booking).values(cutoff_waived=True))
    clock.set_now(event.start_at - timedelta(minutes=1))

    detail = await get_event(api, client, event)

    assert detail["cancelDeadline"] == detail["startAt"]
    assert (await post_cancellation(api, client, booking)).status_code == 200


async def test_book_cancel_book_uses_one_credit(api, factory, client, event, pack, booking):
    await post_cancellation(api, client, booking)
    await book_event(api, client, event)

    assert await get_credits_used(factory, pack) == 1


async def test_cancelling_twice_refunds_once(api, factory, client, event):
    pack = await factory.create_entitlement(client, credits_used=2)
    booking = await book_event(api, client, event)

    await post_cancellation(api, client, booking)
    response = await post_cancellation(api, client, booking)

    assert response.status_code == 200
    assert await get_credits_used(factory, pack) == 2


async def test_client_cannot_forfeit_the_credit(api, factory, client, pack, booking):
    await post_cancellation(api, client, booking, refundCredit=False)

    assert await get_credits_used(factory, pack) == 0


async def test_another_client_cannot_cancel(api, factory, coach, booking):
    other_client = await factory.create_client(coach.studio)

    assert (await post_cancellation(api, other_client, booking)).status_code == 404


@pytest.mark.parametrize(("refund_credit", "expected_credits_used"), [(True, 0), (False, 1)])
async def test_coach_chooses_the_refund_after_the_cutoff(
    api, factory, clock, coach, event, pack, booking, refund_credit, expected_credits_used
):
    clock.set_now(event.start_at - timedelta(hours=1))

    await post_cancellation(api, coach, booking, refundCredit=refund_credit)

    assert (await factory.reload_row(event)).booked_count == 0
    assert await get_credits_used(factory, pack) == expected_credits_used


async def test_coach_cancellation_notifies_the_client(api, factory, coach, client, booking):
    await post_cancellation(api, coach, booking, refundCredit=False)

    assert await list_message_keys(factory, client) == ["cancelled_by_coach_without_refund"]


async def test_refund_to_an_expired_pack_extends_it_by_seven_days(
    api, factory, clock, coach, pack, booking
):
    clock.advance(days=70)

    await post_cancellation(api, coach, booking, refundCredit=True)

    assert (await factory.reload_row(pack)).valid_until == factory.now.date() + timedelta(days=7)


async def test_refund_to_a_valid_pack_keeps_its_expiry(api, factory, coach, pack, booking):
    await post_cancellation(api, coach, booking, refundCredit=True)

    assert (await factory.reload_row(pack)).valid_until == pack.valid_until
