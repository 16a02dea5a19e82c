from uuid import UUID

from rondo.context import Context, Transaction
from rondo.errors import ConflictError
from rondo.models.payment_methods import PaymentMethod
from rondo.models.subscriptions import ENDED_STATUSES, Subscription
from rondo.services.access import Caller
from rondo.services.billing.attempts import select_payment_method
from rondo.services.billing.subscription_state import (
    get_subscription_membership,
    load_subscription,
)
from rondo.services.locking import lock_membership


def change_subscription_method(subscription: Subscription, method: PaymentMethod) -> None:
    """Applies from the next billing or retry. The caller holds the membership lock."""
    if subscription.status in ENDED_STATUSES:
        raise ConflictError("subscription_already_ended", "The subscription has ended")
    # A free subscription stays without a method, so it never keeps one from being removed.
    if subscription.price_cents > 0:
        subscription.payment_method_id = method.id


async def choose_subscription_method(
    context: Context,
    transaction: Transaction,
    client: Caller,
    subscription_id: UUID,
    method_id: UUID,
) -> None:
    membership = await get_subscription_membership(transaction, client, subscription_id)
    await lock_membership(transaction, membership.id)
    subscription = await load_subscription(transaction, subscription_id)
    method = await select_payment_method(context, transaction, membership, method_id)
    change_subscription_method(subscription, method)
