import asyncio

import pytest

from dev.fake_card_processor import Outcome
from rondo.models.products import ProductStatus
from rondo.models.purchases import PurchaseStatus
from tests.support.shop import buy_product, create_purchase, list_items


async def buy_pack(api, factory, client, outcome):
    product = await factory.create_product(client.studio)
    await buy_product(api, client, product, await factory.create_card(client, outcome))
    (purchase,) = await list_items(api, client, "/me/purchases")
    return purchase


async def test_paid_purchase_shows_its_terms_and_receipt(api, factory, client):
    purchase = await buy_pack(api, factory, client, Outcome.SUCCEED)

    expected_fields = {
        "status": "paid",
        "paymentLabel": "Visa •••• 4242",
        "validUntil": "2027-03-12",
        "receiptNumber": "2027-0001",
        "amountOwedCents": 0,
    }
    assert purchase.items() >= expected_fields.items()


async def test_declined_purchase_shows_its_reason(api, factory, client):
    purchase = await buy_pack(api, factory, client, Outcome.DECLINE)

    assert (purchase["status"], purchase["failureReason"]) == ("failed", "insufficient_funds")


async def test_timed_out_purchase_has_an_unknown_outcome(api, factory, client):
    purchase = await buy_pack(api, factory, client, Outcome.TIME_OUT)

    assert (purchase["status"], purchase["isOutcomeUnknown"]) == ("pending", True)


async def test_unknown_outcome_blocks_the_product(api, factory, client):
    purchase = await buy_pack(api, factory, client, Outcome.TIME_OUT)

    (product,) = await list_items(api, client, "/products")

    assert product["purchaseBlock"] == {"reason": "payment_pending", "subjectId": purchase["id"]}


async def test_intro_offer_cannot_be_bought_twice(api, factory, client):
    product = await factory.create_product(client.studio, once_per_client=True)
    card = await factory.create_card(client)
    await buy_product(api, client, product, card)

    response = await buy_product(api, client, product, card)

    assert response.json()["code"] == "already_purchased"


@pytest.mark.parametrize("status", [ProductStatus.DRAFT, ProductStatus.ARCHIVED])
async def test_unpublished_product_cannot_be_bought(api, factory, client, status):
    product = await factory.create_product(client.studio, status=status)

    response = await buy_product(api, client, product, await factory.create_card(client))

    assert response.json()["code"] == "product_unavailable"


async def test_purchase_racing_a_deletion_lets_exactly_one_succeed(api, factory, coach, client):
    product = await factory.create_product(client.studio)
    card = await factory.create_card(client)

    responses = await asyncio.gather(
        buy_product(api, client, product, card),
        api.delete(f"/products/{product.id}", headers=coach.headers),
    )

    assert [response.status_code for response in responses] in ([201, 409], [404, 204])


async def test_owed_filter_omits_settled_purchases(api, factory, client):
    await create_purchase(factory, client, status=PurchaseStatus.FAILED, owed_since=factory.now)
    await buy_product(
        api, client, await factory.create_product(client.studio), await factory.create_card(client)
    )

    purchases = await list_items(api, client, "/me/purchases", isOwedOnly=True)

    assert [purchase["status"] for purchase in purchases] == ["failed"]


async def test_coach_sees_the_amount_owed(api, factory, coach, client):
    await create_purchase(factory, client, status=PurchaseStatus.FAILED, owed_since=factory.now)

    (purchase,) = await list_items(api, coach, f"/clients/{client.user.id}/purchases")

    assert purchase["amountOwedCents"] == 7500


async def test_history_is_paged_from_the_newest(api, factory, clock, client):
    older_purchase = await create_purchase(factory, client)
    clock.advance(days=1)
    newer_purchase = await create_purchase(factory, client)

    first_page = (await api.get("/me/purchases?limit=1", headers=client.headers)).json()
    next_items = await list_items(api, client, "/me/purchases", cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + next_items]
    assert listed_ids == [str(newer_purchase.id), str(older_purchase.id)]


@pytest.mark.parametrize("path_suffix", ["", "/receipts"])
async def test_another_clients_purchase_is_not_found(api, factory, client, path_suffix):
    purchase = await create_purchase(factory, await factory.create_client(client.studio))

    response = await api.get(f"/purchases/{purchase.id}{path_suffix}", headers=client.headers)

    assert response.status_code == 404
