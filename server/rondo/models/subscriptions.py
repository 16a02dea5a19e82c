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
LIVE_INDEX_CONDITION = text("status NOT IN ('cancelled', 'expired')")


class Subscription(ProductTerms, Entity):
    __tablename__ = "subscriptions"
    __table_args__ = (
        Index(
            "uq_subscriptions_live_per_product",
            "membership_id",
            "product_id",
            unique=True,
            postgresql_where=LIVE_INDEX_CONDITION,
        ),
        Index(None, "next_billing_date", postgresql_where=LIVE_INDEX_CONDITION),
        Index(None, "ends_on", postgresql_where=LIVE_INDEX_CONDITION),
        Index(None, "expires_on", postgresql_where=text("expires_on IS NOT NULL")),
    )

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"), index=True)
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    payment_method_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payment_methods.id"), index=True
    )
    status: Mapped[SubscriptionStatus]
    start_date: Mapped[date]
    # The number of periods that have a purchase, which is also the index of the next one.
    billed_period_count: Mapped[int] = mapped_column(default=1)
    current_period_start: Mapped[date]
    next_billing_date: Mapped[date]
    commitment_ends_at: Mapped[date]
    cancel_requested_at: Mapped[datetime | None]
    # The first day that is neither billed nor bookable.
    ends_on: Mapped[date | None]
    # True when the coach set `ends_on`, which the client then cannot undo.
    is_ended_by_coach: Mapped[bool] = mapped_column(default=False)
    # Set while past due: the day it expires unless the amount owed is paid.
    expires_on: Mapped[date | None]
    # The card whose expiry the client was told about.
    expiry_notice_method_id: Mapped[UUID | None] = mapped_column(ForeignKey("payment_methods.id"))
    created_at: Mapped[datetime]


class SubscriptionPause(Entity):
    """An inclusive date range in which the subscription is not bookable."""

    __tablename__ = "subscription_pauses"

    subscription_id: Mapped[UUID] = mapped_column(ForeignKey("subscriptions.id"), index=True)
    first_day: Mapped[date]
    last_day: Mapped[date]
