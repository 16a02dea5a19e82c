from datetime import datetime

from fastapi import APIRouter

from dev.environment import StandIns
from dev.fake_card_processor import Outcome
from dev.jobs import run_due_jobs
from rondo.adapters.mailer import Email
from rondo.routers.dependencies import ContextDep
from rondo.schemas.base import Instant, Schema


class ClockSetting(Schema):
    now: Instant


class ProcessorSetting(Schema):
    outcome: Outcome | None


class DevState(Schema):
    now: datetime
    outcome: Outcome | None


def create_dev_router(stand_ins: StandIns) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/state")
    async def get_dev_state() -> DevState:
        return DevState(
            now=stand_ins.clock.get_now(), outcome=stand_ins.card_processor.get_forced_outcome()
        )

    @router.put("/clock")
    async def set_clock(setting: ClockSetting) -> DevState:
        stand_ins.clock.set_now(setting.now)
        return await get_dev_state()

    @router.put("/processor")
    async def set_processor_outcome(setting: ProcessorSetting) -> DevState:
        stand_ins.card_processor.force_outcome(setting.outcome)
        return await get_dev_state()

    @router.post("/jobs/run")
    async def run_jobs(context: ContextDep) -> DevState:
        await run_due_jobs(context)
        return await get_dev_state()

    @router.get("/outbox")
    async def list_emails(recipient: str | None = None) -> list[Email]:
        return stand_ins.mailer.list_emails(recipient)

    return router
