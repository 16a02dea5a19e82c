"""The coach's changes to a client's credits. Each is logged, and the client is notified."""

from datetime import date, timedelta
from uuid import UUID

from rondo.context import Transaction
from rondo.errors import ConflictError, InvalidFieldError, NotFoundError
from rondo.models.client_actions import ClientAction, ClientActionKind
from rondo.models.entitlements import Entitlement
from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.models.studios import Membership
from rondo.models.users import User
from rondo.schemas.clients import (
    MAX_VALIDITY_DAYS,
    CreditAdjustmentRequest,
    CreditGrantRequest,
    ValidityExtensionRequest,
)
from rondo.services.access import Caller
from rondo.services.clients.actions import find_replayed_action
from rondo.services.clients.directory import get_active_membership
from rondo.services.dates import get_local_date
from rondo.services.locking import lock_active_membership
from rondo.services.notifications.messages import render_message
from rondo.services.notifications.outbox import notify_users


def get_today(transaction: Transaction, coach: Caller) -> date:
    return get_local_date(transaction.now, coach.get_studio(None).timezone)


def check_expiry_date(valid_until: date, today: date) -> None:
    if valid_until < today:
        raise InvalidFieldError("validUntil", "expiry_in_past", f"validUntil is before {today}")
    if valid_until > today + timedelta(days=MAX_VALIDITY_DAYS):
        message = f"validUntil is more than {MAX_VALIDITY_DAYS} days after {today}"
        raise InvalidFieldError("validUntil", "expiry_too_far", message)


def check_not_revoked(entitlement: Entitlement) -> None:
    if entitlement.revoked_at is not None:
        raise ConflictError("balance_revoked", "The entitlement is revoked")


async def lock_entitlement(
    transaction: Transaction, coach: Caller, entitlement_id: UUID
) -> tuple[Entitlement, Membership]:
    entitlement = await transaction.session.get(Entitlement, entitlement_id)
    if entitlement is None:
        raise NotFoundError("Entitlement")
    membership = await transaction.session.get(Membership, entitlement.membership_id)
    if membership is None or membership.studio_id not in coach.studios:
        raise NotFoundError("Entitlement")
    await lock_active_membership(transaction, membership.id)
    entitlement = await transaction.session.get(Entitlement, entitlement_id, populate_existing=True)
    if entitlement is None:
        raise NotFoundError("Entitlement")
    return entitlement, membership


async def record_change(
    transaction: Transaction,
    coach: Caller,
    membership: Membership,
    entitlement: Entitlement,
    *,
    reason: str,
    idempotency_key: str | None,
    credits_delta: int | None = None,
) -> ClientAction:
    """Logs the change and notifies the client. No `credits_delta` means an extension."""
    if credits_delta is None:
        kind, message_key = ClientActionKind.VALIDITY_EXTENDED, "validity_extended"
    else:
        kind = ClientActionKind.CREDITS_ADJUSTED
        message_key = "credits_added" if credits_delta > 0 else "credits_removed"
    await notify_users(
        transaction,
        [membership.client_id],
        studio_id=membership.studio_id,
        topic=NotificationTopic.CREDITS,
        message_key=message_key,
        values={
            "count": abs(credits_delta or 0),
            "balance": entitlement.name,
            "valid_until": entitlement.valid_until,
            "reason": reason,
        },
        subject_kind=SubjectKind.ENTITLEMENT,
        subject_id=entitlement.id,
    )
    return await transaction.insert_row(
        ClientAction(
            membership_id=membership.id,
            actor_id=coach.user_id,
            kind=kind,
            reason=reason,
            entitlement_id=entitlement.id,
            credits_delta=credits_delta,
            valid_until=entitlement.valid_until,
            idempotency_key=idempotency_key,
            created_at=transaction.now,
        )
    )


async def grant_credits(
    transaction: Transaction,
    coach: Caller,
    client_id: UUID,
    request: CreditGrantRequest,
    idempotency_key: str | None,
) -> ClientAction:
    """Creates a balance that belongs to no product and is valid for every category."""
    studio_id = coach.get_studio(None).studio_id
    membership = await get_active_membership(transaction, studio_id, client_id)
    await lock_active_membership(transaction, membership.id)
    if action := await find_replayed_action(transaction, membership.id, idempotency_key):
        return action
    today = get_today(transaction, coach)
    check_expiry_date(request.valid_until, today)
    client = await transaction.session.get_one(User, client_id)
    entitlement = await transaction.insert_row(
        Entitlement(
            membership_id=membership.id,
            name=render_message("granted_balance", client.locale, {}).title,
            credits_total=request.credits,
            valid_from=today,
            valid_until=request.valid_until,
            created_at=transaction.now,
        )
    )
    return await record_change(
        transaction,
        coach,
        membership,
        entitlement,
        reason=request.reason,
        idempotency_key=idempotency_key,
        credits_delta=request.credits,
    )


async def adjust_credits(
    transaction: Transaction,
    coach: Caller,
    entitlement_id: UUID,
    request: CreditAdjustmentRequest,
    idempotency_key: str | None,
) -> ClientAction:
    """Changes `credits_total`, because `credits_used` always equals the credits of bookings."""
    entitlement, membership = await lock_entitlement(transaction, coach, entitlement_id)
    if action := await find_replayed_action(transaction, membership.id, idempotency_key):
        return action
    check_not_revoked(entitlement)
    if entitlement.credits_total is None:
        raise ConflictError("balance_unlimited", "The entitlement has unlimited credits")
    if request.credits_delta > 0 and entitlement.valid_until < get_today(transaction, coach):
        raise ConflictError("balance_expired", f"validUntil {entitlement.valid_until} has passed")
    credits_left = entitlement.credits_total - entitlement.credits_used
    if credits_left + request.credits_delta < 0:
        raise ConflictError(
            "too_few_credits_to_remove",
            f"creditsDelta {request.credits_delta} exceeds the {credits_left} unused credits",
            details={"creditsLeft": credits_left},
        )
    entitlement.credits_total += request.credits_delta
    return await record_change(
        transaction,
        coach,
        membership,
        entitlement,
        reason=request.reason,
        idempotency_key=idempotency_key,
        credits_delta=request.credits_delta,
    )


async def extend_validity(
    transaction: Transaction,
    coach: Caller,
    entitlement_id: UUID,
    request: ValidityExtensionRequest,
    idempotency_key: str | None,
) -> ClientAction:
    entitlement, membership = await lock_entitlement(transaction, coach, entitlement_id)
    if action := await find_replayed_action(transaction, membership.id, idempotency_key):
        return action
    check_not_revoked(entitlement)
    if entitlement.subscription_id is not None:
        raise ConflictError("period_not_extendable", "A subscription period has fixed dates")
    check_expiry_date(request.valid_until, get_today(transaction, coach))
    if request.valid_until <= entitlement.valid_until:
        message = f"validUntil must be after {entitlement.valid_until}"
        raise InvalidFieldError("validUntil", "expiry_not_later", message)
    entitlement.valid_until = request.valid_until
    return await record_change(
        transaction,
        coach,
        membership,
        entitlement,
        reason=request.reason,
        idempotency_key=idempotency_key,
    )
