from uuid import UUID

from sqlalchemy import delete, select, update

from rondo.context import Transaction
from rondo.models.client_actions import ClientAction, ClientActionKind
from rondo.models.client_records import ClientRecord
from rondo.models.studios import Membership
from rondo.services.clients.actions import find_replayed_action
from rondo.services.clients.records import get_or_create_record
from rondo.services.locking import lock_membership


async def save_note(
    transaction: Transaction,
    membership_id: UUID,
    note: str,
    *,
    actor_id: UUID,
    idempotency_key: str | None,
) -> None:
    await lock_membership(transaction, membership_id)
    record = await get_or_create_record(transaction, membership_id)
    replayed_action = await find_replayed_action(transaction, membership_id, idempotency_key)
    if replayed_action is not None or record.note == note:
        return
    record.note = note
    await transaction.insert_row(
        ClientAction(
            membership_id=membership_id,
            actor_id=actor_id,
            kind=ClientActionKind.NOTE_UPDATED,
            idempotency_key=idempotency_key,
            created_at=transaction.now,
        )
    )


async def erase_client_notes(transaction: Transaction, user_id: UUID) -> None:
    """Erases what each coach wrote about `user_id`, whose account is being deleted."""
    membership_ids = select(Membership.id).where(Membership.client_id == user_id)
    await transaction.session.execute(
        delete(ClientRecord).where(ClientRecord.membership_id.in_(membership_ids))
    )
    await transaction.session.execute(
        update(ClientAction).where(ClientAction.membership_id.in_(membership_ids)).values(reason="")
    )
