"""Finds the header among a sheet's rows and collects the data rows below it."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from promyk.catalog.price_list.cells import format_cell
from promyk.catalog.price_list.columns import REQUIRED_COLUMNS, find_column
from promyk.catalog.price_list.issues import PriceListError
from promyk.catalog.price_list.schemas import PriceListIssueCode

MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 100
_MAX_ROW_NUMBER = 100_000
_MAX_HEADER_ROW_NUMBER = 50
_MIN_HEADER_MATCH_COUNT = 2

Cells = Sequence[object]


@dataclass(frozen=True)
class Row:
    number: int
    cells_by_column: dict[str, object]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_columns: list[str]


def read_table(lines: Iterable[Cells], *, allows_blank_extra_cells: bool = True) -> Table | None:
    """Return None if no row near the top is a header. A row holds its non-blank cells only."""
    numbered_lines = enumerate(lines, start=1)
    header = _find_header(numbered_lines)
    if header is None:
        return None

    columns = [find_column(text) for text in header]
    _validate_columns(columns)

    rows: list[Row] = []
    for number, cells in numbered_lines:
        if number > _MAX_ROW_NUMBER:
            raise PriceListError(PriceListIssueCode.TOO_MANY_ROWS)

        texts = [format_cell(cell) for cell in cells]
        if not any(texts) or texts == header:
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise PriceListError(PriceListIssueCode.TOO_MANY_ROWS)

        extra_texts = texts[len(header) :]
        has_extra_cells = any(extra_texts) if allows_blank_extra_cells else bool(extra_texts)
        cells_by_column = {
            column: cell
            for column, cell, text in zip(columns, cells, texts, strict=False)
            if column and text
        }
        rows.append(Row(number, cells_by_column, has_extra_cells))

    if not rows:
        raise PriceListError(PriceListIssueCode.NO_ROWS)
    return Table(rows, [text for text in header if text and find_column(text) is None])


def _find_header(numbered_lines: Iterator[tuple[int, Cells]]) -> list[str] | None:
    for _, cells in islice(numbered_lines, _MAX_HEADER_ROW_NUMBER):
        texts = [format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]
        required_columns = {find_column(text) for text in texts}.intersection(REQUIRED_COLUMNS)
        if len(required_columns) >= _MIN_HEADER_MATCH_COUNT:
            return texts
    return None


def _validate_columns(columns: list[str | None]) -> None:
    for column in REQUIRED_COLUMNS:
        if column not in columns:
            raise PriceListError(PriceListIssueCode.MISSING_COLUMN, column=column)

    for known_column in filter(None, columns):
        if columns.count(known_column) > 1:
            raise PriceListError(PriceListIssueCode.DUPLICATE_COLUMN, column=known_column)
