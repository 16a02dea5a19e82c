import pytest

from tests.support.planning import Planner


@pytest.fixture
def planner(api, factory, coach):
    return Planner(api, factory, coach)


@pytest.fixture
async def event(factory, coach):
    return await factory.create_event(coach.studio)


@pytest.fixture
async def pack(factory, client):
    return await factory.create_entitlement(client)
