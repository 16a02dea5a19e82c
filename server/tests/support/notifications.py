from rondo.models.bookings import Booking
from rondo.models.notifications import NotificationTopic
from rondo.services.notifications.outbox import notify_users


async def send_notification(context, actor, name="5-class pack", **overrides):
    arguments = {
        "studio_id": actor.studio.id,
        "topic": NotificationTopic.CREDITS,
        "message_key": "credits_expiring",
        "values": {"count": 2, "name": name, "valid_until": "18 January 2027"},
    }
    async with context.begin_transaction() as transaction:
        await notify_users(transaction, [actor.user.id], **arguments | overrides)


async def insert_booking(factory, client, event, **overrides):
    defaults = {
        "event_id": event.id,
        "membership_id": client.membership.id,
        "booked_by": client.user.id,
        "complimentary": True,
        "holds_credit": False,
        "created_at": factory.now,
    }
    return await factory.insert_row(Booking, defaults, overrides)


async def update_row(context, row, **values):
    async with context.begin_transaction() as transaction:
        stored_row = await transaction.session.get_one(type(row), row.id)
        for name, value in values.items():
            setattr(stored_row, name, value)
