from datetime import date
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from rondo.schemas.base import Day, Instant, Line, Name, Paragraph, Schema

MAX_CLOSURE_DAYS = 366

Location = Annotated[Line, StringConstraints(max_length=120)]
# An empty name is stored as None, which means the studio's owner.
InstructorName = Annotated[
    Line, StringConstraints(max_length=60), AfterValidator(lambda name: name or None)
]
DurationMinutes = Annotated[int, Field(ge=5, le=1440)]
Capacity = Annotated[int, Field(ge=1, le=200)]
CutoffHours = Annotated[int, Field(ge=0, le=168)]
IsoWeekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="Monday is 1. Includes the event's own day."),
    AfterValidator(lambda weekdays: sorted(set(weekdays))),
]


class EditScope(StrEnum):
    SINGLE = "single"
    FOLLOWING = "following"


class Recurrence(Schema):
    weekdays: IsoWeekdays
    interval_weeks: int = Field(default=1, ge=1, le=8)
    last_day: Day | None = None


class CreateEventRequest(Schema):
    category_id: UUID
    title: Name
    description: Paragraph = ""
    location: Location = ""
    instructor_name: InstructorName | None = None
    start_at: Instant
    duration_min: DurationMinutes = 60
    capacity: Capacity
    cutoff_hours: CutoffHours = 2
    recurrence: Recurrence | None = None


class UpdateEventRequest(Schema):
    """A field that is absent or null keeps its value, but a null `instructorName` clears it."""

    category_id: UUID | None = None
    title: Name | None = None
    description: Paragraph | None = None
    location: Location | None = None
    instructor_name: InstructorName | None = None
    start_at: Instant | None = None
    duration_min: DurationMinutes | None = None
    capacity: Capacity | None = None
    cutoff_hours: CutoffHours | None = None
    scope: EditScope = EditScope.SINGLE
    recurrence: Recurrence | None = Field(
        default=None, description="Starts a series, or changes its rule. Implies scope `following`."
    )
    allow_cancellation: bool = Field(
        default=False, description="Accepts that the new rule cancels events that have bookings"
    )

    def get_changes(self) -> dict[str, Any]:
        """Returns the new values by `Event` attribute."""
        values = self.model_dump(
            exclude_unset=True, exclude={"scope", "recurrence", "allow_cancellation"}
        )
        return {
            name: value
            for name, value in values.items()
            if value is not None or name == "instructor_name"
        }


class CancelEventRequest(Schema):
    scope: EditScope = EditScope.SINGLE


class CancellationImpact(Schema):
    class_count: int
    booking_count: int
    client_count: int


class EventSeriesResponse(Schema):
    """A series as seen from one of its events."""

    id: UUID
    weekdays: list[int]
    interval_weeks: int
    last_day: date | None
    occurrence_date: date
    following: CancellationImpact = Field(description="This event and the following ones")


class ClosureRange(Schema):
    first_day: Day
    last_day: Day

    @field_validator("last_day")
    @classmethod
    def check_range(cls, last_day: date, info: ValidationInfo) -> date:
        day_count = (last_day - info.data.get("first_day", last_day)).days + 1
        if day_count < 1:
            raise PydanticCustomError("end_before_start", "lastDay is before firstDay")
        if day_count > MAX_CLOSURE_DAYS:
            raise PydanticCustomError("closure_too_long", "The range exceeds one year")
        return last_day


class ClosureRequest(ClosureRange):
    reason: Annotated[Line, StringConstraints(max_length=120)] = ""


class ClosureResponse(Schema):
    id: UUID
    first_day: date
    last_day: date
    reason: str
