"""Completes a key rotation: `python -m rondo.reencrypt_ibans`.

Put the new key first in IBAN_ENCRYPTION_KEYS, restart the API and the workers, run this command,
then remove the old key. It is safe to interrupt and to repeat.
"""

import asyncio
import sys

from cryptography.fernet import InvalidToken

from rondo.database import create_engine
from rondo.services.sepa.key_rotation import reencrypt_ibans
from rondo.settings import Settings


async def main() -> None:
    settings = Settings()
    engine = create_engine(settings)
    try:
        print(f"Re-encrypted {await reencrypt_ibans(engine, settings)} IBANs with the first key")
    finally:
        await engine.dispose()


if __name__ == "__main__":
    try:
        asyncio.run(main())
    except InvalidToken:
        sys.exit("A stored IBAN matches no key in IBAN_ENCRYPTION_KEYS. Add the previous key.")
