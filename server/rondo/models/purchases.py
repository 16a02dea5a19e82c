from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity
from rondo.models.products import ProductTerms


class PurchaseStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"


class PaymentKind(StrEnum):
    CARD = "card"
    SEPA = "sepa"
    CASH = "cash"
    TRANSFER = "transfer"
    FREE = "free"


class Purchase(ProductTerms, Entity):
    """One amount due: a pack, a single class, or one period of a subscription."""

    __tablename__ = "purchases"
    __table_args__ = (
        UniqueConstraint("subscription_id", "period_index"),
        Index(None, "membership_id", "created_at"),
        Index(None, "studio_id", "paid_at"),
        Index("ix_purchases_owed", "studio_id", postgresql_where=text("owed_since IS NOT NULL")),
        Index(None, "next_retry_on", postgresql_where=text("next_retry_on IS NOT NULL")),
    )

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    subscription_id: Mapped[UUID | None] = mapped_column(ForeignKey("subscriptions.id"))
    period_index: Mapped[int | None]
    amount_cents: Mapped[int]
    status: Mapped[PurchaseStatus]
    # How the latest attempt pays.
    payment_kind: Mapped[PaymentKind]
    payment_method_id: Mapped[UUID | None] = mapped_column(ForeignKey("payment_methods.id"))
    provider_tx_id: Mapped[str | None]
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
    # Set while a failed renewal or a returned debit leaves `amount_cents` owed.
    owed_since: Mapped[datetime | None]
    next_retry_on: Mapped[date | None]


class AttemptStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class PaymentAttempt(Entity):
    """One try at collecting a purchase. Its id is the processor's idempotency key."""

    __tablename__ = "payment_attempts"
    __table_args__ = (
        Index(
            "uq_payment_attempts_pending",
            "purchase_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "uq_payment_attempts_idempotency_key",
            "idempotency_key",
            unique=True,
            postgresql_where=text("idempotency_key IS NOT NULL"),
        ),
        Index(None, "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
    )

    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("purchases.id"), index=True)
    payment_method_id: Mapped[UUID | None] = mapped_column(ForeignKey("payment_methods.id"))
    kind: Mapped[PaymentKind]
    status: Mapped[AttemptStatus]
    failure_reason: Mapped[str | None]
    # The membership id and the request's Idempotency-Key, joined by a slash.
    idempotency_key: Mapped[str | None]
    # Set while a card charge has no known outcome: when reconciliation next asks the processor.
    next_check_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
