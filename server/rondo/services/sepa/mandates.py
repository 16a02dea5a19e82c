from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from rondo.context import Transaction
from rondo.errors import InvalidInputError, NotFoundError
from rondo.models.notifications import NotificationTopic, SubjectKind
from rondo.models.payment_methods import PaymentMethod, PaymentMethodKind
from rondo.models.sepa import SepaCreditor, SepaMandate
from rondo.models.studios import Membership, Studio
from rondo.models.users import User
from rondo.schemas.bank_details import is_eea_iban
from rondo.schemas.sepa import (
    MandateOfferResponse,
    MandateResponse,
    MandateTerms,
    SepaMethodRequest,
)
from rondo.services.access import Caller
from rondo.services.dates import get_local_date
from rondo.services.notifications.messages import render_message
from rondo.services.notifications.outbox import notify_users
from rondo.services.sepa.creditors import get_creditor
from rondo.services.sepa.ibans import create_iban_cipher, decrypt_iban, encrypt_iban, mask_iban
from rondo.services.sepa.references import MANDATE_PREFIX, generate_reference

# Increment when the wording of `sepa_mandate_text` changes.
MANDATE_TEXT_VERSION = 1
PRE_NOTIFICATION_DAYS = 2
NON_EEA_FIELDS = ("bic", "street", "postal_code", "city", "country")


async def render_terms(
    transaction: Transaction, creditor: SepaCreditor, user_id: UUID
) -> MandateTerms:
    user = await transaction.session.get_one(User, user_id)
    message = render_message(
        "sepa_mandate_text", user.locale, {"creditor": creditor.name, "days": PRE_NOTIFICATION_DAYS}
    )
    return MandateTerms(
        creditor_name=creditor.name,
        creditor_address=(
            f"{creditor.street}, {creditor.postal_code} {creditor.city}, {creditor.country}"
        ),
        creditor_identifier=creditor.identifier,
        text=message.body,
    )


async def get_mandate_offer(
    transaction: Transaction, studio_id: UUID, user_id: UUID
) -> MandateOfferResponse:
    creditor = await get_creditor(transaction, studio_id)
    terms = await render_terms(transaction, creditor, user_id)
    return MandateOfferResponse(
        **terms.model_dump(), is_creditor_outside_eea=not is_eea_iban(creditor.masked_iban)
    )


def check_non_eea_fields(request: SepaMethodRequest, creditor: SepaCreditor) -> None:
    if is_eea_iban(request.iban) and is_eea_iban(creditor.masked_iban):
        return
    fields = {to_camel(name): "missing" for name in NON_EEA_FIELDS if not getattr(request, name)}
    if fields:
        message = f"A debit outside the EEA requires {', '.join(fields)}"
        raise InvalidInputError("validation_failed", message, fields=fields)


async def find_identical_method(
    transaction: Transaction, membership: Membership, request: SepaMethodRequest
) -> PaymentMethod | None:
    rows = await transaction.session.execute(
        select(PaymentMethod, SepaMandate.encrypted_iban)
        .join(SepaMandate, SepaMandate.payment_method_id == PaymentMethod.id)
        .where(
            PaymentMethod.user_id == membership.client_id,
            PaymentMethod.studio_id == membership.studio_id,
            PaymentMethod.disabled_at.is_(None),
            PaymentMethod.removed_at.is_(None),
            SepaMandate.holder_name == request.holder_name,
        )
    )
    cipher = create_iban_cipher(transaction.settings)
    return next(
        (method for method, token in rows if decrypt_iban(cipher, token) == request.iban), None
    )


async def create_mandate(
    transaction: Transaction, membership: Membership, request: SepaMethodRequest
) -> PaymentMethod:
    """A repeated request returns the method that the first one created."""
    # The lock keeps the identifier from changing under the first mandate.
    creditor = await get_creditor(transaction, membership.studio_id, for_update=True)
    check_non_eea_fields(request, creditor)
    if identical_method := await find_identical_method(transaction, membership, request):
        return identical_method

    studio = await transaction.session.get_one(Studio, membership.studio_id)
    today = get_local_date(transaction.now, studio.timezone)
    terms = await render_terms(transaction, creditor, membership.client_id)
    reference = generate_reference(MANDATE_PREFIX)
    method = await transaction.insert_row(
        PaymentMethod(
            user_id=membership.client_id,
            studio_id=studio.id,
            kind=PaymentMethodKind.SEPA,
            provider_token=reference,
            label=request.iban[:4],
            last4=request.iban[-4:],
            created_at=transaction.now,
        )
    )
    mandate = await transaction.insert_row(
        SepaMandate(
            **terms.model_dump(),
            **request.model_dump(include={"holder_name", *NON_EEA_FIELDS}),
            studio_id=studio.id,
            payment_method_id=method.id,
            reference=reference,
            encrypted_iban=encrypt_iban(create_iban_cipher(transaction.settings), request.iban),
            masked_iban=mask_iban(request.iban),
            text_version=MANDATE_TEXT_VERSION,
            accepted_by=membership.client_id,
            accepted_at=transaction.now,
            signed_on=today,
            last_used_on=today,
        )
    )
    await send_mandate_copy(transaction, mandate)
    return method


async def send_mandate_copy(transaction: Transaction, mandate: SepaMandate) -> None:
    await notify_users(
        transaction,
        [mandate.accepted_by],
        studio_id=mandate.studio_id,
        topic=NotificationTopic.PAYMENTS,
        message_key="sepa_mandate_signed",
        values={
            "creditor": mandate.creditor_name,
            "identifier": mandate.creditor_identifier,
            "iban": mandate.masked_iban,
            "reference": mandate.reference,
        },
        subject_kind=SubjectKind.PAYMENT_METHODS,
        is_email_required=True,
    )


async def get_mandate(transaction: Transaction, caller: Caller, method_id: UUID) -> MandateResponse:
    """Open to its client, and to the coach, whose bank may ask for the evidence."""
    result = await transaction.session.execute(
        select(SepaMandate, PaymentMethod)
        .join(PaymentMethod, PaymentMethod.id == SepaMandate.payment_method_id)
        .where(
            PaymentMethod.id == method_id,
            SepaMandate.studio_id.in_(caller.studios)
            if caller.is_coach
            else PaymentMethod.user_id == caller.user_id,
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Mandate")
    mandate, method = row
    return MandateResponse(
        **MandateTerms.model_validate(mandate).model_dump(),
        reference=mandate.reference,
        holder_name=mandate.holder_name,
        masked_iban=mandate.masked_iban,
        accepted_at=mandate.accepted_at,
        is_active=method.disabled_at is None and method.removed_at is None,
    )
