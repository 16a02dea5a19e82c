"""The state of a live subscription, and the schedules of retries and reconciliation."""

from datetime import date, datetime, timedelta

from rondo.models.subscriptions import SubscriptionStatus

RETRY_DELAYS = (timedelta(days=1), timedelta(days=3), timedelta(days=7))
GRACE_PERIOD = timedelta(days=7)
RECONCILIATION_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(hours=1))


def derive_live_status(
    *, has_amount_owed: bool, is_cancel_requested: bool, is_first_payment_pending: bool
) -> SubscriptionStatus:
    if has_amount_owed:
        return SubscriptionStatus.PAST_DUE
    if is_cancel_requested:
        return SubscriptionStatus.CANCELLING
    return SubscriptionStatus.PENDING if is_first_payment_pending else SubscriptionStatus.ACTIVE


def get_next_retry_date(failed_on: date, today: date) -> date | None:
    """Skips the dates that have passed, so downtime never causes retries in quick succession."""
    retry_dates = (failed_on + delay for delay in RETRY_DELAYS)
    return next((retry_date for retry_date in retry_dates if retry_date > today), None)


def get_next_check_time(attempted_at: datetime, now: datetime) -> datetime:
    check_times = (attempted_at + delay for delay in RECONCILIATION_DELAYS)
    return next((time for time in check_times if time > now), now + timedelta(days=1))
