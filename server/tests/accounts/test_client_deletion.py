from datetime import timedelta

from dev.jobs import run_due_jobs
from rondo.models.payment_methods import PaymentMethod
from rondo.models.purchases import Purchase, PurchaseStatus
from rondo.models.receipts import Receipt
from rondo.models.sepa import SepaMandate
from rondo.models.waitlist import WaitlistEntry
from tests.support.accounts import (
    book_event,
    delete_account,
    deliver_emails,
    post_sign_up,
    put_photo,
    sign_mandate,
)
from tests.support.shop import buy_product, create_purchase, list_items, subscribe_with_card


async def join_waitlist(api, factory, event, studio):
    client = await factory.create_client(studio)
    await factory.create_entitlement(client)
    response = await api.post(f"/events/{event.id}/waitlist", headers=client.headers)
    assert response.status_code == 201, response.text
    return client


async def test_preview_counts_what_the_client_loses(api, factory, coach, client):
    await book_event(api, factory, client)
    await subscribe_with_card(api, factory, client, await factory.create_card(client))
    await factory.create_entitlement(client, valid_until=factory.now.date() - timedelta(days=1))
    await create_purchase(factory, client, status=PurchaseStatus.FAILED, owed_since=factory.now)
    await book_event(api, factory, await factory.create_client(coach.studio))

    response = await api.get("/me/deletion-preview", headers=client.headers)

    assert response.json() == {
        "clientCount": 0,
        "futureEventCount": 0,
        "futureBookingCount": 1,
        "subscriptionCount": 1,
        "unusedCreditCount": 4,
        "paymentMethodCount": 1,
        "pendingPaymentCents": 0,
        "owedCents": 7500,
    }


async def test_deletion_revokes_every_session(api, factory, client):
    other_token = await factory.create_token(client.user)

    await delete_account(api, client)

    response = await api.get("/me", headers={"Authorization": f"Bearer {other_token}"})
    assert response.status_code == 401


async def test_deletion_erases_the_profile(api, factory, coach):
    client = await factory.create_client(coach.studio, phone="0612345678")

    await delete_account(api, client)

    user = await factory.reload_row(client.user)
    assert (user.name, user.email, user.phone) == ("Deleted account", None, "")


async def test_deletion_deletes_the_photo(api, client):
    photo_url = (await put_photo(api, client)).json()["photoUrl"]

    await delete_account(api, client)

    assert (await api.get(photo_url)).status_code == 404


async def test_deletion_frees_the_email_for_a_new_account(api, client):
    await delete_account(api, client)

    assert (await post_sign_up(api, email=client.user.email)).status_code == 201


async def test_deletion_is_confirmed_by_email(api, context, client):
    await delete_account(api, client)

    (email,) = await deliver_emails(context, client.user.email)
    assert email.subject == "Your Rondo account is deleted"


async def test_deletion_releases_future_bookings(api, factory, client):
    event = await book_event(api, factory, client)

    await delete_account(api, client)

    assert (await factory.reload_row(event)).booked_count == 0


async def test_deletion_keeps_past_bookings(api, factory, clock, client):
    event = await book_event(api, factory, client)
    clock.advance(days=2)

    await delete_account(api, client)

    assert (await factory.reload_row(event)).booked_count == 1


async def test_deletion_gives_the_spot_to_the_waitlist(api, factory, client):
    event = await book_event(api, factory, client, capacity=1)
    waiting_client = await join_waitlist(api, factory, event, client.studio)

    await delete_account(api, client)

    assert len(await list_items(api, waiting_client, "/me/bookings")) == 1


async def test_deletion_leaves_every_waitlist(api, factory, client):
    event = await book_event(api, factory, client, capacity=1)
    waiting_client = await join_waitlist(api, factory, event, client.studio)

    await delete_account(api, waiting_client)

    assert await factory.list_rows(WaitlistEntry) == []


async def test_deletion_stops_renewals(api, context, factory, clock, client):
    await subscribe_with_card(api, factory, client, await factory.create_card(client))

    await delete_account(api, client)

    clock.advance(days=35)
    await run_due_jobs(context)
    assert len(await factory.list_rows(Purchase)) == 1


async def test_deletion_ends_the_membership_of_every_studio(api, factory, coach, client):
    other_coach = await factory.create_coach()
    await factory.create_membership(other_coach.studio, client.user)

    await delete_account(api, client)

    assert await list_items(api, coach, "/clients") == []
    assert await list_items(api, other_coach, "/clients") == []


async def test_deletion_erases_payment_methods(api, factory, client):
    await factory.create_card(client)

    await delete_account(api, client)

    (card,) = await factory.list_rows(PaymentMethod)
    assert (card.provider_token, card.last4) == ("", "")


async def test_deletion_keeps_receipts(api, factory, client):
    product = await factory.create_product(client.studio)
    await buy_product(api, client, product, await factory.create_card(client))

    await delete_account(api, client)

    (receipt,) = await factory.list_rows(Receipt)
    assert receipt.buyer_name == "Camille Roux"


async def test_deletion_keeps_mandate_evidence(api, factory, coach, client):
    await sign_mandate(api, coach, client)

    await delete_account(api, client)

    (mandate,) = await factory.list_rows(SepaMandate)
    assert mandate.holder_name == "Camille Roux"
