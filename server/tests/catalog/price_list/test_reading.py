import io
import zipfile
from datetime import date

import pytest

from tests.catalog.price_list.builders import (
    HEADER,
    HEADER_CELLS,
    KEY_CELLS,
    build_csv,
    build_xlsx,
    create_plan,
    read_issues,
    read_prices,
)

ROW = "battery;Żubr;Magazyn 10;34900,50"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1250", "utf-16"])
def test_reads_the_encodings_that_excel_writes(encoding):
    assert read_prices(build_csv(HEADER, ROW, encoding=encoding)) == [34_900.5]


@pytest.mark.parametrize(
    "lines",
    [
        ["category,brand,model,price_pln", 'battery,Żubr,Magazyn 10,"34900,50"'],
        ['"category","brand","model","price_pln"', '"battery","Żubr","Magazyn 10","34900,50"'],
        [HEADER.replace(";", "\t"), ROW.replace(";", "\t")],
        ["Cennik; styczeń 2027", "", HEADER, ";;;", ROW, "", ""],
        [" CATEGORY ;Brand;Model;Price (PLN)", ROW],
        ["Kategoria;Marka;Model;Cena brutto", "Magazyn energii;ŻUBR;magazyn  10;34900,50"],
        ["price_pln;model;brand;category", "34900,50;Magazyn 10;Żubr;battery"],
        [HEADER, f"{ROW};;", HEADER],
    ],
    ids=[
        "commas",
        "quoted",
        "tabs",
        "title",
        "header-case",
        "polish",
        "column-order",
        "repeated-header",
    ],
)
def test_reads_the_layouts_that_people_save(lines):
    assert read_prices(build_csv(*lines)) == [34_900.5]


@pytest.mark.parametrize(
    "price",
    ["34900.5", "34 900,50 zł", "34\u00a0900,50\u00a0zł", "34.900,50", "34,900.50", "PLN 34900,5"],
)
def test_reads_a_price_as_people_type_it(price):
    assert read_prices(build_csv(HEADER, f"battery;Żubr;Magazyn 10;{price}")) == [34_900.5]


@pytest.mark.parametrize(
    ("price", "expected_code"),
    [
        ("34.900", "ambiguous_number"),
        ("34,900 zł", "ambiguous_number"),
        ("12,3,4", "invalid_number"),
        ("1e3", "invalid_number"),
        ("100 EUR", "invalid_number"),
        ("3490,005", "too_many_decimals"),
        ("0", "out_of_range"),
        ("-5", "out_of_range"),
        ("", "missing_value"),
    ],
)
def test_names_the_cause_of_an_unusable_price(price, expected_code):
    content = build_csv("Cennik", HEADER, f"battery;Żubr;Magazyn 10;{price}")

    assert read_issues(content) == [(expected_code, 3, "price_pln")]


def test_three_decimals_of_power_are_not_thousands():
    content = build_csv(f"{HEADER};power_kw", f"{ROW};1,709")

    assert create_plan(content).products[0].power_kw == 1.709


def test_an_unquoted_decimal_comma_between_commas_is_not_misread():
    content = build_csv("category,brand,model,price_pln,note", "battery,Żubr,Magazyn 10,34900,50,")

    assert read_issues(content) == [("too_many_cells", 2, None)]


@pytest.mark.parametrize(
    ("lines", "expected_issue"),
    [
        ([""], ("header_not_found", None, None)),
        ([ROW], ("header_not_found", None, None)),
        ([HEADER], ("no_rows", None, None)),
        (["kategoria;marka;model;cena netto", ROW], ("missing_column", None, "price_pln")),
        ([f"{HEADER};cena", ROW], ("duplicate_column", None, "price_pln")),
        ([f"{HEADER};note", f'{ROW};"unclosed', ROW], ("malformed_csv", None, None)),
        ([HEADER, *[ROW] * 10_001], ("too_many_rows", None, None)),
    ],
)
def test_names_the_cause_of_an_unusable_file(lines, expected_issue):
    assert read_issues(build_csv(*lines)) == [expected_issue]


def test_reads_the_workbook_sheet_that_has_a_header():
    content = build_xlsx([["Instrukcja"]], [["Cennik"], [], HEADER_CELLS, [*KEY_CELLS, 34_900.5]])

    assert read_prices(content) == [34_900.5]


def test_drops_the_binary_noise_of_a_calculated_price():
    content = build_xlsx([HEADER_CELLS, [*KEY_CELLS, 1100.1100000000001]])

    assert read_prices(content) == [1100.11]


def test_a_price_that_excel_turned_into_a_date_is_refused():
    content = build_xlsx([HEADER_CELLS, [*KEY_CELLS, date(2027, 5, 12)]])

    assert read_issues(content) == [("invalid_number", 2, "price_pln")]


def test_two_sheets_with_prices_are_ambiguous():
    sheet = [HEADER_CELLS, [*KEY_CELLS, 100]]

    assert read_issues(build_xlsx(sheet, sheet)) == [("multiple_sheets", None, None)]


def test_a_truncated_workbook_is_unreadable():
    content = build_xlsx([HEADER_CELLS])[:500]

    assert read_issues(content) == [("unreadable_file", None, None)]


def test_a_zip_bomb_is_refused_unopened():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(26 * 1024 * 1024))

    assert read_issues(output.getvalue()) == [("workbook_too_large", None, None)]
