"""The bytes of media files: one directory per file key under MEDIA_DIRECTORY. Calls block."""

import os
import shutil
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from promyk.settings import Settings

SHARD_NAME_LENGTH = 2
STAGING_DIRECTORY_NAME = "staging"


def flush_to_disk(*paths: Path) -> None:
    """The app deletes its copy after the response, so this one must survive a power loss."""
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


@dataclass(frozen=True)
class FileLocation:
    directory: Path

    @property
    def content_path(self) -> Path:
        return self.directory / "content"

    @property
    def thumbnail_path(self) -> Path:
        return self.directory / "thumbnail.webp"

    def create_directory(self) -> None:
        self.directory.mkdir(parents=True)

    def flush_files(self) -> None:
        flush_to_disk(*self.directory.iterdir(), self.directory)

    def delete_directory(self) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.directory)


def get_file_location(settings: Settings, file_key: str) -> FileLocation:
    """`file_key` comes from a media row, never directly from a request."""
    return FileLocation(settings.media_directory / file_key[:SHARD_NAME_LENGTH] / file_key)


def get_staging_location(settings: Settings, file_key: str) -> FileLocation:
    """Where a file is written. No row refers to it there, so leftovers are safe to delete."""
    return FileLocation(settings.media_directory / STAGING_DIRECTORY_NAME / file_key)


def publish_staged_file(settings: Settings, file_key: str) -> None:
    directory = get_file_location(settings, file_key).directory
    directory.parent.mkdir(exist_ok=True)
    get_staging_location(settings, file_key).directory.rename(directory)
    flush_to_disk(directory.parent, settings.media_directory)


def delete_staged_files(settings: Settings, modified_before: datetime) -> None:
    for directory in settings.media_directory.glob(f"{STAGING_DIRECTORY_NAME}/*"):
        # An upload in progress can move its directory at any moment.
        with suppress(FileNotFoundError):
            if directory.stat().st_mtime < modified_before.timestamp():
                shutil.rmtree(directory)
