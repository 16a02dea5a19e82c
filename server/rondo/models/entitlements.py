from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class Entitlement(Entity):
    """The right to book: a pack, a subscription period or a balance from the coach."""

    __tablename__ = "entitlements"
    __table_args__ = (
        UniqueConstraint("subscription_id", "period_index"),
        CheckConstraint(
            "credits_used >= 0 AND (credits_total IS NULL OR credits_used <= credits_total)",
            name="credits_used_range",
        ),
        Index(None, "membership_id", "valid_until"),
        Index(None, "valid_until", postgresql_where=text("subscription_id IS NULL")),
    )

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    # None for a balance that the coach imported or granted.
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"), index=True)
    # None also for a subscription period that is not billed yet.
    purchase_id: Mapped[UUID | None] = mapped_column(ForeignKey("purchases.id"), unique=True)
    subscription_id: Mapped[UUID | None] = mapped_column(ForeignKey("subscriptions.id"))
    period_index: Mapped[int | None]
    name: Mapped[str]
    category_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # None means unlimited. `credits_used` counts the bookings that hold a credit in either case.
    credits_total: Mapped[int | None]
    credits_used: Mapped[int] = mapped_column(default=0)
    valid_from: Mapped[date]
    valid_until: Mapped[date]
    # Set while a failed debit or a refund makes the unused credits unusable.
    revoked_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
