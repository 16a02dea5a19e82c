"""Tries each standing booking once per class, as the class enters the schedule window."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, and_, cast, exists, extract, func, or_, select

from rondo.context import Context, Transaction
from rondo.models.bookings import Booking
from rondo.models.events import Event, EventStatus
from rondo.models.notifications import NotificationTopic
from rondo.models.standing_bookings import StandingAttempt, StandingBooking
from rondo.models.studios import Membership, Studio
from rondo.schemas.standing_bookings import StandingAttemptResponse, StandingOutcome
from rondo.services.bookings.notices import notify_about_event
from rondo.services.bookings.spots import has_live_booking, is_full, take_spot
from rondo.services.bookings.usability import find_booking_options
from rondo.services.bookings.waitlist import add_waitlist_entry
from rondo.services.dates import SCHEDULE_WINDOW_DAYS
from rondo.services.locking import lock_events, lock_memberships

COVERS_EVENT = and_(
    StandingBooking.series_id == Event.series_id,
    StandingBooking.weekday == extract("isodow", Event.occurrence_date),
    StandingBooking.first_day <= Event.occurrence_date,
    or_(StandingBooking.last_day.is_(None), StandingBooking.last_day >= Event.occurrence_date),
)


def is_in_window(now: datetime) -> ColumnElement[bool]:
    """For a statement that joins `Event` and `Studio`."""
    event_day = cast(func.timezone(Studio.timezone, Event.start_at), Date)
    today = cast(func.timezone(Studio.timezone, now), Date)
    return and_(
        Event.start_at > now,
        # Implied by the next condition, but cheap enough to discard most events first.
        Event.start_at < now + timedelta(days=SCHEDULE_WINDOW_DAYS + 1),
        event_day < today + SCHEDULE_WINDOW_DAYS,
    )


def select_due_attempts(now: datetime) -> Select[StandingBooking, Event, str]:
    is_tried = exists().where(
        StandingAttempt.standing_booking_id == StandingBooking.id,
        StandingAttempt.event_id == Event.id,
    )
    return (
        select(StandingBooking, Event, Studio.timezone)
        .select_from(StandingBooking)
        .join(Event, COVERS_EVENT)
        .join(Studio, Studio.id == Event.studio_id)
        .where(Event.status == EventStatus.SCHEDULED, is_in_window(now), ~is_tried)
        .order_by(Event.start_at, StandingBooking.created_at, StandingBooking.id)
    )


async def find_due_event_ids(transaction: Transaction) -> Sequence[UUID]:
    event_ids = await transaction.session.scalars(
        select_due_attempts(transaction.now).with_only_columns(Event.id)
    )
    return list(dict.fromkeys(event_ids))


async def book_standing_clients(context: Context, event_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        session = transaction.session
        await lock_events(transaction, [event_id])
        due_attempts = select_due_attempts(transaction.now).where(Event.id == event_id)
        due_ids = await session.scalars(
            due_attempts.with_only_columns(StandingBooking.membership_id)
        )
        memberships = {row.id: row for row in await lock_memberships(transaction, due_ids.all())}
        decided_ids = await list_booking_membership_ids(transaction, event_id)
        # Read again, since a client can stop the standing booking until the membership is locked.
        rows = await session.execute(
            due_attempts.where(StandingBooking.membership_id.in_(memberships))
        )
        for standing_booking, event, timezone in rows:
            membership = memberships[standing_booking.membership_id]
            if membership.id in decided_ids:
                record_attempt(transaction, standing_booking, event)
                continue
            attempt = await attempt_booking(
                transaction, standing_booking, event, membership, timezone
            )
            if attempt is not None:
                await notify_about_event(
                    transaction,
                    [membership.client_id],
                    event,
                    NotificationTopic.BOOKINGS,
                    f"standing_{attempt.unusable_reason or attempt.outcome}",
                )


async def list_booking_membership_ids(transaction: Transaction, event_id: UUID) -> set[UUID]:
    """Includes cancelled bookings, which the job must not undo."""
    statement = select(Booking.membership_id).where(Booking.event_id == event_id)
    return set(await transaction.session.scalars(statement))


def record_attempt(
    transaction: Transaction, standing_booking: StandingBooking, event: Event
) -> None:
    transaction.session.add(
        StandingAttempt(standing_booking_id=standing_booking.id, event_id=event.id)
    )


async def attempt_booking(
    transaction: Transaction,
    standing_booking: StandingBooking,
    event: Event,
    membership: Membership,
    timezone: str,
) -> StandingAttemptResponse | None:
    """Requires both locks. Returns None when the client is booked already."""
    record_attempt(transaction, standing_booking, event)
    if await has_live_booking(transaction, event.id, membership.id):
        return None
    options = await find_booking_options(transaction, event, membership.id, timezone)
    if options.default_entitlement_id is None:
        outcome = StandingOutcome.NOT_BOOKED
    elif is_full(event):
        await add_waitlist_entry(transaction, event.id, membership.id)
        outcome = StandingOutcome.WAITLISTED
    else:
        await take_spot(
            transaction,
            event,
            membership,
            options.default_entitlement_id,
            booked_by=membership.client_id,
        )
        outcome = StandingOutcome.BOOKED
    return StandingAttemptResponse(
        event_id=event.id,
        start_at=event.start_at,
        outcome=outcome,
        unusable_reason=options.unusable_reason,
    )
