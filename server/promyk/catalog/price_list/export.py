import csv
import io
from collections.abc import Sequence
from decimal import Decimal

from openpyxl import Workbook

from promyk.catalog.price_list.columns import COLUMNS, flatten_product
from promyk.catalog.price_list.formulas import escape_formula
from promyk.catalog.schemas.products import Product

_COLUMN_WIDTHS = {"A": 12, "B": 20, "C": 42, "D": 12}


def write_csv(products: Sequence[Product]) -> bytes:
    """Write the dialect that Polish Excel opens: a BOM, semicolons and decimal commas."""
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow(COLUMNS)
    for product in products:
        writer.writerow(_format_csv_cell(cell) for cell in _build_row(product))
    return output.getvalue().encode("utf-8-sig")


def write_xlsx(products: Sequence[Product]) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Promyk")
    sheet.freeze_panes = "D2"
    for letter, width in _COLUMN_WIDTHS.items():
        sheet.column_dimensions[letter].width = width

    sheet.append(COLUMNS)
    for product in products:
        sheet.append(_build_row(product))

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def _build_row(product: Product) -> list[object]:
    values = flatten_product(product)
    cells = (values.get(column) for column in COLUMNS)
    return [escape_formula(str(cell)) if isinstance(cell, str) else cell for cell in cells]


def _format_csv_cell(cell: object) -> object:
    if isinstance(cell, float | Decimal):
        return str(cell).removesuffix(".0").replace(".", ",")
    return cell
