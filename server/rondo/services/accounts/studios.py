from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.models.studios import Studio
from rondo.models.users import User
from rondo.schemas.photos import build_photo_url
from rondo.schemas.studios import StudioResponse, UpdateStudioRequest
from rondo.services.access import Caller
from rondo.services.accounts.join_codes import build_join_url, generate_join_code
from rondo.services.announcements import announce_studio_change, announce_user_change


async def list_studio_responses(transaction: Transaction, caller: Caller) -> list[StudioResponse]:
    """Open studios come first, each group by name."""
    rows = await transaction.session.execute(
        select(Studio, User.name, User.photo_key)
        .join(User, User.id == Studio.owner_id)
        .where(Studio.id.in_(caller.studios))
        .order_by(Studio.closed_at.is_not(None), Studio.name, Studio.id)
    )
    return [
        StudioResponse(
            id=studio.id,
            owner_id=studio.owner_id,
            name=studio.name,
            timezone=studio.timezone,
            address=studio.address,
            photo_url=build_photo_url(studio.photo_key),
            coach_name=coach_name,
            coach_photo_url=build_photo_url(coach_photo_key),
            currency="EUR",
            legal_name=studio.legal_name,
            tax_number=studio.tax_number,
            vat_basis_points=studio.vat_basis_points,
            vat_exemption_text=studio.vat_exemption_text,
            is_closed=studio.closed_at is not None,
            join_code=studio.join_code if caller.is_coach else None,
            join_url=(
                build_join_url(transaction.settings, studio.join_code) if caller.is_coach else None
            ),
        )
        for studio, coach_name, coach_photo_key in rows
    ]


async def get_owned_studio_response(transaction: Transaction, coach: Caller) -> StudioResponse:
    (response,) = await list_studio_responses(transaction, coach)
    return response


async def create_studio(transaction: Transaction, owner_id: UUID, name: str, timezone: str) -> None:
    await transaction.insert_row(
        Studio(
            owner_id=owner_id,
            name=name,
            timezone=timezone,
            join_code=await generate_join_code(transaction),
            created_at=transaction.now,
        )
    )


async def update_studio_settings(
    transaction: Transaction, studio_id: UUID, request: UpdateStudioRequest
) -> None:
    studio = await transaction.session.get_one(Studio, studio_id)
    for field_name, value in request.model_dump(exclude_none=True).items():
        setattr(studio, field_name, value)
    studio.are_details_confirmed = True
    announce_studio_change(transaction, studio_id)


async def replace_join_code(transaction: Transaction, studio_id: UUID) -> None:
    studio = await transaction.session.get_one(Studio, studio_id)
    studio.join_code = await generate_join_code(transaction)
    announce_user_change(transaction, studio_id, studio.owner_id)
