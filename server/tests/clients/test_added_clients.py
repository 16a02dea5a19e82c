import asyncio

from dev.jobs import run_due_jobs
from tests.support.clients import add_client, list_clients


async def test_added_client_is_listed_without_an_account(api, coach):
    await add_client(api, coach, email=None)

    (item,) = await list_clients(api, coach)
    assert (item["name"], item["hasAccount"]) == ("Anaïs Blanc", False)


async def test_added_client_is_invited_with_the_join_code(api, coach, context, mailer):
    await add_client(api, coach)
    await run_due_jobs(context)

    (email,) = mailer.list_emails("anais@example.com")
    assert coach.studio.join_code in repr(email)


async def test_invitation_can_be_left_out(api, coach, context, mailer):
    await add_client(api, coach, sendInvitation=False)
    await run_due_jobs(context)

    assert mailer.list_emails() == []


async def test_second_invitation_within_a_day_returns_409(api, coach):
    client_id = (await add_client(api, coach)).json()["id"]

    response = await api.post(f"/clients/{client_id}/invite", headers=coach.headers)

    assert response.json()["code"] == "recently_invited"


async def test_invitation_can_be_repeated_after_a_day(api, coach, clock, context, mailer):
    client_id = (await add_client(api, coach)).json()["id"]
    clock.advance(hours=24)

    await api.post(f"/clients/{client_id}/invite", headers=coach.headers)
    await run_due_jobs(context)

    assert len(mailer.list_emails("anais@example.com")) == 2


async def test_concurrent_additions_of_one_address_create_one_client(api, coach):
    responses = await asyncio.gather(
        add_client(api, coach), add_client(api, coach, email=" Anais@Example.com ")
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_replayed_addition_creates_one_client(api, coach):
    headers = coach.headers | {"Idempotency-Key": "add-1"}

    for _ in range(2):
        await api.post("/clients", json={"name": "Hugo Simon"}, headers=headers)

    assert len(await list_clients(api, coach)) == 1


async def test_response_is_the_same_whether_or_not_the_address_has_an_account(api, factory, coach):
    await factory.create_user(email="known@example.com", name="Private Name", phone="0600000000")

    known = (await add_client(api, coach, email="known@example.com")).json()
    unknown = (await add_client(api, coach, email="unknown@example.com")).json()

    assert known | {"id": unknown["id"], "email": unknown["email"]} == unknown


async def test_corrected_address_can_be_invited_at_once(api, coach):
    client_id = (await add_client(api, coach)).json()["id"]
    details = {"name": "Anaïs Blanc", "email": "anais.blanc@example.com"}

    response = await api.put(f"/clients/{client_id}", json=details, headers=coach.headers)

    assert (response.json()["email"], response.json()["canInvite"]) == (details["email"], True)


async def test_correcting_to_the_address_of_another_added_client_returns_409(api, coach):
    await add_client(api, coach)
    client_id = (await add_client(api, coach, email="hugo@example.com")).json()["id"]
    details = {"name": "Hugo", "email": "anais@example.com"}

    response = await api.put(f"/clients/{client_id}", json=details, headers=coach.headers)

    assert response.json()["code"] == "client_exists"


async def test_details_of_an_account_cannot_be_edited_by_the_coach(api, coach, client):
    details = {"name": "Other", "email": "other@example.com"}

    response = await api.put(f"/clients/{client.user.id}", json=details, headers=coach.headers)

    assert response.json()["code"] == "client_has_account"


async def test_only_uninvited_clients_with_an_address_are_counted(api, coach, client):
    await add_client(api, coach, email="invited@example.com")
    await add_client(api, coach, email="uninvited@example.com", sendInvitation=False)
    await add_client(api, coach, email=None)

    response = await api.get("/client-invitations/pending", headers=coach.headers)

    assert response.json() == {"clientCount": 1}


async def test_inviting_everyone_twice_sends_one_email_each(api, coach, context, mailer):
    await add_client(api, coach, sendInvitation=False)

    for _ in range(2):
        await api.post("/client-invitations/send", headers=coach.headers)
    await run_due_jobs(context)

    assert [email.recipient for email in mailer.list_emails()] == ["anais@example.com"]


async def test_removed_client_leaves_the_list(api, coach):
    client_id = (await add_client(api, coach)).json()["id"]

    await api.delete(f"/clients/{client_id}", headers=coach.headers)

    assert await list_clients(api, coach) == []


async def test_removing_a_client_frees_the_booked_spot(api, factory, coach):
    client_id = (await add_client(api, coach)).json()["id"]
    event = await factory.create_event(coach.studio)
    booking = {"eventId": str(event.id), "clientId": client_id, "complimentary": True}
    (await api.post("/bookings", json=booking, headers=coach.headers)).raise_for_status()

    await api.delete(f"/clients/{client_id}", headers=coach.headers)

    assert (await factory.reload_row(event)).booked_count == 0


async def test_account_cannot_be_removed_by_the_coach(api, coach, client):
    response = await api.delete(f"/clients/{client.user.id}", headers=coach.headers)

    assert response.json()["code"] == "client_has_account"
