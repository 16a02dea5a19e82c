"""Tells a debtor the amount and date of a debit before it is collected."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select, update

from rondo.context import Context, Transaction
from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.models.purchases import Purchase
from rondo.models.sepa import DebitStatus, DirectDebit, SepaBatch, SepaMandate
from rondo.services.notifications.messages import Money
from rondo.services.notifications.outbox import notify_users
from rondo.services.sepa.business_days import roll_to_business_day
from rondo.services.sepa.mandates import PRE_NOTIFICATION_DAYS

# The notice says "on or shortly after". A collection that is later than this needs a new one.
MAX_DELAY_DAYS = 7

NEEDS_NEW_NOTICE = (
    (SepaBatch.id == DirectDebit.batch_id)
    & DirectDebit.status.in_([DebitStatus.BATCHED, DebitStatus.SENT])
    & (SepaBatch.collection_date > DirectDebit.announced_date + MAX_DELAY_DAYS)
)


def get_earliest_announced_date(today: date) -> date:
    return roll_to_business_day(today + timedelta(days=PRE_NOTIFICATION_DAYS))


async def send_pre_notification(transaction: Transaction, debit: DirectDebit) -> None:
    mandate = await transaction.session.get_one(SepaMandate, debit.mandate_id)
    purchase = await transaction.session.get_one(Purchase, debit.purchase_id)
    await notify_users(
        transaction,
        [mandate.accepted_by],
        studio_id=debit.studio_id,
        topic=NotificationTopic.PAYMENTS,
        message_key="sepa_pre_notification",
        values={
            "amount": Money(debit.amount_cents),
            "date": debit.announced_date,
            "product": purchase.name,
            "iban": mandate.masked_iban,
            "reference": mandate.reference,
            "identifier": mandate.creditor_identifier,
        },
        subject_kind=SubjectKind.PURCHASE,
        subject_id=purchase.id,
        is_email_required=True,
    )


async def find_delayed_debit_ids(transaction: Transaction) -> Sequence[UUID]:
    return (await transaction.session.scalars(select(DirectDebit.id).where(NEEDS_NEW_NOTICE))).all()


async def announce_delayed_debit(context: Context, debit_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        debit = await transaction.session.scalar(
            update(DirectDebit)
            .where(DirectDebit.id == debit_id, NEEDS_NEW_NOTICE)
            .values(announced_date=SepaBatch.collection_date)
            .returning(DirectDebit)
        )
        if debit is not None:
            await send_pre_notification(transaction, debit)
