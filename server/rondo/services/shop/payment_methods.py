"""Finds a client's payment methods. Changes to them are in `method_changes`."""

from datetime import date
from uuid import UUID

from sqlalchemy import or_, select, update

from rondo.context import Transaction
from rondo.errors import ConflictError, NotFoundError
from rondo.models.payment_methods import PaymentMethod
from rondo.models.studios import Membership
from rondo.services.dates import get_studio_date


def is_method_expired(method: PaymentMethod, today: date) -> bool:
    """A card is valid through the last day of its expiry month."""
    if method.exp_year is None or method.exp_month is None:
        return False
    return (method.exp_year, method.exp_month) < (today.year, today.month)


def is_method_chargeable(method: PaymentMethod, today: date) -> bool:
    return (
        method.removed_at is None
        and method.disabled_at is None
        and not is_method_expired(method, today)
    )


def format_method_label(label: str | None, last4: str | None) -> str:
    """Returns "" for no method and for an erased one."""
    return f"{label} •••• {last4}" if last4 else ""


async def list_saved_methods(
    transaction: Transaction, user_id: UUID, studio_id: UUID | None = None
) -> list[PaymentMethod]:
    """The default first, then the newest. `studio_id` leaves out other studios' mandates."""
    statement = (
        select(PaymentMethod)
        .where(PaymentMethod.user_id == user_id, PaymentMethod.removed_at.is_(None))
        .order_by(
            PaymentMethod.is_default.desc(), PaymentMethod.created_at.desc(), PaymentMethod.id
        )
        .execution_options(populate_existing=True)
    )
    if studio_id is not None:
        statement = statement.where(
            or_(PaymentMethod.studio_id.is_(None), PaymentMethod.studio_id == studio_id)
        )
    return list(await transaction.session.scalars(statement))


async def get_chargeable_method(
    transaction: Transaction, membership: Membership, method_id: UUID | None
) -> PaymentMethod:
    """`method_id` None selects the default, or else the newest chargeable method.

    The caller holds the membership lock, which keeps the method from being removed.
    """
    methods = await list_saved_methods(transaction, membership.client_id, membership.studio_id)
    today = await get_studio_date(transaction, membership.studio_id)
    if method_id is None:
        method = next((method for method in methods if is_method_chargeable(method, today)), None)
        if method is None:
            raise ConflictError("payment_method_required", "The client has no chargeable method")
        return method
    method = next((method for method in methods if method.id == method_id), None)
    if method is None:
        raise NotFoundError("Payment method")
    check_method_chargeable(method, today)
    return method


def check_method_chargeable(method: PaymentMethod, today: date) -> None:
    if is_method_expired(method, today):
        raise ConflictError("payment_method_expired", f"Payment method {method.id} has expired")
    if not is_method_chargeable(method, today):
        raise ConflictError("payment_method_disabled", f"Payment method {method.id} is disabled")


async def erase_payment_methods(transaction: Transaction, user_id: UUID) -> None:
    """Blanks the rows, since purchases and mandates still reference them."""
    await transaction.session.execute(
        update(PaymentMethod)
        .where(PaymentMethod.user_id == user_id)
        .values(
            provider_token="",
            label="",
            last4="",
            exp_month=None,
            exp_year=None,
            is_default=False,
            # Keeps a debit from being collected when a discarded batch hands it back.
            disabled_at=transaction.now,
            removed_at=transaction.now,
        )
    )
