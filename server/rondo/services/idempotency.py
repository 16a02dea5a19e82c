"""Makes a creating request safe to repeat: its Idempotency-Key determines the new row's id."""

from uuid import UUID, uuid4, uuid5

from rondo.context import Transaction
from rondo.models.base import Entity
from rondo.services.locking import lock_name


def derive_row_id(studio_id: UUID, idempotency_key: str | None) -> UUID:
    return uuid4() if idempotency_key is None else uuid5(studio_id, idempotency_key)


async def is_already_created(transaction: Transaction, model: type[Entity], row_id: UUID) -> bool:
    """Waits for a concurrent request with the same `row_id`. Call it before any other lock."""
    await lock_name(transaction, f"creation:{row_id}")
    return await transaction.session.get(model, row_id) is not None
