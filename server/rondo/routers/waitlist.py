from uuid import UUID

from fastapi import APIRouter

from rondo.routers.dependencies import ClientDep, MembershipIdDep, TransactionDep
from rondo.schemas.base import Page
from rondo.schemas.events import EventResponse
from rondo.services.bookings import schedule, waitlist

router = APIRouter(tags=["waitlist"])


@router.post("/events/{event_id}/waitlist", status_code=201)
async def join_waitlist(
    transaction: TransactionDep, client: ClientDep, event_id: UUID
) -> EventResponse:
    membership_id = await schedule.get_event_membership_id(transaction, client, event_id)
    await waitlist.join_waitlist(transaction, event_id, membership_id)
    return await schedule.get_event_response(transaction, client, event_id)


@router.delete("/events/{event_id}/waitlist", status_code=204)
async def leave_waitlist(transaction: TransactionDep, client: ClientDep, event_id: UUID) -> None:
    membership_id = await schedule.get_event_membership_id(transaction, client, event_id)
    await waitlist.leave_waitlist(transaction, event_id, membership_id)


@router.get("/me/waitlist")
async def list_my_waitlist(
    transaction: TransactionDep, membership_id: MembershipIdDep
) -> Page[EventResponse]:
    return await schedule.list_awaited_events(transaction, membership_id)
