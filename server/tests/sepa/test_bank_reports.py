from pathlib import Path

import pytest

from rondo.errors import InvalidInputError
from rondo.services.sepa.bank_reports import BatchCredit, read_bank_report
from tests.support.sepa import read_conformance_file, requires_conformance_files

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"
CAMT_052 = (SAMPLES_DIRECTORY / "camt052_mixed_entries.xml").read_bytes()
CAMT_054 = (SAMPLES_DIRECTORY / "camt054_two_returns.xml").read_bytes()
PAIN_002 = (SAMPLES_DIRECTORY / "pain002_partial_rejection.xml").read_bytes()
ING_STATEMENT_NAME = "camt053_v02_ing_batch_credit_and_refund.xml"


def list_returns(content):
    return [
        (item.debit_reference, item.mandate_reference, item.amount_cents, item.code)
        for item in read_bank_report(content).returns
    ]


def test_one_entry_holds_several_returns():
    assert list_returns(CAMT_054) == [
        ("RD-0000000000000A", None, 5000, "AM04"),
        ("RD-0000000000000B", None, 108900, None),
    ]


def test_reversal_is_a_return_and_a_returned_transfer_is_not():
    assert list_returns(CAMT_052) == [(None, "RM-0000000000000A", 7500, None)]


def test_batch_credit_may_carry_only_its_reference():
    assert read_bank_report(CAMT_052).batch_credits == [BatchCredit("RB-0000000000000A", 16400)]


def test_status_report_returns_only_the_rejected_debit():
    assert list_returns(PAIN_002) == [("RD-0000000000000A", None, 7500, "AC01")]


def test_rejected_file_keeps_the_reason_of_a_debtor():
    content = PAIN_002.replace(b"PART", b"RJCT")

    assert list_returns(content) == [("RD-0000000000000A", None, 7500, "AC01")]


def test_format_error_of_a_rejected_file_is_no_return():
    report = read_bank_report(PAIN_002.replace(b"PART", b"RJCT").replace(b"AC01", b"FF01"))

    assert (len(report.rejections), report.returns) == (1, [])


@pytest.mark.parametrize("encoding", ["ISO-8859-1", "UTF-16"])
def test_declared_encoding_is_respected(encoding):
    content = CAMT_054.decode().replace("UTF-8", encoding).encode(encoding)

    assert read_bank_report(content).returns[0].debtor_name == "Zoë O'Brien & Søn"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"\n", "bank_file_empty"),
        (b"%PDF-1.7\n", "bank_file_not_xml"),
        (b"Date;Amount\n2027-01-15;-75,00\n", "bank_file_not_xml"),
        (b"PK\x03\x04", "bank_file_is_archive"),
        (b"<invoice><total>75</total></invoice>", "bank_file_unsupported"),
        (b'<!DOCTYPE a [<!ENTITY b "c">]><BkToCstmrStmt/>', "bank_file_unsupported"),
        (CAMT_054[:900], "bank_file_damaged"),
        (CAMT_054.replace(b"DBIT", b"Soll"), "bank_file_damaged"),
    ],
    ids=["empty", "pdf", "csv", "zip", "other_xml", "dtd", "truncated", "no_direction"],
)
def test_other_file_is_refused_with_its_cause(content, expected_code):
    with pytest.raises(InvalidInputError) as error:
        read_bank_report(content)

    assert error.value.code == expected_code


@requires_conformance_files
def test_public_statement_has_one_refund():
    expected = [("5000300060007000", "DDMDTINGBC", 3000, "MD06")]

    assert list_returns(read_conformance_file(ING_STATEMENT_NAME)) == expected


@requires_conformance_files
def test_public_statement_has_one_batch_credit():
    report = read_bank_report(read_conformance_file(ING_STATEMENT_NAME))

    assert [credit.amount_cents for credit in report.batch_credits] == [27000]


@requires_conformance_files
def test_public_notification_has_no_returns():
    assert list_returns(read_conformance_file("camt054_v08_batch.xml")) == []
