"""The life cycle of an AuthSession: start, authenticate, refresh, revoke."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from promyk.accounts.models import AuthSession, Profile
from promyk.accounts.schemas import TokenPair
from promyk.accounts.tokens import (
    decode_access_token,
    derive_next_refresh_token,
    encode_access_token,
    generate_token,
    hash_token,
)
from promyk.clock import get_now
from promyk.errors import ErrorCode, ForbiddenError, UnauthenticatedError
from promyk.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=90)
PASSWORD_RESET_WINDOW = timedelta(minutes=15)

# Built once, because every request runs it.
SELECT_AUTH_SESSION = (
    select(AuthSession)
    .join(AuthSession.profile)
    .options(contains_eager(AuthSession.profile))
    .where(AuthSession.id == bindparam("auth_session_id"), ~Profile.is_disabled)
)


def build_token_pair(
    settings: Settings, auth_session: AuthSession, refresh_token: str
) -> TokenPair:
    return TokenPair(
        access_token=encode_access_token(settings, auth_session.profile_id, auth_session.id),
        refresh_token=refresh_token,
    )


async def start_session(
    session: AsyncSession,
    settings: Settings,
    profile: Profile,
    *,
    allow_password_reset: bool = False,
) -> TokenPair:
    if profile.is_disabled:
        raise ForbiddenError("The account is disabled", code=ErrorCode.ACCOUNT_DISABLED)

    now = get_now()
    refresh_token = generate_token()
    auth_session = AuthSession(
        profile_id=profile.id,
        refresh_token_hash=hash_token(refresh_token),
        password_reset_allowed_until=now + PASSWORD_RESET_WINDOW if allow_password_reset else None,
        expires_at=now + SESSION_IDLE_TIMEOUT,
    )
    session.add(auth_session)
    await session.flush()
    return build_token_pair(settings, auth_session, refresh_token)


async def authenticate_token(
    session: AsyncSession, settings: Settings, access_token: str
) -> AuthSession:
    """Return the session that `access_token` names, with its profile loaded, in one query."""
    auth_session_id = decode_access_token(settings, access_token)
    auth_session = await session.scalar(SELECT_AUTH_SESSION, {"auth_session_id": auth_session_id})
    if auth_session is None:
        raise UnauthenticatedError("The session was revoked")
    return auth_session


def match_refresh_token(refresh_token: str) -> ColumnElement[bool]:
    """The previous token matches too, because the response with its successor can be lost."""
    token_hash = hash_token(refresh_token)
    return or_(
        AuthSession.refresh_token_hash == token_hash,
        AuthSession.previous_refresh_token_hash == token_hash,
    )


def rotate_tokens(
    settings: Settings, auth_session: AuthSession, previous_token_hash: str, refresh_token: str
) -> TokenPair:
    auth_session.previous_refresh_token_hash = previous_token_hash
    auth_session.refresh_token_hash = hash_token(refresh_token)
    auth_session.expires_at = get_now() + SESSION_IDLE_TIMEOUT
    return build_token_pair(settings, auth_session, refresh_token)


async def refresh_session(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> TokenPair:
    auth_session = await session.scalar(
        select(AuthSession)
        .join(AuthSession.profile)
        .where(
            match_refresh_token(refresh_token),
            AuthSession.expires_at > get_now(),
            ~Profile.is_disabled,
        )
        .with_for_update(of=AuthSession)
    )
    if auth_session is None:
        raise UnauthenticatedError("refresh_token is unknown, superseded or expired")

    next_refresh_token = derive_next_refresh_token(settings, refresh_token)
    return rotate_tokens(settings, auth_session, hash_token(refresh_token), next_refresh_token)


def renew_session_after_link(settings: Settings, auth_session: AuthSession) -> TokenPair:
    auth_session.password_reset_allowed_until = get_now() + PASSWORD_RESET_WINDOW
    return rotate_tokens(settings, auth_session, auth_session.refresh_token_hash, generate_token())


async def end_session(session: AsyncSession, refresh_token: str) -> None:
    await session.execute(delete(AuthSession).where(match_refresh_token(refresh_token)))


async def revoke_sessions(
    session: AsyncSession, profile_id: UUID, *, except_id: UUID | None = None
) -> None:
    await session.execute(
        delete(AuthSession).where(
            AuthSession.profile_id == profile_id, AuthSession.id.is_distinct_from(except_id)
        )
    )
