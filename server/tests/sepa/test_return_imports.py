import pytest

from dev.jobs import run_due_jobs
from rondo.models.sepa import SepaMandate
from rondo.services.sepa.return_previews import MAX_BANK_FILE_BYTES
from tests.support.sepa import (
    SETTLEMENT_TIME,
    build_file_rejection,
    build_return,
    build_statement,
    read_conformance_file,
    requires_conformance_files,
)


@pytest.fixture
async def mandate_reference(factory, purchase):
    (mandate,) = await factory.list_rows(SepaMandate)
    return mandate.reference


async def list_matched_ids(sepa, content):
    return [match["debit"]["id"] for match in (await sepa.preview_file(content))["matches"]]


async def list_mismatch_causes(sepa, content):
    preview = await sepa.preview_file(content)
    assert preview["matches"] == preview["rejectedBatches"] == []
    return [entry["cause"] for entry in preview["unmatched"]]


async def test_preview_changes_nothing(sepa, purchase, debit):
    await sepa.preview_file(build_statement(build_return(debit["reference"])))

    assert await sepa.get_purchase_status(purchase) == "pending"


async def test_return_matches_by_its_reference(sepa, debit):
    content = build_statement(build_return(debit["reference"]))

    assert await list_matched_ids(sepa, content) == [debit["id"]]


async def test_return_matches_by_the_reference_in_its_text(sepa, debit):
    content = build_statement(build_return(text=f"RETOURE 5-class pack {debit['reference']}"))

    assert await list_matched_ids(sepa, content) == [debit["id"]]


async def test_return_with_a_fee_matches_by_its_mandate(sepa, mandate_reference, debit):
    content = build_statement(build_return(mandate=mandate_reference), amount="78.00")

    assert await list_matched_ids(sepa, content) == [debit["id"]]


async def test_return_by_mandate_leaves_out_an_earlier_month(
    sepa, clock, client, mandate_reference, sent_batch
):
    clock.advance(days=28)
    await sepa.buy_pack(client)
    (later_debit,) = await sepa.list_debits(await sepa.send_batch())

    content = build_statement(build_return(mandate=mandate_reference), booked_on="2027-02-12")

    assert await list_matched_ids(sepa, content) == [later_debit["id"]]


async def test_two_plausible_debits_are_ambiguous(sepa, client, mandate_reference):
    await sepa.buy_pack(client)
    await sepa.send_batch()

    content = build_statement(build_return(mandate=mandate_reference))

    assert await list_mismatch_causes(sepa, content) == ["ambiguous"]


async def test_unknown_reference_does_not_fall_back_on_the_mandate(sepa, mandate_reference, debit):
    content = build_statement(build_return("INVOICE-17", mandate=mandate_reference))

    assert await list_mismatch_causes(sepa, content) == ["not_found"]


async def test_smaller_amount_is_not_matched(sepa, debit):
    content = build_statement(build_return(debit["reference"]), amount="3.00")

    assert await list_mismatch_causes(sepa, content) == ["details_differ"]


async def test_pending_entry_is_not_matched(sepa, debit):
    content = build_statement(build_return(debit["reference"]), status="PDNG")

    assert await list_mismatch_causes(sepa, content) == ["not_booked"]


async def test_return_of_an_unsent_batch_is_not_matched(sepa, purchase):
    (debit,) = await sepa.list_debits(await sepa.create_batch())

    content = build_statement(build_return(debit["reference"]))

    assert await list_mismatch_causes(sepa, content) == ["batch_not_sent"]


async def test_debit_of_another_studio_is_not_matched(other_sepa, debit):
    content = build_statement(build_return(debit["reference"]))

    assert await list_mismatch_causes(other_sepa, content) == ["not_found"]


async def test_second_import_does_not_return_the_retry(
    sepa, context, clock, mandate_reference, debit
):
    content = build_statement(build_return(mandate=mandate_reference))
    clock.advance(days=4)
    await sepa.import_file(content)
    clock.advance(days=1)
    await run_due_jobs(context)
    await sepa.send_batch()

    preview = await sepa.preview_file(content)

    assert (preview["matches"], preview["alreadyRecordedCount"]) == ([], 1)


async def test_rejected_file_makes_its_debits_ready_again(sepa, sent_batch):
    await sepa.import_file(build_file_rejection(sent_batch, "FF01"))

    assert (await sepa.get_ready_debits())["count"] == 1


async def test_second_import_of_a_rejection_leaves_the_new_batch(sepa, sent_batch):
    content = build_file_rejection(sent_batch, "FF01")
    await sepa.import_file(content)
    await sepa.send_batch()

    await sepa.import_file(content)

    assert (await sepa.get_ready_debits())["count"] == 0


async def test_rejection_after_settlement_fails_the_purchases(
    sepa, context, clock, purchase, sent_batch
):
    clock.set_now(SETTLEMENT_TIME)
    await run_due_jobs(context)

    await sepa.import_file(build_file_rejection(sent_batch, "FF01"))

    assert await sepa.get_purchase_status(purchase) == "failed"


async def test_rejection_of_a_duplicate_upload_changes_nothing(sepa, sent_batch):
    content = build_file_rejection(sent_batch, "DU01")

    assert await list_mismatch_causes(sepa, content) == ["duplicate_file"]


async def test_own_batch_file_is_refused_by_name(sepa, sent_batch):
    response = await sepa.upload_file((await sepa.request_file(sent_batch)).content)

    assert response.json()["code"] == "bank_file_is_batch"


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
async def test_file_above_20_mb_is_refused(sepa, excess_bytes):
    response = await sepa.upload_file(b" " * (MAX_BANK_FILE_BYTES + excess_bytes))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@requires_conformance_files
async def test_public_group_rejection_is_unmatched(sepa, sent_batch):
    content = read_conformance_file("pain002_v03_group_reject.xml")

    assert await list_mismatch_causes(sepa, content) == ["not_found"]
