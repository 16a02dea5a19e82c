from uuid import UUID

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.studios import Studio
from rondo.models.users import Locale, User
from rondo.services.access import StudioAccess
from rondo.services.accounts.join_codes import build_join_url
from rondo.services.clients.directory import get_active_membership, get_client_response
from rondo.services.clients.records import get_or_create_record
from rondo.services.locking import lock_membership
from rondo.services.notifications.messages import render_message
from rondo.services.notifications.outbox import queue_email


def queue_invitation(
    transaction: Transaction, studio: Studio, *, name: str, email: str, locale: Locale
) -> None:
    """The text is the same whether or not `email` has an account."""
    values = {
        "studio": studio.name,
        "name": name,
        "email": email,
        "join_code": studio.join_code,
        "join_url": build_join_url(transaction.settings, studio.join_code),
    }
    queue_email(transaction, email, locale, render_message("client_invitation", locale, values))


async def invite_client(transaction: Transaction, access: StudioAccess, client_id: UUID) -> None:
    membership = await get_active_membership(transaction, access.studio_id, client_id)
    await lock_membership(transaction, membership.id)
    client = await get_client_response(transaction, access, client_id)
    if client.has_account or client.email is None:
        raise ConflictError("not_invitable", "The client has an account or no e-mail address")
    if not client.can_invite:
        raise ConflictError("recently_invited", f"The client was invited at {client.invited_at}")
    studio = await transaction.session.get_one(Studio, access.studio_id)
    user = await transaction.session.get_one(User, client_id)
    queue_invitation(transaction, studio, name=user.name, email=client.email, locale=user.locale)
    record = await get_or_create_record(transaction, membership.id)
    record.invited_at = transaction.now
