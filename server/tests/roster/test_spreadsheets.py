"""Parsing of roster files, without a database."""

import io
import zipfile

import openpyxl
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from rostrum.csv_export import build_csv_file
from rostrum.errors import ApiError
from rostrum.roster.importing.preview import parse_file
from rostrum.roster.importing.schemas import ImportOptions

CLEAN_TEXT = (
    "Name,Email,Graduation year,Standing\n"
    "José Núñez,jose@alder.example,2028,good\n"
    "Zoë O’Brien,zoe@alder.example,2029,lapsed\n"
)
EXPECTED_VALUES = [
    ("José Núñez", "jose@alder.example", 2028, "good", None),
    ("Zoë O’Brien", "zoe@alder.example", 2029, "lapsed", None),
]
CLEAN_RECORDS = [line.split(",") for line in CLEAN_TEXT.splitlines()]

EQUIVALENT_FILES = {
    "clean": CLEAN_TEXT.encode(),
    "byte-order mark": CLEAN_TEXT.encode("utf-8-sig"),
    "CRLF": CLEAN_TEXT.replace("\n", "\r\n").encode(),
    "semicolons": CLEAN_TEXT.replace(",", ";").encode(),
    "Windows-1252": CLEAN_TEXT.encode("cp1252"),
    "UTF-16 with tabs": CLEAN_TEXT.replace(",", "\t").encode("utf-16"),
    "title above the header": f"Alder State roster, fall term\n\n{CLEAN_TEXT}".encode(),
    "empty rows": CLEAN_TEXT.replace("\n", "\n,,,\n\n").encode(),
    "E-mail header": CLEAN_TEXT.replace("Email", "E-mail").encode(),
    "upper-case header": CLEAN_TEXT.replace("Email", "EMAIL").encode(),
    "abbreviated years": CLEAN_TEXT.replace(",20", ",'").encode(),
    "padded cells": CLEAN_TEXT.replace(",", "\u00a0, ").encode(),
    "terminal color codes": CLEAN_TEXT.replace("José", "\x1b[1;32mJosé\x1b[0m").encode(),
    "control characters": CLEAN_TEXT.replace("José", "Jo\x7fs\x07é\x9c").encode(),
    "repeated header": CLEAN_TEXT.replace("Zoë", f"{CLEAN_TEXT.splitlines()[0]}\nZoë").encode(),
    "upper-case values": CLEAN_TEXT.replace("jose@", "JOSE@").replace("good", "GOOD").encode(),
}


def parse_rows(content, **options):
    return parse_file(content, ImportOptions(**options)).rows


def parse_values(content, **options):
    return [
        (row.name, row.email, row.grad_year, row.standing, row.problem)
        for row in parse_rows(content, **options)
    ]


def parse_line(line):
    [row] = parse_rows(f"Name,Email,Class,Standing\n{line}".encode())
    return row


def get_error_code(content):
    with pytest.raises(ApiError) as error:
        parse_rows(content)
    return error.value.code


