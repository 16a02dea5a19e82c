import asyncio
from datetime import timedelta

from dev.jobs import run_due_jobs
from rondo.models.entitlements import Entitlement
from rondo.models.notifications import Notification
from rondo.models.purchases import PaymentAttempt
from rondo.services.sepa.debits import withdraw_unsent_debit
from tests.support.sepa import SETTLEMENT_TIME


async def list_notifications(factory, message_key):
    return await factory.list_rows(Notification, Notification.message_key == message_key)


async def withdraw_only_debit(context, factory):
    (attempt,) = await factory.list_rows(PaymentAttempt)
    async with context.begin_transaction() as transaction:
        return await withdraw_unsent_debit(transaction, attempt)


async def test_purchase_is_pending_with_its_credits_granted(factory, purchase):
    (entitlement,) = await factory.list_rows(Entitlement)

    assert (purchase["status"], entitlement.credits_total) == ("pending", 5)


async def test_pre_notification_states_amount_and_date(factory, purchase):
    (notification,) = await list_notifications(factory, "sepa_pre_notification")

    assert "€75.00" in notification.body
    assert "13 January 2027" in notification.body


async def test_ready_debits_have_a_count_a_total_and_a_date(sepa, client, purchase):
    await sepa.buy_pack(client, price_cents=1999)

    expected = {"count": 2, "totalCents": 9499, "collectionDate": "2027-01-13"}
    assert await sepa.get_ready_debits() == expected


async def test_collection_waits_for_the_latest_announced_date(sepa, clock, client, purchase):
    clock.advance(days=3)
    await sepa.buy_pack(client)

    assert (await sepa.create_batch())["collectionDate"] == "2027-01-18"


async def test_delayed_debit_is_announced_again_two_days_ahead(
    sepa, context, factory, clock, purchase
):
    clock.advance(days=14)
    await sepa.create_batch()

    await run_due_jobs(context)

    notifications = await list_notifications(factory, "sepa_pre_notification")
    assert "27 January 2027" in max(notifications, key=lambda item: item.created_at).body


async def test_punctual_debit_is_announced_once(context, factory, sent_batch):
    await run_due_jobs(context)

    assert len(await list_notifications(factory, "sepa_pre_notification")) == 1


async def test_concurrent_requests_put_a_debit_in_one_batch(sepa, purchase):
    requests = [sepa.send_request("POST", "/sepa/batches") for _ in range(4)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_replayed_request_returns_the_same_batch(sepa, purchase):
    headers = {"Idempotency-Key": "batch-1"}
    first_batch = await sepa.fetch_json("POST", "/sepa/batches", headers=headers)

    assert await sepa.fetch_json("POST", "/sepa/batches", headers=headers) == first_batch


async def test_discard_makes_the_debits_ready_again(sepa, purchase):
    await sepa.change_batch(await sepa.create_batch(), "discard")

    assert (await sepa.get_ready_debits())["count"] == 1


async def test_sent_batch_cannot_be_discarded(sepa, sent_batch):
    assert (await sepa.change_batch(sent_batch, "discard")).json()["code"] == "batch_status_changed"


async def test_discarded_batch_cannot_be_sent(sepa, purchase):
    batch = await sepa.create_batch()
    await sepa.change_batch(batch, "discard")

    assert (await sepa.change_batch(batch, "mark-sent")).status_code == 409


async def test_batch_is_hidden_from_another_studio(other_sepa, sent_batch):
    assert (await other_sepa.request_file(sent_batch)).status_code == 404
    assert (await other_sepa.change_batch(sent_batch, "reject")).status_code == 404
    assert await other_sepa.list_debits(sent_batch) == []


async def test_unsent_file_is_refused_after_its_upload_deadline(sepa, clock, purchase):
    batch = await sepa.create_batch()

    clock.advance(days=2)

    assert (await sepa.request_file(batch)).json()["code"] == "batch_outdated"


async def test_sent_debit_is_paid_five_business_days_after_collection(
    sepa, context, clock, purchase, sent_batch
):
    clock.set_now(SETTLEMENT_TIME)
    await run_due_jobs(context)

    assert await sepa.get_purchase_status(purchase) == "paid"


async def test_sent_debit_is_pending_during_the_return_period(
    sepa, context, clock, purchase, sent_batch
):
    clock.set_now(SETTLEMENT_TIME - timedelta(seconds=1))
    await run_due_jobs(context)

    assert await sepa.get_purchase_status(purchase) == "pending"


async def test_unsent_debit_is_never_paid(sepa, context, clock, purchase):
    await sepa.create_batch()

    clock.advance(days=20)
    await run_due_jobs(context)

    assert await sepa.get_purchase_status(purchase) == "pending"


async def test_batch_sent_late_gets_a_full_return_period(sepa, clock, purchase):
    batch = await sepa.create_batch()
    clock.advance(days=7)

    response = await sepa.change_batch(batch, "mark-sent")

    assert response.json()["settlesAt"] == "2027-01-25T23:00:00Z"


async def test_rejected_batch_is_never_paid(sepa, context, clock, purchase, sent_batch):
    await sepa.change_batch(sent_batch, "reject")

    clock.set_now(SETTLEMENT_TIME)
    await run_due_jobs(context)

    assert await sepa.get_purchase_status(purchase) == "pending"


async def test_settled_batch_cannot_be_rejected(sepa, clock, sent_batch):
    clock.set_now(SETTLEMENT_TIME)

    assert (await sepa.change_batch(sent_batch, "reject")).json()["code"] == "batch_settled"


async def test_withdrawn_debit_is_not_ready(sepa, context, factory, purchase):
    await withdraw_only_debit(context, factory)

    assert (await sepa.get_ready_debits())["count"] == 0


async def test_debit_in_a_batch_cannot_be_withdrawn(sepa, context, factory, purchase):
    await sepa.create_batch()

    assert await withdraw_only_debit(context, factory) is False


async def test_coach_is_reminded_every_second_day_while_debits_wait(
    context, factory, clock, coach, purchase
):
    for _ in range(4):
        clock.advance(days=1)
        await run_due_jobs(context)

    reminders = await list_notifications(factory, "sepa_debits_waiting")
    assert [reminder.user_id for reminder in reminders] == [coach.user.id] * 2


async def test_coach_is_not_reminded_of_a_sent_batch(context, factory, clock, sent_batch):
    clock.advance(days=2)
    await run_due_jobs(context)

    assert await list_notifications(factory, "sepa_debits_waiting") == []
