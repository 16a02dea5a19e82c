from datetime import date, datetime
from uuid import UUID

from rondo.models.sepa import BatchStatus, DebitStatus
from rondo.schemas.base import Schema


class DebitResponse(Schema):
    id: UUID
    client_id: UUID
    client_name: str
    product_name: str
    amount_cents: int
    status: DebitStatus
    masked_iban: str
    payment_method_id: UUID
    reference: str
    return_code: str | None


class ReadyDebitsResponse(Schema):
    count: int
    total_cents: int
    # Of a batch that is created now. None when no debit is ready.
    collection_date: date | None


class BatchResponse(Schema):
    id: UUID
    reference: str
    file_name: str
    status: BatchStatus
    collection_date: date
    # The last day on which the bank accepts the file.
    upload_deadline: date
    is_outdated: bool
    is_settled: bool
    debit_count: int
    total_cents: int
    returned_count: int
    returned_cents: int
    created_at: datetime
    sent_at: datetime | None
    settles_at: datetime | None
