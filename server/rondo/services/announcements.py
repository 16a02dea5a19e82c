"""Queues live updates, which are published once the transaction commits."""

from uuid import UUID

from rondo.adapters.live_updates import LiveUpdate
from rondo.context import Transaction
from rondo.models.events import Event


def announce_studio_change(transaction: Transaction, studio_id: UUID) -> None:
    """Every device of the studio refetches what it shows."""
    transaction.live_updates.append(LiveUpdate(studio_id=studio_id))


def announce_user_change(transaction: Transaction, studio_id: UUID, user_id: UUID) -> None:
    """The devices of `user_id` and of the coach refetch what they show."""
    transaction.live_updates.append(LiveUpdate(studio_id=studio_id, user_id=user_id))


def announce_spots(transaction: Transaction, event: Event) -> None:
    """Every device of the studio receives the event's current counts and refetches nothing."""
    transaction.live_updates.append(LiveUpdate(studio_id=event.studio_id, event_id=event.id))
