from uuid import UUID

from sqlalchemy import func, select

from rondo.context import Context, Transaction
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.entitlements import Entitlement
from rondo.models.events import Event
from rondo.models.purchases import Purchase
from rondo.schemas.back_office import PurchaseOptionsResponse, RefundPreview
from rondo.services.access import Caller
from rondo.services.back_office.refunds import find_refund, is_uncollected, list_refund_methods
from rondo.services.back_office.withdrawals import find_withdrawal, find_withdrawal_deadline
from rondo.services.billing.grants import find_purchase_entitlement
from rondo.services.billing.outcomes import find_live_subscription
from rondo.services.shop.purchases import get_accessible_purchase


async def build_purchase_options(
    context: Context, transaction: Transaction, caller: Caller, purchase_id: UUID
) -> PurchaseOptionsResponse:
    purchase = await get_accessible_purchase(transaction, caller, purchase_id)
    withdrawal = await find_withdrawal(transaction, purchase_id)
    refund = await find_refund(transaction, purchase_id)
    may_withdraw = not caller.is_coach and withdrawal is None
    may_refund = caller.is_coach and refund is None
    return PurchaseOptionsResponse(
        withdraw_by=await find_withdrawal_deadline(transaction, purchase) if may_withdraw else None,
        withdrawal_status=withdrawal.status if withdrawal else None,
        withdrawal_requested_at=withdrawal.requested_at if withdrawal else None,
        can_settle=caller.is_coach and is_uncollected(purchase),
        refund=await preview_refund(context, transaction, purchase) if may_refund else None,
        is_refund_pending=refund is not None and refund.retry_at is not None,
    )


async def preview_refund(
    context: Context, transaction: Transaction, purchase: Purchase
) -> RefundPreview | None:
    methods = list_refund_methods(context, purchase)
    if not methods:
        return None
    entitlement = await find_purchase_entitlement(transaction, purchase)
    upcoming_booking_count = await transaction.session.scalar(
        select(func.count())
        .select_from(Booking)
        .join(Event)
        .join(Entitlement)
        .where(
            Entitlement.purchase_id == purchase.id,
            Booking.status != BookingStatus.CANCELLED,
            Event.start_at > transaction.now,
        )
    )
    return RefundPreview(
        methods=methods,
        unused_credits=entitlement.credits_total - entitlement.credits_used
        if entitlement and entitlement.credits_total is not None
        else None,
        upcoming_booking_count=upcoming_booking_count or 0,
        can_end_subscription=await find_live_subscription(transaction, purchase) is not None,
    )
