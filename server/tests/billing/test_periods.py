from datetime import UTC, date, datetime, timedelta

import pytest

from rondo.models.products import BillingPeriod
from rondo.services.billing.periods import BillingCalendar, DayRange, count_periods_until_end
from rondo.services.billing.transitions import (
    derive_live_status,
    get_next_check_time,
    get_next_retry_date,
)

MONTHLY = BillingCalendar(date(2027, 1, 15), BillingPeriod.MONTH)


def test_billing_dates_clamp_to_the_month_end_without_drift():
    calendar = BillingCalendar(date(2027, 1, 31), BillingPeriod.MONTH)

    billing_dates = [str(calendar.get_billing_date(index)) for index in (1, 2, 13)]

    assert billing_dates == ["2027-02-28", "2027-03-31", "2028-02-29"]


def test_billing_date_belongs_to_the_new_period():
    assert MONTHLY.get_period(1) == DayRange(date(2027, 2, 15), date(2027, 3, 14))


def test_pause_that_starts_on_a_billing_date_moves_that_date():
    calendar = MONTHLY.replace_pauses([DayRange(date(2027, 2, 15), date(2027, 2, 21))])

    assert calendar.get_billing_date(1) == date(2027, 2, 22)


def test_second_pause_moves_a_billing_date_that_the_first_moved_into_it():
    first_pause = DayRange(date(2027, 2, 1), date(2027, 2, 10))
    second_pause = DayRange(date(2027, 2, 20), date(2027, 2, 21))

    calendar = MONTHLY.replace_pauses([second_pause, first_pause])

    assert calendar.get_billing_date(1) == date(2027, 2, 27)


@pytest.mark.parametrize(
    ("today", "commitment", "notice_days", "expected_count"),
    [
        pytest.param(date(2027, 1, 20), 0, 0, 1, id="period end"),
        pytest.param(date(2027, 1, 20), 3, 0, 3, id="commitment"),
        pytest.param(date(2027, 2, 8), 0, 7, 1, id="exact notice"),
        pytest.param(date(2027, 2, 9), 0, 7, 2, id="missed notice"),
        pytest.param(date(2027, 2, 9), 3, 7, 3, id="missed notice within the commitment"),
        pytest.param(date(2027, 2, 15), 0, 0, 2, id="billing date before the renewal job"),
    ],
)
def test_period_count_of_a_cancelled_subscription(today, commitment, notice_days, expected_count):
    period_count = count_periods_until_end(
        MONTHLY,
        today=today,
        billed_period_count=1,
        min_commitment_periods=commitment,
        cancel_notice_days=notice_days,
    )

    assert period_count == expected_count


@pytest.mark.parametrize(
    ("is_owed", "is_cancelled", "is_pending", "expected_status"),
    [
        (False, False, False, "active"),
        (False, False, True, "pending"),
        (False, True, True, "cancelling"),
        (True, True, False, "past_due"),
    ],
)
def test_live_status(is_owed, is_cancelled, is_pending, expected_status):
    status = derive_live_status(
        has_amount_owed=is_owed,
        is_cancel_requested=is_cancelled,
        is_first_payment_pending=is_pending,
    )

    assert status == expected_status


@pytest.mark.parametrize(("day", "expected_day"), [(1, 2), (2, 4), (4, 8), (6, 8), (8, None)])
def test_next_retry_date(day, expected_day):
    retry_date = get_next_retry_date(date(2027, 3, 1), date(2027, 3, day))

    assert retry_date == (expected_day and date(2027, 3, expected_day))


@pytest.mark.parametrize(("minutes", "expected_minutes"), [(0, 1), (1, 5), (5, 60), (60, 1500)])
def test_next_reconciliation_time(minutes, expected_minutes):
    attempted_at = datetime(2027, 3, 1, tzinfo=UTC)

    check_time = get_next_check_time(attempted_at, attempted_at + timedelta(minutes=minutes))

    assert check_time == attempted_at + timedelta(minutes=expected_minutes)
