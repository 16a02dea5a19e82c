from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, field_validator
from pydantic_core import PydanticCustomError

from rondo.models.client_actions import ClientActionKind
from rondo.schemas.base import Day, EmailAddress, Line, Name, Paragraph, Phone, Schema

MAX_CREDITS = 200
MAX_VALIDITY_DAYS = 730

Reason = Annotated[Line, StringConstraints(min_length=1, max_length=200)]


class ClientSummaryResponse(Schema):
    id: UUID
    name: str
    email: str | None
    phone: str
    photo_url: str | None
    has_account: bool
    # Unused credits that have not expired, outside subscriptions.
    credits_left: int
    has_unlimited_credits: bool
    subscription_name: str | None
    owed_cents: int


class ClientResponse(ClientSummaryResponse):
    joined_at: datetime
    invited_at: datetime | None
    can_invite: bool
    attended_count: int
    no_show_count: int
    note: str


class ClientDetailsRequest(Schema):
    name: Name
    email: EmailAddress | None = None
    phone: Phone = ""


class AddClientRequest(ClientDetailsRequest):
    send_invitation: bool = True


class ClientNoteRequest(Schema):
    note: Paragraph


class CreditGrantRequest(Schema):
    credits: int = Field(ge=1, le=MAX_CREDITS)
    valid_until: Day
    reason: Reason


class CreditAdjustmentRequest(Schema):
    credits_delta: int = Field(ge=-MAX_CREDITS, le=MAX_CREDITS)
    reason: Reason

    @field_validator("credits_delta")
    @classmethod
    def reject_zero(cls, credits_delta: int) -> int:
        if credits_delta == 0:
            raise PydanticCustomError("zero", "creditsDelta must not be 0")
        return credits_delta


class ValidityExtensionRequest(Schema):
    valid_until: Day
    reason: Reason


class ClientActionResponse(Schema):
    id: UUID
    kind: ClientActionKind
    actor_name: str
    reason: str
    # The name of the pack, purchase or subscription that the action changed.
    subject_name: str | None
    entitlement_id: UUID | None
    purchase_id: UUID | None
    subscription_id: UUID | None
    credits_delta: int | None
    valid_until: date | None
    created_at: datetime


class InvitationCountResponse(Schema):
    client_count: int
