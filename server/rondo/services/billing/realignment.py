"""Fits a subscription's entitlements and bookings to new pauses or a new end date."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

from sqlalchemy import select

from rondo.context import Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.entitlements import Entitlement
from rondo.models.events import Event
from rondo.models.studios import Studio
from rondo.models.subscriptions import Subscription
from rondo.services.billing.grants import sync_open_periods
from rondo.services.billing.periods import BillingCalendar
from rondo.services.billing.subscription_state import update_dates
from rondo.services.bookings.release import release_bookings
from rondo.services.dates import get_local_date


@dataclass(frozen=True)
class Realignment:
    entitlements: dict[int, Entitlement]
    # A booking whose class date falls in another period: the booking, its source and its target.
    moves: list[tuple[Booking, Entitlement, Entitlement]]
    releases: list[Booking]


async def load_period_entitlements(
    transaction: Transaction, subscription: Subscription
) -> dict[int, Entitlement]:
    rows = await transaction.session.scalars(
        select(Entitlement)
        .where(Entitlement.subscription_id == subscription.id)
        .execution_options(populate_existing=True)
    )
    return {row.period_index: row for row in rows if row.period_index is not None}


async def list_future_bookings(
    transaction: Transaction, subscription: Subscription
) -> list[tuple[Booking, Entitlement, date]]:
    """Each live booking with its entitlement and its class date, the earliest first."""
    rows = await transaction.session.execute(
        select(Booking, Entitlement, Event.start_at, Studio.timezone)
        .join(Entitlement, Entitlement.id == Booking.entitlement_id)
        .join(Event, Event.id == Booking.event_id)
        .join(Studio, Studio.id == Event.studio_id)
        .where(
            Entitlement.subscription_id == subscription.id,
            Booking.status != BookingStatus.CANCELLED,
            Event.start_at > transaction.now,
        )
        .order_by(Event.start_at)
        .execution_options(populate_existing=True)
    )
    return [
        (booking, entitlement, get_local_date(start_at, timezone))
        for booking, entitlement, start_at, timezone in rows
    ]


async def plan_realignment(
    transaction: Transaction,
    subscription: Subscription,
    calendar: BillingCalendar,
    ends_on: date | None,
) -> Realignment:
    """Changes nothing, so a preview and the change itself share it."""
    plan = Realignment(await load_period_entitlements(transaction, subscription), [], [])
    displaced_bookings = []
    for booking, source, day in await list_future_bookings(transaction, subscription):
        if is_moved_from_billed_period(source, day) and not calendar.is_paused_on(day):
            continue
        is_bookable = not calendar.is_paused_on(day) and (ends_on is None or day < ends_on)
        target = plan.entitlements.get(calendar.count_started_periods(day) - 1)
        if not is_bookable or target is not source:
            displaced_bookings.append((booking, source, target if is_bookable else None))

    used_counts = Counter({row.id: row.credits_used for row in plan.entitlements.values()})
    used_counts.subtract(source.id for _, source, _ in displaced_bookings)
    for booking, source, target in displaced_bookings:
        if target is not None and has_credit_left(target, used_counts[target.id]):
            used_counts[target.id] += 1
            plan.moves.append((booking, source, target))
        else:
            plan.releases.append(booking)
    return plan


def is_moved_from_billed_period(source: Entitlement, day: date) -> bool:
    """Moving a class keeps its bookings, and with them the credit that the client paid for."""
    return source.purchase_id is not None and not source.valid_from <= day <= source.valid_until


def has_credit_left(entitlement: Entitlement, used_count: int) -> bool:
    return entitlement.revoked_at is None and (
        entitlement.credits_total is None or used_count < entitlement.credits_total
    )


async def realign_subscription(
    transaction: Transaction, subscription: Subscription, calendar: BillingCalendar
) -> int:
    """Returns the number of released bookings. Requires `lock_membership_with_events`."""
    update_dates(subscription, calendar)
    await sync_open_periods(transaction, subscription, calendar)
    plan = await plan_realignment(transaction, subscription, calendar, subscription.ends_on)
    await release_bookings(transaction, plan.releases, refund_credit=True)
    for booking, source, target in plan.moves:
        booking.entitlement_id = target.id
        source.credits_used -= 1
        target.credits_used += 1
    for period_index, entitlement in plan.entitlements.items():
        period = calendar.get_period(period_index)
        entitlement.valid_from, entitlement.valid_until = period.first_day, period.last_day
    return len(plan.releases)
