"""Plays half a year at Studio Alma, a week at a time, up to the present."""

import random
from datetime import UTC, datetime, timedelta
from typing import Any
from urllib.parse import urlencode
from zoneinfo import ZoneInfo

import httpx
from anyascii import anyascii
from sqlalchemy import delete, update

from dev.clock import AdjustableClock
from dev.jobs import run_due_jobs
from dev.seed import sample_data as data
from dev.seed.accounts import Account, sign_up
from rondo.context import Context
from rondo.models.notifications import Notification, QueuedEmail
from rondo.models.users import User

HISTORY_WEEKS = 26
# Classes and bookings cover only the last weeks, which keeps seeding quick.
TIMETABLE_WEEKS = 5
LAPSED_CLIENT_COUNT = 3
PLANS = [data.UNLIMITED, data.LARGE_PACK, data.UNLIMITED, data.TWICE_A_WEEK, data.LARGE_PACK]


class StudioHistory:
    def __init__(self, context: Context, clock: AdjustableClock, coach: Account) -> None:
        self.context = context
        self.clock = clock
        self.coach = coach
        self.random = random.Random(7)
        self.join_code = ""
        self.category_ids: dict[str, str] = {}
        self.products: dict[str, dict[str, Any]] = {}
        self.clients: list[Account] = []
        self.pack_buyers: list[Account] = []

    async def open_studio(self) -> None:
        (studio,) = (await self.coach.send_request("GET", "/studios"))["items"]
        self.join_code = studio["joinCode"]
        path = f"/studios/{studio['id']}"
        await self.coach.send_request(
            "PATCH",
            path,
            address=data.STUDIO_ADDRESS,
            taxNumber="FR40303265045",
            vatBasisPoints=2000,
        )
        await self.coach.send_request("PATCH", f"{path}/checklist", isChecklistDismissed=True)
        await self.coach.send_request("PUT", "/sepa/creditor", **data.CREDITOR)
        for name, color in data.CATEGORY_COLORS.items():
            category = await self.coach.send_request("POST", "/categories", name=name, color=color)
            self.category_ids[name] = category["id"]
        for product in data.PRODUCTS:
            category_ids = [self.category_ids[name] for name in product.get("categories", [])]
            fields = {"status": "published", "categoryIds": category_ids} | product
            self.products[product["name"]] = await self.coach.send_request(
                "POST", "/products", **fields
            )

    async def publish_timetable(self) -> None:
        today = self.clock.get_now().date()
        for weekly_class in data.WEEKLY_CLASSES:
            days = [today + timedelta(days=offset) for offset in range(1, 8)]
            first_day = next(day for day in days if day.isoweekday() in weekly_class.iso_weekdays)
            start_at = datetime.combine(first_day, weekly_class.start_time, ZoneInfo(data.TIMEZONE))
            await self.coach.send_request(
                "POST",
                "/events",
                categoryId=self.category_ids[weekly_class.category],
                title=weekly_class.title,
                description=weekly_class.description,
                location=weekly_class.location,
                startAt=start_at.isoformat(),
                durationMin=weekly_class.duration_min,
                capacity=weekly_class.capacity,
                recurrence={"weekdays": weekly_class.iso_weekdays},
            )

    async def join_studio(self, name: str, email: str) -> Account:
        client = await sign_up(self.coach.http_client, name, email)
        await client.send_request("POST", "/studios/join", joinCode=self.join_code)
        return client

    async def add_regular_client(self, name: str) -> None:
        local_part = anyascii(name).lower().replace(" ", ".").replace("'", "")
        client = await self.join_studio(name, f"{local_part}@example.com")
        client_index = len(self.clients)
        await (client.add_mandate() if client_index % 4 == 2 else client.add_card())
        plan = PLANS[client_index % len(PLANS)]
        await client.buy_product(self.products[plan])
        self.clients.append(client)
        if plan == data.LARGE_PACK:
            self.pack_buyers.append(client)

    async def list_events(self, first_offset_days: int, last_offset_days: int) -> list[Any]:
        now = self.clock.get_now()
        bounds = {
            "from": now + timedelta(first_offset_days),
            "to": now + timedelta(last_offset_days),
        }
        query = urlencode({name: instant.isoformat() for name, instant in bounds.items()})
        events = (await self.coach.send_request("GET", f"/events?{query}"))["items"]
        return [
            event
            for event in events
            if bounds["from"] <= datetime.fromisoformat(event["startAt"]) < bounds["to"]
        ]

    async def book_classes(
        self, events: list[Any], clients: list[Account], fill_ratio: float
    ) -> None:
        for event in events:
            attempt_count = round(event["capacity"] * fill_ratio * self.random.uniform(0.7, 1.2))
            for client in self.random.sample(clients, attempt_count):
                # Some are refused, as in life: no credit, the weekly limit, or a full class.
                await client.try_request("POST", "/bookings", eventId=event["id"])

    async def fill_class(self, event: Any) -> None:
        for client in self.clients[LAPSED_CLIENT_COUNT:]:
            await client.try_request("POST", "/bookings", eventId=event["id"])
        for client in self.pack_buyers[-3:]:
            await client.try_request("POST", f"/events/{event['id']}/waitlist")

    async def send_class_news(self, next_event: Any, later_event: Any) -> None:
        text = "Bring a warm layer: we will finish with a long relaxation."
        await self.coach.send_request("POST", f"/events/{next_event['id']}/messages", text=text)
        start_at = datetime.fromisoformat(later_event["startAt"]) + timedelta(minutes=15)
        await self.coach.send_request(
            "PATCH", f"/events/{later_event['id']}", startAt=start_at.isoformat()
        )

    async def record_attendance(self) -> None:
        for event in await self.list_events(-7, 0):
            await self.coach.try_request("POST", f"/events/{event['id']}/check-in")
            if event["bookedCount"] > 0 and self.random.random() < 0.3:
                roster = await self.coach.send_request("GET", f"/events/{event['id']}/roster")
                path = f"/bookings/{roster['entries'][0]['bookingId']}/attendance"
                await self.coach.send_request("PUT", path, status="no_show")

    async def send_debits(self) -> None:
        response = await self.coach.try_request("POST", "/sepa/batches")
        if response.is_success:
            await self.coach.send_request(
                "POST", f"/sepa/batches/{response.json()['id']}/mark-sent"
            )

    async def advance_clock(self, now: datetime) -> None:
        """What was sent before `now` counts as delivered and read."""
        self.clock.set_now(now)
        async with self.context.begin_transaction() as transaction:
            await transaction.session.execute(delete(QueuedEmail))
            await transaction.session.execute(update(Notification).values(read_at=now))
        await run_due_jobs(self.context)

    async def play_week(self, weeks_ago: int) -> None:
        joined_count = round(
            len(data.CLIENT_NAMES) * (HISTORY_WEEKS - weeks_ago + 5) / (HISTORY_WEEKS + 1)
        )
        for name in data.CLIENT_NAMES[len(self.clients) : joined_count]:
            await self.add_regular_client(name)
        for client in self.pack_buyers[weeks_ago % 6 :: 6]:
            await client.buy_product(self.products[data.LARGE_PACK])
        if weeks_ago > 1:
            await self.send_debits()
        if weeks_ago == TIMETABLE_WEEKS:
            await self.publish_timetable()
        if weeks_ago > TIMETABLE_WEEKS:
            return
        await self.record_attendance()
        events = await self.list_events(0, 7)
        if weeks_ago > 3:
            await self.book_classes(events[::2], self.clients[:LAPSED_CLIENT_COUNT], 0.15)
        await self.book_classes(events, self.clients[LAPSED_CLIENT_COUNT:], 0.7)

    async def add_test_clients(self) -> Account:
        """Their subscriptions renew once before today: Camille's is paid, Hugo's is declined."""
        hugo = await self.join_studio("Hugo Simon", "overdue@example.com")
        await hugo.add_card("4000000000000341")
        await hugo.buy_product(self.products[data.UNLIMITED])
        self.clients.append(hugo)
        camille = await self.join_studio("Camille Roux", "client@example.com")
        await camille.add_card()
        await camille.add_mandate()
        for product_name in (data.TWICE_A_WEEK, data.LARGE_PACK, data.SINGLE_CLASS):
            await camille.buy_product(self.products[product_name])
        return camille

    async def play_history(self, now: datetime) -> None:
        await self.open_studio()
        for weeks_ago in range(HISTORY_WEEKS, TIMETABLE_WEEKS - 1, -1):
            await self.advance_clock(now - timedelta(weeks=weeks_ago))
            await self.play_week(weeks_ago)
        camille = await self.add_test_clients()
        for weeks_ago in range(TIMETABLE_WEEKS - 1, 0, -1):
            await self.advance_clock(now - timedelta(weeks=weeks_ago))
            event = (await self.list_events(0, 7))[weeks_ago]
            await camille.send_request("POST", "/bookings", eventId=event["id"])
            await self.play_week(weeks_ago)
        await self.advance_clock(now)
        await self.record_attendance()
        events = await self.list_events(0, 14)
        for event in (events[2], events[8]):
            await camille.send_request("POST", "/bookings", eventId=event["id"])
        await self.fill_class(events[3])
        await self.send_class_news(events[2], events[8])
        await self.book_classes(events[:15], self.clients[LAPSED_CLIENT_COUNT:], 0.65)
        await self.book_classes(events[15:], self.clients[LAPSED_CLIENT_COUNT:], 0.2)


async def add_empty_studio(http_client: httpx.AsyncClient) -> None:
    coach = await sign_up(http_client, "Nina Costa", "new-coach@example.com", "coach")
    (studio,) = (await coach.send_request("GET", "/studios"))["items"]
    client = await sign_up(http_client, "Tom Berger", "new-client@example.com")
    await client.send_request("POST", "/studios/join", joinCode=studio["joinCode"])
    await sign_up(http_client, "Alex Moreau", "no-studio@example.com")


async def seed_sample_data(
    context: Context, clock: AdjustableClock, http_client: httpx.AsyncClient
) -> None:
    now = datetime.now(UTC)
    clock.set_now(now - timedelta(weeks=HISTORY_WEEKS))
    coach = await sign_up(
        http_client, "Léa Martin", "coach@example.com", "coach", studioName="Studio Alma"
    )
    await StudioHistory(context, clock, coach).play_history(now)
    await add_empty_studio(http_client)
    clock.set_now(datetime.now(UTC))
    async with context.begin_transaction() as transaction:
        await transaction.session.execute(delete(QueuedEmail))
        await transaction.session.execute(
            update(User).where(User.email != "new-client@example.com").values(email_verified_at=now)
        )
