"""Reminds a coach of the debits that have not reached the bank."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select, update

from rondo.context import Context, Transaction
from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.models.sepa import DebitStatus, DirectDebit, SepaCreditor
from rondo.models.studios import Studio
from rondo.services.notifications.messages import Money
from rondo.services.notifications.outbox import notify_users

FIRST_REMINDER_DELAY = timedelta(days=1)
REMINDER_INTERVAL = timedelta(days=2)

IS_WAITING = DirectDebit.status.in_([DebitStatus.READY, DebitStatus.BATCHED])


def build_reminder_condition(now: datetime) -> ColumnElement[bool]:
    has_waiting_debit = exists().where(
        DirectDebit.studio_id == SepaCreditor.studio_id,
        IS_WAITING,
        DirectDebit.created_at <= now - FIRST_REMINDER_DELAY,
    )
    return has_waiting_debit & or_(
        SepaCreditor.reminded_at.is_(None), SepaCreditor.reminded_at <= now - REMINDER_INTERVAL
    )


async def find_studio_ids_to_remind(transaction: Transaction) -> Sequence[UUID]:
    statement = select(SepaCreditor.studio_id).where(build_reminder_condition(transaction.now))
    return (await transaction.session.scalars(statement)).all()


async def remind_coach(context: Context, studio_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        session = transaction.session
        creditor_id = await session.scalar(
            update(SepaCreditor)
            .where(SepaCreditor.studio_id == studio_id, build_reminder_condition(transaction.now))
            .values(reminded_at=transaction.now)
            .returning(SepaCreditor.id)
        )
        if creditor_id is None:
            return
        result = await session.execute(
            select(func.count(), func.coalesce(func.sum(DirectDebit.amount_cents), 0)).where(
                DirectDebit.studio_id == studio_id, IS_WAITING
            )
        )
        debit_count, total_cents = result.one()
        studio = await session.get_one(Studio, studio_id)
        await notify_users(
            transaction,
            [studio.owner_id],
            studio_id=studio_id,
            topic=NotificationTopic.PAYMENTS,
            message_key="sepa_debits_waiting",
            values={"count": debit_count, "amount": Money(total_cents)},
            subject_kind=SubjectKind.DIRECT_DEBITS,
        )
