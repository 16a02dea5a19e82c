"""Reads a client's entitlements as they stand today."""

from uuid import UUID

from sqlalchemy import or_, select

from rondo.context import Transaction
from rondo.errors import NotFoundError
from rondo.models.client_actions import ClientAction, ClientActionKind
from rondo.models.entitlements import Entitlement
from rondo.models.events import Category
from rondo.models.purchases import Purchase
from rondo.models.studios import Membership
from rondo.models.subscriptions import ENDED_STATUSES, Subscription
from rondo.schemas.base import Page
from rondo.schemas.bookings import BookingScope
from rondo.schemas.entitlements import (
    CreditChangeResponse,
    EntitlementDetailResponse,
    EntitlementResponse,
    EntitlementScope,
)
from rondo.services.access import Caller
from rondo.services.bookings.history import list_entitlement_bookings
from rondo.services.bookings.usability import (
    SELECT_ENTITLEMENT_STATES,
    build_day_parameters,
    build_entitlement_response,
)
from rondo.services.dates import get_local_date
from rondo.services.pagination import PageRequest, fetch_page

CREDIT_CHANGE_KINDS = (
    ClientActionKind.CREDITS_IMPORTED,
    ClientActionKind.CREDITS_ADJUSTED,
    ClientActionKind.VALIDITY_EXTENDED,
    ClientActionKind.PURCHASE_REFUNDED,
)


async def list_entitlements(
    transaction: Transaction,
    membership_id: UUID,
    timezone: str,
    scope: EntitlementScope,
    page: PageRequest,
) -> Page[EntitlementResponse]:
    today = get_local_date(transaction.now, timezone)
    statement = SELECT_ENTITLEMENT_STATES.where(Entitlement.membership_id == membership_id)
    if scope is EntitlementScope.CURRENT:
        is_current_period = Subscription.status.not_in(ENDED_STATUSES) & (
            Entitlement.valid_from <= today
        )
        is_pack_with_credits = Entitlement.subscription_id.is_(None) & (
            Entitlement.credits_total.is_distinct_from(Entitlement.credits_used)
        )
        statement = statement.where(
            Entitlement.valid_until >= today,
            or_(is_current_period, is_pack_with_credits),
            or_(Entitlement.revoked_at.is_(None), Purchase.owed_since.is_not(None)),
        )
    states, next_cursor = await fetch_page(
        transaction,
        statement.params(build_day_parameters(today, timezone)),
        page,
        sort_column=Entitlement.created_at,
        id_column=Entitlement.id,
        descending=True,
    )
    items = [build_entitlement_response(state, today) for state in states]
    return Page(items=items, next_cursor=next_cursor)


async def get_entitlement_detail(
    transaction: Transaction, caller: Caller, entitlement_id: UUID
) -> EntitlementDetailResponse:
    session = transaction.session
    membership = await session.scalar(
        select(Membership).join(Entitlement).where(Entitlement.id == entitlement_id)
    )
    if membership is None:
        raise NotFoundError("Entitlement")
    caller.check_membership_access(membership)
    timezone = caller.get_studio(membership.studio_id).timezone
    today = get_local_date(transaction.now, timezone)
    states = await session.execute(
        SELECT_ENTITLEMENT_STATES.where(Entitlement.id == entitlement_id),
        build_day_parameters(today, timezone),
    )
    entitlement = build_entitlement_response(states.one(), today)
    category_names = await session.scalars(
        select(Category.name)
        .where(Category.id.in_(entitlement.category_ids))
        .order_by(Category.order)
    )
    changes = await session.scalars(
        select(ClientAction)
        .where(
            ClientAction.entitlement_id == entitlement_id,
            ClientAction.kind.in_(CREDIT_CHANGE_KINDS),
        )
        .order_by(ClientAction.created_at.desc())
    )
    return EntitlementDetailResponse(
        **dict(entitlement),
        category_names=list(category_names),
        upcoming_bookings=await list_entitlement_bookings(
            transaction, entitlement_id, BookingScope.UPCOMING
        ),
        past_bookings=await list_entitlement_bookings(
            transaction, entitlement_id, BookingScope.PAST
        ),
        changes=[CreditChangeResponse.model_validate(change) for change in changes],
    )
