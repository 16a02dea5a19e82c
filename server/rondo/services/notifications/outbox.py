"""Writes notifications and e-mails as rows of the current transaction. A job delivers them."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4, uuid5

from sqlalchemy import exists, select

from rondo.context import Transaction
from rondo.models.notifications import (
    EmailOptOut,
    Notification,
    NotificationTopic,
    QueuedEmail,
    SubjectKind,
)
from rondo.models.studios import Studio
from rondo.models.users import Locale, User
from rondo.services.announcements import announce_user_change
from rondo.services.locking import lock_name
from rondo.services.notifications.messages import Message, MessageValue, render_message


@dataclass(frozen=True)
class MessageContent:
    values: Mapping[str, MessageValue]
    subject_kind: SubjectKind | None
    subject_id: UUID | None


def queue_email(transaction: Transaction, recipient: str, locale: Locale, message: Message) -> None:
    transaction.session.add(
        QueuedEmail(
            recipient=recipient,
            locale=locale,
            subject=message.title,
            body=message.body,
            next_attempt_at=transaction.now,
        )
    )


async def is_message_sent(
    transaction: Transaction, message_id: UUID, user_ids: Collection[UUID]
) -> bool:
    """Waits for a concurrent request with the same `message_id`."""
    await lock_name(transaction, f"message:{message_id}")
    notification_ids = [uuid5(message_id, str(user_id)) for user_id in user_ids]
    is_sent = exists().where(Notification.id.in_(notification_ids))
    return bool(await transaction.session.scalar(select(is_sent)))


async def notify_users(
    transaction: Transaction,
    user_ids: Collection[UUID],
    *,
    studio_id: UUID,
    topic: NotificationTopic,
    message_key: str,
    values: Mapping[str, MessageValue],
    subject_kind: SubjectKind | None = None,
    subject_id: UUID | None = None,
    is_email_required: bool = False,
    message_id: UUID | None = None,
) -> None:
    """Adds the message to each inbox and e-mails it. Templates may also use `{studio}`.

    `is_email_required` overrides the user's preferences, for receipts and legal notices.
    `message_id` determines the notifications' ids, so that `is_message_sent` can find them.
    """
    await notify_each_user(
        transaction,
        dict.fromkeys(user_ids, MessageContent(values, subject_kind, subject_id)),
        studio_id=studio_id,
        topic=topic,
        message_key=message_key,
        is_email_required=is_email_required,
        message_id=message_id,
    )


async def notify_each_user(
    transaction: Transaction,
    contents_by_user_id: Mapping[UUID, MessageContent],
    *,
    studio_id: UUID,
    topic: NotificationTopic,
    message_key: str,
    is_email_required: bool = False,
    message_id: UUID | None = None,
) -> None:
    """`notify_users` for a message whose values and subject differ between its recipients."""
    message_id = message_id or uuid4()
    studio = await transaction.session.get_one(Studio, studio_id)
    opt_out_exists = exists().where(EmailOptOut.user_id == User.id, EmailOptOut.topic == topic)
    recipients = await transaction.session.execute(
        select(User, opt_out_exists).where(
            User.id.in_(contents_by_user_id.keys()), User.deleted_at.is_(None)
        )
    )
    for user, has_opted_out in recipients:
        content = contents_by_user_id[user.id]
        message = render_message(
            message_key, user.locale, {"studio": studio.name, **content.values}, studio.timezone
        )
        transaction.session.add(
            Notification(
                id=uuid5(message_id, str(user.id)),
                user_id=user.id,
                studio_id=studio_id,
                topic=topic,
                message_key=message_key,
                title=message.title,
                body=message.body,
                subject_kind=content.subject_kind,
                subject_id=content.subject_id,
                created_at=transaction.now,
            )
        )
        if user.email is not None and (is_email_required or not has_opted_out):
            queue_email(transaction, user.email, user.locale, message)
        announce_user_change(transaction, studio_id, user.id)
