from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rondo.routers.dependencies import (
    CallerDep,
    CoachDep,
    IdempotencyKeyHeader,
    MembershipIdDep,
    OwnedStudioDep,
    PageDep,
    TransactionDep,
)
from rondo.schemas.base import Page
from rondo.schemas.bookings import (
    BookingListItem,
    BookingRequest,
    BookingResponse,
    BookingScope,
    CancelBookingRequest,
    WalkInRequest,
)
from rondo.schemas.entitlements import BookingOptionsResponse
from rondo.services.access import get_client_membership
from rondo.services.bookings import cancellation, creation, history

router = APIRouter(tags=["bookings"])


@router.get("/events/{event_id}/booking-options")
async def get_booking_options(
    transaction: TransactionDep,
    caller: CallerDep,
    event_id: UUID,
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None,
) -> BookingOptionsResponse:
    return await creation.get_booking_options(transaction, caller, event_id, client_id)


@router.post("/bookings", status_code=201)
async def create_booking(
    transaction: TransactionDep,
    caller: CallerDep,
    request: BookingRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> BookingResponse:
    return await creation.create_booking(transaction, caller, request, idempotency_key)


@router.post("/events/{event_id}/walk-ins", status_code=201)
async def create_walk_in(
    transaction: TransactionDep,
    coach: CoachDep,
    event_id: UUID,
    request: WalkInRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> BookingResponse:
    booking_request = BookingRequest(event_id=event_id, **dict(request))
    return await creation.create_booking(
        transaction, coach, booking_request, idempotency_key, is_walk_in=True
    )


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    transaction: TransactionDep,
    caller: CallerDep,
    booking_id: UUID,
    request: CancelBookingRequest | None = None,
) -> BookingResponse:
    refund_credit = request is None or request.refund_credit
    return await cancellation.cancel_booking(
        transaction, caller, booking_id, refund_credit=refund_credit
    )


@router.get("/me/bookings")
async def list_my_bookings(
    transaction: TransactionDep,
    membership_id: MembershipIdDep,
    page: PageDep,
    scope: BookingScope = BookingScope.ALL,
) -> Page[BookingListItem]:
    return await history.list_bookings(transaction, membership_id, scope, page)


@router.get("/clients/{client_id}/bookings")
async def list_client_bookings(
    transaction: TransactionDep,
    studio: OwnedStudioDep,
    client_id: UUID,
    page: PageDep,
    scope: BookingScope = BookingScope.ALL,
) -> Page[BookingListItem]:
    membership = await get_client_membership(transaction, studio.studio_id, client_id)
    return await history.list_bookings(transaction, membership.id, scope, page)
