from collections.abc import Sequence
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, select, update

from rondo.context import Context, Transaction
from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.models.payment_methods import PaymentMethod
from rondo.models.sepa import SepaMandate
from rondo.services.notifications.outbox import notify_users

MANDATE_LIFETIME = relativedelta(months=36)


async def disable_mandate(
    transaction: Transaction, mandate: SepaMandate, *, message_key: str
) -> None:
    """Tells the client once, unless they have removed the method."""
    method = await transaction.session.scalar(
        update(PaymentMethod)
        .where(PaymentMethod.id == mandate.payment_method_id, PaymentMethod.disabled_at.is_(None))
        .values(disabled_at=transaction.now)
        .returning(PaymentMethod)
    )
    if method is None or method.removed_at is not None:
        return
    await notify_users(
        transaction,
        [method.user_id],
        studio_id=mandate.studio_id,
        topic=NotificationTopic.PAYMENTS,
        message_key=message_key,
        values={"iban": mandate.masked_iban},
        subject_kind=SubjectKind.PAYMENT_METHODS,
        is_email_required=True,
    )


def build_lapse_condition(transaction: Transaction) -> ColumnElement[bool]:
    return SepaMandate.last_used_on <= transaction.now.date() - MANDATE_LIFETIME


async def find_lapsed_mandate_ids(transaction: Transaction) -> Sequence[UUID]:
    result = await transaction.session.scalars(
        select(SepaMandate.id)
        .join(PaymentMethod, PaymentMethod.id == SepaMandate.payment_method_id)
        .where(build_lapse_condition(transaction), PaymentMethod.disabled_at.is_(None))
    )
    return result.all()


async def disable_lapsed_mandate(context: Context, mandate_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        mandate = await transaction.session.scalar(
            select(SepaMandate).where(
                SepaMandate.id == mandate_id, build_lapse_condition(transaction)
            )
        )
        if mandate is not None:
            await disable_mandate(transaction, mandate, message_key="sepa_mandate_lapsed")
