from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from rondo.schemas.base import Line, Name, Paragraph, Schema
from rondo.schemas.photos import PhotoUrl

# The excluded names are files of the zone database that no phone can format.
TIMEZONE_NAMES = frozenset(available_timezones() - {"Factory", "localtime"})


def check_timezone_name(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise PydanticCustomError("unknown_timezone", "timezone is not an IANA time zone name")
    return name


TimezoneName = Annotated[
    Line, StringConstraints(max_length=64), AfterValidator(check_timezone_name)
]


class StudioResponse(Schema):
    id: UUID
    owner_id: UUID
    name: str
    timezone: str
    address: str
    photo_url: PhotoUrl
    coach_name: str
    coach_photo_url: PhotoUrl
    currency: Literal["EUR"]
    legal_name: str
    tax_number: str
    vat_basis_points: int
    vat_exemption_text: str
    # True once the coach has deleted the account. Clients keep their history and receipts.
    is_closed: bool
    # Null for a client.
    join_code: str | None
    join_url: str | None


class UpdateStudioRequest(Schema):
    """An absent or null field keeps its value."""

    name: Name | None = None
    timezone: TimezoneName | None = None
    address: Annotated[Paragraph, StringConstraints(max_length=200)] | None = None
    legal_name: Annotated[Line, StringConstraints(max_length=120)] | None = None
    tax_number: Annotated[Line, StringConstraints(max_length=40)] | None = None
    vat_basis_points: Annotated[int, Field(ge=0, le=10_000)] | None = None
    vat_exemption_text: Annotated[Line, StringConstraints(max_length=200)] | None = None


class StudioPreviewResponse(Schema):
    """What the holder of a join code sees before joining."""

    id: UUID
    name: str
    address: str
    photo_url: PhotoUrl
    coach_name: str
    join_code: str


class JoinStudioRequest(Schema):
    join_code: Annotated[str, Field(max_length=300, description="A join code or a join link")]


class MembershipResponse(Schema):
    id: UUID
    studio_id: UUID
    client_id: UUID
    joined_at: datetime


class ChecklistResponse(Schema):
    are_details_confirmed: bool
    has_category: bool
    has_event: bool
    has_product: bool
    has_direct_debit: bool
    is_join_code_shared: bool
    is_checklist_dismissed: bool


class UpdateChecklistRequest(Schema):
    """An absent or null field keeps its value."""

    is_join_code_shared: bool | None = None
    is_checklist_dismissed: bool | None = None


class TimezoneResponse(Schema):
    iana_name: str
    city: str
    country: str
    utc_offset_minutes: int
