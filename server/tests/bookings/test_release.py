import asyncio

from sqlalchemy import select, text

from rondo.models.events import Event
from rondo.models.waitlist import WaitlistEntry
from rondo.schemas.bookings import BookingRequest
from rondo.services.accounts.sessions import authenticate_token
from rondo.services.bookings.creation import create_booking
from rondo.services.bookings.locks import lock_membership_with_events
from rondo.services.bookings.release import release_future_bookings, release_membership
from tests.support.booking import (
    book_event,
    cancel_all_bookings,
    create_client_with_pack,
    get_credits_used,
    join_waitlist,
    list_live_bookings,
    post_cancellation,
)
from tests.support.processes import wait_until


async def release_client_bookings(context, client, **filters):
    async with context.begin_transaction() as transaction:
        await lock_membership_with_events(transaction, client.membership.id)
        bookings = await release_future_bookings(transaction, client.membership.id, **filters)
    return [booking.event_id for booking in bookings]


async def test_event_cancellation_refunds_a_forfeited_credit(
    api, context, factory, coach, client, event, pack
):
    booking = await book_event(api, client, event)
    await post_cancellation(api, coach, booking, refundCredit=False)

    await cancel_all_bookings(context, event)

    assert await get_credits_used(factory, pack) == 0


async def test_event_cancellation_promotes_nobody_and_returns_everyone_affected(
    api, context, factory, coach, client, pack
):
    event = await factory.create_event(coach.studio, capacity=1)
    waiting_client = await create_client_with_pack(factory, coach.studio)
    await book_event(api, client, event)
    await join_waitlist(api, waiting_client, event)

    client_ids = await cancel_all_bookings(context, event)

    assert set(client_ids) == {client.user.id, waiting_client.user.id}
    assert await list_live_bookings(factory) == []


async def test_release_keeps_a_class_that_has_started(api, context, clock, client, event, pack):
    await book_event(api, client, event)
    clock.set_now(event.start_at)

    assert await release_client_bookings(context, client) == []


async def test_release_by_entitlement_keeps_other_bookings(
    api, context, factory, client, event, pack
):
    await book_event(api, client, event)
    other_pack = await factory.create_entitlement(client)

    assert await release_client_bookings(context, client, entitlement_ids=[other_pack.id]) == []


async def test_release_promotes_a_waiting_client(api, context, factory, coach, client, pack):
    event = await factory.create_event(coach.studio, capacity=1)
    waiting_client = await create_client_with_pack(factory, coach.studio)
    await book_event(api, client, event)
    await join_waitlist(api, waiting_client, event)

    await release_client_bookings(context, client)

    (booking,) = await list_live_bookings(factory)
    assert booking.membership_id == waiting_client.membership.id


async def test_released_membership_leaves_the_waitlists(api, context, factory, coach, client):
    event = await factory.create_event(coach.studio, capacity=1, booked_count=1)
    await join_waitlist(api, client, event)

    async with context.begin_transaction() as transaction:
        await lock_membership_with_events(transaction, client.membership.id)
        await release_membership(transaction, client.membership.id)

    assert await factory.list_rows(WaitlistEntry) == []


async def test_membership_lock_covers_an_event_booked_while_it_waited(context, client, event, pack):
    async def run_query(statement):
        async with context.begin_transaction() as transaction:
            return await transaction.session.scalar(statement)

    async def find_unlocked_event_id():
        async with context.begin_transaction() as transaction:
            await lock_membership_with_events(transaction, client.membership.id)
            return await run_query(select(Event.id).with_for_update(skip_locked=True))

    count_lock_waits = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    caller = await authenticate_token(context, client.token)
    async with context.begin_transaction() as transaction:
        await create_booking(transaction, caller, BookingRequest(event_id=event.id), None)
        lock_task = asyncio.create_task(find_unlocked_event_id())
        await wait_until(lambda: run_query(count_lock_waits))

    assert await lock_task is None
