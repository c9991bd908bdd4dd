from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from promyk.database import Base, CreatedAt, UuidPrimaryKey


class RedemptionStatus(StrEnum):
    PENDING = auto()
    SHIPPED = auto()
    CANCELLED = auto()


class PointsEntryKind(StrEnum):
    REFERRAL = auto()
    REDEMPTION = auto()
    REFUND = auto()


class RewardRow(Base):
    __tablename__ = "rewards"
    __table_args__ = (
        CheckConstraint("stock >= 0", name="stock_not_negative"),
        CheckConstraint("points_cost > 0", name="points_cost_positive"),
        Index(None, "points_cost", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[dict[str, Any]]
    description: Mapped[dict[str, Any]]
    image_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.file_key"), index=True)
    points_cost: Mapped[int]
    stock: Mapped[int]
    active: Mapped[bool]


class RedemptionRow(Base):
    __tablename__ = "redemptions"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id", ondelete="SET NULL"))
    reward_id: Mapped[UUID] = mapped_column(ForeignKey("rewards.id"))
    points: Mapped[int]
    address: Mapped[str]
    status: Mapped[RedemptionStatus] = mapped_column(default=RedemptionStatus.PENDING)
    created_at: Mapped[CreatedAt]
    # When the redemption was shipped or cancelled.
    settled_at: Mapped[datetime | None]


class PointsEntryRow(Base):
    """The ledger. The entries of a profile sum to its points_balance."""

    __tablename__ = "points_entries"
    __table_args__ = (
        UniqueConstraint("redemption_id", "kind"),
        Index(None, "profile_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    kind: Mapped[PointsEntryKind]
    points: Mapped[int]
    balance_after: Mapped[int]
    referral_id: Mapped[UUID | None] = mapped_column(ForeignKey("referrals.id"), unique=True)
    redemption_id: Mapped[UUID | None] = mapped_column(ForeignKey("redemptions.id"))
    created_at: Mapped[CreatedAt]
