import asyncio
from dataclasses import replace
from uuid import UUID

from dev.jobs import run_due_jobs
from rondo.models.products import BillingPeriod
from rondo.models.purchases import Purchase
from rondo.services.billing.automatic_payments import renew_subscription
from tests.support.billing import read_json, read_refusal


async def test_subscription_from_31_january_is_billed_on_the_last_days(billing):
    billing.set_date("2027-01-31")
    await billing.subscribe()

    await billing.run_jobs_on("2027-02-27", "2027-02-28", "2027-03-30", "2027-03-31")

    assert await billing.list_attempt_dates() == ["2027-01-31", "2027-02-28", "2027-03-31"]


async def test_renewal_is_due_at_midnight_in_the_studio(billing, context, processor):
    await billing.subscribe()
    billing.set_date("2027-02-10", hour=23, minute=59)
    await run_due_jobs(context)
    charge_count_before_midnight = len(processor.list_charged_amounts())

    await billing.run_jobs_after(minutes=1)

    assert (charge_count_before_midnight, len(processor.list_charged_amounts())) == (1, 2)


async def test_concurrent_renewal_jobs_charge_and_grant_once(billing, context, processor):
    subscription = await billing.subscribe()
    billing.set_date("2027-02-11")

    await asyncio.gather(*(renew_subscription(context, UUID(subscription["id"])) for _ in range(4)))

    assert processor.list_charged_amounts() == [8900, 8900]
    assert [period.period_index for period in await billing.list_periods()] == [0, 1, 2]


async def test_jobs_bill_each_period_missed_during_downtime(billing, processor):
    subscription = await billing.subscribe(billing_period=BillingPeriod.WEEK)

    await billing.run_jobs_on("2027-02-02")

    assert len(processor.list_charged_amounts()) == 4
    assert (await billing.fetch_subscription(subscription))["nextBillingDate"] == "2027-02-08"


async def test_renewal_keeps_the_terms_of_an_edited_product(billing, coach, processor):
    subscription = await billing.subscribe()
    changes = {"priceCents": 12000, "status": "archived"}
    path = f"/products/{subscription['productId']}"
    read_json(await billing.send_request("PATCH", path, changes, actor=coach))

    await billing.run_jobs_on("2027-02-11")

    assert processor.list_charged_amounts() == [8900, 8900]


async def test_free_subscription_renews_without_a_charge(billing, factory, processor):
    await billing.subscribe(price_cents=0)

    await billing.run_jobs_on("2027-02-11")

    assert [purchase.status for purchase in await factory.list_rows(Purchase)] == ["paid", "paid"]
    assert processor.list_charged_amounts() == []


async def test_weekly_subscriber_can_book_14_days_ahead(billing):
    await billing.subscribe(billing_period=BillingPeriod.WEEK)
    billing.set_date("2027-01-17")

    assert (await billing.post_booking("2027-01-31")).status_code == 201


async def test_booking_uses_the_period_of_the_class_date(billing):
    await billing.subscribe(credits=4)
    billing.set_date("2027-02-05")

    await billing.post_booking("2027-02-11")

    assert [period.credits_used for period in await billing.list_periods()] == [0, 1]


async def test_credits_do_not_roll_over(billing):
    subscription = await billing.subscribe(credits=4)

    await billing.run_jobs_on("2027-02-11")

    assert (await billing.fetch_subscription(subscription))["creditsLeft"] == 4


async def test_changed_method_pays_the_next_renewal(billing, factory, client):
    subscription = await billing.subscribe()
    new_card = await factory.create_card(client, last4="4444")
    await billing.set_method(subscription, new_card)

    await billing.run_jobs_on("2027-02-11")

    (renewal,) = await factory.list_rows(Purchase, Purchase.period_index == 1)
    assert renewal.payment_method_id == new_card.id


async def test_expired_card_cannot_become_the_method(billing, factory, client):
    subscription = await billing.subscribe()

    response = await billing.set_method(
        subscription, await factory.create_card(client, exp_year=2026)
    )

    assert read_refusal(response) == (409, "payment_method_expired")


async def test_renewal_with_an_expired_card_fails_without_a_charge(billing, factory, client):
    card = await factory.create_card(client, exp_month=1, exp_year=2027)
    subscription = await billing.subscribe(card=card)

    await billing.run_jobs_on("2027-02-11")

    subscription = await billing.fetch_subscription(subscription)
    assert (subscription["status"], subscription["failureReason"]) == ("past_due", "expired_card")


async def test_card_renewal_without_a_processor_is_not_paid(billing, context):
    subscription = await billing.subscribe()
    context.adapters = replace(context.adapters, card_processor=None)

    await billing.run_jobs_on("2027-02-11")

    assert (await billing.fetch_subscription(subscription))["amountOwedCents"] == 8900


async def test_expiring_card_is_announced_once_in_its_last_month(billing, factory, client, mailer):
    await billing.subscribe(card=await factory.create_card(client, exp_month=2, exp_year=2027))

    await billing.run_jobs_on("2027-01-31", "2027-02-01", "2027-02-02")

    emails = mailer.list_emails(client.user.email)
    (notice,) = [email for email in emails if email.subject == "Your card is expiring"]
    assert "02/2027" in notice.text


async def test_timeline_lists_the_paid_and_the_committed_payments(billing):
    subscription = await billing.subscribe(min_commitment_periods=3)

    timeline = [(entry["dueOn"], entry["status"]) for entry in subscription["timeline"]]

    assert timeline == [
        ("2027-01-11", "paid"),
        ("2027-02-11", "upcoming"),
        ("2027-03-11", "upcoming"),
    ]


async def test_subscription_is_hidden_from_another_client(billing, factory, coach):
    subscription = await billing.subscribe()
    stranger = await factory.create_client(coach.studio)

    assert (await billing.call_subscription("GET", subscription, actor=stranger)).status_code == 404
