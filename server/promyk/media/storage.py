"""The bytes of media files: one directory per file key under MEDIA_DIRECTORY. Calls block."""

import os
import shutil
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

from promyk.settings import Settings

SHARD_NAME_LENGTH = 2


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

    def flush_to_disk(self) -> None:
        """The app deletes its copy after the response, so this one must survive a power loss."""
        for path in [*self.directory.iterdir(), self.directory, self.directory.parent]:
            descriptor = os.open(path, os.O_RDONLY)
            try:
                os.fsync(descriptor)
            finally:
                os.close(descriptor)

    def delete_directory(self) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.directory)


def get_file_location(settings: Settings, file_key: str) -> FileLocation:
    """`file_key` comes from a media row, never directly from a request."""
    return FileLocation(settings.media_directory / file_key[:SHARD_NAME_LENGTH] / file_key)
