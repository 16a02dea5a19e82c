from uuid import UUID

from sqlalchemy import or_, select

from rondo.context import Context, Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.payment_methods import PaymentMethod
from rondo.models.products import Product, ProductStatus, ProductType
from rondo.models.purchases import PaymentKind, Purchase, PurchaseStatus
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
from rondo.services.billing.due_dates import get_studio_today
from rondo.services.billing.purchase_rows import insert_period_purchase, insert_product_purchase
from rondo.services.billing.subscription_state import IS_LIVE, build_calendar, update_dates
from rondo.services.locking import lock_membership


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
        product = await load_product(transaction, request.product_id)
        membership = await lock_buyer(transaction, client, product)
        if purchase := await find_replayed_purchase(
            transaction, membership, product, idempotency_key
        ):
            return purchase
        check_offer(product, request)
        await check_buyer(transaction, membership, product)
        method = (
            await select_payment_method(context, transaction, membership, request.method_id)
            if product.price_cents > 0
            else None
        )
        purchase = await insert_first_purchase(transaction, membership, product, method)
        charge_request = await start_payment(transaction, purchase, method, idempotency_key)
    await charge_card_or_raise(context, charge_request)
    return purchase


async def load_product(transaction: Transaction, product_id: UUID) -> Product:
    """FOR KEY SHARE keeps the product from being deleted before its purchase is committed."""
    product = await transaction.session.get(
        Product, product_id, with_for_update={"read": True, "key_share": True}
    )
    if product is None:
        raise NotFoundError("Product")
    return product


async def lock_buyer(transaction: Transaction, client: Caller, product: Product) -> Membership:
    access = client.studios.get(product.studio_id)
    if access is None or access.membership_id is None:
        raise NotFoundError("Product")
    membership = await lock_membership(transaction, access.membership_id)
    if membership.ended_at is not None:
        raise NotFoundError("Product")
    return membership


async def find_replayed_purchase(
    transaction: Transaction, membership: Membership, product: Product, idempotency_key: str | None
) -> Purchase | None:
    attempt = await find_replayed_attempt(transaction, membership.id, idempotency_key)
    if attempt is None:
        return None
    purchase = await transaction.session.get_one(Purchase, attempt.purchase_id)
    if purchase.product_id != product.id:
        raise ConflictError("idempotency_key_reused", "Idempotency-Key names another purchase")
    return purchase


def check_offer(product: Product, request: PurchaseRequest | SubscriptionRequest) -> None:
    if product.status is not ProductStatus.PUBLISHED:
        raise NotFoundError("Product")
    if (product.type is ProductType.SUBSCRIPTION) != isinstance(request, SubscriptionRequest):
        raise ConflictError("wrong_product_type", f"This route does not sell a {product.type}")
    if request.amount_cents not in (None, product.price_cents):
        raise ConflictError(
            "price_changed",
            f"amountCents is {request.amount_cents}, but the price is {product.price_cents}",
            details={"priceCents": product.price_cents},
        )


async def check_buyer(transaction: Transaction, membership: Membership, product: Product) -> None:
    session = transaction.session
    earlier_purchase_ids = select(Purchase.id).where(
        Purchase.membership_id == membership.id, Purchase.product_id == product.id
    )
    if unknown_purchase_id := await session.scalar(
        earlier_purchase_ids.where(
            Purchase.status == PurchaseStatus.PENDING, Purchase.payment_kind == PaymentKind.CARD
        )
    ):
        raise ConflictError(
            "payment_pending",
            "An earlier charge for the product has no outcome yet",
            details={"purchaseId": str(unknown_purchase_id)},
        )
    if product.type is ProductType.SUBSCRIPTION and await session.scalar(
        select(Subscription.id).where(
            Subscription.membership_id == membership.id,
            Subscription.product_id == product.id,
            IS_LIVE,
        )
    ):
        raise ConflictError("already_subscribed", "The client has a live subscription to it")
    if product.once_per_client and await session.scalar(
        earlier_purchase_ids.where(
            or_(Purchase.status != PurchaseStatus.FAILED, Purchase.owed_since.is_not(None))
        )
    ):
        raise ConflictError("already_purchased", "The product is limited to one purchase")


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
        start_date=await get_studio_today(transaction, membership.studio_id),
        billed_period_count=1,
        created_at=transaction.now,
    )
    update_dates(subscription, build_calendar(subscription, []))
    await transaction.insert_row(subscription)
    return await insert_period_purchase(transaction, subscription, kind)
