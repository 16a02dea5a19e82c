from datetime import timedelta

from rondo.services.billing.automatic_payments import (
    find_due_renewal_ids,
    find_due_retry_ids,
    renew_subscription,
    retry_payment,
)
from rondo.services.billing.endings import end_due_subscription, find_due_ending_ids
from rondo.services.billing.expiring_cards import (
    announce_expiring_card,
    find_expiring_card_subscription_ids,
)
from rondo.services.billing.reconciliation import find_unresolved_attempt_ids, reconcile_attempt
from rondo.tasks.jobs import Job

JOBS = [
    Job(
        "reconcile_attempts", timedelta(seconds=15), find_unresolved_attempt_ids, reconcile_attempt
    ),
    Job("renew_subscriptions", timedelta(minutes=1), find_due_renewal_ids, renew_subscription),
    Job("retry_payments", timedelta(minutes=5), find_due_retry_ids, retry_payment),
    Job("end_subscriptions", timedelta(minutes=5), find_due_ending_ids, end_due_subscription),
    Job(
        "announce_expiring_cards",
        timedelta(hours=1),
        find_expiring_card_subscription_ids,
        announce_expiring_card,
    ),
]
