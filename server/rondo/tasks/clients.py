from datetime import timedelta

from rondo.services.clients.imports.uploads import delete_upload, find_expired_upload_ids
from rondo.tasks.jobs import Job

JOBS = [Job("delete_expired_imports", timedelta(hours=1), find_expired_upload_ids, delete_upload)]
