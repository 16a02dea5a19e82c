from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rondo.routers.dependencies import CallerDep, ContextDep, StudioIdQuery, TransactionDep
from rondo.schemas.base import Page
from rondo.schemas.events import EventDetailResponse, EventResponse, RangeBound
from rondo.services.bookings.event_detail import get_event_detail
from rondo.services.bookings.schedule import list_schedule

router = APIRouter(tags=["events"])


@router.get("/events")
async def list_events(
    context: ContextDep,
    caller: CallerDep,
    studio_id: StudioIdQuery = None,
    first: Annotated[RangeBound | None, Query(alias="from")] = None,
    last: Annotated[RangeBound | None, Query(alias="to")] = None,
    category_id: Annotated[UUID | None, Query(alias="categoryId")] = None,
) -> Page[EventResponse]:
    """Defaults to the 14 days from today. As `to`, a date is inclusive and an instant is not."""
    return await list_schedule(context, caller.get_studio(studio_id), first, last, category_id)


@router.get("/events/{event_id}")
async def get_event(
    transaction: TransactionDep, caller: CallerDep, event_id: UUID
) -> EventDetailResponse:
    return await get_event_detail(transaction, caller, event_id)
