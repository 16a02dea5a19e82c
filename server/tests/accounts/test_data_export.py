from rondo.models.base import Base
from rondo.services.accounts.data_export import EXPORTED_COLUMNS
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
    assert filled_sections == {"exportedAt", "profile", "memberships", "sessions"}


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


async def test_client_export_holds_a_withdrawal_and_its_refund(api, factory, coach, client):
    product = await factory.create_product(client.studio)
    await buy_product(api, client, product, await factory.create_card(client))
    (purchase,) = (await get_export(api, client)).json()["purchases"]
    path = f"/purchases/{purchase['id']}"
    await api.post(f"{path}/withdrawal", headers=client.headers)
    await api.post(f"{path}/refund", json={"reason": "Moved away"}, headers=coach.headers)

    export = (await get_export(api, client)).json()

    assert [row["status"] for row in export["withdrawals"]] == ["refunded"]
    assert [(row["purchaseId"], row["method"]) for row in export["refunds"]] == [
        (purchase["id"], "card")
    ]
    assert [row["reason"] for row in export["coachActions"]] == ["Moved away"]


def test_every_table_is_exported_or_listed_as_an_exception():
    exported_names = {model.__tablename__ for model in EXPORTED_COLUMNS}

    assert Base.metadata.tables.keys() - exported_names == {
        # Exported by statements of their own.
        "calendar_feeds",
        "email_opt_outs",
        # The coach's private notes and uploads.
        "client_imports",
        "client_records",
        # Secrets, queues and counters.
        "credit_expiry_notices",
        "one_time_codes",
        "queued_emails",
        "rate_limit_counters",
        "receipt_counters",
        "standing_attempts",
    }
