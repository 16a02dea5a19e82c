"""Creates the entitlements that purchases and subscription periods give."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.models.entitlements import Entitlement
from rondo.models.purchases import Purchase
from rondo.models.studios import Studio
from rondo.models.subscriptions import ENDED_STATUSES, Subscription
from rondo.services.billing.periods import ADVANCE_PERIOD_COUNTS, BillingCalendar, DayRange
from rondo.services.billing.subscription_state import load_calendar
from rondo.services.dates import get_local_date


async def find_purchase_entitlement(
    transaction: Transaction, purchase: Purchase
) -> Entitlement | None:
    return await transaction.session.scalar(
        select(Entitlement)
        .where(Entitlement.purchase_id == purchase.id)
        .execution_options(populate_existing=True)
    )


def build_entitlement(
    transaction: Transaction, source: Purchase | Subscription, validity: DayRange
) -> Entitlement:
    return Entitlement(
        membership_id=source.membership_id,
        product_id=source.product_id,
        name=source.name,
        category_ids=source.category_ids,
        credits_total=source.credits,
        valid_from=validity.first_day,
        valid_until=validity.last_day,
        created_at=transaction.now,
    )


async def grant_purchase(transaction: Transaction, purchase: Purchase) -> None:
    """Creates the entitlement of a `purchase` that has none."""
    if purchase.subscription_id is not None:
        subscription = await transaction.session.get_one(Subscription, purchase.subscription_id)
        if subscription.status not in ENDED_STATUSES:
            calendar = await load_calendar(transaction, subscription)
            await grant_period(transaction, subscription, calendar, purchase)
        return
    assert purchase.validity_days is not None, "A pack or single class has validity_days"
    studio = await transaction.session.get_one(Studio, purchase.studio_id)
    purchased_on = get_local_date(purchase.created_at, studio.timezone)
    validity = DayRange(purchased_on, purchased_on + timedelta(days=purchase.validity_days))
    entitlement = build_entitlement(transaction, purchase, validity)
    entitlement.purchase_id = purchase.id
    await transaction.insert_row(entitlement)


async def restore_entitlement(
    transaction: Transaction, entitlement: Entitlement, studio_id: UUID
) -> None:
    """A pack that expired while it was revoked gets back the days that it had left."""
    revoked_at, entitlement.revoked_at = entitlement.revoked_at, None
    if revoked_at is None or entitlement.subscription_id is not None:
        return
    studio = await transaction.session.get_one(Studio, studio_id)
    revoked_on = get_local_date(revoked_at, studio.timezone)
    today = get_local_date(transaction.now, studio.timezone)
    if revoked_on <= entitlement.valid_until < today:
        entitlement.valid_until += today - revoked_on


async def grant_period(
    transaction: Transaction,
    subscription: Subscription,
    calendar: BillingCalendar,
    purchase: Purchase,
) -> None:
    """Links `purchase`, which bills the latest period, to that period's entitlement."""
    entitlements = await sync_open_periods(transaction, subscription, calendar)
    entitlements[subscription.billed_period_count - 1].purchase_id = purchase.id


async def sync_open_periods(
    transaction: Transaction, subscription: Subscription, calendar: BillingCalendar
) -> dict[int | None, Entitlement]:
    """Gives the latest billed period and those ahead of billing an entitlement each.

    An unbilled period from `ends_on` onwards is revoked. Returns the entitlements by period index.
    """
    current_index = subscription.billed_period_count - 1
    rows = await transaction.session.scalars(
        select(Entitlement)
        .where(
            Entitlement.subscription_id == subscription.id,
            Entitlement.period_index >= current_index,
        )
        .execution_options(populate_existing=True)
    )
    entitlements = {entitlement.period_index: entitlement for entitlement in rows}
    last_index = current_index + ADVANCE_PERIOD_COUNTS[calendar.billing_period]
    for period_index in range(current_index, last_index + 1):
        period = calendar.get_period(period_index)
        is_after_end = (
            period_index > current_index
            and subscription.ends_on is not None
            and period.first_day >= subscription.ends_on
        )
        entitlement = entitlements.get(period_index)
        if entitlement is None and not is_after_end:
            entitlement = entitlements[period_index] = build_entitlement(
                transaction, subscription, period
            )
            entitlement.subscription_id = subscription.id
            entitlement.period_index = period_index
            transaction.session.add(entitlement)
        elif entitlement is not None and entitlement.purchase_id is None:
            entitlement.revoked_at = transaction.now if is_after_end else None
    return entitlements
