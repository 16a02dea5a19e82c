from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Base, Entity


class StandingBooking(Entity):
    """A client's request to be booked into one weekday of a series."""

    __tablename__ = "standing_bookings"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    series_id: Mapped[UUID] = mapped_column(ForeignKey("event_series.id"), index=True)
    # The ISO weekday of `Event.occurrence_date`: Monday is 1.
    weekday: Mapped[int]
    first_day: Mapped[date]
    # Set when the series moves to another weekday, which a new row then covers.
    last_day: Mapped[date | None]
    # The oldest request gets a contested spot.
    created_at: Mapped[datetime]


class StandingAttempt(Base):
    """Marks an event as tried, whatever the outcome, so that it is never tried again."""

    __tablename__ = "standing_attempts"

    standing_booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("standing_bookings.id", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True, index=True
    )
