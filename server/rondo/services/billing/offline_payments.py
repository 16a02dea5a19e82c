"""Cash and transfers that the coach records. The caller holds the membership lock."""

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.products import Product, ProductType
from rondo.models.purchases import PaymentKind, Purchase, PurchaseStatus
from rondo.models.studios import Membership
from rondo.services.billing.attempts import find_pending_attempt, insert_attempt, withdraw_attempt
from rondo.services.billing.outcomes import apply_payment_success
from rondo.services.billing.purchase_rows import insert_product_purchase


async def record_offline_sale(
    transaction: Transaction,
    membership: Membership,
    product: Product,
    kind: PaymentKind,
    amount_cents: int,
) -> Purchase:
    if product.type is ProductType.SUBSCRIPTION:
        raise ConflictError("wrong_product_type", "A subscription cannot be sold offline")
    purchase = await insert_product_purchase(transaction, membership, product, kind, amount_cents)
    await apply_payment_success(transaction, await insert_attempt(transaction, purchase, kind))
    return purchase


async def settle_purchase_offline(
    transaction: Transaction, purchase: Purchase, kind: PaymentKind
) -> None:
    """Pays an amount owed, or replaces a debit that the bank has not received."""
    if purchase.owed_since is None and purchase.status is not PurchaseStatus.PENDING:
        raise ConflictError("nothing_owed", "The purchase has no amount owed")
    pending_attempt = await find_pending_attempt(transaction, purchase)
    if pending_attempt is not None and not await withdraw_attempt(transaction, pending_attempt):
        raise ConflictError("payment_pending", "A payment of the purchase has no outcome yet")
    await apply_payment_success(transaction, await insert_attempt(transaction, purchase, kind))
