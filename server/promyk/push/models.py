from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from promyk.clock import get_now
from promyk.database import Base, CreatedAt, UuidPrimaryKey


class PushPlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class PushDevice(Base):
    """The device token of one session. It ends with the session."""

    __tablename__ = "push_devices"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[PushPlatform]


class PendingPush(Base):
    """A notification that awaits delivery to one device. It is deleted once sent."""

    __tablename__ = "pending_pushes"

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("push_devices.auth_session_id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    message: Mapped[str]
    data: Mapped[dict[str, Any]]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    created_at: Mapped[CreatedAt]

    device: Mapped[PushDevice] = relationship(lazy="raise")
