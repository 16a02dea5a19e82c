from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from rondo.settings import Settings

# Both end before the app's own 10-second timeout.
LOCK_TIMEOUT = "8s"
POOL_TIMEOUT_SECONDS = 8
SERVER_SETTINGS = {
    "lock_timeout": LOCK_TIMEOUT,
    "timezone": "UTC",
    # The default assumes a rotating disk, and scans whole tables to find a large studio's rows.
    "random_page_cost": "1.1",
    # Both take longer to start than a request's statements take to run.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
}
# Per connection. The default of 100 is below the number of statements in regular use.
PREPARED_STATEMENT_COUNT = 500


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
        connect_args={
            "server_settings": SERVER_SETTINGS,
            "prepared_statement_cache_size": PREPARED_STATEMENT_COUNT,
        },
    )
