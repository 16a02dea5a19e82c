from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, select

from rondo.context import Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.entitlements import Entitlement
from rondo.models.events import Category, Event
from rondo.models.studios import Membership
from rondo.schemas.base import Page
from rondo.schemas.bookings import BookingListItem, BookingResponse, BookingScope
from rondo.services.bookings.schedule import EVENT_END
from rondo.services.pagination import PageRequest, fetch_page

SELECT_BOOKINGS: Select[*tuple[Any, ...]] = select(
    Booking.id,
    Booking.event_id,
    Membership.client_id,
    Booking.entitlement_id,
    Booking.booked_by,
    Booking.status,
    Booking.complimentary,
    Booking.holds_credit,
    Booking.created_at,
).join(Membership, Membership.id == Booking.membership_id)
SELECT_LIST_ITEMS = (
    SELECT_BOOKINGS.add_columns(
        Event.studio_id,
        Event.title,
        Event.location,
        Event.start_at,
        EVENT_END.label("end_at"),
        Event.status.label("event_status"),
        Category.color.label("category_color"),
        Entitlement.name.label("entitlement_name"),
    )
    .join(Event, Event.id == Booking.event_id)
    .join(Category, Category.id == Event.category_id)
    .outerjoin(Entitlement, Entitlement.id == Booking.entitlement_id)
)


def select_scope(transaction: Transaction, scope: BookingScope) -> Select[*tuple[Any, ...]]:
    is_upcoming = and_(Booking.status != BookingStatus.CANCELLED, transaction.now < EVENT_END)
    match scope:
        case BookingScope.UPCOMING:
            return SELECT_LIST_ITEMS.where(is_upcoming)
        case BookingScope.PAST:
            return SELECT_LIST_ITEMS.where(~is_upcoming)
        case BookingScope.ALL:
            return SELECT_LIST_ITEMS


async def get_booking_response(transaction: Transaction, booking_id: UUID) -> BookingResponse:
    result = await transaction.session.execute(SELECT_BOOKINGS.where(Booking.id == booking_id))
    return BookingResponse.model_validate(result.one())


async def list_bookings(
    transaction: Transaction, membership_id: UUID, scope: BookingScope, page: PageRequest
) -> Page[BookingListItem]:
    rows, next_cursor = await fetch_page(
        transaction,
        select_scope(transaction, scope).where(Booking.membership_id == membership_id),
        page,
        sort_column=Event.start_at,
        id_column=Booking.id,
        descending=scope is not BookingScope.UPCOMING,
    )
    items = [BookingListItem.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def list_entitlement_bookings(
    transaction: Transaction, entitlement_id: UUID, scope: BookingScope
) -> list[BookingListItem]:
    ordering = Event.start_at.asc() if scope is BookingScope.UPCOMING else Event.start_at.desc()
    rows = await transaction.session.execute(
        select_scope(transaction, scope)
        .where(Booking.entitlement_id == entitlement_id)
        .order_by(ordering, Booking.created_at.desc())
    )
    return [BookingListItem.model_validate(row) for row in rows]
