"""Writes notifications and e-mails as rows of the current transaction. A job delivers them."""

from collections.abc import Collection, Mapping
from uuid import UUID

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
from rondo.services.notifications.messages import Message, MessageValue, render_message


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
) -> None:
    """Adds the message to each inbox and e-mails it. Templates may also use `{studio}`.

    `is_email_required` overrides the user's preferences, for receipts and legal notices.
    """
    studio = await transaction.session.get_one(Studio, studio_id)
    opt_out_exists = exists().where(EmailOptOut.user_id == User.id, EmailOptOut.topic == topic)
    recipients = await transaction.session.execute(
        select(User, opt_out_exists).where(User.id.in_(user_ids), User.deleted_at.is_(None))
    )
    for user, has_opted_out in recipients:
        message = render_message(
            message_key, user.locale, {"studio": studio.name, **values}, studio.timezone
        )
        transaction.session.add(
            Notification(
                user_id=user.id,
                studio_id=studio_id,
                topic=topic,
                message_key=message_key,
                title=message.title,
                body=message.body,
                subject_kind=subject_kind,
                subject_id=subject_id,
                created_at=transaction.now,
            )
        )
        if user.email is not None and (is_email_required or not has_opted_out):
            queue_email(transaction, user.email, user.locale, message)
        announce_user_change(transaction, studio_id, user.id)
