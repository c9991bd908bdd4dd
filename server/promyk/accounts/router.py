from datetime import timedelta

from fastapi import APIRouter

from promyk.accounts import links, service, sessions
from promyk.accounts.dependencies import CurrentAuthSession, CurrentUser, OptionalAuthSession
from promyk.accounts.models import LinkPurpose
from promyk.accounts.schemas import (
    Credentials,
    LinkSignInResult,
    LinkToken,
    MagicLinkRequest,
    OwnProfile,
    PasswordChange,
    ProfileUpdate,
    RefreshToken,
    Registration,
    SignInResult,
    TokenPair,
)
from promyk.database import DatabaseSession
from promyk.rate_limits.limiter import ClientAddress, Limiter, RateLimit
from promyk.settings import AppSettings

REGISTRATIONS_PER_ADDRESS = RateLimit("registration_per_address", 20, timedelta(hours=1))
LOGINS_PER_ADDRESS = RateLimit("login_per_address", 100, timedelta(minutes=15))
LOGINS_PER_EMAIL = RateLimit("login_per_email", 10, timedelta(minutes=15))
LINKS_PER_ADDRESS = RateLimit("link_per_address", 30, timedelta(minutes=15))
LINKS_PER_EMAIL = RateLimit("link_per_email", 5, timedelta(minutes=15))
PASSWORD_CHANGES_PER_USER = RateLimit("password_change_per_user", 10, timedelta(minutes=15))

router = APIRouter(tags=["accounts"])


@router.post("/auth/register", status_code=201)
async def register(
    registration: Registration,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: Limiter,
    client_address: ClientAddress,
) -> SignInResult:
    """Create an account, mail its verification link and sign it in."""
    await limiter.count_attempt(REGISTRATIONS_PER_ADDRESS, client_address)

    profile = await service.register_profile(session, settings, registration)
    return await service.sign_in(session, settings, profile)


@router.post("/auth/login")
async def log_in(
    credentials: Credentials,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: Limiter,
    client_address: ClientAddress,
) -> SignInResult:
    await limiter.count_attempt(LOGINS_PER_ADDRESS, client_address)
    await limiter.count_attempt(LOGINS_PER_EMAIL, credentials.email)

    profile = await service.verify_credentials(session, credentials)
    await limiter.clear_attempts(LOGINS_PER_EMAIL, credentials.email)
    return await service.sign_in(session, settings, profile)


@router.post("/auth/refresh")
async def refresh_tokens(
    body: RefreshToken, session: DatabaseSession, settings: AppSettings
) -> TokenPair:
    """Rotate the tokens. The given refresh token stays valid until its successor is used."""
    return await sessions.refresh_session(session, settings, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def log_out(body: RefreshToken, session: DatabaseSession) -> None:
    """Revoke the session. Idempotent, and needs no access token."""
    await sessions.end_session(session, body.refresh_token)


@router.post("/auth/magic", status_code=204)
async def request_magic_link(
    body: MagicLinkRequest,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: Limiter,
    client_address: ClientAddress,
) -> None:
    """Mail a sign-in link. Known and unknown addresses get the same answer."""
    await limiter.count_attempt(LINKS_PER_ADDRESS, client_address)
    await limiter.count_attempt(LINKS_PER_EMAIL, body.email)

    await links.queue_magic_link(session, settings, body.email)


@router.post("/auth/link")
async def consume_link(
    body: LinkToken,
    caller_session: OptionalAuthSession,
    session: DatabaseSession,
    settings: AppSettings,
) -> LinkSignInResult:
    """Sign in with the token of a magic or verification link, and verify the address.

    A signed-in app sends its bearer token too. If the link is for the same account, its session
    and password are kept. The returned tokens always replace the stored ones.
    """
    return await links.sign_in_with_link(session, settings, body.token, caller_session)


@router.get("/me")
async def get_profile(user: CurrentUser) -> OwnProfile:
    return OwnProfile.model_validate(user)


@router.patch("/me")
async def update_profile(update: ProfileUpdate, user: CurrentUser) -> OwnProfile:
    service.apply_profile_update(user, update)
    return OwnProfile.model_validate(user)


@router.put("/me/password", status_code=204)
async def set_password(
    change: PasswordChange,
    auth_session: CurrentAuthSession,
    session: DatabaseSession,
    limiter: Limiter,
) -> None:
    """Set or change the password, and revoke the other sessions."""
    await limiter.count_attempt(PASSWORD_CHANGES_PER_USER, auth_session.profile_id)

    await service.change_password(session, auth_session, change)


@router.post("/me/verification", status_code=204)
async def resend_verification_link(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings, limiter: Limiter
) -> None:
    """Mail a new verification link, unless the address is already verified."""
    await limiter.count_attempt(LINKS_PER_EMAIL, user.email)

    if not user.is_email_verified:
        links.queue_link_mail(session, settings, user, LinkPurpose.VERIFY_EMAIL)
