"""A Celery worker renews subscriptions while a part of the system fails."""

import asyncio
from datetime import timedelta

import pytest

from rondo.models.purchases import Purchase, PurchaseStatus
from rondo.services.consistency import find_violations
from rondo.worker import create_worker
from tests.support.billing import BillingDriver
from tests.support.processes import run_worker_process, wait_until

# More than one task holds, so that some renewals are still in Redis at the fault.
SUBSCRIPTION_COUNT = 30
SCAN_INTERVAL_SECONDS = 1


class RenewalRun:
    def __init__(self, factory):
        self.factory = factory
        self.context = factory.context
        self.database_url = self.context.settings.database_url

    def enqueue_scans(self):
        """Does what beat does, on a new connection."""
        with create_worker(self.context.settings, self.context.adapters) as celery:
            for job_name in ("renew_subscriptions", "reconcile_attempts"):
                celery.send_task("enqueue_due_ids", args=[job_name])

    def advance_clock(self, **duration):
        clock = self.context.adapters.clock
        clock.set_now(clock.get_now() + timedelta(**duration))

    async def count_paid_renewals(self):
        conditions = Purchase.period_index == 1, Purchase.status == PurchaseStatus.PAID
        return len(await self.factory.list_rows(Purchase, *conditions))

    async def start_renewals(self):
        self.advance_clock(days=32)
        self.enqueue_scans()
        await wait_until(self.count_paid_renewals)

    async def run_next_scans(self):
        """Returns whether every renewal is paid."""
        self.advance_clock(minutes=2)
        self.enqueue_scans()
        await asyncio.sleep(SCAN_INTERVAL_SECONDS)
        return await self.count_paid_renewals() == SUBSCRIPTION_COUNT

    async def check_each_is_charged_once(self):
        await wait_until(self.run_next_scans)
        expected_amounts = sorted([1000 + index for index in range(SUBSCRIPTION_COUNT)] * 2)
        charged_amounts = self.context.adapters.card_processor.list_charged_amounts()
        assert sorted(charged_amounts) == expected_amounts
        assert await find_violations(self.context.engine) == {}


@pytest.fixture
async def renewals(api, factory, coach):
    for index in range(SUBSCRIPTION_COUNT):
        client = await factory.create_client(coach.studio)
        await BillingDriver(api, factory, coach, client).subscribe(price_cents=1000 + index)
    return RenewalRun(factory)


async def test_next_worker_finishes_the_renewals_of_a_killed_one(renewals):
    async with run_worker_process(renewals.database_url) as worker:
        await renewals.start_renewals()
        worker.kill()

    async with run_worker_process(renewals.database_url):
        await renewals.check_each_is_charged_once()


async def test_worker_finishes_the_renewals_after_a_postgres_crash(
    context, renewals, postgres_server
):
    async with run_worker_process(renewals.database_url):
        await renewals.start_renewals()

        await postgres_server.stop()
        await postgres_server.start()
        await context.engine.dispose()

        await renewals.check_each_is_charged_once()


async def test_worker_finishes_the_renewals_after_a_redis_flush(context, renewals):
    async with run_worker_process(renewals.database_url):
        await renewals.start_renewals()

        await context.redis.flushall()

        await renewals.check_each_is_charged_once()


async def test_worker_finishes_the_renewals_after_a_redis_restart(renewals, redis_server):
    async with run_worker_process(renewals.database_url):
        await renewals.start_renewals()

        await redis_server.stop()
        await redis_server.start()

        await renewals.check_each_is_charged_once()
