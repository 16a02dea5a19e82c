from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from rondo.routers.dependencies import CallerDep, ContextDep, StudioIdQuery, TransactionDep
from rondo.schemas.base import Page
from rondo.schemas.events import EventDetailResponse, EventResponse, RangeBound
from rondo.services.bookings.event_detail import get_event_detail
from rondo.services.bookings.schedule import fetch_schedule_json

router = APIRouter(tags=["events"])


@router.get("/events", response_model=Page[EventResponse])
async def list_events(
    context: ContextDep,
    caller: CallerDep,
    studio_id: StudioIdQuery = None,
    first: Annotated[RangeBound | None, Query(alias="from")] = None,
    last: Annotated[RangeBound | None, Query(alias="to")] = None,
    category_id: Annotated[UUID | None, Query(alias="categoryId")] = None,
) -> Response:
    """Defaults to the 14 days from today. As `to`, a date is inclusive and an instant is not."""
    studio = caller.get_studio(studio_id)
    page_json = await fetch_schedule_json(context, studio, first, last, category_id)
    return Response(page_json, media_type="application/json")


@router.get("/events/{event_id}")
async def get_event(
    transaction: TransactionDep, caller: CallerDep, event_id: UUID
) -> EventDetailResponse:
    return await get_event_detail(transaction, caller, event_id)
