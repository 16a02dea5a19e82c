import pytest

from tests.support.accounts import (
    EMAIL,
    PASSWORD,
    build_headers,
    build_wrong_code,
    deliver_emails,
    post_sign_in,
    read_latest_code,
    sign_up,
)

NEW_PASSWORD = "a brand new password"
NEW_EMAIL = "camille.roux@example.com"


@pytest.fixture
async def headers(api, context):
    """A signed-up client whose verification e-mail is delivered."""
    headers = await sign_up(api)
    await deliver_emails(context)
    return headers


async def request_reset_code(api, context):
    await api.post("/auth/password-reset/code", json={"email": EMAIL})
    return await read_latest_code(context)


async def post_reset(api, code):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    return await api.post("/auth/password-reset", json=body)


async def post_verification(api, headers, code):
    return await api.post("/me/email-verification", json={"code": code}, headers=headers)


async def put_password(api, headers, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await api.put("/me/password", json=body, headers=headers)


async def put_email(api, headers, current_password=PASSWORD):
    body = {"email": NEW_EMAIL, "currentPassword": current_password}
    return await api.put("/me/email", json=body, headers=headers)


async def test_code_from_the_sign_up_email_verifies_the_address(api, context, headers):
    response = await post_verification(api, headers, await read_latest_code(context))

    assert response.json()["isEmailVerified"] is True


async def test_verification_email_uses_the_locale_of_the_user(api, context):
    await sign_up(api, locale="de")

    (email,) = await deliver_emails(context)

    assert email.subject.endswith("ist dein Rondo-Code")


async def test_wrong_verification_code_returns_a_field_error(api, context, headers):
    wrong_code = build_wrong_code(await read_latest_code(context))

    response = await post_verification(api, headers, wrong_code)

    assert response.json()["fields"] == {"code": "invalid_code"}


async def test_requested_verification_code_replaces_an_expired_one(api, context, clock, headers):
    clock.advance(hours=1)
    await api.post("/me/email-verification/code", headers=headers)

    response = await post_verification(api, headers, await read_latest_code(context))

    assert response.status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_email_count"), [(29, 1), (30, 2)])
async def test_keeps_usable_code_sends_a_code_only_after_expiry(
    api, context, clock, headers, elapsed_minutes, expected_email_count
):
    clock.advance(minutes=elapsed_minutes)

    await api.post("/me/email-verification/code?keepsUsableCode=true", headers=headers)

    assert len(await deliver_emails(context)) == expected_email_count


async def test_verification_code_does_not_reset_the_password(api, context, headers):
    assert (await post_reset(api, await read_latest_code(context))).status_code == 422


async def test_reset_replaces_the_password(api, context, headers):
    await post_reset(api, await request_reset_code(api, context))

    assert (await post_sign_in(api, password=NEW_PASSWORD)).status_code == 200
    assert (await post_sign_in(api, password=PASSWORD)).status_code == 401


async def test_reset_signs_in_with_a_verified_email(api, context, headers):
    session = (await post_reset(api, await request_reset_code(api, context))).json()

    response = await api.get("/me", headers=build_headers(session))

    assert response.json()["isEmailVerified"] is True


async def test_reset_revokes_earlier_sessions(api, context, headers):
    await post_reset(api, await request_reset_code(api, context))

    assert (await api.get("/me", headers=headers)).status_code == 401


async def test_reset_code_works_once(api, context, headers):
    code = await request_reset_code(api, context)
    await post_reset(api, code)

    assert (await post_reset(api, code)).status_code == 422


async def test_reset_code_expires_after_30_minutes(api, context, clock, headers):
    code = await request_reset_code(api, context)
    clock.advance(minutes=30)

    assert (await post_reset(api, code)).status_code == 422


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
async def test_reset_code_allows_five_attempts(
    api, context, headers, wrong_attempt_count, expected_status
):
    code = await request_reset_code(api, context)
    for _ in range(wrong_attempt_count):
        await post_reset(api, build_wrong_code(code))

    assert (await post_reset(api, code)).status_code == expected_status


async def test_reset_code_request_for_an_unknown_email_succeeds_and_sends_nothing(api, context):
    response = await api.post("/auth/password-reset/code", json={"email": EMAIL})

    assert response.status_code == 204
    assert await deliver_emails(context) == []


async def test_change_password_replaces_the_password(api, headers):
    await put_password(api, headers)

    assert (await post_sign_in(api, password=NEW_PASSWORD)).status_code == 200


async def test_change_password_revokes_only_the_other_sessions(api, headers):
    other_headers = build_headers((await post_sign_in(api)).json())

    await put_password(api, headers)

    assert (await api.get("/me", headers=headers)).status_code == 200
    assert (await api.get("/me", headers=other_headers)).status_code == 401


async def test_change_password_notifies_the_user(api, context, headers):
    await put_password(api, headers)

    assert (await deliver_emails(context))[-1].subject == "Your Rondo password was changed"


@pytest.mark.parametrize("put_change", [put_password, put_email])
async def test_change_with_a_wrong_current_password_returns_422(api, headers, put_change):
    response = await put_change(api, headers, current_password="wrong password")

    assert response.status_code == 422
    assert response.json()["fields"] == {"currentPassword": "wrong_password"}


async def test_change_email_requires_a_new_verification(api, context, headers):
    await post_verification(api, headers, await read_latest_code(context))

    user = (await put_email(api, headers)).json()

    assert (user["email"], user["isEmailVerified"]) == (NEW_EMAIL, False)


async def test_change_email_notifies_the_previous_verified_address(api, context, headers):
    await post_verification(api, headers, await read_latest_code(context))

    await put_email(api, headers)

    assert NEW_EMAIL in (await deliver_emails(context))[-1].text


async def test_reset_code_for_the_previous_email_does_not_verify_the_new_one(api, context, headers):
    code = await request_reset_code(api, context)
    await put_email(api, headers)

    body = {"email": NEW_EMAIL, "code": code, "password": NEW_PASSWORD}

    assert (await api.post("/auth/password-reset", json=body)).status_code == 422


async def test_change_email_to_a_taken_address_returns_409(api, headers):
    await sign_up(api, email=NEW_EMAIL)

    assert (await put_email(api, headers)).json()["code"] == "email_taken"
