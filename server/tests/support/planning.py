"""Drives the scheduling routes as one coach. Dates are in 2027, and today is 11 January."""

from dataclasses import dataclass
from uuid import UUID

from httpx import AsyncClient

from rondo.models.events import Event, EventStatus
from rondo.models.notifications import Notification
from tests.support.factory import Actor, Factory

# Tuesday, 19:00 in Europe/Paris.
FIRST_START = "2027-01-12T18:00:00Z"


@dataclass
class Planner:
    api: AsyncClient
    factory: Factory
    coach: Actor

    async def send_request(self, method, path, **body):
        return await self.api.request(method, path, json=body or None, headers=self.coach.headers)

    async def post_event(self, **overrides):
        category = await self.factory.create_category(self.coach.studio)
        body = {"categoryId": str(category.id), "title": "Flow", "startAt": FIRST_START}
        return await self.send_request("POST", "/events", **body | {"capacity": 10} | overrides)

    async def create_series(self, weekdays=(2,), **recurrence):
        """Returns the events of the new series."""
        response = await self.post_event(recurrence={"weekdays": weekdays, **recurrence})
        response.raise_for_status()
        return await self.list_scheduled_events(
            Event.series_id == UUID(response.json()["seriesId"])
        )

    async def patch_event(self, event, **body):
        return await self.send_request("PATCH", f"/events/{event.id}", **body)

    async def cancel_event(self, event, **body):
        return await self.send_request("POST", f"/events/{event.id}/cancel", **body)

    async def list_scheduled_events(self, *conditions):
        is_scheduled = Event.status == EventStatus.SCHEDULED
        events = await self.factory.list_rows(Event, is_scheduled, *conditions)
        return sorted(events, key=lambda event: event.start_at)

    async def list_starts(self):
        """Returns the UTC start of each scheduled event, as `MM-DD HH:MM`."""
        return [f"{event.start_at:%m-%d %H:%M}" for event in await self.list_scheduled_events()]

    async def book_client(self, event, client, entitlement=None):
        """Returns the booking's id. Without `entitlement`, the booking is complimentary."""
        payment = {"entitlementId": str(entitlement.id)} if entitlement else {"complimentary": True}
        response = await self.send_request(
            "POST", "/bookings", eventId=str(event.id), clientId=str(client.user.id), **payment
        )
        return response.raise_for_status().json()["id"]

    async def get_roster(self, event):
        return (await self.send_request("GET", f"/events/{event.id}/roster")).json()

    async def list_notifications(self, message_key):
        return await self.factory.list_rows(Notification, Notification.message_key == message_key)
