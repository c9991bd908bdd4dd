from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from promyk.accounts.models import Profile
from promyk.pagination import Page, PageRequest, fetch_page
from promyk.referrals.models import ReferralRow, ReferralSource, ReferralStatus
from promyk.referrals.schemas import Referral, StaffReferral

_SORT_KEYS = (ReferralRow.created_at, ReferralRow.id)

_COMMON_COLUMNS = (
    ReferralRow.id,
    ReferralRow.source,
    ReferralRow.friend_name,
    ReferralRow.status,
    ReferralRow.points_awarded,
    ReferralRow.created_at,
)
# A friend who registers with a code consents to sharing only their name with the referrer.
_PHONE_TYPED_BY_REFERRER = case(
    (ReferralRow.source == ReferralSource.FORM, ReferralRow.friend_phone)
)
_REFERRER_NAME = select(Profile.full_name).where(Profile.id == ReferralRow.referrer_id)

_SELECT_FOR_REFERRER: Select[Any] = select(
    Bundle("referral", *_COMMON_COLUMNS, _PHONE_TYPED_BY_REFERRER.label("friend_phone"))
)
_SELECT_FOR_STAFF: Select[Any] = select(
    Bundle(
        "referral",
        *_COMMON_COLUMNS,
        ReferralRow.friend_phone,
        _REFERRER_NAME.label("referrer_name"),
    )
)


async def list_own_referrals(
    session: AsyncSession, referrer: Profile, page_request: PageRequest
) -> Page[Referral]:
    statement = _SELECT_FOR_REFERRER.where(ReferralRow.referrer_id == referrer.id)
    return await fetch_page(
        session, statement, page_request, item_schema=Referral, sort_keys=_SORT_KEYS
    )


async def list_referrals_by_status(
    session: AsyncSession, status: ReferralStatus, page_request: PageRequest
) -> Page[StaffReferral]:
    return await fetch_page(
        session,
        _SELECT_FOR_STAFF.where(ReferralRow.status == status),
        page_request,
        item_schema=StaffReferral,
        sort_keys=_SORT_KEYS,
        descending=status in (ReferralStatus.CONTRACTED, ReferralStatus.REJECTED),
    )


async def fetch_staff_referral(session: AsyncSession, referral_id: UUID) -> StaffReferral:
    result = await session.scalars(_SELECT_FOR_STAFF.where(ReferralRow.id == referral_id))
    return StaffReferral.model_validate(result.one())
