from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from promyk.media.models import MediaKind, MediaPurpose
from promyk.schemas import Schema, SingleLineText

FILE_KEY_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"

FileKey = Annotated[str, Field(pattern=FILE_KEY_PATTERN)]


class UploadFields(Schema):
    """The text fields that accompany the `file` part."""

    purpose: MediaPurpose
    name: SingleLineText = Field(max_length=255, description="Defaults to the part's file name.")
    upload_id: UUID = Field(
        default_factory=uuid4, description="A repeated upload_id returns the stored file."
    )


class MediaFile(Schema):
    file_key: str
    kind: MediaKind = Field(description="An image or a video has a thumbnail.")
    mime: str
    name: str
    size_bytes: int
    duration_seconds: int | None
