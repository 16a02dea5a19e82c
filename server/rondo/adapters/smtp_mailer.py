from typing import Literal

from aiosmtplib import SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.errors import ConnectionErrors
from pydantic import EmailStr, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from rondo.adapters.mailer import Email, MailDeliveryError, RecipientRefusedError

SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_FAILURE_CODE = 500


class SmtpSettings(BaseSettings):
    """Read from SMTP_HOST, SMTP_PORT and so on. A field without a default is required."""

    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    sender_address: EmailStr
    sender_name: str = "Rondo"
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    # Empty for a relay without authentication.
    username: str = ""
    password: SecretStr = SecretStr("")


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.host,
                MAIL_PORT=settings.port,
                MAIL_FROM=settings.sender_address,
                MAIL_FROM_NAME=settings.sender_name,
                MAIL_STARTTLS=settings.security == "starttls",
                MAIL_SSL_TLS=settings.security == "tls",
                MAIL_USERNAME=settings.username,
                MAIL_PASSWORD=settings.password,
                USE_CREDENTIALS=bool(settings.username),
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_email(self, email: Email) -> None:
        # Mail clients prefer the last alternative, so the HTML part comes second.
        message = MessageSchema(
            recipients=[NameEmail(email.recipient, email.recipient)],
            subject=email.subject,
            subtype=MessageType.plain,
            body=email.text,
            alternative_body=email.html,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            headers={"Auto-Submitted": "auto-generated"},
        )
        # Error messages are logged, so they omit the server's reply, which may quote the address.
        try:
            await self._client.send_message(message)
        except SMTPRecipientsRefused as error:
            code = error.recipients[0].code
            is_permanent = code >= MIN_PERMANENT_FAILURE_CODE
            error_class = RecipientRefusedError if is_permanent else MailDeliveryError
            raise error_class(f"RCPT TO returned {code}") from error
        except SMTPNotSupported as error:
            raise RecipientRefusedError("A non-ASCII recipient requires SMTPUTF8") from error
        except ConnectionErrors as error:
            cause_name = type(error.__context__).__name__
            raise MailDeliveryError(f"Connection or login failed: {cause_name}") from error
        except (SMTPException, OSError) as error:
            raise MailDeliveryError(f"Sending failed: {type(error).__name__}") from error
