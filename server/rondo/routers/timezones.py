from fastapi import APIRouter

from rondo.models.users import Locale
from rondo.routers.dependencies import CoachDep, ContextDep
from rondo.schemas.base import Page
from rondo.schemas.studios import TimezoneResponse
from rondo.services.accounts.timezones import describe_timezones

router = APIRouter(tags=["studios"])


@router.get("/timezones")
async def list_timezones(
    _coach: CoachDep, context: ContextDep, locale: Locale = Locale.EN
) -> Page[TimezoneResponse]:
    timezones = describe_timezones(locale, context.adapters.clock.get_now())
    return Page(items=timezones, next_cursor=None)
