from datetime import date, datetime, time
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Integer, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class Category(Entity):
    __tablename__ = "categories"

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"), index=True)
    name: Mapped[str]
    color: Mapped[str]
    order: Mapped[int]
    archived: Mapped[bool] = mapped_column(default=False)
    photo_key: Mapped[str | None]


class EventDetails:
    """The fields that a series copies into each of its events."""

    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    location: Mapped[str] = mapped_column(default="")
    # None means the studio's owner.
    instructor_name: Mapped[str | None]
    duration_min: Mapped[int]
    capacity: Mapped[int]
    cutoff_hours: Mapped[int]

    def copy_details(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in EventDetails.__annotations__}


class EventSeries(EventDetails, Entity):
    """A weekly rule, and the template of the events that are still to be generated.

    An edit changes this row and never splits it, so standing bookings keep their `series_id`.
    """

    __tablename__ = "event_series"

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"), index=True)
    # ISO weekdays: Monday is 1.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # Counted from the week of `first_day`.
    interval_weeks: Mapped[int]
    first_day: Mapped[date]
    last_day: Mapped[date | None]
    # Wall-clock time in `timezone`.
    start_time: Mapped[time]
    timezone: Mapped[str]
    # The last day for which events have been generated. Never after `last_day`.
    generated_until: Mapped[date]


class EventStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


class Event(EventDetails, Entity):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("capacity BETWEEN 1 AND 200", name="capacity_range"),
        CheckConstraint("booked_count BETWEEN 0 AND capacity", name="booked_count_range"),
        UniqueConstraint("series_id", "occurrence_date", deferrable=True, initially="DEFERRED"),
        Index(None, "studio_id", "start_at"),
        Index(None, "category_id", "start_at"),
        Index(None, "series_id", "start_at"),
    )

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    start_at: Mapped[datetime]
    booked_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.SCHEDULED)
    # Incremented by each edit. Calendar feeds publish it as SEQUENCE.
    revision: Mapped[int] = mapped_column(default=0)
    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("event_series.id"))
    # The day of the series that this event stands for, even after it has been moved by itself.
    # None outside a series, and once a closure or a change of the rule has cancelled the event.
    occurrence_date: Mapped[date | None]
    # The attributes edited on this event alone. An edit of the series leaves them as they are.
    overridden_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class Closure(Entity):
    """An inclusive range of days on which the studio holds no event."""

    __tablename__ = "closures"

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"), index=True)
    first_day: Mapped[date]
    last_day: Mapped[date]
    reason: Mapped[str] = mapped_column(default="")
