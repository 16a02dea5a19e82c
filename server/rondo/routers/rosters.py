from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from rondo.models.bookings import BookingStatus
from rondo.routers.dependencies import (
    ContextDep,
    IdempotencyKeyHeader,
    OwnedStudioDep,
    TransactionDep,
)
from rondo.schemas.rosters import (
    RosterMessageRequest,
    RosterMessageResponse,
    RosterResponse,
    SetAttendanceRequest,
)
from rondo.services.accounts.rate_limits import check_rate_limit
from rondo.services.scheduling import attendance, rosters
from rondo.services.scheduling.locks import get_studio_event

MAX_MESSAGES_PER_HOUR = 30

router = APIRouter(tags=["Rosters"])


@router.get("/events/{event_id}/roster")
async def get_roster(
    event_id: UUID, studio: OwnedStudioDep, transaction: TransactionDep
) -> RosterResponse:
    event = await get_studio_event(transaction, studio.studio_id, event_id)
    return await rosters.get_roster(transaction, event)


@router.put("/bookings/{booking_id}/attendance", status_code=204)
async def set_attendance(
    booking_id: UUID,
    request: SetAttendanceRequest,
    studio: OwnedStudioDep,
    transaction: TransactionDep,
) -> None:
    status = BookingStatus(request.status)
    await attendance.set_attendance(transaction, studio.studio_id, booking_id, status)


@router.post("/events/{event_id}/check-in", status_code=204)
async def check_in_all(event_id: UUID, studio: OwnedStudioDep, transaction: TransactionDep) -> None:
    await attendance.check_in_all(transaction, studio.studio_id, event_id)


@router.post("/events/{event_id}/messages", status_code=201)
async def send_roster_message(
    event_id: UUID,
    request: RosterMessageRequest,
    studio: OwnedStudioDep,
    context: ContextDep,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> RosterMessageResponse:
    await check_rate_limit(
        context, "roster_message", studio.studio_id, MAX_MESSAGES_PER_HOUR, timedelta(hours=1)
    )
    event = await get_studio_event(transaction, studio.studio_id, event_id)
    recipient_count = await rosters.send_roster_message(
        transaction, event, request, idempotency_key
    )
    return RosterMessageResponse(recipient_count=recipient_count)
