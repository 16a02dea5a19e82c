from rondo.context import Transaction
from rondo.models.products import Product
from rondo.models.purchases import PaymentKind, Purchase, PurchaseStatus
from rondo.models.studios import Membership
from rondo.models.subscriptions import Subscription


async def insert_product_purchase(
    transaction: Transaction,
    membership: Membership,
    product: Product,
    kind: PaymentKind,
    amount_cents: int,
) -> Purchase:
    return await transaction.insert_row(
        Purchase(
            **product.copy_terms(),
            studio_id=membership.studio_id,
            membership_id=membership.id,
            product_id=product.id,
            amount_cents=amount_cents,
            status=PurchaseStatus.PENDING,
            payment_kind=kind,
            created_at=transaction.now,
        )
    )


async def insert_period_purchase(
    transaction: Transaction, subscription: Subscription, kind: PaymentKind
) -> Purchase:
    """Bills the latest period that `billed_period_count` includes."""
    return await transaction.insert_row(
        Purchase(
            **subscription.copy_terms(),
            studio_id=subscription.studio_id,
            membership_id=subscription.membership_id,
            product_id=subscription.product_id,
            subscription_id=subscription.id,
            period_index=subscription.billed_period_count - 1,
            amount_cents=subscription.price_cents,
            status=PurchaseStatus.PENDING,
            payment_kind=kind,
            created_at=transaction.now,
        )
    )
