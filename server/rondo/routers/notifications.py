from uuid import UUID

from fastapi import APIRouter

from rondo.models.notifications import NotificationTopic
from rondo.routers.dependencies import CallerDep, ClientDep, PageDep, TransactionDep
from rondo.schemas.base import Page
from rondo.schemas.notifications import (
    MarkAllReadRequest,
    NotificationResponse,
    PreferenceRequest,
    PreferenceResponse,
    ReminderResponse,
    UnreadCountResponse,
)
from rondo.services.notifications import inbox, preferences, reminders

router = APIRouter(tags=["notifications"])


@router.get("/me/notifications")
async def list_notifications(
    caller: CallerDep, transaction: TransactionDep, page: PageDep
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(transaction, caller.user_id, page)


@router.get("/me/notifications/unread-count")
async def get_unread_count(caller: CallerDep, transaction: TransactionDep) -> UnreadCountResponse:
    unread_count = await inbox.count_unread_notifications(transaction, caller.user_id)
    return UnreadCountResponse(unread_count=unread_count)


@router.post("/me/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: UUID, caller: CallerDep, transaction: TransactionDep
) -> None:
    await inbox.mark_notification_read(transaction, caller.user_id, notification_id)


@router.post("/me/notifications/read", status_code=204)
async def mark_all_notifications_read(
    request: MarkAllReadRequest, caller: CallerDep, transaction: TransactionDep
) -> None:
    await inbox.mark_all_notifications_read(transaction, caller.user_id, request.until)


@router.get("/me/notification-preferences")
async def list_notification_preferences(
    caller: CallerDep, transaction: TransactionDep
) -> Page[PreferenceResponse]:
    items = await preferences.list_preferences(transaction, caller.user_id, caller.role)
    return Page(items=items, next_cursor=None)


@router.put("/me/notification-preferences/{topic}")
async def set_notification_preference(
    topic: NotificationTopic,
    request: PreferenceRequest,
    caller: CallerDep,
    transaction: TransactionDep,
) -> PreferenceResponse:
    await preferences.set_email_preference(
        transaction, caller.user_id, topic, is_enabled=request.is_email_enabled
    )
    return PreferenceResponse(topic=topic, is_email_enabled=request.is_email_enabled)


@router.get("/me/reminders")
async def list_reminders(client: ClientDep, transaction: TransactionDep) -> Page[ReminderResponse]:
    return Page(items=await reminders.list_reminders(transaction, client.user_id), next_cursor=None)
