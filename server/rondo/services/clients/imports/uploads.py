"""Stores an uploaded table while the coach maps and previews it."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from itertools import islice
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import undefer

from rondo.context import Context, Transaction
from rondo.errors import NotFoundError
from rondo.models.client_records import ClientImport
from rondo.schemas.client_imports import ClientImportResponse, ImportColumnResponse
from rondo.services.clients.imports.headers import suggest_mapping
from rondo.services.clients.imports.tables import Table, read_table

UPLOAD_LIFETIME = timedelta(days=1)
SAMPLE_COUNT = 3


def list_samples(table: Table, column_index: int) -> list[str]:
    cells = (row.cells[column_index] for row in table.rows if column_index < len(row.cells))
    return list(islice(filter(None, cells), SAMPLE_COUNT))


def describe_columns(table: Table) -> list[ImportColumnResponse]:
    samples = [list_samples(table, index) for index in range(table.column_count)]
    fields = {index: field for field, index in suggest_mapping(table.headers, samples).items()}
    headers = dict(enumerate(table.headers))
    return [
        ImportColumnResponse(
            index=index,
            header=headers.get(index, ""),
            samples=values,
            suggested_field=fields.get(index),
        )
        for index, values in enumerate(samples)
        if values or headers.get(index)
    ]


async def store_upload(context: Context, studio_id: UUID, content: bytes) -> ClientImportResponse:
    table = await asyncio.to_thread(read_table, content)
    columns = await asyncio.to_thread(describe_columns, table)
    async with context.begin_transaction() as transaction:
        upload = await transaction.insert_row(
            ClientImport(studio_id=studio_id, rows=table.rows, created_at=transaction.now)
        )
    return ClientImportResponse(id=upload.id, row_count=len(table.rows), columns=columns)


async def get_upload(
    transaction: Transaction, studio_id: UUID, import_id: UUID, *, with_rows: bool = False
) -> ClientImport:
    statement = select(ClientImport).where(
        ClientImport.id == import_id, ClientImport.studio_id == studio_id
    )
    if with_rows:
        statement = statement.options(undefer(ClientImport.rows))
    upload = await transaction.session.scalar(statement)
    if upload is None:
        raise NotFoundError("Import")
    return upload


async def find_expired_upload_ids(transaction: Transaction) -> Sequence[UUID]:
    statement = select(ClientImport.id).where(
        ClientImport.created_at <= transaction.now - UPLOAD_LIFETIME
    )
    return (await transaction.session.scalars(statement)).all()


async def delete_upload(context: Context, import_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        await transaction.session.execute(delete(ClientImport).where(ClientImport.id == import_id))
