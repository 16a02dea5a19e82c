import asyncio
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from rondo.context import Context, Transaction
from rondo.errors import NotFoundError
from rondo.models.notifications import CalendarFeed
from rondo.models.users import User
from rondo.schemas.notifications import CalendarFeedResponse, CalendarStatusResponse
from rondo.services.accounts.rate_limits import check_rate_limit
from rondo.services.notifications.calendar_entries import build_calendar, list_entry_rows

TOKEN_BYTES = 24
MAX_FETCHES_PER_HOUR = 120


def build_feed_response(transaction: Transaction, feed: CalendarFeed) -> CalendarFeedResponse:
    url = f"{transaction.settings.public_url}/calendars/{feed.token}.ics"
    return CalendarFeedResponse(url=url, last_fetched_at=feed.last_fetched_at)


async def get_calendar_status(transaction: Transaction, user_id: UUID) -> CalendarStatusResponse:
    feed = await transaction.session.get(CalendarFeed, user_id)
    return CalendarStatusResponse(feed=build_feed_response(transaction, feed) if feed else None)


async def create_calendar_feed(transaction: Transaction, user_id: UUID) -> CalendarFeedResponse:
    """Keeps an existing feed, so adding it on a second device does not break the first."""
    # DO NOTHING would return no row for an existing feed.
    feeds = await transaction.session.scalars(
        insert(CalendarFeed)
        .values(user_id=user_id, token=secrets.token_urlsafe(TOKEN_BYTES))
        .on_conflict_do_update(index_elements=[CalendarFeed.user_id], set_={"user_id": user_id})
        .returning(CalendarFeed)
    )
    return build_feed_response(transaction, feeds.one())


async def revoke_calendar_feed(transaction: Transaction, user_id: UUID) -> None:
    await transaction.session.execute(delete(CalendarFeed).where(CalendarFeed.user_id == user_id))


async def render_calendar_feed(context: Context, token: str) -> bytes:
    async with context.begin_transaction() as transaction:
        user_id = await transaction.session.scalar(
            update(CalendarFeed)
            .where(CalendarFeed.token == token)
            .values(last_fetched_at=transaction.now)
            .returning(CalendarFeed.user_id)
        )
    if user_id is None:
        raise NotFoundError("Calendar")
    await check_rate_limit(context, "calendar", user_id, MAX_FETCHES_PER_HOUR, timedelta(hours=1))
    async with context.begin_transaction() as transaction:
        user = await transaction.session.get_one(User, user_id)
        rows = await list_entry_rows(transaction, user)
    # Serialising a large timetable would block the event loop.
    return await asyncio.to_thread(build_calendar, rows, user, transaction.now)
