from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.errors import UnauthenticatedError
from rondo.models.users import Locale, User
from rondo.schemas.photos import build_photo_url
from rondo.schemas.users import UpdateProfileRequest, UserResponse
from rondo.services.access import Caller
from rondo.services.announcements import announce_studio_change, announce_user_change
from rondo.services.notifications.messages import MessageValue, render_message
from rondo.services.notifications.outbox import queue_email


def build_user_response(user: User) -> UserResponse:
    assert user.email is not None, "An account always has an email"
    return UserResponse(
        id=user.id,
        email=user.email,
        name=user.name,
        phone=user.phone,
        role=user.role,
        locale=user.locale,
        photo_url=build_photo_url(user.photo_key),
        is_email_verified=user.email_verified_at is not None,
        created_at=user.created_at,
    )


def build_erased_profile(transaction: Transaction, locale: Locale) -> dict[str, object]:
    """The column values of a deleted user. Past rosters still show `name`."""
    return {
        "name": render_message("erased_profile", locale, {}).title,
        "email": None,
        "phone": "",
        "password_hash": None,
        "email_verified_at": None,
        "photo_key": None,
        "deleted_at": transaction.now,
    }


async def find_account(transaction: Transaction, email: str) -> User | None:
    """Ignores the client records that coaches add, which have no password."""
    return await transaction.session.scalar(
        select(User).where(User.email == email, User.password_hash.is_not(None))
    )


async def lock_account(transaction: Transaction, user_id: UUID) -> User:
    """Serializes changes to one account. Taken before any event or membership lock."""
    user = await transaction.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user.deleted_at is not None:
        raise UnauthenticatedError("unauthenticated", "The account is deleted")
    return user


def queue_account_email(
    transaction: Transaction, user: User, message_key: str, **values: MessageValue
) -> None:
    assert user.email is not None, "An account always has an email"
    message = render_message(message_key, user.locale, values)
    queue_email(transaction, user.email, user.locale, message)


def announce_profile_change(transaction: Transaction, caller: Caller) -> None:
    for studio_id in caller.studios:
        if caller.is_coach:
            announce_studio_change(transaction, studio_id)
        else:
            announce_user_change(transaction, studio_id, caller.user_id)


async def get_profile(transaction: Transaction, user_id: UUID) -> UserResponse:
    return build_user_response(await transaction.session.get_one(User, user_id))


async def update_profile(
    transaction: Transaction, caller: Caller, request: UpdateProfileRequest
) -> UserResponse:
    user = await lock_account(transaction, caller.user_id)
    for field_name, value in request.model_dump(exclude_none=True).items():
        setattr(user, field_name, value)
    announce_profile_change(transaction, caller)
    return build_user_response(user)
