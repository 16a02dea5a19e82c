from uuid import UUID

from sqlalchemy import func, select

from rondo.context import Transaction
from rondo.errors import NotFoundError
from rondo.models.events import Event


async def lock_schedule(transaction: Transaction, studio_id: UUID) -> None:
    """Serialises the edits of a studio's categories, events, series and closures.

    It comes before every row lock. Bookings do not take it, so they never wait for each other.
    """
    lock_key = func.hashtextextended(f"schedule:{studio_id}", 0)
    await transaction.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def get_studio_event(transaction: Transaction, studio_id: UUID, event_id: UUID) -> Event:
    event = await transaction.session.get(Event, event_id)
    if event is None or event.studio_id != studio_id:
        raise NotFoundError("Event")
    return event
