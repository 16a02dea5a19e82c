from unittest.mock import Mock

from sqlalchemy import event


async def count_statements(context, request):
    """Awaits `request`, which must succeed, and returns the number of its SQL statements."""
    listener = Mock()
    event.listen(context.engine.sync_engine, "before_cursor_execute", listener)
    try:
        (await request).raise_for_status()
    finally:
        event.remove(context.engine.sync_engine, "before_cursor_execute", listener)
    return listener.call_count
