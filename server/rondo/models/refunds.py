from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class RefundMethod(StrEnum):
    CARD = "card"
    # The coach returns the money by cash or transfer.
    REPAID = "repaid"
    # No money had moved, so the amount due is cancelled.
    UNCOLLECTED = "uncollected"


class Refund(Entity):
    """Reverses one purchase in full. Its id is the processor's idempotency key."""

    __tablename__ = "refunds"
    __table_args__ = (Index(None, "retry_at", postgresql_where=text("retry_at IS NOT NULL")),)

    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("purchases.id"), unique=True)
    method: Mapped[RefundMethod]
    created_at: Mapped[datetime]
    # Set until the processor has confirmed a card refund.
    retry_at: Mapped[datetime | None]


class WithdrawalStatus(StrEnum):
    OPEN = "open"
    REFUNDED = "refunded"
    DECLINED = "declined"


class Withdrawal(Entity):
    """A client's request to withdraw from a purchase."""

    __tablename__ = "withdrawals"
    __table_args__ = (Index(None, "studio_id", "status"),)

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("purchases.id"), unique=True)
    status: Mapped[WithdrawalStatus]
    requested_at: Mapped[datetime]
