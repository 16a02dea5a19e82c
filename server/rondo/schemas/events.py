from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import GetPydanticSchema
from pydantic_core.core_schema import custom_error_schema

from rondo.models.bookings import BookingStatus
from rondo.models.events import EventStatus
from rondo.schemas.base import Day, Instant, Schema

# One error for the union, located at the field instead of at each of its two members.
RangeBound = Annotated[
    Instant | Day,
    GetPydanticSchema(
        lambda source, handler: custom_error_schema(
            handler(source), "invalid", custom_error_message="Expected a date or an instant"
        )
    ),
]


class EventResponse(Schema):
    """Flat, because each field is one column of the schedule's statement."""

    id: UUID
    studio_id: UUID
    category_id: UUID
    category_name: str
    category_color: str
    category_photo_url: str | None
    series_id: UUID | None
    title: str
    description: str
    location: str
    instructor_name: str | None
    # The instructor, or else the studio's owner.
    coach_name: str
    start_at: datetime
    end_at: datetime
    duration_min: int
    capacity: int
    booked_count: int
    spots_left: int
    waitlist_count: int
    cutoff_hours: int
    # The first instant at which the caller can no longer cancel.
    cancel_deadline: datetime
    status: EventStatus
    # None for a client.
    attended_count: int | None
    no_show_count: int | None
    # None for the coach. A cancelled booking is left out.
    my_booking_id: UUID | None
    my_booking_status: BookingStatus | None
    my_waitlist_position: int | None


class EventDetailResponse(EventResponse):
    my_entitlement_id: UUID | None
    my_entitlement_name: str | None
    my_standing_booking_id: UUID | None
    # The ISO weekday and the interval on which a standing booking would repeat this class.
    repeat_weekday: int | None
    repeat_interval_weeks: int | None
