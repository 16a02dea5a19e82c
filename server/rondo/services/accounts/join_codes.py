import re
import secrets
from urllib.parse import unquote

from sqlalchemy import exists, select

from rondo.context import Transaction
from rondo.models.studios import Studio
from rondo.settings import Settings

# Omits the look-alikes 0 O, 1 I L, 2 Z, 5 S and 8 B.
JOIN_CODE_ALPHABET = "ACDEFGHJKMNPQRTUVWXY34679"
JOIN_CODE_LENGTH = 6


async def generate_join_code(transaction: Transaction) -> str:
    while True:
        join_code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
        is_taken = await transaction.session.scalar(
            select(exists().where(Studio.join_code == join_code))
        )
        if not is_taken:
            return join_code


def normalize_join_code(text: str) -> str:
    """Accepts a code in any case and with any separators, or a join link."""
    link_match = re.search(r"/join/([^/?#\s]+)", text)
    code_text = unquote(link_match[1]) if link_match else text
    return re.sub(r"[^A-Z0-9]", "", code_text.upper())


def build_join_url(settings: Settings, join_code: str) -> str:
    return f"{settings.public_url}/join/{join_code}"
