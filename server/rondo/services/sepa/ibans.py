"""How an IBAN is stored and shown."""

from cryptography.fernet import Fernet, MultiFernet

from rondo.settings import Settings


def create_iban_cipher(settings: Settings) -> MultiFernet:
    keys = settings.iban_encryption_keys.get_secret_value().split(",")
    return MultiFernet([Fernet(key.strip()) for key in keys])


def encrypt_iban(cipher: MultiFernet, iban: str) -> str:
    return cipher.encrypt(iban.encode()).decode()


def decrypt_iban(cipher: MultiFernet, encrypted_iban: str) -> str:
    return cipher.decrypt(encrypted_iban).decode()


def mask_iban(iban: str) -> str:
    return f"{iban[:4]} •••• {iban[-4:]}"
