from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from rondo.models.payment_methods import PaymentMethodKind
from rondo.models.products import BillingPeriod
from rondo.models.subscriptions import SubscriptionStatus
from rondo.schemas.base import Day, Line, Schema
from rondo.schemas.billing import ScheduledPayment

Reason = Annotated[Line, StringConstraints(max_length=200)]


class SubscriptionMethodRequest(Schema):
    method_id: UUID


class PauseRequest(Schema):
    first_day: Day
    last_day: Day
    # Logged when the coach pauses.
    reason: Reason = ""


class EndSubscriptionRequest(Schema):
    reason: Reason = ""
    # False ends it today. Either way the commitment and the notice are waived.
    at_period_end: bool = False


class SubscriptionMethod(Schema):
    id: UUID
    kind: PaymentMethodKind
    label: str
    last4: str
    is_chargeable: bool


class PauseResponse(Schema):
    id: UUID
    first_day: date
    last_day: date
    has_started: bool


class SubscriptionResponse(Schema):
    id: UUID
    studio_id: UUID
    client_id: UUID
    client_name: str
    product_id: UUID
    name: str
    status: SubscriptionStatus
    price_cents: int
    billing_period: BillingPeriod
    credits: int | None
    weekly_booking_limit: int | None
    min_commitment_periods: int
    cancel_notice_days: int
    payment_method_id: UUID | None
    payment_method: SubscriptionMethod | None
    start_date: date
    current_period_start: date
    next_billing_date: date
    # False when the subscription ends on or before `next_billing_date`.
    has_next_payment: bool
    commitment_ends_at: date
    is_in_commitment: bool
    cancel_requested_at: datetime | None
    ends_on: date | None
    amount_owed_cents: int
    next_retry_on: date | None
    expires_on: date | None
    # The running pause and the planned ones.
    pauses: list[PauseResponse]


class TimelineStatus(StrEnum):
    PAID = "paid"
    # A direct debit on its way through the banks.
    PENDING = "pending"
    # A card charge that reconciliation has yet to resolve.
    UNKNOWN = "unknown"
    OVERDUE = "overdue"
    FAILED = "failed"
    REFUNDED = "refunded"
    UPCOMING = "upcoming"


class TimelineEntry(Schema):
    due_on: date
    amount_cents: int
    status: TimelineStatus
    purchase_id: UUID | None


class SubscriptionDetailResponse(SubscriptionResponse):
    today: date
    # Oldest first: the latest billed periods, then the upcoming payments.
    timeline: list[TimelineEntry]
    # The payments before `ends_on` that are not billed yet. None without an end date.
    remaining_payment_count: int | None
    # After checkout, the purchase of the first period.
    latest_purchase_id: UUID | None
    # The entitlement of the period that includes `today`.
    current_entitlement_id: UUID | None
    credits_left: int | None
    # Why the latest attempt at an amount owed failed.
    failure_reason: str | None
    # What the caller may do now.
    can_pay_now: bool
    can_change_method: bool
    can_cancel: bool
    can_keep: bool
    can_pause: bool
    can_resume: bool
    can_end: bool


class CancellationPreview(Schema):
    ends_on: date
    last_bookable_day: date
    remaining_payments: list[ScheduledPayment]
    is_extended_by_commitment: bool
    is_extended_by_notice: bool
    released_booking_count: int


class EndingPreview(Schema):
    period_ends_on: date
    released_booking_count_now: int
    released_booking_count_at_period_end: int


class PausePreview(Schema):
    day_count: int
    resumes_on: date
    next_billing_date: date
    commitment_ends_at: date
    ends_on: date | None
    released_booking_count: int
