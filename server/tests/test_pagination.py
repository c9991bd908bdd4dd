from base64 import urlsafe_b64encode
from datetime import UTC, datetime
from uuid import UUID

import pytest
from sqlalchemy import select

from promyk.accounts.models import Profile
from promyk.errors import InvalidInputError
from promyk.pagination import PageRequest, fetch_page
from promyk.schemas import Schema


class NamedItem(Schema):
    full_name: str


@pytest.fixture
async def fetch_names(session_factory, create_profile):
    """Pages through three profiles that share one created_at."""
    created_at = datetime(2026, 1, 1, tzinfo=UTC)
    for index, name in enumerate("ABC"):
        await create_profile(id=UUID(int=index), full_name=name, created_at=created_at)

    async def _fetch_names(cursor=None, limit=2, descending=True):
        async with session_factory() as session:
            page = await fetch_page(
                session,
                select(Profile),
                PageRequest(cursor, limit),
                item_schema=NamedItem,
                sort_keys=(Profile.created_at, Profile.id),
                descending=descending,
            )
        return [item.full_name for item in page.items], page.next_cursor

    return _fetch_names


@pytest.mark.parametrize(
    ("descending", "expected"), [(True, ["C", "B", "A"]), (False, ["A", "B", "C"])]
)
async def test_pages_cover_rows_with_equal_timestamps_once(fetch_names, descending, expected):
    first_names, cursor = await fetch_names(descending=descending)
    second_names, _ = await fetch_names(cursor, descending=descending)

    assert first_names + second_names == expected


async def test_a_full_last_page_has_no_next_cursor(fetch_names):
    assert await fetch_names(limit=3) == (["C", "B", "A"], None)


@pytest.mark.parametrize("content", [b"\xff", b"5", b"[]", b'["yesterday", "1"]', b"[null, null]"])
async def test_a_malformed_cursor_is_refused(fetch_names, content):
    with pytest.raises(InvalidInputError):
        await fetch_names(urlsafe_b64encode(content).decode())
