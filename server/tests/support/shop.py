from rondo.models.purchases import PaymentKind, Purchase, PurchaseStatus

PACK_REQUEST = {
    "type": "pack",
    "name": "5-class pack",
    "priceCents": 7500,
    "credits": 5,
    "validityDays": 60,
}
CARD_REQUEST = {
    "kind": "card",
    "number": "4242424242424242",
    "expMonth": 8,
    "expYear": 2029,
    "cvc": "123",
}


async def create_purchase(factory, client, product=None, **overrides):
    product = product or await factory.create_product(client.studio)
    defaults = {
        **product.copy_terms(),
        "studio_id": product.studio_id,
        "membership_id": client.membership.id,
        "product_id": product.id,
        "amount_cents": product.price_cents,
        "status": PurchaseStatus.PAID,
        "payment_kind": PaymentKind.CASH,
        "created_at": factory.now,
    }
    return await factory.insert_row(Purchase, defaults, overrides)


async def buy_product(api, client, product, card):
    body = {
        "productId": str(product.id),
        "methodId": str(card.id),
        "amountCents": product.price_cents,
    }
    return await api.post("/billing/charges", json=body, headers=client.headers)


async def subscribe_with_card(api, factory, client, card):
    product = await factory.create_subscription_product(client.studio)
    body = {"productId": str(product.id), "methodId": str(card.id)}
    response = await api.post("/billing/subscriptions", json=body, headers=client.headers)
    assert response.status_code == 201, response.text
    return response.json()


async def list_items(api, actor, path, **parameters):
    response = await api.get(path, params=parameters, headers=actor.headers)
    assert response.status_code == 200, response.text
    return response.json()["items"]
