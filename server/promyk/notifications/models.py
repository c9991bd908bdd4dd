from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from promyk.clock import get_now
from promyk.database import Base, CreatedAt, UuidPrimaryKey


class PendingMail(Base):
    """A mail that awaits delivery. It can hold a sign-in token, so it is deleted once sent."""

    __tablename__ = "pending_mails"

    id: Mapped[UuidPrimaryKey]
    # The profile whose personal data the mail holds.
    profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]
