import pytest

from rondo.models.purchases import PaymentAttempt, Purchase
from tests.support.billing import read_json, read_refusal
from tests.support.sepa import SepaDriver


@pytest.fixture
async def sepa(api, factory, coach):
    driver = SepaDriver(api, factory, coach)
    await driver.save_creditor()
    return driver


async def return_next_debit(sepa, code):
    (debit,) = await sepa.list_debits(await sepa.send_batch())
    read_json(await sepa.post_return(debit, code))


async def test_pending_subscription_is_bookable(billing, sepa, client):
    subscription = await sepa.subscribe(client)

    response = await billing.post_booking("2027-01-12")

    assert (subscription["status"], response.status_code) == ("pending", 201)


async def test_paid_first_debit_activates_the_subscription(billing, sepa, client):
    subscription = await sepa.subscribe(client)
    await sepa.send_batch()

    await billing.run_jobs_on("2027-01-21")

    assert (await billing.fetch_subscription(subscription))["status"] == "active"


async def test_pending_retry_blocks_further_retries_and_expiry(billing, sepa, client, factory):
    subscription = await sepa.subscribe(client)
    await return_next_debit(sepa, "AM04")

    await billing.run_jobs_on("2027-01-12", "2027-01-14", "2027-01-25")

    assert len(await factory.list_rows(PaymentAttempt)) == 2
    assert (await billing.fetch_subscription(subscription))["status"] == "past_due"


async def test_return_without_retry_expires_the_subscription_after_7_days(billing, sepa, client):
    subscription = await sepa.subscribe(client)
    await return_next_debit(sepa, "MD06")

    await billing.run_jobs_on("2027-01-12", "2027-01-18")

    subscription = await billing.fetch_subscription(subscription)
    assert (subscription["status"], subscription["endsOn"]) == ("expired", "2027-01-18")
    assert len(await billing.list_attempt_dates()) == 1


async def test_paying_a_returned_pack_restores_its_credits(billing, sepa, client, card):
    purchase = await sepa.buy_pack(client)
    await return_next_debit(sepa, "MD06")
    refusal = read_refusal(await billing.post_booking("2027-01-12"))

    path = f"/billing/purchases/{purchase['id']}/pay"
    read_json(await billing.send_request("POST", path, {"methodId": str(card.id)}))

    assert refusal == (409, "payment_overdue")
    assert (await billing.post_booking("2027-01-12")).status_code == 201


async def test_card_replaces_an_unsent_retry(billing, sepa, client, card, factory):
    subscription = await sepa.subscribe(client)
    await return_next_debit(sepa, "AM04")
    await billing.run_jobs_on("2027-01-12")

    read_json(await billing.post_action(subscription, "pay", {"methodId": str(card.id)}))

    assert [purchase.status for purchase in await factory.list_rows(Purchase)] == ["paid"]
    assert (await sepa.get_ready_debits())["count"] == 0


async def test_card_is_refused_while_the_bank_has_the_retry(billing, sepa, client, card):
    subscription = await sepa.subscribe(client)
    await return_next_debit(sepa, "AM04")
    await billing.run_jobs_on("2027-01-12")
    await sepa.send_batch()

    response = await billing.post_action(subscription, "pay", {"methodId": str(card.id)})

    assert read_refusal(response) == (409, "debit_pending")
