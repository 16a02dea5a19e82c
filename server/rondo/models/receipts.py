from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Base, Entity
from rondo.models.purchases import PaymentKind


class ReceiptKind(StrEnum):
    RECEIPT = "receipt"
    CREDIT_NOTE = "credit_note"


class Receipt(Entity):
    """An immutable accounting document. It copies every value that it shows."""

    __tablename__ = "receipts"
    __table_args__ = (
        UniqueConstraint("studio_id", "number"),
        UniqueConstraint("purchase_id", "document_index"),
        Index(None, "studio_id", "issued_on", postgresql_include=["amount_cents"]),
    )

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("purchases.id"))
    # The documents of one purchase alternate: receipt (0), credit note (1), receipt (2).
    document_index: Mapped[int]
    kind: Mapped[ReceiptKind]
    number: Mapped[str]
    # For a credit note, the number of the receipt that it reverses.
    credited_number: Mapped[str | None]
    issued_at: Mapped[datetime]
    issued_on: Mapped[date]
    seller_name: Mapped[str]
    seller_address: Mapped[str]
    seller_tax_number: Mapped[str]
    buyer_name: Mapped[str]
    product_name: Mapped[str]
    # Includes VAT. Both amounts are negative on a credit note, so a sum gives the net takings.
    amount_cents: Mapped[int]
    vat_cents: Mapped[int]
    vat_basis_points: Mapped[int]
    vat_exemption_text: Mapped[str]
    payment_kind: Mapped[PaymentKind]
    # For example "Visa •••• 4242". Empty for cash and transfers.
    payment_label: Mapped[str]

    @property
    def net_cents(self) -> int:
        return self.amount_cents - self.vat_cents


class ReceiptCounter(Base):
    """A row, not a sequence: a rollback must also return the number that it took."""

    __tablename__ = "receipt_counters"

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"), primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_number: Mapped[int]
