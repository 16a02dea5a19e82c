"""Money that the coach takes in person or by transfer."""

from uuid import UUID

from rondo.context import Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.client_actions import ClientActionKind
from rondo.models.products import Product, ProductStatus
from rondo.models.purchases import PaymentKind
from rondo.schemas.back_office import DeskSaleRequest, SettlementRequest
from rondo.services.access import Caller
from rondo.services.back_office.audit_log import log_purchase_action
from rondo.services.billing.offline_payments import record_offline_sale, settle_purchase_offline
from rondo.services.clients.actions import find_replayed_action
from rondo.services.clients.directory import get_active_membership
from rondo.services.locking import lock_active_membership, lock_membership
from rondo.services.shop.purchases import get_accessible_purchase


async def record_desk_sale(
    transaction: Transaction,
    coach: Caller,
    client_id: UUID,
    request: DeskSaleRequest,
    idempotency_key: str | None,
) -> UUID:
    """Returns the purchase's id."""
    membership = await get_active_membership(
        transaction, coach.get_studio(None).studio_id, client_id
    )
    await lock_active_membership(transaction, membership.id)
    if action := await find_replayed_action(transaction, membership.id, idempotency_key):
        if action.purchase_id is None:
            raise ConflictError("idempotency_key_reused", "Idempotency-Key names another action")
        return action.purchase_id
    product = await transaction.session.get(
        Product, request.product_id, with_for_update={"read": True, "key_share": True}
    )
    if (
        product is None
        or product.studio_id != membership.studio_id
        or product.status is not ProductStatus.PUBLISHED
    ):
        raise NotFoundError("Product")
    kind = PaymentKind(request.payment_kind) if request.amount_cents else PaymentKind.FREE
    purchase = await record_offline_sale(
        transaction, membership, product, kind, request.amount_cents
    )
    await log_purchase_action(
        transaction,
        purchase,
        ClientActionKind.SALE_RECORDED,
        actor_id=coach.user_id,
        reason=request.reason,
        idempotency_key=idempotency_key,
    )
    return purchase.id


async def settle_amount_owed(
    transaction: Transaction,
    coach: Caller,
    purchase_id: UUID,
    request: SettlementRequest,
    idempotency_key: str | None,
) -> None:
    purchase = await get_accessible_purchase(transaction, coach, purchase_id)
    await lock_membership(transaction, purchase.membership_id)
    if await find_replayed_action(transaction, purchase.membership_id, idempotency_key):
        return
    await transaction.session.refresh(purchase)
    await settle_purchase_offline(transaction, purchase, PaymentKind(request.payment_kind))
    await log_purchase_action(
        transaction,
        purchase,
        ClientActionKind.DEBT_SETTLED,
        actor_id=coach.user_id,
        reason=request.reason,
        idempotency_key=idempotency_key,
    )
