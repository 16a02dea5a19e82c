from dev.jobs import run_due_jobs
from rondo.models.events import EventStatus
from rondo.models.purchases import Purchase
from rondo.models.sepa import DebitStatus, DirectDebit
from tests.support.accounts import (
    book_event,
    delete_account,
    deliver_emails,
    put_photo,
    sign_mandate,
)
from tests.support.shop import buy_product, list_items, subscribe_with_card


async def test_preview_counts_the_whole_studio_and_no_other(api, factory, coach, client):
    await book_event(api, factory, client)
    await factory.create_event(coach.studio)
    subscriber = await factory.create_client(coach.studio)
    await subscribe_with_card(api, factory, subscriber, await factory.create_card(subscriber))
    other_coach = await factory.create_coach()
    await book_event(api, factory, await factory.create_client(other_coach.studio))

    response = await api.get("/me/deletion-preview", headers=coach.headers)

    assert response.json() == {
        "clientCount": 2,
        "futureEventCount": 2,
        "futureBookingCount": 1,
        "subscriptionCount": 1,
        "unusedCreditCount": 4,
        "paymentMethodCount": 0,
        "pendingPaymentCents": 0,
        "owedCents": 0,
    }


async def test_deletion_cancels_future_events(api, factory, coach, client):
    event = await book_event(api, factory, client)

    await delete_account(api, coach)

    event = await factory.reload_row(event)
    assert (event.status, event.booked_count) == (EventStatus.CANCELLED, 0)


async def test_deletion_stops_renewals(api, context, factory, clock, coach, client):
    await subscribe_with_card(api, factory, client, await factory.create_card(client))

    await delete_account(api, coach)

    clock.advance(days=35)
    await run_due_jobs(context)
    assert len(await factory.list_rows(Purchase)) == 1


async def test_deletion_withdraws_an_unsent_debit(api, factory, coach, client):
    await sign_mandate(api, coach, client)
    product = await factory.create_product(coach.studio)
    body = {"productId": str(product.id), "amountCents": product.price_cents}
    await api.post("/billing/charges", json=body, headers=client.headers)

    await delete_account(api, coach)

    (debit,) = await factory.list_rows(DirectDebit)
    assert debit.status is DebitStatus.WITHDRAWN


async def test_deletion_notifies_the_clients(api, context, coach, client):
    await delete_account(api, coach)

    (email,) = await deliver_emails(context, client.user.email)
    assert "Studio Alma has closed on Rondo" in email.subject


async def test_closed_studio_stays_listed_for_its_clients(api, coach, client):
    await delete_account(api, coach)

    (studio,) = await list_items(api, client, "/studios")
    assert studio["isClosed"] is True


async def test_closed_studio_sells_nothing(api, factory, coach, client):
    product = await factory.create_product(coach.studio)

    await delete_account(api, coach)

    response = await buy_product(api, client, product, await factory.create_card(client))
    assert response.json()["code"] == "product_unavailable"


async def test_closed_studio_cannot_be_joined(api, coach):
    await delete_account(api, coach)

    assert (await api.get(f"/join-codes/{coach.studio.join_code}")).status_code == 404


async def test_deletion_erases_added_clients_and_keeps_accounts(api, factory, coach, client):
    added_client = await factory.create_client(coach.studio, password_hash=None)

    await delete_account(api, coach)

    assert (await factory.reload_row(added_client.user)).email is None
    assert (await factory.reload_row(client.user)).email == client.user.email


async def test_deletion_deletes_the_studio_and_category_photos(api, factory, coach):
    category = await factory.create_category(coach.studio)
    paths = [f"/studios/{coach.studio.id}/photo", f"/categories/{category.id}/photo"]
    photo_urls = [(await put_photo(api, coach, path)).json()["photoUrl"] for path in paths]

    await delete_account(api, coach)

    assert [(await api.get(url)).status_code for url in photo_urls] == [404, 404]
