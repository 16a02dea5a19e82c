"""Reads the log of what the coach did on a client's page."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from rondo.context import Transaction
from rondo.models.client_actions import ClientAction
from rondo.models.entitlements import Entitlement
from rondo.models.purchases import Purchase
from rondo.models.subscriptions import Subscription
from rondo.models.users import User
from rondo.schemas.base import Page
from rondo.schemas.clients import ClientActionResponse
from rondo.services.pagination import PageRequest, fetch_page

SELECT_ACTIONS: Select[*tuple[Any, ...]] = (
    select(
        *ClientAction.__table__.columns,
        User.name.label("actor_name"),
        func.coalesce(Entitlement.name, Purchase.name, Subscription.name).label("subject_name"),
    )
    .join_from(ClientAction, User, User.id == ClientAction.actor_id)
    .outerjoin(Entitlement, Entitlement.id == ClientAction.entitlement_id)
    .outerjoin(Purchase, Purchase.id == ClientAction.purchase_id)
    .outerjoin(Subscription, Subscription.id == ClientAction.subscription_id)
)


async def find_replayed_action(
    transaction: Transaction, membership_id: UUID, idempotency_key: str | None
) -> ClientAction | None:
    """The caller holds the membership lock, so a concurrent replay waits for the original."""
    if idempotency_key is None:
        return None
    return await transaction.session.scalar(
        select(ClientAction).where(
            ClientAction.membership_id == membership_id,
            ClientAction.idempotency_key == idempotency_key,
        )
    )


async def get_action_response(transaction: Transaction, action_id: UUID) -> ClientActionResponse:
    result = await transaction.session.execute(SELECT_ACTIONS.where(ClientAction.id == action_id))
    return ClientActionResponse.model_validate(result.one())


async def list_actions(
    transaction: Transaction, membership_id: UUID, page: PageRequest
) -> Page[ClientActionResponse]:
    rows, next_cursor = await fetch_page(
        transaction,
        SELECT_ACTIONS.where(ClientAction.membership_id == membership_id),
        page,
        sort_column=ClientAction.created_at,
        id_column=ClientAction.id,
        descending=True,
    )
    items = [ClientActionResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
