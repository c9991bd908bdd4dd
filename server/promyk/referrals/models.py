from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from promyk.database import Base, CreatedAt, UuidPrimaryKey

ACTIVE_PHONE_INDEX = "uq_referrals_active_friend_phone"


class ReferralStatus(StrEnum):
    SUBMITTED = auto()
    CONTACTED = auto()
    CONTRACTED = auto()
    REJECTED = auto()


class ReferralSource(StrEnum):
    FORM = auto()
    CODE = auto()


class ReferralRow(Base):
    """The name, the phone and the profile IDs become null when an account is erased."""

    __tablename__ = "referrals"
    __table_args__ = (
        CheckConstraint("consent", name="consent_given"),
        Index(None, "referrer_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(
            ACTIVE_PHONE_INDEX,
            "friend_phone",
            unique=True,
            postgresql_where=text("status <> 'rejected'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    referrer_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id", ondelete="SET NULL"))
    source: Mapped[ReferralSource]
    # The account that registered with the referrer's code.
    friend_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    friend_name: Mapped[str | None]
    friend_phone: Mapped[str | None]
    consent: Mapped[bool]
    consented_at: Mapped[datetime]
    status: Mapped[ReferralStatus] = mapped_column(default=ReferralStatus.SUBMITTED)
    points_awarded: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
