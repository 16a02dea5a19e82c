from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rondo.models.base import Entity


class RateLimitCounter(Entity):
    """One fixed window. `id` is a keyed hash, so the table holds no e-mail or IP address."""

    __tablename__ = "rate_limit_counters"

    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
