from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from rondo.context import Transaction
from rondo.models.notifications import EmailOptOut, NotificationTopic
from rondo.models.users import Role
from rondo.schemas.notifications import PreferenceResponse

TOPICS_BY_ROLE = {
    Role.CLIENT: list(NotificationTopic),
    Role.COACH: [NotificationTopic.PAYMENTS],
}


async def list_preferences(
    transaction: Transaction, user_id: UUID, role: Role
) -> list[PreferenceResponse]:
    muted_topics = set(
        await transaction.session.scalars(
            select(EmailOptOut.topic).where(EmailOptOut.user_id == user_id)
        )
    )
    return [
        PreferenceResponse(topic=topic, is_email_enabled=topic not in muted_topics)
        for topic in TOPICS_BY_ROLE[role]
    ]


async def set_email_preference(
    transaction: Transaction, user_id: UUID, topic: NotificationTopic, *, is_enabled: bool
) -> None:
    if is_enabled:
        await transaction.session.execute(
            delete(EmailOptOut).where(EmailOptOut.user_id == user_id, EmailOptOut.topic == topic)
        )
    else:
        await transaction.session.execute(
            insert(EmailOptOut).values(user_id=user_id, topic=topic).on_conflict_do_nothing()
        )
