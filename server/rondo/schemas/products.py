from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from rondo.models.products import BillingPeriod, ProductStatus, ProductType
from rondo.schemas.base import Cents, Name, Paragraph, Schema

Credits = Annotated[int, Field(ge=1, le=200)]
ValidityDays = Annotated[int, Field(ge=1, le=730)]
CategoryIds = Annotated[list[UUID], Field(max_length=100)]
CommitmentPeriods = Annotated[int, Field(ge=0, le=52)]
WeeklyBookingLimit = Annotated[int, Field(ge=1, le=50)]
NoticeDays = Annotated[int, Field(ge=0, le=90)]


class CreateProductRequest(Schema):
    """Terms that do not apply to `type` are ignored."""

    type: ProductType
    name: Name
    description: Paragraph = ""
    price_cents: Cents
    credits: Credits | None = None
    validity_days: ValidityDays | None = None
    billing_period: BillingPeriod | None = None
    category_ids: CategoryIds = Field(default_factory=list)
    min_commitment_periods: CommitmentPeriods = 0
    weekly_booking_limit: WeeklyBookingLimit | None = None
    cancel_notice_days: NoticeDays = 0
    allows_client_pause: bool = False
    # None limits a free product and leaves any other unlimited.
    once_per_client: bool | None = None
    status: ProductStatus = ProductStatus.DRAFT


class UpdateProductRequest(Schema):
    type: ProductType | MISSING = MISSING
    name: Name | MISSING = MISSING
    description: Paragraph | MISSING = MISSING
    price_cents: Cents | MISSING = MISSING
    credits: Credits | None = None
    validity_days: ValidityDays | None = None
    billing_period: BillingPeriod | None = None
    category_ids: CategoryIds | MISSING = MISSING
    min_commitment_periods: CommitmentPeriods | MISSING = MISSING
    weekly_booking_limit: WeeklyBookingLimit | None = None
    cancel_notice_days: NoticeDays | MISSING = MISSING
    allows_client_pause: bool | MISSING = MISSING
    once_per_client: bool | MISSING = MISSING
    status: ProductStatus | MISSING = MISSING


class BlockReason(StrEnum):
    ALREADY_PURCHASED = "already_purchased"
    ALREADY_SUBSCRIBED = "already_subscribed"
    PAYMENT_PENDING = "payment_pending"


class PurchaseBlock(Schema):
    reason: BlockReason
    # The subscription for `already_subscribed`, and otherwise the purchase.
    subject_id: UUID


class ProductCategory(Schema):
    id: UUID
    name: str
    color: str


class ProductFields(Schema):
    id: UUID
    studio_id: UUID
    type: ProductType
    name: str
    description: str
    price_cents: int
    credits: int | None
    validity_days: int | None
    billing_period: BillingPeriod | None
    category_ids: list[UUID]
    min_commitment_periods: int
    weekly_booking_limit: int | None
    cancel_notice_days: int
    allows_client_pause: bool
    once_per_client: bool
    status: ProductStatus
    created_at: datetime


class ProductResponse(ProductFields):
    categories: list[ProductCategory]
    # For the coach: once true, the type is fixed and the product cannot be deleted.
    has_purchases: bool | None
    # For a client: why the product cannot be bought now.
    purchase_block: PurchaseBlock | None
