from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import QueryableAttribute

from rondo.context import Transaction
from rondo.models.studios import Studio
from rondo.services.dates import get_local_date


async def find_ids_due_today(
    transaction: Transaction,
    statement: Select[UUID],
    due_date: QueryableAttribute[Any],
) -> list[UUID]:
    """The ids of `statement`, which joins Studio, whose `due_date` has come in that studio."""
    latest_local_date = transaction.now.date() + timedelta(days=1)
    rows = await transaction.session.execute(
        statement.add_columns(due_date, Studio.timezone)
        .where(due_date <= latest_local_date)
        .order_by(due_date)
    )
    return [
        row_id
        for row_id, due_on, timezone in rows
        if due_on <= get_local_date(transaction.now, timezone)
    ]
