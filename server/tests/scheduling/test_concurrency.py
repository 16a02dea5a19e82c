import asyncio

from rondo.models.bookings import Booking, BookingStatus
from rondo.models.entitlements import Entitlement

CLIENT_COUNT = 12


async def create_clients_with_packs(factory, studio):
    clients = [await factory.create_client(studio) for _ in range(CLIENT_COUNT)]
    for client in clients:
        await factory.create_entitlement(client)
    return clients


def send_bookings(api, clients, events):
    return [
        api.post("/bookings", json={"eventId": str(event.id)}, headers=client.headers)
        for client in clients
        for event in events
    ]


async def test_closure_racing_bookings_leaves_no_credit_used(api, planner, factory, coach):
    events = await planner.create_series(lastDay="2027-01-19")
    requests = send_bookings(api, await create_clients_with_packs(factory, coach.studio), events)
    closure = planner.send_request("POST", "/closures", firstDay="2027-01-12", lastDay="2027-01-19")
    requests.insert(CLIENT_COUNT // 2, closure)

    await asyncio.gather(*requests)

    assert await factory.list_rows(Entitlement, Entitlement.credits_used > 0) == []
    assert await factory.list_rows(Booking, Booking.status != BookingStatus.CANCELLED) == []


async def test_capacity_cut_racing_bookings_never_overbooks(api, planner, factory, coach, event):
    requests = send_bookings(api, await create_clients_with_packs(factory, coach.studio), [event])

    await asyncio.gather(planner.patch_event(event, capacity=6), *requests)

    event = await factory.reload_row(event)
    assert len(await factory.list_rows(Booking)) == event.booked_count == event.capacity


async def test_series_racing_closure_leaves_closed_day_empty(planner):
    await asyncio.gather(
        planner.create_series(lastDay="2027-01-26"),
        planner.send_request("POST", "/closures", firstDay="2027-01-19", lastDay="2027-01-19"),
    )

    assert await planner.list_starts() == ["01-12 18:00", "01-26 18:00"]
