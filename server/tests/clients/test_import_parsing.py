import io
import re
import zipfile
from datetime import date

import pytest

from rondo.errors import RondoError
from rondo.schemas.client_imports import ColumnAssignment, DateOrder, ImportOptionsRequest
from rondo.services.clients.imports.expiry_dates import infer_date_order, parse_date
from rondo.services.clients.imports.headers import suggest_mapping
from rondo.services.clients.imports.plans import build_plan
from rondo.services.clients.imports.rows import parse_rows
from rondo.services.clients.imports.tables import MAX_UNCOMPRESSED_BYTES, read_table
from rondo.services.clients.imports.uploads import describe_columns
from tests.support.clients import (
    HEADERS,
    SAMPLES_DIRECTORY,
    build_client_rows,
    build_csv,
    build_xlsx,
)

SAMPLE_TEXT = (SAMPLES_DIRECTORY / "clients.csv").read_text(encoding="utf-8")
SAMPLE_ROWS = [line.split(",") for line in SAMPLE_TEXT.splitlines()]
EXPECTED_CLIENTS = [
    ("Anaïs Blanc", "anais.blanc@example.com", "+33 6 12 34 56 78", 8, date(2027, 3, 31)),
    ("Jürgen Weiß", "juergen@example.com", "0171 2345678", 10, date(2027, 6, 5)),
    ("Inês Gonçalves", "ines@example.com", "+351 912 345 678", 1, date(2027, 12, 24)),
    ("Camille Roux", "camille@example.com", "", 0, None),
    ("Hugo Muñoz", None, "06 98 76 54 32", 25, date(2027, 4, 15)),
]
SAMPLE_VARIANTS = {
    "clean": SAMPLE_TEXT.encode(),
    "xlsx": (SAMPLES_DIRECTORY / "clients.xlsx").read_bytes(),
    "xlsx_second_sheet": build_xlsx([["Read me"]], SAMPLE_ROWS),
    "semicolons": SAMPLE_TEXT.replace(",", ";").encode(),
    "separator_hint": f"sep=;\n{SAMPLE_TEXT.replace(',', ';')}".encode(),
    "bom": SAMPLE_TEXT.encode("utf-8-sig"),
    "utf_16_tabs": SAMPLE_TEXT.replace(",", "\t").encode("utf-16"),
    "windows_1252": SAMPLE_TEXT.replace("\n", "\r\n").encode("cp1252"),
    "title": f"Clients, Studio Alma\nExported 2027-01-11\n\n{SAMPLE_TEXT}".encode(),
    "empty_rows": SAMPLE_TEXT.replace("\n", "\n,,,,\n\n").encode(),
    "lower_case": SAMPLE_TEXT.lower().encode(),
    "padded_cells": SAMPLE_TEXT.replace(",", " ,\u00a0").encode(),
    "total_row": f"{SAMPLE_TEXT}Total,,,44,\n".encode(),
}


def plan_file(content):
    table = read_table(content)
    mapping = [
        ColumnAssignment(index=column.index, field=column.suggested_field)
        for column in describe_columns(table)
        if column.suggested_field
    ]
    return build_plan(*parse_rows(table.rows, ImportOptionsRequest(mapping=mapping)), [])


def list_planned_rows(content):
    rows = [row for client in plan_file(content).clients for row in client.rows]
    return [(row.name, row.email, row.phone, row.credits, row.expiry) for row in rows]


def build_zip_bomb():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAX_UNCOMPRESSED_BYTES + 1))
    return output.getvalue()


@pytest.mark.parametrize("variant_name", SAMPLE_VARIANTS)
def test_variant_gives_the_same_clients(variant_name):
    assert list_planned_rows(SAMPLE_VARIANTS[variant_name]) == EXPECTED_CLIENTS


@pytest.mark.parametrize(
    "header_line",
    [
        "FirstName;last_name;E-MAIL;Mobile number;Credits remaining;Credits expire",
        "Prénom;Nom;Courriel;Téléphone;Séances restantes;Date d'expiration",
        "Vorname;Name;E-Mail-Adresse;Handy;Guthaben;Gültig bis",
        "Nombre;Apellidos;Correo electrónico;Móvil;Créditos;Fecha de caducidad",
        "Nome;Apelido;E-mail;Telemóvel;Aulas restantes;Válido até",
    ],
)
def test_mapping_is_suggested_in_each_language(header_line):
    mapping = suggest_mapping(header_line.split(";"), [])

    expected_fields = ["first_name", "last_name", "email", "phone", "credits", "expiry"]
    assert sorted(mapping, key=mapping.get) == expected_fields


def test_mapping_prefers_remaining_credits_to_other_credit_columns():
    headers = ["Client", "Credits", "Credits used", "Credits left", "Balance due"]

    assert suggest_mapping(headers, [])["credits"] == 3


def test_file_without_a_header_keeps_its_first_row():
    assert len(read_table(SAMPLE_TEXT.split("\n", 1)[1].encode()).rows) == 5


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-01",
        "2027/3/1",
        "20270301",
        "2027-03-01T00:00:00Z",
        "01/03/2027 00:00",
        "1.3.27",
        "46447",
        "1-Mar-27",
        "March 1st, 2027",
        "lundi 1er mars 2027",
        "1. März 2027",
        "1 de marzo de 2027",
        "1 de MARÇO de 2027",
    ],
)
def test_date_spelling_is_read(text):
    assert parse_date(text, DateOrder.DAY_FIRST) == date(2027, 3, 1)


