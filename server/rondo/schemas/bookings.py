from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator
from pydantic_core import PydanticCustomError

from rondo.models.bookings import BookingStatus
from rondo.models.events import EventStatus
from rondo.schemas.base import Schema


class BookingPayment(Schema):
    """With neither field set, the client's default entitlement pays."""

    entitlement_id: UUID | None = None
    complimentary: bool = False

    @model_validator(mode="after")
    def check_single_payment(self) -> Self:
        if self.complimentary and self.entitlement_id is not None:
            raise PydanticCustomError("invalid", "complimentary excludes entitlementId")
        return self


class BookingRequest(BookingPayment):
    event_id: UUID
    # Required from the coach.
    client_id: UUID | None = None


class WalkInRequest(BookingPayment):
    client_id: UUID


class CancelBookingRequest(Schema):
    # Read only from the coach. A client who may still cancel always gets the credit back.
    refund_credit: bool = True


class BookingResponse(Schema):
    id: UUID
    event_id: UUID
    client_id: UUID
    entitlement_id: UUID | None
    booked_by: UUID
    status: BookingStatus
    complimentary: bool
    # On a cancelled booking, true means that the credit was not refunded.
    holds_credit: bool
    created_at: datetime


class BookingListItem(BookingResponse):
    studio_id: UUID
    title: str
    location: str
    start_at: datetime
    end_at: datetime
    event_status: EventStatus
    category_color: str
    entitlement_name: str | None


class BookingScope(StrEnum):
    ALL = "all"
    # Not cancelled and not yet ended, soonest first. The other scopes list the latest first.
    UPCOMING = "upcoming"
    PAST = "past"
