import pytest

from dev.jobs import run_due_jobs


@pytest.fixture
def buy_pack(api, factory, coach, client):
    async def buy_with_card(**product_overrides):
        product = await factory.create_product(coach.studio, **product_overrides)
        card = await factory.create_card(client)
        body = {
            "productId": str(product.id),
            "methodId": str(card.id),
            "amountCents": product.price_cents,
        }
        return (await api.post("/billing/charges", json=body, headers=client.headers)).json()

    return buy_with_card


@pytest.fixture
def subscribe(api, factory, coach, client):
    async def subscribe_with_card(outcome="succeed", **product_overrides):
        product = await factory.create_subscription_product(coach.studio, **product_overrides)
        card = await factory.create_card(client, outcome)
        body = {"productId": str(product.id), "methodId": str(card.id)}
        return (await api.post("/billing/subscriptions", json=body, headers=client.headers)).json()

    return subscribe_with_card


@pytest.fixture
async def owed_purchase(api, client, clock, context, subscribe):
    await subscribe("fail_renewal")
    clock.advance(days=31)
    await run_due_jobs(context)
    return (await api.get("/me/purchases", headers=client.headers)).json()["items"][0]


@pytest.fixture
def refund(api, coach):
    def post_refund(purchase_id, **body):
        return api.post(
            f"/purchases/{purchase_id}/refund",
            json={"reason": "Injury", **body},
            headers=coach.headers,
        )

    return post_refund
