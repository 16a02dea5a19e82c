from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class ClientActionKind(StrEnum):
    SALE_RECORDED = "sale_recorded"
    DEBT_SETTLED = "debt_settled"
    CREDITS_IMPORTED = "credits_imported"
    CREDITS_ADJUSTED = "credits_adjusted"
    VALIDITY_EXTENDED = "validity_extended"
    PURCHASE_REFUNDED = "purchase_refunded"
    WITHDRAWAL_DECLINED = "withdrawal_declined"
    SUBSCRIPTION_ENDED = "subscription_ended"
    SUBSCRIPTION_PAUSED = "subscription_paused"
    NOTE_UPDATED = "note_updated"


class ClientAction(Entity):
    """The audit log of a client's page: who did what, when and why."""

    __tablename__ = "client_actions"
    __table_args__ = (UniqueConstraint("membership_id", "idempotency_key"),)

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ClientActionKind]
    reason: Mapped[str] = mapped_column(default="")
    entitlement_id: Mapped[UUID | None] = mapped_column(ForeignKey("entitlements.id"), index=True)
    purchase_id: Mapped[UUID | None] = mapped_column(ForeignKey("purchases.id"))
    subscription_id: Mapped[UUID | None] = mapped_column(ForeignKey("subscriptions.id"), index=True)
    credits_delta: Mapped[int | None]
    valid_until: Mapped[date | None]
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime]
