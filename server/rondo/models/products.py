from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class ProductType(StrEnum):
    SINGLE = "single"
    PACK = "pack"
    SUBSCRIPTION = "subscription"


class BillingPeriod(StrEnum):
    WEEK = "week"
    MONTH = "month"


class ProductStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ARCHIVED = "archived"


class ProductTerms:
    """Copied into each purchase and subscription, so a later edit affects new buyers only."""

    type: Mapped[ProductType]
    name: Mapped[str]
    price_cents: Mapped[int]
    # None means unlimited.
    credits: Mapped[int | None]
    validity_days: Mapped[int | None]
    billing_period: Mapped[BillingPeriod | None]
    # Empty means every category.
    category_ids: Mapped[list[UUID]] = mapped_column(default=list)
    min_commitment_periods: Mapped[int] = mapped_column(default=0)
    weekly_booking_limit: Mapped[int | None]
    cancel_notice_days: Mapped[int] = mapped_column(default=0)
    allows_client_pause: Mapped[bool] = mapped_column(default=False)

    def copy_terms(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in ProductTerms.__annotations__}


class Product(ProductTerms, Entity):
    __tablename__ = "products"
    __table_args__ = (CheckConstraint("price_cents BETWEEN 0 AND 10000000", name="price_range"),)

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"), index=True)
    description: Mapped[str] = mapped_column(default="")
    once_per_client: Mapped[bool] = mapped_column(default=False)
    status: Mapped[ProductStatus]
    created_at: Mapped[datetime]
