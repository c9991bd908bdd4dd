from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Invite
from promyk.accounts.schemas import IssuedInvite, OpenInvite
from promyk.accounts.tokens import generate_code, hash_token
from promyk.clock import get_now
from promyk.errors import ConflictError, ErrorCode, InvalidInputError
from promyk.pagination import Page, PageRequest, fetch_page

INVITE_CODE_LENGTH = 12
DEFAULT_INVITE_VALID_DAYS = 7


def issue_invite(
    session: AsyncSession, valid_days: int = DEFAULT_INVITE_VALID_DAYS, label: str = ""
) -> IssuedInvite:
    """Only the hash of the returned code is stored."""
    code = generate_code(INVITE_CODE_LENGTH)
    expires_at = get_now() + timedelta(days=valid_days)
    invite = Invite(id=uuid4(), code_hash=hash_token(code), label=label, expires_at=expires_at)
    session.add(invite)
    return IssuedInvite(id=invite.id, label=label, expires_at=expires_at, code=code)


async def list_open_invites(session: AsyncSession, page_request: PageRequest) -> Page[OpenInvite]:
    return await fetch_page(
        session,
        select(Invite).where(Invite.used_at.is_(None), Invite.expires_at > get_now()),
        page_request,
        item_schema=OpenInvite,
        sort_keys=(Invite.created_at, Invite.id),
    )


async def revoke_invite(session: AsyncSession, invite_id: UUID) -> None:
    invite = await session.get(Invite, invite_id, with_for_update=True)
    if invite is None:
        return

    if invite.used_at is not None:
        raise ConflictError(
            f"Invite {invite_id} was used; disable the account instead",
            code=ErrorCode.INVALID_INVITE,
        )
    await session.delete(invite)


async def consume_invite(session: AsyncSession, code: str) -> None:
    now = get_now()
    invite_id = await session.scalar(
        update(Invite)
        .where(
            Invite.code_hash == hash_token(code), Invite.used_at.is_(None), Invite.expires_at > now
        )
        .values(used_at=now, label="")
        .returning(Invite.id)
    )
    if invite_id is None:
        raise InvalidInputError(
            "role sales requires a valid invite_code",
            code=ErrorCode.INVALID_INVITE,
            fields={"invite_code": "Missing, unknown, used or expired"},
        )
