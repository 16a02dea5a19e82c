import pytest

from rondo.models.base import Base
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.client_records import ClientRecord
from rondo.models.waitlist import WaitlistEntry
from rondo.services.clients.claims import MOVED_MODELS, claim_client_records
from tests.support.accounts import read_latest_code, sign_up
from tests.support.clients import get_client, list_clients

EMAIL = "anais@example.com"


@pytest.fixture
async def added_client(factory, coach):
    """A client without an account, who holds five credits."""
    client = await factory.create_client(
        coach.studio, email=EMAIL, name="Anaïs", password_hash=None, email_verified_at=None
    )
    await factory.create_entitlement(client)
    return client


@pytest.fixture
async def account(factory, coach):
    return await factory.create_client(coach.studio, email=EMAIL, name="Anaïs Blanc")


async def claim_records(context, user):
    async with context.begin_transaction() as transaction:
        await claim_client_records(transaction, user)


async def book_client(api, coach, client, event):
    body = {"eventId": str(event.id), "clientId": str(client.user.id)}
    (await api.post("/bookings", json=body, headers=coach.headers)).raise_for_status()


async def join_studio(api, factory, user, studio):
    headers = {"Authorization": f"Bearer {await factory.create_token(user)}"}
    response = await api.post("/studios/join", json={"joinCode": studio.join_code}, headers=headers)
    response.raise_for_status()


def test_merge_covers_every_table_that_references_a_membership():
    referencing_tables = {
        table
        for table in Base.metadata.sorted_tables
        if any(key.column.table.name == "memberships" for key in table.foreign_keys)
    }

    assert referencing_tables == {model.__table__ for model in (*MOVED_MODELS, ClientRecord)}


async def test_verified_account_receives_the_credits_on_joining(api, factory, coach, added_client):
    user = await factory.create_user(email=EMAIL)

    await join_studio(api, factory, user, coach.studio)

    items = await list_clients(api, coach)
    assert [(item["id"], item["creditsLeft"]) for item in items] == [(str(user.id), 5)]


async def test_joined_account_receives_the_credits_on_verifying(api, context, coach, added_client):
    headers = await sign_up(api, email=EMAIL)
    await api.post("/studios/join", json={"joinCode": coach.studio.join_code}, headers=headers)
    code = await read_latest_code(context, EMAIL)

    await api.post("/me/email-verification", json={"code": code}, headers=headers)

    items = await list_clients(api, coach)
    assert [(item["hasAccount"], item["creditsLeft"]) for item in items] == [(True, 5)]


async def test_unverified_account_receives_nothing(api, factory, coach, added_client):
    user = await factory.create_user(email=EMAIL, email_verified_at=None)

    await join_studio(api, factory, user, coach.studio)

    assert (await get_client(api, coach, user.id))["creditsLeft"] == 0


async def test_joining_another_studio_reveals_nothing(api, factory, coach, added_client):
    clients_before = await list_clients(api, coach)
    user = await factory.create_user(email=EMAIL, name="Private Name")

    await join_studio(api, factory, user, (await factory.create_coach()).studio)

    assert await list_clients(api, coach) == clients_before


async def test_merge_keeps_the_credits_of_both(api, context, factory, coach, added_client, account):
    await factory.create_entitlement(account, credits_total=10)

    await claim_records(context, account.user)

    assert [item["creditsLeft"] for item in await list_clients(api, coach)] == [15]


async def test_merge_keeps_the_bookings_of_both(
    api, context, factory, coach, added_client, account
):
    await factory.create_entitlement(account)
    await book_client(api, coach, added_client, await factory.create_event(coach.studio))
    await book_client(api, coach, account, await factory.create_event(coach.studio))

    await claim_records(context, account.user)

    bookings = await factory.list_rows(Booking, Booking.membership_id == account.membership.id)
    assert [booking.status for booking in bookings] == [BookingStatus.BOOKED] * 2


async def test_merge_refunds_the_second_booking_of_one_class(
    api, context, factory, coach, added_client, account
):
    await factory.create_entitlement(account)
    event = await factory.create_event(coach.studio)
    await book_client(api, coach, added_client, event)
    await book_client(api, coach, account, event)

    await claim_records(context, account.user)

    assert (await factory.reload_row(event)).booked_count == 1
    assert (await get_client(api, coach, account.user.id))["creditsLeft"] == 9


async def test_merge_removes_the_waitlist_entry_of_a_booked_class(
    api, context, factory, coach, added_client, account
):
    event = await factory.create_event(coach.studio, capacity=1)
    await book_client(api, coach, added_client, event)
    entry = {"event_id": event.id, "membership_id": account.membership.id}
    await factory.insert_row(WaitlistEntry, entry, {"created_at": factory.now})

    await claim_records(context, account.user)

    assert await factory.list_rows(WaitlistEntry) == []


async def test_merge_keeps_both_notes(api, context, coach, added_client, account):
    for client, note in [(added_client, "Knee injury"), (account, "Prefers mornings")]:
        await api.put(f"/clients/{client.user.id}/note", json={"note": note}, headers=coach.headers)

    await claim_records(context, account.user)

    merged_client = await get_client(api, coach, account.user.id)
    assert merged_client["note"] == "Knee injury\n\nPrefers mornings"


async def test_correcting_the_address_to_a_joined_account_merges(api, coach, client, added_client):
    details = {"name": "Anaïs", "email": client.user.email}

    response = await api.put(
        f"/clients/{added_client.user.id}", json=details, headers=coach.headers
    )

    assert (response.json()["id"], response.json()["creditsLeft"]) == (str(client.user.id), 5)
