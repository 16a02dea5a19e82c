"""Reads events as their caller sees them."""

from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Interval,
    Select,
    Uuid,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from rondo.context import Context, Transaction
from rondo.errors import InvalidFieldError, NotFoundError
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.events import Category, Event, EventStatus
from rondo.models.studios import Studio
from rondo.models.users import User
from rondo.models.waitlist import WaitlistEntry
from rondo.schemas.base import Page
from rondo.schemas.events import EventResponse
from rondo.services.access import Caller, StudioAccess
from rondo.services.bookings.json_page import select_json_page
from rondo.services.dates import SCHEDULE_WINDOW_DAYS, get_day_start, get_local_date

MAX_RANGE = timedelta(days=93)

# The caller's membership, which is NULL for the coach.
MEMBERSHIP_ID = bindparam("membership_id", type_=Uuid)
CATEGORY_ID = bindparam("category_id", type_=Uuid)
MY_BOOKING = aliased(Booking, name="my_booking")
MY_ENTRY = aliased(WaitlistEntry, name="my_entry")

EVENT_END = Event.start_at + Event.duration_min * literal_column("interval '1 minute'", Interval)
EVENT_CUTOFF = Event.start_at - Event.cutoff_hours * literal_column("interval '1 hour'", Interval)
WAITLIST_COUNT = select(func.count()).where(WaitlistEntry.event_id == Event.id)
MY_POSITION = WAITLIST_COUNT.where(WaitlistEntry.sequence <= MY_ENTRY.sequence)


def count_for_coach(status: BookingStatus) -> ColumnElement[int]:
    count = select(func.count()).where(Booking.event_id == Event.id, Booking.status == status)
    return case((MEMBERSHIP_ID.is_(None), count.scalar_subquery()))


SELECT_EVENTS: Select[*tuple[Any, ...]] = (
    select(
        Event.id,
        Event.studio_id,
        Event.category_id,
        Category.name.label("category_name"),
        Category.color.label("category_color"),
        ("/photos/" + Category.photo_key).label("category_photo_url"),
        Event.series_id,
        Event.title,
        Event.description,
        Event.location,
        Event.instructor_name,
        func.coalesce(Event.instructor_name, User.name).label("coach_name"),
        Event.start_at,
        EVENT_END.label("end_at"),
        Event.duration_min,
        Event.capacity,
        Event.booked_count,
        (Event.capacity - Event.booked_count).label("spots_left"),
        WAITLIST_COUNT.scalar_subquery().label("waitlist_count"),
        Event.cutoff_hours,
        case((MY_BOOKING.cutoff_waived, Event.start_at), else_=EVENT_CUTOFF).label(
            "cancel_deadline"
        ),
        Event.status,
        count_for_coach(BookingStatus.ATTENDED).label("attended_count"),
        count_for_coach(BookingStatus.NO_SHOW).label("no_show_count"),
        MY_BOOKING.id.label("my_booking_id"),
        MY_BOOKING.status.label("my_booking_status"),
        case((MY_ENTRY.id.is_not(None), MY_POSITION.scalar_subquery())).label(
            "my_waitlist_position"
        ),
    )
    .select_from(Event)
    # The studio's condition lets the planner read its few categories once, not once per event.
    .join(Category, and_(Category.id == Event.category_id, Category.studio_id == Event.studio_id))
    .join(Studio, Studio.id == Event.studio_id)
    .join(User, User.id == Studio.owner_id)
    .outerjoin(
        MY_BOOKING,
        and_(
            MY_BOOKING.event_id == Event.id,
            MY_BOOKING.membership_id == MEMBERSHIP_ID,
            # A literal, so that a generic plan can use the partial index on live bookings.
            MY_BOOKING.status != literal_column("'cancelled'"),
        ),
    )
    .outerjoin(
        MY_ENTRY, and_(MY_ENTRY.event_id == Event.id, MY_ENTRY.membership_id == MEMBERSHIP_ID)
    )
    .order_by(Event.start_at, Event.id)
)
SELECT_EVENT = SELECT_EVENTS.where(Event.id == bindparam("event_id"))
SELECT_SCHEDULE = select_json_page(
    SELECT_EVENTS.where(
        Event.studio_id == bindparam("studio_id"),
        Event.start_at >= bindparam("range_start"),
        Event.start_at < bindparam("range_end"),
        or_(CATEGORY_ID.is_(None), Event.category_id == CATEGORY_ID),
        or_(MEMBERSHIP_ID.is_(None), Event.status == EventStatus.SCHEDULED),
    )
)


def resolve_range(
    first: datetime | date, last: datetime | date | None, timezone: str
) -> tuple[datetime, datetime]:
    """A date is a whole day in the studio's time zone, so a `last` date is inclusive."""
    range_start = first if isinstance(first, datetime) else get_day_start(first, timezone)
    if last is None:
        last = get_local_date(range_start, timezone) + timedelta(days=SCHEDULE_WINDOW_DAYS - 1)
    range_end = (
        last if isinstance(last, datetime) else get_day_start(last + timedelta(days=1), timezone)
    )
    if not timedelta(0) <= range_end - range_start <= MAX_RANGE:
        raise InvalidFieldError(
            "to", "invalid_range", f"to must be 0 to {MAX_RANGE.days} days after from"
        )
    return range_start, range_end


async def fetch_schedule_json(
    context: Context,
    studio: StudioAccess,
    first: datetime | date | None,
    last: datetime | date | None,
    category_id: UUID | None,
) -> str:
    """Returns a `Page[EventResponse]`. Only the coach sees cancelled events."""
    today = get_local_date(context.adapters.clock.get_now(), studio.timezone)
    range_start, range_end = resolve_range(first or today, last, studio.timezone)
    parameters = {
        "studio_id": studio.studio_id,
        "membership_id": studio.membership_id,
        "category_id": category_id,
        "range_start": range_start,
        "range_end": range_end,
    }
    async with context.autocommit_engine.connect() as connection:
        return (await connection.execute(SELECT_SCHEDULE, parameters)).scalar_one()


async def get_event_access(
    transaction: Transaction, caller: Caller, event_id: UUID
) -> StudioAccess:
    studio_id = await transaction.session.scalar(
        select(Event.studio_id).where(Event.id == event_id)
    )
    if studio_id is None or studio_id not in caller.studios:
        raise NotFoundError("Event")
    return caller.studios[studio_id]


async def get_event_membership_id(transaction: Transaction, client: Caller, event_id: UUID) -> UUID:
    membership_id = (await get_event_access(transaction, client, event_id)).membership_id
    assert membership_id is not None, "A client's StudioAccess always has a membership_id"
    return membership_id


async def get_event_response(
    transaction: Transaction, caller: Caller, event_id: UUID
) -> EventResponse:
    access = await get_event_access(transaction, caller, event_id)
    result = await transaction.session.execute(
        SELECT_EVENT, {"event_id": event_id, "membership_id": access.membership_id}
    )
    return EventResponse.model_validate(result.one())


async def list_awaited_events(transaction: Transaction, membership_id: UUID) -> Page[EventResponse]:
    rows = await transaction.session.execute(
        SELECT_EVENTS.where(MY_ENTRY.id.is_not(None), Event.start_at > transaction.now),
        {"membership_id": membership_id},
    )
    return Page(items=[EventResponse.model_validate(row) for row in rows], next_cursor=None)
