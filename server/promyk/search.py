"""Substring search that ignores case and diacritics: "lodz" finds Łódź.

A searchable model declares `search_text: Mapped[str] = create_search_column("name", "city")`,
lists `create_search_index(__tablename__)` in `__table_args__`, and is filtered with
`statement.where(match_search(Model.search_text, search))`.
"""

import re
from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, Computed, Index, and_, func, literal, or_, true
from sqlalchemy.orm import MappedColumn, QueryableAttribute, mapped_column

from promyk.schemas import PHONE_SEPARATORS, POLISH_PHONE, SingleLineText

MAX_SEARCH_LENGTH = 100
TRIGRAM_LENGTH = 3

SearchQuery = Annotated[SingleLineText, Query(max_length=MAX_SEARCH_LENGTH)]

_PARTIAL_PHONE = re.compile(r"\+48([0-9]+)")


def create_search_column(*column_names: str) -> MappedColumn[str]:
    """Declare a generated column. The `search` migration defines normalize_search_text."""
    text = " || ' ' || ".join(f"coalesce({name}, '')" for name in column_names)
    return mapped_column(Computed(f"normalize_search_text({text})", persisted=True), deferred=True)


def create_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def split_search_terms(search: str) -> list[str]:
    """Split into words, except that a phone number becomes the digits that are stored."""
    compact_search = PHONE_SEPARATORS.sub("", search)
    phone = POLISH_PHONE.fullmatch(compact_search) or _PARTIAL_PHONE.fullmatch(compact_search)
    if phone is not None:
        return [phone[1]]
    return [term for term in re.split(r"[\s,-]+", search) if term]


def match_search(
    search_text: ColumnElement[str] | QueryableAttribute[str], search: str
) -> ColumnElement[bool]:
    """Match the rows that contain every term. An empty search matches all rows.

    If every term is shorter than a trigram, the terms must start words: the index cannot find
    them elsewhere, and the search would scan the table.
    """
    terms = split_search_terms(search)
    is_short = all(len(term) < TRIGRAM_LENGTH and term.isalnum() for term in terms)

    conditions = []
    for term in terms:
        # Escaped after normalising, which can itself produce a wildcard or a backslash.
        pattern = func.regexp_replace(func.normalize_search_text(term), r"[\\%_]", r"\\\&", "g")
        if is_short:
            is_later_word = search_text.contains(literal(" ").concat(pattern))
            conditions.append(or_(search_text.startswith(pattern), is_later_word))
        else:
            conditions.append(search_text.contains(pattern))
    return and_(true(), *conditions)
