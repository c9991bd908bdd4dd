import math
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.clock import get_now
from promyk.content.models import ContentKind, ContentRow
from promyk.content.schemas import ContentCreate, ContentUpdate
from promyk.content.starter.loader import load_starter_articles
from promyk.errors import InvalidInputError
from promyk.media.models import MediaFileRow, MediaKind, MediaPurpose
from promyk.media.replacement import replace_file
from promyk.media.service import release_files
from promyk.tombstones.service import (
    add_tombstone,
    check_not_deleted,
    is_deleted,
    lock_existing_row,
    lock_row,
)

WORDS_PER_MINUTE = 180

_FILE_KINDS: dict[ContentKind, list[MediaKind]] = {
    ContentKind.ARTICLE: [],
    ContentKind.VIDEO: [MediaKind.VIDEO],
    ContentKind.GUIDE: [MediaKind.PDF],
}


async def create_content(session: AsyncSession, staff: Profile, body: ContentCreate) -> None:
    if await lock_row(session, ContentRow, body.id):
        return

    await check_not_deleted(session, ContentRow, body.id)
    await _replace_content_file(session, staff, None, body)
    _add_content(session, body)


async def update_content(
    session: AsyncSession, staff: Profile, content_id: UUID, body: ContentUpdate
) -> None:
    content = await lock_existing_row(session, ContentRow, content_id)
    if body.kind is not content.kind:
        raise InvalidInputError(
            f"kind is {content.kind} and cannot change", fields={"kind": "Cannot change"}
        )

    await _replace_content_file(session, staff, content.file_key, body)
    if body.is_published and not content.is_published:
        content.published_at = get_now()
    _apply_fields(content, body)


async def delete_content(session: AsyncSession, content_id: UUID) -> None:
    if content := await lock_row(session, ContentRow, content_id):
        await session.delete(content)
        await release_files(session, MediaFileRow.file_key == content.file_key)
    await add_tombstone(session, ContentRow, content_id)


async def seed_content(session: AsyncSession) -> int:
    """Add the starter articles that were never stored, and return their count."""
    added_count = 0
    # Lists show the newest first, so the first article of the file is published last.
    for article in reversed(load_starter_articles()):
        is_stored = await lock_row(session, ContentRow, article.id) is not None
        if not is_stored and not await is_deleted(session, ContentRow, article.id):
            _add_content(session, article)
            added_count += 1
    return added_count


def _add_content(session: AsyncSession, body: ContentCreate) -> None:
    content = ContentRow(published_at=get_now())
    _apply_fields(content, body)
    session.add(content)


def _apply_fields(content: ContentRow, body: ContentUpdate) -> None:
    for name, value in body:
        setattr(content, name, value)

    content.tags_text = " ".join(body.tags)
    if body.kind is ContentKind.ARTICLE and body.body:
        content.reading_minutes = math.ceil(len(body.body.split()) / WORDS_PER_MINUTE)


async def _replace_content_file(
    session: AsyncSession, staff: Profile, old_key: str | None, body: ContentUpdate
) -> None:
    await replace_file(
        session,
        staff,
        MediaPurpose.KNOWLEDGE_FILE,
        old_key=old_key,
        new_key=body.file_key,
        kinds=_FILE_KINDS[body.kind],
    )
