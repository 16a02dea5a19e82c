import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

import uvicorn
from websockets.asyncio.client import connect

from rondo.adapters.live_updates import LIVE_UPDATE_BATCH, LiveUpdate, build_channel_name
from tests.support.processes import WAIT_TIMEOUT_SECONDS, find_free_port, wait_until


@asynccontextmanager
async def serve_app(app):
    """Serves `app` with its lifespan from this process, so it shares the test's clock."""
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, host="127.0.0.1", port=port, log_config=None))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        server.should_exit = True
        await task


async def wait_for_redis_subscribers(context, subscriber_count=1):
    update = LiveUpdate(studio_id=uuid4())
    channel_name = build_channel_name(context.settings.redis_key_prefix, update.studio_id)

    async def has_all_subscribers():
        batch = LIVE_UPDATE_BATCH.dump_json([update])
        return await context.redis.publish(channel_name, batch) >= subscriber_count

    await wait_until(has_all_subscribers)


def connect_socket(api_url):
    return connect(f"{api_url.replace('http', 'ws', 1)}/live", proxy=None)


async def receive_message(socket):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while (message := json.loads(await socket.recv()))["type"] == "heartbeat":
            pass
        return message


@asynccontextmanager
async def open_authenticated_socket(api_url, actor):
    async with connect_socket(api_url) as socket:
        await socket.send(json.dumps({"token": actor.token}))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return socket.close_code
