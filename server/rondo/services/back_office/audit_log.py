from uuid import UUID

from rondo.context import Transaction
from rondo.models.client_actions import ClientAction, ClientActionKind
from rondo.models.purchases import Purchase
from rondo.services.billing.grants import find_purchase_entitlement


async def log_purchase_action(
    transaction: Transaction,
    purchase: Purchase,
    kind: ClientActionKind,
    *,
    actor_id: UUID,
    reason: str,
    credits_delta: int | None = None,
    idempotency_key: str | None = None,
) -> None:
    """With `credits_delta`, the action also appears in the entitlement's history."""
    entitlement = await find_purchase_entitlement(transaction, purchase) if credits_delta else None
    transaction.session.add(
        ClientAction(
            membership_id=purchase.membership_id,
            actor_id=actor_id,
            kind=kind,
            reason=reason,
            purchase_id=purchase.id,
            entitlement_id=entitlement.id if entitlement else None,
            credits_delta=credits_delta,
            idempotency_key=idempotency_key,
            created_at=transaction.now,
        )
    )
