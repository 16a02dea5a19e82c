import pytest

from rondo.models.products import ProductStatus
from rondo.models.purchases import PurchaseStatus
from rondo.services.shop import product_changes
from tests.support.shop import PACK_REQUEST, create_purchase, list_items


async def post_product(api, coach, **overrides):
    return await api.post("/products", json=PACK_REQUEST | overrides, headers=coach.headers)


async def patch_product(api, coach, product, **changes):
    return await api.patch(f"/products/{product.id}", json=changes, headers=coach.headers)


async def test_published_product_appears_in_the_shop(api, coach, client):
    await post_product(api, coach, status="published")

    (product,) = await list_items(api, client, "/products")

    assert product.items() >= PACK_REQUEST.items()


@pytest.mark.parametrize("status", [ProductStatus.DRAFT, ProductStatus.ARCHIVED])
async def test_unpublished_product_is_hidden_from_clients(api, factory, client, status):
    product = await factory.create_product(client.studio, status=status)

    response = await api.get(f"/products/{product.id}", headers=client.headers)

    assert response.status_code == 404
    assert await list_items(api, client, "/products") == []


async def test_coach_lists_products_of_every_status(api, factory, coach):
    for status in ProductStatus:
        await factory.create_product(coach.studio, status=status)

    products = await list_items(api, coach, "/products")

    assert {product["status"] for product in products} == set(ProductStatus)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("priceCents", -1),
        ("priceCents", 10_000_001),
        ("credits", 0),
        ("credits", 201),
        ("credits", None),
        ("validityDays", 0),
        ("validityDays", 731),
        ("validityDays", None),
        ("name", " "),
        ("name", "x" * 61),
    ],
)
async def test_invalid_term_returns_a_field_error(api, coach, field_name, value):
    response = await post_product(api, coach, **{field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field_name]


async def test_subscription_requires_a_billing_period(api, coach):
    response = await post_product(api, coach, type="subscription")

    assert response.json()["fields"] == {"billingPeriod": "missing"}


async def test_single_class_has_one_credit(api, coach):
    response = await post_product(api, coach, type="single", credits=5)

    assert response.json()["credits"] == 1


async def test_pack_ignores_subscription_rules(api, coach):
    response = await post_product(api, coach, billingPeriod="month", weeklyBookingLimit=2)

    assert (response.json()["billingPeriod"], response.json()["weeklyBookingLimit"]) == (None, None)


@pytest.mark.parametrize(("price_cents", "expected"), [(0, True), (100, False)])
async def test_only_free_product_defaults_to_once_per_client(api, coach, price_cents, expected):
    response = await post_product(api, coach, priceCents=price_cents)

    assert response.json()["oncePerClient"] is expected


async def test_product_made_free_defaults_to_once_per_client(api, factory, coach):
    product = await factory.create_product(coach.studio)

    response = await patch_product(api, coach, product, priceCents=0)

    assert response.json()["oncePerClient"] is True


async def test_product_names_its_categories(api, factory, coach):
    category = await factory.create_category(coach.studio, name="Yoga")
    await factory.create_category(coach.studio, name="HIIT")

    response = await post_product(api, coach, categoryIds=[str(category.id)])

    assert [category["name"] for category in response.json()["categories"]] == ["Yoga"]


async def test_category_of_another_studio_is_refused(api, factory, coach):
    category = await factory.create_category((await factory.create_coach()).studio)

    response = await post_product(api, coach, categoryIds=[str(category.id)])

    assert response.json()["fields"] == {"categoryIds": "invalid"}


async def test_product_count_is_limited(api, coach, monkeypatch):
    monkeypatch.setattr(product_changes, "MAX_PRODUCTS_PER_STUDIO", 1)
    await post_product(api, coach)

    response = await post_product(api, coach)

    assert response.json()["code"] == "too_many_products"


@pytest.mark.parametrize("field_name", ["name", "priceCents", "status", "credits", "categoryIds"])
async def test_update_refuses_null_for_a_required_term(api, factory, coach, field_name):
    product = await factory.create_product(coach.studio)

    response = await patch_product(api, coach, product, **{field_name: None})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field_name]


async def test_price_change_leaves_past_purchases_unchanged(api, factory, coach, client):
    product = await factory.create_product(coach.studio)
    await create_purchase(factory, client, product)

    await patch_product(api, coach, product, priceCents=9900, name="Renamed")

    (purchase,) = await list_items(api, client, "/me/purchases")
    assert (purchase["productName"], purchase["amountCents"]) == ("5-class pack", 7500)


async def test_type_can_change_before_the_first_purchase(api, factory, coach):
    product = await factory.create_product(coach.studio)

    response = await patch_product(api, coach, product, type="subscription", billingPeriod="week")

    assert (response.json()["type"], response.json()["validityDays"]) == ("subscription", None)


async def test_type_is_fixed_after_the_first_purchase(api, factory, coach, client):
    product = await factory.create_product(coach.studio)
    await create_purchase(factory, client, product)

    response = await patch_product(api, coach, product, type="single")

    assert response.json()["code"] == "product_type_fixed"


async def test_product_without_purchases_can_be_deleted(api, factory, coach):
    product = await factory.create_product(coach.studio)

    await api.delete(f"/products/{product.id}", headers=coach.headers)

    assert await factory.reload_row(product) is None


async def test_purchased_product_cannot_be_deleted(api, factory, coach, client):
    product = await factory.create_product(coach.studio)
    await create_purchase(factory, client, product)

    response = await api.delete(f"/products/{product.id}", headers=coach.headers)

    assert response.json()["code"] == "product_has_purchases"


async def test_purchased_product_can_be_archived(api, factory, coach, client):
    product = await factory.create_product(coach.studio)
    await create_purchase(factory, client, product)

    response = await patch_product(api, coach, product, status="archived")

    assert response.json()["status"] == "archived"


async def test_coach_cannot_edit_another_studios_product(api, factory, coach):
    product = await factory.create_product((await factory.create_coach()).studio)

    response = await patch_product(api, coach, product, name="Renamed")

    assert response.status_code == 404


async def test_intro_offer_is_blocked_after_its_purchase(api, factory, client):
    product = await factory.create_product(client.studio, once_per_client=True)
    purchase = await create_purchase(factory, client, product)

    (listed_product,) = await list_items(api, client, "/products")

    expected_block = {"reason": "already_purchased", "subjectId": str(purchase.id)}
    assert listed_product["purchaseBlock"] == expected_block


async def test_declined_checkout_does_not_use_up_an_intro_offer(api, factory, client):
    product = await factory.create_product(client.studio, once_per_client=True)
    await create_purchase(factory, client, product, status=PurchaseStatus.FAILED)

    (listed_product,) = await list_items(api, client, "/products")

    assert listed_product["purchaseBlock"] is None
