"""A payment spans several transactions, so these POST routes take the context."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from rondo.routers.dependencies import (
    CallerDep,
    ClientDep,
    ContextDep,
    IdempotencyKeyHeader,
    TransactionDep,
)
from rondo.schemas.billing import (
    CheckoutQuote,
    OwedPaymentRequest,
    PurchaseRequest,
    SubscriptionRequest,
)
from rondo.schemas.purchases import PurchaseResponse
from rondo.schemas.subscriptions import SubscriptionDetailResponse
from rondo.services.billing.checkout import buy_product
from rondo.services.billing.owed_payments import pay_owed_periods, pay_owed_purchase
from rondo.services.billing.quotes import build_checkout_quote
from rondo.services.billing.subscription_details import get_subscription_detail
from rondo.services.shop.purchases import get_purchase_response

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/quote")
async def get_checkout_quote(
    caller: CallerDep,
    transaction: TransactionDep,
    product_id: Annotated[UUID, Query(alias="productId")],
) -> CheckoutQuote:
    return await build_checkout_quote(transaction, caller, product_id)


@router.post("/charges", status_code=status.HTTP_201_CREATED)
async def create_charge(
    client: ClientDep,
    context: ContextDep,
    body: PurchaseRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> PurchaseResponse:
    """When the processor times out, the purchase is pending until reconciliation resolves it."""
    purchase = await buy_product(context, client, body, idempotency_key)
    async with context.begin_transaction() as transaction:
        return await get_purchase_response(transaction, purchase.id)


@router.post("/subscriptions", status_code=status.HTTP_201_CREATED)
async def start_subscription(
    client: ClientDep,
    context: ContextDep,
    body: SubscriptionRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> SubscriptionDetailResponse:
    purchase = await buy_product(context, client, body, idempotency_key)
    assert purchase.subscription_id is not None, "A SubscriptionRequest buys a subscription"
    async with context.begin_transaction() as transaction:
        return await get_subscription_detail(transaction, client, purchase.subscription_id)


@router.post("/purchases/{purchase_id}/pay")
async def pay_purchase(
    client: ClientDep,
    context: ContextDep,
    purchase_id: UUID,
    body: OwedPaymentRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> PurchaseResponse:
    await pay_owed_purchase(context, client, purchase_id, body.method_id, idempotency_key)
    async with context.begin_transaction() as transaction:
        return await get_purchase_response(transaction, purchase_id)


@router.post("/subscriptions/{subscription_id}/pay")
async def pay_subscription(
    client: ClientDep,
    context: ContextDep,
    subscription_id: UUID,
    body: OwedPaymentRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> SubscriptionDetailResponse:
    await pay_owed_periods(context, client, subscription_id, body.method_id, idempotency_key)
    async with context.begin_transaction() as transaction:
        return await get_subscription_detail(transaction, client, subscription_id)
