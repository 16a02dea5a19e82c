from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity
from rondo.models.products import ProductTerms


class SubscriptionStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELLING = "cancelling"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


ENDED_STATUSES = (SubscriptionStatus.CANCELLED, SubscriptionStatus.EXPIRED)


class Subscription(ProductTerms, Entity):
    __tablename__ = "subscriptions"
    __table_args__ = (
        Index(
            "uq_subscriptions_live_per_product",
            "membership_id",
            "product_id",
            unique=True,
            postgresql_where=text("status NOT IN ('cancelled', 'expired')"),
        ),
    )

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"), index=True)
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    payment_method_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payment_methods.id"), index=True
    )
    status: Mapped[SubscriptionStatus]
    start_date: Mapped[date]
    current_period_start: Mapped[date]
    next_billing_date: Mapped[date]
    commitment_ends_at: Mapped[date]
    cancel_requested_at: Mapped[datetime | None]
    # The first day that is neither billed nor bookable.
    ends_on: Mapped[date | None]
    created_at: Mapped[datetime]


class SubscriptionPause(Entity):
    """An inclusive date range in which the subscription is not bookable."""

    __tablename__ = "subscription_pauses"

    subscription_id: Mapped[UUID] = mapped_column(ForeignKey("subscriptions.id"), index=True)
    first_day: Mapped[date]
    last_day: Mapped[date]
