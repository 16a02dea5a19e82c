from datetime import datetime
from enum import StrEnum
from uuid import UUID

from rondo.schemas.base import Schema
from rondo.schemas.entitlements import UnusableReason


class StandingBookingRequest(Schema):
    # The first class to book. Its series and weekday define the following ones.
    event_id: UUID


class StandingOutcome(StrEnum):
    BOOKED = "booked"
    WAITLISTED = "waitlisted"
    NOT_BOOKED = "not_booked"


class StandingAttemptResponse(Schema):
    event_id: UUID
    start_at: datetime
    outcome: StandingOutcome
    unusable_reason: UnusableReason | None


class StandingBookingStartResponse(Schema):
    id: UUID
    # The classes that were already inside the schedule window.
    attempts: list[StandingAttemptResponse]


class StandingBookingResponse(Schema):
    id: UUID
    series_id: UUID
    weekday: int
    title: str
    category_color: str
    next_event_id: UUID
    next_start_at: datetime
