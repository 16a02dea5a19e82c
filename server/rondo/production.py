"""The production entry point: `python -m rondo.production <api|worker|beat> [Celery options]`."""

import pkgutil
import sys
from collections.abc import Callable

import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from rondo.adapters.card_processor import CardProcessor
from rondo.adapters.clock import SystemClock
from rondo.adapters.file_storage import DirectoryFileStorage
from rondo.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from rondo.context import Adapters
from rondo.logs import configure_logging
from rondo.main import create_app
from rondo.settings import Settings
from rondo.worker import create_worker

MAX_SOCKET_MESSAGE_BYTES = 4096


class ProcessSettings(BaseSettings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_process_count: int = 1
    # `module:function`, which returns the operator's CardProcessor. Without it no card is offered.
    card_processor_factory: str | None = None


def create_card_processor(factory_name: str | None) -> CardProcessor | None:
    if not factory_name:
        return None
    factory: Callable[[], CardProcessor] = pkgutil.resolve_name(factory_name)
    return factory()


def load_configuration() -> tuple[Settings, Adapters]:
    try:
        settings, smtp_settings = Settings(), SmtpSettings()
    except ValidationError as error:
        # The error's own text would print the values of the secrets.
        problems = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        sys.exit(f"Invalid settings. {'. '.join(problems)}.")
    return settings, Adapters(
        clock=SystemClock(),
        mailer=SmtpMailer(smtp_settings),
        file_storage=DirectoryFileStorage(settings.upload_directory),
        card_processor=create_card_processor(ProcessSettings().card_processor_factory),
    )


def create_production_app() -> FastAPI:
    configure_logging()
    return create_app(*load_configuration())


def run_api() -> None:
    # Fails once here, not in a loop of restarted processes.
    load_configuration()
    process_settings = ProcessSettings()
    uvicorn.run(
        "rondo.production:create_production_app",
        factory=True,
        host=process_settings.api_host,
        port=process_settings.api_port,
        workers=process_settings.api_process_count,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


def run_celery(arguments: list[str]) -> None:
    configure_logging()
    celery = create_worker(*load_configuration())
    celery.conf.worker_hijack_root_logger = False
    celery.start(["--quiet", *arguments])


if __name__ == "__main__":
    match sys.argv[1:]:
        case ["api"]:
            run_api()
        case ["worker" | "beat", *_]:
            run_celery(sys.argv[1:])
        case _:
            sys.exit(__doc__)
