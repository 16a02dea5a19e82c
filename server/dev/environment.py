"""Settings and stand-ins of the dev entry point."""

import getpass
import os
from dataclasses import dataclass
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from dev.clock import AdjustableClock
from dev.fake_card_processor import FakeCardProcessor
from dev.outbox_mailer import OutboxMailer
from rondo.adapters.file_storage import DirectoryFileStorage
from rondo.context import Adapters
from rondo.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = f"postgresql://{getpass.getuser()}@127.0.0.1:5432/rondo_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


@dataclass(frozen=True)
class StandIns(Adapters):
    clock: AdjustableClock
    mailer: OutboxMailer
    card_processor: FakeCardProcessor


def get_api_port() -> int:
    return int(os.environ.get("API_PORT", "8000"))


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def get_state_directory(database_url: str) -> Path:
    """Holds the stand-ins' files, which belong with one database."""
    return SERVER_DIRECTORY / ".dev-state" / str(make_url(database_url).database)


def create_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        redis_key_prefix=str(make_url(database_url).database),
        session_secret=SecretStr("development-only-session-secret-value"),
        iban_encryption_keys=SecretStr("ZGV2ZWxvcG1lbnQtb25seS1pYmFuLWtleS0wMDAwMDA="),
        public_url=os.environ.get("PUBLIC_URL", f"http://127.0.0.1:{get_api_port()}"),
        password_hash_rounds=4,
        rate_limit_multiplier=1000,
    )


def create_stand_ins(state_directory: Path) -> StandIns:
    state_directory.mkdir(parents=True, exist_ok=True)
    return StandIns(
        clock=AdjustableClock(state_directory / "clock_offset"),
        mailer=OutboxMailer(state_directory / "outbox.jsonl"),
        file_storage=DirectoryFileStorage(state_directory / "uploads"),
        card_processor=FakeCardProcessor(state_directory / "processor.sqlite"),
    )
