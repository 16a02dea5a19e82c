"""Lets PostgreSQL serialize a page, which spares the API process all work per row."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Select, Text, cast, func, null, select

# Connections are in UTC.
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS"Z"'


def to_json_field(name: str, column: ColumnElement[Any]) -> ColumnElement[Any]:
    is_instant = isinstance(column.type, DateTime)
    return (func.to_char(column, INSTANT_FORMAT) if is_instant else column).label(to_camel(name))


def select_json_page(statement: Select[*tuple[Any, ...]]) -> Select[str]:
    """Selects the JSON text of one `Page` that holds every row of `statement`, in its order."""
    fields = [to_json_field(name, column) for name, column in statement.selected_columns.items()]
    item = statement.with_only_columns(*fields).subquery("item")
    items = func.array(select(item.table_valued()).scalar_subquery())
    page = select(items.label("items"), null().label("nextCursor")).subquery("page")
    return select(cast(func.row_to_json(page.table_valued()), Text))
