import asyncio
from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

import structlog
from celery import Celery
from kombu import Queue

from rondo.context import Adapters, Context
from rondo.settings import Settings
from rondo.tasks.jobs import load_jobs, scan_job

IDS_PER_TASK = 25

logger = structlog.get_logger()


def create_worker(settings: Settings, adapters: Adapters) -> Celery:
    jobs = load_jobs()
    celery = Celery("rondo", broker=settings.redis_url)

    # Called inside a task, so each forked process gets its own event loop and engine.
    @cache
    def get_runtime() -> tuple[asyncio.Runner, Context]:
        return asyncio.Runner(), Context(settings, adapters)

    @celery.task(name="process_ids", shared=False)
    def process_ids(job_name: str, row_ids: list[str]) -> None:
        runner, context = get_runtime()

        async def process_each_id() -> None:
            for row_id in row_ids:
                try:
                    await jobs[job_name].process_id(context, UUID(row_id))
                except Exception:
                    # One failing row must not block the others. The next scan finds it again.
                    logger.exception("job_failed", job_name=job_name, row_id=row_id)
            # The event loop does not run between tasks.
            await context.publisher.wait_until_published()

        runner.run(process_each_id())

    @celery.task(name="enqueue_due_ids", shared=False)
    def enqueue_due_ids(job_name: str) -> None:
        runner, context = get_runtime()
        row_ids = [str(row_id) for row_id in runner.run(scan_job(context, jobs[job_name]))]
        for offset in range(0, len(row_ids), IDS_PER_TASK):
            process_ids.delay(job_name, row_ids[offset : offset + IDS_PER_TASK])

    # Workers take from the queues in turn, so one job's backlog does not hold up another job.
    # A scan waits behind its own job's tasks, so it does not enqueue their ids again.
    queue_names = {job_name: f"{settings.redis_key_prefix}:{job_name}" for job_name in jobs}

    def route_task(
        _task_name: str, arguments: Sequence[Any], *_: object, **__: object
    ) -> dict[str, str]:
        return {"queue": queue_names[arguments[0]]}

    celery.conf.update(
        task_queues=[Queue(name, routing_key=name) for name in queue_names.values()],
        task_routes=[route_task],
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        beat_schedule={
            job.name: {
                "task": enqueue_due_ids.name,
                "schedule": job.interval,
                "args": [job.name],
                # A scan that waited a whole interval is superseded by the next one.
                "options": {"expires": job.interval.total_seconds()},
            }
            for job in jobs.values()
        },
    )
    return celery
