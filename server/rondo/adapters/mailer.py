from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    """The mail server did not accept the message."""


class RecipientRefusedError(MailDeliveryError):
    """The mail server is reachable, and refused the recipient with a permanent status."""


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Raises MailDeliveryError unless the message was accepted."""
