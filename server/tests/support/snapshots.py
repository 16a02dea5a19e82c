"""Copies the whole test database into a second schema, and restores it from there."""

from sqlalchemy import text

from rondo.models.base import Base

TABLES = Base.metadata.sorted_tables
# A refused request may still count against a rate limit.
SELECT_ALL_ROWS = " UNION ALL ".join(
    f"SELECT '{table.name} ' || CAST({table.name} AS text) FROM {table.name}"
    for table in TABLES
    if table.name != "rate_limit_counters"
)
VACUUM_TABLES = f"VACUUM (TRUNCATE false) {', '.join(table.name for table in TABLES)}"


async def execute_statements(context, statements):
    async with context.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {'; '.join(statements)}; END $$"))


def list_stored_columns(table):
    return ", ".join(f'"{column.name}"' for column in table.columns if column.computed is None)


async def save_snapshot(context):
    copies = [
        f"CREATE TABLE snapshot.{table.name} AS SELECT {list_stored_columns(table)} FROM {table}"
        for table in TABLES
    ]
    await execute_statements(context, ["CREATE SCHEMA snapshot", *copies])


async def restore_snapshot(context):
    deletions = [f"DELETE FROM {table}" for table in reversed(TABLES)]
    insertions = [
        f"INSERT INTO {table} ({list_stored_columns(table)}) TABLE snapshot.{table.name}"
        for table in TABLES
    ]
    await execute_statements(context, deletions + insertions)
    # Hundreds of restores would otherwise leave dead rows that slow down every later test.
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(text(VACUUM_TABLES))


async def dump_rows(context):
    """Every row as text, prefixed by the name of its table."""
    async with context.engine.connect() as connection:
        return set(await connection.scalars(text(SELECT_ALL_ROWS)))
