"""Creditors and mandates."""

from datetime import datetime
from typing import Literal

from pydantic import field_validator
from pydantic_core import PydanticCustomError

from rondo.schemas.bank_details import (
    Bic,
    City,
    CountryCode,
    CreditorIdentifier,
    Iban,
    PartyName,
    PostalCode,
    Street,
)
from rondo.schemas.base import Schema


class CreditorRequest(Schema):
    name: PartyName
    identifier: CreditorIdentifier
    # None keeps the stored IBAN, which the app only knows masked.
    iban: Iban | None = None
    bic: Bic | None = None
    street: Street
    postal_code: PostalCode
    city: City
    country: CountryCode


class CreditorResponse(Schema):
    name: str
    identifier: str
    masked_iban: str
    bic: str | None
    street: str
    postal_code: str
    city: str
    country: str


class SepaSetupResponse(Schema):
    creditor: CreditorResponse | None
    is_identifier_locked: bool


class CountryResponse(Schema):
    code: str
    name: str


class SepaMethodRequest(Schema):
    kind: Literal["sepa"]
    holder_name: PartyName
    iban: Iban
    mandate_accepted: bool
    # Required when the debtor's or the creditor's bank is outside the EEA.
    bic: Bic | None = None
    street: Street | None = None
    postal_code: PostalCode | None = None
    city: City | None = None
    country: CountryCode | None = None

    @field_validator("mandate_accepted")
    @classmethod
    def check_consent(cls, is_accepted: bool) -> bool:
        if not is_accepted:
            raise PydanticCustomError("mandate_not_accepted", "mandateAccepted must be true")
        return is_accepted


class MandateTerms(Schema):
    creditor_name: str
    creditor_address: str
    creditor_identifier: str
    text: str


class MandateOfferResponse(MandateTerms):
    is_creditor_outside_eea: bool


class MandateResponse(MandateTerms):
    reference: str
    holder_name: str
    masked_iban: str
    accepted_at: datetime
    is_active: bool
