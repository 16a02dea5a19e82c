from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class WaitlistEntry(Entity):
    """Written under the event's lock, and deleted when the client is booked or leaves."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (UniqueConstraint("event_id", "membership_id"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    # The queue order. `created_at` is read before the lock is granted, so it cannot serve.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    # Set once the client is told that a promotion skipped them, so they are told only once.
    skipped_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
