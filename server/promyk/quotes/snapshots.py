"""Maps a snapshot to the columns of a quote and back."""

from typing import Any

from promyk.quotes.models import QuoteRow
from promyk.quotes.schemas.snapshot import QuoteSnapshot

_JSON_COLUMNS = {"inputs", "items"}
_SCALAR_COLUMNS = {
    "type",
    "size_w",
    "individual_design_reason",
    "gross_pln",
    "subsidy_pln",
    "net_pln",
    "annual_savings_pln",
    "payback_years",
}
_COLUMNS = _JSON_COLUMNS | _SCALAR_COLUMNS


def build_snapshot_columns(snapshot: QuoteSnapshot) -> dict[str, Any]:
    return {
        **snapshot.model_dump(include=_SCALAR_COLUMNS),
        **snapshot.model_dump(mode="json", include=_JSON_COLUMNS),
        "result": snapshot.model_dump(mode="json", exclude=_COLUMNS),
    }


def has_snapshot(quote: QuoteRow, snapshot: QuoteSnapshot) -> bool:
    return all(
        getattr(quote, name) == value for name, value in build_snapshot_columns(snapshot).items()
    )


def read_snapshot_fields(quote: QuoteRow) -> dict[str, Any]:
    return quote.result | {name: getattr(quote, name) for name in _COLUMNS}
