from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from promyk.catalog.schemas.enums import QuoteType
from promyk.database import Base, CreatedAt, UuidPrimaryKey
from promyk.media.models import MediaFileRow


class DocumentRow(Base):
    __tablename__ = "documents"

    id: Mapped[UuidPrimaryKey]
    installation_id: Mapped[UUID] = mapped_column(ForeignKey("installations.id"), index=True)
    title: Mapped[str]
    file_key: Mapped[str] = mapped_column(ForeignKey("media_files.file_key"), unique=True)
    uploaded_at: Mapped[CreatedAt]

    file: Mapped[MediaFileRow] = relationship(lazy="joined", innerjoin=True)


class InstallationRow(Base):
    __tablename__ = "installations"
    __table_args__ = (
        Index(None, "customer_id", "installed_on", "id"),
        Index(None, "installed_on", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    # Null once the account is deleted: its anonymised tickets still refer to the installation.
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id", ondelete="SET NULL"))
    type: Mapped[QuoteType]
    address: Mapped[str]
    city: Mapped[str]
    equipment: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    installed_on: Mapped[date]
    warranty_until: Mapped[date]
    created_at: Mapped[CreatedAt]

    documents: Mapped[list[DocumentRow]] = relationship(
        lazy="raise", order_by=DocumentRow.uploaded_at.desc(), cascade="all, delete-orphan"
    )
