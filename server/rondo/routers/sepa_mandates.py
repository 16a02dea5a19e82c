from uuid import UUID

from fastapi import APIRouter

from rondo.models.users import Locale
from rondo.routers.dependencies import CallerDep, OwnedStudioDep, StudioDep, TransactionDep
from rondo.schemas.base import Page
from rondo.schemas.sepa import (
    CountryResponse,
    CreditorRequest,
    MandateOfferResponse,
    MandateResponse,
    SepaSetupResponse,
)
from rondo.services.sepa import creditors, mandates
from rondo.services.sepa.countries import list_countries

router = APIRouter(prefix="/sepa", tags=["sepa"])


@router.get("/creditor")
async def get_sepa_setup(transaction: TransactionDep, studio: OwnedStudioDep) -> SepaSetupResponse:
    return await creditors.get_setup(transaction, studio.studio_id)


@router.put("/creditor")
async def save_sepa_creditor(
    transaction: TransactionDep, studio: OwnedStudioDep, request: CreditorRequest
) -> SepaSetupResponse:
    return await creditors.save_creditor(transaction, studio.studio_id, request)


@router.get("/countries")
async def list_sepa_countries(_caller: CallerDep, locale: Locale) -> Page[CountryResponse]:
    return Page(items=list_countries(locale), next_cursor=None)


@router.get("/mandate-offer")
async def get_mandate_offer(
    transaction: TransactionDep, caller: CallerDep, studio: StudioDep
) -> MandateOfferResponse:
    return await mandates.get_mandate_offer(transaction, studio.studio_id, caller.user_id)


@router.get("/mandates/{method_id}")
async def get_mandate(
    transaction: TransactionDep, caller: CallerDep, method_id: UUID
) -> MandateResponse:
    return await mandates.get_mandate(transaction, caller, method_id)
