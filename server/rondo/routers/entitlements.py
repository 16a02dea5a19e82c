from uuid import UUID

from fastapi import APIRouter

from rondo.routers.dependencies import (
    CallerDep,
    MembershipIdDep,
    OwnedStudioDep,
    PageDep,
    StudioDep,
    TransactionDep,
)
from rondo.schemas.base import Page
from rondo.schemas.entitlements import (
    EntitlementDetailResponse,
    EntitlementResponse,
    EntitlementScope,
)
from rondo.services.access import get_client_membership
from rondo.services.bookings.entitlements import get_entitlement_detail, list_entitlements

router = APIRouter(tags=["entitlements"])


@router.get("/me/entitlements")
async def list_my_entitlements(
    transaction: TransactionDep,
    membership_id: MembershipIdDep,
    studio: StudioDep,
    page: PageDep,
    scope: EntitlementScope = EntitlementScope.ALL,
) -> Page[EntitlementResponse]:
    return await list_entitlements(transaction, membership_id, studio.timezone, scope, page)


@router.get("/clients/{client_id}/entitlements")
async def list_client_entitlements(
    transaction: TransactionDep,
    studio: OwnedStudioDep,
    client_id: UUID,
    page: PageDep,
    scope: EntitlementScope = EntitlementScope.ALL,
) -> Page[EntitlementResponse]:
    membership = await get_client_membership(transaction, studio.studio_id, client_id)
    return await list_entitlements(transaction, membership.id, studio.timezone, scope, page)


@router.get("/entitlements/{entitlement_id}")
async def get_entitlement(
    transaction: TransactionDep, caller: CallerDep, entitlement_id: UUID
) -> EntitlementDetailResponse:
    return await get_entitlement_detail(transaction, caller, entitlement_id)
