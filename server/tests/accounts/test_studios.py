import re

import pytest

from rondo.models.products import ProductStatus


@pytest.fixture
def studio_path(coach):
    return f"/studios/{coach.studio.id}"


async def get_checklist(api, coach):
    return (await api.get(f"/studios/{coach.studio.id}/checklist", headers=coach.headers)).json()


async def test_coach_sees_the_join_code_and_link(api, context, coach):
    (studio,) = (await api.get("/studios", headers=coach.headers)).json()["items"]

    assert studio["joinCode"] == coach.studio.join_code
    assert studio["joinUrl"] == f"{context.settings.public_url}/join/{coach.studio.join_code}"


async def test_client_does_not_see_the_join_code(api, client):
    (studio,) = (await api.get("/studios", headers=client.headers)).json()["items"]

    assert (studio["joinCode"], studio["joinUrl"]) == (None, None)


async def test_update_studio_saves_the_settings(api, coach, studio_path):
    settings = {
        "name": "Alma Yoga",
        "address": "14 rue des Lilas\n69001 Lyon",
        "timezone": "Atlantic/Canary",
        "legalName": "Alma SAS",
        "taxNumber": "FR12345678901",
        "vatBasisPoints": 550,
        "vatExemptionText": "",
    }

    await api.patch(studio_path, json=settings, headers=coach.headers)

    (studio,) = (await api.get("/studios", headers=coach.headers)).json()["items"]
    assert {name: studio[name] for name in settings} == settings


@pytest.mark.parametrize(
    "body", [{"timezone": "Mars/Olympus"}, {"vatBasisPoints": 10_001}, {"name": ""}]
)
async def test_update_studio_with_an_invalid_field_names_it(api, coach, studio_path, body):
    response = await api.patch(studio_path, json=body, headers=coach.headers)

    assert response.json()["fields"].keys() == body.keys()


async def test_update_studio_by_another_coach_returns_404(api, factory, studio_path):
    other_coach = await factory.create_coach()

    response = await api.patch(studio_path, json={"name": "Mine"}, headers=other_coach.headers)

    assert response.status_code == 404


async def test_regenerated_join_code_has_no_look_alike_characters(api, coach, studio_path):
    studio = (await api.post(f"{studio_path}/join-code", headers=coach.headers)).json()

    assert re.fullmatch(r"[^0O1IL2Z5S8B]{6}", studio["joinCode"])


async def test_regenerating_the_join_code_disables_the_previous_one(api, coach, studio_path):
    await api.post(f"{studio_path}/join-code", headers=coach.headers)

    assert (await api.get(f"/join-codes/{coach.studio.join_code}")).status_code == 404


async def test_timezones_are_named_in_the_requested_locale(api, coach):
    page = (await api.get("/timezones?locale=de", headers=coach.headers)).json()

    assert {
        "ianaName": "Europe/Vienna",
        "city": "Wien",
        "country": "Österreich",
        "utcOffsetMinutes": 60,
    } in page["items"]


async def test_checklist_of_a_new_studio_has_no_completed_step(api, coach):
    assert set((await get_checklist(api, coach)).values()) == {False}


async def test_checklist_follows_what_the_coach_creates(api, factory, coach, studio_path):
    await api.patch(studio_path, json={"name": "Alma Yoga"}, headers=coach.headers)
    await factory.create_event(coach.studio)
    await factory.create_product(coach.studio)

    checklist = await get_checklist(api, coach)

    completed_steps = {name for name, is_completed in checklist.items() if is_completed}
    assert completed_steps == {"areDetailsConfirmed", "hasCategory", "hasEvent", "hasProduct"}


async def test_checklist_ignores_a_draft_product(api, factory, coach):
    await factory.create_product(coach.studio, status=ProductStatus.DRAFT)

    assert (await get_checklist(api, coach))["hasProduct"] is False


async def test_checklist_counts_a_joined_client_as_a_shared_code(api, coach, client):
    assert (await get_checklist(api, coach))["isJoinCodeShared"] is True


@pytest.mark.parametrize("flag_name", ["isJoinCodeShared", "isChecklistDismissed"])
async def test_update_checklist_saves_the_flag(api, coach, studio_path, flag_name):
    await api.patch(f"{studio_path}/checklist", json={flag_name: True}, headers=coach.headers)

    assert (await get_checklist(api, coach))[flag_name] is True
