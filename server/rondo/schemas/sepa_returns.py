from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rondo.schemas.base import Schema
from rondo.schemas.sepa_batches import DebitResponse

# Keeps a request well within the app's timeout. The app sends a longer list in parts.
MAX_RETURNS_PER_REQUEST = 50
RETURN_CODE_PATTERN = r"^[A-Z0-9]{4}$"

ReturnCode = Annotated[str, StringConstraints(pattern=RETURN_CODE_PATTERN)]


class ReturnAction(StrEnum):
    RETRY = "retry"
    DISABLE_MANDATE = "disable_mandate"
    CONTACT_CLIENT = "contact_client"


class ReturnReason(Schema):
    # None when the bank gave no reason.
    code: str | None
    action: ReturnAction


class MismatchCause(StrEnum):
    NOT_FOUND = "not_found"
    AMBIGUOUS = "ambiguous"
    DETAILS_DIFFER = "details_differ"
    BATCH_NOT_SENT = "batch_not_sent"
    NOT_BOOKED = "not_booked"
    DUPLICATE_FILE = "duplicate_file"


class MatchedReturn(Schema):
    debit: DebitResponse
    reason: ReturnReason


class UnmatchedReturn(Schema):
    cause: MismatchCause
    reference: str | None
    debtor_name: str | None
    amount_cents: int | None
    booking_date: date | None
    code: str | None


class RejectedBatch(Schema):
    batch_id: UUID
    collection_date: date
    total_cents: int


class ReturnsPreviewResponse(Schema):
    matches: list[MatchedReturn]
    rejected_batches: list[RejectedBatch]
    unmatched: list[UnmatchedReturn]
    already_recorded_count: int
    # Collected batches that the statement shows. They change nothing.
    credited_cents: int


class ReturnRequest(Schema):
    debit_id: UUID
    code: ReturnCode | None


class RecordReturnsRequest(Schema):
    returns: list[ReturnRequest] = Field(min_length=1, max_length=MAX_RETURNS_PER_REQUEST)


class RecordReturnsResponse(Schema):
    # Leaves out the debits that were already returned.
    recorded_count: int
