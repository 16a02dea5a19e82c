from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from rondo.context import Transaction
from rondo.errors import ConflictError, InvalidFieldError
from rondo.models.sepa import SepaCreditor, SepaMandate
from rondo.schemas.bank_details import is_eea_iban
from rondo.schemas.sepa import CreditorRequest, CreditorResponse, SepaSetupResponse
from rondo.services.announcements import announce_studio_change
from rondo.services.sepa.ibans import create_iban_cipher, decrypt_iban, encrypt_iban, mask_iban


async def find_creditor(
    transaction: Transaction, studio_id: UUID, *, for_update: bool = False
) -> SepaCreditor | None:
    statement = (
        select(SepaCreditor)
        .where(SepaCreditor.studio_id == studio_id)
        .execution_options(populate_existing=True)
    )
    return await transaction.session.scalar(
        statement.with_for_update() if for_update else statement
    )


async def get_creditor(
    transaction: Transaction, studio_id: UUID, *, for_update: bool = False
) -> SepaCreditor:
    creditor = await find_creditor(transaction, studio_id, for_update=for_update)
    if creditor is None:
        raise ConflictError("sepa_not_offered", "The studio has not set up direct debit")
    return creditor


async def is_sepa_offered(transaction: Transaction, studio_id: UUID) -> bool:
    return await find_creditor(transaction, studio_id) is not None


async def has_mandates(transaction: Transaction, studio_id: UUID) -> bool:
    statement = select(exists().where(SepaMandate.studio_id == studio_id))
    return bool(await transaction.session.scalar(statement))


async def get_setup(transaction: Transaction, studio_id: UUID) -> SepaSetupResponse:
    creditor = await find_creditor(transaction, studio_id)
    return SepaSetupResponse(
        creditor=CreditorResponse.model_validate(creditor) if creditor else None,
        is_identifier_locked=await has_mandates(transaction, studio_id),
    )


async def save_creditor(
    transaction: Transaction, studio_id: UUID, request: CreditorRequest
) -> SepaSetupResponse:
    cipher = create_iban_cipher(transaction.settings)
    creditor = await find_creditor(transaction, studio_id, for_update=True)
    iban = request.iban or (decrypt_iban(cipher, creditor.encrypted_iban) if creditor else None)
    if iban is None:
        raise InvalidFieldError("iban", "missing", "iban is required for the first set-up")
    if request.bic is None and not is_eea_iban(iban):
        raise InvalidFieldError("bic", "missing", "bic is required for an IBAN outside the EEA")
    is_identifier_changed = creditor is not None and creditor.identifier != request.identifier
    if is_identifier_changed and await has_mandates(transaction, studio_id):
        raise ConflictError(
            "creditor_identifier_locked", "Mandates were signed for the current identifier"
        )

    values = request.model_dump(exclude={"iban"}) | {
        "encrypted_iban": encrypt_iban(cipher, iban),
        "masked_iban": mask_iban(iban),
    }
    await transaction.session.execute(
        insert(SepaCreditor)
        .values(studio_id=studio_id, **values)
        .on_conflict_do_update(index_elements=[SepaCreditor.studio_id], set_=values)
    )
    announce_studio_change(transaction, studio_id)
    return await get_setup(transaction, studio_id)
