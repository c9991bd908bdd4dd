from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Invite
from promyk.accounts.tokens import generate_code, hash_token
from promyk.clock import get_now
from promyk.errors import ErrorCode, InvalidInputError

INVITE_CODE_LENGTH = 12
DEFAULT_INVITE_VALID_DAYS = 7


def issue_invite(session: AsyncSession, valid_days: int = DEFAULT_INVITE_VALID_DAYS) -> str:
    """Return the new code. Only its hash is stored."""
    code = generate_code(INVITE_CODE_LENGTH)
    expires_at = get_now() + timedelta(days=valid_days)
    session.add(Invite(code_hash=hash_token(code), expires_at=expires_at))
    return code


async def consume_invite(session: AsyncSession, code: str) -> None:
    now = get_now()
    invite_id = await session.scalar(
        update(Invite)
        .where(
            Invite.code_hash == hash_token(code), Invite.used_at.is_(None), Invite.expires_at > now
        )
        .values(used_at=now)
        .returning(Invite.id)
    )
    if invite_id is None:
        raise InvalidInputError(
            "role sales requires a valid invite_code",
            code=ErrorCode.INVALID_INVITE,
            fields={"invite_code": "Missing, unknown, used or expired"},
        )
