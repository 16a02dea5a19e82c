from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, tuple_
from sqlalchemy.orm import QueryableAttribute

from rondo.context import Transaction
from rondo.errors import InvalidFieldError
from rondo.schemas.base import Instant, Line

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

INSTANT_CURSOR = TypeAdapter(tuple[Instant, UUID])
TEXT_CURSOR = TypeAdapter(tuple[Line, UUID])

SortColumn = ColumnElement[Any] | QueryableAttribute[Any]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def fetch_page(
    transaction: Transaction,
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    *,
    sort_column: SortColumn,
    id_column: SortColumn,
    descending: bool = False,
) -> tuple[list[Row[*tuple[Any, ...]]], str | None]:
    """Returns one page of rows and the next cursor, by keyset on a datetime or text column.

    Each row ends with two additional columns, `sort_value` and `sort_id`.
    """
    if page.cursor is not None:
        sort_key = tuple_(sort_column, id_column)
        last_key = decode_cursor(page.cursor, sort_column)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [
        column.desc() if descending else column.asc() for column in (sort_column, id_column)
    ]
    result = await transaction.session.execute(
        statement.add_columns(sort_column.label("sort_value"), id_column.label("sort_id"))
        .order_by(*ordering)
        .limit(page.limit + 1)
    )
    rows = list(result)
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    next_cursor = urlsafe_b64encode(to_json([last_row.sort_value, last_row.sort_id])).decode()
    return rows[: page.limit], next_cursor


def decode_cursor(cursor: str, sort_column: SortColumn) -> tuple[Any, UUID]:
    adapter = TEXT_CURSOR if sort_column.type.python_type is str else INSTANT_CURSOR
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError("cursor", "invalid", "cursor is not a nextCursor value") from None
