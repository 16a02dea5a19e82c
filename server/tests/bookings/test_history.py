from datetime import timedelta

from rondo.models.client_actions import ClientAction, ClientActionKind
from tests.support.booking import (
    book_event,
    create_period,
    create_subscription,
    get_json,
    get_paris_time,
    post_cancellation,
)


def get_ids(rows):
    return [row["id"] for row in rows]


async def book_on_days(api, factory, client, *days):
    events = [
        await factory.create_event(client.studio, start_at=get_paris_time(1, day)) for day in days
    ]
    return [await book_event(api, client, event) for event in events]


async def test_upcoming_bookings_are_listed_soonest_first(api, factory, client, pack):
    later, sooner = await book_on_days(api, factory, client, 15, 13)

    page = await get_json(api, client, "/me/bookings", scope="upcoming")

    assert get_ids(page["items"]) == get_ids([sooner, later])


async def test_past_bookings_are_the_ended_and_the_cancelled(api, factory, clock, client, pack):
    ended, _, cancelled = await book_on_days(api, factory, client, 12, 14, 15)
    await post_cancellation(api, client, cancelled)
    clock.set_now(get_paris_time(1, 13))

    page = await get_json(api, client, "/me/bookings", scope="past")

    assert get_ids(page["items"]) == get_ids([cancelled, ended])


async def test_cursor_continues_the_booking_list(api, factory, client, pack):
    bookings = await book_on_days(api, factory, client, 12, 13, 14)
    first_page = await get_json(api, client, "/me/bookings", limit=2)

    page = await get_json(api, client, "/me/bookings", limit=2, cursor=first_page["nextCursor"])

    assert get_ids(page["items"]) == get_ids(bookings[:1])


async def test_coach_lists_a_clients_bookings(api, coach, client, event, pack):
    booking = await book_event(api, client, event)

    page = await get_json(api, coach, f"/clients/{client.user.id}/bookings")

    assert get_ids(page["items"]) == [booking["id"]]


async def test_coach_lists_a_clients_entitlements(api, coach, client, pack):
    page = await get_json(api, coach, f"/clients/{client.user.id}/entitlements")

    assert [row["creditsLeft"] for row in page["items"]] == [5]


async def test_current_entitlements_leave_out_spent_packs(api, factory, client, pack):
    await factory.create_entitlement(client, credits_used=5)
    await factory.create_entitlement(client, valid_until=factory.now.date() - timedelta(days=1))
    await factory.create_entitlement(client, revoked_at=factory.now)

    page = await get_json(api, client, "/me/entitlements", scope="current")

    assert get_ids(page["items"]) == [str(pack.id)]


async def test_current_entitlements_leave_out_upcoming_periods(api, factory, client):
    subscription = await create_subscription(factory, client)
    today = factory.now.date()
    period = await create_period(factory, client, subscription, valid_until=today)
    tomorrow = today + timedelta(days=1)
    await create_period(factory, client, subscription, period_index=1, valid_from=tomorrow)

    page = await get_json(api, client, "/me/entitlements", scope="current")

    assert get_ids(page["items"]) == [str(period.id)]


async def test_entitlement_detail_splits_past_and_upcoming_classes(
    api, factory, clock, client, pack
):
    past, upcoming = await book_on_days(api, factory, client, 12, 14)
    clock.set_now(get_paris_time(1, 13))

    detail = await get_json(api, client, f"/entitlements/{pack.id}")

    assert get_ids(detail["pastBookings"]) == [past["id"]]
    assert get_ids(detail["upcomingBookings"]) == [upcoming["id"]]


async def test_entitlement_detail_lists_the_coachs_credit_changes(
    api, factory, coach, client, pack
):
    action = {
        "membership_id": client.membership.id,
        "actor_id": coach.user.id,
        "kind": ClientActionKind.CREDITS_ADJUSTED,
        "entitlement_id": pack.id,
        "credits_delta": 2,
        "reason": "Birthday",
        "created_at": factory.now,
    }
    await factory.insert_row(ClientAction, action, {})

    (change,) = (await get_json(api, client, f"/entitlements/{pack.id}"))["changes"]

    assert (change["creditsDelta"], change["reason"]) == (2, "Birthday")


async def test_entitlement_of_another_client_returns_404(api, factory, coach, pack):
    other_client = await factory.create_client(coach.studio)

    response = await api.get(f"/entitlements/{pack.id}", headers=other_client.headers)

    assert response.status_code == 404
