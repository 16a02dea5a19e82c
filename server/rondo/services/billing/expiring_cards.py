"""Tells a subscriber, once per card, that the card is in its last month."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select, tuple_

from rondo.context import Context, Transaction
from rondo.models.payment_methods import PaymentMethod
from rondo.models.subscriptions import Subscription
from rondo.services.billing.notices import notify_client
from rondo.services.billing.subscription_state import (
    HAS_UNBILLED_PERIOD,
    IS_LIVE,
    find_subscription_membership_id,
)
from rondo.services.locking import lock_membership
from rondo.services.shop.payment_methods import format_method_label


def select_expiring_cards(now: datetime) -> Select[Subscription, PaymentMethod]:
    return (
        select(Subscription, PaymentMethod)
        .join(PaymentMethod, PaymentMethod.id == Subscription.payment_method_id)
        .where(
            IS_LIVE,
            HAS_UNBILLED_PERIOD,
            Subscription.expiry_notice_method_id.is_distinct_from(PaymentMethod.id),
            tuple_(PaymentMethod.exp_year, PaymentMethod.exp_month) <= (now.year, now.month),
        )
    )


async def find_expiring_card_subscription_ids(transaction: Transaction) -> list[UUID]:
    statement = select_expiring_cards(transaction.now).with_only_columns(Subscription.id)
    return list(await transaction.session.scalars(statement))


async def announce_expiring_card(context: Context, subscription_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        membership_id = await find_subscription_membership_id(transaction, subscription_id)
        if membership_id is None:
            return
        await lock_membership(transaction, membership_id)
        rows = await transaction.session.execute(
            select_expiring_cards(transaction.now).where(Subscription.id == subscription_id)
        )
        for subscription, card in rows:
            subscription.expiry_notice_method_id = card.id
            values = {
                "card": format_method_label(card.label, card.last4),
                "expiry": f"{card.exp_month:02}/{card.exp_year}",
            }
            await notify_client(
                transaction, subscription, "card_expiring", values, is_email_required=True
            )
