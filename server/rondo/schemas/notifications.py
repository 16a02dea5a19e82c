from datetime import datetime
from uuid import UUID

from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.schemas.base import Instant, Schema


class NotificationResponse(Schema):
    id: UUID
    studio_id: UUID
    studio_name: str
    topic: NotificationTopic
    title: str
    body: str
    subject_kind: SubjectKind | None
    subject_id: UUID | None
    created_at: datetime
    is_read: bool


class UnreadCountResponse(Schema):
    unread_count: int


class MarkAllReadRequest(Schema):
    # The `createdAt` of the newest notification on screen. Later arrivals stay unread.
    until: Instant


class PreferenceResponse(Schema):
    topic: NotificationTopic
    is_email_enabled: bool


class PreferenceRequest(Schema):
    is_email_enabled: bool


class CalendarFeedResponse(Schema):
    url: str
    last_fetched_at: datetime | None


class CalendarStatusResponse(Schema):
    # None until the user creates the feed, and after revoking it.
    feed: CalendarFeedResponse | None


class ReminderResponse(Schema):
    """An upcoming booked class. The phone schedules the reminder itself."""

    event_id: UUID
    studio_id: UUID
    studio_name: str
    timezone: str
    title: str
    location: str
    start_at: datetime
