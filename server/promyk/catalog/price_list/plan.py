"""Compares a price list with the catalog and works out what importing it would change."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from uuid import uuid4

from pydantic import ValidationError

from promyk.catalog.price_list.cells import parse_cell
from promyk.catalog.price_list.columns import (
    KEY_COLUMNS,
    PRODUCT_COLUMNS,
    REQUIRED_COLUMNS,
    SPEC_FIELDS,
    flatten_product,
)
from promyk.catalog.price_list.files import read_file
from promyk.catalog.price_list.issues import PriceListError
from promyk.catalog.price_list.schemas import (
    PriceListChange,
    PriceListIssue,
    PriceListIssueCode,
    PriceListReport,
)
from promyk.catalog.price_list.table import Row
from promyk.catalog.product_keys import build_product_key
from promyk.catalog.schemas.products import PRODUCT_ADAPTER, Product

MAX_REPORTED_ISSUE_COUNT = 100

_CODE_BY_VALIDATION_ERROR = {
    "missing": PriceListIssueCode.MISSING_VALUE,
    "extra_forbidden": PriceListIssueCode.NOT_APPLICABLE,
    "decimal_max_places": PriceListIssueCode.TOO_MANY_DECIMALS,
    "int_from_float": PriceListIssueCode.TOO_MANY_DECIMALS,
    "greater_than": PriceListIssueCode.OUT_OF_RANGE,
    "greater_than_equal": PriceListIssueCode.OUT_OF_RANGE,
    "less_than_equal": PriceListIssueCode.OUT_OF_RANGE,
}


@dataclass
class ImportPlan:
    products: list[Product] = field(default_factory=list)
    changes: list[PriceListChange] = field(default_factory=list)
    unchanged_count: int = 0
    ignored_columns: list[str] = field(default_factory=list)
    issues: list[PriceListIssue] = field(default_factory=list)

    def build_report(self) -> PriceListReport:
        return PriceListReport(
            changes=self.changes,
            unchanged_count=self.unchanged_count,
            ignored_columns=self.ignored_columns,
            issues=self.issues[:MAX_REPORTED_ISSUE_COUNT],
            issue_count=len(self.issues),
        )


def plan_import(content: bytes, catalog_products: Sequence[Product]) -> ImportPlan:
    try:
        table = read_file(content)
    except PriceListError as error:
        return ImportPlan(issues=[error.build_issue()])

    plan = ImportPlan(ignored_columns=table.ignored_columns)
    products_by_key = {
        build_product_key(product.category, product.brand, product.model): product
        for product in catalog_products
    }
    seen_keys: set[str] = set()

    for row in table.rows:
        try:
            values = _parse_row(row)
            key = build_product_key(*(str(values[column]) for column in KEY_COLUMNS))
            if key in seen_keys:
                raise PriceListError(
                    PriceListIssueCode.DUPLICATE_PRODUCT, value=_get_product_name(values)
                )
            seen_keys.add(key)

            current_product = products_by_key.get(key)
            product = _build_product(values, current_product)
        except PriceListError as error:
            plan.issues.append(error.build_issue(row.number))
            continue

        if product == current_product:
            plan.unchanged_count += 1
        else:
            plan.products.append(product)
            plan.changes.append(_describe_change(row.number, product, current_product))

    return plan


def _parse_row(row: Row) -> dict[str, object]:
    if row.has_extra_cells:
        raise PriceListError(PriceListIssueCode.TOO_MANY_CELLS)
    for column in REQUIRED_COLUMNS:
        if column not in row.cells_by_column:
            raise PriceListError(PriceListIssueCode.MISSING_VALUE, column=column)

    return {column: parse_cell(column, cell) for column, cell in row.cells_by_column.items()}


def _get_product_name(values: Mapping[str, object]) -> str:
    return f"{values['brand']} {values['model']}"


def _build_product(values: Mapping[str, object], current_product: Product | None) -> Product:
    """Apply the row to the matching product, or build a new product from it."""
    specs = {column: value for column, value in values.items() if column in SPEC_FIELDS}
    fields = {column: value for column, value in values.items() if column in PRODUCT_COLUMNS}

    if current_product is not None:
        # A match that differs in case or spacing does not rename the product.
        key_fields = current_product.model_dump(include=set(KEY_COLUMNS))
        fields = current_product.model_dump() | fields | key_fields
        specs = current_product.specs.model_dump() | specs
    elif specs:
        fields = {"id": uuid4(), "active": True, "power_kw": 0} | fields
        if "component" in specs:
            specs.setdefault("loop_count", None)
    else:
        raise PriceListError(PriceListIssueCode.UNKNOWN_PRODUCT, value=_get_product_name(values))

    try:
        return PRODUCT_ADAPTER.validate_python(fields | {"specs": specs})
    except ValidationError as error:
        raise _convert_validation_error(error, values) from error


def _convert_validation_error(
    error: ValidationError, values: Mapping[str, object]
) -> PriceListError:
    detail = error.errors()[0]
    field_name = str(detail["loc"][-1])
    # The only rule that spans several specs is about a manifold's loop count.
    column = "loop_count" if field_name == "specs" else field_name

    if column not in values:
        return PriceListError(PriceListIssueCode.MISSING_VALUE, column=column)
    code = _CODE_BY_VALIDATION_ERROR.get(detail["type"], PriceListIssueCode.INVALID_VALUE)
    return PriceListError(code, column=column, value=values[column])


def _describe_change(
    row_number: int, product: Product, current_product: Product | None
) -> PriceListChange:
    old_values = flatten_product(current_product) if current_product else {}
    fields = [
        {"column": column, "old_value": old_values.get(column), "new_value": value}
        for column, value in flatten_product(product).items()
        if column not in KEY_COLUMNS and value != old_values.get(column)
    ]
    return PriceListChange.model_validate(
        {"row": row_number, "is_new": current_product is None, "fields": fields}
        | product.model_dump(include=set(KEY_COLUMNS))
    )
