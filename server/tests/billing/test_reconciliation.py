from unittest.mock import AsyncMock, patch

import pytest

from dev.fake_card_processor import Outcome
from rondo.adapters.card_processor import ProcessorTimeoutError
from tests.support.billing import read_json, read_refusal


@pytest.fixture
async def slow_card(factory, client):
    return await factory.create_card(client, Outcome.TIME_OUT)


def drop_calls(processor, method_name):
    """The call times out without reaching the processor."""
    return patch.object(processor, method_name, AsyncMock(side_effect=ProcessorTimeoutError))


async def test_timeout_returns_a_pending_purchase_without_credits(billing, pack, slow_card):
    purchase = read_json(await billing.post_checkout(pack, slow_card))

    assert (purchase["status"], purchase["entitlementId"]) == ("pending", None)


async def test_unknown_outcome_blocks_a_second_attempt(billing, pack, slow_card, card):
    await billing.post_checkout(pack, slow_card)

    assert read_refusal(await billing.post_checkout(pack, card)) == (409, "payment_pending")


async def test_reconciliation_pays_the_purchase_after_one_minute(billing, pack, slow_card):
    await billing.post_checkout(pack, slow_card)

    await billing.run_jobs_after(minutes=1)

    (purchase,) = await billing.list_items("/me/purchases")
    assert (purchase["status"], purchase["validUntil"]) == ("paid", "2027-03-12")


async def test_reconciliation_activates_a_pending_subscription(billing):
    subscription = await billing.subscribe(Outcome.TIME_OUT)

    await billing.run_jobs_after(minutes=1)

    assert subscription["status"] == "pending"
    assert (await billing.fetch_subscription(subscription))["status"] == "active"


async def test_unreachable_processor_leaves_the_purchase_pending(
    billing, pack, slow_card, processor
):
    await billing.post_checkout(pack, slow_card)

    with drop_calls(processor, "find_charge"):
        await billing.run_jobs_after(days=3)

    assert (await billing.list_items("/me/purchases"))[0]["status"] == "pending"


async def test_recent_lost_charge_is_sent_again(billing, pack, card, processor):
    with drop_calls(processor, "create_charge"):
        await billing.post_checkout(pack, card)

    await billing.run_jobs_after(minutes=1)

    assert processor.list_charged_amounts() == [7500]


async def test_old_lost_checkout_fails_without_a_charge(billing, plan, card, processor):
    with drop_calls(processor, "create_charge"):
        await billing.post_checkout(plan, card)

    await billing.run_jobs_after(hours=2)

    assert processor.list_charged_amounts() == []
    assert await billing.list_items("/me/subscriptions") == []
    assert await billing.list_message_keys() == ["checkout_failed"]


async def test_old_lost_renewal_is_still_charged(billing, processor):
    await billing.subscribe()
    with drop_calls(processor, "create_charge"):
        await billing.run_jobs_on("2027-02-11")

    await billing.run_jobs_on("2027-02-14")

    assert processor.list_charged_amounts() == [8900, 8900]


async def test_renewal_timeout_keeps_the_subscription_active(billing, processor):
    subscription = await billing.subscribe()
    processor.force_outcome(Outcome.TIME_OUT)

    await billing.run_jobs_on("2027-02-11")

    assert (await billing.fetch_subscription(subscription))["status"] == "active"
