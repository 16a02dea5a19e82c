"""Starts, lists, moves and stops standing bookings. `standing_attempts` does the booking."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from rondo.context import Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.events import Category, Event, EventStatus
from rondo.models.standing_bookings import StandingBooking
from rondo.models.studios import Membership, Studio
from rondo.schemas.base import Page
from rondo.schemas.standing_bookings import StandingBookingResponse, StandingBookingStartResponse
from rondo.services.access import Caller
from rondo.services.bookings.spots import check_upcoming
from rondo.services.bookings.standing_attempts import (
    COVERS_EVENT,
    attempt_booking,
    is_in_window,
    select_due_attempts,
)
from rondo.services.dates import get_week_start
from rondo.services.locking import lock_active_membership, lock_events, lock_membership


async def find_standing_booking(
    transaction: Transaction, event_id: UUID, membership_id: UUID
) -> StandingBooking | None:
    return await transaction.session.scalar(
        select(StandingBooking)
        .join(Event, COVERS_EVENT)
        .where(Event.id == event_id, StandingBooking.membership_id == membership_id)
    )


async def start_standing_booking(
    transaction: Transaction, event_id: UUID, membership_id: UUID
) -> StandingBookingStartResponse:
    """Books the classes already inside the schedule window. Repeating it changes nothing."""
    session = transaction.session
    first_event = await session.get_one(Event, event_id)
    if first_event.series_id is None:
        raise ConflictError("not_recurring", f"Event {event_id} belongs to no series")
    window_event_ids = await session.scalars(
        select(Event.id)
        .join(Studio)
        .where(Event.series_id == first_event.series_id, is_in_window(transaction.now))
    )
    locked_ids = {event_id, *window_event_ids}
    await lock_events(transaction, locked_ids)
    membership = await lock_active_membership(transaction, membership_id)
    check_upcoming(first_event, transaction.now)
    standing_booking = await save_standing_booking(transaction, first_event, membership_id)
    due_attempts = await session.execute(
        select_due_attempts(transaction.now).where(
            StandingBooking.id == standing_booking.id, Event.id.in_(locked_ids)
        )
    )
    attempts = [
        await attempt_booking(transaction, standing_booking, event, membership, timezone)
        for _, event, timezone in due_attempts
    ]
    return StandingBookingStartResponse(
        id=standing_booking.id, attempts=[attempt for attempt in attempts if attempt]
    )


async def save_standing_booking(
    transaction: Transaction, first_event: Event, membership_id: UUID
) -> StandingBooking:
    """Extends the client's request for this weekday back to `first_event`, if there is one."""
    first_day = first_event.occurrence_date
    if first_day is None:
        raise ConflictError("not_recurring", f"Event {first_event.id} has left its series")
    standing_booking = await transaction.session.scalar(
        select(StandingBooking).where(
            StandingBooking.membership_id == membership_id,
            StandingBooking.series_id == first_event.series_id,
            StandingBooking.weekday == first_day.isoweekday(),
            or_(StandingBooking.last_day.is_(None), StandingBooking.last_day >= first_day),
        )
    )
    if standing_booking is not None:
        standing_booking.first_day = min(standing_booking.first_day, first_day)
        return standing_booking
    return await transaction.insert_row(
        StandingBooking(
            membership_id=membership_id,
            series_id=first_event.series_id,
            weekday=first_day.isoweekday(),
            first_day=first_day,
            created_at=transaction.now,
        )
    )


async def list_standing_bookings(
    transaction: Transaction, membership_id: UUID
) -> Page[StandingBookingResponse]:
    """Leaves out those whose series has no further class."""
    next_events = (
        select(
            StandingBooking.id,
            StandingBooking.series_id,
            StandingBooking.weekday,
            Event.title,
            Category.color.label("category_color"),
            Event.id.label("next_event_id"),
            Event.start_at.label("next_start_at"),
        )
        .join(Event, COVERS_EVENT)
        .join(Category, Category.id == Event.category_id)
        .where(
            StandingBooking.membership_id == membership_id,
            Event.start_at > transaction.now,
            Event.status == EventStatus.SCHEDULED,
        )
        .ext(distinct_on(StandingBooking.id))
        .order_by(StandingBooking.id, Event.start_at)
        .subquery()
    )
    rows = await transaction.session.execute(
        select(next_events).order_by(next_events.c.weekday, next_events.c.next_start_at)
    )
    items = [StandingBookingResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=None)


async def stop_standing_booking(
    transaction: Transaction, caller: Caller, standing_booking_id: UUID
) -> None:
    """The bookings that it has made stay."""
    membership = await transaction.session.scalar(
        select(Membership).join(StandingBooking).where(StandingBooking.id == standing_booking_id)
    )
    if membership is None:
        raise NotFoundError("Standing booking")
    caller.check_membership_access(membership)
    await lock_membership(transaction, membership.id)
    await transaction.session.execute(
        delete(StandingBooking).where(StandingBooking.id == standing_booking_id)
    )


async def move_standing_bookings(
    transaction: Transaction, series_id: UUID, weekday_map: dict[int, int], first_day: date
) -> None:
    """From `first_day` on, standing bookings follow `weekday_map` (old to new ISO weekday)."""
    standing_bookings = await transaction.session.scalars(
        select(StandingBooking).where(
            StandingBooking.series_id == series_id,
            StandingBooking.weekday.in_([old for old, new in weekday_map.items() if old != new]),
            or_(StandingBooking.last_day.is_(None), StandingBooking.last_day >= first_day),
        )
    )
    for standing_booking in standing_bookings:
        transaction.session.add(
            StandingBooking(
                membership_id=standing_booking.membership_id,
                series_id=series_id,
                weekday=weekday_map[standing_booking.weekday],
                first_day=max(first_day, get_week_start(standing_booking.first_day)),
                last_day=standing_booking.last_day,
                created_at=standing_booking.created_at,
            )
        )
        standing_booking.last_day = first_day - timedelta(days=1)
