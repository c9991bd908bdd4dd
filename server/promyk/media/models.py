from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from promyk.database import Base, CreatedAt


class MediaPurpose(StrEnum):
    TICKET_ATTACHMENT = auto()
    DOCUMENT = auto()
    REWARD_IMAGE = auto()
    KNOWLEDGE_FILE = auto()


class MediaKind(StrEnum):
    IMAGE = auto()
    VIDEO = auto()
    PDF = auto()


class MediaState(StrEnum):
    UPLOADED = auto()
    ATTACHED = auto()
    # Unreadable, and awaiting the task that deletes the row with its bytes.
    RELEASED = auto()


class MediaFileRow(Base):
    __tablename__ = "media_files"
    __table_args__ = (
        UniqueConstraint("uploader_id", "upload_id"),
        Index(
            "ix_media_files_unattached", "created_at", postgresql_where=text("state <> 'attached'")
        ),
    )

    file_key: Mapped[str] = mapped_column(primary_key=True)
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id", ondelete="SET NULL"))
    upload_id: Mapped[UUID]
    # The customer whose ticket or installation the file is attached to.
    customer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    purpose: Mapped[MediaPurpose]
    state: Mapped[MediaState] = mapped_column(default=MediaState.UPLOADED)
    kind: Mapped[MediaKind]
    mime: Mapped[str]
    name: Mapped[str]
    size_bytes: Mapped[int]
    duration_seconds: Mapped[int | None]
    created_at: Mapped[CreatedAt]
