from datetime import timedelta

from rondo.services.sepa.mandate_endings import disable_lapsed_mandate, find_lapsed_mandate_ids
from rondo.services.sepa.outcomes import (
    fail_uncollectable_debit,
    find_settled_debit_ids,
    find_uncollectable_debit_ids,
    settle_debit,
)
from rondo.services.sepa.pre_notifications import announce_delayed_debit, find_delayed_debit_ids
from rondo.services.sepa.reminders import find_studio_ids_to_remind, remind_coach
from rondo.tasks.jobs import Job

JOBS = [
    Job("announce_delays", timedelta(minutes=1), find_delayed_debit_ids, announce_delayed_debit),
    Job("settle_debits", timedelta(minutes=15), find_settled_debit_ids, settle_debit),
    Job("lapse_mandates", timedelta(hours=1), find_lapsed_mandate_ids, disable_lapsed_mandate),
    Job(
        "fail_uncollectable_debits",
        timedelta(minutes=1),
        find_uncollectable_debit_ids,
        fail_uncollectable_debit,
    ),
    Job("remind_of_debits", timedelta(minutes=15), find_studio_ids_to_remind, remind_coach),
]
