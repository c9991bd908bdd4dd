from enum import StrEnum

from pydantic import Field

from promyk.catalog.schemas.enums import ProductCategory
from promyk.schemas import Schema

CellValue = bool | float | str | None


class PriceListFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


class PriceListIssueCode(StrEnum):
    # The whole file
    UNREADABLE_FILE = "unreadable_file"
    MALFORMED_CSV = "malformed_csv"
    WORKBOOK_TOO_LARGE = "workbook_too_large"
    TOO_MANY_ROWS = "too_many_rows"
    NO_ROWS = "no_rows"
    MULTIPLE_SHEETS = "multiple_sheets"
    HEADER_NOT_FOUND = "header_not_found"
    MISSING_COLUMN = "missing_column"
    DUPLICATE_COLUMN = "duplicate_column"
    # One row
    TOO_MANY_CELLS = "too_many_cells"
    DUPLICATE_PRODUCT = "duplicate_product"
    UNKNOWN_PRODUCT = "unknown_product"
    # One cell
    MISSING_VALUE = "missing_value"
    UNKNOWN_CATEGORY = "unknown_category"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    TOO_MANY_DECIMALS = "too_many_decimals"
    INVALID_BOOLEAN = "invalid_boolean"
    OUT_OF_RANGE = "out_of_range"
    NOT_APPLICABLE = "not_applicable"
    INVALID_VALUE = "invalid_value"


class PriceListIssue(Schema):
    code: PriceListIssueCode
    row: int | None = Field(description="As a spreadsheet numbers it; null for the whole file.")
    column: str | None
    value: str | None = Field(description="The cell's text, cut to 100 characters.")


class PriceListFieldChange(Schema):
    column: str
    old_value: CellValue
    new_value: CellValue


class PriceListChange(Schema):
    row: int
    category: ProductCategory
    brand: str
    model: str
    is_new: bool
    fields: list[PriceListFieldChange]


class PriceListReport(Schema):
    changes: list[PriceListChange]
    unchanged_count: int
    ignored_columns: list[str]
    issues: list[PriceListIssue] = Field(description="The first 100. Any issue blocks the import.")
    issue_count: int
