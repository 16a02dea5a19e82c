from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from rondo.context import Context, Transaction
from rondo.discovery import import_submodules


@dataclass(frozen=True)
class Job:
    """Periodic work. PostgreSQL alone says what is due, so a lost task is found by the next scan.

    `process_id` locks its row and checks again that the work is due, which makes it idempotent
    and safe on several workers.
    """

    name: str
    interval: timedelta
    find_due_ids: Callable[[Transaction], Awaitable[Sequence[UUID]]]
    process_id: Callable[[Context, UUID], Awaitable[None]]


def load_jobs() -> dict[str, Job]:
    """Collects the `JOBS` list of every module in this package."""
    modules = import_submodules("rondo.tasks")
    return {job.name: job for module in modules for job in getattr(module, "JOBS", [])}


async def scan_job(context: Context, job: Job) -> Sequence[UUID]:
    async with context.begin_transaction() as transaction:
        return await job.find_due_ids(transaction)
