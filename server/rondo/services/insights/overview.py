from datetime import date, timedelta
from itertools import pairwise
from typing import Any

from sqlalchemy import Row, func, select

from rondo.context import Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.events import Category, Event, EventStatus
from rondo.schemas.insights import ClassStatistics, InsightsPeriod, InsightsResponse, RevenueBucket
from rondo.services.access import StudioAccess
from rondo.services.dates import get_day_start, get_local_date
from rondo.services.insights.revenue import (
    calculate_monthly_recurring_cents,
    fetch_daily_revenue,
    get_period_length,
    list_bucket_starts,
    sum_revenue,
)

MAX_CLASS_COUNT = 30

NO_SHOW_COUNT = (
    select(func.count())
    .where(Booking.event_id == Event.id, Booking.status == BookingStatus.NO_SHOW)
    .scalar_subquery()
)


async def build_insights(
    transaction: Transaction, studio: StudioAccess, period: InsightsPeriod
) -> InsightsResponse:
    today = get_local_date(transaction.now, studio.timezone)
    bounds = [*list_bucket_starts(period, today), today + timedelta(days=1)]
    first_day, end_day, length = bounds[0], bounds[-1], get_period_length(period)
    daily_revenue = await fetch_daily_revenue(transaction, studio.studio_id, first_day - length)
    revenue_cents = sum_revenue(daily_revenue, first_day, end_day)
    previous_cents = sum_revenue(daily_revenue, first_day - length, end_day - length)
    class_totals = await fetch_class_totals(transaction, studio, first_day)
    capacity = sum(row.capacity for row in class_totals)
    return InsightsResponse(
        revenue_cents=revenue_cents,
        revenue_change_ratio=revenue_cents / previous_cents - 1 if previous_cents > 0 else None,
        revenue_buckets=[
            RevenueBucket(first_day=start, amount_cents=sum_revenue(daily_revenue, start, end))
            for start, end in pairwise(bounds)
        ],
        monthly_recurring_cents=await calculate_monthly_recurring_cents(
            transaction, studio.studio_id
        ),
        fill_ratio=sum(row.booked_count for row in class_totals) / capacity if capacity else None,
        classes=[
            ClassStatistics(
                title=row.title,
                color=row.color,
                class_count=row.class_count,
                fill_ratio=row.booked_count / row.capacity,
                no_show_ratio=row.no_show_count / row.booked_count if row.booked_count else 0,
            )
            for row in class_totals[:MAX_CLASS_COUNT]
        ],
    )


async def fetch_class_totals(
    transaction: Transaction, studio: StudioAccess, first_day: date
) -> list[Row[*tuple[Any, ...]]]:
    """Totals by title of the classes that took place, the most booked first."""
    booked_count = func.sum(Event.booked_count).label("booked_count")
    rows = await transaction.session.execute(
        select(
            Event.title,
            func.min(Category.color).label("color"),
            func.count().label("class_count"),
            func.sum(Event.capacity).label("capacity"),
            booked_count,
            func.sum(NO_SHOW_COUNT).label("no_show_count"),
        )
        .join(Category, Category.id == Event.category_id)
        .where(
            Event.studio_id == studio.studio_id,
            Category.studio_id == studio.studio_id,
            Event.status == EventStatus.SCHEDULED,
            Event.start_at.between(get_day_start(first_day, studio.timezone), transaction.now),
        )
        .group_by(Event.title)
        .order_by(booked_count.desc(), Event.title)
    )
    return list(rows)
