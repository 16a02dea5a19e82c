from uuid import uuid4

from dev.jobs import run_due_jobs
from rondo.models.notifications import Notification, NotificationTopic, SubjectKind
from rondo.services.notifications.erasure import erase_notification_data
from tests.support.notifications import send_notification


async def list_inbox(api, actor):
    return (await api.get("/me/notifications", headers=actor.headers)).json()["items"]


async def get_unread_count(api, actor):
    response = await api.get("/me/notifications/unread-count", headers=actor.headers)
    return response.json()["unreadCount"]


async def set_credit_emails(api, actor, *, is_enabled):
    response = await api.put(
        "/me/notification-preferences/credits",
        json={"isEmailEnabled": is_enabled},
        headers=actor.headers,
    )
    response.raise_for_status()


async def test_notification_names_its_subject_and_studio(api, context, client):
    subject_id = uuid4()
    await send_notification(context, client, subject_kind=SubjectKind.EVENT, subject_id=subject_id)

    (item,) = await list_inbox(api, client)

    assert (item["subjectKind"], item["subjectId"]) == ("event", str(subject_id))
    assert (item["studioId"], item["studioName"]) == (str(client.studio.id), "Studio Alma")


async def test_inbox_pages_from_newest_to_oldest(api, context, client, clock):
    await send_notification(context, client, name="Older")
    clock.advance(minutes=1)
    await send_notification(context, client, name="Newer")

    first_page = (await api.get("/me/notifications?limit=1", headers=client.headers)).json()
    second_page = await api.get(
        "/me/notifications", params={"cursor": first_page["nextCursor"]}, headers=client.headers
    )

    assert "Newer" in first_page["items"][0]["body"]
    assert "Older" in second_page.json()["items"][0]["body"]


async def test_inbox_omits_other_users_notifications(api, context, coach, client):
    await send_notification(context, client)

    assert (await list_inbox(api, coach), await get_unread_count(api, coach)) == ([], 0)


async def test_reading_a_notification_lowers_the_unread_count(api, context, client):
    await send_notification(context, client)
    await send_notification(context, client)
    item, _ = await list_inbox(api, client)

    await api.post(f"/me/notifications/{item['id']}/read", headers=client.headers)

    assert await get_unread_count(api, client) == 1


async def test_reading_another_users_notification_returns_404(api, context, coach, client):
    await send_notification(context, client)
    (item,) = await list_inbox(api, client)

    response = await api.post(f"/me/notifications/{item['id']}/read", headers=coach.headers)

    assert (response.status_code, await get_unread_count(api, client)) == (404, 1)


async def test_mark_all_read_keeps_a_later_arrival_unread(api, context, client, clock):
    await send_notification(context, client)
    (seen_item,) = await list_inbox(api, client)
    clock.advance(seconds=1)
    await send_notification(context, client)

    await api.post(
        "/me/notifications/read", json={"until": seen_item["createdAt"]}, headers=client.headers
    )

    assert [item["isRead"] for item in await list_inbox(api, client)] == [False, True]


async def test_preferences_list_the_muted_topic(api, client):
    await set_credit_emails(api, client, is_enabled=False)

    response = await api.get("/me/notification-preferences", headers=client.headers)

    items = response.json()["items"]
    assert [item["topic"] for item in items if not item["isEmailEnabled"]] == ["credits"]


async def test_muted_topic_reaches_the_inbox_only(api, context, client, mailer):
    await set_credit_emails(api, client, is_enabled=False)

    await send_notification(context, client)
    await run_due_jobs(context)

    assert (await get_unread_count(api, client), mailer.list_emails()) == (1, [])


async def test_muted_topic_does_not_mute_others(api, context, client, mailer):
    await set_credit_emails(api, client, is_enabled=False)

    await send_notification(context, client, topic=NotificationTopic.WAITLIST)
    await run_due_jobs(context)

    assert len(mailer.list_emails()) == 1


async def test_required_email_ignores_the_preference(api, context, client, mailer):
    await set_credit_emails(api, client, is_enabled=False)

    await send_notification(context, client, is_email_required=True)
    await run_due_jobs(context)

    assert len(mailer.list_emails()) == 1


async def test_unmuted_topic_is_emailed_again(api, context, client, mailer):
    await set_credit_emails(api, client, is_enabled=False)
    await set_credit_emails(api, client, is_enabled=True)

    await send_notification(context, client)
    await run_due_jobs(context)

    assert len(mailer.list_emails()) == 1


async def test_erasure_deletes_only_that_users_inbox(context, factory, coach, client):
    await send_notification(context, client)
    await send_notification(context, coach)

    async with context.begin_transaction() as transaction:
        await erase_notification_data(transaction, client.user)

    assert [row.user_id for row in await factory.list_rows(Notification)] == [coach.user.id]
