from uuid import UUID

from rondo.context import Transaction
from rondo.errors import NotFoundError
from rondo.models.products import Product, ProductStatus
from rondo.schemas.billing import CheckoutQuote, ScheduledPayment
from rondo.services.access import Caller
from rondo.services.billing.periods import BillingCalendar
from rondo.services.dates import get_local_date


async def build_checkout_quote(
    transaction: Transaction, caller: Caller, product_id: UUID
) -> CheckoutQuote:
    product = await transaction.session.get(Product, product_id)
    if (
        product is None
        or product.studio_id not in caller.studios
        or product.status is not ProductStatus.PUBLISHED
    ):
        raise NotFoundError("Product")
    later_payments = []
    commitment_ends_at = None
    if product.billing_period is not None:
        today = get_local_date(transaction.now, caller.studios[product.studio_id].timezone)
        calendar = BillingCalendar(today, product.billing_period)
        later_payments = [
            ScheduledPayment(
                due_on=calendar.get_billing_date(period_index), amount_cents=product.price_cents
            )
            for period_index in range(1, max(product.min_commitment_periods, 2))
        ]
        if product.min_commitment_periods > 0:
            commitment_ends_at = calendar.get_billing_date(product.min_commitment_periods)
    return CheckoutQuote(
        product_id=product.id,
        due_today_cents=product.price_cents,
        billing_period=product.billing_period,
        later_payments=later_payments,
        commitment_ends_at=commitment_ends_at,
        minimum_total_cents=product.price_cents * max(product.min_commitment_periods, 1),
        cancel_notice_days=product.cancel_notice_days,
    )
