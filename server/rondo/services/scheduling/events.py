from datetime import datetime
from uuid import UUID

from rondo.context import Transaction
from rondo.errors import ConflictError, InvalidFieldError
from rondo.models.events import Event, EventStatus
from rondo.schemas.scheduling import CreateEventRequest, EditScope, UpdateEventRequest
from rondo.services.access import StudioAccess
from rondo.services.announcements import announce_studio_change
from rondo.services.bookings.locks import lock_events_and_clients
from rondo.services.dates import get_local_date
from rondo.services.idempotency import derive_row_id, is_already_created
from rondo.services.scheduling.categories import check_category_usable
from rondo.services.scheduling.event_changes import apply_event_changes, remove_unchanged_values
from rondo.services.scheduling.locks import get_studio_event, lock_schedule
from rondo.services.scheduling.occurrences import check_studio_open, start_series
from rondo.services.scheduling.series_edits import update_following_events


async def create_event(
    transaction: Transaction,
    studio: StudioAccess,
    request: CreateEventRequest,
    idempotency_key: str | None,
) -> UUID:
    """Returns the id of the event, which is the first occurrence if it recurs."""
    event_id = derive_row_id(studio.studio_id, idempotency_key)
    if await is_already_created(transaction, Event, event_id):
        return event_id
    await lock_schedule(transaction, studio.studio_id)

    await check_category_usable(transaction, studio.studio_id, request.category_id)
    await check_start(transaction, studio, request.start_at)
    event = await transaction.insert_row(
        Event(id=event_id, studio_id=studio.studio_id, **request.model_dump(exclude={"recurrence"}))
    )
    if request.recurrence is not None:
        await start_series(transaction, event, request.recurrence, studio.timezone)
    announce_studio_change(transaction, studio.studio_id)
    return event.id


async def update_event(
    transaction: Transaction, studio: StudioAccess, event_id: UUID, request: UpdateEventRequest
) -> None:
    await lock_schedule(transaction, studio.studio_id)
    event = await get_studio_event(transaction, studio.studio_id, event_id)
    if event.status is EventStatus.CANCELLED:
        raise ConflictError("event_cancelled", f"Event {event.id} is cancelled")
    changes = remove_unchanged_values(event, request.get_changes())
    if "category_id" in changes:
        await check_category_usable(transaction, studio.studio_id, changes["category_id"])
    if "start_at" in changes:
        if event.start_at <= transaction.now:
            raise ConflictError("already_started", f"Event {event.id} has started and cannot move")
        await check_start(transaction, studio, changes["start_at"])
    announce_studio_change(transaction, studio.studio_id)

    includes_following = request.scope is EditScope.FOLLOWING or request.recurrence is not None
    if includes_following and event.occurrence_date is not None:
        await update_following_events(transaction, event, request, studio.timezone)
        return

    await lock_events_and_clients(transaction, [event.id], include_booked=True)
    await apply_event_changes(transaction, {event: changes})
    if event.series_id is not None:
        event.overridden_fields = sorted({*event.overridden_fields, *changes})
    elif request.recurrence is not None:
        await check_category_usable(transaction, studio.studio_id, event.category_id)
        await start_series(transaction, event, request.recurrence, studio.timezone)


async def check_start(transaction: Transaction, studio: StudioAccess, start_at: datetime) -> None:
    if start_at <= transaction.now:
        raise InvalidFieldError("startAt", "start_in_past", "startAt must be in the future")
    day = get_local_date(start_at, studio.timezone)
    await check_studio_open(transaction, studio.studio_id, day)
