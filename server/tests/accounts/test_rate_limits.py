import asyncio

import httpx
import pytest
from redis.asyncio import Redis

from tests.support.accounts import EMAIL, post_sign_in, sign_up

pytestmark = pytest.mark.usefixtures("production_rate_limits")


def create_api_client(app, ip_address):
    transport = httpx.ASGITransport(app=app, client=(ip_address, 50000))
    return httpx.AsyncClient(transport=transport, base_url="http://rondo.test")


async def send_wrong_passwords(api, request_count):
    requests = (post_sign_in(api, password="wrong password") for _ in range(request_count))
    return [response.status_code for response in await asyncio.gather(*requests)]


async def test_parallel_password_guesses_stop_at_the_limit(api):
    await sign_up(api)

    status_codes = await send_wrong_passwords(api, 25)

    assert sorted(status_codes) == [401] * 10 + [429] * 15


async def test_limit_also_refuses_the_correct_password_and_gives_the_delay(api, clock):
    await sign_up(api)
    await send_wrong_passwords(api, 10)
    clock.advance(minutes=5)

    response = await post_sign_in(api)

    assert response.status_code == 429
    assert response.json()["details"] == {"retryAfterMinutes": 10}


async def test_limit_ends_with_its_window(api, clock):
    await sign_up(api)
    await send_wrong_passwords(api, 11)
    clock.advance(minutes=15)

    assert (await post_sign_in(api)).status_code == 200


async def test_successful_sign_ins_do_not_count(api):
    await sign_up(api)

    status_codes = {(await post_sign_in(api)).status_code for _ in range(12)}

    assert status_codes == {200}


async def test_guesses_from_one_ip_address_do_not_lock_the_owner_out(api, shared_app):
    await sign_up(api)
    await send_wrong_passwords(create_api_client(shared_app, "192.0.2.1"), 50)

    assert (await post_sign_in(api)).status_code == 200


async def test_guesses_from_many_ip_addresses_share_the_limit_of_the_email(shared_app):
    for index in range(3):
        await send_wrong_passwords(create_api_client(shared_app, f"192.0.2.{index}"), 10)

    assert await send_wrong_passwords(create_api_client(shared_app, "192.0.2.9"), 1) == [429]


async def test_addresses_of_one_ipv6_network_share_a_limit(shared_app):
    await send_wrong_passwords(create_api_client(shared_app, "2001:db8::1"), 10)

    assert await send_wrong_passwords(create_api_client(shared_app, "2001:db8::2"), 1) == [429]


async def test_limit_holds_while_redis_is_down(api, context, monkeypatch, tmp_path):
    monkeypatch.setattr(context, "redis", Redis(unix_socket_path=str(tmp_path / "absent.sock")))

    assert sorted(await send_wrong_passwords(api, 11)) == [401] * 10 + [429]


async def test_sixth_reset_code_in_an_hour_returns_429(api):
    responses = [
        await api.post("/auth/password-reset/code", json={"email": EMAIL}) for _ in range(6)
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_wrong_reset_codes_are_limited_per_day(api, clock):
    body = {"email": EMAIL, "code": "000000", "password": "a new password"}
    for _ in range(20):
        await api.post("/auth/password-reset", json=body)
    clock.advance(hours=23)

    assert (await api.post("/auth/password-reset", json=body)).status_code == 429


@pytest.mark.parametrize("path", ["/join-codes", "/join"])
async def test_join_code_guesses_are_limited_per_ip_address(api, coach, path):
    for index in range(30):
        await api.get(f"{path}/{index:06}")

    assert (await api.get(f"{path}/{coach.studio.join_code}")).status_code == 429


async def test_join_code_guesses_are_limited_per_user(api, client):
    responses = [
        await api.post("/studios/join", json={"joinCode": f"{index:06}"}, headers=client.headers)
        for index in range(11)
    ]

    assert [response.status_code for response in responses] == [404] * 10 + [429]
