"""Drives payments and subscriptions through the API."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.fake_card_processor import Outcome
from dev.jobs import run_due_jobs
from rondo.models.entitlements import Entitlement
from rondo.models.notifications import Notification
from rondo.models.purchases import PaymentAttempt


def build_paris_time(day, hour=9, minute=0):
    return datetime.combine(date.fromisoformat(day), time(hour, minute), ZoneInfo("Europe/Paris"))


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_refusal(response):
    return response.status_code, response.json()["code"]


class BillingDriver:
    def __init__(self, api, factory, coach, client):
        self.api = api
        self.factory = factory
        self.context = factory.context
        self.coach = coach
        self.client = client

    async def send_request(self, method, path, body=None, *, actor=None, idempotency_key=None):
        headers = (actor or self.client).headers
        if idempotency_key:
            headers["Idempotency-Key"] = idempotency_key
        return await self.api.request(method, path, json=body, headers=headers)

    async def list_items(self, path, **options):
        return read_json(await self.send_request("GET", path, **options))["items"]

    def set_date(self, day, hour=9, minute=0):
        self.context.adapters.clock.set_now(
            build_paris_time(day, hour, minute).astimezone(ZoneInfo("UTC"))
        )

    async def run_jobs_on(self, *days):
        for day in days:
            self.set_date(day)
            await run_due_jobs(self.context)

    async def run_jobs_daily(self, first_day, day_count):
        first_date = date.fromisoformat(first_day)
        await self.run_jobs_on(*(str(first_date + timedelta(days)) for days in range(day_count)))

    async def run_jobs_after(self, **duration):
        self.context.adapters.clock.advance(**duration)
        await run_due_jobs(self.context)

    async def post_checkout(self, product, card=None, *, amount_cents=None, **options):
        body = {
            "productId": str(product.id),
            "methodId": card and str(card.id),
            "amountCents": product.price_cents if amount_cents is None else amount_cents,
        }
        path = "/billing/subscriptions" if product.billing_period else "/billing/charges"
        return await self.send_request("POST", path, body, **options)

    async def subscribe(self, outcome=Outcome.SUCCEED, *, card=None, **terms):
        product = await self.factory.create_subscription_product(self.coach.studio, **terms)
        card = card or await self.factory.create_card(self.client, outcome)
        return read_json(await self.post_checkout(product, card))

    async def create_past_due_subscription(self, **terms):
        """Started on 11 January. Its renewal of 11 February was declined."""
        subscription = await self.subscribe(Outcome.FAIL_RENEWAL, **terms)
        await self.run_jobs_on("2027-02-11")
        return subscription

    async def call_subscription(self, method, subscription, suffix="", body=None, **options):
        path = f"/billing/subscriptions/{subscription['id']}{suffix}"
        return await self.send_request(method, path, body, **options)

    async def fetch_subscription(self, subscription, suffix="", **options):
        return read_json(await self.call_subscription("GET", subscription, suffix, **options))

    async def post_action(self, subscription, action, body=None, **options):
        return await self.call_subscription("POST", subscription, f"/{action}", body, **options)

    async def set_method(self, subscription, card):
        body = {"methodId": str(card.id)}
        return await self.call_subscription("PUT", subscription, "/method", body)

    async def post_pause(self, subscription, first_day, last_day, **options):
        body = {"firstDay": first_day, "lastDay": last_day, "reason": "Knee injury"}
        return await self.post_action(subscription, "pauses", body, **options)

    async def post_booking(self, day):
        start_at = build_paris_time(day, hour=19)
        event = await self.factory.create_event(self.coach.studio, start_at=start_at)
        return await self.send_request("POST", "/bookings", {"eventId": str(event.id)})

    async def list_periods(self):
        entitlements = await self.factory.list_rows(Entitlement)
        return sorted(entitlements, key=lambda entitlement: entitlement.valid_from)

    async def list_attempt_dates(self):
        attempts = await self.factory.list_rows(PaymentAttempt)
        return sorted(str(attempt.created_at.date()) for attempt in attempts)

    async def list_message_keys(self, actor=None):
        condition = Notification.user_id == (actor or self.client).user.id
        return [row.message_key for row in await self.factory.list_rows(Notification, condition)]
