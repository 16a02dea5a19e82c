import pytest

from rondo.models.bookings import Booking
from rondo.models.client_actions import ClientAction
from tests.support.billing import read_json, read_refusal


@pytest.fixture
async def subscription(billing):
    return await billing.subscribe(min_commitment_periods=3, allows_client_pause=True)


async def test_pause_moves_billing_and_commitment_by_its_length(billing, subscription):
    paused = read_json(await billing.post_pause(subscription, "2027-01-15", "2027-01-24"))

    assert (paused["nextBillingDate"], paused["commitmentEndsAt"]) == ("2027-02-21", "2027-04-21")


async def test_renewals_follow_the_moved_dates(billing, subscription):
    await billing.post_pause(subscription, "2027-01-15", "2027-01-24")

    await billing.run_jobs_on("2027-02-11", "2027-02-21", "2027-03-11", "2027-03-21")

    assert (await billing.list_attempt_dates())[1:] == ["2027-02-21", "2027-03-21"]


async def test_preview_shows_the_effect_and_changes_nothing(billing, subscription):
    await billing.post_booking("2027-01-16")

    suffix = "/pause-preview?firstDay=2027-01-15&lastDay=2027-01-24"
    preview = await billing.fetch_subscription(subscription, suffix)

    assert (preview["nextBillingDate"], preview["releasedBookingCount"]) == ("2027-02-21", 1)
    assert (await billing.fetch_subscription(subscription))["nextBillingDate"] == "2027-02-11"


async def test_pause_releases_only_the_bookings_inside_it(billing, factory, subscription):
    await billing.post_booking("2027-01-20")
    kept_booking = read_json(await billing.post_booking("2027-01-21"))

    await billing.post_pause(subscription, "2027-01-15", "2027-01-20")

    bookings = await factory.list_rows(Booking, Booking.status == "booked")
    assert [str(booking.id) for booking in bookings] == [kept_booking["id"]]


async def test_paused_day_is_not_bookable(billing, subscription):
    await billing.post_pause(subscription, "2027-01-15", "2027-01-20")

    assert read_refusal(await billing.post_booking("2027-01-15")) == (409, "subscription_paused")


async def test_booking_moves_to_the_period_that_now_covers_its_date(billing, subscription):
    billing.set_date("2027-02-01")
    await billing.post_booking("2027-02-12")

    await billing.post_pause(subscription, "2027-02-02", "2027-02-08")

    assert [period.credits_used for period in await billing.list_periods()] == [1, 0]


async def test_moved_booking_is_released_when_its_new_period_has_no_credit(billing):
    subscription = await billing.subscribe(credits=1, allows_client_pause=True)
    billing.set_date("2027-02-01")
    await billing.post_booking("2027-02-01")
    await billing.post_booking("2027-02-12")

    await billing.post_pause(subscription, "2027-02-02", "2027-02-08")

    assert [period.credits_used for period in await billing.list_periods()] == [1, 0]
    assert "subscription_bookings_released" in await billing.list_message_keys()


async def test_pause_moves_the_end_date_of_a_cancelled_subscription(billing, subscription):
    await billing.post_action(subscription, "cancel")

    paused = read_json(await billing.post_pause(subscription, "2027-01-15", "2027-01-24"))

    assert paused["endsOn"] == "2027-04-21"


async def test_repeated_pause_request_moves_the_dates_once(billing, subscription):
    await billing.post_pause(subscription, "2027-01-15", "2027-01-24")

    paused = read_json(await billing.post_pause(subscription, "2027-01-15", "2027-01-24"))

    assert paused["nextBillingDate"] == "2027-02-21"


@pytest.mark.parametrize(
    ("today", "expected_date"), [("2027-01-12", "2027-02-11"), ("2027-01-18", "2027-02-14")]
)
async def test_resuming_counts_only_the_days_that_passed(
    billing, subscription, today, expected_date
):
    paused = read_json(await billing.post_pause(subscription, "2027-01-15", "2027-01-24"))
    billing.set_date(today)

    suffix = f"/pauses/{paused['pauses'][0]['id']}"
    resumed = read_json(await billing.call_subscription("DELETE", subscription, suffix))

    assert (resumed["nextBillingDate"], resumed["pauses"]) == (expected_date, [])


async def test_client_cannot_pause_unless_the_product_allows_it(billing):
    response = await billing.post_pause(await billing.subscribe(), "2027-01-15", "2027-01-24")

    assert read_refusal(response) == (409, "pause_not_allowed")


async def test_pause_by_the_coach_is_logged(billing, coach, factory):
    await billing.post_pause(await billing.subscribe(), "2027-01-15", "2027-01-24", actor=coach)

    (action,) = await factory.list_rows(ClientAction)
    assert (action.kind, action.reason) == ("subscription_paused", "Knee injury")


async def test_overlapping_pause_is_refused(billing, subscription):
    await billing.post_pause(subscription, "2027-01-15", "2027-01-24")

    response = await billing.post_pause(subscription, "2027-01-24", "2027-01-30")

    assert read_refusal(response) == (409, "pause_overlaps")


async def test_past_due_subscription_cannot_be_paused(billing, coach):
    subscription = await billing.create_past_due_subscription()

    response = await billing.post_pause(subscription, "2027-02-15", "2027-02-20", actor=coach)

    assert read_refusal(response) == (409, "pause_while_overdue")


@pytest.mark.parametrize(
    ("first_day", "last_day", "expected_fields"),
    [
        ("2027-01-10", "2027-01-20", {"firstDay": "pause_in_past"}),
        ("2027-01-20", "2027-01-19", {"lastDay": "pause_reversed"}),
        ("2027-01-20", "2027-12-31", {"lastDay": "pause_too_long"}),
        ("2099-01-01", "2099-01-02", {"firstDay": "pause_too_distant"}),
    ],
)
async def test_invalid_range_names_its_field(
    billing, subscription, first_day, last_day, expected_fields
):
    response = await billing.post_pause(subscription, first_day, last_day)

    assert response.json()["fields"] == expected_fields


@pytest.mark.parametrize(("today", "expected_status"), [("2027-02-04", 200), ("2027-02-05", 409)])
async def test_resuming_is_refused_when_only_the_pause_gave_enough_notice(
    billing, today, expected_status
):
    subscription = await billing.subscribe(cancel_notice_days=7, allows_client_pause=True)
    billing.set_date(today)
    paused = read_json(await billing.post_pause(subscription, "2027-02-06", "2027-02-20"))
    await billing.post_action(subscription, "cancel")

    suffix = f"/pauses/{paused['pauses'][0]['id']}"
    response = await billing.call_subscription("DELETE", subscription, suffix)

    assert response.status_code == expected_status
