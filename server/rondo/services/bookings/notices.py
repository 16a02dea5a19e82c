from collections.abc import Collection
from uuid import UUID

from rondo.context import Transaction
from rondo.models.events import Event
from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.services.bookings.spots import get_cancel_deadline
from rondo.services.notifications.outbox import notify_users


async def notify_about_event(
    transaction: Transaction,
    user_ids: Collection[UUID],
    event: Event,
    topic: NotificationTopic,
    message_key: str,
) -> None:
    await notify_users(
        transaction,
        user_ids,
        studio_id=event.studio_id,
        topic=topic,
        message_key=message_key,
        values={
            "title": event.title,
            "start": event.start_at,
            "deadline": get_cancel_deadline(event),
        },
        subject_kind=SubjectKind.EVENT,
        subject_id=event.id,
    )
