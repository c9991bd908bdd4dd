"""Turns an uploaded CSV file or workbook into a table."""

import csv
import io
import zipfile
from contextlib import closing

import charset_normalizer
import openpyxl

from promyk.catalog.price_list.issues import PriceListError
from promyk.catalog.price_list.schemas import PriceListIssueCode
from promyk.catalog.price_list.table import MAX_COLUMN_COUNT, Table, read_table

MAX_UNPACKED_WORKBOOK_BYTES = 25 * 1024 * 1024

_ZIP_SIGNATURE = b"PK\x03\x04"
# What Excel writes on a Polish system: "CSV UTF-8", "CSV" and "Unicode text".
_ENCODINGS = ["utf_8", "cp1250", "utf_16"]
_DELIMITERS = ";\t,|"


def read_file(content: bytes) -> Table:
    table = _read_xlsx(content) if content.startswith(_ZIP_SIGNATURE) else _read_csv(content)
    if table is None:
        raise PriceListError(PriceListIssueCode.HEADER_NOT_FOUND)
    return table


def _read_csv(content: bytes) -> Table | None:
    # threshold=1 turns off the test for natural language, which rows of model codes can fail.
    decoded = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS, threshold=1).best()
    if decoded is None:
        raise PriceListError(PriceListIssueCode.UNREADABLE_FILE)

    syntax_error = None
    for delimiter in _DELIMITERS:
        try:
            if table := _read_delimited_text(str(decoded), delimiter):
                return table
        except csv.Error as error:
            # Quoted cells are also a syntax error under the wrong delimiter.
            syntax_error = error

    if syntax_error is not None:
        raise PriceListError(PriceListIssueCode.MALFORMED_CSV) from syntax_error
    return None


def _read_delimited_text(text: str, delimiter: str) -> Table | None:
    # Without strict, an unclosed quote would silently swallow the rows after it.
    lines = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    # Between commas, an unquoted decimal comma shifts the row by one cell, maybe a blank one.
    return read_table(lines, allows_blank_extra_cells=delimiter != ",")


def _read_xlsx(content: bytes) -> Table | None:
    try:
        _validate_unpacked_size(content)
        return _read_sheets(content)
    except PriceListError:
        raise
    except Exception as error:
        # openpyxl has no exception type of its own for a damaged workbook.
        raise PriceListError(PriceListIssueCode.UNREADABLE_FILE) from error


def _validate_unpacked_size(content: bytes) -> None:
    # zipfile never inflates a member beyond its declared size, so the declared sizes are a bound.
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        unpacked_bytes = sum(member.file_size for member in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_WORKBOOK_BYTES:
        raise PriceListError(PriceListIssueCode.WORKBOOK_TOO_LARGE)


def _read_sheets(content: bytes) -> Table | None:
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    found_table = None
    with closing(workbook):
        for sheet in workbook.worksheets:
            # The declared dimensions can be stale, which would cut rows off silently.
            sheet.reset_dimensions()
            table = read_table(sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True))
            if table is not None and found_table is not None:
                raise PriceListError(PriceListIssueCode.MULTIPLE_SHEETS, value=sheet.title)
            found_table = found_table or table
    return found_table
