from uuid import UUID

from fastapi import APIRouter, status

from rondo.routers.dependencies import (
    CallerDep,
    CoachDep,
    IdempotencyKeyHeader,
    OwnedStudioDep,
    StudioDep,
    TransactionDep,
)
from rondo.schemas.base import Page
from rondo.schemas.products import CreateProductRequest, ProductResponse, UpdateProductRequest
from rondo.services.shop import product_changes, products

router = APIRouter(tags=["products"])


@router.get("/products")
async def list_products(transaction: TransactionDep, studio: StudioDep) -> Page[ProductResponse]:
    return Page(items=await products.list_products(transaction, studio), next_cursor=None)


@router.get("/products/{product_id}")
async def get_product(
    transaction: TransactionDep, caller: CallerDep, product_id: UUID
) -> ProductResponse:
    return await products.get_product_response(transaction, caller, product_id)


@router.post("/products", status_code=status.HTTP_201_CREATED)
async def create_product(
    transaction: TransactionDep,
    coach: CoachDep,
    studio: OwnedStudioDep,
    request: CreateProductRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> ProductResponse:
    product_id = await product_changes.create_product(
        transaction, studio.studio_id, request, idempotency_key
    )
    return await products.get_product_response(transaction, coach, product_id)


@router.patch("/products/{product_id}")
async def update_product(
    transaction: TransactionDep,
    coach: CoachDep,
    studio: OwnedStudioDep,
    product_id: UUID,
    request: UpdateProductRequest,
) -> ProductResponse:
    await product_changes.update_product(transaction, studio.studio_id, product_id, request)
    return await products.get_product_response(transaction, coach, product_id)


@router.delete("/products/{product_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_product(
    transaction: TransactionDep, studio: OwnedStudioDep, product_id: UUID
) -> None:
    await product_changes.delete_product(transaction, studio.studio_id, product_id)
