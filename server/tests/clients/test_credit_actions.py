import asyncio
from datetime import date

import pytest

from rondo.models.notifications import Notification
from tests.support.clients import get_client


async def adjust_credits(api, coach, entitlement, credits_delta, idempotency_key=None):
    return await api.post(
        f"/entitlements/{entitlement.id}/adjustments",
        json={"creditsDelta": credits_delta, "reason": "Goodwill"},
        headers=coach.headers | ({"Idempotency-Key": idempotency_key} if idempotency_key else {}),
    )


async def extend_validity(api, coach, entitlement, valid_until):
    return await api.post(
        f"/entitlements/{entitlement.id}/extensions",
        json={"validUntil": valid_until, "reason": "Injury"},
        headers=coach.headers,
    )


async def list_actions(api, coach, client):
    response = await api.get(f"/clients/{client.user.id}/actions", headers=coach.headers)
    return response.json()["items"]


async def test_granted_credits_can_be_booked_with(api, factory, coach, client):
    event = await factory.create_event(coach.studio)
    grant = {"credits": 2, "validUntil": "2027-02-01", "reason": "Welcome gift"}
    await api.post(f"/clients/{client.user.id}/credit-grants", json=grant, headers=coach.headers)

    await api.post("/bookings", json={"eventId": str(event.id)}, headers=client.headers)

    assert (await get_client(api, coach, client.user.id))["creditsLeft"] == 1


@pytest.mark.parametrize(("credits_delta", "expected_total"), [(2, 7), (-3, 2)])
async def test_adjustment_changes_the_total(
    api, factory, coach, client, credits_delta, expected_total
):
    entitlement = await factory.create_entitlement(client, credits_total=5, credits_used=2)

    await adjust_credits(api, coach, entitlement, credits_delta)

    assert (await factory.reload_row(entitlement)).credits_total == expected_total


@pytest.mark.parametrize(
    ("overrides", "credits_delta", "expected_code"),
    [
        ({"credits_used": 4}, -2, "too_few_credits_to_remove"),
        ({"credits_total": None}, 1, "balance_unlimited"),
        ({"valid_until": date(2027, 1, 10)}, 1, "balance_expired"),
        ({}, 0, "validation_failed"),
    ],
)
async def test_invalid_adjustment_is_refused(
    api, factory, coach, client, overrides, credits_delta, expected_code
):
    entitlement = await factory.create_entitlement(client, **overrides)

    response = await adjust_credits(api, coach, entitlement, credits_delta)

    assert response.json()["code"] == expected_code


async def test_revoked_balance_cannot_be_adjusted(api, factory, coach, client):
    entitlement = await factory.create_entitlement(client, revoked_at=factory.now)

    assert (await adjust_credits(api, coach, entitlement, 1)).json()["code"] == "balance_revoked"


async def test_concurrent_replays_adjust_once(api, factory, coach, client):
    entitlement = await factory.create_entitlement(client, credits_total=5)

    await asyncio.gather(*(adjust_credits(api, coach, entitlement, 1, "key-1") for _ in range(5)))

    assert (await factory.reload_row(entitlement)).credits_total == 6


async def test_adjustment_by_another_coach_returns_404(api, factory, client):
    entitlement = await factory.create_entitlement(client)

    response = await adjust_credits(api, await factory.create_coach(), entitlement, 1)

    assert response.status_code == 404


async def test_adjustment_is_logged_with_who_when_and_why(api, factory, coach, client):
    await adjust_credits(api, coach, await factory.create_entitlement(client), -1)

    (action,) = await list_actions(api, coach, client)
    assert (action["actorName"], action["createdAt"], action["reason"], action["creditsDelta"]) == (
        "Léa Martin",
        "2027-01-11T08:00:00Z",
        "Goodwill",
        -1,
    )


async def test_adjustment_notifies_the_client(api, factory, coach, client):
    await adjust_credits(api, coach, await factory.create_entitlement(client), 1)

    (notification,) = await factory.list_rows(Notification)
    assert notification.title == "Studio Alma added 1 credit"


async def test_extension_revives_an_expired_pack(api, factory, coach, client):
    entitlement = await factory.create_entitlement(client, valid_until=date(2027, 1, 5))

    await extend_validity(api, coach, entitlement, "2027-02-01")

    assert (await get_client(api, coach, client.user.id))["creditsLeft"] == 5


@pytest.mark.parametrize(
    ("valid_until", "expected_code"),
    [
        ("2027-01-10", "expiry_in_past"),
        ("2027-03-01", "expiry_not_later"),
        ("2029-01-11", "expiry_too_far"),
    ],
)
async def test_invalid_extension_returns_a_field_error(
    api, factory, coach, client, valid_until, expected_code
):
    entitlement = await factory.create_entitlement(client, valid_until=date(2027, 3, 1))

    response = await extend_validity(api, coach, entitlement, valid_until)

    assert response.json()["fields"] == {"validUntil": expected_code}


async def test_unchanged_note_is_logged_once(api, coach, client):
    for _ in range(2):
        await api.put(f"/clients/{client.user.id}/note", json={"note": "Hi"}, headers=coach.headers)

    assert [action["kind"] for action in await list_actions(api, coach, client)] == ["note_updated"]


async def test_client_cannot_read_the_private_note(api, client):
    response = await api.get(f"/clients/{client.user.id}", headers=client.headers)

    assert response.status_code == 403
