from uuid import UUID

from sqlalchemy import func, select

from rondo.context import Transaction
from rondo.models.client_records import ClientRecord


async def lock_client_directory(transaction: Transaction, studio_id: UUID) -> None:
    """Serialises adding, importing and claiming in one studio, so none duplicates a client.

    Take it before any event or membership lock.
    """
    lock_key = func.hashtextextended(f"client_directory:{studio_id}", 0)
    await transaction.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def get_or_create_record(transaction: Transaction, membership_id: UUID) -> ClientRecord:
    """The caller holds the membership lock."""
    record = await transaction.session.get(ClientRecord, membership_id)
    return record or await transaction.insert_row(ClientRecord(membership_id=membership_id))
