from uuid import UUID

from sqlalchemy import select

from rondo.context import Context, Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.payment_methods import PaymentMethod
from rondo.models.products import Product, ProductType
from rondo.models.purchases import Purchase
from rondo.models.studios import Membership
from rondo.models.subscriptions import Subscription, SubscriptionStatus
from rondo.schemas.billing import PurchaseRequest, SubscriptionRequest
from rondo.services.access import Caller
from rondo.services.billing.attempts import (
    charge_card_or_raise,
    find_replayed_attempt,
    get_payment_kind,
    select_payment_method,
    start_payment,
)
from rondo.services.billing.purchase_rows import insert_period_purchase, insert_product_purchase
from rondo.services.billing.subscription_state import build_calendar, update_dates
from rondo.services.dates import get_studio_date
from rondo.services.locking import lock_active_membership
from rondo.services.shop.availability import get_purchasable_product


async def buy_product(
    context: Context,
    client: Caller,
    request: PurchaseRequest | SubscriptionRequest,
    idempotency_key: str | None,
) -> Purchase:
    """Buys a pack or single class, or starts a subscription and pays its first period.

    The returned row predates the card's outcome. Raises PaymentDeclinedError for a decline.
    """
    async with context.begin_transaction() as transaction:
        membership = await lock_buyer(transaction, client, request.product_id)
        if purchase := await find_replayed_purchase(
            transaction, membership, request.product_id, idempotency_key
        ):
            return purchase
        product = await get_purchasable_product(transaction, membership, request.product_id)
        check_offer(product, request)
        method = (
            await select_payment_method(context, transaction, membership, request.method_id)
            if product.price_cents > 0
            else None
        )
        purchase = await insert_first_purchase(transaction, membership, product, method)
        charge_request = await start_payment(transaction, purchase, method, idempotency_key)
    await charge_card_or_raise(context, charge_request)
    return purchase


async def lock_buyer(transaction: Transaction, client: Caller, product_id: UUID) -> Membership:
    studio_id = await transaction.session.scalar(
        select(Product.studio_id).where(Product.id == product_id)
    )
    access = client.studios.get(studio_id) if studio_id else None
    if access is None or access.membership_id is None:
        raise NotFoundError("Product")
    return await lock_active_membership(transaction, access.membership_id)


async def find_replayed_purchase(
    transaction: Transaction, membership: Membership, product_id: UUID, idempotency_key: str | None
) -> Purchase | None:
    attempt = await find_replayed_attempt(transaction, membership.id, idempotency_key)
    if attempt is None:
        return None
    purchase = await transaction.session.get_one(Purchase, attempt.purchase_id)
    if purchase.product_id != product_id:
        raise ConflictError("idempotency_key_reused", "Idempotency-Key names another purchase")
    return purchase


def check_offer(product: Product, request: PurchaseRequest | SubscriptionRequest) -> None:
    if (product.type is ProductType.SUBSCRIPTION) != isinstance(request, SubscriptionRequest):
        raise ConflictError("wrong_product_type", f"This route does not sell a {product.type}")
    if request.amount_cents not in (None, product.price_cents):
        raise ConflictError(
            "price_changed",
            f"amountCents is {request.amount_cents}, but the price is {product.price_cents}",
            details={"priceCents": product.price_cents},
        )


async def insert_first_purchase(
    transaction: Transaction, membership: Membership, product: Product, method: PaymentMethod | None
) -> Purchase:
    kind = get_payment_kind(method)
    if product.type is not ProductType.SUBSCRIPTION:
        return await insert_product_purchase(
            transaction, membership, product, kind, product.price_cents
        )
    subscription = Subscription(
        **product.copy_terms(),
        studio_id=membership.studio_id,
        membership_id=membership.id,
        product_id=product.id,
        payment_method_id=method.id if method else None,
        status=SubscriptionStatus.PENDING,
        start_date=await get_studio_date(transaction, membership.studio_id),
        billed_period_count=1,
        created_at=transaction.now,
    )
    update_dates(subscription, build_calendar(subscription, []))
    await transaction.insert_row(subscription)
    return await insert_period_purchase(transaction, subscription, kind)
