"""The date arithmetic of a subscription. Periods are numbered from 0."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from rondo.models.products import BillingPeriod

PERIOD_LENGTHS = {
    BillingPeriod.WEEK: relativedelta(weeks=1),
    BillingPeriod.MONTH: relativedelta(months=1),
}
# Periods that are bookable before they are billed, enough to cover the 14-day schedule.
ADVANCE_PERIOD_COUNTS = {BillingPeriod.WEEK: 2, BillingPeriod.MONTH: 1}


@dataclass(frozen=True, order=True)
class DayRange:
    """Includes both ends."""

    first_day: date
    last_day: date

    @property
    def length(self) -> timedelta:
        return self.last_day - self.first_day + timedelta(days=1)

    def contains_day(self, day: date) -> bool:
        return self.first_day <= day <= self.last_day

    def overlaps_range(self, other: "DayRange") -> bool:
        return self.first_day <= other.last_day and other.first_day <= self.last_day


@dataclass(frozen=True)
class BillingCalendar:
    start_date: date
    billing_period: BillingPeriod
    pauses: tuple[DayRange, ...] = ()

    def get_billing_date(self, period_index: int) -> date:
        """Derived from `start_date`, so clamping to a short month never carries over."""
        billing_date = self.start_date + PERIOD_LENGTHS[self.billing_period] * period_index
        for pause in sorted(self.pauses):
            if pause.first_day <= billing_date:
                billing_date += pause.length
        return billing_date

    def get_period(self, period_index: int) -> DayRange:
        last_day = self.get_billing_date(period_index + 1) - timedelta(days=1)
        return DayRange(self.get_billing_date(period_index), last_day)

    def count_periods_before(self, day: date) -> int:
        """The number of billing dates earlier than `day`."""
        period_count = 0
        while self.get_billing_date(period_count) < day:
            period_count += 1
        return period_count

    def count_started_periods(self, today: date) -> int:
        return self.count_periods_before(today + timedelta(days=1))

    def is_paused_on(self, day: date) -> bool:
        return any(pause.contains_day(day) for pause in self.pauses)

    def list_billing_dates(self, first_index: int, ends_on: date) -> list[date]:
        period_indexes = range(first_index, self.count_periods_before(ends_on))
        return [self.get_billing_date(period_index) for period_index in period_indexes]

    def replace_pauses(self, pauses: Iterable[DayRange]) -> "BillingCalendar":
        return replace(self, pauses=tuple(pauses))


def count_periods_until_end(
    calendar: BillingCalendar,
    *,
    today: date,
    billed_period_count: int,
    min_commitment_periods: int,
    cancel_notice_days: int,
) -> int:
    """The total number of periods of a subscription that is cancelled `today`."""
    period_count = max(billed_period_count, calendar.count_started_periods(today))
    notice_given_days = (calendar.get_billing_date(period_count) - today).days
    if notice_given_days < cancel_notice_days:
        period_count += 1
    return max(period_count, min_commitment_periods)


def move_end_date(
    ends_on: date | None, old_calendar: BillingCalendar, new_calendar: BillingCalendar
) -> date | None:
    """The end date that leaves the subscription the same number of periods."""
    if ends_on is None:
        return None
    return new_calendar.get_billing_date(old_calendar.count_periods_before(ends_on))
