from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from rondo.context import Context
from rondo.errors import NotFoundError
from rondo.models.studios import Membership, Studio
from rondo.models.users import User
from rondo.schemas.photos import build_photo_url
from rondo.schemas.studios import MembershipResponse, StudioPreviewResponse
from rondo.services.accounts.join_codes import normalize_join_code
from rondo.services.accounts.rate_limits import limit_failures
from rondo.services.accounts.users import lock_account
from rondo.services.announcements import announce_user_change
from rondo.services.clients.claims import claim_client_records

JOIN_CODE_WINDOW = timedelta(minutes=15)


async def look_up_join_code(context: Context, text: str, ip_address: str) -> StudioPreviewResponse:
    """Only unknown codes count against the limit, so a whole class can join over one Wi-Fi."""
    async with (
        limit_failures(context, "join_code_ip", ip_address, 30, JOIN_CODE_WINDOW),
        context.begin_transaction() as transaction,
    ):
        result = await transaction.session.execute(
            select(Studio, User.name)
            .join(User, User.id == Studio.owner_id)
            .where(Studio.join_code == normalize_join_code(text), Studio.closed_at.is_(None))
        )
        row = result.one_or_none()
        if row is None:
            raise NotFoundError("Studio")
    studio, coach_name = row
    return StudioPreviewResponse(
        id=studio.id,
        name=studio.name,
        address=studio.address,
        photo_url=build_photo_url(studio.photo_key),
        coach_name=coach_name,
        join_code=studio.join_code,
    )


async def join_studio_by_code(
    context: Context, client_id: UUID, text: str, ip_address: str
) -> MembershipResponse:
    """Joining a second time returns the existing membership."""
    async with limit_failures(context, "join_code_user", client_id, 10, JOIN_CODE_WINDOW):
        studio = await look_up_join_code(context, text, ip_address)
    async with context.begin_transaction() as transaction:
        user = await lock_account(transaction, client_id)
        membership = await transaction.session.scalar(
            select(Membership).where(
                Membership.studio_id == studio.id, Membership.client_id == client_id
            )
        )
        if membership is None:
            membership = await transaction.insert_row(
                Membership(studio_id=studio.id, client_id=client_id, joined_at=transaction.now)
            )
        await claim_client_records(transaction, user)
        announce_user_change(transaction, studio.id, client_id)
        return MembershipResponse.model_validate(membership)
