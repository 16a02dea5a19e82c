from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from rondo.context import Transaction
from rondo.errors import InvalidFieldError, NotFoundError
from rondo.models.studios import Membership
from rondo.models.users import Role


@dataclass(frozen=True, slots=True)
class StudioAccess:
    """A studio that the caller owns or has joined."""

    studio_id: UUID
    timezone: str
    # None for the coach.
    membership_id: UUID | None


@dataclass(frozen=True, slots=True)
class Caller:
    user_id: UUID
    session_id: UUID
    role: Role
    studios: dict[UUID, StudioAccess]

    @property
    def is_coach(self) -> bool:
        return self.role is Role.COACH

    def get_studio(self, studio_id: UUID | None) -> StudioAccess:
        """`studio_id` may be None when the caller has exactly one studio."""
        if studio_id is None and len(self.studios) > 1:
            raise InvalidFieldError("studioId", "missing", "studioId is required")
        access = (
            self.studios.get(studio_id) if studio_id else next(iter(self.studios.values()), None)
        )
        if access is None:
            raise NotFoundError("Studio")
        return access

    def check_membership_access(self, membership: Membership) -> None:
        """A client's records are open to that client and to the studio's coach."""
        access = self.studios.get(membership.studio_id)
        if access is None or not (self.is_coach or access.membership_id == membership.id):
            raise NotFoundError("Resource")


async def get_client_membership(
    transaction: Transaction, studio_id: UUID, client_id: UUID
) -> Membership:
    membership = await transaction.session.scalar(
        select(Membership).where(
            Membership.studio_id == studio_id, Membership.client_id == client_id
        )
    )
    if membership is None:
        raise NotFoundError("Client")
    return membership
