from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from rondo.models.bookings import Booking, BookingStatus
from rondo.models.events import EventSeries
from rondo.models.notifications import Notification
from rondo.models.subscriptions import Subscription, SubscriptionStatus
from rondo.services.bookings.locks import lock_events_and_clients
from rondo.services.bookings.release import cancel_event_bookings

PARIS = ZoneInfo("Europe/Paris")


def get_paris_time(month, day, hour=18, minute=0):
    return datetime(2027, month, day, hour, minute, tzinfo=PARIS).astimezone(UTC)


async def post_booking(api, actor, event, idempotency_key=None, **body):
    headers = actor.headers | ({"Idempotency-Key": idempotency_key} if idempotency_key else {})
    fields = {
        name: value if isinstance(value, bool) else str(value) for name, value in body.items()
    }
    return await api.post("/bookings", json={"eventId": str(event.id), **fields}, headers=headers)


async def book_event(api, actor, event, **body):
    response = await post_booking(api, actor, event, **body)
    assert response.status_code == 201, response.text
    return response.json()


async def post_cancellation(api, actor, booking, **body):
    url = f"/bookings/{booking['id']}/cancel"
    return await api.post(url, json=body or None, headers=actor.headers)


async def join_waitlist(api, client, event):
    return await api.post(f"/events/{event.id}/waitlist", headers=client.headers)


async def get_json(api, actor, url, **params):
    response = await api.get(url, params=params, headers=actor.headers)
    assert response.status_code == 200, response.text
    return response.json()


async def get_event(api, actor, event):
    return await get_json(api, actor, f"/events/{event.id}")


async def get_options(api, client, event):
    return await get_json(api, client, f"/events/{event.id}/booking-options")


def get_refusal(response):
    return response.status_code, response.json().get("code")


async def get_credits_used(factory, entitlement):
    return (await factory.reload_row(entitlement)).credits_used


async def list_message_keys(factory, client):
    notifications = await factory.list_rows(Notification, Notification.user_id == client.user.id)
    return sorted(notification.message_key for notification in notifications)


async def list_live_bookings(factory, *conditions):
    return await factory.list_rows(Booking, Booking.status != BookingStatus.CANCELLED, *conditions)


async def create_client_with_pack(factory, studio, **pack_overrides):
    client = await factory.create_client(studio)
    await factory.create_entitlement(client, **pack_overrides)
    return client


async def create_subscription(factory, client, **overrides):
    product = await factory.create_subscription_product(client.studio)
    today = factory.now.date()
    defaults = product.copy_terms() | {
        "studio_id": client.studio.id,
        "membership_id": client.membership.id,
        "product_id": product.id,
        "status": SubscriptionStatus.ACTIVE,
        "start_date": today,
        "current_period_start": today,
        "next_billing_date": today + timedelta(days=31),
        "commitment_ends_at": today,
        "created_at": factory.now,
    }
    return await factory.insert_row(Subscription, defaults, overrides)


async def create_period(factory, client, subscription, **overrides):
    defaults = {
        "name": "Unlimited",
        "subscription_id": subscription.id,
        "period_index": 0,
        "credits_total": None,
    }
    return await factory.create_entitlement(client, **defaults | overrides)


async def create_series_events(factory, studio, days, **event_overrides):
    """One event at 18:00 on each of `days`, in a series that generates no further one."""
    category = await factory.create_category(studio)
    defaults = {
        "studio_id": studio.id,
        "category_id": category.id,
        "title": "Vinyasa Flow",
        "duration_min": 60,
        "capacity": 10,
        "cutoff_hours": 2,
        "weekdays": sorted({day.isoweekday() for day in days}),
        "interval_weeks": 1,
        "first_day": days[0],
        "last_day": days[-1],
        "generated_until": days[-1],
        "start_time": time(18),
        "timezone": studio.timezone,
    }
    series = await factory.insert_row(EventSeries, defaults, {})
    return [
        await factory.create_event(
            studio,
            category_id=category.id,
            series_id=series.id,
            occurrence_date=day,
            start_at=get_paris_time(day.month, day.day),
            **event_overrides,
        )
        for day in days
    ]


async def cancel_all_bookings(context, event):
    async with context.begin_transaction() as transaction:
        await lock_events_and_clients(transaction, [event.id], include_booked=True)
        return (await cancel_event_bookings(transaction, [event.id]))[event.id]
