import asyncio
from datetime import timedelta

from sqlalchemy import or_, select

from promyk.clock import get_now
from promyk.database import open_session_factory
from promyk.media.models import MediaFileRow, MediaState
from promyk.media.storage import delete_staged_files, get_file_location
from promyk.settings import Settings

UNATTACHED_FILE_LIFETIME = timedelta(days=30)
STAGED_FILE_LIFETIME = timedelta(days=1)


async def delete_unused_media(settings: Settings) -> None:
    """Delete released files, uploads that were never attached, and those that a crash cut short."""
    await asyncio.to_thread(delete_staged_files, settings, get_now() - STAGED_FILE_LIFETIME)

    select_next_file = (
        select(MediaFileRow)
        .where(
            MediaFileRow.state != MediaState.ATTACHED,
            or_(
                MediaFileRow.state == MediaState.RELEASED,
                MediaFileRow.created_at < get_now() - UNATTACHED_FILE_LIFETIME,
            ),
        )
        .limit(1)
        .with_for_update(skip_locked=True)
    )

    async with open_session_factory(settings) as session_factory, session_factory() as session:
        while media_file := await session.scalar(select_next_file):
            # The flush fails if a record still refers to the file, before any bytes are lost.
            await session.delete(media_file)
            await session.flush()

            location = get_file_location(settings, media_file.file_key)
            await asyncio.to_thread(location.delete_directory)
            await session.commit()
