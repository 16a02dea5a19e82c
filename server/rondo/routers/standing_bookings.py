from uuid import UUID

from fastapi import APIRouter

from rondo.routers.dependencies import ClientDep, MembershipIdDep, TransactionDep
from rondo.schemas.base import Page
from rondo.schemas.standing_bookings import (
    StandingBookingRequest,
    StandingBookingResponse,
    StandingBookingStartResponse,
)
from rondo.services.bookings import standing_bookings
from rondo.services.bookings.schedule import get_event_membership_id

router = APIRouter(tags=["standing-bookings"])


@router.post("/standing-bookings", status_code=201)
async def start_standing_booking(
    transaction: TransactionDep, client: ClientDep, request: StandingBookingRequest
) -> StandingBookingStartResponse:
    event_id = request.event_id
    membership_id = await get_event_membership_id(transaction, client, event_id)
    return await standing_bookings.start_standing_booking(transaction, event_id, membership_id)


@router.delete("/standing-bookings/{standing_booking_id}", status_code=204)
async def stop_standing_booking(
    transaction: TransactionDep, client: ClientDep, standing_booking_id: UUID
) -> None:
    await standing_bookings.stop_standing_booking(transaction, client, standing_booking_id)


@router.get("/me/standing-bookings")
async def list_my_standing_bookings(
    transaction: TransactionDep, membership_id: MembershipIdDep
) -> Page[StandingBookingResponse]:
    return await standing_bookings.list_standing_bookings(transaction, membership_id)
