from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rondo.models.subscriptions import Subscription
from rondo.routers.dependencies import (
    CallerDep,
    ClientDep,
    CoachDep,
    ContextDep,
    MembershipIdDep,
    OwnedStudioDep,
    TransactionDep,
)
from rondo.schemas.base import Day, Page
from rondo.schemas.subscriptions import (
    CancellationPreview,
    EndingPreview,
    EndSubscriptionRequest,
    PausePreview,
    PauseRequest,
    SubscriptionDetailResponse,
    SubscriptionMethodRequest,
    SubscriptionResponse,
)
from rondo.services.access import get_client_membership
from rondo.services.billing.cancellations import (
    build_cancellation_preview,
    request_cancellation,
    undo_cancellation,
)
from rondo.services.billing.endings import build_ending_preview, end_subscription_as_coach
from rondo.services.billing.management import lock_managed_subscription, read_managed_subscription
from rondo.services.billing.pauses import add_pause, build_pause_preview, remove_pause
from rondo.services.billing.periods import DayRange
from rondo.services.billing.subscription_details import get_subscription_detail
from rondo.services.billing.subscription_lists import list_subscription_responses
from rondo.services.billing.subscription_methods import choose_subscription_method

router = APIRouter(tags=["subscriptions"])


@router.get("/me/subscriptions")
async def list_my_subscriptions(
    membership_id: MembershipIdDep, transaction: TransactionDep
) -> Page[SubscriptionResponse]:
    condition = Subscription.membership_id == membership_id
    return Page(items=await list_subscription_responses(transaction, condition), next_cursor=None)


@router.get("/clients/{client_id}/subscriptions")
async def list_client_subscriptions(
    studio: OwnedStudioDep,
    transaction: TransactionDep,
    client_id: UUID,
) -> Page[SubscriptionResponse]:
    membership = await get_client_membership(transaction, studio.studio_id, client_id)
    condition = Subscription.membership_id == membership.id
    return Page(items=await list_subscription_responses(transaction, condition), next_cursor=None)


@router.get("/billing/subscriptions/{subscription_id}")
async def get_subscription(
    caller: CallerDep, transaction: TransactionDep, subscription_id: UUID
) -> SubscriptionDetailResponse:
    return await get_subscription_detail(transaction, caller, subscription_id)


@router.put("/billing/subscriptions/{subscription_id}/method")
async def set_subscription_method(
    client: ClientDep,
    context: ContextDep,
    transaction: TransactionDep,
    subscription_id: UUID,
    body: SubscriptionMethodRequest,
) -> SubscriptionDetailResponse:
    await choose_subscription_method(context, transaction, client, subscription_id, body.method_id)
    return await get_subscription_detail(transaction, client, subscription_id)


@router.get("/billing/subscriptions/{subscription_id}/cancellation-preview")
async def preview_cancellation(
    client: ClientDep, transaction: TransactionDep, subscription_id: UUID
) -> CancellationPreview:
    managed = await read_managed_subscription(transaction, client, subscription_id)
    return await build_cancellation_preview(transaction, managed)


@router.post("/billing/subscriptions/{subscription_id}/cancel")
async def cancel_subscription(
    client: ClientDep, transaction: TransactionDep, subscription_id: UUID
) -> SubscriptionDetailResponse:
    managed = await lock_managed_subscription(transaction, client, subscription_id)
    await request_cancellation(transaction, managed)
    return await get_subscription_detail(transaction, client, subscription_id)


@router.post("/billing/subscriptions/{subscription_id}/keep")
async def keep_subscription(
    client: ClientDep, transaction: TransactionDep, subscription_id: UUID
) -> SubscriptionDetailResponse:
    managed = await lock_managed_subscription(transaction, client, subscription_id)
    await undo_cancellation(transaction, managed)
    return await get_subscription_detail(transaction, client, subscription_id)


@router.get("/billing/subscriptions/{subscription_id}/ending-preview")
async def preview_ending(
    coach: CoachDep, transaction: TransactionDep, subscription_id: UUID
) -> EndingPreview:
    managed = await read_managed_subscription(transaction, coach, subscription_id)
    return await build_ending_preview(transaction, managed)


@router.post("/billing/subscriptions/{subscription_id}/end")
async def end_subscription(
    coach: CoachDep,
    transaction: TransactionDep,
    subscription_id: UUID,
    body: EndSubscriptionRequest,
) -> SubscriptionDetailResponse:
    managed = await lock_managed_subscription(transaction, coach, subscription_id)
    await end_subscription_as_coach(transaction, managed, body)
    return await get_subscription_detail(transaction, coach, subscription_id)


@router.get("/billing/subscriptions/{subscription_id}/pause-preview")
async def preview_pause(
    caller: CallerDep,
    transaction: TransactionDep,
    subscription_id: UUID,
    first_day: Annotated[Day, Query(alias="firstDay")],
    last_day: Annotated[Day, Query(alias="lastDay")],
) -> PausePreview:
    managed = await read_managed_subscription(transaction, caller, subscription_id)
    return await build_pause_preview(transaction, managed, DayRange(first_day, last_day))


@router.post("/billing/subscriptions/{subscription_id}/pauses", status_code=201)
async def pause_subscription(
    caller: CallerDep,
    transaction: TransactionDep,
    subscription_id: UUID,
    body: PauseRequest,
) -> SubscriptionDetailResponse:
    managed = await lock_managed_subscription(transaction, caller, subscription_id)
    await add_pause(transaction, managed, body)
    return await get_subscription_detail(transaction, caller, subscription_id)


@router.delete("/billing/subscriptions/{subscription_id}/pauses/{pause_id}")
async def resume_subscription(
    caller: CallerDep,
    transaction: TransactionDep,
    subscription_id: UUID,
    pause_id: UUID,
) -> SubscriptionDetailResponse:
    managed = await lock_managed_subscription(transaction, caller, subscription_id)
    await remove_pause(transaction, managed, pause_id)
    return await get_subscription_detail(transaction, caller, subscription_id)
