"""An action that can release bookings holds all of their events before it waits for a client."""

import asyncio
from datetime import date

import pytest
from sqlalchemy import select, text, update

from rondo.errors import NotFoundError
from rondo.models.events import Event
from rondo.models.studios import Membership
from rondo.services.bookings.standing_bookings import start_standing_booking
from rondo.services.bookings.waitlist import join_waitlist
from rondo.services.locking import lock_membership
from tests.support.booking import book_event, create_series_events
from tests.support.processes import wait_until

IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


async def list_unlocked_event_ids(context, membership, request):
    """The events that are not locked while `request` waits for the lock of `membership`."""
    async with context.begin_transaction() as transaction:
        await lock_membership(transaction, membership.id)
        task = asyncio.create_task(request)
        await wait_until(lambda: transaction.session.scalar(IS_BLOCKING))
        statement = select(Event.id).with_for_update(key_share=True, skip_locked=True)
        event_ids = list(await transaction.session.scalars(statement))
    assert (await task).is_success
    return event_ids


async def book_new_event(api, factory, coach, client):
    event = await factory.create_event(coach.studio)
    await book_event(api, coach, event, clientId=str(client.user.id), complimentary=True)


async def test_deletion_locks_the_events_of_every_studio_first(
    api, context, factory, coach, client
):
    other_coach = await factory.create_coach()
    other_membership = await factory.create_membership(other_coach.studio, client.user)
    await book_new_event(api, factory, coach, client)
    await book_new_event(api, factory, other_coach, client)
    membership = min(client.membership, other_membership, key=lambda row: row.studio_id)

    request = api.delete("/me", headers=client.headers)

    assert await list_unlocked_event_ids(context, membership, request) == []


async def test_merge_locks_the_events_of_the_account_first(api, context, factory, coach, client):
    added_client = await factory.create_client(
        coach.studio, password_hash=None, email_verified_at=None
    )
    await book_new_event(api, factory, coach, client)
    body = {"name": client.user.name, "email": client.user.email}

    request = api.put(f"/clients/{added_client.user.id}", json=body, headers=coach.headers)

    assert await list_unlocked_event_ids(context, added_client.membership, request) == []


@pytest.mark.parametrize("action", [join_waitlist, start_standing_booking])
async def test_request_that_waited_for_a_deletion_is_refused(context, factory, client, action):
    (event,) = await create_series_events(factory, client.studio, [date(2027, 1, 12)])

    async with context.begin_transaction() as transaction:
        await transaction.session.execute(update(Membership).values(ended_at=transaction.now))
        with pytest.raises(NotFoundError):
            await action(transaction, event.id, client.membership.id)
