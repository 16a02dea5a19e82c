from uuid import UUID

from rondo.context import Transaction
from rondo.errors import NotFoundError
from rondo.models.events import Event
from rondo.services.locking import lock_name


async def lock_schedule(transaction: Transaction, studio_id: UUID) -> None:
    """Serialises the edits of a studio's categories, events, series and closures.

    It comes before every row lock. Bookings do not take it, so they never wait for each other.
    """
    await lock_name(transaction, f"schedule:{studio_id}")


async def get_studio_event(transaction: Transaction, studio_id: UUID, event_id: UUID) -> Event:
    event = await transaction.session.get(Event, event_id)
    if event is None or event.studio_id != studio_id:
        raise NotFoundError("Event")
    return event
