from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, func, select

from rondo.context import Transaction
from rondo.models.base import Entity
from rondo.models.bookings import Booking, BookingStatus
from rondo.models.entitlements import Entitlement
from rondo.models.events import Event, EventStatus
from rondo.models.payment_methods import PaymentMethod
from rondo.models.purchases import Purchase, PurchaseStatus
from rondo.models.studios import Membership, Studio
from rondo.models.subscriptions import ENDED_STATUSES, Subscription
from rondo.schemas.users import DeletionPreviewResponse
from rondo.services.access import Caller


def count_rows(model: type[Entity], *conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count(model.id)).where(*conditions).scalar_subquery()


def sum_values(
    value: SQLColumnExpression[int | None], *conditions: ColumnElement[bool]
) -> ScalarSelect[int | None]:
    return select(func.coalesce(func.sum(value), 0)).where(*conditions).scalar_subquery()


async def preview_deletion(transaction: Transaction, caller: Caller) -> DeletionPreviewResponse:
    is_affected = Membership.ended_at.is_(None) & (
        Membership.studio_id.in_(caller.studios)
        if caller.is_coach
        else Membership.client_id == caller.user_id
    )
    is_future_event = (Event.start_at > transaction.now) & (Event.status == EventStatus.SCHEDULED)
    is_affected_purchase = is_affected & (Purchase.membership_id == Membership.id)
    owned_studio_ids = list(caller.studios) if caller.is_coach else []
    figures: dict[str, SQLColumnExpression[int | None]] = {
        "client_count": count_rows(
            Membership, is_affected, Membership.studio_id.in_(owned_studio_ids)
        ),
        "future_event_count": count_rows(
            Event, is_future_event, Event.studio_id.in_(owned_studio_ids)
        ),
        "future_booking_count": count_rows(
            Booking,
            is_affected,
            is_future_event,
            Booking.membership_id == Membership.id,
            Booking.event_id == Event.id,
            Booking.status != BookingStatus.CANCELLED,
        ),
        "subscription_count": count_rows(
            Subscription,
            is_affected,
            Subscription.membership_id == Membership.id,
            Subscription.status.not_in(ENDED_STATUSES),
        ),
        "unused_credit_count": sum_values(
            Entitlement.credits_total - Entitlement.credits_used,
            is_affected,
            Entitlement.membership_id == Membership.id,
            Membership.studio_id == Studio.id,
            Entitlement.subscription_id.is_(None),
            Entitlement.revoked_at.is_(None),
            Entitlement.valid_until >= func.date(func.timezone(Studio.timezone, transaction.now)),
        ),
        "payment_method_count": count_rows(
            PaymentMethod,
            PaymentMethod.user_id == caller.user_id,
            PaymentMethod.removed_at.is_(None),
        ),
        "pending_payment_cents": sum_values(
            Purchase.amount_cents,
            is_affected_purchase,
            Purchase.status == PurchaseStatus.PENDING,
            Purchase.owed_since.is_(None),
        ),
        "owed_cents": sum_values(
            Purchase.amount_cents, is_affected_purchase, Purchase.owed_since.is_not(None)
        ),
    }
    statement = select().add_columns(*(figure.label(name) for name, figure in figures.items()))
    result = await transaction.session.execute(statement)
    return DeletionPreviewResponse.model_validate(result.one())
