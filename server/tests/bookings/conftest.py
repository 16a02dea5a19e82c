import pytest


@pytest.fixture
async def event(factory, coach):
    """Tomorrow at 09:00, with ten spots and a two-hour cutoff."""
    return await factory.create_event(coach.studio)


@pytest.fixture
async def pack(factory, client):
    return await factory.create_entitlement(client)
