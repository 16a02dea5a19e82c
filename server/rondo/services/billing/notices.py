"""Addresses billing notifications to a client or to the studio's coach."""

from collections.abc import Mapping

from rondo.context import Transaction
from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.models.purchases import Purchase
from rondo.models.studios import Membership, Studio
from rondo.models.subscriptions import Subscription
from rondo.models.users import User
from rondo.services.notifications.messages import MessageValue
from rondo.services.notifications.outbox import notify_users


async def notify_client(
    transaction: Transaction,
    subject: Purchase | Subscription,
    message_key: str,
    values: Mapping[str, MessageValue] | None = None,
    *,
    is_email_required: bool = False,
) -> None:
    """The notification opens `subject`. Templates may also use `{product}`."""
    membership = await transaction.session.get_one(Membership, subject.membership_id)
    is_purchase = isinstance(subject, Purchase)
    await notify_users(
        transaction,
        [membership.client_id],
        studio_id=subject.studio_id,
        topic=NotificationTopic.PAYMENTS,
        message_key=message_key,
        values={"product": subject.name, **(values or {})},
        subject_kind=SubjectKind.PURCHASE if is_purchase else SubjectKind.SUBSCRIPTION,
        subject_id=subject.id,
        is_email_required=is_email_required,
    )


async def notify_coach(
    transaction: Transaction,
    subject: Purchase | Subscription,
    message_key: str,
    values: Mapping[str, MessageValue] | None = None,
) -> None:
    """The notification opens the client's page. Templates may use `{product}` and `{client}`."""
    studio = await transaction.session.get_one(Studio, subject.studio_id)
    membership = await transaction.session.get_one(Membership, subject.membership_id)
    client = await transaction.session.get_one(User, membership.client_id)
    await notify_users(
        transaction,
        [studio.owner_id],
        studio_id=studio.id,
        topic=NotificationTopic.PAYMENTS,
        message_key=message_key,
        values={"product": subject.name, "client": client.name, **(values or {})},
        subject_kind=SubjectKind.CLIENT,
        subject_id=client.id,
    )
