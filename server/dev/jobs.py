from uuid import UUID

from rondo.context import Context
from rondo.tasks.jobs import load_jobs, scan_job

# Catching up takes one pass per missed period, and one job can make another due.
MAX_PASS_COUNT = 100


async def run_due_jobs(context: Context) -> None:
    """Does the worker's job in this process, until a pass finds nothing due."""
    jobs = load_jobs().values()
    for _ in range(MAX_PASS_COUNT):
        work: list[tuple[str, UUID]] = []
        for job in jobs:
            for row_id in await scan_job(context, job):
                await job.process_id(context, row_id)
                work.append((job.name, row_id))
        if not work:
            return
    raise RuntimeError(f"Jobs are still due after {MAX_PASS_COUNT} passes: {work}")
