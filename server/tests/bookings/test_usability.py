import asyncio
from datetime import date, timedelta

import pytest
from sqlalchemy import update

from rondo.models.bookings import Booking, BookingStatus
from rondo.models.purchases import PaymentKind, Purchase, PurchaseStatus
from rondo.models.subscriptions import SubscriptionPause, SubscriptionStatus
from tests.support.booking import (
    book_event,
    create_period,
    create_subscription,
    get_options,
    get_paris_time,
    get_refusal,
    post_booking,
    post_cancellation,
)

EVENT_DAY = date(2027, 1, 12)
DAY = timedelta(days=1)


async def get_reason(api, client, event):
    return (await get_options(api, client, event))["unusableReason"]


@pytest.fixture
async def once_a_week(factory, client):
    subscription = await create_subscription(factory, client, weekly_booking_limit=1)
    await create_period(factory, client, subscription)


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"valid_until": EVENT_DAY}, None),
        ({"valid_until": EVENT_DAY - DAY}, "entitlement_expired"),
        ({"valid_from": EVENT_DAY}, None),
        ({"valid_from": EVENT_DAY + DAY}, "entitlement_not_started"),
        ({"credits_used": 4}, None),
        ({"credits_used": 5}, "no_credits_left"),
        ({"credits_total": None, "credits_used": 500}, None),
    ],
)
async def test_pack_usability(api, factory, client, event, overrides, expected_reason):
    await factory.create_entitlement(client, **overrides)

    assert await get_reason(api, client, event) == expected_reason


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"status": SubscriptionStatus.PENDING}, None),
        ({"status": SubscriptionStatus.CANCELLING, "ends_on": EVENT_DAY + DAY}, None),
        ({"status": SubscriptionStatus.CANCELLING, "ends_on": EVENT_DAY}, "subscription_ended"),
        ({"status": SubscriptionStatus.PAST_DUE}, "payment_overdue"),
        ({"status": SubscriptionStatus.EXPIRED}, "subscription_ended"),
        ({"status": SubscriptionStatus.CANCELLED}, "subscription_ended"),
    ],
)
async def test_subscription_usability(api, factory, client, event, overrides, expected_reason):
    await create_period(factory, client, await create_subscription(factory, client, **overrides))

    assert await get_reason(api, client, event) == expected_reason


async def test_validity_uses_the_class_date_in_the_studios_time_zone(api, factory, coach, client):
    event = await factory.create_event(coach.studio, start_at=get_paris_time(1, 13, 0, 30))
    await factory.create_entitlement(client, valid_until=EVENT_DAY)

    assert await get_reason(api, client, event) == "entitlement_expired"


async def test_pack_covers_a_listed_category(api, factory, client, event):
    await factory.create_entitlement(client, category_ids=[event.category_id])

    assert await get_reason(api, client, event) is None


async def test_pack_does_not_cover_another_category(api, factory, coach, client, event):
    category = await factory.create_category(coach.studio)
    await factory.create_entitlement(client, category_ids=[category.id])

    assert await get_reason(api, client, event) == "category_not_covered"


async def test_paused_subscription_is_unusable(api, factory, client, event):
    subscription = await create_subscription(factory, client)
    await create_period(factory, client, subscription)
    pause = {"subscription_id": subscription.id, "first_day": EVENT_DAY, "last_day": EVENT_DAY}
    await factory.insert_row(SubscriptionPause, pause, {})

    assert await get_reason(api, client, event) == "subscription_paused"


async def test_pack_with_a_failed_debit_reports_the_overdue_payment(
    api, factory, coach, client, event
):
    product = await factory.create_product(coach.studio)
    purchase_fields = {
        "studio_id": coach.studio.id,
        "membership_id": client.membership.id,
        "product_id": product.id,
        "amount_cents": product.price_cents,
        "status": PurchaseStatus.FAILED,
        "payment_kind": PaymentKind.SEPA,
        "created_at": factory.now,
        "owed_since": factory.now,
    }
    purchase = await factory.insert_row(Purchase, product.copy_terms(), purchase_fields)
    await factory.create_entitlement(client, purchase_id=purchase.id, revoked_at=factory.now)

    assert await get_reason(api, client, event) == "payment_overdue"


