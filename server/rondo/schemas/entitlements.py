from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from rondo.models.client_actions import ClientActionKind
from rondo.schemas.base import Schema
from rondo.schemas.bookings import BookingListItem


class UnusableReason(StrEnum):
    """When several entitlements are unusable, the earliest member here is the one reported."""

    PAYMENT_OVERDUE = "payment_overdue"
    WEEKLY_LIMIT_REACHED = "weekly_limit_reached"
    SUBSCRIPTION_PAUSED = "subscription_paused"
    CATEGORY_NOT_COVERED = "category_not_covered"
    NO_CREDITS_LEFT = "no_credits_left"
    SUBSCRIPTION_ENDED = "subscription_ended"
    ENTITLEMENT_EXPIRED = "entitlement_expired"
    ENTITLEMENT_NOT_STARTED = "entitlement_not_started"
    NO_ENTITLEMENT = "no_entitlement"


class EntitlementScope(StrEnum):
    ALL = "all"
    # Packs with credits left, and the current period of each live subscription.
    CURRENT = "current"


class EntitlementResponse(Schema):
    id: UUID
    client_id: UUID
    product_id: UUID | None
    purchase_id: UUID | None
    subscription_id: UUID | None
    name: str
    category_ids: list[UUID]
    # None means unlimited.
    credits_total: int | None
    credits_used: int
    credits_left: int | None
    valid_from: date
    valid_until: date
    # The last three fields describe the class date in booking options, and today elsewhere.
    weekly_booking_limit: int | None
    weekly_booking_count: int | None
    unusable_reason: UnusableReason | None


class CreditChangeResponse(Schema):
    id: UUID
    kind: ClientActionKind
    reason: str
    credits_delta: int | None
    valid_until: date | None
    created_at: datetime


class EntitlementDetailResponse(EntitlementResponse):
    category_names: list[str]
    upcoming_bookings: list[BookingListItem]
    past_bookings: list[BookingListItem]
    changes: list[CreditChangeResponse]


class BookingOptionsResponse(Schema):
    # The usable entitlements, cheapest first.
    entitlements: list[EntitlementResponse]
    default_entitlement_id: UUID | None
    # Set when `entitlements` is empty, with the entitlement that the reason is about, if any.
    unusable_reason: UnusableReason | None
    unusable_entitlement: EntitlementResponse | None
