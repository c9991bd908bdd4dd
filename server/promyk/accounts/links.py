"""Single-use links that sign a user in and prove ownership of the email address."""

from datetime import timedelta
from urllib.parse import urlencode

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.link_texts import LINK_MAIL_TEXTS
from promyk.accounts.models import AuthSession, EmailLink, LinkPurpose, Profile
from promyk.accounts.schemas import LinkSignInResult, OwnProfile
from promyk.accounts.sessions import renew_session_after_link, revoke_sessions, start_session
from promyk.accounts.tokens import generate_token, hash_token
from promyk.clock import get_now
from promyk.errors import ErrorCode, GoneError
from promyk.notifications.mail import MailAction, MailContent, queue_mail_to_profile
from promyk.settings import Settings

LINK_LIFETIMES = {
    LinkPurpose.SIGN_IN: timedelta(minutes=15),
    LinkPurpose.VERIFY_EMAIL: timedelta(hours=24),
}


def queue_link_mail(
    session: AsyncSession, settings: Settings, profile: Profile, purpose: LinkPurpose
) -> None:
    token = generate_token()
    lifetime = LINK_LIFETIMES[purpose]
    session.add(
        EmailLink(
            token_hash=hash_token(token),
            profile_id=profile.id,
            purpose=purpose,
            expires_at=get_now() + lifetime,
        )
    )

    query = urlencode({"language": profile.language, "token": token})
    url = f"{str(settings.public_base_url).rstrip('/')}/auth/link?{query}"
    text = LINK_MAIL_TEXTS[purpose][profile.language]
    content = MailContent(
        subject=text.title,
        paragraphs=[text.body],
        action=MailAction(text.action_label, url),
        footnote=text.footnote,
    )
    queue_mail_to_profile(session, profile, content, lifetime=lifetime)


async def queue_magic_link(session: AsyncSession, settings: Settings, email: str) -> None:
    profile = await session.scalar(
        select(Profile).where(Profile.email == email, ~Profile.is_disabled)
    )
    if profile is not None:
        queue_link_mail(session, settings, profile, LinkPurpose.SIGN_IN)


async def consume_token(session: AsyncSession, token: str) -> Profile:
    """Lock and return the profile that `token` was mailed to, and invalidate all its links."""
    token_hash = hash_token(token)
    profile = await session.scalar(
        select(Profile)
        .join(EmailLink)
        .where(EmailLink.token_hash == token_hash, EmailLink.expires_at > get_now())
        .with_for_update(of=Profile, key_share=True)
        .execution_options(populate_existing=True)
    )

    if profile is not None:
        # A concurrent request may have consumed the link while this one waited for the lock.
        deleted_hashes = await session.scalars(
            delete(EmailLink)
            .where(EmailLink.profile_id == profile.id)
            .returning(EmailLink.token_hash)
        )
        if token_hash in deleted_hashes.all():
            return profile

    raise GoneError("token is unknown, used or expired", code=ErrorCode.INVALID_LINK)


async def sign_in_with_link(
    session: AsyncSession, settings: Settings, token: str, caller_session: AuthSession | None
) -> LinkSignInResult:
    profile = await consume_token(session, token)

    is_first_verification = not profile.is_email_verified
    if is_first_verification:
        profile.email_verified_at = get_now()

    if caller_session is not None and caller_session.profile_id == profile.id:
        is_new_password_required = False
        tokens = renew_session_after_link(settings, caller_session)
    else:
        # Whoever registered the address may not be its owner, so their access ends here.
        is_new_password_required = is_first_verification
        if is_new_password_required:
            profile.password_hash = None
            await revoke_sessions(session, profile.id)
        tokens = await start_session(session, settings, profile, allow_password_reset=True)

    return LinkSignInResult(
        **tokens.model_dump(),
        profile=OwnProfile.model_validate(profile),
        is_first_verification=is_first_verification,
        is_new_password_required=is_new_password_required,
    )