async def test_revoked_pack_has_no_credits(api, factory, client, event):
    await factory.create_entitlement(client, revoked_at=factory.now)

    assert await get_reason(api, client, event) == "no_credits_left"


async def test_options_list_only_usable_entitlements(api, factory, client, event, pack):
    await factory.create_entitlement(client, credits_used=5)

    options = await get_options(api, client, event)

    assert [entitlement["id"] for entitlement in options["entitlements"]] == [str(pack.id)]


async def test_default_is_the_pack_that_expires_first(api, factory, client, event, pack):
    earlier_pack = await factory.create_entitlement(client, valid_until=pack.valid_until - DAY)

    assert (await get_options(api, client, event))["defaultEntitlementId"] == str(earlier_pack.id)


async def test_default_prefers_an_unlimited_subscription(api, factory, client, event):
    await factory.create_entitlement(client, valid_until=EVENT_DAY)
    period = await create_period(factory, client, await create_subscription(factory, client))

    assert (await get_options(api, client, event))["defaultEntitlementId"] == str(period.id)


async def test_booking_uses_the_period_of_the_class_date(api, factory, client, event):
    subscription = await create_subscription(factory, client)
    await create_period(factory, client, subscription, valid_until=EVENT_DAY - DAY)
    next_period = await create_period(
        factory, client, subscription, period_index=1, valid_from=EVENT_DAY
    )

    assert (await book_event(api, client, event))["entitlementId"] == str(next_period.id)


async def test_weekly_limit_includes_sunday_night(api, factory, coach, client, event, once_a_week):
    sunday_event = await factory.create_event(coach.studio, start_at=get_paris_time(1, 17, 23, 30))
    await book_event(api, client, event)

    response = await post_booking(api, client, sunday_event)

    assert get_refusal(response) == (409, "weekly_limit_reached")


async def test_weekly_limit_restarts_on_monday(api, factory, coach, client, event, once_a_week):
    monday_event = await factory.create_event(coach.studio, start_at=get_paris_time(1, 18, 0, 30))
    await book_event(api, client, event)

    assert await get_reason(api, client, monday_event) is None


async def test_weekly_limit_counts_across_periods(api, factory, coach, client, event):
    subscription = await create_subscription(factory, client, weekly_booking_limit=1)
    await create_period(factory, client, subscription, valid_until=EVENT_DAY)
    await create_period(factory, client, subscription, period_index=1, valid_from=EVENT_DAY + DAY)
    friday_event = await factory.create_event(coach.studio, start_at=get_paris_time(1, 15))
    await book_event(api, client, event)

    assert await get_reason(api, client, friday_event) == "weekly_limit_reached"


async def test_weekly_limit_counts_a_no_show(api, context, client, event, once_a_week):
    await book_event(api, client, event)
    async with context.begin_transaction() as transaction:
        await transaction.session.execute(update(Booking).values(status=BookingStatus.NO_SHOW))

    assert await get_reason(api, client, event) == "weekly_limit_reached"


@pytest.mark.parametrize(
    ("refund_credit", "expected_reason"), [(True, None), (False, "weekly_limit_reached")]
)
async def test_weekly_limit_counts_a_cancellation_only_without_refund(
    api, coach, client, event, once_a_week, refund_credit, expected_reason
):
    booking = await book_event(api, client, event)
    await post_cancellation(api, coach, booking, refundCredit=refund_credit)

    assert await get_reason(api, client, event) == expected_reason


async def test_weekly_limit_holds_under_concurrent_bookings(
    api, factory, coach, client, once_a_week
):
    events = [await factory.create_event(coach.studio) for _ in range(6)]

    responses = await asyncio.gather(*(post_booking(api, client, event) for event in events))

    assert sum(response.status_code == 201 for response in responses) == 1


async def test_weekly_limit_is_reported_before_an_empty_pack(
    api, factory, client, event, once_a_week
):
    await factory.create_entitlement(client, credits_used=5)
    await book_event(api, client, event)

    options = await get_options(api, client, event)

    assert options["unusableEntitlement"]["weeklyBookingLimit"] == 1
