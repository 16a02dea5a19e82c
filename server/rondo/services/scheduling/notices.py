from collections import defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

from rondo.context import Transaction
from rondo.models.events import Event
from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.services.notifications.outbox import notify_users


async def notify_class_change(
    transaction: Transaction,
    user_ids_by_event: Mapping[Event, Iterable[UUID]],
    message_key: str,
    *,
    reason: str = "",
) -> None:
    """Sends each user one message, which names their first affected event and counts the rest."""
    events_by_user: dict[UUID, list[Event]] = defaultdict(list)
    for event in sorted(user_ids_by_event, key=lambda event: event.start_at):
        for user_id in set(user_ids_by_event[event]):
            events_by_user[user_id].append(event)

    user_ids_by_message: dict[tuple[Event, int], list[UUID]] = defaultdict(list)
    for user_id, events in events_by_user.items():
        user_ids_by_message[events[0], len(events)].append(user_id)

    for (event, event_count), user_ids in user_ids_by_message.items():
        await notify_users(
            transaction,
            user_ids,
            studio_id=event.studio_id,
            topic=NotificationTopic.CLASS_CHANGES,
            message_key=message_key,
            values={
                "count": event_count,
                "title": event.title,
                "start": event.start_at,
                "location": event.location,
                "reason": reason,
            },
            subject_kind=SubjectKind.EVENT,
            subject_id=event.id,
        )
