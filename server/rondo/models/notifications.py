from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity
from rondo.models.users import Locale


class NotificationTopic(StrEnum):
    CLASS_CHANGES = "class_changes"
    BOOKINGS = "bookings"
    WAITLIST = "waitlist"
    CREDITS = "credits"
    PAYMENTS = "payments"
    COACH_MESSAGES = "coach_messages"


class SubjectKind(StrEnum):
    """The screen that a notification opens."""

    EVENT = "event"
    ENTITLEMENT = "entitlement"
    PURCHASE = "purchase"
    SUBSCRIPTION = "subscription"
    PAYMENT_METHODS = "payment_methods"
    CLIENT = "client"
    DIRECT_DEBITS = "direct_debits"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    topic: Mapped[NotificationTopic]
    message_key: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    subject_kind: Mapped[SubjectKind | None]
    subject_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class QueuedEmail(Entity):
    """Written in the transaction of its cause, and deleted once the mail server accepts it."""

    __tablename__ = "queued_emails"

    recipient: Mapped[str]
    locale: Mapped[Locale]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
