from datetime import UTC, datetime, timedelta
from pathlib import Path


class AdjustableClock:
    """Runs at real speed from an offset. The offset is a file, so API and worker agree."""

    def __init__(self, offset_path: Path) -> None:
        self._offset_path = offset_path
        if not offset_path.exists():
            self.set_now(datetime.now(UTC))

    def get_now(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=float(self._offset_path.read_text()))

    def set_now(self, now: datetime) -> None:
        temporary_path = self._offset_path.with_suffix(f".{now.timestamp()}")
        temporary_path.write_text(str((now - datetime.now(UTC)).total_seconds()))
        temporary_path.replace(self._offset_path)
