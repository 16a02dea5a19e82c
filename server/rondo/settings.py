from pathlib import Path

from cryptography.fernet import Fernet
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Configuration from environment variables. A field without a default is required."""

    database_url: str
    redis_url: str
    session_secret: SecretStr = Field(min_length=32)
    # Comma-separated Fernet keys. The first encrypts; all of them decrypt.
    iban_encryption_keys: SecretStr
    # Origin of join links, calendar feeds and photos, without a trailing slash.
    public_url: str = Field(pattern=r"^https?://.*[^/]$")

    # Separates deployments that share one Redis database.
    redis_key_prefix: str = "rondo"
    database_pool_size: int = Field(default=10, ge=1)
    upload_directory: Path = Path("uploads")
    password_hash_rounds: int = Field(default=12, ge=4)
    rate_limit_multiplier: int = Field(default=1, ge=1)

    @field_validator("iban_encryption_keys")
    @classmethod
    def check_fernet_keys(cls, keys: SecretStr) -> SecretStr:
        for key in keys.get_secret_value().split(","):
            Fernet(key.strip())
        return keys
