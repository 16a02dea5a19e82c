from uuid import UUID

from rondo.context import Transaction
from rondo.models.client_records import ClientRecord
from rondo.services.locking import lock_name


async def lock_client_directory(transaction: Transaction, studio_id: UUID) -> None:
    """Serialises adding, importing and claiming in one studio, so none duplicates a client.

    Take it before any event or membership lock.
    """
    await lock_name(transaction, f"client_directory:{studio_id}")


async def get_or_create_record(transaction: Transaction, membership_id: UUID) -> ClientRecord:
    """The caller holds the membership lock."""
    record = await transaction.session.get(ClientRecord, membership_id)
    return record or await transaction.insert_row(ClientRecord(membership_id=membership_id))
