from tests.support.accounts import IBAN, book_event, sign_mandate
from tests.support.shop import buy_product


async def get_export(api, actor):
    response = await api.get("/me/export", headers=actor.headers)
    assert response.status_code == 200, response.text
    return response


async def test_client_export_holds_the_profile_bookings_and_receipts(api, factory, client):
    await book_event(api, factory, client)
    product = await factory.create_product(client.studio)
    await buy_product(api, client, product, await factory.create_card(client))

    export = (await get_export(api, client)).json()

    assert export["profile"]["email"] == client.user.email
    assert [booking["title"] for booking in export["bookings"]] == ["Vinyasa Flow"]
    assert [receipt["amountCents"] for receipt in export["receipts"]] == [7500]


async def test_client_export_holds_nothing_of_another_client(api, factory, coach, client):
    other_client = await factory.create_client(coach.studio)
    await book_event(api, factory, other_client)
    await sign_mandate(api, coach, other_client)
    product = await factory.create_product(coach.studio)
    await buy_product(api, other_client, product, await factory.create_card(other_client))

    export = (await get_export(api, client)).json()

    filled_sections = {name for name, section in export.items() if section}
    assert filled_sections == {"exportedAt", "profile", "memberships"}


async def test_export_holds_no_secret(api, factory, coach, client):
    card = await factory.create_card(client)
    await sign_mandate(api, coach, client)

    text = (await get_export(api, client)).text

    secrets = [client.user.password_hash, card.provider_token, IBAN]
    assert [secret for secret in secrets if secret in text] == []


async def test_coach_export_holds_only_the_own_studio(api, factory, coach):
    await factory.create_event(coach.studio, title="Core Pilates")
    await factory.create_event((await factory.create_coach()).studio)

    export = (await get_export(api, coach)).json()

    assert [event["title"] for event in export["classes"]] == ["Core Pilates"]
