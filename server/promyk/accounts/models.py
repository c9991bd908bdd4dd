from datetime import datetime
from enum import StrEnum, auto
from functools import partial
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from promyk.accounts.tokens import generate_code
from promyk.database import Base, CreatedAt, UuidPrimaryKey
from promyk.search import create_search_column, create_search_index

REFERRAL_CODE_LENGTH = 8


class Role(StrEnum):
    CUSTOMER = auto()
    SALES = auto()
    STAFF = auto()


class Language(StrEnum):
    PL = auto()
    EN = auto()


class LinkPurpose(StrEnum):
    SIGN_IN = auto()
    VERIFY_EMAIL = auto()


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("points_balance >= 0", name="points_balance_not_negative"),
        Index(None, "role", "created_at", "id"),
        Index(None, "created_at", "id"),
        create_search_index(__tablename__),
    )

    id: Mapped[UuidPrimaryKey]
    role: Mapped[Role]
    full_name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    # Null until the owner sets a password; such an account signs in by link.
    password_hash: Mapped[str | None]
    is_disabled: Mapped[bool] = mapped_column(default=False)
    language: Mapped[Language] = mapped_column(default=Language.PL)
    push_notifications_enabled: Mapped[bool] = mapped_column(default=True)
    email_notifications_enabled: Mapped[bool] = mapped_column(default=True)
    referral_code: Mapped[str] = mapped_column(
        unique=True, default=partial(generate_code, REFERRAL_CODE_LENGTH)
    )
    points_balance: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    search_text: Mapped[str] = create_search_column("full_name", "phone", "email")

    @property
    def is_email_verified(self) -> bool:
        return self.email_verified_at is not None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(unique=True)
    # Until this instant the session may set a password without giving the current one.
    password_reset_allowed_until: Mapped[datetime | None]
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]

    profile: Mapped[Profile] = relationship(lazy="raise")


class EmailLink(Base):
    """A single-use link that was mailed to the address of a profile."""

    __tablename__ = "email_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    purpose: Mapped[LinkPurpose]
    expires_at: Mapped[datetime]


class Invite(Base):
    """Allows one registration with the sales role."""

    __tablename__ = "invites"

    id: Mapped[UuidPrimaryKey]
    code_hash: Mapped[str] = mapped_column(unique=True)
    # Whom it is for. Erased on use, because nothing links the invite to the new account.
    label: Mapped[str] = mapped_column(server_default="")
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
