"""Adds and removes payment methods, and chooses the default."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from rondo.adapters.card_processor import (
    CardDetails,
    CardRejectedError,
    CardToken,
    ProcessorTimeoutError,
)
from rondo.context import Context, Transaction
from rondo.errors import ConflictError, InvalidFieldError, NotFoundError, ServiceUnavailableError
from rondo.models.payment_methods import PaymentMethod, PaymentMethodKind
from rondo.models.studios import Membership
from rondo.schemas.payment_methods import CardMethodRequest
from rondo.schemas.sepa import SepaMethodRequest
from rondo.services.access import StudioAccess, get_client_membership
from rondo.services.accounts.rate_limits import check_rate_limit
from rondo.services.billing.subscription_methods import change_subscription_method
from rondo.services.dates import get_local_date, get_studio_date
from rondo.services.locking import lock_memberships
from rondo.services.sepa.mandates import create_mandate
from rondo.services.shop.method_responses import list_live_subscriptions
from rondo.services.shop.payment_methods import (
    check_method_chargeable,
    is_method_chargeable,
    list_saved_methods,
)

MAX_METHODS_PER_CLIENT = 20
# Limits card testing with stolen numbers.
MAX_CARD_SUBMISSIONS_PER_HOUR = 10


async def lock_saved_methods(transaction: Transaction, user_id: UUID) -> list[PaymentMethod]:
    """A card pays in every studio, so all of the client's memberships guard the methods."""
    membership_ids = await transaction.session.scalars(
        select(Membership.id).where(Membership.client_id == user_id)
    )
    await lock_memberships(transaction, list(membership_ids))
    return await list_saved_methods(transaction, user_id)


def select_method(methods: list[PaymentMethod], method_id: UUID) -> PaymentMethod:
    method = next((method for method in methods if method.id == method_id), None)
    if method is None:
        raise NotFoundError("Payment method")
    return method


def check_method_count(methods: list[PaymentMethod]) -> None:
    if len(methods) >= MAX_METHODS_PER_CLIENT:
        raise ConflictError(
            "too_many_payment_methods",
            f"A client has at most {MAX_METHODS_PER_CLIENT} payment methods",
            details={"limit": MAX_METHODS_PER_CLIENT},
        )


async def assign_default(
    transaction: Transaction, methods: list[PaymentMethod], new_default: PaymentMethod
) -> None:
    for method in methods:
        method.is_default = False
    # The unique index allows one default after every statement.
    await transaction.session.flush()
    new_default.is_default = True


async def replace_unusable_default(
    transaction: Transaction, methods: list[PaymentMethod], candidate: PaymentMethod
) -> None:
    today = transaction.now.date()
    if not any(method.is_default and is_method_chargeable(method, today) for method in methods):
        await assign_default(transaction, methods, candidate)


async def tokenize_card(
    context: Context,
    user_id: UUID,
    studio: StudioAccess,
    request: CardMethodRequest,
    idempotency_key: str | None,
) -> CardToken:
    """The only function that reads the card number. Call it with no transaction open."""
    processor = context.adapters.card_processor
    if processor is None:
        raise ConflictError("cards_unavailable", "No card processor is configured")
    today = get_local_date(context.adapters.clock.get_now(), studio.timezone)
    if (request.exp_year, request.exp_month) < (today.year, today.month):
        raise InvalidFieldError("expYear", "card_expired", "expMonth and expYear are in the past")
    await check_rate_limit(
        context, "add_card", user_id, MAX_CARD_SUBMISSIONS_PER_HOUR, timedelta(hours=1)
    )
    card = CardDetails(request.number, request.exp_month, request.exp_year, request.cvc)
    try:
        return await processor.tokenize_card(
            idempotency_key=f"{user_id}:{idempotency_key or uuid4()}", card=card
        )
    except CardRejectedError:
        raise InvalidFieldError("number", "card_rejected", "The card was rejected") from None
    except ProcessorTimeoutError:
        raise ServiceUnavailableError("processor_timeout", "The processor timed out") from None


async def save_card(
    transaction: Transaction, user_id: UUID, request: CardMethodRequest, token: CardToken
) -> PaymentMethod:
    methods = await lock_saved_methods(transaction, user_id)
    # A replayed request gets the same token from the processor.
    if saved_card := next((row for row in methods if row.provider_token == token.token), None):
        return saved_card
    check_method_count(methods)
    card = await transaction.insert_row(
        PaymentMethod(
            user_id=user_id,
            kind=PaymentMethodKind.CARD,
            provider_token=token.token,
            label=token.brand,
            last4=token.last4,
            exp_month=request.exp_month,
            exp_year=request.exp_year,
            created_at=transaction.now,
        )
    )
    await replace_unusable_default(transaction, methods, card)
    return card


async def save_mandate(
    transaction: Transaction, user_id: UUID, studio_id: UUID, request: SepaMethodRequest
) -> PaymentMethod:
    methods = await lock_saved_methods(transaction, user_id)
    check_method_count(methods)
    membership = await get_client_membership(transaction, studio_id, user_id)
    method = await create_mandate(transaction, membership, request)
    await replace_unusable_default(transaction, methods, method)
    return method


async def set_default_method(transaction: Transaction, user_id: UUID, method_id: UUID) -> None:
    methods = await lock_saved_methods(transaction, user_id)
    method = select_method(methods, method_id)
    check_method_chargeable(method, transaction.now.date())
    await assign_default(transaction, methods, method)


async def remove_method(
    transaction: Transaction, user_id: UUID, method_id: UUID, replacement_id: UUID | None
) -> None:
    """The row stays, since past purchases and payments in progress reference it."""
    methods = await lock_saved_methods(transaction, user_id)
    method = select_method(methods, method_id)
    other_methods = [other for other in methods if other is not method]
    replacement = select_method(other_methods, replacement_id) if replacement_id else None
    await move_subscriptions(transaction, method, replacement)
    method.removed_at = transaction.now
    if not method.is_default:
        return
    method.is_default = False
    today = transaction.now.date()
    candidates = [replacement, *other_methods]
    successor = next((row for row in candidates if row and is_method_chargeable(row, today)), None)
    if successor is not None:
        await assign_default(transaction, methods, successor)


async def move_subscriptions(
    transaction: Transaction, method: PaymentMethod, replacement: PaymentMethod | None
) -> None:
    for subscription in await list_live_subscriptions(transaction, [method.id]):
        if replacement is None:
            raise ConflictError("replacement_required", "replacementId is required")
        if replacement.studio_id not in (None, subscription.studio_id):
            raise ConflictError(
                "replacement_other_studio", "replacementId is a mandate of another studio"
            )
        today = await get_studio_date(transaction, subscription.studio_id)
        check_method_chargeable(replacement, today)
        change_subscription_method(subscription, replacement)
