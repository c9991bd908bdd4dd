import io

from openpyxl import Workbook

from promyk.catalog.price_list.plan import plan_import
from promyk.catalog.schemas.products import PRODUCT_ADAPTER
from tests.catalog.builders import build_product

HEADER = "category;brand;model;price_pln"
HEADER_CELLS = HEADER.split(";")
KEY_CELLS = ["battery", "Żubr", "Magazyn 10"]


def build_csv(*lines, encoding="utf-8"):
    return "\r\n".join(lines).encode(encoding)


def build_xlsx(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_plan(content):
    """Plan against a catalog that holds one battery: Żubr Magazyn 10."""
    return plan_import(content, [PRODUCT_ADAPTER.validate_python(build_product())])


def read_prices(content):
    plan = create_plan(content)
    assert plan.issues == []
    return [float(product.price_pln) for product in plan.products]


def read_issues(content):
    return [(issue.code, issue.row, issue.column) for issue in create_plan(content).issues]
