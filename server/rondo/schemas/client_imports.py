from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rondo.schemas.base import Schema
from rondo.schemas.clients import MAX_VALIDITY_DAYS

MAX_COLUMN_COUNT = 100


class ImportField(StrEnum):
    NAME = "name"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    EMAIL = "email"
    PHONE = "phone"
    CREDITS = "credits"
    EXPIRY = "expiry"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class RowErrorCode(StrEnum):
    NAME_MISSING = "name_missing"
    NAME_INVALID = "name_invalid"
    NAME_TOO_LONG = "name_too_long"
    EMAIL_INVALID = "email_invalid"
    PHONE_INVALID = "phone_invalid"
    CREDITS_INVALID = "credits_invalid"
    EXPIRY_INVALID = "expiry_invalid"
    EXPIRY_REQUIRED = "expiry_required"
    FORMULA_UNCALCULATED = "formula_uncalculated"
    DUPLICATE_ROW = "duplicate_row"
    EMAIL_SHARED = "email_shared"
    OTHER_ROW_INVALID = "other_row_invalid"
    CLIENT_AMBIGUOUS = "client_ambiguous"


class ImportColumnResponse(Schema):
    index: int
    # Empty when the file has no header row.
    header: str
    samples: list[str]
    suggested_field: ImportField | None


class ClientImportResponse(Schema):
    id: UUID
    row_count: int
    columns: list[ImportColumnResponse]


class ColumnAssignment(Schema):
    index: int = Field(ge=0, lt=MAX_COLUMN_COUNT)
    field: ImportField


class ImportOptionsRequest(Schema):
    mapping: list[ColumnAssignment] = Field(max_length=len(ImportField))
    # Required only when the expiry column does not show its order.
    date_order: DateOrder | None = None
    # For credits without an expiry date.
    default_validity_days: int = Field(default=365, ge=1, le=MAX_VALIDITY_DAYS)
    # The file may already count the credits that a client bought in Rondo, as its exports do.
    add_to_existing_credits: bool = False


class ApplyImportRequest(ImportOptionsRequest):
    skip_invalid_rows: bool = False
    send_invitations: bool = True


class RowErrorResponse(Schema):
    # As the spreadsheet program numbers it.
    row_number: int
    name: str
    code: RowErrorCode
    value: str
    other_row_number: int | None


class PreviewRowResponse(Schema):
    row_number: int
    name: str
    email: str | None
    phone: str
    # None means unlimited.
    credits: int | None
    # None for a row without credits.
    valid_until: date | None
    is_new_client: bool
    is_balance_added: bool


class ImportCounts(Schema):
    new_client_count: int
    existing_client_count: int
    balance_count: int
    credit_count: int
    # Balances that an earlier import brought in, or that `add_to_existing_credits` holds back.
    skipped_balance_count: int
    invalid_row_count: int
    invitation_count: int


class ImportPreviewResponse(ImportCounts):
    expired_balance_count: int
    default_validity_count: int
    default_validity_days: int
    # The number of clients whom `add_to_existing_credits` concerns.
    credit_holder_count: int
    # The first rows of each kind. The counts cover the whole file.
    rows: list[PreviewRowResponse]
    errors: list[RowErrorResponse]


class ImportProgressResponse(Schema):
    percent: int
