import asyncio
from dataclasses import replace
from datetime import UTC, datetime

import pytest

from rondo.models.payment_methods import PaymentMethod, PaymentMethodKind
from rondo.models.subscriptions import Subscription
from rondo.services.shop import method_changes
from rondo.services.shop.payment_methods import erase_payment_methods
from tests.support.shop import CARD_REQUEST, buy_product, list_items, subscribe_with_card


async def post_card(api, client, headers=None, **overrides):
    return await api.post(
        "/billing/methods", json=CARD_REQUEST | overrides, headers=client.headers | (headers or {})
    )


async def delete_method(api, client, method, replacement=None):
    parameters = {"replacementId": str(replacement.id)} if replacement else {}
    return await api.delete(
        f"/billing/methods/{method.id}", params=parameters, headers=client.headers
    )


async def list_default_ids(factory):
    return [row.id for row in await factory.list_rows(PaymentMethod, PaymentMethod.is_default)]


async def create_foreign_mandate(factory, client):
    studio = (await factory.create_coach()).studio
    return await factory.create_card(client, kind=PaymentMethodKind.SEPA, studio_id=studio.id)


async def test_first_card_is_saved_as_the_default(api, client):
    await post_card(api, client, number="4242 4242 4242 4242", expYear=29)

    (method,) = await list_items(api, client, "/billing/methods")

    expected_fields = {"label": "Visa", "last4": "4242", "expYear": 2029, "isDefault": True}
    assert method.items() >= expected_fields.items()


async def test_card_number_is_not_stored(api, factory, client):
    await post_card(api, client)

    (method,) = await factory.list_rows(PaymentMethod)

    assert CARD_REQUEST["number"] not in str(vars(method))


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"number": "4242424242424241"}, {"number": "card_number_invalid"}),
        ({"number": "4111111111111111"}, {"number": "card_rejected"}),
        ({"expMonth": 12, "expYear": 2026}, {"expYear": "card_expired"}),
    ],
)
async def test_unusable_card_returns_a_field_error(api, client, overrides, expected_fields):
    response = await post_card(api, client, **overrides)

    assert response.json()["fields"] == expected_fields
    assert (CARD_REQUEST | overrides)["number"] not in response.text


async def test_replayed_request_saves_one_card(api, factory, client):
    await asyncio.gather(*(post_card(api, client, {"Idempotency-Key": "key"}) for _ in range(3)))

    assert len(await factory.list_rows(PaymentMethod)) == 1


async def test_concurrent_cards_leave_one_default(api, factory, client):
    responses = await asyncio.gather(*(post_card(api, client) for _ in range(5)))

    assert {response.status_code for response in responses} == {201}
    assert len(await list_default_ids(factory)) == 1


async def test_card_submissions_are_rate_limited(api, context, client):
    context.settings.rate_limit_multiplier = 1
    for _ in range(method_changes.MAX_CARD_SUBMISSIONS_PER_HOUR):
        await post_card(api, client, number="4111111111111111")

    response = await post_card(api, client)

    assert response.status_code == 429


async def test_method_count_is_limited(api, factory, client):
    for _ in range(method_changes.MAX_METHODS_PER_CLIENT):
        await factory.create_card(client)

    response = await post_card(api, client)

    assert response.json()["code"] == "too_many_payment_methods"


async def test_no_kind_is_offered_without_processor_and_creditor(api, context, client):
    context.adapters = replace(context.adapters, card_processor=None)

    response = await api.get("/billing/methods", headers=client.headers)

    assert response.json()["offeredKinds"] == []


async def test_card_is_refused_without_a_processor(api, context, client):
    context.adapters = replace(context.adapters, card_processor=None)

    response = await post_card(api, client)

    assert response.json()["code"] == "cards_unavailable"


@pytest.mark.parametrize(("utc_hour", "expected"), [(22, False), (23, True)])
async def test_card_expires_at_the_studios_month_end(
    api, factory, clock, client, utc_hour, expected
):
    await factory.create_card(client, exp_month=1, exp_year=2027)
    clock.set_now(datetime(2027, 1, 31, utc_hour, 30, tzinfo=UTC))

    (method,) = await list_items(api, client, "/billing/methods")

    assert method["isExpired"] is expected


async def test_expired_card_cannot_pay(api, factory, client):
    card = await factory.create_card(client, exp_year=2026)

    response = await buy_product(api, client, await factory.create_product(client.studio), card)

    assert response.json()["code"] == "payment_method_expired"


async def test_new_card_replaces_an_expired_default(api, factory, client):
    await factory.create_card(client, exp_year=2026, is_default=True)

    response = await post_card(api, client)

    assert response.json()["isDefault"] is True


async def test_mandate_of_another_studio_is_not_listed(api, factory, client):
    await create_foreign_mandate(factory, client)

    assert await list_items(api, client, "/billing/methods") == []


async def test_setting_the_default_unsets_the_previous_one(api, factory, client):
    await factory.create_card(client, is_default=True)
    card = await factory.create_card(client)

    await api.post(f"/billing/methods/{card.id}/default", headers=client.headers)

    assert await list_default_ids(factory) == [card.id]


async def test_disabled_method_cannot_become_the_default(api, factory, client):
    card = await factory.create_card(client, disabled_at=factory.now)

    response = await api.post(f"/billing/methods/{card.id}/default", headers=client.headers)

    assert response.json()["code"] == "payment_method_disabled"


async def test_removing_the_default_promotes_a_chargeable_method(api, factory, clock, client):
    default_card = await factory.create_card(client, is_default=True)
    valid_card = await factory.create_card(client)
    clock.advance(minutes=1)
    await factory.create_card(client, exp_year=2026)

    await delete_method(api, client, default_card)

    assert await list_default_ids(factory) == [valid_card.id]


async def test_removing_a_subscriptions_method_requires_a_replacement(api, factory, client):
    card = await factory.create_card(client)
    await subscribe_with_card(api, factory, client, card)

    response = await delete_method(api, client, card)

    assert response.json()["code"] == "replacement_required"


async def test_replacement_takes_over_the_subscription(api, factory, client):
    card, replacement = await factory.create_card(client), await factory.create_card(client)
    await subscribe_with_card(api, factory, client, card)

    await delete_method(api, client, card, replacement)

    (method,) = await list_items(api, client, "/billing/methods")
    assert (method["id"], method["subscriptionNames"]) == (str(replacement.id), ["Unlimited"])


async def test_mandate_of_another_studio_cannot_replace_a_card(api, factory, client):
    card = await factory.create_card(client)
    await subscribe_with_card(api, factory, client, card)

    response = await delete_method(api, client, card, await create_foreign_mandate(factory, client))

    (subscription,) = await factory.list_rows(Subscription)
    assert response.json()["code"] == "replacement_other_studio"
    assert subscription.payment_method_id == card.id


async def test_another_clients_method_cannot_be_removed(api, factory, client):
    card = await factory.create_card(await factory.create_client(client.studio))

    response = await delete_method(api, client, card)

    assert response.status_code == 404


async def test_erasure_blanks_the_card(context, factory, client):
    card = await factory.create_card(client)

    async with context.begin_transaction() as transaction:
        await erase_payment_methods(transaction, client.user.id)

    erased_card = await factory.reload_row(card)
    assert (erased_card.provider_token, erased_card.last4, erased_card.exp_year) == ("", "", None)
