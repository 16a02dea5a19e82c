from typing import Annotated

from fastapi import APIRouter, Path, Response

from rondo.routers.dependencies import CallerDep, ContextDep, TransactionDep
from rondo.schemas.notifications import CalendarFeedResponse, CalendarStatusResponse
from rondo.services.notifications import calendar_feeds

router = APIRouter(tags=["calendar"])


@router.get("/me/calendar-feed")
async def get_calendar_feed(
    caller: CallerDep, transaction: TransactionDep
) -> CalendarStatusResponse:
    return await calendar_feeds.get_calendar_status(transaction, caller.user_id)


@router.post("/me/calendar-feed", status_code=201)
async def create_calendar_feed(
    caller: CallerDep, transaction: TransactionDep
) -> CalendarFeedResponse:
    return await calendar_feeds.create_calendar_feed(transaction, caller.user_id)


@router.delete("/me/calendar-feed", status_code=204)
async def revoke_calendar_feed(caller: CallerDep, transaction: TransactionDep) -> None:
    await calendar_feeds.revoke_calendar_feed(transaction, caller.user_id)


@router.get("/calendars/{token}.ics", include_in_schema=False)
async def download_calendar(
    token: Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,100}$")], context: ContextDep
) -> Response:
    """Calendar apps send no Authorization header: `token` is the credential."""
    return Response(
        await calendar_feeds.render_calendar_feed(context, token),
        media_type="text/calendar",
        headers={"Cache-Control": "private, no-store", "X-Robots-Tag": "noindex"},
    )
