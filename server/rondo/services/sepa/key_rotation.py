from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from rondo.models.sepa import SepaCreditor, SepaMandate
from rondo.services.sepa.ibans import create_iban_cipher
from rondo.settings import Settings

ROWS_PER_TRANSACTION = 500


async def reencrypt_table(
    engine: AsyncEngine, settings: Settings, model: type[SepaCreditor] | type[SepaMandate]
) -> int:
    cipher = create_iban_cipher(settings)
    row_count = 0
    last_id = UUID(int=0)
    while True:
        async with engine.begin() as connection:
            result = await connection.execute(
                select(model.id, model.encrypted_iban)
                .where(model.id > last_id)
                .order_by(model.id)
                .limit(ROWS_PER_TRANSACTION)
                .with_for_update(key_share=True)
            )
            rows = result.all()
            if not rows:
                return row_count
            await connection.execute(
                update(model)
                .where(model.id == bindparam("row_id"))
                .values(encrypted_iban=bindparam("token")),
                [
                    {"row_id": row_id, "token": cipher.rotate(token).decode()}
                    for row_id, token in rows
                ],
            )
        row_count += len(rows)
        last_id = rows[-1].id


async def reencrypt_ibans(engine: AsyncEngine, settings: Settings) -> int:
    """Encrypts every stored IBAN with the first key, and returns their number."""
    creditor_count = await reencrypt_table(engine, settings, SepaCreditor)
    return creditor_count + await reencrypt_table(engine, settings, SepaMandate)
