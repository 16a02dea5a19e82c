"""Sends every route case as each kind of stranger. The victim is in the large studio."""

import pytest

from rondo.models.users import Role
from tests.support.route_cases import PRIVATE_CASES
from tests.support.snapshots import dump_rows, restore_snapshot

# Whoever knows one of these may use it. Every other placeholder is an id.
CREDENTIAL_NAMES = {"join_code", "reset_code", "verification_code"}
# A foreign id here is a filter that matches nothing.
FILTERS = {("listEvents", "category"), ("listDirectDebits", "sent_batch")}


@pytest.fixture(params=["other studio's coach", "other studio's client", "same studio's client"])
def stranger(request, studios):
    return {
        "other studio's coach": studios.small.coach,
        "other studio's client": studios.small.clients[0],
        "same studio's client": studios.large.clients[1],
    }[request.param]


@pytest.fixture
def victim_values(studios, stranger):
    """The ids, names and addresses that the victim does not share with the stranger."""
    return {
        name: value
        for name, value in studios.large.get_account(stranger.role).values.items()
        if value != stranger.values[name] and name not in CREDENTIAL_NAMES
    }


def list_cases(role):
    return [case for case in PRIVATE_CASES if case.role is role]


def find_leaks(text, values):
    return [name for name, value in values.items() if value in text]


def list_foreign_id_sets(case, victim_values):
    """All of the case's ids at once, and each one alone among the stranger's own."""
    names = tuple(name for name in case.list_placeholders() if name in victim_values)
    return sorted({names, *((name,) for name in names)} - {()})


def is_access_refusal(response):
    """A product form reports a foreign category on its field, as it does an unknown one."""
    if response.status_code == 422:
        return response.json()["fields"] == {"categoryIds": "invalid"}
    return response.status_code in (403, 404)


async def dump_victim_rows(context, victim_values):
    return {row for row in await dump_rows(context) if find_leaks(row, victim_values)}


async def test_anonymous_caller_gets_401_and_changes_nothing(api, context, studios):
    expected_rows = await dump_rows(context)

    for case in PRIVATE_CASES:
        request = case.fill_placeholders(studios.large.get_account(case.role).values)
        assert (await request.send_request(api, headers={})).status_code == 401, case

    assert await dump_rows(context) == expected_rows


@pytest.mark.parametrize("role", Role)
async def test_wrong_role_gets_403_and_changes_nothing(api, context, studios, role):
    allowed_ids = {case.operation_id for case in list_cases(role)}
    account = studios.large.get_account(role)
    expected_rows = await dump_rows(context)

    for case in PRIVATE_CASES:
        if case.operation_id not in allowed_ids:
            assert (await case.send_as(api, account)).status_code == 403, case

    assert await dump_rows(context) == expected_rows


async def test_foreign_ids_are_refused_and_change_nothing(api, context, stranger, victim_values):
    expected_rows = await dump_rows(context)
    failures = []

    for case in list_cases(stranger.role):
        for names in list_foreign_id_sets(case, victim_values):
            response = await case.send_as(api, stranger, {n: victim_values[n] for n in names})
            is_empty_filter = (case.operation_id, *names) in FILTERS and response.is_success
            if is_empty_filter:
                assert response.json()["items"] == [], case
            elif not is_access_refusal(response):
                failures.append(f"{case} with foreign {names}: {response.text}")

    assert failures == []
    assert await dump_rows(context) == expected_rows


async def test_own_requests_succeed_and_never_touch_the_victim(
    api, context, stranger, victim_values
):
    """Their success also proves that the other tests are refused for access alone."""
    expected_rows = await dump_victim_rows(context, victim_values)
    failures = []

    for case in list_cases(stranger.role):
        response = await case.send_as(api, stranger)
        if not response.is_success or find_leaks(response.text, victim_values):
            failures.append(f"{case}: {response.text}")
        if case.method != "GET":
            assert await dump_victim_rows(context, victim_values) == expected_rows, case
            await restore_snapshot(context)

    assert failures == []


async def test_coach_sees_no_record_of_their_client_at_another_studio(api, studios):
    coach, client = studios.small.coach, studios.large.clients[0]
    body = {"joinCode": coach.values["join_code"]}
    (await api.post("/studios/join", json=body, headers=client.headers)).raise_for_status()
    shared_names = {"client", "user", "name", "email"} | CREDENTIAL_NAMES
    records = {name: value for name, value in client.values.items() if name not in shared_names}

    for case in list_cases(Role.COACH):
        if case.method == "GET":
            response = await case.send_as(api, coach, {"client": client.values["client"]})
            assert find_leaks(response.text, records) == [], case


async def test_client_of_two_studios_cannot_use_one_studios_records_at_the_other(api, studios):
    client, other_values = studios.large.clients[0], studios.small.coach.values
    body = {"joinCode": other_values["join_code"]}
    (await api.post("/studios/join", json=body, headers=client.headers)).raise_for_status()
    booking = {"eventId": other_values["open_event"], "entitlementId": client.values["entitlement"]}
    charge = {"productId": other_values["pack"], "methodId": client.values["mandate"]}

    responses = [
        await api.post("/bookings", json=booking, headers=client.headers),
        await api.post(
            "/billing/charges", json=charge | {"amountCents": 7500}, headers=client.headers
        ),
    ]

    assert [response.status_code for response in responses] == [404, 404]
