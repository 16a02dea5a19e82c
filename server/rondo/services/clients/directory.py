"""Reads the studio's clients."""

import re
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, bindparam, func, literal, or_, select

from rondo.context import Transaction
from rondo.errors import NotFoundError
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.client_records import ClientRecord
from rondo.models.entitlements import Entitlement
from rondo.models.purchases import Purchase
from rondo.models.search import build_search_key
from rondo.models.studios import Membership
from rondo.models.subscriptions import ENDED_STATUSES, Subscription
from rondo.models.users import User
from rondo.schemas.base import Page
from rondo.schemas.clients import ClientResponse, ClientSummaryResponse
from rondo.schemas.photos import build_photo_url
from rondo.services.access import StudioAccess, get_client_membership
from rondo.services.dates import get_local_date
from rondo.services.pagination import PageRequest, fetch_page

INVITATION_INTERVAL = timedelta(hours=24)
PHONE_SEARCH_PATTERN = re.compile(r"\+?[ ()./-]*[0-9][0-9 ()./-]*")

IS_OPEN_BALANCE = and_(
    Entitlement.membership_id == Membership.id,
    Entitlement.valid_until >= bindparam("today"),
    Entitlement.subscription_id.is_(None),
    Entitlement.revoked_at.is_(None),
)
SELECT_SUMMARIES = (
    select(
        User.id,
        User.name,
        User.email,
        User.phone,
        User.photo_key,
        User.password_hash.is_not(None).label("has_account"),
        select(func.coalesce(func.sum(Entitlement.credits_total - Entitlement.credits_used), 0))
        .where(IS_OPEN_BALANCE)
        .label("credits_left"),
        select(func.count() > 0)
        .where(IS_OPEN_BALANCE, Entitlement.credits_total.is_(None))
        .label("has_unlimited_credits"),
        select(func.min(Subscription.name))
        .where(Subscription.membership_id == Membership.id)
        .where(Subscription.status.not_in(ENDED_STATUSES))
        .label("subscription_name"),
        select(func.coalesce(func.sum(Purchase.amount_cents), 0))
        .where(Purchase.studio_id == Membership.studio_id, Purchase.membership_id == Membership.id)
        .where(Purchase.owed_since.is_not(None))
        .label("owed_cents"),
    )
    .join_from(Membership, User, User.id == Membership.client_id)
    .where(Membership.ended_at.is_(None))
)


async def get_active_membership(
    transaction: Transaction, studio_id: UUID, client_id: UUID
) -> Membership:
    """Like `get_client_membership`, but a client who deleted the account is not found."""
    membership = await get_client_membership(transaction, studio_id, client_id)
    if membership.ended_at is not None:
        raise NotFoundError("Client")
    return membership


def select_summaries(transaction: Transaction, studio: StudioAccess) -> Select[*tuple[Any, ...]]:
    today = get_local_date(transaction.now, studio.timezone)
    return SELECT_SUMMARIES.where(Membership.studio_id == studio.studio_id).params(today=today)


def build_search_condition(search: str) -> ColumnElement[bool]:
    """Every word must occur in the name or the e-mail address. Digits also match the phone."""
    word_conditions = [
        or_(
            # The subquery folds the word once, not once per row.
            func.strpos(User.search_name, select(build_search_key(literal(word))).scalar_subquery())
            > 0,
            func.strpos(User.email, word.lower()) > 0,
        )
        for word in search.split()
    ]
    if not PHONE_SEARCH_PATTERN.fullmatch(search):
        return and_(*word_conditions)
    # Without its leading zeros, a national number also matches the international form.
    digits = re.sub(r"\D", "", search)
    phone_digits = func.regexp_replace(User.phone, r"\D", "", "g")
    return or_(and_(*word_conditions), func.strpos(phone_digits, digits.lstrip("0") or digits) > 0)


def build_response_fields(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    return {**row._asdict(), "photo_url": build_photo_url(row.photo_key)}


async def search_clients(
    transaction: Transaction, studio: StudioAccess, search: str, page: PageRequest
) -> Page[ClientSummaryResponse]:
    statement = select_summaries(transaction, studio)
    if search.split():
        statement = statement.where(build_search_condition(search))
    rows, next_cursor = await fetch_page(
        transaction, statement, page, sort_column=User.search_name, id_column=User.id
    )
    items = [ClientSummaryResponse.model_validate(build_response_fields(row)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def count_bookings(status: BookingStatus) -> Select[int]:
    return select(func.count()).where(
        Booking.membership_id == Membership.id, Booking.status == status
    )


async def get_client_response(
    transaction: Transaction, studio: StudioAccess, client_id: UUID
) -> ClientResponse:
    can_invite = and_(
        User.password_hash.is_(None),
        User.email.is_not(None),
        func.coalesce(ClientRecord.invited_at <= transaction.now - INVITATION_INTERVAL, True),
    )
    result = await transaction.session.execute(
        select_summaries(transaction, studio)
        .add_columns(
            Membership.joined_at,
            ClientRecord.invited_at,
            can_invite.label("can_invite"),
            count_bookings(BookingStatus.ATTENDED).label("attended_count"),
            count_bookings(BookingStatus.NO_SHOW).label("no_show_count"),
            func.coalesce(ClientRecord.note, "").label("note"),
        )
        .outerjoin(ClientRecord, ClientRecord.membership_id == Membership.id)
        .where(Membership.client_id == client_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Client")
    return ClientResponse.model_validate(build_response_fields(row))
