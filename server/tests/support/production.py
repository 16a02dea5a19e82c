"""The environment and the mail server that the production entry point needs."""

from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from cryptography.fernet import Fernet
from sqlalchemy import make_url

from dev.environment import create_dev_settings
from tests.support.processes import find_free_port


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.subjects = []

    def handle_message(self, message):
        self.subjects.append(message["Subject"])


@contextmanager
def run_smtp_server():
    server = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=30)
    server.start()
    try:
        yield server
    finally:
        server.stop()


def build_production_environment(database_url, smtp_port, upload_directory):
    api_port = find_free_port()
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": create_dev_settings(database_url).redis_url,
        "REDIS_KEY_PREFIX": make_url(database_url).database,
        "PUBLIC_URL": f"http://127.0.0.1:{api_port}",
        "API_PORT": str(api_port),
        "SESSION_SECRET": Fernet.generate_key().decode(),
        "IBAN_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "UPLOAD_DIRECTORY": str(upload_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER_ADDRESS": "hello@example.com",
    }
