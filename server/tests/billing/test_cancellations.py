from dev.fake_card_processor import Outcome
from rondo.models.bookings import Booking
from rondo.models.client_actions import ClientAction
from tests.support.billing import read_json, read_refusal


async def test_cancellation_in_the_first_period_ends_with_the_commitment(billing):
    subscription = await billing.subscribe(min_commitment_periods=3)

    cancelled = read_json(await billing.post_action(subscription, "cancel"))

    assert (cancelled["status"], cancelled["endsOn"]) == ("cancelling", "2027-04-11")


async def test_commitment_is_billed_in_full_and_the_end_date_is_not(billing):
    billing.set_date("2027-01-15")
    subscription = await billing.subscribe(min_commitment_periods=3)
    billing.set_date("2027-01-20")
    await billing.post_action(subscription, "cancel")

    await billing.run_jobs_on("2027-02-15", "2027-03-15", "2027-04-15", "2027-05-15")

    subscription = await billing.fetch_subscription(subscription)
    assert await billing.list_attempt_dates() == ["2027-01-15", "2027-02-15", "2027-03-15"]
    assert (subscription["status"], subscription["endsOn"]) == ("cancelled", "2027-04-15")


async def test_downtime_past_the_end_date_bills_the_remaining_periods(billing, processor):
    subscription = await billing.subscribe(min_commitment_periods=3)
    await billing.post_action(subscription, "cancel")

    await billing.run_jobs_on("2027-07-01")

    assert len(processor.list_charged_amounts()) == 3


async def test_preview_shows_the_end_date_and_payment_of_a_missed_notice(billing):
    subscription = await billing.subscribe(cancel_notice_days=7)
    billing.set_date("2027-02-05")

    preview = await billing.fetch_subscription(subscription, "/cancellation-preview")

    assert (preview["endsOn"], preview["isExtendedByNotice"]) == ("2027-03-11", True)
    assert preview["remainingPayments"] == [{"dueOn": "2027-02-11", "amountCents": 8900}]


async def test_repeated_cancellation_keeps_the_first_end_date(billing):
    subscription = await billing.subscribe(cancel_notice_days=7)
    await billing.post_action(subscription, "cancel")
    billing.set_date("2027-02-10")

    assert read_json(await billing.post_action(subscription, "cancel"))["endsOn"] == "2027-02-11"


async def test_cancellation_is_confirmed_by_email(billing, client, mailer):
    await billing.post_action(await billing.subscribe(), "cancel")

    await billing.run_jobs_after(minutes=1)

    emails = {email.subject: email.text for email in mailer.list_emails(client.user.email)}
    assert "11 February 2027" in emails["Your cancellation is confirmed"]


async def test_end_date_is_not_bookable(billing):
    await billing.post_action(await billing.subscribe(), "cancel")
    billing.set_date("2027-02-05")

    assert (await billing.post_booking("2027-02-10")).status_code == 201
    assert (await billing.post_booking("2027-02-11")).status_code == 409


async def test_cancellation_releases_only_bookings_from_the_end_date(billing, factory):
    subscription = await billing.subscribe()
    billing.set_date("2027-02-05")
    kept_booking = read_json(await billing.post_booking("2027-02-10"))
    await billing.post_booking("2027-02-11")

    await billing.post_action(subscription, "cancel")

    bookings = await factory.list_rows(Booking, Booking.status == "booked")
    assert [str(booking.id) for booking in bookings] == [kept_booking["id"]]


async def test_kept_subscription_renews(billing, processor):
    subscription = await billing.subscribe()
    await billing.post_action(subscription, "cancel")

    kept = read_json(await billing.post_action(subscription, "keep"))
    await billing.run_jobs_on("2027-02-11")

    assert (kept["status"], processor.list_charged_amounts()) == ("active", [8900, 8900])


async def test_kept_subscription_is_bookable_in_the_next_period(billing):
    subscription = await billing.subscribe()
    billing.set_date("2027-02-05")
    await billing.post_action(subscription, "cancel")

    await billing.post_action(subscription, "keep")

    assert (await billing.post_booking("2027-02-12")).status_code == 201


async def test_subscription_cannot_be_kept_on_its_end_date(billing):
    subscription = await billing.subscribe()
    await billing.post_action(subscription, "cancel")
    billing.set_date("2027-02-11")

    response = await billing.post_action(subscription, "keep")

    assert read_refusal(response) == (409, "subscription_already_ended")


async def test_cancellation_waits_for_an_unknown_first_payment(billing):
    subscription = await billing.subscribe(Outcome.TIME_OUT)

    response = await billing.post_action(subscription, "cancel")

    assert read_refusal(response) == (409, "payment_pending")


async def test_coach_ends_a_subscription_today_despite_its_commitment(billing, coach, processor):
    subscription = await billing.subscribe(min_commitment_periods=3)

    ended = read_json(await billing.post_action(subscription, "end", {}, actor=coach))
    await billing.run_jobs_on("2027-02-11")

    assert (ended["status"], ended["endsOn"]) == ("cancelled", "2027-01-11")
    assert processor.list_charged_amounts() == [8900]


async def test_repeated_end_is_logged_once_with_its_reason(billing, coach, factory):
    subscription = await billing.subscribe()

    for _ in range(2):
        await billing.post_action(subscription, "end", {"reason": "Moved away"}, actor=coach)

    assert [action.reason for action in await factory.list_rows(ClientAction)] == ["Moved away"]


async def test_client_cannot_undo_the_period_end_that_the_coach_set(billing, coach):
    subscription = await billing.subscribe(min_commitment_periods=3)
    response = await billing.post_action(subscription, "end", {"atPeriodEnd": True}, actor=coach)

    assert read_json(response)["endsOn"] == "2027-02-11"
    assert read_refusal(await billing.post_action(subscription, "keep")) == (409, "ended_by_coach")


async def test_coach_of_another_studio_cannot_end_a_subscription(billing, factory):
    subscription = await billing.subscribe()

    response = await billing.post_action(
        subscription, "end", {}, actor=await factory.create_coach()
    )

    assert response.status_code == 404
