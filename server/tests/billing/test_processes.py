import json
import signal

import pytest

from rondo.models.entitlements import Entitlement
from rondo.models.purchases import Purchase
from tests.support.billing import build_paris_time
from tests.support.processes import (
    enqueue_job_scan,
    load_process_stand_ins,
    run_python,
    run_worker_process,
    wait_until,
)


@pytest.fixture
def run_until_crash(database_url, tmp_path, clock):
    async def run_process(*arguments):
        now = clock.get_now().isoformat()
        module = ["-m", "tests.support.crashing_process", database_url, str(tmp_path), now]
        async with run_python([*module, *arguments]) as process:
            assert await process.wait() == -signal.SIGKILL

    return run_process


@pytest.fixture
def worker_stand_ins(database_url):
    stand_ins = load_process_stand_ins(database_url)
    original_time = stand_ins.clock.get_now()
    yield stand_ins
    stand_ins.clock.set_now(original_time)


async def test_celery_worker_renews_a_due_subscription(
    billing, factory, database_url, worker_stand_ins
):
    await billing.subscribe(price_cents=4321)
    worker_stand_ins.clock.set_now(build_paris_time("2027-02-11"))
    is_paid_renewal = (Purchase.period_index == 1) & (Purchase.status == "paid")

    async with run_worker_process(database_url):
        enqueue_job_scan(database_url, "renew_subscriptions")
        await wait_until(lambda: factory.list_rows(Purchase, is_paid_renewal))

    assert worker_stand_ins.card_processor.list_charged_amounts().count(4321) == 1


async def test_checkout_killed_before_the_commit_ends_with_one_charge(
    billing, factory, client, pack, card, processor, run_until_crash
):
    body = {"productId": str(pack.id), "methodId": str(card.id), "amountCents": 7500}
    await run_until_crash(client.token, json.dumps(body))

    await billing.run_jobs_after(minutes=1)

    assert processor.list_charged_amounts() == [7500]
    assert [purchase.status for purchase in await factory.list_rows(Purchase)] == ["paid"]
    assert len(await factory.list_rows(Entitlement)) == 1


async def test_renewal_killed_before_the_commit_ends_with_one_charge(
    billing, factory, processor, run_until_crash
):
    await billing.subscribe()
    billing.set_date("2027-02-11")
    await run_until_crash()

    await billing.run_jobs_after(minutes=1)

    assert processor.list_charged_amounts() == [8900, 8900]
    assert [purchase.status for purchase in await factory.list_rows(Purchase)] == ["paid", "paid"]
