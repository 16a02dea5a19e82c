"""Sets and clears a subscription's future end date."""

from datetime import date, timedelta

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.schemas.billing import ScheduledPayment
from rondo.schemas.subscriptions import CancellationPreview
from rondo.services.billing.grants import sync_open_periods
from rondo.services.billing.management import ManagedSubscription, announce_released_bookings
from rondo.services.billing.notices import notify_client, notify_coach
from rondo.services.billing.periods import count_periods_until_end
from rondo.services.billing.realignment import plan_realignment, realign_subscription
from rondo.services.billing.subscription_state import (
    check_no_unknown_charge,
    check_not_ended,
    update_status,
)


def calculate_end_date(
    managed: ManagedSubscription, *, waives_commitment: bool = False, waives_notice: bool = False
) -> date:
    subscription = managed.subscription
    period_count = count_periods_until_end(
        managed.calendar,
        today=managed.today,
        billed_period_count=subscription.billed_period_count,
        min_commitment_periods=0 if waives_commitment else subscription.min_commitment_periods,
        cancel_notice_days=0 if waives_notice else subscription.cancel_notice_days,
    )
    return managed.calendar.get_billing_date(period_count)


def calculate_period_end(managed: ManagedSubscription) -> date:
    return calculate_end_date(managed, waives_commitment=True, waives_notice=True)


def count_remaining_payments(managed: ManagedSubscription) -> int | None:
    ends_on, next_index = managed.subscription.ends_on, managed.subscription.billed_period_count
    return (
        None if ends_on is None else len(managed.calendar.list_billing_dates(next_index, ends_on))
    )


async def build_cancellation_preview(
    transaction: Transaction, managed: ManagedSubscription
) -> CancellationPreview:
    subscription, calendar = managed.subscription, managed.calendar
    check_not_ended(subscription, managed.today)
    ends_on = subscription.ends_on or calculate_end_date(managed)
    period_end = calculate_period_end(managed)
    plan = await plan_realignment(transaction, subscription, calendar, ends_on)
    return CancellationPreview(
        ends_on=ends_on,
        last_bookable_day=ends_on - timedelta(days=1),
        remaining_payments=[
            ScheduledPayment(due_on=due_on, amount_cents=subscription.price_cents)
            for due_on in calendar.list_billing_dates(subscription.billed_period_count, ends_on)
        ],
        is_extended_by_commitment=ends_on == subscription.commitment_ends_at
        and ends_on > period_end,
        is_extended_by_notice=ends_on > calculate_end_date(managed, waives_notice=True),
        released_booking_count=len(plan.releases),
    )


async def schedule_end(
    transaction: Transaction, managed: ManagedSubscription, ends_on: date
) -> None:
    subscription = managed.subscription
    subscription.cancel_requested_at = subscription.cancel_requested_at or transaction.now
    subscription.ends_on = ends_on
    await update_status(transaction, subscription)
    released_count = await realign_subscription(transaction, subscription, managed.calendar)
    await announce_released_bookings(transaction, subscription, released_count)


async def request_cancellation(transaction: Transaction, managed: ManagedSubscription) -> None:
    """Repeating the request keeps the first end date."""
    subscription = managed.subscription
    check_not_ended(subscription, managed.today)
    if subscription.ends_on is not None:
        return
    # An unknown renewal must not cost the client the notice, but an unknown first payment may
    # still leave no subscription to cancel.
    if subscription.billed_period_count == 1:
        await check_no_unknown_charge(transaction, subscription)
    ends_on = calculate_end_date(managed)
    await schedule_end(transaction, managed, ends_on)
    payment_count = count_remaining_payments(managed) or 0
    has_payments = payment_count > 0 and subscription.price_cents > 0
    await notify_client(
        transaction,
        subscription,
        "cancellation_confirmed_with_payments" if has_payments else "cancellation_confirmed",
        {"date": ends_on, "count": payment_count},
        is_email_required=True,
    )
    await notify_coach(transaction, subscription, "client_cancelled", {"date": ends_on})


async def undo_cancellation(transaction: Transaction, managed: ManagedSubscription) -> None:
    subscription = managed.subscription
    check_not_ended(subscription, managed.today)
    if subscription.ends_on is None:
        return
    if subscription.is_ended_by_coach:
        raise ConflictError("ended_by_coach", "The client cannot undo the coach's end date")
    subscription.cancel_requested_at = subscription.ends_on = None
    await update_status(transaction, subscription)
    await sync_open_periods(transaction, subscription, managed.calendar)
    await notify_client(transaction, subscription, "cancellation_undone")
