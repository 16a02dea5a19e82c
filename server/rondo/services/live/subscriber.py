import asyncio
from contextlib import suppress
from uuid import UUID

from rondo.schemas.live_updates import EventSpots, LiveMessage
from rondo.services.access import Caller

# A phone cannot observe protocol pings, so it detects a dead connection by missing heartbeats.
HEARTBEAT_SECONDS = 25


class Subscriber:
    """What one socket has yet to send. Updates coalesce, so a slow reader builds no backlog."""

    def __init__(self, caller: Caller) -> None:
        self.caller = caller
        self._pending_spots: dict[UUID, EventSpots] = {}
        self._has_pending_change = False
        self._is_revoked = False
        self._wakeup = asyncio.Event()

    def queue_spots(self, spots: EventSpots) -> None:
        self._pending_spots[spots.event_id] = spots
        self._wakeup.set()

    def queue_change(self) -> None:
        self._has_pending_change = True
        self._wakeup.set()

    def revoke(self) -> None:
        self._is_revoked = True
        self._wakeup.set()

    async def wait_for_messages(self) -> list[LiveMessage] | None:
        """Returns None once the session is revoked."""
        with suppress(TimeoutError):
            async with asyncio.timeout(HEARTBEAT_SECONDS):
                await self._wakeup.wait()
        if self._is_revoked:
            return None
        messages = []
        if self._pending_spots:
            messages.append(LiveMessage(type="spots", events=list(self._pending_spots.values())))
        if self._has_pending_change:
            messages.append(LiveMessage(type="changed"))
        self._pending_spots.clear()
        self._has_pending_change = False
        self._wakeup.clear()
        return messages or [LiveMessage(type="heartbeat")]
