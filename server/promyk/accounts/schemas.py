from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from promyk.accounts.models import Language, Role
from promyk.schemas import Email, PersonName, Phone, Schema, TypedCode

Password = Annotated[str, Field(max_length=128)]
NewPassword = Annotated[Password, Field(min_length=8)]
OpaqueToken = Annotated[str, Field(max_length=200)]


class PersonalDetails(Schema):
    email: Email
    full_name: PersonName
    phone: Phone
    language: Language = Language.PL


class AccountDetails(PersonalDetails):
    password: NewPassword


class Registration(AccountDetails):
    role: Literal[Role.CUSTOMER, Role.SALES]
    invite_code: TypedCode | None = Field(default=None, description="Required for role sales.")
    referral_code: TypedCode | None = Field(default=None, description="Ignored for role sales.")
    referral_consent: bool | None = Field(
        default=None, description="The referrer may see full_name. Required with referral_code."
    )


class Credentials(Schema):
    email: Email
    password: Password


class MagicLinkRequest(Schema):
    email: Email


class LinkToken(Schema):
    token: OpaqueToken


class RefreshToken(Schema):
    refresh_token: OpaqueToken


class PasswordChange(Schema):
    new_password: NewPassword
    current_password: Password | None = Field(
        default=None,
        description="Not needed within 15 minutes of using a link, or if has_password is false.",
    )


class ProfileUpdate(Schema):
    """An absent or null field keeps its value."""

    full_name: PersonName | None = None
    phone: Phone | None = None
    language: Language | None = None
    push_notifications_enabled: bool | None = None
    email_notifications_enabled: bool | None = None


class OwnProfile(Schema):
    id: UUID
    role: Role
    full_name: str
    phone: str
    email: str
    is_email_verified: bool
    has_password: bool
    language: Language
    push_notifications_enabled: bool
    email_notifications_enabled: bool
    referral_code: str
    points_balance: int
    created_at: datetime


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SignInResult(TokenPair):
    profile: OwnProfile


class LinkSignInResult(SignInResult):
    is_first_verification: bool = Field(description="This link verified the email address.")
    is_new_password_required: bool = Field(
        description="Any earlier password was removed and all other sessions were revoked."
    )


class AccountStatus(Schema):
    is_disabled: bool


class AccountSummary(AccountStatus):
    id: UUID
    role: Role
    full_name: str
    phone: str
    email: str
    created_at: datetime


class InviteCreate(Schema):
    label: PersonName = Field(description="Whom the invite is for.")
    valid_days: int = Field(ge=1, le=365)


class OpenInvite(Schema):
    id: UUID
    label: str = Field(description="Empty for an invite from the command line.")
    expires_at: datetime


class IssuedInvite(OpenInvite):
    code: str
