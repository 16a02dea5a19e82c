"""Ends subscriptions. Every write here requires `lock_membership_with_events`."""

from uuid import UUID

from sqlalchemy import exists, select, update

from rondo.context import Context, Transaction
from rondo.models.client_actions import ClientActionKind
from rondo.models.entitlements import Entitlement
from rondo.models.purchases import PaymentKind, Purchase
from rondo.models.studios import Studio
from rondo.models.subscriptions import ENDED_STATUSES, Subscription, SubscriptionStatus
from rondo.schemas.subscriptions import EndingPreview, EndSubscriptionRequest
from rondo.services.billing.cancellations import calculate_period_end, schedule_end
from rondo.services.billing.due_dates import find_ids_due_today
from rondo.services.billing.management import (
    ManagedSubscription,
    announce_released_bookings,
    log_coach_action,
)
from rondo.services.billing.notices import notify_client, notify_coach
from rondo.services.billing.realignment import list_future_bookings, plan_realignment
from rondo.services.billing.subscription_state import (
    HAS_PENDING_PAYMENT,
    HAS_UNBILLED_PERIOD,
    HAS_UNKNOWN_CHARGE,
    IS_LIVE,
    IS_PAST_DUE,
    check_no_unknown_charge,
    check_not_ended,
    find_subscription,
    find_subscription_membership_id,
)
from rondo.services.bookings.locks import lock_membership_with_events
from rondo.services.bookings.release import release_bookings
from rondo.services.dates import get_studio_date

HAS_RETRY_LEFT = exists().where(
    Purchase.subscription_id == Subscription.id, Purchase.next_retry_on.is_not(None)
)
IS_EXPIRABLE = IS_PAST_DUE & ~HAS_RETRY_LEFT & ~HAS_PENDING_PAYMENT
IS_FULLY_BILLED = IS_LIVE & ~IS_PAST_DUE & ~HAS_UNBILLED_PERIOD & ~HAS_UNKNOWN_CHARGE


async def end_subscription_now(
    transaction: Transaction,
    subscription: Subscription,
    status: SubscriptionStatus = SubscriptionStatus.CANCELLED,
    *,
    keeps_billed_bookings: bool = False,
) -> int:
    """Stops billing and releases the future bookings, whose number it returns."""
    if subscription.status in ENDED_STATUSES:
        return 0
    today = await get_studio_date(transaction, subscription.studio_id)
    subscription.status = status
    subscription.ends_on = min(subscription.ends_on or today, today)
    subscription.expires_on = None
    bookings = [
        booking
        for booking, entitlement, _ in await list_future_bookings(transaction, subscription)
        if not (keeps_billed_bookings and entitlement.purchase_id)
    ]
    await release_bookings(transaction, bookings, refund_credit=True)
    await transaction.session.execute(
        update(Entitlement)
        .where(Entitlement.subscription_id == subscription.id, Entitlement.purchase_id.is_(None))
        .values(revoked_at=transaction.now)
    )
    await close_owed_periods(transaction, subscription)
    return len(bookings)


async def close_owed_periods(transaction: Transaction, subscription: Subscription) -> None:
    """Stops the retries, and writes off each declined period in which no class was taken."""
    rows = await transaction.session.execute(
        select(Purchase, Entitlement.credits_used)
        .join(Entitlement, Entitlement.purchase_id == Purchase.id)
        .where(Purchase.subscription_id == subscription.id, Purchase.owed_since.is_not(None))
        .execution_options(populate_existing=True)
    )
    for purchase, credits_used in rows:
        purchase.next_retry_on = None
        if purchase.payment_kind is PaymentKind.CARD and credits_used == 0:
            purchase.owed_since = None


async def build_ending_preview(
    transaction: Transaction, managed: ManagedSubscription
) -> EndingPreview:
    check_not_ended(managed.subscription, managed.today)
    period_end = calculate_period_end(managed)
    bookings = await list_future_bookings(transaction, managed.subscription)
    plan = await plan_realignment(transaction, managed.subscription, managed.calendar, period_end)
    return EndingPreview(
        period_ends_on=period_end,
        released_booking_count_now=len(bookings),
        released_booking_count_at_period_end=len(plan.releases),
    )


async def end_subscription_as_coach(
    transaction: Transaction, managed: ManagedSubscription, request: EndSubscriptionRequest
) -> None:
    subscription = managed.subscription
    ends_on = calculate_period_end(managed) if request.at_period_end else managed.today
    if subscription.is_ended_by_coach and subscription.ends_on == ends_on:
        return
    check_not_ended(subscription, managed.today)
    await check_no_unknown_charge(transaction, subscription)
    subscription.is_ended_by_coach = True
    if request.at_period_end:
        await schedule_end(transaction, managed, ends_on)
    else:
        released_count = await end_subscription_now(transaction, subscription)
        await announce_released_bookings(transaction, subscription, released_count)
    log_coach_action(transaction, managed, ClientActionKind.SUBSCRIPTION_ENDED, request.reason)
    await notify_client(
        transaction, subscription, "ended_by_coach", {"date": ends_on}, is_email_required=True
    )


async def find_due_ending_ids(transaction: Transaction) -> list[UUID]:
    statement = select(Subscription.id).join(Studio)
    return [
        *await find_ids_due_today(
            transaction, statement.where(IS_FULLY_BILLED), Subscription.ends_on
        ),
        *await find_ids_due_today(
            transaction, statement.where(IS_EXPIRABLE), Subscription.expires_on
        ),
    ]


async def end_due_subscription(context: Context, subscription_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        membership_id = await find_subscription_membership_id(transaction, subscription_id)
        if membership_id is None:
            return
        await lock_membership_with_events(transaction, membership_id)
        subscription = await find_subscription(
            transaction, subscription_id, IS_FULLY_BILLED | IS_EXPIRABLE
        )
        if subscription is None:
            return
        is_expiring = subscription.status is SubscriptionStatus.PAST_DUE
        due_on = subscription.expires_on if is_expiring else subscription.ends_on
        if due_on is None or due_on > await get_studio_date(transaction, subscription.studio_id):
            return
        status = SubscriptionStatus.EXPIRED if is_expiring else SubscriptionStatus.CANCELLED
        # After the last period, a billed booking is one whose class the coach moved.
        released_count = await end_subscription_now(
            transaction, subscription, status, keeps_billed_bookings=not is_expiring
        )
        await announce_released_bookings(transaction, subscription, released_count)
        if is_expiring:
            await notify_client(
                transaction, subscription, "subscription_expired", is_email_required=True
            )
            await notify_coach(transaction, subscription, "client_subscription_expired")
        else:
            await notify_client(transaction, subscription, "subscription_ended")
