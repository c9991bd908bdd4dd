from collections.abc import Collection

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.media.models import MediaFileRow, MediaKind, MediaPurpose
from promyk.media.service import attach_file, release_files


async def replace_file(
    session: AsyncSession,
    user: Profile,
    purpose: MediaPurpose,
    *,
    old_key: str | None,
    new_key: str | None,
    kinds: Collection[MediaKind] = tuple(MediaKind),
) -> None:
    """Attach `new_key` and release `old_key`, for a record that holds one optional file."""
    if new_key == old_key:
        return
    if new_key is not None:
        await attach_file(session, user, new_key, purpose, kinds=kinds)
    if old_key is not None:
        await release_files(session, MediaFileRow.file_key == old_key)
