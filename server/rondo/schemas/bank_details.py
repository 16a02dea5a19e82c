"""Validated types for IBANs, BICs, creditor identifiers and postal addresses."""

import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError
from schwifty import IBAN
from schwifty.exceptions import InvalidChecksumDigits, InvalidLength, SchwiftyException

from rondo.schemas.base import Line

# schwifty's own list of SEPA countries is out of date.
EEA_COUNTRIES = frozenset(
    {"AT", "BE", "BG", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR", "GR", "HR", "HU", "IE"}
    | {"IS", "IT", "LI", "LT", "LU", "LV", "MT", "NL", "NO", "PL", "PT", "RO", "SE", "SI", "SK"}
)
SEPA_COUNTRIES = EEA_COUNTRIES | frozenset(
    {"AD", "AL", "CH", "GB", "GI", "MC", "MD", "ME", "MK", "RS", "SM", "VA"}
)


def is_eea_iban(iban: str) -> bool:
    return iban[:2] in EEA_COUNTRIES


def remove_separators(text: str) -> str:
    return re.sub(r"[\W_]", "", text).upper()


def parse_iban(text: str) -> str:
    iban = remove_separators(text).removeprefix("IBAN")
    if not re.fullmatch(r"[A-Z]{2}[0-9]{2}[A-Z0-9]+", iban):
        raise PydanticCustomError("iban_format", "The value does not have the form of an IBAN")
    if iban[:2] not in SEPA_COUNTRIES:
        raise PydanticCustomError("iban_country", "The IBAN's country is outside SEPA")
    try:
        IBAN(iban)
    except InvalidLength:
        raise PydanticCustomError("iban_length", "Wrong length for the IBAN's country") from None
    except InvalidChecksumDigits:
        raise PydanticCustomError("iban_checksum", "The IBAN fails the mod-97 check") from None
    except SchwiftyException:
        raise PydanticCustomError("iban_format", "Wrong form for the IBAN's country") from None
    return iban


def parse_bic(text: str) -> str | None:
    bic = remove_separators(text)
    if bic and not re.fullmatch(r"[A-Z0-9]{4}[A-Z]{2}[A-Z0-9]{2}([A-Z0-9]{3})?", bic):
        raise PydanticCustomError("bic_format", "A BIC has 8 or 11 letters and digits")
    return bic or None


def parse_creditor_identifier(text: str) -> str:
    identifier = remove_separators(text)
    is_well_formed = re.fullmatch(r"[A-Z]{2}[0-9]{2}[A-Z0-9]{4,31}", identifier)
    if not is_well_formed or identifier[:2] not in SEPA_COUNTRIES:
        raise PydanticCustomError("creditor_identifier_format", "Not a SEPA creditor identifier")
    # Characters 5 to 7 are a free business code, which the checksum leaves out.
    digits = "".join(str(int(character, 36)) for character in identifier[7:] + identifier[:4])
    if int(digits) % 97 != 1:
        raise PydanticCustomError(
            "creditor_identifier_checksum", "The creditor identifier fails the mod-97 check"
        )
    return identifier


def check_has_alphanumeric(text: str) -> str:
    """A text of symbols alone would be empty in the bank file."""
    if not any(character.isalnum() for character in text):
        raise PydanticCustomError("missing", "The value needs a letter or a digit")
    return text


BankCode = Annotated[str, StringConstraints(max_length=100)]
Iban = Annotated[BankCode, AfterValidator(parse_iban)]
Bic = Annotated[BankCode, AfterValidator(parse_bic)]
CreditorIdentifier = Annotated[BankCode, AfterValidator(parse_creditor_identifier)]

# The maximum lengths are those of pain.008.
PartyName = Annotated[
    Line, StringConstraints(max_length=70), AfterValidator(check_has_alphanumeric)
]
Street = PartyName
PostalCode = Annotated[
    Line, StringConstraints(max_length=16), AfterValidator(check_has_alphanumeric)
]
City = Annotated[Line, StringConstraints(max_length=35), AfterValidator(check_has_alphanumeric)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
