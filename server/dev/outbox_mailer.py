import json
from dataclasses import asdict
from pathlib import Path

from rondo.adapters.mailer import Email


class OutboxMailer:
    """Appends each e-mail to a JSON Lines file in place of sending it."""

    def __init__(self, outbox_path: Path) -> None:
        self._outbox_path = outbox_path
        outbox_path.touch()

    async def send_email(self, email: Email) -> None:
        with self._outbox_path.open("a", encoding="utf-8") as outbox:
            outbox.write(json.dumps(asdict(email)) + "\n")

    def list_emails(self, recipient: str | None = None) -> list[Email]:
        lines = self._outbox_path.read_text(encoding="utf-8").splitlines()
        emails = [Email(**json.loads(line)) for line in lines]
        return [email for email in emails if recipient in (None, email.recipient)]
