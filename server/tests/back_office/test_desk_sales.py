from rondo.models.entitlements import Entitlement
from rondo.models.purchases import Purchase


def post_sale(api, coach, client, product, amount_cents=7500):
    body = {"productId": str(product.id), "paymentKind": "cash", "amountCents": amount_cents}
    headers = coach.headers | {"Idempotency-Key": "sale"}
    return api.post(f"/clients/{client.user.id}/sales", json=body, headers=headers)


async def test_sale_is_paid_at_the_amount_that_the_coach_took(api, factory, coach, client):
    product = await factory.create_product(coach.studio)

    purchase = (await post_sale(api, coach, client, product, 7000)).json()

    assert (purchase["status"], purchase["amountCents"], purchase["receiptNumber"]) == (
        "paid",
        7000,
        "2027-0001",
    )


async def test_sale_grants_the_credits(api, factory, coach, client):
    await post_sale(api, coach, client, await factory.create_product(coach.studio))

    assert [row.credits_total for row in await factory.list_rows(Entitlement)] == [5]


async def test_replayed_sale_is_recorded_once(api, factory, coach, client):
    product = await factory.create_product(coach.studio)

    await post_sale(api, coach, client, product)
    await post_sale(api, coach, client, product)

    assert len(await factory.list_rows(Purchase)) == 1


async def test_product_of_another_studio_cannot_be_sold(api, factory, coach, client):
    product = await factory.create_product((await factory.create_coach()).studio)

    assert (await post_sale(api, coach, client, product)).status_code == 404


async def test_settling_clears_the_amount_owed(api, coach, owed_purchase):
    response = await api.post(
        f"/purchases/{owed_purchase['id']}/settle",
        json={"paymentKind": "transfer"},
        headers=coach.headers,
    )

    assert (response.json()["status"], response.json()["amountOwedCents"]) == ("paid", 0)
