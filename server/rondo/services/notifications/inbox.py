"""One inbox per user, across all of their studios."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update

from rondo.context import Transaction
from rondo.errors import NotFoundError
from rondo.models.notifications import Notification
from rondo.models.studios import Studio
from rondo.schemas.base import Page
from rondo.schemas.notifications import NotificationResponse
from rondo.services.pagination import PageRequest, fetch_page

SELECT_NOTIFICATIONS = select(
    Notification.id,
    Notification.studio_id,
    Studio.name.label("studio_name"),
    Notification.topic,
    Notification.title,
    Notification.body,
    Notification.subject_kind,
    Notification.subject_id,
    Notification.created_at,
    Notification.read_at.is_not(None).label("is_read"),
).join(Studio, Studio.id == Notification.studio_id)


async def list_notifications(
    transaction: Transaction, user_id: UUID, page: PageRequest
) -> Page[NotificationResponse]:
    rows, next_cursor = await fetch_page(
        transaction,
        SELECT_NOTIFICATIONS.where(Notification.user_id == user_id),
        page,
        sort_column=Notification.created_at,
        id_column=Notification.id,
        descending=True,
    )
    items = [NotificationResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_notifications(transaction: Transaction, user_id: UUID) -> int:
    result = await transaction.session.execute(
        select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_notification_read(
    transaction: Transaction, user_id: UUID, notification_id: UUID
) -> None:
    notification = await transaction.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("Notification")
    notification.read_at = notification.read_at or transaction.now


async def mark_all_notifications_read(
    transaction: Transaction, user_id: UUID, until: datetime
) -> None:
    await transaction.session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.read_at.is_(None),
            Notification.created_at <= until,
        )
        .values(read_at=transaction.now)
    )
