"""Builds a user's iCalendar document: a client's bookings, or a coach's timetable."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

import icalendar
from sqlalchemy import Row, func, literal, select

from rondo.context import Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.events import Event, EventStatus
from rondo.models.studios import Membership, Studio
from rondo.models.users import Role, User
from rondo.services.notifications.messages import render_message

PAST_WINDOW = timedelta(days=30)
MAX_ENTRY_COUNT = 5000
REFRESH_INTERVAL = timedelta(hours=1)

EntryRow = Row[*tuple[Any, ...]]

SELECT_ENTRIES = (
    select(
        Event.id,
        Event.title,
        Event.description,
        Event.location,
        Event.start_at,
        Event.duration_min,
        Event.capacity,
        Event.booked_count,
        Event.status,
        Event.revision,
        func.coalesce(Event.instructor_name, User.name).label("instructor_name"),
        Studio.name.label("studio_name"),
        Studio.address,
    )
    .select_from(Event)
    .join(Studio, Studio.id == Event.studio_id)
    .join(User, User.id == Studio.owner_id)
    .order_by(Event.start_at, Event.id)
    .limit(MAX_ENTRY_COUNT)
)


async def list_entry_rows(transaction: Transaction, user: User) -> Sequence[EntryRow]:
    """Adds `toggle_count`: how often the client has cancelled or rebooked since first booking."""
    statement = SELECT_ENTRIES.where(Event.start_at >= transaction.now - PAST_WINDOW)
    if user.role is Role.COACH:
        coach_statement = statement.add_columns(literal(0).label("toggle_count"))
        result = await transaction.session.execute(
            coach_statement.where(Studio.owner_id == user.id)
        )
        return result.all()
    cancellation_count = func.count().filter(Booking.status == BookingStatus.CANCELLED)
    bookings = (
        select(Booking.event_id, (func.count() + cancellation_count - 1).label("toggle_count"))
        .join(Membership, Membership.id == Booking.membership_id)
        .where(Membership.client_id == user.id)
        .group_by(Booking.event_id)
        .subquery()
    )
    result = await transaction.session.execute(
        statement.add_columns(bookings.c.toggle_count).join(
            bookings, bookings.c.event_id == Event.id
        )
    )
    return result.all()


def build_entry(row: EntryRow, user: User, now: datetime) -> icalendar.Event:
    is_event_cancelled = row.status is EventStatus.CANCELLED
    is_cancelled = is_event_cancelled or row.toggle_count % 2 == 1
    text = render_message(
        "calendar_cancelled_entry" if is_cancelled else f"calendar_{user.role}_entry",
        user.locale,
        {
            "title": row.title,
            "studio": row.studio_name,
            "instructor": row.instructor_name,
            "booked_count": row.booked_count,
            "capacity": row.capacity,
        },
    )
    entry = icalendar.Event()
    entry.add("uid", f"{row.id}@rondo")
    entry.add("dtstamp", now)
    entry.add("sequence", row.revision + row.toggle_count + is_event_cancelled)
    entry.add("status", "CANCELLED" if is_cancelled else "CONFIRMED")
    entry.add("transp", "TRANSPARENT" if is_cancelled else "OPAQUE")
    entry.add("dtstart", row.start_at)
    entry.add("dtend", row.start_at + timedelta(minutes=row.duration_min))
    entry.add("summary", text.title)
    entry.add("description", "\n\n".join(filter(None, [text.body, row.description])))
    entry.add("location", ", ".join(filter(None, [row.location, row.studio_name, row.address])))
    return entry


def build_calendar(rows: Sequence[EntryRow], user: User, now: datetime) -> bytes:
    text = render_message("calendar_feed", user.locale, {})
    calendar = icalendar.Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Rondo//Calendar feed//EN")
    calendar.add("x-wr-calname", text.title)
    calendar.add("x-wr-caldesc", text.body)
    calendar.refresh_interval = REFRESH_INTERVAL
    for row in rows:
        calendar.add_component(build_entry(row, user, now))
    document: bytes = calendar.to_ical()
    return document
