from datetime import timedelta

import pytest

from rondo.models.purchases import PaymentKind, Purchase, PurchaseStatus


async def set_attendance(planner, booking_id, status):
    return await planner.send_request("PUT", f"/bookings/{booking_id}/attendance", status=status)


async def list_values(planner, event, field_name):
    return [entry[field_name] for entry in (await planner.get_roster(event))["entries"]]


@pytest.fixture
async def later_event(factory, coach, event):
    return await factory.create_event(coach.studio, start_at=event.start_at + timedelta(days=1))


async def test_roster_sorts_names_ignoring_case_and_accents(planner, factory, coach, event):
    for name in ["Zoé", "Élise", "anna"]:
        await planner.book_client(event, await factory.create_client(coach.studio, name=name))

    assert await list_values(planner, event, "name") == ["anna", "Élise", "Zoé"]


async def test_roster_names_product(planner, event, client, pack):
    await planner.book_client(event, client, pack)

    assert await list_values(planner, event, "productName") == [pack.name]


@pytest.mark.parametrize(
    ("refund_credit", "expected_statuses"), [(True, ["booked"]), (False, ["booked", "cancelled"])]
)
async def test_rebooking_hides_cancellation_unless_it_holds_a_credit(
    planner, event, client, pack, refund_credit, expected_statuses
):
    booking_id = await planner.book_client(event, client, pack)
    await planner.send_request("POST", f"/bookings/{booking_id}/cancel", refundCredit=refund_credit)

    await planner.book_client(event, client, pack)

    assert await list_values(planner, event, "status") == expected_statuses


async def test_only_earliest_class_is_flagged_first(planner, event, later_event, client):
    await planner.book_client(later_event, client)
    await planner.book_client(event, client)

    assert await list_values(planner, event, "isFirstClass") == [True]
    assert await list_values(planner, later_event, "isFirstClass") == [False]


async def test_only_latest_class_is_flagged_last_credit(
    planner, factory, event, later_event, client
):
    pack = await factory.create_entitlement(client, credits_total=2)
    await planner.book_client(later_event, client, pack)
    await planner.book_client(event, client, pack)

    assert await list_values(planner, event, "isLastCredit") == [False]
    assert await list_values(planner, later_event, "isLastCredit") == [True]


async def test_amount_owed_is_flagged_overdue(planner, factory, coach, event, client):
    product = await factory.create_product(coach.studio)
    purchase = {
        "studio_id": coach.studio.id,
        "membership_id": client.membership.id,
        "product_id": product.id,
        "amount_cents": product.price_cents,
        "status": PurchaseStatus.FAILED,
        "payment_kind": PaymentKind.SEPA,
        "created_at": factory.now,
        "owed_since": factory.now,
    }
    await factory.insert_row(Purchase, product.copy_terms(), purchase)
    await planner.book_client(event, client)

    assert await list_values(planner, event, "hasOverduePayment") == [True]


async def test_waitlist_is_in_joining_order(api, planner, factory, coach):
    event = await factory.create_event(coach.studio, capacity=1, booked_count=1)
    for name in ["Zoé", "Anna"]:
        client = await factory.create_client(coach.studio, name=name)
        await api.post(f"/events/{event.id}/waitlist", headers=client.headers)

    waitlist = (await planner.get_roster(event))["waitlist"]

    assert [(entry["position"], entry["name"]) for entry in waitlist] == [(1, "Zoé"), (2, "Anna")]


@pytest.mark.parametrize("status", ["attended", "no_show", "booked"])
async def test_attendance_can_be_corrected(planner, clock, event, client, status):
    booking_id = await planner.book_client(event, client)
    clock.set_now(event.start_at)
    await set_attendance(planner, booking_id, "attended")

    await set_attendance(planner, booking_id, status)

    assert await list_values(planner, event, "status") == [status]


async def test_no_show_before_start_returns_409(planner, event, client):
    booking_id = await planner.book_client(event, client)

    assert (await set_attendance(planner, booking_id, "no_show")).json()["code"] == "not_started"


async def test_attendance_of_cancelled_booking_returns_409(planner, event, client):
    booking_id = await planner.book_client(event, client)
    await planner.cancel_event(event)

    response = await set_attendance(planner, booking_id, "attended")

    assert response.json()["code"] == "booking_cancelled"


async def test_check_in_all_leaves_no_shows(planner, factory, clock, coach, event, client):
    await planner.book_client(event, client)
    absent_client = await factory.create_client(coach.studio, name="Zoé")
    booking_id = await planner.book_client(event, absent_client)
    clock.set_now(event.start_at)
    await set_attendance(planner, booking_id, "no_show")

    await planner.send_request("POST", f"/events/{event.id}/check-in")

    assert await list_values(planner, event, "status") == ["attended", "no_show"]


@pytest.mark.parametrize(("include_waitlist", "expected_count"), [(False, 1), (True, 2)])
async def test_message_reaches_chosen_clients(
    api, planner, factory, coach, client, include_waitlist, expected_count
):
    event = await factory.create_event(coach.studio, capacity=1)
    await planner.book_client(event, client)
    waiting_client = await factory.create_client(coach.studio)
    await api.post(f"/events/{event.id}/waitlist", headers=waiting_client.headers)

    await planner.send_request(
        "POST", f"/events/{event.id}/messages", text="Bring a mat", includeWaitlist=include_waitlist
    )

    notifications = await planner.list_notifications("roster_message")
    assert [row.body.splitlines()[0] for row in notifications] == ["Bring a mat"] * expected_count


async def test_message_to_empty_roster_returns_409(planner, event):
    response = await planner.send_request("POST", f"/events/{event.id}/messages", text="Hello")

    assert response.json()["code"] == "roster_empty"
