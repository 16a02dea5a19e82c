"""Revenue is the sum of receipts and credit notes by issue date, as in the sales export."""

from datetime import date, timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select

from rondo.context import Transaction
from rondo.models.products import BillingPeriod
from rondo.models.receipts import Receipt
from rondo.models.subscriptions import Subscription, SubscriptionStatus
from rondo.schemas.insights import InsightsPeriod

DAY_COUNTS = {InsightsPeriod.WEEK: 7, InsightsPeriod.MONTH: 30}
PERIODS_PER_YEAR = {BillingPeriod.WEEK: 52, BillingPeriod.MONTH: 12}


def list_bucket_starts(period: InsightsPeriod, today: date) -> list[date]:
    if period is InsightsPeriod.YEAR:
        return [today + relativedelta(months=offset, day=1) for offset in range(-11, 1)]
    return [today + timedelta(days=offset) for offset in range(1 - DAY_COUNTS[period], 1)]


def get_period_length(period: InsightsPeriod) -> relativedelta:
    return (
        relativedelta(years=1)
        if period is InsightsPeriod.YEAR
        else relativedelta(days=DAY_COUNTS[period])
    )


async def fetch_daily_revenue(
    transaction: Transaction, studio_id: UUID, first_day: date
) -> dict[date, int]:
    rows = await transaction.session.execute(
        select(Receipt.issued_on, func.sum(Receipt.amount_cents))
        .where(Receipt.studio_id == studio_id, Receipt.issued_on >= first_day)
        .group_by(Receipt.issued_on)
    )
    return dict(rows.all())


def sum_revenue(daily_revenue: dict[date, int], first_day: date, end_day: date) -> int:
    """`end_day` is exclusive."""
    return sum(cents for day, cents in daily_revenue.items() if first_day <= day < end_day)


async def calculate_monthly_recurring_cents(transaction: Transaction, studio_id: UUID) -> int:
    """Counts the subscriptions that are expected to renew: not overdue, and not cancelled."""
    rows = await transaction.session.execute(
        select(Subscription.billing_period, func.sum(Subscription.price_cents))
        .where(
            Subscription.studio_id == studio_id,
            Subscription.status.in_([SubscriptionStatus.ACTIVE, SubscriptionStatus.PENDING]),
        )
        .group_by(Subscription.billing_period)
    )
    return round(sum(cents * PERIODS_PER_YEAR[period] for period, cents in rows if period) / 12)
