from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from rondo.models.refunds import RefundMethod, WithdrawalStatus
from rondo.schemas.base import Cents, Line, Schema
from rondo.schemas.clients import Reason

OptionalReason = Annotated[Line, StringConstraints(max_length=200)]


class SettlementRequest(Schema):
    payment_kind: Literal["cash", "transfer"]
    reason: OptionalReason = ""


class DeskSaleRequest(SettlementRequest):
    product_id: UUID
    amount_cents: Cents


class RefundRequest(Schema):
    # None takes the first of the purchase's refund methods.
    method: RefundMethod | None = None
    reason: Reason
    ends_subscription: bool = False


class WithdrawalRefusalRequest(Schema):
    reason: Reason


class RefundPreview(Schema):
    methods: list[RefundMethod]
    # None for an unlimited entitlement.
    unused_credits: int | None
    upcoming_booking_count: int
    can_end_subscription: bool


class PurchaseOptionsResponse(Schema):
    """What the caller can do with a purchase."""

    # The last day on which the client may request a withdrawal. None when they cannot.
    withdraw_by: date | None
    withdrawal_status: WithdrawalStatus | None
    withdrawal_requested_at: datetime | None
    can_settle: bool
    refund: RefundPreview | None
    is_refund_pending: bool
