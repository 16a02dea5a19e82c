import asyncio

import pytest

from rondo.models.studios import Membership
from tests.support.accounts import EMAIL, read_latest_code, sign_up


@pytest.fixture
async def coach(factory):
    return await factory.create_coach(join_code="AC3D4E", address="14 rue des Lilas")


async def post_join(api, headers, join_code="AC3D4E"):
    return await api.post("/studios/join", json={"joinCode": join_code}, headers=headers)


async def verify_email(api, context, headers):
    code = await read_latest_code(context)
    await api.post("/me/email-verification", json={"code": code}, headers=headers)


async def create_client_record_with_credits(factory, studio):
    record = await factory.create_client(
        studio, email=EMAIL, password_hash=None, email_verified_at=None
    )
    await factory.create_entitlement(record)


async def count_entitlements(api, headers):
    return len((await api.get("/me/entitlements", headers=headers)).json()["items"])


async def test_preview_names_the_studio_without_a_session(api, coach):
    assert (await api.get("/join-codes/ac3d4e")).json() == {
        "id": str(coach.studio.id),
        "name": "Studio Alma",
        "address": "14 rue des Lilas",
        "photoUrl": None,
        "coachName": "Léa Martin",
        "joinCode": "AC3D4E",
    }


@pytest.mark.parametrize(
    "text", ["AC3D4E", " ac3 d4e ", "AC3-D4E", "https://rondo.example/join/AC3D4E?from=chat"]
)
async def test_join_accepts_a_code_as_typed_or_a_link(api, coach, text):
    response = await post_join(api, await sign_up(api), text)

    assert response.json()["studioId"] == str(coach.studio.id)


@pytest.mark.parametrize("text", ["AAAAAA", "", "\x00"])
async def test_join_with_an_unknown_code_returns_404(api, coach, text):
    assert (await post_join(api, await sign_up(api), text)).status_code == 404


async def test_simultaneous_joins_create_one_membership(api, factory, coach):
    headers = await sign_up(api)

    responses = await asyncio.gather(*(post_join(api, headers) for _ in range(4)))

    (membership,) = await factory.list_rows(Membership)
    assert {response.json()["id"] for response in responses} == {str(membership.id)}


async def test_client_can_join_several_studios(api, factory, client):
    other_coach = await factory.create_coach(name="Box Nord")

    await post_join(api, client.headers, other_coach.studio.join_code)

    studios = (await api.get("/studios", headers=client.headers)).json()["items"]
    assert [studio["name"] for studio in studios] == ["Box Nord", "Studio Alma"]


async def test_join_as_coach_returns_403(api, coach):
    assert (await post_join(api, coach.headers)).status_code == 403


async def test_unverified_client_does_not_claim_a_client_record(api, factory, coach):
    await create_client_record_with_credits(factory, coach.studio)
    headers = await sign_up(api)

    await post_join(api, headers)

    assert await count_entitlements(api, headers) == 0


async def test_verifying_after_joining_claims_the_client_record(api, context, factory, coach):
    await create_client_record_with_credits(factory, coach.studio)
    headers = await sign_up(api)
    await post_join(api, headers)

    await verify_email(api, context, headers)

    assert await count_entitlements(api, headers) == 1


async def test_joining_after_verifying_claims_the_client_record(api, context, factory, coach):
    await create_client_record_with_credits(factory, coach.studio)
    headers = await sign_up(api)
    await verify_email(api, context, headers)

    await post_join(api, headers)

    assert await count_entitlements(api, headers) == 1


async def test_join_page_shows_the_studio_and_links_to_the_app(api, coach):
    page = (await api.get("/join/ac3d4e")).text

    assert "<h1>Join Studio Alma</h1>" in page
    assert 'href="rondo://join/AC3D4E"' in page


async def test_join_page_uses_the_first_supported_browser_language(api, coach):
    response = await api.get("/join/AC3D4E", headers={"Accept-Language": "nl-BE,fr-BE;q=0.8,en"})

    assert "Rejoignez Studio Alma" in response.text


async def test_join_page_escapes_the_studio_name(api, factory):
    coach = await factory.create_coach(name='"><script>{coach}</script>')

    page = (await api.get(f"/join/{coach.studio.join_code}")).text

    assert "&#34;&gt;&lt;script&gt;{coach}" in page
    assert "<script>" not in page


async def test_join_page_for_an_unknown_code_explains_what_to_do(api):
    response = await api.get("/join/AAAAAA")

    assert response.status_code == 404
    assert "This link no longer works" in response.text
