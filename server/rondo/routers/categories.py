from uuid import UUID

from fastapi import APIRouter

from rondo.routers.dependencies import (
    CallerDep,
    IdempotencyKeyHeader,
    OwnedStudioDep,
    StudioDep,
    TransactionDep,
)
from rondo.schemas.base import Page
from rondo.schemas.categories import (
    CategoryResponse,
    CreateCategoryRequest,
    ReorderCategoriesRequest,
    UpdateCategoryRequest,
)
from rondo.services.scheduling import categories

router = APIRouter(tags=["Categories"])


@router.get("/categories")
async def list_categories(
    caller: CallerDep, studio: StudioDep, transaction: TransactionDep
) -> Page[CategoryResponse]:
    """Only the coach sees archived categories."""
    items = await categories.list_category_responses(
        transaction, studio.studio_id, include_archived=caller.is_coach
    )
    return Page(items=items, next_cursor=None)


@router.post("/categories", status_code=201)
async def create_category(
    request: CreateCategoryRequest,
    studio: OwnedStudioDep,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> CategoryResponse:
    category = await categories.create_category(
        transaction, studio.studio_id, request, idempotency_key
    )
    return await categories.get_category_response(transaction, category)


@router.patch("/categories/{category_id}")
async def update_category(
    category_id: UUID,
    request: UpdateCategoryRequest,
    studio: OwnedStudioDep,
    transaction: TransactionDep,
) -> CategoryResponse:
    category = await categories.update_category(transaction, studio.studio_id, category_id, request)
    return await categories.get_category_response(transaction, category)


@router.put("/categories/order")
async def reorder_categories(
    request: ReorderCategoriesRequest, studio: OwnedStudioDep, transaction: TransactionDep
) -> Page[CategoryResponse]:
    await categories.reorder_categories(transaction, studio.studio_id, request.category_ids)
    items = await categories.list_category_responses(transaction, studio.studio_id)
    return Page(items=items, next_cursor=None)
