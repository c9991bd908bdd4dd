"""Attaching files to records, and who may read them.

A record stores a file as `mapped_column(ForeignKey("media_files.file_key"), index=True)`. Its
service calls `attach_file` when it stores the key and `release_files` when it drops the key.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile, Role
from promyk.customers.access import can_access_customer_record
from promyk.errors import (
    ConflictError,
    ErrorCode,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
)
from promyk.media.models import MediaFileRow, MediaKind, MediaPurpose, MediaState
from promyk.media.policies import POLICIES
from promyk.media.tasks import delete_unused_media
from promyk.task_queue import run_task_after_commit


def can_read_file(user: Profile, media_file: MediaFileRow) -> bool:
    if user.role is Role.STAFF:
        return True
    if media_file.state is MediaState.UPLOADED:
        return media_file.uploader_id == user.id
    if POLICIES[media_file.purpose].is_shared:
        return True
    return can_access_customer_record(user, media_file.customer_id)


async def fetch_readable_file(session: AsyncSession, user: Profile, file_key: str) -> MediaFileRow:
    media_file = await session.get(MediaFileRow, file_key)
    if media_file is None or media_file.state is MediaState.RELEASED:
        raise NotFoundError("file_key does not exist")
    if not can_read_file(user, media_file):
        raise ForbiddenError("file_key belongs to another user")
    return media_file


async def attach_file(
    session: AsyncSession,
    user: Profile,
    file_key: str,
    purpose: MediaPurpose,
    *,
    kinds: Collection[MediaKind] = tuple(MediaKind),
    customer_id: UUID | None = None,
) -> MediaFileRow:
    """Claim a file that `user` uploaded for one record, which belongs to `customer_id` if given."""
    media_file = await session.get(MediaFileRow, file_key, with_for_update=True)
    if media_file is None or media_file.state is MediaState.RELEASED:
        raise InvalidInputError(
            "file_key does not exist or was purged; upload the file again",
            code=ErrorCode.UNKNOWN_FILE,
        )
    if media_file.uploader_id != user.id:
        raise ForbiddenError("file_key was uploaded by another user")
    if media_file.purpose is not purpose or media_file.kind not in kinds:
        raise InvalidInputError(f"file_key must be a {purpose} of kind {' or '.join(kinds)}")
    if media_file.state is MediaState.ATTACHED:
        raise ConflictError("file_key is attached to another record")

    media_file.state = MediaState.ATTACHED
    media_file.customer_id = customer_id
    return media_file


async def release_files(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the matching files once the transaction commits. No record may still refer to them."""
    await session.execute(update(MediaFileRow).where(condition).values(state=MediaState.RELEASED))
    run_task_after_commit(session, delete_unused_media)
