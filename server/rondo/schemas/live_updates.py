"""The messages of the /live socket. OpenAPI cannot describe them: see services/live in the app."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from rondo.schemas.base import Schema


class AuthenticationMessage(Schema):
    token: Annotated[str, StringConstraints(max_length=1000)]


class EventSpots(Schema):
    event_id: UUID
    booked_count: int
    spots_left: int


class LiveMessage(Schema):
    """`ready` and `changed` ask for a refetch. `spots` is a patch. None names a client."""

    type: Literal["ready", "changed", "spots", "heartbeat"]
    events: list[EventSpots] = Field(default_factory=list)
