import asyncio
from datetime import UTC, date, datetime

import pytest

from dev.jobs import run_due_jobs
from rondo.models.notifications import Notification
from rondo.services.notifications.credit_expiry import send_expiry_notice
from tests.support.notifications import update_row

# The clock starts on 11 January at 09:00 in the studio.
IN_SEVEN_DAYS = date(2027, 1, 18)
LAST_MONTH = datetime(2026, 12, 1, tzinfo=UTC)


async def create_expiring_pack(factory, client, **overrides):
    defaults = {"valid_until": IN_SEVEN_DAYS, "created_at": LAST_MONTH, "credits_used": 2}
    return await factory.create_entitlement(client, **defaults | overrides)


async def test_notice_names_the_credits_and_the_date(context, factory, client):
    pack = await create_expiring_pack(factory, client)

    await run_due_jobs(context)

    (notice,) = await factory.list_rows(Notification)
    assert (notice.title, notice.subject_id) == ("3 credits expire soon", pack.id)
    assert "valid until 18 January 2027" in notice.body


async def test_last_credit_uses_the_singular(context, factory, client):
    await create_expiring_pack(factory, client, credits_used=4)

    await run_due_jobs(context)

    assert (await factory.list_rows(Notification))[0].title == "1 credit expires soon"


async def test_parallel_workers_send_one_notice(context, factory, client):
    pack = await create_expiring_pack(factory, client)

    await asyncio.gather(*(send_expiry_notice(context, pack.id) for _ in range(4)))

    assert len(await factory.list_rows(Notification)) == 1


async def test_extended_pack_gets_a_notice_for_its_new_date(context, factory, client, clock):
    pack = await create_expiring_pack(factory, client)
    await run_due_jobs(context)
    await update_row(context, pack, valid_until=date(2027, 2, 1))

    clock.advance(days=14)
    await run_due_jobs(context)

    assert len(await factory.list_rows(Notification)) == 2


async def test_no_notice_is_sent_at_night(context, factory, client, clock):
    await create_expiring_pack(factory, client)

    clock.set_now(datetime(2027, 1, 12, 2, tzinfo=UTC))
    await run_due_jobs(context)

    assert await factory.list_rows(Notification) == []


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"valid_until": date(2027, 1, 19)}, id="eight_days_left"),
        pytest.param({"valid_until": date(2027, 1, 10)}, id="expired"),
        pytest.param({"credits_used": 5}, id="used_up"),
        pytest.param({"credits_total": None}, id="unlimited"),
        pytest.param({"revoked_at": LAST_MONTH}, id="revoked"),
        pytest.param({"created_at": datetime(2027, 1, 11, tzinfo=UTC)}, id="bought_today"),
    ],
)
async def test_pack_gets_no_notice(context, factory, client, overrides):
    await create_expiring_pack(factory, client, **overrides)

    await run_due_jobs(context)

    assert await factory.list_rows(Notification) == []
