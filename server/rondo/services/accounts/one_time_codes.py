"""6-digit codes sent by e-mail. The caller holds the account's lock."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from rondo.context import Transaction
from rondo.models.users import CodePurpose, OneTimeCode, User
from rondo.services.accounts.digests import compute_digest
from rondo.services.accounts.users import queue_account_email

CODE_LIFETIME_MINUTES = 30
MAX_ATTEMPTS_PER_CODE = 5


def compute_code_digest(transaction: Transaction, user: User, code: str) -> str:
    """Includes the address, so a code proves nothing about an address set afterwards."""
    return compute_digest(transaction.settings, "one_time_code", str(user.email), code)


async def send_code(transaction: Transaction, user: User, purpose: CodePurpose) -> None:
    """Replaces the user's earlier code for `purpose`."""
    code = f"{secrets.randbelow(1_000_000):06}"
    await transaction.session.execute(
        delete(OneTimeCode).where(OneTimeCode.user_id == user.id, OneTimeCode.purpose == purpose)
    )
    await transaction.insert_row(
        OneTimeCode(
            user_id=user.id,
            purpose=purpose,
            code_digest=compute_code_digest(transaction, user, code),
            attempt_count=0,
            expires_at=transaction.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    queue_account_email(
        transaction, user, f"{purpose}_code", code=code, minutes=CODE_LIFETIME_MINUTES
    )


async def find_usable_code(
    transaction: Transaction, user_id: UUID, purpose: CodePurpose
) -> OneTimeCode | None:
    return await transaction.session.scalar(
        select(OneTimeCode).where(
            OneTimeCode.user_id == user_id,
            OneTimeCode.purpose == purpose,
            OneTimeCode.expires_at > transaction.now,
            OneTimeCode.attempt_count < MAX_ATTEMPTS_PER_CODE,
        )
    )


async def redeem_code(
    transaction: Transaction, user: User, purpose: CodePurpose, code: str
) -> bool:
    """Returns False for a wrong `code`. It does not raise, since the attempt must be committed."""
    stored_code = await find_usable_code(transaction, user.id, purpose)
    if stored_code is None:
        return False
    expected_digest = stored_code.code_digest
    if not hmac.compare_digest(expected_digest, compute_code_digest(transaction, user, code)):
        stored_code.attempt_count += 1
        return False
    await transaction.session.delete(stored_code)
    return True
