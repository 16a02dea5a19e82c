from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from rondo.errors import NotFoundError, RateLimitedError
from rondo.routers.dependencies import ClientDep, ContextDep
from rondo.routers.ip_addresses import IpAddressDep
from rondo.schemas.studios import JoinStudioRequest, MembershipResponse, StudioPreviewResponse
from rondo.services.accounts.join_page import (
    choose_locale,
    render_invitation_page,
    render_refusal_page,
)
from rondo.services.accounts.memberships import join_studio_by_code, look_up_join_code

JOIN_PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'",
    "Cache-Control": "no-store",
}

router = APIRouter(tags=["studios"])


@router.get("/join-codes/{join_code}")
async def get_studio_preview(
    join_code: str, context: ContextDep, ip_address: IpAddressDep
) -> StudioPreviewResponse:
    """Needs no session, so an invitation can name its studio before sign-up."""
    return await look_up_join_code(context, join_code, ip_address)


@router.post("/studios/join", status_code=HTTPStatus.CREATED)
async def join_studio(
    request: JoinStudioRequest, client: ClientDep, context: ContextDep, ip_address: IpAddressDep
) -> MembershipResponse:
    return await join_studio_by_code(context, client.user_id, request.join_code, ip_address)


@router.get("/join/{join_code}", include_in_schema=False)
async def get_join_page(
    join_code: str,
    context: ContextDep,
    ip_address: IpAddressDep,
    accept_language: Annotated[str, Header()] = "",
) -> HTMLResponse:
    locale = choose_locale(accept_language)
    try:
        studio = await look_up_join_code(context, join_code, ip_address)
    except (NotFoundError, RateLimitedError) as error:
        page = render_refusal_page(error.code, locale)
        return HTMLResponse(page, error.status_code, JOIN_PAGE_HEADERS)
    return HTMLResponse(render_invitation_page(studio, locale), headers=JOIN_PAGE_HEADERS)
