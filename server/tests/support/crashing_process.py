"""Runs a checkout or the due jobs, and dies between the processor's answer and the commit.

Arguments: database URL, state directory, time, and for a checkout a token and a JSON body.
"""

import asyncio
import json
import os
import signal
import sys
from dataclasses import replace
from datetime import datetime
from pathlib import Path

import httpx

from dev.environment import create_dev_settings, create_stand_ins
from dev.fake_card_processor import FakeCardProcessor
from dev.jobs import run_due_jobs
from rondo.main import create_app
from tests.support.clock import FrozenClock


class CrashingProcessor(FakeCardProcessor):
    async def create_charge(self, **arguments):
        await super().create_charge(**arguments)
        os.kill(os.getpid(), signal.SIGKILL)


async def run_until_crash(database_url, state_directory, now, token=None, body=None):
    adapters = replace(
        create_stand_ins(Path(state_directory)),
        clock=FrozenClock(datetime.fromisoformat(now)),
        card_processor=CrashingProcessor(Path(state_directory) / "processor.sqlite"),
    )
    app = create_app(create_dev_settings(database_url), adapters)
    if token is None:
        await run_due_jobs(app.state.context)
        return
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app=app)) as api:
        await api.post(
            "http://rondo.test/billing/charges",
            json=json.loads(body),
            headers={"Authorization": f"Bearer {token}"},
        )


if __name__ == "__main__":
    asyncio.run(run_until_crash(*sys.argv[1:]))
