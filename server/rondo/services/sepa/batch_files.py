"""The only place where a debtor's full IBAN leaves the server."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from cryptography.fernet import MultiFernet
from sqlalchemy import select

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.purchases import Purchase
from rondo.models.sepa import BatchStatus, DirectDebit, SepaCreditor, SepaMandate
from rondo.services.access import StudioAccess
from rondo.services.dates import get_local_date
from rondo.services.sepa.batch_lists import get_file_name, is_batch_outdated
from rondo.services.sepa.batches import lock_batch
from rondo.services.sepa.creditors import get_creditor
from rondo.services.sepa.ibans import create_iban_cipher, decrypt_iban
from rondo.services.sepa.pain008 import Collection, Party, build_document


@dataclass(frozen=True)
class BatchFile:
    name: str
    content: bytes


def build_party(cipher: MultiFernet, name: str, holder: SepaCreditor | SepaMandate) -> Party:
    return Party(
        name=name,
        iban=decrypt_iban(cipher, holder.encrypted_iban),
        bic=holder.bic,
        street=holder.street,
        postal_code=holder.postal_code,
        city=holder.city,
        country=holder.country,
    )


async def generate_batch_file(
    transaction: Transaction, studio: StudioAccess, batch_id: UUID
) -> BatchFile:
    batch = await lock_batch(transaction, studio, batch_id)
    if batch.status not in (BatchStatus.UNSENT, BatchStatus.SENT):
        raise ConflictError("batch_status_changed", f"A {batch.status} batch has no file")
    if is_batch_outdated(batch, get_local_date(transaction.now, studio.timezone)):
        raise ConflictError("batch_outdated", "The batch's upload deadline has passed")

    creditor = await get_creditor(transaction, studio.studio_id)
    result = await transaction.session.execute(
        select(DirectDebit.reference, DirectDebit.amount_cents, Purchase.name, SepaMandate)
        .join_from(DirectDebit, Purchase, Purchase.id == DirectDebit.purchase_id)
        .join(SepaMandate, SepaMandate.id == DirectDebit.mandate_id)
        .where(DirectDebit.batch_id == batch.id)
        .order_by(DirectDebit.created_at, DirectDebit.id)
    )
    rows = result.all()
    cipher = create_iban_cipher(transaction.settings)

    def build_content() -> bytes:
        collections = [
            Collection(
                reference=reference,
                amount_cents=amount_cents,
                description=product_name,
                mandate_reference=mandate.reference,
                mandate_signed_on=mandate.signed_on,
                debtor=build_party(cipher, mandate.holder_name, mandate),
            )
            for reference, amount_cents, product_name, mandate in rows
        ]
        creditor_party = build_party(cipher, creditor.name, creditor)
        return build_document(batch, creditor_party, creditor.identifier, collections)

    return BatchFile(get_file_name(batch), await asyncio.to_thread(build_content))
