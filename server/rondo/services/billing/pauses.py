from datetime import timedelta
from uuid import UUID

from rondo.context import Transaction
from rondo.errors import ConflictError, InvalidFieldError, NotFoundError
from rondo.models.client_actions import ClientActionKind
from rondo.models.subscriptions import SubscriptionPause, SubscriptionStatus
from rondo.schemas.subscriptions import PausePreview, PauseRequest
from rondo.services.billing.management import (
    ManagedSubscription,
    announce_released_bookings,
    log_coach_action,
)
from rondo.services.billing.notices import notify_client, notify_coach
from rondo.services.billing.periods import (
    BillingCalendar,
    DayRange,
    count_periods_until_end,
    move_end_date,
)
from rondo.services.billing.realignment import plan_realignment, realign_subscription
from rondo.services.billing.subscription_state import (
    check_no_unknown_charge,
    check_not_ended,
    load_calendar,
)
from rondo.services.dates import ONE_DAY, get_local_date

MAX_PAUSE_LENGTH = timedelta(days=180)
MAX_PAUSE_LEAD_TIME = timedelta(days=365)


def has_pause_permission(managed: ManagedSubscription) -> bool:
    return managed.caller.is_coach or managed.subscription.allows_client_pause


def check_pause_permission(managed: ManagedSubscription) -> None:
    check_not_ended(managed.subscription, managed.today)
    if not has_pause_permission(managed):
        raise ConflictError("pause_not_allowed", "Only the coach can pause this subscription")


def check_pause_dates(managed: ManagedSubscription, pause: DayRange) -> None:
    ends_on = managed.subscription.ends_on
    if pause.first_day < managed.today:
        raise InvalidFieldError("firstDay", "pause_in_past", "firstDay is before today")
    if pause.first_day > managed.today + MAX_PAUSE_LEAD_TIME:
        raise InvalidFieldError("firstDay", "pause_too_distant", "firstDay is over a year away")
    if ends_on is not None and pause.first_day >= ends_on:
        raise InvalidFieldError("firstDay", "pause_after_end", "firstDay is not before endsOn")
    if pause.last_day < pause.first_day:
        raise InvalidFieldError("lastDay", "pause_reversed", "lastDay is before firstDay")
    if pause.length > MAX_PAUSE_LENGTH:
        message = f"The pause is longer than {MAX_PAUSE_LENGTH.days} days"
        raise InvalidFieldError("lastDay", "pause_too_long", message)
    if any(pause.overlaps_range(other) for other in managed.calendar.pauses):
        raise ConflictError("pause_overlaps", "The range overlaps another pause")


async def build_paused_calendar(
    transaction: Transaction, managed: ManagedSubscription, pause: DayRange
) -> BillingCalendar:
    """Raises unless the caller may add `pause`."""
    check_pause_permission(managed)
    if managed.subscription.status is SubscriptionStatus.PAST_DUE:
        raise ConflictError("pause_while_overdue", "A past due subscription cannot be paused")
    await check_no_unknown_charge(transaction, managed.subscription)
    check_pause_dates(managed, pause)
    return managed.calendar.replace_pauses([*managed.calendar.pauses, pause])


async def build_pause_preview(
    transaction: Transaction, managed: ManagedSubscription, pause: DayRange
) -> PausePreview:
    subscription = managed.subscription
    calendar = await build_paused_calendar(transaction, managed, pause)
    ends_on = move_end_date(subscription.ends_on, managed.calendar, calendar)
    plan = await plan_realignment(transaction, subscription, calendar, ends_on)
    return PausePreview(
        day_count=pause.length.days,
        resumes_on=pause.last_day + ONE_DAY,
        next_billing_date=calendar.get_billing_date(subscription.billed_period_count),
        commitment_ends_at=calendar.get_billing_date(subscription.min_commitment_periods),
        ends_on=ends_on,
        released_booking_count=len(plan.releases),
    )


async def add_pause(
    transaction: Transaction, managed: ManagedSubscription, request: PauseRequest
) -> None:
    """Repeating the request adds nothing."""
    subscription = managed.subscription
    pause = DayRange(request.first_day, request.last_day)
    if pause in managed.calendar.pauses:
        return
    calendar = await build_paused_calendar(transaction, managed, pause)
    await transaction.insert_row(
        SubscriptionPause(
            subscription_id=subscription.id, first_day=pause.first_day, last_day=pause.last_day
        )
    )
    await apply_calendar(transaction, managed, calendar)
    values = {"first_day": pause.first_day, "last_day": pause.last_day}
    await notify_client(transaction, subscription, "subscription_paused", values)
    if managed.caller.is_coach:
        log_coach_action(transaction, managed, ClientActionKind.SUBSCRIPTION_PAUSED, request.reason)
    else:
        await notify_coach(transaction, subscription, "client_paused", values)


async def remove_pause(
    transaction: Transaction, managed: ManagedSubscription, pause_id: UUID
) -> None:
    """Removes the days of the pause from today onwards. Those that have passed still count."""
    subscription = managed.subscription
    pause = await transaction.session.get(SubscriptionPause, pause_id)
    if pause is None or pause.subscription_id != subscription.id:
        raise NotFoundError("Pause")
    check_pause_permission(managed)
    if pause.last_day < managed.today:
        return
    if pause.first_day < managed.today:
        pause.last_day = managed.today - ONE_DAY
    else:
        await transaction.session.delete(pause)
    calendar = await load_calendar(transaction, subscription)
    check_notice_holds(managed, calendar)
    await apply_calendar(transaction, managed, calendar)
    await notify_client(transaction, subscription, "pause_removed")


def check_notice_holds(managed: ManagedSubscription, calendar: BillingCalendar) -> None:
    """A client who gave enough notice only thanks to a pause cannot then take the pause back."""
    subscription = managed.subscription
    requested_at = subscription.cancel_requested_at
    ends_on = move_end_date(subscription.ends_on, managed.calendar, calendar)
    if managed.caller.is_coach or subscription.is_ended_by_coach or not (requested_at and ends_on):
        return
    timezone = managed.caller.get_studio(subscription.studio_id).timezone
    requested_on = get_local_date(requested_at, timezone)
    required_period_count = count_periods_until_end(
        calendar,
        today=requested_on,
        billed_period_count=0,
        min_commitment_periods=0,
        cancel_notice_days=subscription.cancel_notice_days,
    )
    if ends_on < calendar.get_billing_date(required_period_count):
        raise ConflictError("resume_shortens_notice", "Without the pause, the notice was missed")


async def apply_calendar(
    transaction: Transaction, managed: ManagedSubscription, calendar: BillingCalendar
) -> None:
    subscription = managed.subscription
    subscription.ends_on = move_end_date(subscription.ends_on, managed.calendar, calendar)
    released_count = await realign_subscription(transaction, subscription, calendar)
    await announce_released_bookings(transaction, subscription, released_count)
