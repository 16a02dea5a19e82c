import asyncio
from datetime import UTC, datetime

import pytest

from dev.jobs import run_due_jobs
from rondo.services.scheduling.cancellation import cancel_studio_schedule
from rondo.services.scheduling.occurrences import extend_series_by_id


async def test_open_ended_series_is_created_twelve_weeks_ahead(planner):
    await planner.create_series()

    assert (await planner.list_starts())[-1] == "04-06 17:00"


async def test_series_runs_on_each_chosen_day_until_its_end(planner):
    await planner.create_series([1, 2, 5], lastDay="2027-01-19")

    expected_starts = ["01-12 18:00", "01-15 18:00", "01-18 18:00", "01-19 18:00"]
    assert await planner.list_starts() == expected_starts


async def test_interval_skips_weeks(planner):
    await planner.create_series(intervalWeeks=3, lastDay="2027-02-28")

    assert await planner.list_starts() == ["01-12 18:00", "02-02 18:00", "02-23 18:00"]


async def test_series_keeps_local_time_across_daylight_saving(planner):
    await planner.create_series()

    assert {"03-23 18:00", "03-30 17:00"} <= set(await planner.list_starts())


async def test_time_skipped_by_daylight_saving_moves_forward(planner):
    recurrence = {"weekdays": [7], "lastDay": "2027-04-04"}

    await planner.post_event(startAt="2027-03-21T02:30:00+01:00", recurrence=recurrence)

    assert await planner.list_starts() == ["03-21 01:30", "03-28 01:30", "04-04 00:30"]


@pytest.mark.parametrize(
    ("recurrence", "expected_fields"),
    [
        ({"weekdays": [3]}, {"weekdays": "start_day_not_selected"}),
        ({"weekdays": [2], "lastDay": "2027-01-11"}, {"lastDay": "end_before_start"}),
    ],
)
async def test_rule_that_excludes_first_event_is_refused(planner, recurrence, expected_fields):
    response = await planner.post_event(recurrence=recurrence)

    assert (response.json()["fields"], await planner.list_starts()) == (expected_fields, [])


async def test_job_keeps_series_twelve_weeks_ahead(planner, clock, context):
    await planner.create_series()
    clock.set_now(datetime(2027, 1, 26, 8, tzinfo=UTC))

    await run_due_jobs(context)

    assert (await planner.list_starts())[-3:] == ["04-06 17:00", "04-13 17:00", "04-20 17:00"]


async def test_concurrent_jobs_create_each_event_once(planner, clock, context):
    events = await planner.create_series()
    clock.advance(days=8)

    await asyncio.gather(*(extend_series_by_id(context, events[0].series_id) for _ in range(4)))

    assert len(await planner.list_starts()) == len(events) + 1


async def test_job_does_not_recreate_cancelled_event(planner, clock, context):
    events = await planner.create_series()
    await planner.cancel_event(events[3])
    clock.advance(days=8)

    await run_due_jobs(context)

    assert "02-02 18:00" not in await planner.list_starts()


async def test_one_off_event_can_become_a_series(planner, event):
    await planner.patch_event(event, recurrence={"weekdays": [2], "lastDay": "2027-01-19"})

    assert await planner.list_starts() == ["01-12 08:00", "01-19 08:00"]


async def test_cancelled_studio_schedule_generates_nothing(planner, coach, clock, context):
    await planner.create_series()
    async with context.begin_transaction() as transaction:
        await cancel_studio_schedule(transaction, coach.studio.id)
    clock.advance(weeks=4)

    await run_due_jobs(context)

    assert await planner.list_starts() == []
