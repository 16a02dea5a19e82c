"""What the coach should act on."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, func, null, select
from sqlalchemy.orm import InstrumentedAttribute

from rondo.context import Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.events import Event
from rondo.models.purchases import Purchase
from rondo.models.refunds import Withdrawal, WithdrawalStatus
from rondo.models.sepa import BatchStatus, SepaBatch
from rondo.models.studios import Membership
from rondo.models.users import User
from rondo.schemas.base import Page
from rondo.schemas.insights import AttentionItem, AttentionKind, AttentionSummary
from rondo.services.pagination import PageRequest, fetch_page
from rondo.services.sepa.debits import summarize_ready_debits

# A regular came at least this often in the lookback period, and has lapsed after this absence.
REGULAR_CLASS_COUNT = 3
LOOKBACK_PERIOD = timedelta(weeks=12)
ABSENCE_PERIOD = timedelta(weeks=3)


def select_purchase_items(since: InstrumentedAttribute[Any]) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Purchase.id,
            User.id.label("client_id"),
            User.name.label("client_name"),
            since.label("since"),
            Purchase.id.label("purchase_id"),
            Purchase.name.label("product_name"),
            Purchase.amount_cents,
        )
        .join_from(Purchase, Membership, Membership.id == Purchase.membership_id)
        .join(User, User.id == Membership.client_id)
    )


def select_lapsed_clients(studio_id: UUID, now: datetime) -> Select[*tuple[Any, ...]]:
    last_class_at = func.max(Event.start_at)
    # An upcoming booking is the latest class too, so it ends the absence.
    lapsed = (
        select(Booking.membership_id, last_class_at.label("since"))
        .join(Event)
        .where(
            Event.studio_id == studio_id,
            Event.start_at >= now - LOOKBACK_PERIOD,
            Booking.status.in_([BookingStatus.BOOKED, BookingStatus.ATTENDED]),
        )
        .group_by(Booking.membership_id)
        .having(func.count() >= REGULAR_CLASS_COUNT, last_class_at < now - ABSENCE_PERIOD)
        .subquery()
    )
    return (
        select(
            Membership.id,
            User.id.label("client_id"),
            User.name.label("client_name"),
            lapsed.c.since,
            null().label("purchase_id"),
            null().label("product_name"),
            null().label("amount_cents"),
        )
        .join_from(lapsed, Membership, Membership.id == lapsed.c.membership_id)
        .join(User, User.id == Membership.client_id)
        .where(Membership.studio_id == studio_id, Membership.ended_at.is_(None))
    )


def select_items(kind: AttentionKind, studio_id: UUID, now: datetime) -> Subquery:
    match kind:
        case AttentionKind.OVERDUE:
            statement = select_purchase_items(Purchase.owed_since).where(
                Purchase.studio_id == studio_id, Purchase.owed_since.is_not(None)
            )
        case AttentionKind.WITHDRAWALS:
            statement = (
                select_purchase_items(Withdrawal.requested_at)
                .join(Withdrawal, Withdrawal.purchase_id == Purchase.id)
                .where(
                    Withdrawal.studio_id == studio_id, Withdrawal.status == WithdrawalStatus.OPEN
                )
            )
        case AttentionKind.LAPSED:
            statement = select_lapsed_clients(studio_id, now)
    return statement.subquery()


async def list_attention_items(
    transaction: Transaction, studio_id: UUID, kind: AttentionKind, page: PageRequest
) -> Page[AttentionItem]:
    items = select_items(kind, studio_id, transaction.now)
    rows, next_cursor = await fetch_page(
        transaction, select(items), page, sort_column=items.c.since, id_column=items.c.id
    )
    return Page(items=[AttentionItem.model_validate(row) for row in rows], next_cursor=next_cursor)


async def summarize_attention(transaction: Transaction, studio_id: UUID) -> AttentionSummary:
    def count_items(kind: AttentionKind) -> ColumnElement[int]:
        return (
            select(func.count())
            .select_from(select_items(kind, studio_id, transaction.now))
            .scalar_subquery()
        )

    overdue = select_items(AttentionKind.OVERDUE, studio_id, transaction.now)
    unsent_batch_count = select(func.count()).where(
        SepaBatch.studio_id == studio_id, SepaBatch.status == BatchStatus.UNSENT
    )
    result = await transaction.session.execute(
        select(
            func.count().label("overdue_count"),
            func.coalesce(func.sum(overdue.c.amount_cents), 0).label("overdue_cents"),
            count_items(AttentionKind.WITHDRAWALS).label("withdrawal_count"),
            count_items(AttentionKind.LAPSED).label("lapsed_count"),
            unsent_batch_count.scalar_subquery().label("unsent_batch_count"),
        ).select_from(overdue)
    )
    debits = await summarize_ready_debits(transaction, studio_id)
    return AttentionSummary(
        ready_debit_count=debits.count,
        ready_debit_cents=debits.total_cents,
        **result.one()._asdict(),
    )
