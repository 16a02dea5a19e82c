from uuid import UUID

from sqlalchemy import func, select

from rondo.context import Transaction
from rondo.errors import ConflictError, InvalidFieldError, NotFoundError
from rondo.models.events import Category
from rondo.models.products import Product, ProductType
from rondo.schemas.products import CreateProductRequest, UpdateProductRequest
from rondo.services.announcements import announce_studio_change
from rondo.services.idempotency import derive_row_id, is_already_created
from rondo.services.shop.products import find_purchased_ids

# Keeps the product list small enough to need no paging.
MAX_PRODUCTS_PER_STUDIO = 500


def normalize_terms(product: Product) -> None:
    """Requires the terms that `product.type` needs and clears those that it ignores."""
    product.category_ids = list(dict.fromkeys(product.category_ids))
    if product.type is ProductType.SUBSCRIPTION:
        if product.billing_period is None:
            raise InvalidFieldError("billingPeriod", "missing", "billingPeriod is required")
        product.validity_days = None
        return
    if product.type is ProductType.SINGLE:
        product.credits = 1
    if product.credits is None:
        raise InvalidFieldError("credits", "missing", "credits is required for a pack")
    if product.validity_days is None:
        raise InvalidFieldError("validityDays", "missing", "validityDays is required")
    product.billing_period = None
    product.min_commitment_periods = 0
    product.weekly_booking_limit = None
    product.cancel_notice_days = 0
    product.allows_client_pause = False


async def check_categories(transaction: Transaction, product: Product) -> None:
    known_count = await transaction.session.scalar(
        select(func.count()).where(
            Category.studio_id == product.studio_id, Category.id.in_(product.category_ids)
        )
    )
    if known_count != len(product.category_ids):
        raise InvalidFieldError("categoryIds", "invalid", "categoryIds names an unknown category")


async def lock_product(transaction: Transaction, studio_id: UUID, product_id: UUID) -> Product:
    """FOR UPDATE waits for checkouts in progress, so their purchases are visible afterwards."""
    product = await transaction.session.scalar(
        select(Product)
        .where(Product.id == product_id, Product.studio_id == studio_id)
        .with_for_update()
    )
    if product is None:
        raise NotFoundError("Product")
    return product


async def create_product(
    transaction: Transaction,
    studio_id: UUID,
    request: CreateProductRequest,
    idempotency_key: str | None,
) -> UUID:
    product_id = derive_row_id(studio_id, idempotency_key)
    if await is_already_created(transaction, Product, product_id):
        return product_id
    result = await transaction.session.execute(
        select(func.count()).where(Product.studio_id == studio_id)
    )
    if result.scalar_one() >= MAX_PRODUCTS_PER_STUDIO:
        raise ConflictError(
            "too_many_products",
            f"A studio has at most {MAX_PRODUCTS_PER_STUDIO} products",
            details={"limit": MAX_PRODUCTS_PER_STUDIO},
        )
    product = Product(
        **request.model_dump(), id=product_id, studio_id=studio_id, created_at=transaction.now
    )
    if request.once_per_client is None:
        product.once_per_client = request.price_cents == 0
    normalize_terms(product)
    await check_categories(transaction, product)
    announce_studio_change(transaction, studio_id)
    await transaction.insert_row(product)
    return product_id


async def update_product(
    transaction: Transaction, studio_id: UUID, product_id: UUID, request: UpdateProductRequest
) -> None:
    product = await lock_product(transaction, studio_id, product_id)
    changes = request.model_dump(exclude_unset=True)
    is_type_changed = changes.get("type", product.type) is not product.type
    if is_type_changed and await find_purchased_ids(transaction, [product_id]):
        raise ConflictError("product_type_fixed", "type cannot change after the first purchase")
    if changes.get("price_cents") == 0 and product.price_cents > 0:
        changes.setdefault("once_per_client", True)
    for field_name, value in changes.items():
        setattr(product, field_name, value)
    normalize_terms(product)
    await check_categories(transaction, product)
    announce_studio_change(transaction, studio_id)


async def delete_product(transaction: Transaction, studio_id: UUID, product_id: UUID) -> None:
    product = await lock_product(transaction, studio_id, product_id)
    if await find_purchased_ids(transaction, [product_id]):
        raise ConflictError("product_has_purchases", "A purchased product can only be archived")
    await transaction.session.delete(product)
    announce_studio_change(transaction, studio_id)
