import asyncio

import pytest

from rondo.models.events import Category
from rondo.models.products import Product

PACK = {"type": "pack", "name": "Five", "priceCents": 7500, "credits": 5, "validityDays": 60}


def post_with_key(api, coach, path, body, idempotency_key="key-1"):
    return api.post(path, json=body, headers=coach.headers | {"Idempotency-Key": idempotency_key})


@pytest.mark.parametrize(
    ("path", "body", "model"),
    [("/products", PACK, Product), ("/categories", {"name": "Yoga"}, Category)],
)
async def test_concurrent_replays_return_one_row(api, factory, coach, path, body, model):
    responses = await asyncio.gather(*(post_with_key(api, coach, path, body) for _ in range(4)))

    (row,) = await factory.list_rows(model)
    assert [response.json()["id"] for response in responses] == [str(row.id)] * 4


async def test_another_key_creates_another_row(api, factory, coach):
    await post_with_key(api, coach, "/products", PACK)

    await post_with_key(api, coach, "/products", PACK, "key-2")

    assert len(await factory.list_rows(Product)) == 2


async def test_key_of_another_studio_is_not_a_replay(api, factory, coach):
    await post_with_key(api, await factory.create_coach(), "/products", PACK)

    response = await post_with_key(api, coach, "/products", PACK)

    assert response.json()["studioId"] == str(coach.studio.id)
