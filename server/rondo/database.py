from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from rondo.settings import Settings

# Both end before the app's own 10-second timeout.
LOCK_TIMEOUT = "8s"
POOL_TIMEOUT_SECONDS = 8


def build_async_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def create_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_async_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Statement parameters hold personal data and must stay out of exception messages.
        hide_parameters=True,
        connect_args={"server_settings": {"lock_timeout": LOCK_TIMEOUT, "timezone": "UTC"}},
    )
