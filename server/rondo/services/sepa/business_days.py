"""The TARGET calendar, on which SEPA payments settle."""

from datetime import date

from dateutil.easter import easter

from rondo.services.dates import ONE_DAY

FIXED_HOLIDAYS = {(1, 1), (5, 1), (12, 25), (12, 26)}
GOOD_FRIDAY_AND_EASTER_MONDAY_OFFSETS = {-2, 1}


def is_business_day(day: date) -> bool:
    return (
        day.isoweekday() <= 5
        and (day.month, day.day) not in FIXED_HOLIDAYS
        and (day - easter(day.year)).days not in GOOD_FRIDAY_AND_EASTER_MONDAY_OFFSETS
    )


def roll_to_business_day(day: date) -> date:
    """Returns `day`, or the first business day after it."""
    while not is_business_day(day):
        day += ONE_DAY
    return day


def add_business_days(day: date, day_count: int) -> date:
    for _ in range(day_count):
        day = roll_to_business_day(day + ONE_DAY)
    return day


def get_previous_business_day(day: date) -> date:
    day -= ONE_DAY
    while not is_business_day(day):
        day -= ONE_DAY
    return day
