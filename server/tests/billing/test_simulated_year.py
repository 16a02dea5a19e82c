"""Whatever happens in a year, money, credits and spots add up."""

from collections import Counter
from datetime import timedelta
from itertools import pairwise

import pytest

from rondo.models.bookings import Booking
from rondo.models.entitlements import Entitlement
from rondo.models.events import Event
from rondo.models.purchases import PaymentAttempt, Purchase
from rondo.models.subscriptions import ENDED_STATUSES, Subscription, SubscriptionPause
from rondo.services.consistency import find_violations
from rondo.services.dates import get_local_date
from tests.support.simulated_studio import SimulatedStudio

SEEDS = [1, 2]
ACTIONS_PER_JUMP = 5
MAX_OVERRUN = timedelta(days=4 * 365)


async def check_periods(factory):
    """Each period's entitlement starts where the previous one ends."""
    entitlements = await factory.list_rows(Entitlement)
    for subscription in await factory.list_rows(Subscription):
        periods = [row for row in entitlements if row.subscription_id == subscription.id]
        for earlier, later in pairwise(sorted(periods, key=lambda row: row.period_index)):
            assert later.valid_from == earlier.valid_until + timedelta(days=1)


async def check_future_bookings(factory, timezone):
    """A subscription's bookings lie in their period, outside pauses and before the end."""
    events = {row.id: row for row in await factory.list_rows(Event, Event.start_at > factory.now)}
    periods = {row.id: row for row in await factory.list_rows(Entitlement)}
    subscriptions = {row.id: row for row in await factory.list_rows(Subscription)}
    pauses = await factory.list_rows(SubscriptionPause)
    is_upcoming = (Booking.status == "booked") & Booking.event_id.in_(events)
    for booking in await factory.list_rows(Booking, is_upcoming):
        period = periods[booking.entitlement_id]
        day = get_local_date(events[booking.event_id].start_at, timezone)
        assert period.valid_from <= day <= period.valid_until
        if subscription := subscriptions.get(period.subscription_id):
            assert subscription.status not in ENDED_STATUSES
            assert subscription.ends_on is None or day < subscription.ends_on
            own_pauses = [row for row in pauses if row.subscription_id == subscription.id]
            assert not any(row.first_day <= day <= row.last_day for row in own_pauses)


async def check_money(factory, processor):
    card_purchases = await factory.list_rows(Purchase, Purchase.payment_kind == "card")
    paid_amounts = Counter(row.amount_cents for row in card_purchases if row.status == "paid")
    refunded_amounts = Counter(processor.list_refunded_amounts())
    assert Counter(processor.list_charged_amounts()) == paid_amounts + refunded_amounts
    assert all(row.status != "pending" for row in card_purchases)


@pytest.mark.parametrize("seed", SEEDS)
async def test_invariants_hold_through_a_simulated_year(billing, factory, coach, processor, seed):
    studio = SimulatedStudio(billing, seed)
    await studio.open_studio()
    year_end = factory.now + timedelta(days=365)

    # Continues past the year until every action has succeeded, so coverage needs no lucky seed.
    while factory.now < year_end or studio.list_unexercised_actions():
        assert factory.now < year_end + MAX_OVERRUN, studio.list_unexercised_actions()
        for _ in range(ACTIONS_PER_JUMP):
            await studio.run_random_action()
        await check_future_bookings(factory, coach.studio.timezone)
        await studio.jump_clock()
        assert await find_violations(factory.context.engine) == {}
        await check_periods(factory)
    while True:
        await billing.run_jobs_after(days=1)
        if not await factory.list_rows(PaymentAttempt, PaymentAttempt.next_check_at.is_not(None)):
            break

    assert await find_violations(factory.context.engine) == {}
    await check_money(factory, processor)
