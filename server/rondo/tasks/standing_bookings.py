from datetime import timedelta

from rondo.services.bookings.standing_attempts import book_standing_clients, find_due_event_ids
from rondo.tasks.jobs import Job

JOBS = [
    Job("book_standing_clients", timedelta(minutes=1), find_due_event_ids, book_standing_clients)
]
