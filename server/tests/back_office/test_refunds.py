import asyncio

from dev.fake_card_processor import Outcome
from dev.jobs import run_due_jobs
from rondo.models.receipts import Receipt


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
