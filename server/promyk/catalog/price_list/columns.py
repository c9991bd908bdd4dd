"""The columns of a price list: a product's fields and specs, flattened."""

import re
from typing import get_args

from pydantic.fields import FieldInfo

from promyk.catalog.schemas.products import Product

KEY_COLUMNS = ("category", "brand", "model")
REQUIRED_COLUMNS = (*KEY_COLUMNS, "price_pln")
PRODUCT_COLUMNS = (*REQUIRED_COLUMNS, "active", "power_kw")

_PRODUCT_CLASSES = get_args(get_args(Product.__value__)[0])

SPEC_FIELDS: dict[str, FieldInfo] = {
    name: field
    for product_class in _PRODUCT_CLASSES
    for name, field in product_class.model_fields["specs"].annotation.model_fields.items()
}
COLUMNS = (*PRODUCT_COLUMNS, *SPEC_FIELDS)

# A net price is deliberately not an alias: the catalog's prices include VAT.
_COLUMN_ALIASES = {
    "category": ("kategoria",),
    "brand": ("marka", "producent"),
    "price_pln": (
        "price",
        "gross_price",
        "cena",
        "cena_zł",
        "cena_pln",
        "cena_brutto",
        "cena_brutto_zł",
        "cena_brutto_pln",
    ),
    "active": ("aktywny",),
    "power_kw": ("moc", "moc_kw"),
}
_COLUMN_BY_NAME = {
    name: column for column in COLUMNS for name in (column, *_COLUMN_ALIASES.get(column, ()))
}


def normalize_identifier(text: str) -> str:
    """Return text in snake case: 'Price (PLN)' becomes 'price_pln'."""
    return re.sub(r"[\W_]+", "_", text.lower()).strip("_")


def find_column(header_text: str) -> str | None:
    return _COLUMN_BY_NAME.get(normalize_identifier(header_text))


def flatten_product(product: Product) -> dict[str, object]:
    """Return the values of the columns that apply to the product's category, in column order."""
    fields = product.model_dump()
    return {column: fields[column] for column in PRODUCT_COLUMNS} | product.specs.model_dump()
