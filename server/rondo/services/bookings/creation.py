"""Bookings that a client or the coach asks for."""

from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from rondo.context import Transaction
from rondo.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.entitlements import Entitlement
from rondo.models.events import Event
from rondo.models.notifications import NotificationTopic
from rondo.models.studios import Membership
from rondo.schemas.bookings import BookingRequest, BookingResponse
from rondo.schemas.entitlements import BookingOptionsResponse, UnusableReason
from rondo.services.access import Caller, get_client_membership
from rondo.services.announcements import announce_user_change
from rondo.services.bookings.history import SELECT_BOOKINGS
from rondo.services.bookings.notices import notify_about_event
from rondo.services.bookings.schedule import get_event_access
from rondo.services.bookings.spots import (
    build_duplicate_error,
    check_not_cancelled,
    check_upcoming,
    is_full,
    take_spot,
)
from rondo.services.bookings.usability import (
    build_booking_options,
    find_booking_options,
    list_candidates,
)

LOCKED_EVENT = aliased(
    Event,
    select(Event)
    .where(
        Event.id == bindparam("event_id"),
        Event.studio_id == any_(bindparam("studio_ids", type_=ARRAY(Uuid))),
    )
    .with_for_update(key_share=True)
    .cte("locked_event"),
)
# Both locks in one round trip. The membership is found through the event, so it is locked second.
LOCK_EVENT_AND_CLIENT = (
    select(LOCKED_EVENT, Membership)
    .join(Membership, Membership.studio_id == LOCKED_EVENT.studio_id)
    .where(Membership.client_id == bindparam("client_id"), Membership.ended_at.is_(None))
    .with_for_update(key_share=True, of=Membership)
    .execution_options(populate_existing=True)
)
IS_REPLAY = Booking.idempotency_key == bindparam("idempotency_key")
SELECT_PREVIOUS_BOOKING = (
    SELECT_BOOKINGS.add_columns(IS_REPLAY.label("is_replay"))
    .where(
        Booking.membership_id == bindparam("membership_id"),
        or_(
            IS_REPLAY,
            (Booking.event_id == bindparam("event_id"))
            & (Booking.status != BookingStatus.CANCELLED),
        ),
    )
    .order_by(IS_REPLAY.desc().nulls_last())
)


def resolve_client_id(caller: Caller, client_id: UUID | None) -> UUID:
    if caller.is_coach:
        if client_id is None:
            raise InvalidFieldError("clientId", "missing", "clientId is required from the coach")
        return client_id
    if client_id not in (None, caller.user_id):
        raise ForbiddenError("wrong_role", "Only the coach can name another clientId")
    return caller.user_id


async def get_booking_options(
    transaction: Transaction, caller: Caller, event_id: UUID, client_id: UUID | None
) -> BookingOptionsResponse:
    studio = await get_event_access(transaction, caller, event_id)
    membership = await get_client_membership(
        transaction, studio.studio_id, resolve_client_id(caller, client_id)
    )
    event = await transaction.session.get_one(Event, event_id)
    return await find_booking_options(transaction, event, membership.id, studio.timezone)


async def create_booking(
    transaction: Transaction,
    caller: Caller,
    request: BookingRequest,
    idempotency_key: str | None,
    *,
    is_walk_in: bool = False,
) -> BookingResponse:
    """A walk-in is recorded as attended and is accepted after the class has started."""
    if request.complimentary and not caller.is_coach:
        raise ForbiddenError("wrong_role", "Only the coach can make a booking complimentary")
    event, membership = await lock_event_and_client(transaction, caller, request)
    try:
        if is_walk_in:
            check_not_cancelled(event)
        else:
            check_upcoming(event, transaction.now)
        if is_full(event):
            raise ConflictError("class_full", f"Event {event.id} has no free spot")
        timezone = caller.get_studio(event.studio_id).timezone
        entitlement_id = await choose_entitlement(transaction, request, event, membership, timezone)
        booking = await take_spot(
            transaction,
            event,
            membership,
            entitlement_id,
            booked_by=caller.user_id,
            status=BookingStatus.ATTENDED if is_walk_in else BookingStatus.BOOKED,
            idempotency_key=idempotency_key,
        )
    except ConflictError:
        # A repeated request always ends in a refusal, so only a refusal pays for this query.
        replayed_booking = await find_replay(transaction, event, membership, idempotency_key)
        if replayed_booking is None:
            raise
        return replayed_booking
    announce_user_change(transaction, event.studio_id, membership.client_id)
    if caller.is_coach and not is_walk_in:
        await notify_about_event(
            transaction, [booking.client_id], event, NotificationTopic.BOOKINGS, "booked_by_coach"
        )
    return booking


async def lock_event_and_client(
    transaction: Transaction, caller: Caller, request: BookingRequest
) -> tuple[Event, Membership]:
    parameters = {
        "event_id": request.event_id,
        "studio_ids": list(caller.studios),
        "client_id": resolve_client_id(caller, request.client_id),
    }
    row = (await transaction.session.execute(LOCK_EVENT_AND_CLIENT, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("Event or client")
    event, membership = row
    return event, membership


async def choose_entitlement(
    transaction: Transaction,
    request: BookingRequest,
    event: Event,
    membership: Membership,
    timezone: str,
) -> UUID | None:
    """Returns the named entitlement, else the default one, or None if complimentary."""
    if request.complimentary:
        return None
    candidates = await list_candidates(transaction, event, membership.id, timezone)
    if request.entitlement_id is not None:
        candidates = [row for row in candidates if row.id == request.entitlement_id]
        if not candidates:
            entitlement = await transaction.session.get(Entitlement, request.entitlement_id)
            if entitlement is None or entitlement.membership_id != membership.id:
                raise NotFoundError("Entitlement")
            raise build_unusable_error(UnusableReason.ENTITLEMENT_EXPIRED)
    options = build_booking_options(candidates)
    if options.unusable_reason is not None:
        raise build_unusable_error(options.unusable_reason)
    return options.default_entitlement_id


def build_unusable_error(reason: UnusableReason) -> ConflictError:
    return ConflictError(reason, f"No entitlement can pay for this event: {reason}")


async def find_replay(
    transaction: Transaction, event: Event, membership: Membership, idempotency_key: str | None
) -> BookingResponse | None:
    """Returns the booking that `idempotency_key` created. Any other live one is a duplicate."""
    parameters = {
        "membership_id": membership.id,
        "event_id": event.id,
        "idempotency_key": idempotency_key,
    }
    row = (await transaction.session.execute(SELECT_PREVIOUS_BOOKING, parameters)).first()
    if row is None:
        return None
    if not row.is_replay:
        raise build_duplicate_error(event)
    if row.event_id != event.id:
        raise ConflictError("idempotency_key_reused", "Idempotency-Key was used for another event")
    return BookingResponse.model_validate(row)
