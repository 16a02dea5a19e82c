"""Decides whether one client may buy a product. The Shop and Checkout share the answer."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import or_, select

from rondo.context import Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.products import Product, ProductStatus
from rondo.models.purchases import (
    AttemptStatus,
    PaymentAttempt,
    PaymentKind,
    Purchase,
    PurchaseStatus,
)
from rondo.models.studios import Membership
from rondo.models.subscriptions import ENDED_STATUSES, Subscription
from rondo.schemas.products import BlockReason, PurchaseBlock


async def find_purchase_blocks(
    transaction: Transaction, membership_id: UUID, products: Sequence[Product]
) -> dict[UUID, PurchaseBlock]:
    """Maps the id of each product that the client cannot buy now to the most urgent reason."""
    product_ids = [product.id for product in products]
    limited_ids = [product.id for product in products if product.once_per_client]
    own_purchases = select(Purchase.product_id, Purchase.id).where(
        Purchase.membership_id == membership_id
    )
    # In ascending urgency, since a later reason replaces an earlier one.
    statements = {
        BlockReason.ALREADY_PURCHASED: own_purchases.where(
            Purchase.product_id.in_(limited_ids),
            # A declined checkout does not use up the offer. A returned debit does.
            or_(Purchase.status != PurchaseStatus.FAILED, Purchase.owed_since.is_not(None)),
        ),
        BlockReason.ALREADY_SUBSCRIBED: select(Subscription.product_id, Subscription.id).where(
            Subscription.membership_id == membership_id,
            Subscription.product_id.in_(product_ids),
            Subscription.status.not_in(ENDED_STATUSES),
        ),
        BlockReason.PAYMENT_PENDING: own_purchases.join(PaymentAttempt).where(
            Purchase.product_id.in_(product_ids),
            PaymentAttempt.status == AttemptStatus.PENDING,
            PaymentAttempt.kind == PaymentKind.CARD,
        ),
    }
    blocks = {}
    for reason, statement in statements.items():
        for product_id, subject_id in await transaction.session.execute(statement):
            blocks[product_id] = PurchaseBlock(reason=reason, subject_id=subject_id)
    return blocks


async def get_purchasable_product(
    transaction: Transaction, membership: Membership, product_id: UUID
) -> Product:
    """The caller holds the membership lock. The product stays unchanged until the commit."""
    product = await transaction.session.get(
        Product,
        product_id,
        with_for_update={"read": True, "key_share": True},
        populate_existing=True,
    )
    if product is None or product.studio_id != membership.studio_id:
        raise NotFoundError("Product")
    if product.status is not ProductStatus.PUBLISHED:
        raise ConflictError("product_unavailable", f"Product {product_id} is not published")
    blocks = await find_purchase_blocks(transaction, membership.id, [product])
    if block := blocks.get(product_id):
        raise ConflictError(
            block.reason,
            f"Product {product_id} cannot be bought: {block.reason}",
            details={"subjectId": str(block.subject_id)},
        )
    return product
