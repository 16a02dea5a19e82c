from unittest.mock import Mock

import pytest
from sqlalchemy import event

from tests.support.shop import buy_product, list_items


async def add_purchases(api, factory, client, purchase_count):
    for _ in range(purchase_count):
        product = await factory.create_product(client.studio, once_per_client=True)
        await buy_product(api, client, product, await factory.create_card(client))


@pytest.mark.parametrize("path", ["/products", "/billing/methods", "/me/purchases"])
async def test_statement_count_is_independent_of_the_row_count(api, context, factory, client, path):
    async def count_statements():
        listener = Mock()
        event.listen(context.engine.sync_engine, "before_cursor_execute", listener)
        await list_items(api, client, path)
        event.remove(context.engine.sync_engine, "before_cursor_execute", listener)
        return listener.call_count

    await add_purchases(api, factory, client, 1)
    expected_count = await count_statements()

    await add_purchases(api, factory, client, 4)

    assert await count_statements() == expected_count > 0
