from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class BookingStatus(StrEnum):
    BOOKED = "booked"
    ATTENDED = "attended"
    NO_SHOW = "no_show"
    CANCELLED = "cancelled"


class Booking(Entity):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(
            "uq_bookings_live_per_client",
            "event_id",
            "membership_id",
            unique=True,
            postgresql_where=text("status <> 'cancelled'"),
        ),
        # Attendance counts and Insights read this index alone.
        Index(None, "event_id", "status", postgresql_include=["membership_id"]),
        UniqueConstraint("membership_id", "idempotency_key"),
        CheckConstraint("complimentary = (entitlement_id IS NULL)", name="entitlement_required"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    entitlement_id: Mapped[UUID | None] = mapped_column(ForeignKey("entitlements.id"), index=True)
    booked_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.BOOKED)
    complimentary: Mapped[bool] = mapped_column(default=False)
    # True while the booking counts in `credits_used`, also after a cancellation without refund.
    holds_credit: Mapped[bool]
    # Set when the event moves: the client may then cancel until it starts.
    cutoff_waived: Mapped[bool] = mapped_column(default=False)
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
