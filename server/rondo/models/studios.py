from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class Studio(Entity):
    __tablename__ = "studios"
    __table_args__ = (CheckConstraint("vat_basis_points BETWEEN 0 AND 10000", name="vat_range"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str]
    join_code: Mapped[str] = mapped_column(unique=True)
    timezone: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    photo_key: Mapped[str | None]
    # The seller's details on receipts. Prices include VAT.
    legal_name: Mapped[str] = mapped_column(default="")
    tax_number: Mapped[str] = mapped_column(default="")
    vat_basis_points: Mapped[int] = mapped_column(default=0)
    vat_exemption_text: Mapped[str] = mapped_column(default="")
    # The steps of the first-run checklist that leave no other row behind.
    are_details_confirmed: Mapped[bool] = mapped_column(default=False)
    is_join_code_shared: Mapped[bool] = mapped_column(default=False)
    is_checklist_dismissed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]


class Membership(Entity):
    """One client at one studio. Its row lock guards all of that client's credits and billing."""

    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("studio_id", "client_id"),)

    studio_id: Mapped[UUID] = mapped_column(ForeignKey("studios.id"))
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    joined_at: Mapped[datetime]
    # Set when the client deletes the account. The row stays for receipts.
    ended_at: Mapped[datetime | None]
