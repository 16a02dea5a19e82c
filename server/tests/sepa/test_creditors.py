import pytest

from tests.support.sepa import CREDITOR, SWISS_ACCOUNT


async def test_new_studio_has_no_creditor(new_studio):
    assert (await new_studio.fetch_json("GET", "/sepa/creditor"))["creditor"] is None


async def test_creditor_iban_is_masked(sepa):
    response = await sepa.send_request("GET", "/sepa/creditor")

    assert response.json()["creditor"]["maskedIban"] == "FR14 •••• 2606"
    assert CREDITOR["iban"] not in response.text


@pytest.mark.parametrize(
    "identifier", ["DE98ZZZ09999999999", "DE98ABC09999999999", "fr72 zzz 123456"]
)
async def test_valid_creditor_identifier_is_accepted(new_studio, identifier):
    assert (await new_studio.save_creditor(identifier=identifier)).status_code == 200


async def test_creditor_identifier_with_bad_checksum_is_refused(new_studio):
    response = await new_studio.save_creditor(identifier="DE97ZZZ09999999999")

    assert response.json()["fields"] == {"identifier": "creditor_identifier_checksum"}


async def test_first_setup_requires_an_iban(new_studio):
    assert (await new_studio.save_creditor(iban=None)).json()["fields"] == {"iban": "missing"}


async def test_edit_without_iban_keeps_the_stored_one(sepa):
    creditor = (await sepa.save_creditor(iban=None, city="Lyon")).json()["creditor"]

    assert (creditor["city"], creditor["maskedIban"]) == ("Lyon", "FR14 •••• 2606")


async def test_creditor_outside_the_eea_requires_a_bic(new_studio):
    response = await new_studio.save_creditor(iban=SWISS_ACCOUNT["iban"])

    assert response.json()["fields"] == {"bic": "missing"}


async def test_identifier_is_locked_by_the_first_mandate(sepa, client):
    await sepa.create_mandate(client)

    response = await sepa.save_creditor(identifier="DE98ZZZ09999999999")

    assert response.json()["code"] == "creditor_identifier_locked"


async def test_client_cannot_read_the_creditor(sepa, client):
    assert (await sepa.send_request("GET", "/sepa/creditor", client)).status_code == 403


async def test_countries_are_named_in_the_requested_language(new_studio):
    countries = (await new_studio.fetch_json("GET", "/sepa/countries?locale=de"))["items"]

    assert {"code": "AT", "name": "Österreich"} in countries
