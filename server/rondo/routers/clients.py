from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status

from rondo.routers.dependencies import (
    CoachDep,
    ContextDep,
    IdempotencyKeyHeader,
    OwnedStudioDep,
    PageDep,
    TransactionDep,
)
from rondo.schemas.base import SINGLE_LINE_PATTERN, Page
from rondo.schemas.clients import (
    AddClientRequest,
    ClientDetailsRequest,
    ClientResponse,
    ClientSummaryResponse,
    InvitationCountResponse,
)
from rondo.services.accounts.rate_limits import check_rate_limit
from rondo.services.clients import added_clients, directory, invitations

router = APIRouter(tags=["clients"])

INVITATIONS_PER_HOUR = 300


async def limit_invitations(coach: CoachDep, context: ContextDep) -> None:
    await check_rate_limit(
        context, "client_invitation", coach.user_id, INVITATIONS_PER_HOUR, timedelta(hours=1)
    )


@router.get("/clients")
async def list_clients(
    studio: OwnedStudioDep,
    transaction: TransactionDep,
    page: PageDep,
    search: Annotated[str, Query(max_length=100, pattern=SINGLE_LINE_PATTERN)] = "",
) -> Page[ClientSummaryResponse]:
    """Sorted by name. `search` matches the name, e-mail address or phone number."""
    return await directory.search_clients(transaction, studio, search, page)


@router.post(
    "/clients", status_code=status.HTTP_201_CREATED, dependencies=[Depends(limit_invitations)]
)
async def add_client(
    request: AddClientRequest,
    coach: CoachDep,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ClientResponse:
    client_id = await added_clients.add_client(transaction, coach, request, idempotency_key)
    return await directory.get_client_response(transaction, coach.get_studio(None), client_id)


@router.get("/clients/{client_id}")
async def get_client(
    client_id: UUID, studio: OwnedStudioDep, transaction: TransactionDep
) -> ClientResponse:
    return await directory.get_client_response(transaction, studio, client_id)


@router.put("/clients/{client_id}")
async def update_client(
    client_id: UUID,
    request: ClientDetailsRequest,
    studio: OwnedStudioDep,
    transaction: TransactionDep,
) -> ClientResponse:
    """For a client without an account. The address of a joined account merges the two."""
    current_id = await added_clients.update_added_client(transaction, studio, client_id, request)
    return await directory.get_client_response(transaction, studio, current_id)


@router.delete("/clients/{client_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_client(
    client_id: UUID, studio: OwnedStudioDep, transaction: TransactionDep
) -> None:
    """For a client without an account."""
    await added_clients.remove_added_client(transaction, studio.studio_id, client_id)


@router.post("/clients/{client_id}/invite", dependencies=[Depends(limit_invitations)])
async def invite_client(
    client_id: UUID, studio: OwnedStudioDep, transaction: TransactionDep
) -> ClientResponse:
    await invitations.invite_client(transaction, studio, client_id)
    return await directory.get_client_response(transaction, studio, client_id)


@router.get("/client-invitations/pending")
async def count_uninvited_clients(
    studio: OwnedStudioDep, transaction: TransactionDep
) -> InvitationCountResponse:
    client_count = await invitations.count_uninvited_clients(transaction, studio.studio_id)
    return InvitationCountResponse(client_count=client_count)


@router.post("/client-invitations/send", dependencies=[Depends(limit_invitations)])
async def invite_uninvited_clients(
    studio: OwnedStudioDep, transaction: TransactionDep
) -> InvitationCountResponse:
    client_count = await invitations.invite_uninvited_clients(transaction, studio.studio_id)
    return InvitationCountResponse(client_count=client_count)
