"""Finding, disabling and enabling accounts."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile, Role
from promyk.accounts.schemas import AccountSummary
from promyk.accounts.sessions import revoke_sessions
from promyk.errors import ConflictError, ErrorCode, NotFoundError
from promyk.pagination import Page, PageRequest, fetch_page
from promyk.privacy.models import DeletionRequest
from promyk.search import match_search

_HAS_DELETION_REQUEST = exists().where(DeletionRequest.user_id == Profile.id)


async def list_accounts(
    session: AsyncSession, role: Role | None, search: str, page_request: PageRequest
) -> Page[AccountSummary]:
    statement = select(Profile).where(
        ~_HAS_DELETION_REQUEST, match_search(Profile.search_text, search)
    )
    if role is not None:
        statement = statement.where(Profile.role == role)

    return await fetch_page(
        session,
        statement,
        page_request,
        item_schema=AccountSummary,
        sort_keys=(Profile.created_at, Profile.id),
    )


async def disable_account(session: AsyncSession, profile_id: UUID) -> Profile:
    # Locking every active staff row keeps the last two from disabling each other at once.
    active_staff_ids = await session.scalars(
        select(Profile.id)
        .where(Profile.role == Role.STAFF, ~Profile.is_disabled)
        .order_by(Profile.id)
        .with_for_update(key_share=True)
    )
    if active_staff_ids.all() == [profile_id]:
        raise ConflictError(
            f"Account {profile_id} is the last active staff account",
            code=ErrorCode.LAST_STAFF_ACCOUNT,
        )

    profile = await _lock_profile(session, profile_id)
    profile.is_disabled = True
    await revoke_sessions(session, profile_id)
    return profile


async def enable_account(session: AsyncSession, profile_id: UUID) -> Profile:
    profile = await _lock_profile(session, profile_id)
    if await session.scalar(select(_HAS_DELETION_REQUEST).where(Profile.id == profile_id)):
        raise NotFoundError(f"Account {profile_id} was deleted by its owner")

    profile.is_disabled = False
    return profile


async def _lock_profile(session: AsyncSession, profile_id: UUID) -> Profile:
    profile = await session.get(
        Profile, profile_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if profile is None:
        raise NotFoundError(f"Account {profile_id} does not exist")
    return profile
