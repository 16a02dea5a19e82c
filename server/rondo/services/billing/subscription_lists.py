from collections import defaultdict
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select, true

from rondo.context import Transaction
from rondo.models.payment_methods import PaymentMethod
from rondo.models.purchases import Purchase
from rondo.models.studios import Membership, Studio
from rondo.models.subscriptions import ENDED_STATUSES, Subscription, SubscriptionPause
from rondo.models.users import User
from rondo.schemas.subscriptions import PauseResponse, SubscriptionMethod, SubscriptionResponse
from rondo.services.billing.subscription_state import HAS_UNBILLED_PERIOD, IS_LIVE
from rondo.services.dates import get_local_date
from rondo.services.shop.payment_methods import is_method_chargeable

# Live subscriptions come first, so the limit drops only the oldest ended ones.
MAX_SUBSCRIPTION_COUNT = 100

OWED_PERIODS = (
    select(
        func.coalesce(func.sum(Purchase.amount_cents), 0).label("amount_owed_cents"),
        func.min(Purchase.next_retry_on).label("next_retry_on"),
    )
    .where(Purchase.subscription_id == Subscription.id, Purchase.owed_since.is_not(None))
    .lateral()
)
SELECT_SUBSCRIPTIONS = (
    select(
        *Subscription.__table__.columns,
        *OWED_PERIODS.c,
        (IS_LIVE & HAS_UNBILLED_PERIOD).label("has_next_payment"),
        Membership.client_id,
        User.name.label("client_name"),
        Studio.timezone,
        PaymentMethod,
    )
    .select_from(Subscription)
    .join(Membership, Membership.id == Subscription.membership_id)
    .join(User, User.id == Membership.client_id)
    .join(Studio, Studio.id == Subscription.studio_id)
    .outerjoin(PaymentMethod, PaymentMethod.id == Subscription.payment_method_id)
    .join(OWED_PERIODS, true())
    .order_by(IS_LIVE.desc(), Subscription.created_at.desc(), Subscription.id)
    .limit(MAX_SUBSCRIPTION_COUNT)
)


async def list_subscription_responses(
    transaction: Transaction, condition: ColumnElement[bool]
) -> list[SubscriptionResponse]:
    session = transaction.session
    rows = (await session.execute(SELECT_SUBSCRIPTIONS.where(condition))).all()
    pauses: defaultdict[UUID, list[SubscriptionPause]] = defaultdict(list)
    for pause in await session.scalars(
        select(SubscriptionPause)
        .where(SubscriptionPause.subscription_id.in_([row.id for row in rows]))
        .order_by(SubscriptionPause.first_day)
    ):
        pauses[pause.subscription_id].append(pause)
    return [
        build_subscription_response(
            row, pauses[row.id], get_local_date(transaction.now, row.timezone)
        )
        for row in rows
    ]


def build_subscription_response(
    row: Row[*tuple[Any, ...]], pauses: list[SubscriptionPause], today: date
) -> SubscriptionResponse:
    is_live = row.status not in ENDED_STATUSES
    return SubscriptionResponse(
        **row._asdict(),
        payment_method=build_method_summary(row.PaymentMethod, today),
        is_in_commitment=is_live
        and row.min_commitment_periods > 0
        and today < row.commitment_ends_at,
        pauses=[
            PauseResponse(
                id=pause.id,
                first_day=pause.first_day,
                last_day=pause.last_day,
                has_started=pause.first_day <= today,
            )
            for pause in pauses
            if is_live and pause.last_day >= today
        ],
    )


def build_method_summary(method: PaymentMethod | None, today: date) -> SubscriptionMethod | None:
    if method is None or method.removed_at is not None:
        return None
    return SubscriptionMethod(
        id=method.id,
        kind=method.kind,
        label=method.label,
        last4=method.last4,
        is_chargeable=is_method_chargeable(method, today),
    )
