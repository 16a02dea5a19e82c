from datetime import timedelta

from rondo.services.scheduling.occurrences import extend_series_by_id, find_series_to_extend
from rondo.tasks.jobs import Job

JOBS = [
    Job(
        name="extend_series",
        interval=timedelta(hours=1),
        find_due_ids=find_series_to_extend,
        process_id=extend_series_by_id,
    )
]
