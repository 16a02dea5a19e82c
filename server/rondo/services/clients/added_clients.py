"""Clients whom the coach adds by hand. Each has a user row without credentials."""

from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.studios import Membership
from rondo.models.users import Role, User
from rondo.schemas.clients import AddClientRequest, ClientDetailsRequest
from rondo.services.access import Caller, StudioAccess
from rondo.services.accounts.deletion import erase_account, erase_client_data
from rondo.services.announcements import announce_user_change
from rondo.services.clients.claims import merge_memberships
from rondo.services.clients.directory import get_active_membership
from rondo.services.clients.invitations import invite_client
from rondo.services.clients.records import get_or_create_record, lock_client_directory
from rondo.services.idempotency import derive_row_id, is_already_created
from rondo.services.locking import lock_membership


async def list_clients_with_email(
    transaction: Transaction, studio_id: UUID, email: str | None
) -> list[tuple[User, Membership]]:
    """At most two: an added client, and an account that has not verified the address yet."""
    if email is None:
        return []
    result = await transaction.session.execute(
        select(User, Membership)
        .join(Membership, Membership.client_id == User.id)
        .where(User.email == email, Membership.studio_id == studio_id)
        .where(Membership.ended_at.is_(None))
    )
    return [(user, membership) for user, membership in result]


def build_duplicate_error(client: User) -> ConflictError:
    return ConflictError(
        "client_exists",
        "The studio already has a client with this email",
        fields={"email": "client_exists"},
        details={"clientId": str(client.id), "name": client.name},
    )


async def add_client(
    transaction: Transaction, coach: Caller, request: AddClientRequest, idempotency_key: str | None
) -> UUID:
    studio = coach.get_studio(None)
    client_id = derive_row_id(studio.studio_id, idempotency_key)
    if await is_already_created(transaction, User, client_id):
        return client_id
    await lock_client_directory(transaction, studio.studio_id)
    if duplicates := await list_clients_with_email(transaction, studio.studio_id, request.email):
        raise build_duplicate_error(duplicates[0][0])
    coach_user = await transaction.session.get_one(User, coach.user_id)
    await transaction.insert_row(
        User(
            id=client_id,
            name=request.name,
            email=request.email,
            phone=request.phone,
            role=Role.CLIENT,
            locale=coach_user.locale,
            created_at=transaction.now,
        )
    )
    await transaction.insert_row(
        Membership(studio_id=studio.studio_id, client_id=client_id, joined_at=transaction.now)
    )
    announce_user_change(transaction, studio.studio_id, client_id)
    if request.send_invitation and request.email is not None:
        await invite_client(transaction, studio, client_id)
    return client_id


async def lock_added_client(
    transaction: Transaction, studio_id: UUID, client_id: UUID
) -> tuple[User, Membership]:
    """Takes the directory lock, so no account claims the client meanwhile."""
    await lock_client_directory(transaction, studio_id)
    membership = await get_active_membership(transaction, studio_id, client_id)
    client = await transaction.session.get_one(User, client_id)
    if client.password_hash is not None:
        raise ConflictError("client_has_account", "Only its owner edits or deletes an account")
    return client, membership


async def remove_added_client(transaction: Transaction, studio_id: UUID, client_id: UUID) -> None:
    """Has the effects of an account deletion: bookings are released, and receipts are kept."""
    client, _ = await lock_added_client(transaction, studio_id, client_id)
    # Set first, so releasing the bookings sends this client no notification.
    client.deleted_at = transaction.now
    await erase_client_data(transaction, client_id)
    await erase_account(transaction, client)


async def update_added_client(
    transaction: Transaction, studio: StudioAccess, client_id: UUID, request: ClientDetailsRequest
) -> UUID:
    """Returns the client's id, which changes when the new address is that of a joined account."""
    client, membership = await lock_added_client(transaction, studio.studio_id, client_id)
    for other, other_membership in await list_clients_with_email(
        transaction, studio.studio_id, request.email
    ):
        if other.email_verified_at is not None:
            await merge_memberships(transaction, [(membership, other_membership)])
            return other.id
        if other.password_hash is None and other.id != client_id:
            raise build_duplicate_error(other)
    await lock_membership(transaction, membership.id)
    if request.email != client.email:
        record = await get_or_create_record(transaction, membership.id)
        record.invited_at = None
    client.name = request.name
    client.email = request.email
    client.phone = request.phone
    return client_id
