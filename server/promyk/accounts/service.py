"""Creating profiles, and everything that involves a password."""

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.invites import consume_invite
from promyk.accounts.links import queue_link_mail
from promyk.accounts.models import AuthSession, LinkPurpose, Profile, Role
from promyk.accounts.passwords import hash_password, verify_password
from promyk.accounts.schemas import (
    AccountDetails,
    Credentials,
    OwnProfile,
    PasswordChange,
    PersonalDetails,
    ProfileUpdate,
    Registration,
    SignInResult,
)
from promyk.accounts.sessions import revoke_sessions, start_session
from promyk.clock import get_now
from promyk.database import is_unique_violation
from promyk.errors import ConflictError, ErrorCode, InvalidInputError, UnauthenticatedError
from promyk.referrals.service import create_referral_from_code
from promyk.settings import Settings


async def create_profile(
    session: AsyncSession, details: PersonalDetails, role: Role, password_hash: str | None = None
) -> Profile:
    profile = Profile(
        role=role,
        email=details.email,
        full_name=details.full_name,
        phone=details.phone,
        language=details.language,
        password_hash=password_hash,
    )
    session.add(profile)

    try:
        await session.flush()
    except IntegrityError as error:
        if is_unique_violation(error, "uq_profiles_email"):
            raise ConflictError(
                "email belongs to an existing account",
                code=ErrorCode.EMAIL_TAKEN,
                fields={"email": "Already registered"},
            ) from error
        raise
    return profile


async def create_verified_profile(
    session: AsyncSession, details: AccountDetails, role: Role
) -> Profile:
    """For an operator, who vouches for the address."""
    profile = await create_profile(session, details, role, await hash_password(details.password))
    profile.email_verified_at = get_now()
    return profile


async def register_profile(
    session: AsyncSession, settings: Settings, registration: Registration
) -> Profile:
    password_hash = await hash_password(registration.password)

    if registration.role is Role.SALES:
        await consume_invite(session, registration.invite_code or "")

    profile = await create_profile(session, registration, registration.role, password_hash)
    if registration.role is Role.CUSTOMER and registration.referral_code:
        await create_referral_from_code(
            session,
            profile,
            registration.referral_code,
            has_consent=bool(registration.referral_consent),
        )

    queue_link_mail(session, settings, profile, LinkPurpose.VERIFY_EMAIL)
    return profile


async def verify_credentials(session: AsyncSession, credentials: Credentials) -> Profile:
    # The lock makes a concurrent password change wait, and then revoke the session started here.
    profile = await session.scalar(
        select(Profile).where(Profile.email == credentials.email).with_for_update(read=True)
    )

    password_hash = profile.password_hash if profile else None
    is_valid = await verify_password(credentials.password, password_hash)
    if profile is None or not is_valid:
        raise UnauthenticatedError("email or password is wrong", code=ErrorCode.INVALID_CREDENTIALS)
    return profile


async def sign_in(session: AsyncSession, settings: Settings, profile: Profile) -> SignInResult:
    tokens = await start_session(session, settings, profile)
    return SignInResult(**tokens.model_dump(), profile=OwnProfile.model_validate(profile))


def requires_current_password(auth_session: AuthSession) -> bool:
    allowed_until = auth_session.password_reset_allowed_until
    is_reset_allowed = allowed_until is not None and get_now() < allowed_until
    return auth_session.profile.has_password and not is_reset_allowed


async def change_password(
    session: AsyncSession, auth_session: AuthSession, change: PasswordChange
) -> None:
    profile = auth_session.profile
    await session.refresh(profile, with_for_update={"key_share": True})

    # The owner of the address may have revoked this session since it was authenticated.
    if not await session.scalar(select(exists().where(AuthSession.id == auth_session.id))):
        raise UnauthenticatedError("The session was revoked")

    if requires_current_password(auth_session):
        is_valid = await verify_password(change.current_password or "", profile.password_hash)
        if not is_valid:
            raise InvalidInputError(
                "current_password is missing or wrong",
                code=ErrorCode.WRONG_PASSWORD,
                fields={"current_password": "Missing or wrong"},
            )

    profile.password_hash = await hash_password(change.new_password)
    auth_session.password_reset_allowed_until = None
    await revoke_sessions(session, profile.id, except_id=auth_session.id)


def apply_profile_update(profile: Profile, update: ProfileUpdate) -> None:
    for field_name, value in update.model_dump(exclude_none=True).items():
        setattr(profile, field_name, value)
