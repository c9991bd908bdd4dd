from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from promyk.accounts.models import Language
from promyk.catalog.schemas.enums import QuoteType
from promyk.database import Base, UuidPrimaryKey
from promyk.media.models import MediaFileRow
from promyk.search import create_search_column, create_search_index


class ContentKind(StrEnum):
    ARTICLE = auto()
    VIDEO = auto()
    GUIDE = auto()


class ContentCover(StrEnum):
    """An illustration that ships with the app, so that it shows offline and in both themes."""

    HEAT_PUMP = auto()
    PV = auto()
    AC = auto()
    HEATING = auto()
    BATTERY = auto()
    SUBSIDY = auto()
    METER = auto()
    THERMOSTAT = auto()
    SERVICE = auto()


class ContentRow(Base):
    __tablename__ = "content"
    __table_args__ = (
        Index(None, "language", "kind", "published_at", "id"),
        create_search_index(__tablename__),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ContentKind]
    language: Mapped[Language]
    title: Mapped[str]
    summary: Mapped[str]
    body: Mapped[str | None]
    # The MP4 of a video or the PDF of a guide.
    file_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.file_key"), index=True)
    cover: Mapped[ContentCover]
    calculator: Mapped[QuoteType | None]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Joined tags: a generated column cannot call array_to_string, which is not immutable.
    tags_text: Mapped[str]
    reading_minutes: Mapped[int | None]
    is_published: Mapped[bool]
    published_at: Mapped[datetime]
    search_text: Mapped[str] = create_search_column("title", "summary", "tags_text", "body")

    file: Mapped[MediaFileRow | None] = relationship(lazy="raise", viewonly=True)
