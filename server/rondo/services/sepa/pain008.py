"""Writes a pain.008.001.08 document: one CORE collection of recurring debits."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from xml.etree.ElementTree import Element, SubElement, indent, tostring

from anyascii import anyascii

from rondo.models.sepa import SepaBatch

NAMESPACE = "urn:iso:std:iso:20022:tech:xsd:pain.008.001.08"
NOT_PROVIDED = "NOTPROVIDED"
FORBIDDEN_CHARACTERS = re.compile(r"[^a-zA-Z0-9/\-?:().,'+]+")


@dataclass(frozen=True)
class Party:
    name: str
    iban: str
    bic: str | None
    street: str | None
    postal_code: str | None
    city: str | None
    country: str | None


@dataclass(frozen=True)
class Collection:
    reference: str
    amount_cents: int
    description: str
    mandate_reference: str
    mandate_signed_on: date
    debtor: Party


def to_sepa_text(text: str, max_length: int) -> str:
    """Transliterates `text` to the SEPA character set, then shortens it to `max_length`."""
    ascii_text = anyascii(text).replace("&", "+").replace("`", "'")
    return FORBIDDEN_CHARACTERS.sub(" ", ascii_text).strip()[:max_length].strip() or NOT_PROVIDED


def format_amount(cents: int) -> str:
    return str(Decimal(cents).scaleb(-2))


def add_element(parent: Element, path: str, text: str | None = None) -> Element:
    """Appends the nested elements of `path`, such as `Id/IBAN`, and returns the innermost."""
    for tag in path.split("/"):
        parent = SubElement(parent, tag)
    parent.text = text
    return parent


def add_party(parent: Element, tag: str, party: Party) -> None:
    element = add_element(parent, tag)
    add_element(element, "Nm", to_sepa_text(party.name, 70))
    if party.street and party.postal_code and party.city and party.country:
        address = add_element(element, "PstlAdr")
        add_element(address, "StrtNm", to_sepa_text(party.street, 70))
        add_element(address, "PstCd", to_sepa_text(party.postal_code, 16))
        add_element(address, "TwnNm", to_sepa_text(party.city, 35))
        add_element(address, "Ctry", party.country)


def add_bank(parent: Element, tag: str, bic: str | None) -> None:
    if bic:
        add_element(parent, f"{tag}/FinInstnId/BICFI", bic)
    else:
        add_element(parent, f"{tag}/FinInstnId/Othr/Id", NOT_PROVIDED)


def add_totals(parent: Element, collections: Sequence[Collection]) -> None:
    total_cents = sum(collection.amount_cents for collection in collections)
    add_element(parent, "NbOfTxs", str(len(collections)))
    add_element(parent, "CtrlSum", format_amount(total_cents))


def add_collection(parent: Element, collection: Collection) -> None:
    element = add_element(parent, "DrctDbtTxInf")
    add_element(element, "PmtId/EndToEndId", collection.reference)
    add_element(element, "InstdAmt", format_amount(collection.amount_cents)).set("Ccy", "EUR")
    mandate = add_element(element, "DrctDbtTx/MndtRltdInf")
    add_element(mandate, "MndtId", collection.mandate_reference)
    add_element(mandate, "DtOfSgntr", collection.mandate_signed_on.isoformat())
    add_bank(element, "DbtrAgt", collection.debtor.bic)
    add_party(element, "Dbtr", collection.debtor)
    add_element(element, "DbtrAcct/Id/IBAN", collection.debtor.iban)
    # A bank that drops EndToEndId from a return usually still repeats this text.
    description = to_sepa_text(collection.description, 140 - len(collection.reference) - 1)
    add_element(element, "RmtInf/Ustrd", f"{description} {collection.reference}")


def build_document(
    batch: SepaBatch, creditor: Party, creditor_identifier: str, collections: Sequence[Collection]
) -> bytes:
    document = Element("Document", xmlns=NAMESPACE)
    initiation = add_element(document, "CstmrDrctDbtInitn")

    header = add_element(initiation, "GrpHdr")
    add_element(header, "MsgId", batch.reference)
    add_element(header, "CreDtTm", batch.created_at.isoformat(timespec="seconds"))
    add_totals(header, collections)
    add_element(header, "InitgPty/Nm", to_sepa_text(creditor.name, 70))

    payment = add_element(initiation, "PmtInf")
    add_element(payment, "PmtInfId", batch.reference)
    add_element(payment, "PmtMtd", "DD")
    add_element(payment, "BtchBookg", "true")
    add_totals(payment, collections)
    payment_type = add_element(payment, "PmtTpInf")
    add_element(payment_type, "SvcLvl/Cd", "SEPA")
    add_element(payment_type, "LclInstrm/Cd", "CORE")
    add_element(payment_type, "SeqTp", "RCUR")
    add_element(payment, "ReqdColltnDt", batch.collection_date.isoformat())
    add_party(payment, "Cdtr", creditor)
    add_element(payment, "CdtrAcct/Id/IBAN", creditor.iban)
    add_bank(payment, "CdtrAgt", creditor.bic)
    add_element(payment, "ChrgBr", "SLEV")
    scheme = add_element(payment, "CdtrSchmeId/Id/PrvtId/Othr")
    add_element(scheme, "Id", creditor_identifier)
    add_element(scheme, "SchmeNm/Prtry", "SEPA")
    for collection in collections:
        add_collection(payment, collection)

    indent(document)
    return b'<?xml version="1.0" encoding="UTF-8"?>\n' + tostring(document) + b"\n"
