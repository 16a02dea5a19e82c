from datetime import UTC, datetime

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from dev.jobs import run_due_jobs
from rondo.models.payment_methods import PaymentMethod
from rondo.models.sepa import SepaMandate
from rondo.models.users import Locale
from rondo.services.sepa.key_rotation import reencrypt_ibans
from tests.support.sepa import CREDITOR, MANDATE, SWISS_ACCOUNT, find_texts


async def get_mandate(sepa, client, method):
    return await sepa.fetch_json("GET", f"/sepa/mandates/{method['id']}", client)


@pytest.mark.parametrize(
    ("iban", "expected_code"),
    [
        ("DE89370400440532013001", "iban_checksum"),
        ("DE8937040044053201300", "iban_length"),
        ("TR330006100519786457841326", "iban_country"),
        ("12345", "iban_format"),
    ],
)
async def test_bad_iban_is_refused_and_nothing_is_saved(sepa, factory, client, iban, expected_code):
    response = await sepa.post_mandate(client, iban=iban)

    assert response.json()["fields"] == {"iban": expected_code}
    assert await factory.list_rows(PaymentMethod) == []


async def test_iban_is_checked_before_the_studio_setup(new_studio, client):
    response = await new_studio.post_mandate(client, iban="DE89370400440532013001")

    assert response.status_code == 422


@pytest.mark.parametrize(
    "iban", ["de89 3704 0044 0532 0130 00", "IBAN: DE89\u00a03704-0044-0532-0130-00\n"]
)
async def test_pasted_iban_is_accepted(sepa, client, iban):
    assert (await sepa.create_mandate(client, iban=iban))["last4"] == "3000"


async def test_mandate_requires_consent(sepa, client):
    response = await sepa.post_mandate(client, mandateAccepted=False)

    assert response.json()["fields"] == {"mandateAccepted": "mandate_not_accepted"}


async def test_mandate_is_refused_before_the_studio_setup(new_studio, client):
    assert (await new_studio.post_mandate(client)).json()["code"] == "sepa_not_offered"


async def test_debtor_outside_the_eea_needs_a_bic_and_an_address(sepa, client):
    response = await sepa.post_mandate(client, iban=SWISS_ACCOUNT["iban"])

    assert set(response.json()["fields"]) == {"bic", "street", "postalCode", "city", "country"}


async def test_repeated_request_returns_the_same_method(sepa, client):
    first_method = await sepa.create_mandate(client)

    assert (await sepa.create_mandate(client))["id"] == first_method["id"]


async def test_iban_is_encrypted_at_rest(sepa, factory, client):
    await sepa.create_mandate(client)

    rows = [*await factory.list_rows(SepaMandate), *await factory.list_rows(PaymentMethod)]

    assert MANDATE["iban"] not in str([vars(row) for row in rows])


async def test_mandate_keeps_the_text_that_was_accepted(sepa, client):
    offer = await sepa.fetch_json("GET", "/sepa/mandate-offer", client)
    method = await sepa.create_mandate(client)

    await sepa.save_creditor(name="Another Name")

    assert (await get_mandate(sepa, client, method))["text"] == offer["text"]


async def test_mandate_text_is_in_the_language_of_the_client(sepa, factory, coach):
    client = await factory.create_client(coach.studio, locale=Locale.DE)

    offer = await sepa.fetch_json("GET", "/sepa/mandate-offer", client)

    assert offer["text"].startswith(f"Ich ermächtige {CREDITOR['name']}")


async def test_mandate_is_hidden_from_other_clients_and_coaches(sepa, other_sepa, factory, client):
    path = f"/sepa/mandates/{(await sepa.create_mandate(client))['id']}"
    strangers = [await factory.create_client(client.studio), other_sepa.coach]

    responses = [await sepa.send_request("GET", path, stranger) for stranger in strangers]

    assert [response.status_code for response in responses] == [404, 404]


async def test_mandate_lapses_after_36_unused_months(sepa, factory, context, clock, client):
    await sepa.create_mandate(client)

    clock.set_now(datetime(2030, 1, 11, 8, tzinfo=UTC))
    await run_due_jobs(context)

    (method,) = await factory.list_rows(PaymentMethod)
    assert method.disabled_at is not None


async def test_collection_postpones_the_lapse(factory, context, clock, sent_batch):
    clock.set_now(datetime(2030, 1, 12, 8, tzinfo=UTC))
    await run_due_jobs(context)

    (method,) = await factory.list_rows(PaymentMethod)
    assert method.disabled_at is None


async def test_old_key_can_be_removed_after_reencryption(sepa, context, sent_batch):
    settings = context.settings
    old_key, new_key = settings.iban_encryption_keys.get_secret_value(), Fernet.generate_key()
    settings.iban_encryption_keys = SecretStr(f"{new_key.decode()}, {old_key}")

    await reencrypt_ibans(context.engine, settings)
    settings.iban_encryption_keys = SecretStr(new_key.decode())

    document = await sepa.download_document(sent_batch)
    assert find_texts(document, "IBAN") == [CREDITOR["iban"], MANDATE["iban"]]
