from uuid import UUID

from fastapi import APIRouter, status

from rondo.routers.dependencies import (
    CallerDep,
    ClientDep,
    CoachDep,
    ContextDep,
    IdempotencyKeyHeader,
    TransactionDep,
)
from rondo.schemas.back_office import (
    DeskSaleRequest,
    PurchaseOptionsResponse,
    RefundRequest,
    SettlementRequest,
    WithdrawalRefusalRequest,
)
from rondo.schemas.purchases import PurchaseResponse
from rondo.services.back_office import desk_sales, refunds, withdrawals
from rondo.services.back_office.purchase_options import build_purchase_options
from rondo.services.shop.purchases import get_purchase_response

router = APIRouter(tags=["back office"])


@router.post("/clients/{client_id}/sales", status_code=status.HTTP_201_CREATED)
async def record_sale(
    client_id: UUID,
    request: DeskSaleRequest,
    coach: CoachDep,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> PurchaseResponse:
    purchase_id = await desk_sales.record_desk_sale(
        transaction, coach, client_id, request, idempotency_key
    )
    return await get_purchase_response(transaction, purchase_id)


@router.get("/purchases/{purchase_id}/options")
async def get_purchase_options(
    purchase_id: UUID, caller: CallerDep, context: ContextDep, transaction: TransactionDep
) -> PurchaseOptionsResponse:
    return await build_purchase_options(context, transaction, caller, purchase_id)


@router.post("/purchases/{purchase_id}/settle")
async def settle_purchase(
    purchase_id: UUID,
    request: SettlementRequest,
    coach: CoachDep,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> PurchaseResponse:
    await desk_sales.settle_amount_owed(transaction, coach, purchase_id, request, idempotency_key)
    return await get_purchase_response(transaction, purchase_id)


@router.post("/purchases/{purchase_id}/refund")
async def refund_purchase(
    purchase_id: UUID, request: RefundRequest, coach: CoachDep, context: ContextDep
) -> PurchaseResponse:
    """The purchase stays paid until the processor confirms a card refund."""
    await refunds.refund_purchase(context, coach, purchase_id, request)
    async with context.begin_transaction() as transaction:
        return await get_purchase_response(transaction, purchase_id)


@router.post("/purchases/{purchase_id}/withdrawal", status_code=status.HTTP_204_NO_CONTENT)
async def request_withdrawal(
    purchase_id: UUID, client: ClientDep, transaction: TransactionDep
) -> None:
    await withdrawals.request_withdrawal(transaction, client, purchase_id)


@router.post("/purchases/{purchase_id}/withdrawal/decline", status_code=status.HTTP_204_NO_CONTENT)
async def decline_withdrawal(
    purchase_id: UUID,
    request: WithdrawalRefusalRequest,
    coach: CoachDep,
    transaction: TransactionDep,
) -> None:
    await withdrawals.decline_withdrawal(transaction, coach, purchase_id, request.reason)
