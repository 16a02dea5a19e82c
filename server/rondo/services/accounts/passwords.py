"""Hashing takes about 300 ms, so it runs in a thread. Callers hold no connection meanwhile."""

import asyncio
import unicodedata
from functools import cache

from passlib.context import CryptContext

from rondo.settings import Settings


@cache
def get_crypt_context(rounds: int) -> CryptContext:
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def normalize_password(password: str) -> str:
    """Keyboards encode an accented letter as one code point or as two."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(settings: Settings, password: str) -> str:
    crypt_context = get_crypt_context(settings.password_hash_rounds)
    return await asyncio.to_thread(crypt_context.hash, normalize_password(password))


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Takes as long for a `password_hash` of None, so timing reveals no account."""
    crypt_context = get_crypt_context(settings.password_hash_rounds)
    return await asyncio.to_thread(
        crypt_context.verify, normalize_password(password), password_hash
    )
