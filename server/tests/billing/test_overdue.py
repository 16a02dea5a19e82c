import asyncio

from dev.fake_card_processor import Outcome
from dev.jobs import run_due_jobs
from rondo.models.bookings import Booking
from rondo.models.products import BillingPeriod
from rondo.models.purchases import PaymentKind, Purchase
from rondo.services.billing.offline_payments import settle_purchase_offline
from rondo.services.locking import lock_membership
from tests.support.billing import read_json, read_refusal


async def test_failed_renewal_makes_the_subscription_past_due(billing):
    subscription = await billing.fetch_subscription(await billing.create_past_due_subscription())

    assert (subscription["status"], subscription["amountOwedCents"]) == ("past_due", 8900)


async def test_failed_renewal_is_emailed_once(billing, client, mailer):
    await billing.create_past_due_subscription()

    await billing.run_jobs_on("2027-02-12", "2027-02-14")

    subjects = [email.subject for email in mailer.list_emails(client.user.email)]
    assert subjects.count("Your payment for Unlimited failed") == 1


async def test_past_due_subscriber_cannot_book(billing):
    await billing.create_past_due_subscription()

    assert read_refusal(await billing.post_booking("2027-02-12")) == (409, "payment_overdue")


async def test_retries_run_1_3_and_7_days_after_the_failure(billing):
    await billing.create_past_due_subscription()

    await billing.run_jobs_daily("2027-02-12", 10)

    assert (await billing.list_attempt_dates())[2:] == ["2027-02-12", "2027-02-14", "2027-02-18"]


async def test_subscription_expires_after_the_last_retry(billing):
    subscription = await billing.create_past_due_subscription()
    await billing.run_jobs_on("2027-02-17")
    status_before = (await billing.fetch_subscription(subscription))["status"]

    await billing.run_jobs_on("2027-02-18")

    assert status_before == "past_due"
    assert (await billing.fetch_subscription(subscription))["status"] == "expired"


async def test_retries_missed_during_downtime_run_as_one(billing):
    await billing.create_past_due_subscription()

    await billing.run_jobs_on("2027-02-25")

    assert (await billing.list_attempt_dates())[2:] == ["2027-02-25"]


async def test_past_due_subscription_is_not_billed_for_the_next_week(billing, factory):
    await billing.subscribe(Outcome.FAIL_RENEWAL, billing_period=BillingPeriod.WEEK)

    await billing.run_jobs_on("2027-01-18", "2027-01-25", "2027-02-01")

    assert len(await factory.list_rows(Purchase)) == 2


async def test_expiry_releases_future_bookings_and_tells_the_client(billing, factory):
    await billing.subscribe(Outcome.FAIL_RENEWAL)
    billing.set_date("2027-02-10")
    read_json(await billing.post_booking("2027-02-20"))

    await billing.run_jobs_on("2027-02-11", "2027-02-18")

    assert [booking.status for booking in await factory.list_rows(Booking)] == ["cancelled"]
    assert "subscription_bookings_released" in await billing.list_message_keys()


async def test_expiry_writes_off_an_unused_period(billing):
    subscription = await billing.create_past_due_subscription()

    await billing.run_jobs_on("2027-02-18")

    assert (await billing.fetch_subscription(subscription))["amountOwedCents"] == 0


async def test_used_period_stays_owed_after_expiry(billing):
    subscription = await billing.subscribe(Outcome.FAIL_RENEWAL)
    billing.set_date("2027-02-10")
    read_json(await billing.post_booking("2027-02-12"))

    await billing.run_jobs_on("2027-02-11", "2027-02-18")

    assert (await billing.fetch_subscription(subscription))["amountOwedCents"] == 8900


async def test_retry_with_the_current_method_keeps_the_billing_date(billing, card):
    subscription = await billing.create_past_due_subscription()
    await billing.set_method(subscription, card)

    await billing.run_jobs_on("2027-02-12")

    subscription = await billing.fetch_subscription(subscription)
    assert (subscription["status"], subscription["nextBillingDate"]) == ("active", "2027-03-11")


async def test_pay_now_restores_booking(billing, card):
    subscription = await billing.create_past_due_subscription()

    await billing.post_action(subscription, "pay", {"methodId": str(card.id)})

    assert (await billing.post_booking("2027-02-12")).status_code == 201


async def test_pay_now_stops_the_retries(billing, card):
    subscription = await billing.create_past_due_subscription()
    await billing.post_action(subscription, "pay", {"methodId": str(card.id)})

    await billing.run_jobs_on("2027-02-12", "2027-02-18")

    assert len(await billing.list_attempt_dates()) == 3


async def test_declined_pay_now_keeps_the_retry_schedule(billing):
    subscription = await billing.create_past_due_subscription()

    response = await billing.post_action(subscription, "pay", {})

    assert response.status_code == 402
    assert (await billing.fetch_subscription(subscription))["nextRetryOn"] == "2027-02-12"


async def test_pay_now_racing_a_retry_charges_once(billing, context, card, processor):
    subscription = await billing.create_past_due_subscription()
    await billing.set_method(subscription, card)
    billing.set_date("2027-02-12")

    await asyncio.gather(
        run_due_jobs(context), *(billing.post_action(subscription, "pay", {}) for _ in range(3))
    )

    assert processor.list_charged_amounts() == [8900, 8900]


async def test_recovery_returns_to_cancelling(billing, card):
    subscription = await billing.create_past_due_subscription()
    await billing.post_action(subscription, "cancel")

    response = await billing.post_action(subscription, "pay", {"methodId": str(card.id)})

    assert read_json(response)["status"] == "cancelling"


async def test_cash_settles_a_past_due_subscription(billing, context, factory):
    subscription = await billing.create_past_due_subscription()
    (renewal,) = await factory.list_rows(Purchase, Purchase.period_index == 1)

    async with context.begin_transaction() as transaction:
        await lock_membership(transaction, renewal.membership_id)
        purchase = await transaction.session.get_one(Purchase, renewal.id)
        await settle_purchase_offline(transaction, purchase, PaymentKind.CASH)

    assert (await billing.fetch_subscription(subscription))["status"] == "active"
