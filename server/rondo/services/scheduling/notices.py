from collections import defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

from rondo.context import Transaction
from rondo.models.events import Event
from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.services.notifications.messages import MessageValue
from rondo.services.notifications.outbox import MessageContent, notify_each_user


def build_content(events: list[Event], reason: str) -> MessageContent:
    first_event = events[0]
    values: dict[str, MessageValue] = {
        "count": len(events),
        "title": first_event.title,
        "start": first_event.start_at,
        "location": first_event.location,
        "reason": reason,
    }
    return MessageContent(values, SubjectKind.EVENT, first_event.id)


async def notify_class_change(
    transaction: Transaction,
    user_ids_by_event: Mapping[Event, Iterable[UUID]],
    message_key: str,
    *,
    reason: str = "",
) -> None:
    """Sends each user one message, which names their first affected event and counts the rest.

    The events belong to one studio.
    """
    events_by_user: dict[UUID, list[Event]] = defaultdict(list)
    for event in sorted(user_ids_by_event, key=lambda event: event.start_at):
        for user_id in set(user_ids_by_event[event]):
            events_by_user[user_id].append(event)
    if not events_by_user:
        return

    await notify_each_user(
        transaction,
        {user_id: build_content(events, reason) for user_id, events in events_by_user.items()},
        studio_id=next(iter(user_ids_by_event)).studio_id,
        topic=NotificationTopic.CLASS_CHANGES,
        message_key=message_key,
    )
