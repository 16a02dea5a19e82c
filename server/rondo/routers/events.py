from uuid import UUID

from fastapi import APIRouter

from rondo.routers.dependencies import (
    CoachDep,
    IdempotencyKeyHeader,
    OwnedStudioDep,
    TransactionDep,
)
from rondo.schemas.events import EventResponse
from rondo.schemas.scheduling import (
    CancelEventRequest,
    CreateEventRequest,
    EditScope,
    EventSeriesResponse,
    UpdateEventRequest,
)
from rondo.services.bookings.schedule import get_event_response
from rondo.services.scheduling import cancellation, events
from rondo.services.scheduling.series_edits import get_series_response

router = APIRouter(tags=["Events"])


@router.post("/events", status_code=201)
async def create_event(
    request: CreateEventRequest,
    coach: CoachDep,
    studio: OwnedStudioDep,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> EventResponse:
    event_id = await events.create_event(transaction, studio, request, idempotency_key)
    return await get_event_response(transaction, coach, event_id)


@router.patch("/events/{event_id}")
async def update_event(
    event_id: UUID,
    request: UpdateEventRequest,
    coach: CoachDep,
    studio: OwnedStudioDep,
    transaction: TransactionDep,
) -> EventResponse:
    await events.update_event(transaction, studio, event_id, request)
    return await get_event_response(transaction, coach, event_id)


@router.post("/events/{event_id}/cancel")
async def cancel_event(
    event_id: UUID,
    coach: CoachDep,
    studio: OwnedStudioDep,
    transaction: TransactionDep,
    request: CancelEventRequest | None = None,
) -> EventResponse:
    scope = request.scope if request else EditScope.SINGLE
    await cancellation.cancel_event(transaction, studio.studio_id, event_id, scope)
    return await get_event_response(transaction, coach, event_id)


@router.get("/events/{event_id}/series")
async def get_event_series(
    event_id: UUID, studio: OwnedStudioDep, transaction: TransactionDep
) -> EventSeriesResponse:
    return await get_series_response(transaction, studio.studio_id, event_id)
