import pytest

from tests.support.billing import BillingDriver


@pytest.fixture
def billing(api, factory, coach, client):
    return BillingDriver(api, factory, coach, client)


@pytest.fixture
async def pack(factory, coach):
    return await factory.create_product(coach.studio)


@pytest.fixture
async def plan(factory, coach):
    return await factory.create_subscription_product(coach.studio)


@pytest.fixture
async def card(factory, client):
    return await factory.create_card(client)
