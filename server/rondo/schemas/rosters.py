from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from rondo.models.bookings import BookingStatus
from rondo.schemas.base import Paragraph, Schema


class RosterEntry(Schema):
    booking_id: UUID
    client_id: UUID
    name: str
    photo_url: str | None
    status: BookingStatus
    # None for a complimentary booking.
    product_name: str | None
    holds_credit: bool
    is_first_class: bool
    is_last_credit: bool
    has_overdue_payment: bool


class RosterWaitlistEntry(Schema):
    client_id: UUID
    name: str
    photo_url: str | None
    position: int


class RosterResponse(Schema):
    entries: list[RosterEntry]
    waitlist: list[RosterWaitlistEntry]


class SetAttendanceRequest(Schema):
    status: Literal["booked", "attended", "no_show"]


class RosterMessageRequest(Schema):
    text: Annotated[Paragraph, StringConstraints(min_length=1)]
    include_waitlist: bool = False


class RosterMessageResponse(Schema):
    recipient_count: int
