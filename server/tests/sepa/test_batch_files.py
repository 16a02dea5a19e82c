import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from lxml import etree

from rondo.services.sepa.pain008 import to_sepa_text
from tests.support.sepa import (
    SWISS_ACCOUNT,
    find_texts,
    read_conformance_file,
    requires_conformance_files,
)

SEPA_TEXT = re.compile(r"[a-zA-Z0-9/\-?:().,'+ ]+")


@pytest.fixture
async def batch(sepa, factory, coach, client):
    method = await sepa.create_mandate(client, holderName="Zoë O'Brien & Søn")
    await sepa.buy_pack(client, method, name="10 séances <été> 🧘", price_cents=1999)
    swiss_client = await factory.create_client(coach.studio)
    swiss_method = await sepa.create_mandate(swiss_client, holderName="Щ" * 70, **SWISS_ACCOUNT)
    await sepa.buy_pack(swiss_client, swiss_method, name="北京" * 30, price_cents=5)
    return await sepa.create_batch()


@pytest.fixture
async def document(sepa, batch):
    return await sepa.download_document(batch)


@requires_conformance_files
async def test_file_validates_against_the_schema(document):
    schema = etree.XMLSchema(etree.fromstring(read_conformance_file("pain.008.001.08.xsd")))

    assert schema.validate(document), schema.error_log


async def test_file_uses_only_the_sepa_character_set(document):
    texts = [element.text for element in document.iter() if len(element) == 0]

    assert [text for text in texts if not SEPA_TEXT.fullmatch(text)] == []


async def test_names_are_transliterated(document):
    assert "Zoe O'Brien + Son" in find_texts(document, "Dbtr/Nm")


async def test_control_sums_equal_the_amounts(document):
    assert sorted(find_texts(document, "InstdAmt")) == ["0.05", "19.99"]
    assert find_texts(document, "CtrlSum") == ["20.04", "20.04"]


async def test_first_debit_is_a_recurring_core_debit(document):
    assert find_texts(document, "LclInstrm/Cd") + find_texts(document, "SeqTp") == ["CORE", "RCUR"]


async def test_debtor_outside_the_eea_has_a_bic_and_an_address(document):
    assert find_texts(document, "DbtrAgt/FinInstnId/BICFI") == ["UBSWCHZH80A"]
    assert find_texts(document, "Dbtr/PstlAdr/TwnNm") == ["Zurich"]


async def test_references_are_unique_and_have_no_slash(document):
    references = find_texts(document, "MndtId") + find_texts(document, "EndToEndId")

    assert len({text for text in references if re.fullmatch(r"[A-Z0-9-]{1,35}", text)}) == 4


async def test_sent_file_downloads_again_unchanged(sepa, clock, batch):
    first_content = (await sepa.request_file(batch)).content
    await sepa.change_batch(batch, "mark-sent")

    clock.advance(days=5)

    assert (await sepa.request_file(batch)).content == first_content


@settings(derandomize=True, max_examples=200, deadline=None)
@given(st.text())
def test_any_text_becomes_valid_sepa_text(text):
    sepa_text = to_sepa_text(text, 70)

    assert SEPA_TEXT.fullmatch(sepa_text)
    assert len(sepa_text) <= 70
