"""Extracts returns and rejections from camt.052, camt.053, camt.054 and pain.002 files."""

import re
from dataclasses import dataclass, field
from datetime import date
from xml.etree.ElementTree import Element

from rondo.errors import InvalidInputError
from rondo.schemas.sepa_returns import RETURN_CODE_PATTERN
from rondo.services.sepa.bank_xml import (
    STATUS_MESSAGE_TAG,
    parse_bank_xml,
    read_cents,
    read_code,
    read_date,
    read_text,
)
from rondo.services.sepa.references import DEBIT_REFERENCE_PATTERN
from rondo.services.sepa.return_codes import is_debtor_reason

MAX_RETURN_COUNT = 10_000

FAMILY_PATH = "BkTxCd/Domn/Fmly/Cd"
SUBFAMILY_PATH = "BkTxCd/Domn/Fmly/SubFmlyCd"

REJECTED_STATUS = "RJCT"
ISSUED_DIRECT_DEBITS = "IDDT"
CREDIT_TRANSFER_FAMILIES = {"RCDT", "ICDT", "RRCT", "IRCT"}
UNPAID_DIRECT_DEBIT = "UPDD"


@dataclass(frozen=True)
class ReportedReturn:
    debit_reference: str | None
    mandate_reference: str | None
    batch_reference: str | None
    debtor_name: str | None
    # May include the bank's fee.
    amount_cents: int | None
    code: str | None
    booking_date: date | None = None
    is_booked: bool = True


@dataclass(frozen=True)
class ReportedRejection:
    """The refusal of a whole file or batch."""

    batch_reference: str | None
    code: str | None


@dataclass(frozen=True)
class BatchCredit:
    batch_reference: str | None
    amount_cents: int


@dataclass(frozen=True)
class EntryHeader:
    """What a statement entry says about all of its transactions."""

    amount_cents: int | None
    direction: str
    family: str | None
    subfamily: str | None
    is_reversal: bool
    is_booked: bool
    booking_date: date | None


@dataclass
class BankReport:
    returns: list[ReportedReturn] = field(default_factory=list)
    rejections: list[ReportedRejection] = field(default_factory=list)
    batch_credits: list[BatchCredit] = field(default_factory=list)


def read_reason_code(element: Element, parent_path: str) -> str | None:
    code = read_code(element, f"{parent_path}/Rsn/Cd", f"{parent_path}/Rsn/Prtry")
    return code if code and re.fullmatch(RETURN_CODE_PATTERN, code) else None


def find_reference_in_text(details: Element, path: str) -> str | None:
    # Banks wrap the remittance text over several elements, also in the middle of a word.
    text = "".join(element.text or "" for element in details.findall(path))
    references = set(DEBIT_REFERENCE_PATTERN.findall("".join(text.split()).upper()))
    return references.pop() if len(references) == 1 else None


def read_entry_header(entry: Element) -> EntryHeader:
    direction = read_code(entry, "CdtDbtInd")
    # Skipping such an entry could hide a return.
    if direction not in ("CRDT", "DBIT"):
        raise InvalidInputError("bank_file_damaged", "An entry's CdtDbtInd is not CRDT or DBIT")
    return EntryHeader(
        amount_cents=read_cents(entry, "Amt"),
        direction=direction,
        family=read_code(entry, FAMILY_PATH),
        subfamily=read_code(entry, SUBFAMILY_PATH),
        is_reversal=read_code(entry, "RvslInd") in ("TRUE", "1"),
        is_booked=read_code(entry, "Sts/Cd", "Sts") in ("BOOK", None),
        booking_date=read_date(entry, "BookgDt/Dt", "BookgDt/DtTm"),
    )


def is_debit_return(header: EntryHeader, details: Element) -> bool:
    """A return takes money out of the account. A returned credit transfer has `RtrInf` too."""
    direction = read_code(details, "CdtDbtInd") or header.direction
    family = read_code(details, FAMILY_PATH) or header.family
    if direction != "DBIT" or family in CREDIT_TRANSFER_FAMILIES:
        return False
    is_direct_debit = family == ISSUED_DIRECT_DEBITS or details.find("Refs/MndtId") is not None
    return (
        details.find("RtrInf") is not None
        or (read_code(details, SUBFAMILY_PATH) or header.subfamily) == UNPAID_DIRECT_DEBIT
        or (header.is_reversal and is_direct_debit)
    )


