"""The dev worker: `celery --app dev.worker worker --beat`."""

from dev.environment import (
    create_dev_settings,
    create_stand_ins,
    get_database_url,
    get_state_directory,
)
from rondo.worker import create_worker

database_url = get_database_url()
state_directory = get_state_directory(database_url)
app = create_worker(create_dev_settings(database_url), create_stand_ins(state_directory))
app.conf.beat_schedule_filename = str(state_directory / "beat_schedule")
