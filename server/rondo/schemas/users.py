from datetime import datetime
from uuid import UUID

from rondo.models.users import Locale, Role
from rondo.schemas.base import Name, Phone, Schema
from rondo.schemas.photos import PhotoUrl


class UserResponse(Schema):
    id: UUID
    email: str
    name: str
    phone: str
    role: Role
    locale: Locale
    photo_url: PhotoUrl
    is_email_verified: bool
    created_at: datetime


class UpdateProfileRequest(Schema):
    """An absent or null field keeps its value."""

    name: Name | None = None
    phone: Phone | None = None
    locale: Locale | None = None


class DeletionPreviewResponse(Schema):
    """What deleting the account affects: a client's own records, or the coach's whole studio."""

    client_count: int
    future_event_count: int
    future_booking_count: int
    subscription_count: int
    unused_credit_count: int
    payment_method_count: int
    pending_payment_cents: int
    owed_cents: int
