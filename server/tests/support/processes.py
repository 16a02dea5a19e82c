"""Real API and worker processes on the test database. They read the real time, not `clock`."""

import asyncio
import inspect
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

import httpx

from dev.environment import (
    SERVER_DIRECTORY,
    create_dev_settings,
    create_stand_ins,
    get_state_directory,
)
from rondo.worker import create_worker

WAIT_TIMEOUT_SECONDS = 90


@dataclass
class ApiProcess:
    url: str
    process: asyncio.subprocess.Process


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def load_process_stand_ins(database_url):
    """The clock, outbox and card processor that these processes share."""
    return create_stand_ins(get_state_directory(database_url))


async def wait_until(get_value):
    """Polls `get_value`, a plain or async function, and returns its first truthy result."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(0.05)


async def is_listening(url):
    with suppress(httpx.TransportError):
        async with httpx.AsyncClient() as http_client:
            return bool(await http_client.get(url))
    return False


@asynccontextmanager
async def run_python(arguments, **environment):
    process = await asyncio.create_subprocess_exec(
        sys.executable, *arguments, cwd=SERVER_DIRECTORY, env=os.environ | environment
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


@asynccontextmanager
async def run_api_process(database_url, **environment):
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    environment |= {"DATABASE_URL": database_url, "API_PORT": str(port), "API_HOST": "127.0.0.1"}
    async with run_python(["-m", "dev.api", "--no-seed"], **environment) as process:
        await wait_until(lambda: is_listening(url))
        yield ApiProcess(url, process)


def run_worker_process(database_url, **environment):
    """A single-process worker without beat. Start a scan with `enqueue_job_scan`."""
    arguments = ["-m", "celery", "--quiet", "--app", "dev.worker", "worker", "--pool", "solo"]
    options = ["--without-mingle", "--without-gossip", "--without-heartbeat"]
    return run_python(arguments + options, DATABASE_URL=database_url, **environment)


def enqueue_job_scan(database_url, job_name):
    celery = create_worker(create_dev_settings(database_url), load_process_stand_ins(database_url))
    celery.send_task("enqueue_due_ids", args=[job_name])
