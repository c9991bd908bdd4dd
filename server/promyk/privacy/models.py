from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from promyk.database import Base, CreatedAt, UuidPrimaryKey


class DeletionRequest(Base):
    """The record that an account was deleted. It outlives the profile, so it has no foreign key."""

    __tablename__ = "deletion_requests"
    __table_args__ = (
        Index(
            "ix_deletion_requests_pending", "requested_at", postgresql_where=text("done_at IS NULL")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(unique=True)
    requested_at: Mapped[CreatedAt]
    done_at: Mapped[datetime | None]
