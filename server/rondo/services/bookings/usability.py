"""Decides which of a client's entitlements can pay for a class, and why the others cannot."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, case, exists, func, select
from sqlalchemy.orm import aliased

from rondo.context import Transaction
from rondo.models.bookings import Booking
from rondo.models.entitlements import Entitlement
from rondo.models.events import Event
from rondo.models.purchases import Purchase
from rondo.models.studios import Membership
from rondo.models.subscriptions import (
    ENDED_STATUSES,
    Subscription,
    SubscriptionPause,
    SubscriptionStatus,
)
from rondo.schemas.entitlements import BookingOptionsResponse, EntitlementResponse, UnusableReason
from rondo.services.dates import get_day_start, get_local_date, get_week_start

# An entitlement that expired longer ago than this no longer explains a refusal.
EXPIRY_LOOKBACK = timedelta(days=45)

EntitlementState = Row[*tuple[Any, ...]]

PERIOD = aliased(Entitlement, name="period")
WEEKLY_BOOKING_COUNT = (
    select(func.count())
    .select_from(PERIOD)
    .join(Booking, Booking.entitlement_id == PERIOD.id)
    .join(Event, Event.id == Booking.event_id)
    .where(
        PERIOD.subscription_id == Subscription.id,
        Booking.holds_credit,
        Event.studio_id == Subscription.studio_id,
        Event.start_at >= bindparam("week_start"),
        Event.start_at < bindparam("week_end"),
    )
    .scalar_subquery()
)
IS_PAUSED = exists().where(
    SubscriptionPause.subscription_id == Subscription.id,
    SubscriptionPause.first_day <= bindparam("day"),
    SubscriptionPause.last_day >= bindparam("day"),
)
# Takes the parameters of `build_day_parameters`.
SELECT_ENTITLEMENT_STATES = (
    select(
        Entitlement.id,
        Membership.client_id,
        Entitlement.product_id,
        Entitlement.purchase_id,
        Entitlement.subscription_id,
        Entitlement.name,
        Entitlement.category_ids,
        Entitlement.credits_total,
        Entitlement.credits_used,
        Entitlement.valid_from,
        Entitlement.valid_until,
        Entitlement.revoked_at,
        Purchase.owed_since,
        Subscription.status.label("subscription_status"),
        Subscription.ends_on,
        Subscription.weekly_booking_limit,
        case((Subscription.weekly_booking_limit.is_not(None), WEEKLY_BOOKING_COUNT)).label(
            "weekly_booking_count"
        ),
        IS_PAUSED.label("is_paused"),
    )
    .select_from(Entitlement)
    .join(Membership, Membership.id == Entitlement.membership_id)
    .outerjoin(Purchase, Purchase.id == Entitlement.purchase_id)
    .outerjoin(Subscription, Subscription.id == Entitlement.subscription_id)
)
# Cheapest first: an unlimited entitlement, then the one that expires first.
SELECT_CANDIDATES = SELECT_ENTITLEMENT_STATES.where(
    Entitlement.membership_id == bindparam("membership_id"),
    Entitlement.valid_until >= bindparam("earliest_expiry"),
).order_by(
    Entitlement.credits_total.is_not(None),
    Entitlement.valid_until,
    Entitlement.created_at,
    Entitlement.id,
)


def build_day_parameters(day: date, timezone: str) -> dict[str, Any]:
    monday = get_week_start(day)
    return {
        "day": day,
        "week_start": get_day_start(monday, timezone),
        "week_end": get_day_start(monday + timedelta(weeks=1), timezone),
    }


def count_credits_left(state: EntitlementState) -> int | None:
    if state.revoked_at is not None:
        return 0
    return None if state.credits_total is None else int(state.credits_total - state.credits_used)


def find_unusable_reason(
    state: EntitlementState, day: date, category_id: UUID | None
) -> UnusableReason | None:
    """A `category_id` of None skips the category rule."""
    if day > state.valid_until:
        return UnusableReason.ENTITLEMENT_EXPIRED
    if day < state.valid_from:
        return UnusableReason.ENTITLEMENT_NOT_STARTED
    if state.subscription_status in ENDED_STATUSES or (state.ends_on and day >= state.ends_on):
        return UnusableReason.SUBSCRIPTION_ENDED
    if state.subscription_status is SubscriptionStatus.PAST_DUE or (
        state.revoked_at and state.owed_since
    ):
        return UnusableReason.PAYMENT_OVERDUE
    if count_credits_left(state) == 0:
        return UnusableReason.NO_CREDITS_LEFT
    if category_id and state.category_ids and category_id not in state.category_ids:
        return UnusableReason.CATEGORY_NOT_COVERED
    if state.is_paused:
        return UnusableReason.SUBSCRIPTION_PAUSED
    if state.weekly_booking_limit and state.weekly_booking_count >= state.weekly_booking_limit:
        return UnusableReason.WEEKLY_LIMIT_REACHED
    return None


def build_entitlement_response(
    state: EntitlementState, day: date, category_id: UUID | None = None
) -> EntitlementResponse:
    return EntitlementResponse(
        **state._asdict(),
        credits_left=count_credits_left(state),
        unusable_reason=find_unusable_reason(state, day, category_id),
    )


async def list_candidates(
    transaction: Transaction, event: Event, membership_id: UUID, timezone: str
) -> list[EntitlementResponse]:
    """The client's recent entitlements, cheapest first, each evaluated for `event`."""
    day = get_local_date(event.start_at, timezone)
    parameters = build_day_parameters(day, timezone) | {
        "membership_id": membership_id,
        "earliest_expiry": day - EXPIRY_LOOKBACK,
    }
    states = await transaction.session.execute(SELECT_CANDIDATES, parameters)
    return [build_entitlement_response(state, day, event.category_id) for state in states]


def build_booking_options(candidates: list[EntitlementResponse]) -> BookingOptionsResponse:
    usable = [candidate for candidate in candidates if candidate.unusable_reason is None]
    if usable:
        return BookingOptionsResponse(
            entitlements=usable,
            default_entitlement_id=usable[0].id,
            unusable_reason=None,
            unusable_entitlement=None,
        )
    # Of the candidates with one reason, the last, which expires latest, explains it.
    candidates_by_reason = {candidate.unusable_reason: candidate for candidate in candidates}
    reason = next(
        (reason for reason in UnusableReason if reason in candidates_by_reason),
        UnusableReason.NO_ENTITLEMENT,
    )
    return BookingOptionsResponse(
        entitlements=[],
        default_entitlement_id=None,
        unusable_reason=reason,
        unusable_entitlement=candidates_by_reason.get(reason),
    )


async def find_booking_options(
    transaction: Transaction, event: Event, membership_id: UUID, timezone: str
) -> BookingOptionsResponse:
    return build_booking_options(await list_candidates(transaction, event, membership_id, timezone))
