from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from rondo.schemas.base import Schema


class InsightsPeriod(StrEnum):
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


class RevenueBucket(Schema):
    first_day: date
    amount_cents: int


class ClassStatistics(Schema):
    title: str
    color: str
    class_count: int
    fill_ratio: float
    no_show_ratio: float


class InsightsResponse(Schema):
    revenue_cents: int
    # The change from the previous period of the same length. None when that had no revenue.
    revenue_change_ratio: float | None
    # Days for a week or a month, and months for a year.
    revenue_buckets: list[RevenueBucket]
    monthly_recurring_cents: int
    # None when no class took place.
    fill_ratio: float | None
    classes: list[ClassStatistics]


class AttentionKind(StrEnum):
    OVERDUE = "overdue"
    WITHDRAWALS = "withdrawals"
    LAPSED = "lapsed"


class AttentionSummary(Schema):
    ready_debit_count: int
    ready_debit_cents: int
    unsent_batch_count: int
    overdue_count: int
    overdue_cents: int
    withdrawal_count: int
    lapsed_count: int


class AttentionItem(Schema):
    id: UUID
    client_id: UUID
    client_name: str
    # When the amount fell due, the withdrawal was requested, or the client last came.
    since: datetime
    # None for a lapsed client.
    purchase_id: UUID | None
    product_name: str | None
    amount_cents: int | None


class ExportKind(StrEnum):
    CLIENTS = "clients"
    SALES = "sales"
    ATTENDANCE = "attendance"
