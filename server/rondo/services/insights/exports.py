"""Each column's label is the key of its header in the catalog table `export_terms`."""

import csv
from datetime import date, timedelta
from decimal import Decimal
from typing import IO, Any

from sqlalchemy import ColumnElement, Numeric, Select, cast, func, select, true
from sqlalchemy.orm import InstrumentedAttribute

from rondo.context import Transaction
from rondo.models.bookings import Booking
from rondo.models.entitlements import Entitlement
from rondo.models.events import Category, Event
from rondo.models.purchases import Purchase
from rondo.models.receipts import Receipt
from rondo.models.studios import Membership
from rondo.models.users import User
from rondo.schemas.insights import ExportKind
from rondo.services.access import Caller, StudioAccess
from rondo.services.dates import get_day_start, get_local_date
from rondo.services.insights.csv_format import CsvFormat

FETCH_SIZE = 1000

Statement = Select[*tuple[Any, ...]]


def divide_by_hundred(
    value: ColumnElement[int] | InstrumentedAttribute[int],
) -> ColumnElement[Decimal]:
    return cast(value, Numeric) / 100


def prefix_number(number: InstrumentedAttribute[Any]) -> ColumnElement[str]:
    """Without the prefix, Excel may read the number 2027-0001 as a month."""
    prefixed_number: ColumnElement[str] = "#" + number
    return prefixed_number


def select_clients(studio: StudioAccess, today: date) -> Statement:
    balance = (
        select(
            func.sum(Entitlement.credits_total - Entitlement.credits_used).label("credits"),
            func.max(Entitlement.valid_until).label("expiry"),
        )
        .where(
            Entitlement.membership_id == Membership.id,
            Entitlement.subscription_id.is_(None),
            Entitlement.revoked_at.is_(None),
            Entitlement.valid_until >= today,
            Entitlement.credits_used < Entitlement.credits_total,
        )
        .lateral()
    )
    owed_cents = select(func.sum(Purchase.amount_cents)).where(
        Purchase.membership_id == Membership.id, Purchase.owed_since.is_not(None)
    )
    return (
        select(
            User.name,
            User.email,
            User.phone,
            balance.c.credits,
            balance.c.expiry,
            divide_by_hundred(owed_cents.scalar_subquery()).label("owed"),
            Membership.joined_at.label("joined"),
        )
        .join_from(Membership, User, User.id == Membership.client_id)
        .join(balance, true())
        .where(Membership.studio_id == studio.studio_id, Membership.ended_at.is_(None))
        .order_by(User.search_name)
    )


def select_sales(studio: StudioAccess, first_day: date, last_day: date) -> Statement:
    return (
        select(
            Receipt.issued_on.label("date"),
            prefix_number(Receipt.number).label("number"),
            Receipt.kind.label("document"),
            Receipt.buyer_name.label("client"),
            Receipt.product_name.label("product"),
            Receipt.payment_kind.label("payment"),
            divide_by_hundred(Receipt.amount_cents - Receipt.vat_cents).label("net"),
            divide_by_hundred(Receipt.vat_basis_points).label("vat_rate"),
            divide_by_hundred(Receipt.vat_cents).label("vat"),
            divide_by_hundred(Receipt.amount_cents).label("total"),
            prefix_number(Receipt.credited_number).label("credited_number"),
        )
        .where(
            Receipt.studio_id == studio.studio_id, Receipt.issued_on.between(first_day, last_day)
        )
        .order_by(Receipt.issued_on, func.length(Receipt.number), Receipt.number)
    )


def select_attendance(studio: StudioAccess, first_day: date, last_day: date) -> Statement:
    return (
        select(
            Event.start_at.label("date"),
            Event.title.label("class_title"),
            Category.name.label("category"),
            User.name.label("client"),
            Booking.status,
            Entitlement.name.label("product"),
        )
        .join_from(Event, Booking, Booking.event_id == Event.id)
        .join(Category, Category.id == Event.category_id)
        .join(Membership, Membership.id == Booking.membership_id)
        .join(User, User.id == Membership.client_id)
        .outerjoin(Entitlement, Entitlement.id == Booking.entitlement_id)
        .where(
            Event.studio_id == studio.studio_id,
            Event.start_at >= get_day_start(first_day, studio.timezone),
            Event.start_at < get_day_start(last_day + timedelta(days=1), studio.timezone),
        )
        .order_by(Event.start_at, Event.id, User.search_name)
    )


async def write_export(
    transaction: Transaction,
    coach: Caller,
    kind: ExportKind,
    first_day: date,
    last_day: date,
    output: IO[str],
) -> None:
    """Streams the rows to `output`. The inclusive days do not apply to the client list."""
    studio = coach.get_studio(None)
    match kind:
        case ExportKind.CLIENTS:
            statement = select_clients(studio, get_local_date(transaction.now, studio.timezone))
        case ExportKind.SALES:
            statement = select_sales(studio, first_day, last_day)
        case ExportKind.ATTENDANCE:
            statement = select_attendance(studio, first_day, last_day)
    user = await transaction.session.get_one(User, coach.user_id)
    csv_format = CsvFormat(user.locale, studio.timezone)
    writer = csv.writer(output, delimiter=csv_format.delimiter)
    result = await transaction.session.stream(statement.execution_options(yield_per=FETCH_SIZE))
    writer.writerow(map(csv_format.translate_term, result.keys()))
    async for rows in result.partitions():
        writer.writerows(map(csv_format.format_cell, row) for row in rows)
