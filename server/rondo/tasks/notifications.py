from datetime import timedelta

from rondo.services.notifications.credit_expiry import (
    find_expiring_entitlements,
    send_expiry_notice,
)
from rondo.services.notifications.delivery import deliver_email, lease_due_emails
from rondo.tasks.jobs import Job

JOBS = [
    Job("deliver_emails", timedelta(seconds=2), lease_due_emails, deliver_email),
    Job("send_expiry_notices", timedelta(hours=1), find_expiring_entitlements, send_expiry_notice),
]