def build_workbook(*sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for records in sheets:
        worksheet = workbook.create_sheet()
        for record in records:
            worksheet.append(record)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_archive(entry_content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("content.xml", entry_content)
    return buffer.getvalue()


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_variant_gives_the_result_of_the_clean_file(variant):
    assert parse_values(EQUIVALENT_FILES[variant]) == EXPECTED_VALUES


def test_workbook_gives_the_result_of_the_clean_file():
    assert parse_values(build_workbook([["Roster"], [], *CLEAN_RECORDS])) == EXPECTED_VALUES


def test_first_worksheet_with_addresses_is_the_default():
    assert parse_values(build_workbook([["Notes"]], CLEAN_RECORDS)) == EXPECTED_VALUES


def test_sheet_index_selects_a_worksheet():
    content = build_workbook(CLEAN_RECORDS[:2], CLEAN_RECORDS)

    assert parse_values(content, sheet_index=1) == EXPECTED_VALUES


def test_comma_in_a_name_does_not_hide_the_semicolon_delimiter():
    [row] = parse_rows(b"Name;Email\nOkafor, Maya, Jr.;maya@alder.example")

    assert row.name == "Okafor, Maya, Jr."


def test_first_and_last_name_columns_are_joined():
    [row] = parse_rows(b"Last name,First name,Email\nOkafor,Maya,maya@alder.example")

    assert row.name == "Maya Okafor"


def test_file_without_a_header_keeps_its_first_row():
    content = CLEAN_TEXT.partition("\n")[2].encode()

    assert parse_values(content, columns="name,email,grad_year,standing") == EXPECTED_VALUES


def test_unmatched_required_column_is_reported():
    preview = parse_file(b"Who,Contact\nMaya,maya@alder.example", ImportOptions())

    assert preview.missing_fields == ["name"]


def test_row_number_counts_title_and_empty_rows():
    rows = parse_rows(EQUIVALENT_FILES["title above the header"])

    assert [row.row_number for row in rows] == [4, 5]


@pytest.mark.parametrize(
    "text", ["28", "’28", "2028.0", '"2,028"', "Class of 2028", "Spring '28", "2028-05-15"]
)
def test_graduation_year_spelling_is_read(text):
    assert parse_line(f"Maya,maya@alder.example,{text},").grad_year == 2028


@pytest.mark.parametrize(
    ("line", "problem", "value"),
    [
        (",maya@alder.example,2028,", "missing_name", ""),
        ("Maya,,2028,", "missing_email", ""),
        ("Maya,maya@alder,2028,", "invalid_email", "maya@alder"),
        ("Maya,maya@alder.example,Junior,", "invalid_grad_year", "Junior"),
        ("Maya,maya@alder.example,2027 or 2028,", "invalid_grad_year", "2027 or 2028"),
        ("Maya,maya@alder.example,3,", "invalid_grad_year", "3"),
        ("Maya,maya@alder.example,2028,not good", "invalid_standing", "not good"),
    ],
)
def test_invalid_cell_is_named_with_its_cause(line, problem, value):
    row = parse_line(line)

    assert (row.outcome, row.problem, row.problem_value) == ("invalid", problem, value)


def test_duplicate_address_names_the_earlier_row():
    row = parse_rows(f"{CLEAN_TEXT}Pepe,JOSE@alder.example,,".encode())[-1]

    assert (row.problem, row.problem_value) == ("duplicate_email", "2")


@pytest.mark.parametrize("name", ['"José', '"Pepe" José'])
def test_misplaced_quote_is_refused_with_its_line(name):
    with pytest.raises(ApiError) as error:
        parse_rows(CLEAN_TEXT.replace("José", name).encode())

    assert (error.value.code, error.value.fields) == ("malformed_csv", {"line": "2"})


@pytest.mark.parametrize(
    "text",
    [
        "Name,First name,Last name,Email\nAna Ruiz,Ana,Ruiz,ana@alder.example",
        "Full name,Surname,Email\nAna Ruiz,Ruiz,ana@alder.example",
    ],
)
def test_last_name_is_not_appended_to_a_full_name(text):
    [row] = parse_rows(text.encode())

    assert row.name == "Ana Ruiz"


def test_more_than_ten_thousand_rows_are_refused():
    assert get_error_code(b"Name,Email\n" + b"A,a@alder.example\n" * 10_001) == "too_many_rows"


def test_archive_that_is_not_a_workbook_is_refused():
    assert get_error_code(build_archive("<document/>")) == "unreadable_spreadsheet"


def test_archive_that_expands_past_the_limit_is_refused():
    assert get_error_code(build_archive(" " * 41 * 1024 * 1024)) == "too_large"


@settings(derandomize=True, deadline=None, database=None)
@given(st.text(st.characters(categories=["L", "N", "P", "Sm"], max_codepoint=0x24F), min_size=1))
def test_exported_name_is_read_back_unchanged(text):
    name = f"={text[:70]}"
    exported_file = build_csv_file("roster.csv", ["Name", "Email"], [[name, "a@alder.example"]])

    [row] = parse_rows(exported_file.content.encode())

    assert row.name == name
