from datetime import timedelta

import pytest

from rondo.models.bookings import Booking, BookingStatus


async def get_insights(api, coach, period="year"):
    return (await api.get("/insights", params={"period": period}, headers=coach.headers)).json()


async def create_past_booking(factory, coach, client, days_ago, status=BookingStatus.ATTENDED):
    event = await factory.create_event(
        coach.studio, start_at=factory.now - timedelta(days=days_ago), booked_count=1
    )
    fields = {
        "event_id": event.id,
        "membership_id": client.membership.id,
        "booked_by": coach.user.id,
        "status": status,
        "complimentary": True,
        "holds_credit": False,
        "created_at": factory.now,
    }
    await factory.insert_row(Booking, fields, {})


@pytest.mark.parametrize("period", ["week", "month", "year"])
async def test_revenue_is_the_paid_purchases_net_of_refunds(api, coach, buy_pack, refund, period):
    await buy_pack(price_cents=1999)
    await refund((await buy_pack(price_cents=7500))["id"])

    insights = await get_insights(api, coach, period)

    assert insights["revenueCents"] == insights["revenueBuckets"][-1]["amountCents"] == 1999


async def test_revenue_is_compared_with_the_previous_period(api, coach, clock, buy_pack):
    await buy_pack(price_cents=1000)
    clock.advance(days=7)
    await buy_pack(price_cents=1500)

    assert (await get_insights(api, coach, "week"))["revenueChangeRatio"] == 0.5


async def test_recurring_revenue_converts_weekly_prices(api, coach, subscribe):
    await subscribe(price_cents=8900)
    await subscribe(price_cents=1200, billing_period="week")

    assert (await get_insights(api, coach))["monthlyRecurringCents"] == 8900 + 5200


async def test_rates_are_grouped_by_class_title(api, factory, coach, client):
    await create_past_booking(factory, coach, client, 1)
    await create_past_booking(factory, coach, client, 2, BookingStatus.NO_SHOW)

    (statistics,) = (await get_insights(api, coach))["classes"]

    assert (statistics["fillRatio"], statistics["noShowRatio"]) == (0.1, 0.5)


@pytest.mark.parametrize(
    ("class_days_ago", "expected_count"), [([22, 29, 36], 1), ([20, 29, 36], 0), ([22, 29], 0)]
)
async def test_regular_lapses_after_three_weeks(
    api, factory, coach, client, class_days_ago, expected_count
):
    for days_ago in class_days_ago:
        await create_past_booking(factory, coach, client, days_ago)

    response = await api.get("/insights/attention/lapsed", headers=coach.headers)

    assert len(response.json()["items"]) == expected_count


async def test_overdue_payments_are_totalled(api, coach, owed_purchase):
    summary = (await api.get("/insights/attention", headers=coach.headers)).json()

    assert (summary["overdueCount"], summary["overdueCents"]) == (1, owed_purchase["amountCents"])
