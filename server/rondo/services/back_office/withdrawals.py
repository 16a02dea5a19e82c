from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import exists, select

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.client_actions import ClientActionKind
from rondo.models.purchases import PaymentAttempt, PaymentKind, Purchase, PurchaseStatus
from rondo.models.refunds import Withdrawal, WithdrawalStatus
from rondo.models.studios import Studio
from rondo.services.access import Caller
from rondo.services.back_office.audit_log import log_purchase_action
from rondo.services.back_office.refunds import find_refund, is_uncollected
from rondo.services.billing.notices import notify_client, notify_coach
from rondo.services.dates import get_local_date
from rondo.services.locking import lock_membership
from rondo.services.notifications.messages import MessageValue, Money
from rondo.services.shop.purchases import get_accessible_purchase

WITHDRAWAL_PERIOD = timedelta(days=14)


async def find_withdrawal(transaction: Transaction, purchase_id: UUID) -> Withdrawal | None:
    return await transaction.session.scalar(
        select(Withdrawal).where(Withdrawal.purchase_id == purchase_id)
    )


async def find_withdrawal_deadline(transaction: Transaction, purchase: Purchase) -> date | None:
    """None after the period, and for a renewal, a desk sale, a free product or a closed studio."""
    studio = await transaction.session.get_one(Studio, purchase.studio_id)
    if studio.closed_at is not None:
        return None
    deadline = get_local_date(purchase.created_at, studio.timezone) + WITHDRAWAL_PERIOD
    is_granted = purchase.status is PurchaseStatus.PAID or is_uncollected(purchase)
    if (
        not is_granted
        or purchase.period_index
        or get_local_date(transaction.now, studio.timezone) > deadline
    ):
        return None
    is_bought_in_app = exists().where(
        PaymentAttempt.purchase_id == purchase.id,
        PaymentAttempt.kind.in_([PaymentKind.CARD, PaymentKind.SEPA]),
    )
    if not await transaction.session.scalar(select(is_bought_in_app)):
        return None
    return None if await find_refund(transaction, purchase.id) else deadline


async def request_withdrawal(transaction: Transaction, client: Caller, purchase_id: UUID) -> None:
    purchase = await get_accessible_purchase(transaction, client, purchase_id)
    await lock_membership(transaction, purchase.membership_id)
    await transaction.session.refresh(purchase)
    if await find_withdrawal(transaction, purchase_id):
        return
    if await find_withdrawal_deadline(transaction, purchase) is None:
        raise ConflictError("withdrawal_unavailable", "The purchase cannot be withdrawn from")
    transaction.session.add(
        Withdrawal(
            studio_id=purchase.studio_id,
            purchase_id=purchase_id,
            status=WithdrawalStatus.OPEN,
            requested_at=transaction.now,
        )
    )
    values: dict[str, MessageValue] = {
        "amount": Money(purchase.amount_cents),
        "time": transaction.now,
    }
    await notify_client(
        transaction, purchase, "withdrawal_received", values, is_email_required=True
    )
    await notify_coach(transaction, purchase, "withdrawal_requested", values)


async def decline_withdrawal(
    transaction: Transaction, coach: Caller, purchase_id: UUID, reason: str
) -> None:
    purchase = await get_accessible_purchase(transaction, coach, purchase_id)
    await lock_membership(transaction, purchase.membership_id)
    withdrawal = await find_withdrawal(transaction, purchase_id)
    if withdrawal is None or withdrawal.status is WithdrawalStatus.REFUNDED:
        raise ConflictError("withdrawal_not_open", "The purchase has no open withdrawal")
    if withdrawal.status is WithdrawalStatus.DECLINED:
        return
    withdrawal.status = WithdrawalStatus.DECLINED
    await log_purchase_action(
        transaction,
        purchase,
        ClientActionKind.WITHDRAWAL_DECLINED,
        actor_id=coach.user_id,
        reason=reason,
    )
    await notify_client(
        transaction, purchase, "withdrawal_declined", {"reason": reason}, is_email_required=True
    )
