from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from promyk.accounts.models import Language
from promyk.catalog.schemas.enums import QuoteType
from promyk.content.models import ContentCover, ContentKind
from promyk.media.schemas import FileKey, MediaFile
from promyk.schemas import MultilineText, Schema, SingleLineText

Tag = Annotated[SingleLineText, Field(min_length=1, max_length=40)]


class ContentUpdate(Schema):
    kind: ContentKind
    language: Language
    title: SingleLineText = Field(min_length=1, max_length=150)
    summary: MultilineText = Field(max_length=300)
    body: MultilineText | None = Field(
        default=None, max_length=50_000, description="Markdown. Required for an article."
    )
    file_key: FileKey | None = Field(
        default=None, description="The MP4 of a video or the PDF of a guide."
    )
    cover: ContentCover
    calculator: QuoteType | None = None
    tags: list[Tag] = Field(max_length=10)
    is_published: bool

    @model_validator(mode="after")
    def check_kind_requirements(self) -> Self:
        if self.kind is ContentKind.ARTICLE and (not self.body or self.file_key is not None):
            raise ValueError("kind article requires body and takes no file_key")
        if self.kind is not ContentKind.ARTICLE and not self.file_key:
            raise ValueError(f"kind {self.kind} requires file_key")
        return self


class ContentCreate(ContentUpdate):
    id: UUID


class ContentSummary(Schema):
    id: UUID
    kind: ContentKind
    language: Language
    title: str
    summary: str
    cover: ContentCover
    reading_minutes: int | None = Field(description="Null unless kind is article.")
    is_published: bool
    published_at: datetime


class Content(ContentSummary):
    body: str | None
    file_key: str | None
    file: MediaFile | None
    calculator: QuoteType | None
    tags: list[str]
