"""Servers on free loopback ports that one test owns, and may therefore stop."""

import asyncio
import email.policy
import os
import shutil
import signal
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port, wait_until

# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


class RedisServer:
    def __init__(self, directory):
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}"
        self._directory = directory

    async def start(self):
        options = ["--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self._process = await asyncio.create_subprocess_exec(
            "redis-server", *options, cwd=self._directory
        )
        await wait_until(self._is_listening)

    async def stop(self):
        with suppress(ProcessLookupError):
            self._process.kill()
        await self._process.wait()

    def suspend(self):
        """The port then accepts connections and never answers, as with lost packets."""
        self._process.send_signal(signal.SIGSTOP)

    async def _is_listening(self):
        with suppress(ConnectionRefusedError):
            _, writer = await asyncio.open_connection("127.0.0.1", self.port)
            writer.close()
            return True
        return False


class PostgresServer:
    def __init__(self, data_directory):
        self.port = find_free_port()
        self.url = f"postgresql://rondo@127.0.0.1:{self.port}"
        self._data_directory = data_directory
        bindir_output = subprocess.check_output(["pg_config", "--bindir"], text=True)
        self._program_directory = Path(bindir_output.strip())

    async def create_cluster(self):
        if POSTGRES_USER:
            shutil.chown(self._data_directory, POSTGRES_USER)
        options = [
            "--username=rondo",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        ]
        assert await (await self._start_program("initdb", *options, "-D", ".")).wait() == 0

    async def start(self):
        options = ["-D", ".", "-h", "127.0.0.1", "-p", str(self.port), "-k", "", "-c", "fsync=off"]
        self._process = await self._start_program("postgres", *options)
        await wait_until(self._is_ready)

    async def stop(self):
        """An immediate shutdown, so the next start runs crash recovery."""
        with suppress(ProcessLookupError):
            self._process.send_signal(signal.SIGQUIT)
        await self._process.wait()

    def _start_program(self, name, *arguments):
        return asyncio.create_subprocess_exec(
            self._program_directory / name, *arguments, cwd=self._data_directory, user=POSTGRES_USER
        )

    async def _is_ready(self):
        options = ["--quiet", "-h", "127.0.0.1", "-p", str(self.port), "-U", "rondo"]
        return await (await self._start_program("pg_isready", *options)).wait() == 0


class RecordingHandler:
    def __init__(self, recipient_reply):
        self.recipient_reply = recipient_reply
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@contextmanager
def run_smtp_server(port, recipient_reply="250 OK", **options):
    handler = RecordingHandler(recipient_reply)
    controller = Controller(handler, hostname="127.0.0.1", port=port, ready_timeout=30, **options)
    controller.start()
    try:
        yield handler.messages
    finally:
        controller.stop()
