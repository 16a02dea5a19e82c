"""Writes new values to locked events, with the consequences for their clients."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select, update

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.events import Event
from rondo.models.studios import Membership
from rondo.services.bookings.waitlist import fill_free_spots
from rondo.services.scheduling.notices import notify_class_change

Changes = dict[str, Any]

# A change of one of these can make a waiting client promotable.
PROMOTION_FIELDS = {"capacity", "start_at", "cutoff_hours", "category_id"}


def remove_unchanged_values(event: Event, changes: Changes) -> Changes:
    return {name: value for name, value in changes.items() if getattr(event, name) != value}


async def apply_event_changes(
    transaction: Transaction, changes_by_event: Mapping[Event, Changes]
) -> None:
    moved_events: list[Event] = []
    relocated_events: list[Event] = []
    promotable_events: list[Event] = []
    for event in sorted(changes_by_event, key=lambda event: event.start_at):
        changes = remove_unchanged_values(event, changes_by_event[event])
        if not changes:
            continue
        check_capacity(event, changes.get("capacity", event.capacity))
        for name, value in changes.items():
            setattr(event, name, value)
        event.revision += 1
        if event.start_at <= transaction.now:
            continue
        if "start_at" in changes:
            moved_events.append(event)
        if changes.get("location"):
            relocated_events.append(event)
        if changes.keys() & PROMOTION_FIELDS:
            promotable_events.append(event)

    await waive_cutoffs(transaction, moved_events)
    await notify_booked_clients(transaction, moved_events, "class_moved")
    await notify_booked_clients(transaction, relocated_events, "class_relocated")
    await fill_free_spots(transaction, promotable_events)


def check_capacity(event: Event, capacity: int) -> None:
    if capacity < event.booked_count:
        raise ConflictError(
            "capacity_below_booked",
            f"capacity {capacity} is below bookedCount {event.booked_count} of event {event.id}",
            fields={"capacity": "capacity_below_booked"},
            details={"bookedCount": event.booked_count},
        )


async def waive_cutoffs(transaction: Transaction, events: list[Event]) -> None:
    """Also undoes early check-ins, which would keep those clients from cancelling."""
    await transaction.session.execute(
        update(Booking)
        .where(
            Booking.event_id.in_([event.id for event in events]),
            Booking.status != BookingStatus.CANCELLED,
        )
        .values(cutoff_waived=True, status=BookingStatus.BOOKED)
    )


async def notify_booked_clients(
    transaction: Transaction, events: list[Event], message_key: str
) -> None:
    user_ids_by_event_id: dict[UUID, list[UUID]] = {event.id: [] for event in events}
    rows = await transaction.session.execute(
        select(Booking.event_id, Membership.client_id)
        .join(Membership, Membership.id == Booking.membership_id)
        .where(
            Booking.event_id.in_(list(user_ids_by_event_id)),
            Booking.status != BookingStatus.CANCELLED,
        )
    )
    for event_id, user_id in rows:
        user_ids_by_event_id[event_id].append(user_id)
    user_ids_by_event = {event: user_ids_by_event_id[event.id] for event in events}
    await notify_class_change(transaction, user_ids_by_event, message_key)