def read_account_return(
    header: EntryHeader, details: Element, default_cents: int | None
) -> ReportedReturn:
    amount_cents = read_cents(details, "AmtDtls/InstdAmt/Amt", "AmtDtls/TxAmt/Amt", "Amt")
    return ReportedReturn(
        debit_reference=read_code(details, "Refs/EndToEndId")
        or find_reference_in_text(details, "RmtInf/Ustrd"),
        mandate_reference=read_code(details, "Refs/MndtId"),
        batch_reference=read_code(details, "Refs/PmtInfId"),
        debtor_name=read_text(details, "RltdPties/Dbtr/Nm", "RltdPties/Dbtr/Pty/Nm"),
        amount_cents=amount_cents or default_cents,
        code=read_reason_code(details, "RtrInf"),
        booking_date=header.booking_date,
        is_booked=header.is_booked,
    )


def read_account_entry(entry: Element, report: BankReport) -> None:
    header = read_entry_header(entry)
    batch_reference = read_code(entry, "NtryDtls/Btch/PmtInfId")
    is_collection = header.family == ISSUED_DIRECT_DEBITS or (batch_reference and not header.family)
    if is_collection and header.direction == "CRDT" and header.amount_cents:
        report.batch_credits.append(BatchCredit(batch_reference, header.amount_cents))

    # A return without details is still reported, so that the coach sees it as unmatched.
    all_details = entry.findall("NtryDtls/TxDtls") or [Element("TxDtls")]
    default_cents = header.amount_cents if len(all_details) == 1 else None
    report.returns += [
        read_account_return(header, details, default_cents)
        for details in all_details
        if is_debit_return(header, details)
    ]


def read_rejected_debit(
    details: Element, batch_reference: str | None, batch_code: str | None
) -> ReportedReturn:
    return ReportedReturn(
        debit_reference=read_code(details, "OrgnlEndToEndId")
        or find_reference_in_text(details, "OrgnlTxRef/RmtInf/Ustrd"),
        mandate_reference=read_code(
            details, "OrgnlTxRef/MndtRltdInf/MndtId", "OrgnlTxRef/MndtRltdInf/DrctDbtMndt/MndtId"
        ),
        batch_reference=batch_reference,
        debtor_name=read_text(details, "OrgnlTxRef/Dbtr/Nm", "OrgnlTxRef/Dbtr/Pty/Nm"),
        amount_cents=read_cents(details, "OrgnlTxRef/Amt/InstdAmt"),
        code=read_reason_code(details, "StsRsnInf") or batch_code,
    )


def read_status_message(message: Element, report: BankReport) -> None:
    """An element without a status or a reason inherits that of the level above it."""
    file_reference = read_code(message, "OrgnlGrpInfAndSts/OrgnlMsgId")
    file_status = read_code(message, "OrgnlGrpInfAndSts/GrpSts")
    file_code = read_reason_code(message, "OrgnlGrpInfAndSts/StsRsnInf")
    # Version 2 has no batch level, and a rejected file may list no batch.
    for batch in message.findall("OrgnlPmtInfAndSts") or [message]:
        batch_reference = read_code(batch, "OrgnlPmtInfId") or file_reference
        batch_status = read_code(batch, "PmtInfSts") or file_status
        batch_code = read_reason_code(batch, "StsRsnInf") or file_code
        if batch_status == REJECTED_STATUS:
            report.rejections.append(ReportedRejection(batch_reference, batch_code))
        for details in batch.findall("TxInfAndSts"):
            is_rejected = (read_code(details, "TxSts") or batch_status) == REJECTED_STATUS
            reported = read_rejected_debit(details, batch_reference, batch_code)
            # In a rejected batch, only a debtor's own reason counts against that debtor.
            if is_rejected and (batch_status != REJECTED_STATUS or is_debtor_reason(reported.code)):
                report.returns.append(reported)


def read_bank_report(content: bytes) -> BankReport:
    root = parse_bank_xml(content)
    report = BankReport()
    for entry in root.iter("Ntry"):
        read_account_entry(entry, report)
    for message in root.iter(STATUS_MESSAGE_TAG):
        read_status_message(message, report)
    if len(report.returns) + len(report.rejections) > MAX_RETURN_COUNT:
        raise InvalidInputError(
            "bank_file_too_long", f"The file has more than {MAX_RETURN_COUNT} returns"
        )
    return report
