import asyncio

import pytest

from dev.jobs import run_due_jobs
from rondo.models.users import AuthSession, User
from tests.support.accounts import (
    EMAIL,
    PASSWORD,
    build_headers,
    post_sign_in,
    post_sign_up,
    sign_up,
)


async def test_sign_up_returns_a_token_for_the_new_user(api):
    session = (await post_sign_up(api, locale="fr")).json()

    response = await api.get("/me", headers=build_headers(session))

    assert response.json() == {
        "id": session["user"]["id"],
        "email": EMAIL,
        "name": "Camille Roux",
        "phone": "+33 6 12 34 56 78",
        "role": "client",
        "locale": "fr",
        "photoUrl": None,
        "isEmailVerified": False,
        "createdAt": "2027-01-11T08:00:00Z",
    }


async def test_sign_up_as_coach_creates_a_studio(api):
    headers = await sign_up(api, role="coach", studioName="Studio Alma", timezone="Europe/Lisbon")

    (studio,) = (await api.get("/studios", headers=headers)).json()["items"]

    assert (studio["name"], studio["timezone"]) == ("Studio Alma", "Europe/Lisbon")


async def test_sign_up_stores_a_bcrypt_sha256_hash(api, factory):
    await sign_up(api)

    (user,) = await factory.list_rows(User)

    assert user.password_hash.startswith("$bcrypt-sha256$")


async def test_sign_up_with_a_taken_email_in_another_case_returns_409(api):
    await sign_up(api)

    response = await post_sign_up(api, email=" Camille@Example.com ")

    assert response.status_code == 409
    assert response.json()["fields"] == {"email": "email_taken"}


async def test_simultaneous_sign_ups_create_one_account(api):
    responses = await asyncio.gather(*(post_sign_up(api) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_sign_up_accepts_the_email_of_a_client_record(api, factory):
    await factory.create_user(email=EMAIL, password_hash=None)

    assert (await post_sign_up(api)).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "camille@"),
        ("password", "7 chars"),
        ("password", "x" * 129),
        ("password", "with a \x00 byte"),
        ("name", "  "),
        ("name", "x" * 61),
        ("phone", "call me"),
        ("role", "admin"),
        ("timezone", "../etc/passwd"),
    ],
)
async def test_sign_up_with_an_invalid_field_names_it(api, field_name, value):
    response = await post_sign_up(api, **{field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field_name]


async def test_sign_in_ignores_case_and_spaces_around_the_email(api):
    await sign_up(api)

    response = await post_sign_in(api, email="  CAMILLE@example.com ")

    assert response.json()["user"]["email"] == EMAIL


async def test_sign_in_accepts_either_encoding_of_an_accent(api):
    await sign_up(api, password="caf\u00e9 au lait")

    assert (await post_sign_in(api, password="cafe\u0301 au lait")).status_code == 200


async def test_sign_in_compares_a_password_beyond_72_bytes(api):
    await sign_up(api, password="x" * 100 + "a")

    assert (await post_sign_in(api, password="x" * 100 + "b")).status_code == 401


async def test_sign_in_with_a_wrong_password_returns_401_with_a_field_error(api):
    await sign_up(api)

    response = await post_sign_in(api, password="wrong password")

    assert response.status_code == 401
    assert response.json()["fields"] == {"password": "invalid_credentials"}


async def test_sign_in_does_not_reveal_whether_an_account_exists(api):
    await sign_up(api)

    wrong_password = await post_sign_in(api, password="wrong password")
    unknown_email = await post_sign_in(api, email="nobody@example.com", password=PASSWORD)

    assert unknown_email.json() == wrong_password.json()


async def test_sign_out_revokes_the_token(api):
    headers = await sign_up(api)

    await api.post("/auth/signout", headers=headers)

    assert (await api.get("/me", headers=headers)).status_code == 401


async def test_sign_out_keeps_the_sessions_of_other_devices(api):
    headers = await sign_up(api)
    other_headers = build_headers((await post_sign_in(api)).json())

    await api.post("/auth/signout", headers=headers)

    assert (await api.get("/me", headers=other_headers)).status_code == 200


async def test_expired_session_returns_401(api, client, clock):
    clock.advance(days=730)

    assert (await api.get("/me", headers=client.headers)).status_code == 401


async def test_job_deletes_only_expired_sessions(context, factory, coach, clock):
    clock.advance(days=730)
    client = await factory.create_client(coach.studio)

    await run_due_jobs(context)

    assert [row.user_id for row in await factory.list_rows(AuthSession)] == [client.user.id]


async def test_update_profile_changes_only_the_given_fields(api, client):
    body = {"phone": "0612345678", "locale": "de", "name": None}

    user = (await api.patch("/me", json=body, headers=client.headers)).json()

    assert (user["name"], user["phone"], user["locale"]) == ("Camille Roux", "0612345678", "de")


async def test_update_profile_cannot_change_the_role(api, client):
    response = await api.patch("/me", json={"role": "coach"}, headers=client.headers)

    assert response.json()["role"] == "client"
