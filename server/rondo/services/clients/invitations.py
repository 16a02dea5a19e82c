from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import insert

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.client_records import ClientRecord
from rondo.models.studios import Membership, Studio
from rondo.models.users import Locale, User
from rondo.services.access import StudioAccess
from rondo.services.accounts.join_codes import build_join_url
from rondo.services.announcements import announce_user_change
from rondo.services.clients.directory import get_active_membership, get_client_response
from rondo.services.clients.records import get_or_create_record, lock_client_directory
from rondo.services.locking import lock_membership
from rondo.services.notifications.messages import render_message
from rondo.services.notifications.outbox import queue_email

# Keeps one request well within the app's timeout.
INVITATION_BATCH_SIZE = 2000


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


def select_uninvited_clients(studio_id: UUID) -> Select[UUID, str, str | None, Locale]:
    return (
        select(Membership.id, User.name, User.email, User.locale)
        .join_from(Membership, User, User.id == Membership.client_id)
        .outerjoin(ClientRecord, ClientRecord.membership_id == Membership.id)
        .where(Membership.studio_id == studio_id, Membership.ended_at.is_(None))
        .where(User.password_hash.is_(None), User.email.is_not(None))
        .where(ClientRecord.invited_at.is_(None))
    )


async def count_uninvited_clients(transaction: Transaction, studio_id: UUID) -> int:
    statement = select_uninvited_clients(studio_id).with_only_columns(func.count())
    return (await transaction.session.scalars(statement)).one()


async def invite_uninvited_clients(transaction: Transaction, studio_id: UUID) -> int:
    """Invites the next `INVITATION_BATCH_SIZE` clients, and returns their count."""
    await lock_client_directory(transaction, studio_id)
    studio = await transaction.session.get_one(Studio, studio_id)
    statement = select_uninvited_clients(studio_id).limit(INVITATION_BATCH_SIZE)
    clients = (await transaction.session.execute(statement)).all()
    if not clients:
        return 0
    for client in clients:
        queue_invitation(
            transaction, studio, name=client.name, email=client.email, locale=client.locale
        )
    await transaction.session.execute(
        insert(ClientRecord).on_conflict_do_update(
            index_elements=[ClientRecord.membership_id], set_={"invited_at": transaction.now}
        ),
        [{"membership_id": client.id, "invited_at": transaction.now} for client in clients],
    )
    announce_user_change(transaction, studio_id, studio.owner_id)
    return len(clients)
