from datetime import timedelta
from functools import partial

from rondo.models.rate_limits import RateLimitCounter
from rondo.models.users import AuthSession, OneTimeCode
from rondo.services.accounts.expiry import delete_expired_rows, find_expired_id
from rondo.tasks.jobs import Job

JOBS = [
    Job(
        name=f"delete_expired_{model.__tablename__}",
        interval=timedelta(hours=1),
        find_due_ids=partial(find_expired_id, model),
        process_id=partial(delete_expired_rows, model),
    )
    for model in (AuthSession, OneTimeCode, RateLimitCounter)
]
