"""The references that travel to the bank and come back in its files."""

import re
import secrets

# Crockford's base 32: valid in every SEPA field, and without look-alike letters.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
RANDOM_LENGTH = 14

MANDATE_PREFIX = "RM"
BATCH_PREFIX = "RB"
DEBIT_PREFIX = "RD"

DEBIT_REFERENCE_PATTERN = re.compile(rf"{DEBIT_PREFIX}-[{ALPHABET}]{{{RANDOM_LENGTH}}}")


def generate_reference(prefix: str) -> str:
    return f"{prefix}-{''.join(secrets.choice(ALPHABET) for _ in range(RANDOM_LENGTH))}"
