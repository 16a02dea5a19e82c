from uuid import UUID

from sqlalchemy import exists, func, select

from rondo.context import Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.events import Category, Event, EventSeries, EventStatus
from rondo.schemas.categories import (
    MAX_CATEGORY_COUNT,
    CategoryResponse,
    CreateCategoryRequest,
    UpdateCategoryRequest,
)
from rondo.schemas.photos import build_photo_url
from rondo.services.announcements import announce_studio_change
from rondo.services.idempotency import derive_row_id, is_already_created
from rondo.services.scheduling.locks import lock_schedule
from rondo.services.scheduling.recurrence import IS_SERIES_UNFINISHED


async def list_category_responses(
    transaction: Transaction, studio_id: UUID, *, include_archived: bool = True
) -> list[CategoryResponse]:
    class_count = (
        select(func.count())
        .where(
            Event.category_id == Category.id,
            Event.start_at > transaction.now,
            Event.status == EventStatus.SCHEDULED,
        )
        .scalar_subquery()
    )
    rows = await transaction.session.execute(
        select(Category, class_count)
        .where(Category.studio_id == studio_id)
        .order_by(Category.order, Category.name)
    )
    return [
        CategoryResponse(
            id=category.id,
            studio_id=category.studio_id,
            name=category.name,
            color=category.color,
            order=category.order,
            archived=category.archived,
            photo_url=build_photo_url(category.photo_key),
            class_count=count,
        )
        for category, count in rows
        if include_archived or not category.archived
    ]


async def get_category_response(transaction: Transaction, category: Category) -> CategoryResponse:
    responses = await list_category_responses(transaction, category.studio_id)
    return next(response for response in responses if response.id == category.id)


async def lock_categories(transaction: Transaction, studio_id: UUID) -> dict[UUID, Category]:
    """Returns the studio's categories by id, in display order."""
    await lock_schedule(transaction, studio_id)
    announce_studio_change(transaction, studio_id)
    categories = await transaction.session.scalars(
        select(Category).where(Category.studio_id == studio_id).order_by(Category.order)
    )
    return {category.id: category for category in categories}


def check_name_unused(name: str, other_categories: list[Category]) -> None:
    for category in other_categories:
        if category.name.casefold() == name.casefold():
            code = "category_name_archived" if category.archived else "category_name_taken"
            raise ConflictError(code, f"A category is named {name!r}", fields={"name": code})


async def create_category(
    transaction: Transaction,
    studio_id: UUID,
    request: CreateCategoryRequest,
    idempotency_key: str | None,
) -> Category:
    category_id = derive_row_id(studio_id, idempotency_key)
    if await is_already_created(transaction, Category, category_id):
        return await transaction.session.get_one(Category, category_id)
    categories = list((await lock_categories(transaction, studio_id)).values())
    if len(categories) >= MAX_CATEGORY_COUNT:
        raise ConflictError(
            "too_many_categories",
            f"A studio has at most {MAX_CATEGORY_COUNT} categories",
            details={"limit": MAX_CATEGORY_COUNT},
        )
    check_name_unused(request.name, categories)
    order = categories[-1].order + 1 if categories else 0
    return await transaction.insert_row(
        Category(
            id=category_id, studio_id=studio_id, name=request.name, color=request.color, order=order
        )
    )


async def update_category(
    transaction: Transaction, studio_id: UUID, category_id: UUID, request: UpdateCategoryRequest
) -> Category:
    other_categories = await lock_categories(transaction, studio_id)
    category = other_categories.pop(category_id, None)
    if category is None:
        raise NotFoundError("Category")
    if request.name is not None:
        check_name_unused(request.name, list(other_categories.values()))
    if request.archived:
        await check_no_future_events(transaction, category)
    for name, value in request.model_dump(exclude_none=True).items():
        setattr(category, name, value)
    return category


async def check_no_future_events(transaction: Transaction, category: Category) -> None:
    has_future_event = exists().where(
        Event.category_id == category.id,
        Event.start_at > transaction.now,
        Event.status == EventStatus.SCHEDULED,
    )
    # A long closure can leave a running series without any generated event.
    has_unfinished_series = exists().where(
        EventSeries.studio_id == category.studio_id,
        EventSeries.category_id == category.id,
        IS_SERIES_UNFINISHED,
    )
    if await transaction.session.scalar(select(has_future_event | has_unfinished_series)):
        raise ConflictError(
            "category_has_future_events", f"Category {category.id} has future events"
        )


async def reorder_categories(
    transaction: Transaction, studio_id: UUID, category_ids: list[UUID]
) -> None:
    categories = await lock_categories(transaction, studio_id)
    if not set(category_ids) <= categories.keys():
        raise NotFoundError("Category")
    for order, category_id in enumerate(dict.fromkeys([*category_ids, *categories])):
        categories[category_id].order = order


async def check_category_usable(
    transaction: Transaction, studio_id: UUID, category_id: UUID
) -> None:
    category = await transaction.session.get(Category, category_id)
    if category is None or category.studio_id != studio_id:
        raise NotFoundError("Category")
    if category.archived:
        raise ConflictError(
            "category_archived",
            f"Category {category_id} is archived",
            fields={"categoryId": "category_archived"},
        )
