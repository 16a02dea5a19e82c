from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, status

from rondo.routers.dependencies import (
    ClientDep,
    ContextDep,
    IdempotencyKeyHeader,
    StudioDep,
    TransactionDep,
)
from rondo.schemas.payment_methods import (
    CardMethodRequest,
    PaymentMethodPage,
    PaymentMethodResponse,
)
from rondo.schemas.sepa import SepaMethodRequest
from rondo.services.shop import method_changes
from rondo.services.shop.method_responses import build_method_responses, list_offered_kinds
from rondo.services.shop.payment_methods import list_saved_methods

router = APIRouter(tags=["payment_methods"])


@router.get("/billing/methods")
async def list_payment_methods(
    context: ContextDep, transaction: TransactionDep, client: ClientDep, studio: StudioDep
) -> PaymentMethodPage:
    methods = await list_saved_methods(transaction, client.user_id, studio.studio_id)
    has_card_processor = context.adapters.card_processor is not None
    return PaymentMethodPage(
        items=await build_method_responses(transaction, studio.studio_id, methods),
        next_cursor=None,
        offered_kinds=await list_offered_kinds(
            transaction, studio.studio_id, has_card_processor=has_card_processor
        ),
    )


@router.post("/billing/methods", status_code=status.HTTP_201_CREATED)
async def add_payment_method(
    context: ContextDep,
    transaction: TransactionDep,
    client: ClientDep,
    studio: StudioDep,
    request: Annotated[CardMethodRequest | SepaMethodRequest, Body(discriminator="kind")],
    idempotency_key: IdempotencyKeyHeader = None,
) -> PaymentMethodResponse:
    if isinstance(request, CardMethodRequest):
        # `transaction` takes its connection at the first query, after the processor has answered.
        token = await method_changes.tokenize_card(
            context, client.user_id, studio, request, idempotency_key
        )
        method = await method_changes.save_card(transaction, client.user_id, request, token)
    else:
        method = await method_changes.save_mandate(
            transaction, client.user_id, studio.studio_id, request
        )
    (response,) = await build_method_responses(transaction, studio.studio_id, [method])
    return response


@router.post("/billing/methods/{method_id}/default", status_code=status.HTTP_204_NO_CONTENT)
async def set_default_payment_method(
    transaction: TransactionDep, client: ClientDep, method_id: UUID
) -> None:
    await method_changes.set_default_method(transaction, client.user_id, method_id)


@router.delete("/billing/methods/{method_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_payment_method(
    transaction: TransactionDep,
    client: ClientDep,
    method_id: UUID,
    replacement_id: Annotated[UUID | None, Query(alias="replacementId")] = None,
) -> None:
    await method_changes.remove_method(transaction, client.user_id, method_id, replacement_id)
