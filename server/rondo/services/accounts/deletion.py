"""Deletes an account in one transaction. The rows that accounting needs stay, without a profile."""

from uuid import UUID

from sqlalchemy import delete, select, update

from rondo.context import Context, Transaction
from rondo.models.studios import Membership
from rondo.models.users import OneTimeCode, User
from rondo.services.access import Caller
from rondo.services.accounts.sessions import revoke_user_sessions
from rondo.services.accounts.studio_closing import close_studio
from rondo.services.accounts.users import build_erased_profile, lock_account, queue_account_email
from rondo.services.billing.membership_endings import stop_membership_billing
from rondo.services.bookings.locks import lock_memberships_with_events
from rondo.services.bookings.release import release_membership
from rondo.services.clients.notes import erase_client_notes
from rondo.services.notifications.erasure import erase_notification_data
from rondo.services.shop.payment_methods import erase_payment_methods


async def erase_client_data(transaction: Transaction, client_id: UUID) -> None:
    result = await transaction.session.scalars(
        select(Membership).where(Membership.client_id == client_id)
    )
    memberships = result.all()
    await lock_memberships_with_events(transaction, [membership.id for membership in memberships])
    for membership in memberships:
        membership.ended_at = transaction.now
        await release_membership(transaction, membership.id)
        await stop_membership_billing(transaction, membership)
    await erase_payment_methods(transaction, client_id)
    await erase_client_notes(transaction, client_id)


async def erase_account(transaction: Transaction, user: User) -> None:
    await erase_notification_data(transaction, user)
    await revoke_user_sessions(transaction, user.id)
    await transaction.session.execute(delete(OneTimeCode).where(OneTimeCode.user_id == user.id))
    await transaction.session.execute(
        update(User)
        .where(User.id == user.id)
        .values(build_erased_profile(transaction, user.locale))
    )


async def delete_account(context: Context, caller: Caller) -> None:
    async with context.begin_transaction() as transaction:
        user = await lock_account(transaction, caller.user_id)
        queue_account_email(transaction, user, "account_deleted")
        # Set first, so the steps below send this user no notification.
        user.deleted_at = transaction.now
        photo_keys = [user.photo_key]
        if caller.is_coach:
            photo_keys += await close_studio(transaction, caller.get_studio(None).studio_id)
        else:
            await erase_client_data(transaction, user.id)
        await erase_account(transaction, user)
    for photo_key in filter(None, photo_keys):
        await context.adapters.file_storage.delete_file(photo_key)
