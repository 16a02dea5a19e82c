import pytest
from sqlalchemy import select

from rondo.errors import InvalidFieldError
from rondo.models.users import User
from rondo.services.pagination import PageRequest, fetch_page


async def fetch_users(context, page, sort_column):
    async with context.begin_transaction() as transaction:
        return await fetch_page(
            transaction, select(User.id), page, sort_column=sort_column, id_column=User.id
        )


@pytest.mark.parametrize("sort_column", [User.name, User.created_at])
async def test_pages_cover_rows_with_equal_sort_values_once(context, factory, sort_column):
    expected_ids = sorted([(await factory.create_user()).id for _ in range(3)])

    first_rows, cursor = await fetch_users(context, PageRequest(limit=2), sort_column)
    last_rows, _ = await fetch_users(context, PageRequest(cursor, limit=2), sort_column)

    assert [row.id for row in first_rows + last_rows] == expected_ids


async def test_malformed_cursor_is_refused(context):
    with pytest.raises(InvalidFieldError):
        await fetch_users(context, PageRequest("not a cursor é"), User.name)
