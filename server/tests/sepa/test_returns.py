from datetime import date

import pytest

from dev.jobs import run_due_jobs
from rondo.models.entitlements import Entitlement
from rondo.models.notifications import Notification
from rondo.models.payment_methods import PaymentMethod
from rondo.models.subscriptions import Subscription
from tests.support.sepa import SETTLEMENT_TIME


async def return_first_subscription_debit(sepa, client, code):
    await sepa.subscribe(client)
    (debit,) = await sepa.list_debits(await sepa.send_batch())
    await sepa.post_return(debit, code)


async def test_return_fails_the_purchase_and_revokes_its_credits(sepa, factory, purchase, debit):
    await sepa.post_return(debit, "AM04")

    (entitlement,) = await factory.list_rows(Entitlement)
    assert await sepa.get_purchase_status(purchase) == "failed"
    assert entitlement.revoked_at is not None


async def test_return_notifies_client_and_coach(sepa, factory, clock, coach, client, debit):
    clock.advance(hours=1)

    await sepa.post_return(debit, "AM04")

    notifications = await factory.list_rows(Notification, Notification.created_at == factory.now)
    assert {item.user_id for item in notifications} == {coach.user.id, client.user.id}


async def test_return_after_settlement_fails_the_purchase(sepa, context, clock, purchase, debit):
    clock.set_now(SETTLEMENT_TIME)
    await run_due_jobs(context)

    await sepa.post_return(debit, "MD06")

    assert await sepa.get_purchase_status(purchase) == "failed"


async def test_returned_debit_is_not_settled(sepa, context, clock, purchase, debit):
    await sepa.post_return(debit, "MS02")

    clock.set_now(SETTLEMENT_TIME)
    await run_due_jobs(context)

    assert await sepa.get_purchase_status(purchase) == "failed"


async def test_second_return_changes_nothing(sepa, debit):
    await sepa.post_return(debit, "AM04")

    assert (await sepa.post_return(debit, "AC04")).json() == {"recordedCount": 0}


async def test_batch_totals_its_returns(sepa, debit):
    await sepa.post_return(debit, None)

    (batch,) = (await sepa.fetch_json("GET", "/sepa/batches"))["items"]
    assert (batch["returnedCount"], batch["returnedCents"]) == (1, 7500)


async def test_unsent_debit_cannot_be_returned(sepa, purchase):
    (debit,) = await sepa.list_debits(await sepa.create_batch())

    assert (await sepa.post_return(debit, "AM04")).json()["code"] == "debit_not_sent"


async def test_another_studio_cannot_return_the_debit(other_sepa, debit):
    assert (await other_sepa.post_return(debit, "AM04")).status_code == 404


async def test_return_makes_the_subscription_past_due(sepa, factory, client):
    await return_first_subscription_debit(sepa, client, "AM04")

    (subscription,) = await factory.list_rows(Subscription)
    assert subscription.status == "past_due"


@pytest.mark.parametrize(
    ("code", "expected_count"), [("AM04", 1), ("MS03", 1), ("MD06", 0), ("AC04", 0), ("XX99", 0)]
)
async def test_return_code_decides_the_retry(sepa, context, clock, client, code, expected_count):
    await return_first_subscription_debit(sepa, client, code)

    clock.advance(days=3)
    await run_due_jobs(context)

    assert (await sepa.get_ready_debits())["count"] == expected_count


@pytest.mark.parametrize("code", ["AC01", "AC04", "AC06", "AG01", "MD01", "MD07"])
async def test_account_problem_disables_the_mandate(sepa, factory, debit, code):
    await sepa.post_return(debit, code)

    (method,) = await factory.list_rows(PaymentMethod)
    assert method.disabled_at is not None


@pytest.mark.parametrize("code", ["AM04", "MD06", None])
async def test_other_returns_keep_the_mandate(sepa, factory, debit, code):
    await sepa.post_return(debit, code)

    (method,) = await factory.list_rows(PaymentMethod)
    assert method.disabled_at is None


async def test_ready_debit_of_a_disabled_mandate_stays_out_of_batches(sepa, client, debit):
    await sepa.buy_pack(client)

    await sepa.post_return(debit, "AC04")

    assert (await sepa.send_request("POST", "/sepa/batches")).json()["code"] == "no_ready_debits"


async def test_ready_debit_of_a_disabled_mandate_fails(sepa, context, client, debit):
    second_purchase = await sepa.buy_pack(client)

    await sepa.post_return(debit, "AC04")
    await run_due_jobs(context)

    assert await sepa.get_purchase_status(second_purchase) == "failed"


@pytest.mark.parametrize(
    ("days_until_payment", "expected_valid_until"),
    [(10, date(2027, 1, 25)), (20, date(2027, 2, 10))],
)
async def test_paying_restores_the_days_of_a_pack_that_expired_while_revoked(
    sepa, factory, clock, client, days_until_payment, expected_valid_until
):
    purchase = await sepa.buy_pack(client, validity_days=14)
    (debit,) = await sepa.list_debits(await sepa.send_batch())
    clock.advance(days=4)
    await sepa.post_return(debit, "MS02")
    clock.advance(days=days_until_payment - 4)

    body = {"paymentKind": "cash"}
    await sepa.fetch_json("POST", f"/purchases/{purchase['id']}/settle", json=body)

    (entitlement,) = await factory.list_rows(Entitlement)
    assert entitlement.valid_until == expected_valid_until
