from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rondo.routers.dependencies import OwnedStudioDep, StudioDep, TransactionDep
from rondo.schemas.base import Page
from rondo.schemas.scheduling import (
    CancellationImpact,
    ClosureRange,
    ClosureRequest,
    ClosureResponse,
)
from rondo.services.scheduling import closures

router = APIRouter(tags=["Closures"])


@router.get("/closures")
async def list_closures(studio: StudioDep, transaction: TransactionDep) -> Page[ClosureResponse]:
    rows = await closures.list_closures(transaction, studio)
    return Page(items=[ClosureResponse.model_validate(row) for row in rows], next_cursor=None)


@router.get("/closures/preview")
async def preview_closure(
    days: Annotated[ClosureRange, Query()], studio: OwnedStudioDep, transaction: TransactionDep
) -> CancellationImpact:
    return await closures.preview_closure(transaction, studio, days)


@router.post("/closures", status_code=201)
async def create_closure(
    request: ClosureRequest, studio: OwnedStudioDep, transaction: TransactionDep
) -> ClosureResponse:
    closure = await closures.create_closure(transaction, studio, request)
    return ClosureResponse.model_validate(closure)


@router.delete("/closures/{closure_id}", status_code=204)
async def delete_closure(
    closure_id: UUID, studio: OwnedStudioDep, transaction: TransactionDep
) -> None:
    await closures.delete_closure(transaction, studio.studio_id, closure_id)
