from typing import Any
from uuid import UUID

from sqlalchemy import Row, case, func, select, true

from rondo.context import Transaction
from rondo.errors import NotFoundError
from rondo.models.entitlements import Entitlement
from rondo.models.payment_methods import PaymentMethod
from rondo.models.purchases import (
    AttemptStatus,
    PaymentAttempt,
    PaymentKind,
    Purchase,
    PurchaseStatus,
)
from rondo.models.receipts import Receipt, ReceiptKind
from rondo.models.studios import Membership
from rondo.models.users import User
from rondo.schemas.base import Page
from rondo.schemas.purchases import PurchaseResponse
from rondo.services.access import Caller
from rondo.services.pagination import PageRequest, fetch_page
from rondo.services.shop.payment_methods import format_method_label

IS_ATTEMPT_PENDING = PaymentAttempt.status == AttemptStatus.PENDING
LATEST_ATTEMPT = (
    select(
        IS_ATTEMPT_PENDING.label("is_pending"),
        (IS_ATTEMPT_PENDING & (PaymentAttempt.kind == PaymentKind.CARD)).label("is_unknown"),
        PaymentAttempt.failure_reason,
    )
    .where(PaymentAttempt.purchase_id == Purchase.id)
    .order_by(IS_ATTEMPT_PENDING.desc(), PaymentAttempt.created_at.desc())
    .limit(1)
    .lateral()
)
LATEST_RECEIPT = (
    select(Receipt.id, Receipt.number)
    .where(Receipt.purchase_id == Purchase.id, Receipt.kind == ReceiptKind.RECEIPT)
    .order_by(Receipt.document_index.desc())
    .limit(1)
    .lateral()
)
SELECT_PURCHASES = (
    select(
        Purchase.id,
        Purchase.studio_id,
        Membership.client_id,
        User.name.label("client_name"),
        Purchase.product_id,
        Purchase.name.label("product_name"),
        Purchase.type.label("product_type"),
        Purchase.subscription_id,
        Purchase.amount_cents,
        case((Purchase.owed_since.is_(None), 0), else_=Purchase.amount_cents).label(
            "amount_owed_cents"
        ),
        Purchase.status,
        func.coalesce(LATEST_ATTEMPT.c.is_pending, False).label("is_payment_pending"),
        func.coalesce(LATEST_ATTEMPT.c.is_unknown, False).label("is_outcome_unknown"),
        case((Purchase.status == PurchaseStatus.FAILED, LATEST_ATTEMPT.c.failure_reason)).label(
            "failure_reason"
        ),
        Purchase.payment_kind,
        Purchase.payment_method_id,
        PaymentMethod.label,
        PaymentMethod.last4,
        Purchase.provider_tx_id,
        Entitlement.id.label("entitlement_id"),
        Purchase.credits,
        Entitlement.valid_from,
        Entitlement.valid_until,
        LATEST_RECEIPT.c.id.label("receipt_id"),
        LATEST_RECEIPT.c.number.label("receipt_number"),
        Purchase.created_at,
        Purchase.paid_at,
        Purchase.refunded_at,
    )
    .select_from(Purchase)
    .join(Membership, Membership.id == Purchase.membership_id)
    .join(User, User.id == Membership.client_id)
    .outerjoin(PaymentMethod, PaymentMethod.id == Purchase.payment_method_id)
    .outerjoin(Entitlement, Entitlement.purchase_id == Purchase.id)
    .outerjoin(LATEST_ATTEMPT, true())
    .outerjoin(LATEST_RECEIPT, true())
)


def build_purchase_response(row: Row[*tuple[Any, ...]]) -> PurchaseResponse:
    return PurchaseResponse.model_validate(
        {**row._asdict(), "payment_label": format_method_label(row.label, row.last4)}
    )


async def get_accessible_purchase(
    transaction: Transaction, caller: Caller, purchase_id: UUID
) -> Purchase:
    purchase = await transaction.session.get(Purchase, purchase_id)
    if purchase is None:
        raise NotFoundError("Resource")
    membership = await transaction.session.get_one(Membership, purchase.membership_id)
    caller.check_membership_access(membership)
    return purchase


async def get_purchase_response(transaction: Transaction, purchase_id: UUID) -> PurchaseResponse:
    result = await transaction.session.execute(SELECT_PURCHASES.where(Purchase.id == purchase_id))
    return build_purchase_response(result.one())


async def list_purchases(
    transaction: Transaction, membership_id: UUID, page: PageRequest, *, is_owed_only: bool = False
) -> Page[PurchaseResponse]:
    statement = SELECT_PURCHASES.where(Purchase.membership_id == membership_id)
    if is_owed_only:
        statement = statement.where(Purchase.owed_since.is_not(None))
    rows, next_cursor = await fetch_page(
        transaction,
        statement,
        page,
        sort_column=Purchase.created_at,
        id_column=Purchase.id,
        descending=True,
    )
    return Page(items=[build_purchase_response(row) for row in rows], next_cursor=next_cursor)
