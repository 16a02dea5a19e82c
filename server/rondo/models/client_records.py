from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Base, Entity


class ClientRecord(Base):
    """What only the coach sees about a client. The row is created by its first write."""

    __tablename__ = "client_records"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    note: Mapped[str] = mapped_column(default="")
    invited_at: Mapped[datetime | None]
    # The client's identity in the imported file. It survives a correction of the details, so
    # the same file still finds the client.
    import_key: Mapped[str | None]


class ClientImport(Entity):
    """An uploaded spreadsheet, kept for a day while the coach maps and previews it."""

    __tablename__ = "client_imports"

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    # Pairs of a row number and that row's cells. Emptied once the import is applied.
    rows: Mapped[list[tuple[int, list[str]]]] = mapped_column(JSONB, deferred=True)
    # Set once the import is applied, so a replayed request gets the same response.
    result: Mapped[dict[str, int] | None] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(index=True)
