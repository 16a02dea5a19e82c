from datetime import date

import pytest

from rondo.services.sepa.batches import get_collection_date
from rondo.services.sepa.business_days import add_business_days, is_business_day


@pytest.mark.parametrize(
    "day",
    ["2027-01-01", "2027-01-09", "2027-03-26", "2027-03-29", "2028-05-01", "2028-12-26"],
)
def test_weekends_and_target_holidays_are_not_business_days(day):
    assert not is_business_day(date.fromisoformat(day))


def test_add_business_days_skips_easter():
    assert add_business_days(date(2027, 3, 24), 5) == date(2027, 4, 2)


def test_weekend_upload_is_collected_on_tuesday():
    saturday, monday = date(2027, 1, 16), date(2027, 1, 18)

    assert get_collection_date(saturday, earliest_date=monday) == date(2027, 1, 19)
