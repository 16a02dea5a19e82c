from fastapi import APIRouter

from rondo.routers.dependencies import OwnedStudioDep, PageDep, TransactionDep
from rondo.schemas.base import Page
from rondo.schemas.insights import (
    AttentionItem,
    AttentionKind,
    AttentionSummary,
    InsightsPeriod,
    InsightsResponse,
)
from rondo.services.insights import attention
from rondo.services.insights.overview import build_insights

router = APIRouter(prefix="/insights", tags=["insights"])


@router.get("")
async def get_insights(
    studio: OwnedStudioDep,
    transaction: TransactionDep,
    period: InsightsPeriod = InsightsPeriod.YEAR,
) -> InsightsResponse:
    return await build_insights(transaction, studio, period)


@router.get("/attention")
async def get_attention_summary(
    studio: OwnedStudioDep, transaction: TransactionDep
) -> AttentionSummary:
    return await attention.summarize_attention(transaction, studio.studio_id)


@router.get("/attention/{kind}")
async def list_attention_items(
    kind: AttentionKind, studio: OwnedStudioDep, page: PageDep, transaction: TransactionDep
) -> Page[AttentionItem]:
    return await attention.list_attention_items(transaction, studio.studio_id, kind, page)
