import logging
from contextlib import redirect_stderr
from io import StringIO

import pytest
import structlog

from rondo.logs import configure_logging


@pytest.fixture
def log_stream(monkeypatch):
    """Production's JSON logging, written to the returned stream."""
    monkeypatch.setattr(logging.root, "handlers", [])
    previous_configuration = structlog.get_config()
    with redirect_stderr(StringIO()) as stream:
        configure_logging()
    yield stream
    structlog.configure(**previous_configuration)
