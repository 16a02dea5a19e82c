from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Query
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import StringConstraints
from pydantic.json_schema import SkipJsonSchema

from rondo.context import Context, Transaction
from rondo.errors import ForbiddenError, UnauthenticatedError
from rondo.services.access import Caller, StudioAccess
from rondo.services.accounts.sessions import authenticate_token
from rondo.services.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest

bearer_scheme = HTTPBearer(auto_error=False)


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


ContextDep = Annotated[Context, Depends(get_context)]


async def begin_transaction(context: ContextDep) -> AsyncIterator[Transaction]:
    async with context.begin_transaction() as transaction:
        yield transaction


# scope="function" commits before the response starts.
TransactionDep = Annotated[Transaction, Depends(begin_transaction, scope="function")]


async def get_caller(
    context: ContextDep,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Caller:
    if credentials is None:
        raise UnauthenticatedError("unauthenticated", "The Authorization header is missing")
    return await authenticate_token(context, credentials.credentials)


CallerDep = Annotated[Caller, Depends(get_caller)]


async def get_coach(caller: CallerDep) -> Caller:
    if not caller.is_coach:
        raise ForbiddenError("wrong_role", "This route requires the coach role")
    return caller


async def get_client(caller: CallerDep) -> Caller:
    if caller.is_coach:
        raise ForbiddenError("wrong_role", "This route requires the client role")
    return caller


CoachDep = Annotated[Caller, Depends(get_coach)]
ClientDep = Annotated[Caller, Depends(get_client)]

StudioIdQuery = Annotated[UUID | None, Query(alias="studioId")]


async def get_studio(caller: CallerDep, studio_id: StudioIdQuery = None) -> StudioAccess:
    return caller.get_studio(studio_id)


async def get_owned_studio(coach: CoachDep) -> StudioAccess:
    return coach.get_studio(None)


async def get_membership_id(client: ClientDep, studio_id: StudioIdQuery = None) -> UUID:
    membership_id = client.get_studio(studio_id).membership_id
    assert membership_id is not None, "A client's StudioAccess always has a membership_id"
    return membership_id


StudioDep = Annotated[StudioAccess, Depends(get_studio)]
OwnedStudioDep = Annotated[StudioAccess, Depends(get_owned_studio)]
MembershipIdDep = Annotated[UUID, Depends(get_membership_id)]


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageDep = Annotated[PageRequest, Depends(get_page_request)]

IdempotencyKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_.:-]{1,100}$")]
# A header is absent, never null, and the generated client must not offer null.
IdempotencyKeyHeader = Annotated[
    IdempotencyKey | SkipJsonSchema[None], Header(alias="Idempotency-Key")
]
