"""Checks an uploaded file, stores it and records it."""

import asyncio
import os
import secrets
import shutil
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

import structlog
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from promyk.accounts.models import Profile
from promyk.database import SessionFactory, is_unique_violation
from promyk.errors import (
    ForbiddenError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    UnsupportedMediaTypeError,
)
from promyk.media.file_types import FileType, build_file_name, detect_file_type
from promyk.media.images import store_image
from promyk.media.models import MediaFileRow, MediaKind
from promyk.media.policies import POLICIES, MediaPolicy
from promyk.media.schemas import UploadFields
from promyk.media.storage import FileLocation, get_staging_location, publish_staged_file
from promyk.media.videos import store_video
from promyk.settings import Settings

FILE_KEY_BYTES = 24

# Bounds the memory and the processor time that decoding takes from other requests.
PROCESSING_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")

logger = structlog.get_logger()


def check_file(source: BinaryIO, policy: MediaPolicy) -> FileType:
    size_bytes = source.seek(0, os.SEEK_END)
    source.seek(0)
    if size_bytes > policy.max_bytes:
        raise PayloadTooLargeError(f"file has {size_bytes} bytes; the limit is {policy.max_bytes}")

    file_type = detect_file_type(source)
    max_bytes = policy.max_bytes_by_kind.get(file_type.kind)
    if max_bytes is None:
        raise UnsupportedMediaTypeError(f"This purpose does not accept {file_type.mime}")
    if size_bytes > max_bytes:
        raise PayloadTooLargeError(
            f"file has {size_bytes} bytes; the limit for {file_type.mime} is {max_bytes}"
        )
    return file_type


def store_content(
    source: BinaryIO, kind: MediaKind, policy: MediaPolicy, location: FileLocation
) -> int | None:
    """Return the duration of a video in seconds."""
    if kind is MediaKind.VIDEO:
        return store_video(source, location, policy.max_duration_seconds)

    if kind is MediaKind.IMAGE:
        store_image(source, location)
    else:
        with location.content_path.open("wb") as destination:
            shutil.copyfileobj(source, destination)
    return None


def stage_file(
    settings: Settings, uploader: Profile, fields: UploadFields, source: BinaryIO
) -> MediaFileRow:
    """Write the file to staging, and return the row to insert when it is published. Blocks."""
    policy = POLICIES[fields.purpose]
    if uploader.role not in policy.uploader_roles:
        raise ForbiddenError(f"role {uploader.role} may not upload with purpose {fields.purpose}")

    file_type = check_file(source, policy)
    file_key = secrets.token_hex(FILE_KEY_BYTES)
    location = get_staging_location(settings, file_key)

    location.create_directory()
    try:
        duration_seconds = store_content(source, file_type.kind, policy, location)
        location.flush_files()
    except Exception:
        location.delete_directory()
        raise

    return MediaFileRow(
        file_key=file_key,
        uploader_id=uploader.id,
        upload_id=fields.upload_id,
        purpose=fields.purpose,
        kind=file_type.kind,
        mime=file_type.mime,
        name=build_file_name(fields.name, file_type),
        size_bytes=location.content_path.stat().st_size,
        duration_seconds=duration_seconds,
    )


async def insert_unless_replayed(
    session_factory: SessionFactory, settings: Settings, media_file: MediaFileRow
) -> MediaFileRow:
    """Return the row that holds the upload: `media_file`, or the one from an earlier attempt."""
    select_earlier = select(MediaFileRow).filter_by(
        uploader_id=media_file.uploader_id, upload_id=media_file.upload_id
    )
    try:
        async with session_factory.begin() as session:
            session.add(media_file)
            await session.flush()
            # A published file is never deleted here: a commit that raises may have succeeded.
            await asyncio.to_thread(publish_staged_file, settings, media_file.file_key)
    except IntegrityError as error:
        if not is_unique_violation(error, "uq_media_files_uploader_id_upload_id"):
            raise
        async with session_factory() as session:
            return (await session.scalars(select_earlier)).one()
    finally:
        staging_location = get_staging_location(settings, media_file.file_key)
        await asyncio.to_thread(staging_location.delete_directory)
    return media_file


async def save_upload(
    session_factory: SessionFactory,
    settings: Settings,
    uploader: Profile,
    fields: UploadFields,
    source: BinaryIO,
) -> MediaFileRow:
    """Holds a database connection only for the final insert."""
    try:
        media_file = await asyncio.get_running_loop().run_in_executor(
            PROCESSING_POOL, stage_file, settings, uploader, fields, source
        )
        return await insert_unless_replayed(session_factory, settings, media_file)
    except OSError as error:
        logger.error("media_storage_unavailable", exc_info=error)
        raise ServiceUnavailableError("MEDIA_DIRECTORY cannot be written") from error
