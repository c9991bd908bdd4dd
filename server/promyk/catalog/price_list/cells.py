"""Reads one cell: text from a CSV file, or a typed value from a workbook."""

import re
from collections.abc import Mapping
from decimal import Decimal

from promyk.catalog.price_list.columns import SPEC_FIELDS, normalize_identifier
from promyk.catalog.price_list.formulas import unescape_formula
from promyk.catalog.price_list.issues import PriceListError
from promyk.catalog.price_list.schemas import PriceListIssueCode
from promyk.catalog.schemas.enums import ProductCategory

_TEXT_COLUMNS = {"brand", "model"} | {
    name for name, field in SPEC_FIELDS.items() if field.annotation is str
}
_BOOLEAN_COLUMNS = {"active", "is_hybrid"}
_ENUM_COLUMNS = {"component", "task"}
# Money and millimetres reach thousands, so 1.200 can be read two ways. Other columns stay below.
_THOUSANDS_COLUMNS = {"price_pln", "height_mm", "length_mm", "volume_l"}

_BOOLEANS = {
    **dict.fromkeys(("true", "yes", "y", "tak", "prawda", "1"), True),
    **dict.fromkeys(("false", "no", "n", "nie", "fałsz", "0"), False),
}
_CATEGORIES = {category.value: category for category in ProductCategory} | {
    "pompa_ciepła": ProductCategory.HEAT_PUMP,
    "falownik": ProductCategory.INVERTER,
    "magazyn_energii": ProductCategory.BATTERY,
    "jednostka_wewnętrzna": ProductCategory.AC_INDOOR,
    "jednostka_zewnętrzna": ProductCategory.AC_OUTDOOR,
    "grzejnik": ProductCategory.RADIATOR,
    "ogrzewanie_podłogowe": ProductCategory.UFH,
    "zasobnik": ProductCategory.TANK,
    "montaż": ProductCategory.LABOR,
}

_CURRENCY = re.compile(r"^(?:pln|zł|zl) ?| ?(?:pln|zł|zl)\.?$", re.IGNORECASE)
_AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
_NUMBER = re.compile(
    r"""
    (?P<whole> [+-]? (?: \d{1,12} | \d{1,3} (?P<group>[ .,]) \d{3} (?: (?P=group) \d{3} ){0,2} ) )
    (?: (?!(?P=group)) [.,] (?P<fraction> \d{1,20} ) )?
    """,
    re.VERBOSE | re.ASCII,
)


def format_cell(cell: object) -> str:
    """Return the cell's text with each run of whitespace, no-break spaces included, as a space."""
    return "" if cell is None else " ".join(str(cell).split())


def parse_cell(column: str, cell: object) -> object:
    text = format_cell(cell)
    if column == "category":
        return _look_up_value(_CATEGORIES, column, text, PriceListIssueCode.UNKNOWN_CATEGORY)
    if column in _BOOLEAN_COLUMNS:
        return _look_up_value(_BOOLEANS, column, text, PriceListIssueCode.INVALID_BOOLEAN)
    if column in _ENUM_COLUMNS:
        return normalize_identifier(text)
    if column in _TEXT_COLUMNS:
        return unescape_formula(text)
    if isinstance(cell, float):
        # Excel keeps 15 significant digits; the rest is binary rounding noise from formulas.
        return Decimal(f"{cell:.15g}")
    return _parse_number(column, text)


def _look_up_value(
    values: Mapping[str, object], column: str, text: str, error_code: PriceListIssueCode
) -> object:
    identifier = normalize_identifier(text)
    if identifier not in values:
        raise PriceListError(error_code, column=column, value=text)
    return values[identifier]


def _parse_number(column: str, text: str) -> Decimal:
    number_text = _CURRENCY.sub("", text) if column == "price_pln" else text
    if column in _THOUSANDS_COLUMNS and _AMBIGUOUS_NUMBER.fullmatch(number_text):
        raise PriceListError(PriceListIssueCode.AMBIGUOUS_NUMBER, column=column, value=text)

    match = _NUMBER.fullmatch(number_text)
    if match is None:
        raise PriceListError(PriceListIssueCode.INVALID_NUMBER, column=column, value=text)

    whole = re.sub(r"[ .,]", "", match["whole"])
    return Decimal(f"{whole}.{match['fraction'] or 0}")
