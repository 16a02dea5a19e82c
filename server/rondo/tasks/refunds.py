from datetime import timedelta

from rondo.services.back_office.refunds import find_due_refund_ids, send_card_refund
from rondo.tasks.jobs import Job

JOBS = [Job("send_card_refunds", timedelta(minutes=1), find_due_refund_ids, send_card_refund)]
