"""Reads products. The coach sees all of them, and a client the published ones."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from rondo.context import Transaction
from rondo.errors import NotFoundError
from rondo.models.events import Category
from rondo.models.products import Product, ProductStatus
from rondo.models.purchases import Purchase
from rondo.schemas.products import ProductCategory, ProductFields, ProductResponse, PurchaseBlock
from rondo.services.access import Caller, StudioAccess
from rondo.services.shop.availability import find_purchase_blocks


async def find_purchased_ids(transaction: Transaction, product_ids: Sequence[UUID]) -> set[UUID]:
    """Any purchase counts, since even a failed one stays in the client's history."""
    statement = select(Product.id).where(
        Product.id.in_(product_ids), exists().where(Purchase.product_id == Product.id)
    )
    return set(await transaction.session.scalars(statement))


async def build_product_responses(
    transaction: Transaction, studio: StudioAccess, products: Sequence[Product]
) -> list[ProductResponse]:
    category_rows = await transaction.session.scalars(
        select(Category).where(Category.studio_id == studio.studio_id).order_by(Category.order)
    )
    categories = [ProductCategory.model_validate(row) for row in category_rows]
    purchased_ids: set[UUID] | None = None
    blocks: dict[UUID, PurchaseBlock] = {}
    if studio.membership_id is None:
        purchased_ids = await find_purchased_ids(transaction, [product.id for product in products])
    else:
        blocks = await find_purchase_blocks(transaction, studio.membership_id, products)
    return [
        ProductResponse(
            **dict(ProductFields.model_validate(product)),
            categories=[category for category in categories if category.id in product.category_ids],
            has_purchases=None if purchased_ids is None else product.id in purchased_ids,
            purchase_block=blocks.get(product.id),
        )
        for product in products
    ]


async def list_products(transaction: Transaction, studio: StudioAccess) -> list[ProductResponse]:
    statement = (
        select(Product)
        .where(Product.studio_id == studio.studio_id)
        .order_by(Product.price_cents.desc(), Product.name, Product.id)
    )
    if studio.membership_id is not None:
        statement = statement.where(Product.status == ProductStatus.PUBLISHED)
    products = list(await transaction.session.scalars(statement))
    return await build_product_responses(transaction, studio, products)


async def get_product_response(
    transaction: Transaction, caller: Caller, product_id: UUID
) -> ProductResponse:
    product = await transaction.session.get(Product, product_id)
    if product is None or product.studio_id not in caller.studios:
        raise NotFoundError("Product")
    if not caller.is_coach and product.status is not ProductStatus.PUBLISHED:
        raise NotFoundError("Product")
    studio = caller.get_studio(product.studio_id)
    (response,) = await build_product_responses(transaction, studio, [product])
    return response
