from uuid import UUID

from fastapi import APIRouter, status

from rondo.routers.dependencies import (
    CoachDep,
    IdempotencyKeyHeader,
    OwnedStudioDep,
    PageDep,
    TransactionDep,
)
from rondo.schemas.base import Page
from rondo.schemas.clients import (
    ClientActionResponse,
    ClientNoteRequest,
    ClientResponse,
    CreditAdjustmentRequest,
    CreditGrantRequest,
    ValidityExtensionRequest,
)
from rondo.services.clients import actions, credits, directory, notes

router = APIRouter(tags=["clients"])


@router.get("/clients/{client_id}/actions")
async def list_client_actions(
    client_id: UUID, studio: OwnedStudioDep, transaction: TransactionDep, page: PageDep
) -> Page[ClientActionResponse]:
    membership = await directory.get_active_membership(transaction, studio.studio_id, client_id)
    return await actions.list_actions(transaction, membership.id, page)


@router.put("/clients/{client_id}/note")
async def save_client_note(
    client_id: UUID,
    request: ClientNoteRequest,
    coach: CoachDep,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ClientResponse:
    studio = coach.get_studio(None)
    membership = await directory.get_active_membership(transaction, studio.studio_id, client_id)
    await notes.save_note(
        transaction,
        membership.id,
        request.note,
        actor_id=coach.user_id,
        idempotency_key=idempotency_key,
    )
    return await directory.get_client_response(transaction, studio, client_id)


@router.post("/clients/{client_id}/credit-grants", status_code=status.HTTP_201_CREATED)
async def grant_credits(
    client_id: UUID,
    request: CreditGrantRequest,
    coach: CoachDep,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ClientActionResponse:
    action = await credits.grant_credits(transaction, coach, client_id, request, idempotency_key)
    return await actions.get_action_response(transaction, action.id)


@router.post("/entitlements/{entitlement_id}/adjustments", status_code=status.HTTP_201_CREATED)
async def adjust_credits(
    entitlement_id: UUID,
    request: CreditAdjustmentRequest,
    coach: CoachDep,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ClientActionResponse:
    action = await credits.adjust_credits(
        transaction, coach, entitlement_id, request, idempotency_key
    )
    return await actions.get_action_response(transaction, action.id)


@router.post("/entitlements/{entitlement_id}/extensions", status_code=status.HTTP_201_CREATED)
async def extend_validity(
    entitlement_id: UUID,
    request: ValidityExtensionRequest,
    coach: CoachDep,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ClientActionResponse:
    action = await credits.extend_validity(
        transaction, coach, entitlement_id, request, idempotency_key
    )
    return await actions.get_action_response(transaction, action.id)
