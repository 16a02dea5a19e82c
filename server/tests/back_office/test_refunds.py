import asyncio

from dev.fake_card_processor import Outcome
from dev.jobs import run_due_jobs
from rondo.models.client_actions import ClientAction
from rondo.models.purchases import PaymentAttempt
from rondo.models.receipts import Receipt
from tests.support.accounts import delete_account
from tests.support.billing import BillingDriver, read_json, read_refusal
from tests.support.booking import book_event, join_waitlist, list_live_bookings, list_message_keys


async def test_card_refund_returns_the_amount_through_the_processor(buy_pack, refund, processor):
    response = await refund((await buy_pack())["id"])

    assert (response.json()["status"], processor.list_refunded_amounts()) == ("refunded", [7500])


async def test_refund_repaid_by_the_coach_skips_the_processor(buy_pack, refund, processor):
    response = await refund((await buy_pack())["id"], method="repaid")

    assert (response.json()["status"], processor.list_refunded_amounts()) == ("refunded", [])


async def test_refund_issues_a_credit_note(buy_pack, refund, factory):
    await refund((await buy_pack())["id"])

    assert sorted(row.amount_cents for row in await factory.list_rows(Receipt)) == [-7500, 7500]


async def test_concurrent_refunds_repay_once(buy_pack, refund, processor):
    purchase = await buy_pack()

    await asyncio.gather(*(refund(purchase["id"]) for _ in range(5)))

    assert processor.list_refunded_amounts() == [7500]


async def test_refunded_credits_cannot_be_booked(api, factory, coach, client, buy_pack, refund):
    event = await factory.create_event(coach.studio)
    await refund((await buy_pack())["id"])

    response = await api.post("/bookings", json={"eventId": str(event.id)}, headers=client.headers)

    assert response.status_code == 409


async def test_refund_frees_upcoming_spots(api, factory, coach, client, buy_pack, refund):
    event = await factory.create_event(coach.studio)
    purchase = await buy_pack()
    await api.post("/bookings", json={"eventId": str(event.id)}, headers=client.headers)

    await refund(purchase["id"])

    assert (await factory.reload_row(event)).booked_count == 0


async def test_timed_out_refund_is_completed_once_by_the_job(
    api, coach, buy_pack, refund, processor, clock, context
):
    purchase = await buy_pack()
    processor.force_outcome(Outcome.TIME_OUT)
    await refund(purchase["id"])
    processor.force_outcome(None)

    clock.advance(minutes=5)
    await run_due_jobs(context)

    response = await api.get(f"/purchases/{purchase['id']}", headers=coach.headers)
    assert (response.json()["status"], processor.list_refunded_amounts()) == ("refunded", [7500])


async def test_refund_is_logged_with_its_reason(api, coach, client, buy_pack, refund):
    await refund((await buy_pack())["id"])

    response = await api.get(f"/clients/{client.user.id}/actions", headers=coach.headers)

    (action,) = response.json()["items"]
    assert (action["kind"], action["reason"], action["creditsDelta"]) == (
        "purchase_refunded",
        "Injury",
        -5,
    )


async def test_refund_can_end_the_subscription(api, client, subscribe, refund):
    subscription = await subscribe()

    await refund(subscription["latestPurchaseId"], endsSubscription=True)

    response = await api.get(f"/billing/subscriptions/{subscription['id']}", headers=client.headers)
    assert response.json()["status"] == "cancelled"


async def test_cancelling_an_amount_owed_recovers_the_subscription(
    api, client, owed_purchase, refund
):
    await refund(owed_purchase["id"])

    response = await api.get("/me/subscriptions", headers=client.headers)
    assert response.json()["items"][0]["status"] == "active"


async def test_amount_owed_cannot_be_refunded_to_a_card(owed_purchase, refund):
    response = await refund(owed_purchase["id"], method="card")

    assert response.json()["code"] == "not_refundable"


async def test_refund_that_ends_the_subscription_tells_the_client(
    factory, client, subscribe, refund
):
    await refund((await subscribe())["latestPurchaseId"], endsSubscription=True)

    assert sorted(await list_message_keys(factory, client)) == ["ended_by_coach", "refund_card"]


async def test_refund_that_ends_the_subscription_logs_both(factory, subscribe, refund):
    await refund((await subscribe())["latestPurchaseId"], endsSubscription=True)

    kinds = sorted(action.kind for action in await factory.list_rows(ClientAction))
    assert kinds == ["purchase_refunded", "subscription_ended"]


async def test_refund_promotes_the_waitlist(api, factory, coach, client, buy_pack, refund):
    event = await factory.create_event(coach.studio, capacity=1)
    purchase = await buy_pack()
    await book_event(api, client, event)
    waiting_client = await factory.create_client(coach.studio)
    await factory.create_entitlement(waiting_client)
    await join_waitlist(api, waiting_client, event)

    await refund(purchase["id"])

    (booking,) = await list_live_bookings(factory)
    assert booking.membership_id == waiting_client.membership.id


async def test_cancelled_amount_owed_is_not_retried(context, factory, clock, owed_purchase, refund):
    await refund(owed_purchase["id"])

    clock.advance(days=7)
    await run_due_jobs(context)

    attempts = await factory.list_rows(PaymentAttempt)
    assert sorted(attempt.status for attempt in attempts) == ["failed", "succeeded"]


async def test_pause_does_not_restore_a_refunded_period(
    api, factory, coach, client, subscribe, refund
):
    subscription = await subscribe()
    await refund(subscription["latestPurchaseId"])
    billing = BillingDriver(api, factory, coach, client)

    read_json(await billing.post_pause(subscription, "2027-01-20", "2027-01-22", actor=coach))

    assert read_refusal(await billing.post_booking("2027-01-13")) == (409, "no_credits_left")


async def test_deleting_the_client_erases_the_logged_reason(api, factory, client, buy_pack, refund):
    await refund((await buy_pack())["id"])

    await delete_account(api, client)

    assert [action.reason for action in await factory.list_rows(ClientAction)] == [""]
