"""One JSON object per line on stderr, for this package and for its libraries."""

import logging
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def describe_exception(error: BaseException) -> list[dict[str, object]]:
    """Lists `error` and its causes by type and stack.

    Messages and local variables are omitted: drivers and validators quote the values that they
    reject, which may be a password, a token, a card number or an IBAN.
    """
    descriptions: list[dict[str, object]] = []
    pending_errors, seen_ids = [error], set()
    while pending_errors:
        current = pending_errors.pop()
        if id(current) in seen_ids:
            continue
        seen_ids.add(id(current))
        frames = traceback.walk_tb(current.__traceback__)
        description: dict[str, object] = {
            "type": f"{type(current).__module__}.{type(current).__qualname__}",
            "stack": [
                f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in frames
            ],
        }
        for name in ("errno", "sqlstate", "constraint_name"):
            if value := getattr(current, name, None):
                description[name] = value
        descriptions.append(description)
        if cause := current.__cause__ or current.__context__:
            pending_errors.append(cause)
        if isinstance(current, BaseExceptionGroup):
            pending_errors.extend(current.exceptions)
    return descriptions


def format_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    return describe_exception(exc_info[1])


def configure_logging() -> None:
    """Called once by an entry point, in place of Uvicorn's and Celery's own configuration."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    # Libraries log from WARNING up. Below it Uvicorn prints URLs, which may hold a calendar token.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("rondo").setLevel(logging.INFO)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        library_logger = logging.getLogger(name)
        library_logger.handlers.clear()
        library_logger.setLevel(logging.WARNING)
        library_logger.propagate = True
