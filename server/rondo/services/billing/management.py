"""What every change to a subscription by its client or coach starts and ends with."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from rondo.context import Transaction
from rondo.models.client_actions import ClientAction, ClientActionKind
from rondo.models.subscriptions import Subscription
from rondo.services.access import Caller
from rondo.services.billing.notices import notify_client
from rondo.services.billing.periods import BillingCalendar
from rondo.services.billing.subscription_state import (
    get_subscription_membership,
    load_calendar,
    load_subscription,
)
from rondo.services.bookings.locks import lock_membership_with_events
from rondo.services.dates import get_local_date


@dataclass(frozen=True)
class ManagedSubscription:
    subscription: Subscription
    calendar: BillingCalendar
    caller: Caller
    today: date


async def read_managed_subscription(
    transaction: Transaction, caller: Caller, subscription_id: UUID
) -> ManagedSubscription:
    membership = await get_subscription_membership(transaction, caller, subscription_id)
    subscription = await load_subscription(transaction, subscription_id)
    today = get_local_date(transaction.now, caller.get_studio(membership.studio_id).timezone)
    calendar = await load_calendar(transaction, subscription)
    return ManagedSubscription(subscription, calendar, caller, today)


async def lock_managed_subscription(
    transaction: Transaction, caller: Caller, subscription_id: UUID
) -> ManagedSubscription:
    membership = await get_subscription_membership(transaction, caller, subscription_id)
    await lock_membership_with_events(transaction, membership.id)
    return await read_managed_subscription(transaction, caller, subscription_id)


def log_coach_action(
    transaction: Transaction, managed: ManagedSubscription, kind: ClientActionKind, reason: str
) -> None:
    transaction.session.add(
        ClientAction(
            membership_id=managed.subscription.membership_id,
            actor_id=managed.caller.user_id,
            kind=kind,
            reason=reason,
            subscription_id=managed.subscription.id,
            created_at=transaction.now,
        )
    )


async def announce_released_bookings(
    transaction: Transaction, subscription: Subscription, released_count: int
) -> None:
    if released_count > 0:
        values = {"count": released_count}
        await notify_client(transaction, subscription, "subscription_bookings_released", values)
