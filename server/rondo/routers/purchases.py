from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rondo.routers.dependencies import (
    CallerDep,
    MembershipIdDep,
    OwnedStudioDep,
    PageDep,
    TransactionDep,
)
from rondo.schemas.base import Page
from rondo.schemas.purchases import PurchaseResponse, ReceiptResponse
from rondo.services.access import get_client_membership
from rondo.services.shop import purchases, receipts

router = APIRouter(tags=["purchases"])


@router.get("/me/purchases")
async def list_my_purchases(
    transaction: TransactionDep,
    membership_id: MembershipIdDep,
    page: PageDep,
    is_owed_only: Annotated[bool, Query(alias="isOwedOnly")] = False,
) -> Page[PurchaseResponse]:
    return await purchases.list_purchases(
        transaction, membership_id, page, is_owed_only=is_owed_only
    )


@router.get("/clients/{client_id}/purchases")
async def list_client_purchases(
    transaction: TransactionDep, studio: OwnedStudioDep, client_id: UUID, page: PageDep
) -> Page[PurchaseResponse]:
    membership = await get_client_membership(transaction, studio.studio_id, client_id)
    return await purchases.list_purchases(transaction, membership.id, page)


@router.get("/purchases/{purchase_id}")
async def get_purchase(
    transaction: TransactionDep, caller: CallerDep, purchase_id: UUID
) -> PurchaseResponse:
    purchase = await purchases.get_accessible_purchase(transaction, caller, purchase_id)
    return await purchases.get_purchase_response(transaction, purchase.id)


@router.get("/purchases/{purchase_id}/receipts")
async def list_receipts(
    transaction: TransactionDep, caller: CallerDep, purchase_id: UUID
) -> Page[ReceiptResponse]:
    purchase = await purchases.get_accessible_purchase(transaction, caller, purchase_id)
    documents = await receipts.list_receipts(transaction, purchase.id)
    items = [ReceiptResponse.model_validate(document) for document in documents]
    return Page(items=items, next_cursor=None)
