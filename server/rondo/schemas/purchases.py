from datetime import date, datetime
from uuid import UUID

from rondo.models.products import ProductType
from rondo.models.purchases import PaymentKind, PurchaseStatus
from rondo.models.receipts import ReceiptKind
from rondo.schemas.base import Schema


class PurchaseResponse(Schema):
    id: UUID
    studio_id: UUID
    client_id: UUID
    client_name: str
    product_id: UUID
    product_name: str
    product_type: ProductType
    subscription_id: UUID | None
    amount_cents: int
    amount_owed_cents: int
    status: PurchaseStatus
    # True while an attempt is open: an unanswered card charge, or a debit at the bank.
    is_payment_pending: bool
    # True while the open attempt is a card charge.
    is_outcome_unknown: bool
    failure_reason: str | None
    payment_kind: PaymentKind
    payment_method_id: UUID | None
    payment_label: str
    provider_tx_id: str | None
    entitlement_id: UUID | None
    # None means unlimited.
    credits: int | None
    valid_from: date | None
    valid_until: date | None
    # The latest receipt, also when a credit note has reversed it.
    receipt_id: UUID | None
    receipt_number: str | None
    created_at: datetime
    paid_at: datetime | None
    refunded_at: datetime | None


class ReceiptResponse(Schema):
    id: UUID
    purchase_id: UUID
    kind: ReceiptKind
    number: str
    credited_number: str | None
    issued_on: date
    seller_name: str
    seller_address: str
    seller_tax_number: str
    buyer_name: str
    product_name: str
    amount_cents: int
    net_cents: int
    vat_cents: int
    vat_basis_points: int
    vat_exemption_text: str
    payment_kind: PaymentKind
    payment_label: str