@pytest.mark.parametrize(
    ("proving_text", "expected_order"),
    [("31/03/2027", DateOrder.DAY_FIRST), ("03/31/2027", DateOrder.MONTH_FIRST)],
)
def test_one_unambiguous_date_decides_the_order(proving_text, expected_order):
    assert infer_date_order(["01/02/2027", proving_text]) is expected_order


@pytest.mark.parametrize("other_texts", [[], ["31/03/2027", "03/31/2027"]])
def test_ambiguous_date_order_is_asked(other_texts):
    with pytest.raises(RondoError) as error:
        infer_date_order(["01/02/2027", *other_texts])

    assert error.value.details == {
        "example": "01/02/2027",
        "dayFirst": "2027-02-01",
        "monthFirst": "2027-01-02",
    }


@pytest.mark.parametrize(
    ("text", "expected_credits"),
    [("5,0", 5), ("5.00", 5), ("2.5E+01", 25), ("5 séances", 5), ("-", 0), ("Illimité", None)],
)
def test_credit_spelling_is_read(text, expected_credits):
    ((*_, credits, _),) = list_planned_rows(build_csv([["Hugo", "", "", text, "2027-03-31"]]))

    assert credits == expected_credits


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        (["", "hugo@example.com"], "name_missing"),
        (["Exported on 3 May"], "name_invalid"),
        (["#REF!", "hugo@example.com"], "name_invalid"),
        (["H" * 61], "name_too_long"),
        (["Hugo", "hugo@example"], "email_invalid"),
        (["Hugo", "", "3.36E+10"], "phone_invalid"),
        (["Hugo", "", "", "2.5"], "credits_invalid"),
        (["Hugo", "", "", "-2"], "credits_invalid"),
        (["Hugo", "", "", "1,000"], "credits_invalid"),
        (["Hugo", "", "", "50 €"], "credits_invalid"),
        (["Hugo", "", "", "5", "31/02/2027"], "expiry_invalid"),
        (["Hugo", "", "", "5", "March 2027"], "expiry_invalid"),
        (["Hugo", "", "", "unlimited"], "expiry_required"),
        (SAMPLE_ROWS[1], "duplicate_row"),
        (["Léo Blanc", "anais.blanc@example.com"], "email_shared"),
    ],
)
def test_invalid_row_is_reported_with_its_spreadsheet_number(row, expected_code):
    errors = plan_file(build_csv([SAMPLE_ROWS[1], [], row])).errors

    assert [(error.row_number, error.code) for error in errors] == [(4, expected_code)]


def test_invalid_row_holds_back_the_other_balances_of_its_client():
    plan = plan_file(build_csv([SAMPLE_ROWS[1], [*SAMPLE_ROWS[1][:3], "many"]]))

    assert [error.code for error in plan.errors] == ["other_row_invalid", "credits_invalid"]


def test_file_of_exactly_10000_rows_is_accepted():
    assert len(read_table(build_csv(build_client_rows(10_000))).rows) == 10_000


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (bytes, "import_empty"),
        (lambda: build_xlsx([HEADERS]), "import_empty"),
        (lambda: build_csv(build_client_rows(10_001)), "import_too_many_rows"),
        (build_zip_bomb, "import_too_large"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "import_legacy_workbook"),
        (lambda: b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x00", "import_unreadable"),
        (lambda: SAMPLE_VARIANTS["xlsx"][:-100], "import_unreadable"),
        (lambda: SAMPLE_TEXT.replace("Jürgen", '"Jürgen').encode(), "import_broken_quotes"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(build_content, expected_code):
    with pytest.raises(RondoError) as error:
        read_table(build_content())

    assert error.value.code == expected_code


def build_formula_workbook(cell_xml):
    """The credits cell of the only client is `cell_xml`."""
    source = zipfile.ZipFile(io.BytesIO(build_xlsx([HEADERS, ["Anaïs Blanc", "", "", 5]])))
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        for name in source.namelist():
            archive.writestr(name, re.sub(rb'<c r="D2".*?</c>', cell_xml, source.read(name)))
    return output.getvalue()


def test_formula_without_a_result_is_a_row_error():
    plan = plan_file(build_formula_workbook(b'<c r="D2"><f>10-3</f><v/></c>'))

    assert [(error.row_number, error.code) for error in plan.errors] == [
        (2, "formula_uncalculated")
    ]


@pytest.mark.parametrize(
    ("cell_xml", "expected_credits"),
    [(b'<c r="D2"><f>10-3</f><v>7</v></c>', 7), (b'<c r="D2" t="str"><f>""</f><v/></c>', 0)],
)
def test_formula_gives_its_saved_result(cell_xml, expected_credits):
    assert list_planned_rows(build_formula_workbook(cell_xml)) == [
        ("Anaïs Blanc", None, "", expected_credits, None)
    ]


def test_formula_without_a_result_is_ignored_in_an_unmapped_column():
    content = build_xlsx([[*HEADERS, "Remark"], ["Anaïs Blanc", "", "", 5, "", "=D2*2"]])

    assert list_planned_rows(content) == [("Anaïs Blanc", None, "", 5, None)]
