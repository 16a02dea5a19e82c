from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, or_, select, union, update

from rondo.context import Transaction
from rondo.models.client_records import ClientImport, ClientRecord
from rondo.models.events import Category, Event
from rondo.models.notifications import Notification, NotificationTopic
from rondo.models.payment_methods import PaymentMethod
from rondo.models.products import Product, ProductStatus
from rondo.models.purchases import Purchase, PurchaseStatus
from rondo.models.sepa import SepaCreditor
from rondo.models.standing_bookings import StandingBooking
from rondo.models.studios import Membership, Studio
from rondo.models.subscriptions import ENDED_STATUSES, Subscription
from rondo.models.users import User
from rondo.services.accounts.users import build_erased_profile
from rondo.services.announcements import announce_studio_change
from rondo.services.billing.membership_endings import stop_membership_billing
from rondo.services.bookings.locks import lock_events_and_clients
from rondo.services.notifications.outbox import notify_users
from rondo.services.scheduling.cancellation import cancel_studio_schedule
from rondo.services.scheduling.locks import lock_schedule


async def lock_studio_rows(transaction: Transaction, studio_id: UUID) -> Sequence[Membership]:
    """Locks the schedule, every future event and every membership, in the usual order."""
    session = transaction.session
    await lock_schedule(transaction, studio_id)
    event_ids = await session.scalars(
        select(Event.id).where(Event.studio_id == studio_id, Event.start_at > transaction.now)
    )
    result = await session.scalars(select(Membership).where(Membership.studio_id == studio_id))
    memberships = result.all()
    membership_ids = [membership.id for membership in memberships]
    await lock_events_and_clients(transaction, list(event_ids), membership_ids)
    return memberships


async def stop_studio_billing(transaction: Transaction, studio_id: UUID) -> None:
    session = transaction.session
    await session.execute(
        update(Product)
        .where(Product.studio_id == studio_id, Product.status == ProductStatus.PUBLISHED)
        .values(status=ProductStatus.ARCHIVED)
    )
    billed_ids = union(
        select(Subscription.membership_id).where(
            Subscription.studio_id == studio_id, Subscription.status.not_in(ENDED_STATUSES)
        ),
        select(Purchase.membership_id).where(
            Purchase.studio_id == studio_id,
            or_(Purchase.status == PurchaseStatus.PENDING, Purchase.owed_since.is_not(None)),
        ),
    )
    memberships = await session.scalars(select(Membership).where(Membership.id.in_(billed_ids)))
    for membership in memberships:
        await stop_membership_billing(transaction, membership)
    await session.execute(
        update(PaymentMethod)
        .where(PaymentMethod.studio_id == studio_id, PaymentMethod.disabled_at.is_(None))
        .values(disabled_at=transaction.now)
    )
    await session.execute(delete(SepaCreditor).where(SepaCreditor.studio_id == studio_id))


async def erase_coach_records(transaction: Transaction, studio: Studio) -> None:
    """Erases the coach's notes, and the added clients, who have no account to erase themselves."""
    session = transaction.session
    owner = await session.get_one(User, studio.owner_id)
    membership_ids = select(Membership.id).where(Membership.studio_id == studio.id)
    for model in (ClientRecord, StandingBooking):
        await session.execute(delete(model).where(model.membership_id.in_(membership_ids)))
    await session.execute(delete(ClientImport).where(ClientImport.studio_id == studio.id))
    added_client_ids = (
        select(User.id)
        .join(Membership)
        .where(Membership.studio_id == studio.id, User.password_hash.is_(None))
    )
    await session.execute(delete(Notification).where(Notification.user_id.in_(added_client_ids)))
    await session.execute(
        update(User)
        .where(User.id.in_(added_client_ids))
        .values(build_erased_profile(transaction, owner.locale))
    )


async def detach_photos(transaction: Transaction, studio: Studio) -> list[str | None]:
    categories = await transaction.session.scalars(
        select(Category).where(Category.studio_id == studio.id)
    )
    photo_owners: list[Studio | Category] = [studio, *categories]
    photo_keys = [owner.photo_key for owner in photo_owners]
    for owner in photo_owners:
        owner.photo_key = None
    return photo_keys


async def close_studio(transaction: Transaction, studio_id: UUID) -> list[str | None]:
    """Returns the keys of the photos to delete after the commit."""
    memberships = await lock_studio_rows(transaction, studio_id)
    studio = await transaction.session.get_one(Studio, studio_id)
    studio.closed_at = transaction.now
    await cancel_studio_schedule(transaction, studio_id)
    await stop_studio_billing(transaction, studio_id)
    await notify_users(
        transaction,
        [membership.client_id for membership in memberships],
        studio_id=studio_id,
        topic=NotificationTopic.CLASS_CHANGES,
        message_key="studio_closed",
        values={},
        is_email_required=True,
    )
    await erase_coach_records(transaction, studio)
    announce_studio_change(transaction, studio_id)
    return await detach_photos(transaction, studio)
