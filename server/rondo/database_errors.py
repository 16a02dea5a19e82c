from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

# Prefixes of SQLSTATE: connection exception, transaction rollback, insufficient resources,
# lock_not_available, and operator intervention (shutdown or startup).
TRANSIENT_SQLSTATES = ("08", "40", "53", "55P03", "57")


def is_transient_database_error(error: Exception) -> bool:
    """Whether the same request may succeed later, without any change."""
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATES)
    # SQLAlchemy does not wrap the OSError of a connection that cannot be opened.
    return isinstance(error, PoolTimeoutError | OSError)
