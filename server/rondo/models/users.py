from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, column, text
from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity
from rondo.models.search import build_search_key


class Role(StrEnum):
    CLIENT = "client"
    COACH = "coach"


class Locale(StrEnum):
    EN = "en"
    FR = "fr"
    DE = "de"
    ES = "es"
    PT = "pt"


class User(Entity):
    """An account, or, without `password_hash`, a client whom one coach added or imported."""

    __tablename__ = "users"
    __table_args__ = (
        Index(
            "uq_users_account_email",
            "email",
            unique=True,
            postgresql_where=text("password_hash IS NOT NULL"),
        ),
        CheckConstraint("email = lower(email)", name="email_lower_case"),
    )

    email: Mapped[str | None] = mapped_column(index=True)
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed(build_search_key(column("name")), persisted=True), deferred=True
    )
    phone: Mapped[str] = mapped_column(default="")
    role: Mapped[Role]
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    password_hash: Mapped[str | None]
    email_verified_at: Mapped[datetime | None]
    photo_key: Mapped[str | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class AuthSession(Entity):
    """Named by a session token. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class CodePurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    PASSWORD_RESET = "password_reset"


class OneTimeCode(Entity):
    """The latest 6-digit code that was e-mailed to a user for one purpose."""

    __tablename__ = "one_time_codes"
    __table_args__ = (UniqueConstraint("user_id", "purpose"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    purpose: Mapped[CodePurpose]
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
