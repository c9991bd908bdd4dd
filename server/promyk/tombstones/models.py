from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from promyk.database import Base, CreatedAt


class Tombstone(Base):
    """The ID of a deleted row, kept so that a replayed request cannot create the row again."""

    __tablename__ = "tombstones"

    table_name: Mapped[str] = mapped_column(primary_key=True)
    row_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
