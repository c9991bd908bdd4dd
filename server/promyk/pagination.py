"""Keyset pagination: the cost of a page does not depend on how many rows precede it."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from copy import copy
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, Self, TypeVar

from fastapi import Depends, Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Integer, Label, Select, bindparam, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from promyk.errors import InvalidInputError
from promyk.schemas import MultilineText, Schema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

# A cursor is client input, so its values are restricted to what the column can hold.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    datetime: AwareDatetime,
    str: MultilineText,
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
}

ItemT = TypeVar("ItemT", bound=Schema)
SortKeys = Sequence[QueryableAttribute[Any] | Label[Any]]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]


def encode_cursor(row: object, sort_keys: SortKeys) -> str:
    return urlsafe_b64encode(to_json([getattr(row, key.name) for key in sort_keys])).decode()


def parse_cursor_value(value: object, python_type: type) -> object:
    return TypeAdapter(CURSOR_VALUE_TYPES.get(python_type, python_type)).validate_python(value)


def decode_cursor(cursor: str, sort_keys: SortKeys) -> list[object]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [
            parse_cursor_value(value, key.type.python_type)
            for value, key in zip(values, sort_keys, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidInputError(
            "cursor is not a next_cursor of this list", fields={"cursor": "Malformed cursor"}
        ) from error


class PagedSelect(Generic[ItemT]):
    """A list's statement. Building one costs as much as running it, so a busy list keeps its own.

    `statement` selects one entity or Bundle and has no ORDER BY. `sort_keys` are non-null
    attributes of the selected object, end with a unique one and match an index, for example
    (Quote.created_at, Quote.id).
    """

    def __init__(
        self,
        statement: Select[Any],
        *,
        item_schema: type[ItemT],
        sort_keys: SortKeys,
        descending: bool = True,
    ) -> None:
        ordering = [key.desc() if descending else key.asc() for key in sort_keys]
        self._statement = statement.order_by(*ordering).limit(bindparam("row_limit", type_=Integer))
        self._page_schema: type[Page[ItemT]] = Page[item_schema]  # type: ignore[valid-type]
        self._sort_keys = sort_keys
        self._descending = descending

    def where(self, condition: ColumnElement[bool]) -> Self:
        filtered = copy(self)
        filtered._statement = self._statement.where(condition)
        return filtered

    def _match_after_cursor(self, cursor: str) -> ColumnElement[bool]:
        values = decode_cursor(cursor, self._sort_keys)
        position = tuple_(*self._sort_keys)
        boundary = tuple_(
            *(literal(value, key.type) for value, key in zip(values, self._sort_keys, strict=True))
        )
        return position < boundary if self._descending else position > boundary

    async def fetch_page(
        self, session: AsyncSession, page_request: PageRequest, **parameters: object
    ) -> Page[ItemT]:
        """`parameters` are the values of the statement's `bindparam`s."""
        statement = self._statement
        if page_request.cursor:
            statement = statement.where(self._match_after_cursor(page_request.cursor))

        result = await session.scalars(
            statement, parameters | {"row_limit": page_request.limit + 1}
        )
        # A joined collection repeats its entity in several rows.
        rows = result.unique(id).all()

        page_rows = rows[: page_request.limit]
        has_next_page = len(rows) > page_request.limit
        next_cursor = encode_cursor(page_rows[-1], self._sort_keys) if has_next_page else None
        return self._page_schema(items=page_rows, next_cursor=next_cursor)


async def fetch_page(
    session: AsyncSession,
    statement: Select[Any],
    page_request: PageRequest,
    *,
    item_schema: type[ItemT],
    sort_keys: SortKeys,
    descending: bool = True,
) -> Page[ItemT]:
    """Fetch one page of a `statement` that is built for this request. See PagedSelect."""
    paged_select = PagedSelect(
        statement, item_schema=item_schema, sort_keys=sort_keys, descending=descending
    )
    return await paged_select.fetch_page(session, page_request)
