from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile, Role
from promyk.clock import get_now
from promyk.database import is_unique_violation
from promyk.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from promyk.referrals.models import ACTIVE_PHONE_INDEX, ReferralRow, ReferralSource, ReferralStatus
from promyk.referrals.schemas import ReferralCreate
from promyk.rewards.ledger import add_points_entry, lock_points_balance
from promyk.rewards.models import PointsEntryKind, PointsEntryRow
from promyk.rewards.notifications import notify_points_awarded

REFERRAL_POINTS = 500


async def create_referral(
    session: AsyncSession, referrer: Profile, body: ReferralCreate, friend_id: UUID | None = None
) -> ReferralRow:
    if body.friend_phone == referrer.phone:
        raise InvalidInputError(
            "friend_phone is the referrer's own number",
            code=ErrorCode.OWN_PHONE_NUMBER,
            fields={"friend_phone": "Own number"},
        )

    referral = ReferralRow(
        **body.model_dump(),
        referrer_id=referrer.id,
        source=ReferralSource.FORM if friend_id is None else ReferralSource.CODE,
        friend_id=friend_id,
        consented_at=get_now(),
    )
    async with _detect_duplicate_phone(session):
        session.add(referral)
    return referral


async def create_referral_from_code(
    session: AsyncSession, friend: Profile, referral_code: str, *, has_consent: bool
) -> None:
    """A phone number that cannot be referred creates nothing, and the registration goes on."""
    if not has_consent:
        raise InvalidInputError(
            "referral_consent must be true when referral_code is given",
            fields={"referral_consent": "Required with referral_code"},
        )

    referrer = await session.scalar(
        select(Profile).where(
            Profile.referral_code == referral_code,
            Profile.role == Role.CUSTOMER,
            ~Profile.is_disabled,
        )
    )
    if referrer is None:
        raise InvalidInputError(
            "referral_code belongs to no active customer",
            code=ErrorCode.INVALID_REFERRAL_CODE,
            fields={"referral_code": "Unknown code"},
        )

    body = ReferralCreate(friend_name=friend.full_name, friend_phone=friend.phone, consent=True)
    with suppress(InvalidInputError, ConflictError):
        await create_referral(session, referrer, body, friend.id)


async def set_referral_status(
    session: AsyncSession, referral_id: UUID, status: ReferralStatus
) -> None:
    referral = await session.get(ReferralRow, referral_id, with_for_update=True)
    if referral is None:
        raise NotFoundError(f"Referral {referral_id} does not exist")
    if referral.status is status:
        return
    if referral.status is ReferralStatus.CONTRACTED:
        raise ConflictError(
            f"Referral {referral_id} is contracted, which is final", code=ErrorCode.ALREADY_SETTLED
        )

    async with _detect_duplicate_phone(session):
        referral.status = status

    if status is ReferralStatus.CONTRACTED and referral.referrer_id is not None:
        referrer = await lock_points_balance(session, referral.referrer_id)
        referral.points_awarded = REFERRAL_POINTS
        entry = PointsEntryRow(
            kind=PointsEntryKind.REFERRAL, points=REFERRAL_POINTS, referral_id=referral.id
        )
        add_points_entry(session, referrer, entry)
        await notify_points_awarded(session, referrer, REFERRAL_POINTS)


@asynccontextmanager
async def _detect_duplicate_phone(session: AsyncSession) -> AsyncIterator[None]:
    """Flush the block's changes in a savepoint, so that a duplicate leaves the session usable."""
    try:
        async with session.begin_nested():
            yield
    except IntegrityError as error:
        if is_unique_violation(error, ACTIVE_PHONE_INDEX):
            raise ConflictError(
                "friend_phone already has an active referral",
                code=ErrorCode.DUPLICATE_REFERRAL,
                fields={"friend_phone": "Already referred"},
            ) from error
        raise
