"""Reads the starter catalog from the data files of this package."""

import csv
import tomllib
from datetime import date
from pathlib import Path
from typing import Any
from uuid import UUID, uuid5

from promyk.catalog.product_keys import build_product_key
from promyk.catalog.schemas.energy_prices import EnergyPrices
from promyk.catalog.schemas.enums import ProductCategory
from promyk.catalog.schemas.products import PRODUCT_ADAPTER, Product
from promyk.catalog.schemas.subsidies import SubsidyProgram

STARTER_CATALOG_DATE = date(2027, 1, 4)

_DATA_DIRECTORY = Path(__file__).parent
# IDs are derived from the data, so seeding again recognises entries that staff have renamed.
_ID_NAMESPACE = UUID("6f1c0a52-93b4-4f0e-8a57-2d1be7c4a9d3")


def load_starter_products() -> list[Product]:
    products: list[Product] = []
    for category in ProductCategory:
        path = _DATA_DIRECTORY / "products" / f"{category}.csv"
        rows = csv.DictReader(path.read_text(encoding="utf-8").splitlines())
        products.extend(_parse_product(category, row) for row in rows)
    return products


def load_starter_programs() -> list[SubsidyProgram]:
    defaults = {"active": True, "income_limit": None}
    return [
        SubsidyProgram.model_validate(defaults | fields | {"id": uuid5(_ID_NAMESPACE, name)})
        for name, fields in _read_toml("subsidy_programs.toml").items()
    ]


def load_starter_energy_prices() -> EnergyPrices:
    return EnergyPrices.model_validate(_read_toml("energy_prices.toml"))


def _read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((_DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def _parse_product(category: ProductCategory, row: dict[str, str]) -> Product:
    fields = {name: row[name] for name in ("brand", "model", "power_kw", "price_pln")}
    specs = {name: value or None for name, value in row.items() if name not in fields}
    product_id = uuid5(_ID_NAMESPACE, build_product_key(category, row["brand"], row["model"]))
    return PRODUCT_ADAPTER.validate_python(
        {"id": product_id, "category": category, "active": True, "specs": specs, **fields}
    )
