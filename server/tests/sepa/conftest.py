import pytest

from tests.support.sepa import SepaDriver


@pytest.fixture
def new_studio(api, factory, coach):
    """A studio that has not set up direct debit."""
    return SepaDriver(api, factory, coach)


@pytest.fixture
async def sepa(api, factory, coach):
    driver = SepaDriver(api, factory, coach)
    await driver.save_creditor()
    return driver


@pytest.fixture
async def other_sepa(api, factory):
    driver = SepaDriver(api, factory, await factory.create_coach())
    await driver.save_creditor()
    return driver


@pytest.fixture
async def purchase(sepa, client):
    return await sepa.buy_pack(client)


@pytest.fixture
async def sent_batch(sepa, purchase):
    return await sepa.send_batch()


@pytest.fixture
async def debit(sepa, sent_batch):
    (debit,) = await sepa.list_debits(sent_batch)
    return debit
