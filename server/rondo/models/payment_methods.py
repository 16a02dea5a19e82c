from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class PaymentMethodKind(StrEnum):
    CARD = "card"
    SEPA = "sepa"


class PaymentMethod(Entity):
    __tablename__ = "payment_methods"
    __table_args__ = (
        Index(
            "uq_payment_methods_default",
            "user_id",
            unique=True,
            postgresql_where=text("is_default"),
        ),
        Index(
            "ix_payment_methods_disabled", "id", postgresql_where=text("disabled_at IS NOT NULL")
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # A mandate belongs to one studio. A card has none and works in all of them.
    studio_id: Mapped[UUID | None] = mapped_column(ForeignKey("studios.id"))
    kind: Mapped[PaymentMethodKind]
    provider_token: Mapped[str]
    # The card's brand, or the first four characters of the IBAN.
    label: Mapped[str]
    last4: Mapped[str]
    exp_month: Mapped[int | None]
    exp_year: Mapped[int | None]
    is_default: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    # Set when a bank return or a lapse ends the mandate. The method is listed but not chargeable.
    disabled_at: Mapped[datetime | None]
    removed_at: Mapped[datetime | None]
