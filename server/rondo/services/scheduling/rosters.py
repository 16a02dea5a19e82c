from uuid import UUID

from sqlalchemy import bindparam, exists, false, func, select
from sqlalchemy.orm import aliased

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.client_actions import ClientAction, ClientActionKind
from rondo.models.entitlements import Entitlement
from rondo.models.events import Event
from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.models.purchases import Purchase
from rondo.models.search import build_search_key
from rondo.models.studios import Membership
from rondo.models.users import User
from rondo.models.waitlist import WaitlistEntry
from rondo.schemas.photos import build_photo_url
from rondo.schemas.rosters import (
    RosterEntry,
    RosterMessageRequest,
    RosterResponse,
    RosterWaitlistEntry,
)
from rondo.services.idempotency import derive_row_id
from rondo.services.notifications.outbox import is_message_sent, notify_users

OtherBooking = aliased(Booking)
OtherEvent = aliased(Event)

HAS_EARLIER_CLASS = exists().where(
    OtherBooking.membership_id == Booking.membership_id,
    OtherBooking.status.in_([BookingStatus.BOOKED, BookingStatus.ATTENDED]),
    OtherEvent.id == OtherBooking.event_id,
    OtherEvent.start_at < Event.start_at,
)
# An imported balance means that the client attended before the studio used Rondo.
HAS_IMPORTED_CREDITS = exists().where(
    ClientAction.membership_id == Booking.membership_id,
    ClientAction.kind == ClientActionKind.CREDITS_IMPORTED,
)
HAS_LATER_CLASS_ON_ENTITLEMENT = exists().where(
    OtherBooking.entitlement_id == Booking.entitlement_id,
    OtherBooking.status != BookingStatus.CANCELLED,
    OtherEvent.id == OtherBooking.event_id,
    OtherEvent.start_at > Event.start_at,
)
# A subscription renews by itself, and a single class has no other credit.
IS_LAST_CREDIT = func.coalesce(
    Entitlement.subscription_id.is_(None)
    & (Entitlement.credits_total > 1)
    & (Entitlement.credits_used == Entitlement.credits_total)
    & ~HAS_LATER_CLASS_ON_ENTITLEMENT,
    false(),
)
HAS_OVERDUE_PAYMENT = exists().where(
    Purchase.studio_id == Membership.studio_id,
    Purchase.membership_id == Membership.id,
    Purchase.owed_since.is_not(None),
)
IS_CANCELLED = Booking.status == BookingStatus.CANCELLED

SELECT_ROSTER = (
    select(
        Booking.id.label("booking_id"),
        User.id.label("client_id"),
        User.name,
        User.photo_key,
        Booking.status,
        Entitlement.name.label("product_name"),
        Booking.holds_credit,
        (~HAS_EARLIER_CLASS & ~HAS_IMPORTED_CREDITS).label("is_first_class"),
        IS_LAST_CREDIT.label("is_last_credit"),
        HAS_OVERDUE_PAYMENT.label("has_overdue_payment"),
    )
    .select_from(Booking)
    .join(Event, Event.id == Booking.event_id)
    .join(Membership, Membership.id == Booking.membership_id)
    .join(User, User.id == Membership.client_id)
    .outerjoin(Entitlement, Entitlement.id == Booking.entitlement_id)
    .where(Booking.event_id == bindparam("event_id"))
    .order_by(IS_CANCELLED, build_search_key(User.name.expression), Booking.created_at.desc())
)
SELECT_WAITLIST = (
    select(User.id, User.name, User.photo_key)
    .select_from(WaitlistEntry)
    .join(Membership, Membership.id == WaitlistEntry.membership_id)
    .join(User, User.id == Membership.client_id)
    .where(WaitlistEntry.event_id == bindparam("event_id"))
    .order_by(WaitlistEntry.sequence)
)


async def get_roster(transaction: Transaction, event: Event) -> RosterResponse:
    """Lists live bookings by name, then cancelled ones.

    A client appears once, plus once for each cancelled booking that still holds a credit.
    """
    parameters = {"event_id": event.id}
    entries: list[RosterEntry] = []
    listed_client_ids: set[UUID] = set()
    for row in await transaction.session.execute(SELECT_ROSTER, parameters):
        if row.client_id not in listed_client_ids or row.holds_credit:
            listed_client_ids.add(row.client_id)
            photo_url = build_photo_url(row.photo_key)
            entries.append(RosterEntry.model_validate({**row._asdict(), "photo_url": photo_url}))
    waiting_users = await transaction.session.execute(SELECT_WAITLIST, parameters)
    waitlist = [
        RosterWaitlistEntry(
            client_id=user.id,
            name=user.name,
            photo_url=build_photo_url(user.photo_key),
            position=position,
        )
        for position, user in enumerate(waiting_users, start=1)
    ]
    return RosterResponse(entries=entries, waitlist=waitlist)


async def send_roster_message(
    transaction: Transaction,
    event: Event,
    request: RosterMessageRequest,
    idempotency_key: str | None,
) -> int:
    """Returns the number of recipients."""
    roster = await get_roster(transaction, event)
    user_ids = {
        entry.client_id for entry in roster.entries if entry.status is not BookingStatus.CANCELLED
    }
    if request.include_waitlist:
        user_ids |= {entry.client_id for entry in roster.waitlist}
    if not user_ids:
        raise ConflictError("roster_empty", f"Event {event.id} has no client to message")
    message_id = derive_row_id(event.studio_id, idempotency_key)
    if await is_message_sent(transaction, message_id, user_ids):
        return len(user_ids)
    await notify_users(
        transaction,
        user_ids,
        studio_id=event.studio_id,
        topic=NotificationTopic.COACH_MESSAGES,
        message_key="roster_message",
        values={"title": event.title, "start": event.start_at, "text": request.text},
        subject_kind=SubjectKind.EVENT,
        subject_id=event.id,
        message_id=message_id,
    )
    return len(user_ids)
