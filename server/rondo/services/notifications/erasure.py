from sqlalchemy import delete

from rondo.context import Transaction
from rondo.models.notifications import CalendarFeed, EmailOptOut, Notification
from rondo.models.users import User


async def erase_notification_data(transaction: Transaction, user: User) -> None:
    """Queued e-mails stay: they may hold a receipt, and each is deleted once it is sent."""
    for model in (Notification, EmailOptOut, CalendarFeed):
        await transaction.session.execute(delete(model).where(model.user_id == user.id))
