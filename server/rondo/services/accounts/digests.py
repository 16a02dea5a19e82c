import hmac

from rondo.settings import Settings


def compute_digest(settings: Settings, *parts: str) -> str:
    """A keyed hash in hexadecimal. Without the secret, a short input cannot be enumerated."""
    secret = settings.session_secret.get_secret_value()
    return hmac.digest(secret.encode(), "\n".join(parts).encode(), "sha256").hex()
