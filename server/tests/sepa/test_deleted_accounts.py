import pytest

from dev.jobs import run_due_jobs
from rondo.models.sepa import SepaCreditor
from tests.support.accounts import delete_account


@pytest.fixture
async def released_purchase(sepa, api, client, purchase):
    """Its debit was in a batch when the client left, and that batch is now discarded."""
    batch = await sepa.create_batch()
    await delete_account(api, client)
    await sepa.change_batch(batch, "discard")
    return purchase


async def test_released_debit_of_a_deleted_client_is_not_collected(sepa, released_purchase):
    assert (await sepa.get_ready_debits())["count"] == 0


async def test_deleted_client_owes_nothing_for_unused_credits(sepa, context, released_purchase):
    await run_due_jobs(context)

    purchase = await sepa.fetch_json("GET", f"/purchases/{released_purchase['id']}")
    assert (purchase["status"], purchase["amountOwedCents"]) == ("failed", 0)


async def test_closed_studio_takes_no_mandate(sepa, api, coach, client):
    await delete_account(api, coach)

    assert (await sepa.post_mandate(client)).json()["code"] == "sepa_not_offered"


async def test_deleting_the_coach_erases_the_bank_account(sepa, api, factory, coach):
    await delete_account(api, coach)

    assert await factory.list_rows(SepaCreditor) == []
