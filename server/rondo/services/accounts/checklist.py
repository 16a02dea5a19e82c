from uuid import UUID

from sqlalchemy import exists, or_, select

from rondo.context import Transaction
from rondo.models.events import Category, Event
from rondo.models.products import Product, ProductStatus
from rondo.models.studios import Membership, Studio
from rondo.models.users import User
from rondo.schemas.studios import ChecklistResponse, UpdateChecklistRequest
from rondo.services.sepa.creditors import is_sepa_offered


async def get_checklist_state(transaction: Transaction, studio_id: UUID) -> ChecklistResponse:
    has_published_product = exists().where(
        Product.studio_id == studio_id, Product.status != ProductStatus.DRAFT
    )
    has_joined_client = exists().where(
        Membership.studio_id == studio_id,
        User.id == Membership.client_id,
        User.password_hash.is_not(None),
    )
    result = await transaction.session.execute(
        select(
            Studio.are_details_confirmed,
            Studio.is_checklist_dismissed,
            exists().where(Category.studio_id == studio_id).label("has_category"),
            exists().where(Event.studio_id == studio_id).label("has_event"),
            has_published_product.label("has_product"),
            or_(Studio.is_join_code_shared, has_joined_client).label("is_join_code_shared"),
        ).where(Studio.id == studio_id)
    )
    steps = result.mappings().one()
    has_direct_debit = await is_sepa_offered(transaction, studio_id)
    return ChecklistResponse.model_validate({**steps, "has_direct_debit": has_direct_debit})


async def update_checklist_state(
    transaction: Transaction, studio_id: UUID, request: UpdateChecklistRequest
) -> ChecklistResponse:
    studio = await transaction.session.get_one(Studio, studio_id)
    for field_name, value in request.model_dump(exclude_none=True).items():
        setattr(studio, field_name, value)
    return await get_checklist_state(transaction, studio_id)
