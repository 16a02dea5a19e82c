from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Base, Entity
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
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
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
    # Set by the scan that enqueues the row, so later scans do not enqueue it again meanwhile.
    leased_until: Mapped[datetime | None]


class EmailOptOut(Base):
    """A topic that the user reads in the inbox only."""

    __tablename__ = "email_opt_outs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    topic: Mapped[NotificationTopic] = mapped_column(primary_key=True)


class CreditExpiryNotice(Base):
    """Records a sent notice. An extended entitlement gets another one for its new date."""

    __tablename__ = "credit_expiry_notices"

    entitlement_id: Mapped[UUID] = mapped_column(
        ForeignKey("entitlements.id", ondelete="CASCADE"), primary_key=True
    )
    valid_until: Mapped[date] = mapped_column(primary_key=True)


class CalendarFeed(Base):
    """`token` alone grants read access to the feed. Deleting the row revokes it."""

    __tablename__ = "calendar_feeds"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    last_fetched_at: Mapped[datetime | None]
