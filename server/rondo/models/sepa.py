from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class BankAccount:
    # A Fernet token. It is decrypted for the bank file, and never for a screen.
    encrypted_iban: Mapped[str]
    masked_iban: Mapped[str]
    bic: Mapped[str | None]


class SepaCreditor(BankAccount, Entity):
    """A studio's identity towards its bank. Without this row, the studio offers no SEPA."""

    __tablename__ = "sepa_creditors"

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"), unique=True)
    name: Mapped[str]
    identifier: Mapped[str]
    street: Mapped[str]
    postal_code: Mapped[str]
    city: Mapped[str]
    country: Mapped[str]
    reminded_at: Mapped[datetime | None]


class SepaMandate(BankAccount, Entity):
    """The evidence of a client's consent. It outlives the payment method and the account."""

    __tablename__ = "sepa_mandates"
    __table_args__ = (UniqueConstraint("studio_id", "reference"),)

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    payment_method_id: Mapped[UUID] = mapped_column(ForeignKey("payment_methods.id"), unique=True)
    reference: Mapped[str]
    holder_name: Mapped[str]
    # The address is collected only when one of the two banks is outside the EEA.
    street: Mapped[str | None]
    postal_code: Mapped[str | None]
    city: Mapped[str | None]
    country: Mapped[str | None]
    # The creditor and the text as the client saw them.
    creditor_name: Mapped[str]
    creditor_address: Mapped[str]
    creditor_identifier: Mapped[str]
    text_version: Mapped[int]
    text: Mapped[str]
    accepted_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    accepted_at: Mapped[datetime]
    signed_on: Mapped[date]
    # The signature date, then the latest collection date.
    last_used_on: Mapped[date] = mapped_column(index=True)


class BatchStatus(StrEnum):
    UNSENT = "unsent"
    SENT = "sent"
    DISCARDED = "discarded"
    REJECTED = "rejected"


class SepaBatch(Entity):
    """One pain.008 file."""

    __tablename__ = "sepa_batches"
    __table_args__ = (Index(None, "studio_id", "created_at"),)

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    # Both MsgId and PmtInfId in the file.
    reference: Mapped[str] = mapped_column(unique=True)
    status: Mapped[BatchStatus]
    collection_date: Mapped[date]
    debit_count: Mapped[int]
    total_cents: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    # When the debits that were not returned become paid.
    settles_at: Mapped[datetime | None]


class DebitStatus(StrEnum):
    READY = "ready"
    BATCHED = "batched"
    SENT = "sent"
    PAID = "paid"
    RETURNED = "returned"
    WITHDRAWN = "withdrawn"


class DirectDebit(Entity):
    """The bank's side of one payment attempt. A retry is a new attempt and a new debit."""

    __tablename__ = "direct_debits"
    __table_args__ = (
        CheckConstraint(
            "(batch_id IS NULL) = (status IN ('ready', 'withdrawn'))", name="batch_required"
        ),
        Index(
            "ix_direct_debits_open",
            "status",
            "studio_id",
            "created_at",
            postgresql_where=text("status IN ('ready', 'batched', 'sent')"),
        ),
    )

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("payment_attempts.id"), unique=True)
    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("purchases.id"), index=True)
    mandate_id: Mapped[UUID] = mapped_column(ForeignKey("sepa_mandates.id"), index=True)
    batch_id: Mapped[UUID | None] = mapped_column(ForeignKey("sepa_batches.id"), index=True)
    # EndToEndId in the file.
    reference: Mapped[str] = mapped_column(unique=True)
    status: Mapped[DebitStatus]
    amount_cents: Mapped[int]
    # The date in the pre-notification. The debit is never collected earlier.
    announced_date: Mapped[date]
    return_code: Mapped[str | None]
    created_at: Mapped[datetime]
    returned_at: Mapped[datetime | None]
