from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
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


class EventStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


class Event(Entity):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("capacity BETWEEN 1 AND 200", name="capacity_range"),
        CheckConstraint("booked_count BETWEEN 0 AND capacity", name="booked_count_range"),
        Index(None, "studio_id", "start_at"),
        Index(None, "category_id", "start_at"),
    )

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    location: Mapped[str] = mapped_column(default="")
    # None means the studio's owner.
    instructor_name: Mapped[str | None]
    start_at: Mapped[datetime]
    duration_min: Mapped[int]
    capacity: Mapped[int]
    booked_count: Mapped[int] = mapped_column(default=0)
    cutoff_hours: Mapped[int]
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.SCHEDULED)
    # Incremented by each edit. Calendar feeds publish it as SEQUENCE.
    revision: Mapped[int] = mapped_column(default=0)
    series_id: Mapped[UUID | None] = mapped_column(index=True)
