from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.models.payment_methods import PaymentMethod, PaymentMethodKind
from rondo.models.subscriptions import ENDED_STATUSES, Subscription
from rondo.schemas.payment_methods import PaymentMethodResponse
from rondo.services.dates import get_studio_date
from rondo.services.sepa.creditors import is_sepa_offered
from rondo.services.shop.payment_methods import (
    is_method_chargeable,
    is_method_expired,
)


async def list_live_subscriptions(
    transaction: Transaction, method_ids: Sequence[UUID]
) -> list[Subscription]:
    """The live subscriptions, in any studio, that one of `method_ids` pays."""
    statement = (
        select(Subscription)
        .where(
            Subscription.payment_method_id.in_(method_ids),
            Subscription.status.not_in(ENDED_STATUSES),
        )
        .order_by(Subscription.name)
    )
    return list(await transaction.session.scalars(statement))


async def build_method_responses(
    transaction: Transaction, studio_id: UUID, methods: Sequence[PaymentMethod]
) -> list[PaymentMethodResponse]:
    today = await get_studio_date(transaction, studio_id)
    subscriptions = await list_live_subscriptions(transaction, [method.id for method in methods])
    return [
        PaymentMethodResponse(
            id=method.id,
            user_id=method.user_id,
            kind=method.kind,
            label=method.label,
            last4=method.last4,
            exp_month=method.exp_month,
            exp_year=method.exp_year,
            is_default=method.is_default,
            is_expired=is_method_expired(method, today),
            is_disabled=method.disabled_at is not None,
            is_chargeable=is_method_chargeable(method, today),
            subscription_names=[
                subscription.name
                for subscription in subscriptions
                if subscription.payment_method_id == method.id
            ],
        )
        for method in methods
    ]


async def list_offered_kinds(
    transaction: Transaction, studio_id: UUID, *, has_card_processor: bool
) -> list[PaymentMethodKind]:
    is_offered = {
        PaymentMethodKind.CARD: has_card_processor,
        PaymentMethodKind.SEPA: await is_sepa_offered(transaction, studio_id),
    }
    return [kind for kind in PaymentMethodKind if is_offered[kind]]
