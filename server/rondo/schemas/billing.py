from datetime import date
from uuid import UUID

from rondo.models.products import BillingPeriod
from rondo.schemas.base import Cents, Schema


class PurchaseRequest(Schema):
    product_id: UUID
    # None selects the default method.
    method_id: UUID | None = None
    # The price that the client saw.
    amount_cents: Cents


class SubscriptionRequest(Schema):
    product_id: UUID
    method_id: UUID | None = None
    amount_cents: Cents | None = None


class OwedPaymentRequest(Schema):
    # None selects the subscription's method, or else the default one.
    method_id: UUID | None = None


class ScheduledPayment(Schema):
    due_on: date
    amount_cents: int


class CheckoutQuote(Schema):
    product_id: UUID
    due_today_cents: int
    billing_period: BillingPeriod | None
    # The rest of the commitment, or the first renewal when there is none.
    later_payments: list[ScheduledPayment]
    commitment_ends_at: date | None
    minimum_total_cents: int
    cancel_notice_days: int
