import asyncio
from dataclasses import replace

import pytest

from dev.fake_card_processor import Outcome
from rondo.models.entitlements import Entitlement
from rondo.models.products import ProductStatus
from rondo.models.purchases import Purchase
from tests.support.billing import read_json, read_refusal


async def test_card_purchase_is_charged_once_and_paid(billing, pack, card, processor):
    purchase = read_json(await billing.post_checkout(pack, card))

    assert (purchase["status"], processor.list_charged_amounts()) == ("paid", [7500])


async def test_pack_validity_starts_on_the_studio_date(billing, factory, coach, card):
    pack = await factory.create_product(coach.studio, validity_days=30)
    billing.set_date("2027-06-01", hour=0, minute=30)

    purchase = read_json(await billing.post_checkout(pack, card))

    assert (purchase["validFrom"], purchase["validUntil"]) == ("2027-06-01", "2027-07-01")


async def test_free_product_is_paid_without_a_method_or_a_charge(
    billing, factory, coach, processor
):
    product = await factory.create_product(coach.studio, price_cents=0)

    purchase = read_json(await billing.post_checkout(product))

    assert (purchase["status"], processor.list_charged_amounts()) == ("paid", [])


async def test_decline_returns_402_with_the_reason(billing, factory, client, pack):
    response = await billing.post_checkout(pack, await factory.create_card(client, Outcome.DECLINE))

    assert (response.status_code, response.json()["reason"]) == (402, "insufficient_funds")


async def test_decline_grants_nothing_and_leaves_no_debt(billing, factory, client, pack):
    await billing.post_checkout(pack, await factory.create_card(client, Outcome.DECLINE))

    (purchase,) = await factory.list_rows(Purchase)
    assert (purchase.status, purchase.owed_since) == ("failed", None)
    assert await factory.list_rows(Entitlement) == []


async def test_changed_price_is_refused(billing, pack, card):
    response = await billing.post_checkout(pack, card, amount_cents=7000)

    assert read_refusal(response) == (409, "price_changed")


async def test_concurrent_requests_with_one_key_charge_once(billing, pack, card, processor):
    responses = await asyncio.gather(
        *(billing.post_checkout(pack, card, idempotency_key="tap") for _ in range(5))
    )

    assert len({read_json(response)["id"] for response in responses}) == 1
    assert processor.list_charged_amounts() == [7500]


async def test_replayed_decline_is_declined_without_a_second_attempt(
    billing, pack, card, processor
):
    processor.force_outcome(Outcome.DECLINE)
    await billing.post_checkout(pack, card, idempotency_key="tap")
    processor.force_outcome(None)

    response = await billing.post_checkout(pack, card, idempotency_key="tap")

    assert (response.status_code, processor.list_charged_amounts()) == (402, [])


async def test_key_of_another_product_is_refused(billing, pack, plan, card):
    await billing.post_checkout(pack, card, idempotency_key="tap")

    response = await billing.post_checkout(plan, card, idempotency_key="tap")

    assert read_refusal(response) == (409, "idempotency_key_reused")


async def test_concurrent_purchases_of_an_intro_offer_charge_once(
    billing, factory, coach, card, processor
):
    offer = await factory.create_product(coach.studio, once_per_client=True)

    await asyncio.gather(*(billing.post_checkout(offer, card) for _ in range(5)))

    assert processor.list_charged_amounts() == [7500]


@pytest.mark.parametrize("status", [ProductStatus.DRAFT, ProductStatus.ARCHIVED])
async def test_unpublished_product_cannot_be_bought(billing, factory, coach, card, status):
    product = await factory.create_product(coach.studio, status=status)

    assert read_refusal(await billing.post_checkout(product, card)) == (409, "product_unavailable")


async def test_product_of_another_studio_is_not_found(billing, factory, card):
    product = await factory.create_product((await factory.create_coach()).studio)

    assert (await billing.post_checkout(product, card)).status_code == 404


async def test_card_of_another_client_is_not_found(billing, factory, coach, pack):
    other_card = await factory.create_card(await factory.create_client(coach.studio))

    assert (await billing.post_checkout(pack, other_card)).status_code == 404


async def test_subscription_cannot_be_bought_as_a_charge(billing, plan, card):
    body = {"productId": str(plan.id), "methodId": str(card.id), "amountCents": 8900}

    response = await billing.send_request("POST", "/billing/charges", body)

    assert read_refusal(response) == (409, "wrong_product_type")


async def test_card_is_refused_without_a_processor(billing, context, pack, card):
    context.adapters = replace(context.adapters, card_processor=None)

    assert read_refusal(await billing.post_checkout(pack, card)) == (409, "cards_unavailable")


async def test_first_payment_activates_the_subscription(billing):
    subscription = await billing.subscribe(min_commitment_periods=3)

    assert subscription["status"] == "active"
    assert subscription["nextBillingDate"] == "2027-02-11"
    assert subscription["commitmentEndsAt"] == "2027-04-11"


async def test_declined_first_payment_leaves_no_subscription(billing, factory, client, plan):
    await billing.post_checkout(plan, await factory.create_card(client, Outcome.DECLINE))

    assert await billing.list_items("/me/subscriptions") == []


async def test_second_subscription_to_a_product_is_refused(billing, plan, card):
    await billing.post_checkout(plan, card)

    assert read_refusal(await billing.post_checkout(plan, card)) == (409, "already_subscribed")


async def test_quote_lists_the_payments_of_the_commitment(billing, factory, coach):
    plan = await factory.create_subscription_product(coach.studio, min_commitment_periods=3)

    quote = read_json(await billing.send_request("GET", f"/billing/quote?productId={plan.id}"))

    assert [payment["dueOn"] for payment in quote["laterPayments"]] == ["2027-02-11", "2027-03-11"]
    assert (quote["commitmentEndsAt"], quote["minimumTotalCents"]) == ("2027-04-11", 26700)
