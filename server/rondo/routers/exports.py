from collections.abc import Iterator
from tempfile import TemporaryFile
from typing import IO, Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from rondo.errors import InvalidFieldError
from rondo.routers.dependencies import CoachDep, TransactionDep
from rondo.schemas.base import FIRST_DAY, LAST_DAY, Day
from rondo.schemas.insights import ExportKind
from rondo.services.insights.exports import write_export

CHUNK_CHARACTERS = 64 * 1024

router = APIRouter(tags=["insights"])


def open_buffer_file() -> Iterator[IO[str]]:
    """On disk, so that neither memory nor a database connection waits on a slow download."""
    with TemporaryFile("w+", encoding="utf-8", newline="") as buffer_file:
        yield buffer_file


@router.get("/exports/{kind}", response_class=StreamingResponse)
async def download_export(
    kind: ExportKind,
    coach: CoachDep,
    transaction: TransactionDep,
    buffer_file: Annotated[IO[str], Depends(open_buffer_file)],
    first_day: Annotated[Day, Query(alias="from")] = FIRST_DAY,
    last_day: Annotated[Day, Query(alias="to")] = LAST_DAY,
) -> StreamingResponse:
    if last_day < first_day:
        raise InvalidFieldError("to", "export_range_reversed", "to is before from")
    # Excel reads a file as UTF-8 only after a byte order mark.
    buffer_file.write("\ufeff")
    await write_export(transaction, coach, kind, first_day, last_day, buffer_file)
    buffer_file.seek(0)
    return StreamingResponse(
        iter(lambda: buffer_file.read(CHUNK_CHARACTERS), ""),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{kind}.csv"'},
    )
