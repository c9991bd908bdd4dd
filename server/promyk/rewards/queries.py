from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from promyk.accounts.models import Profile, Role
from promyk.errors import ForbiddenError, NotFoundError
from promyk.pagination import Page, PageRequest, fetch_page
from promyk.referrals.models import ReferralRow
from promyk.rewards.models import PointsEntryRow, RedemptionRow, RedemptionStatus, RewardRow
from promyk.rewards.schemas import PointsEntry, Redemption, Reward

_REDEMPTION_SORT_KEYS = (RedemptionRow.created_at, RedemptionRow.id)

_SELECT_REDEMPTIONS: Select[Any] = (
    select(
        Bundle(
            "redemption",
            RedemptionRow.id,
            RedemptionRow.user_id,
            RedemptionRow.reward_id,
            RedemptionRow.points,
            RedemptionRow.address,
            RedemptionRow.status,
            RedemptionRow.created_at,
            RedemptionRow.settled_at,
            RewardRow.name.label("reward_name"),
            RewardRow.image_key.label("reward_image_key"),
            Profile.full_name.label("customer_name"),
            Profile.phone.label("customer_phone"),
        )
    )
    .join_from(RedemptionRow, RewardRow)
    .outerjoin_from(RedemptionRow, Profile)
)

_SELECT_POINTS_ENTRIES: Select[Any] = (
    select(
        Bundle(
            "entry",
            PointsEntryRow.id,
            PointsEntryRow.kind,
            PointsEntryRow.points,
            PointsEntryRow.balance_after,
            PointsEntryRow.created_at,
            ReferralRow.friend_name,
            RewardRow.name.label("reward_name"),
        )
    )
    .outerjoin_from(PointsEntryRow, ReferralRow)
    .outerjoin_from(PointsEntryRow, RedemptionRow)
    .outerjoin_from(RedemptionRow, RewardRow)
)


def check_redemption_access(user: Profile, owner_id: UUID | None) -> None:
    if user.role is not Role.STAFF and owner_id != user.id:
        raise ForbiddenError("The redemption belongs to another user")


async def list_rewards(
    session: AsyncSession, page_request: PageRequest, *, include_inactive: bool
) -> Page[Reward]:
    statement = select(RewardRow)
    return await fetch_page(
        session,
        statement if include_inactive else statement.where(RewardRow.active),
        page_request,
        item_schema=Reward,
        sort_keys=(RewardRow.points_cost, RewardRow.id),
        descending=False,
    )


async def fetch_reward(session: AsyncSession, user: Profile, reward_id: UUID) -> Reward:
    reward = await session.get(RewardRow, reward_id)
    if reward is None or not (reward.active or user.role is Role.STAFF):
        raise NotFoundError(f"Reward {reward_id} is not in the store")
    return Reward.model_validate(reward)


async def list_own_redemptions(
    session: AsyncSession, user: Profile, page_request: PageRequest
) -> Page[Redemption]:
    statement = _SELECT_REDEMPTIONS.where(RedemptionRow.user_id == user.id)
    return await fetch_page(
        session, statement, page_request, item_schema=Redemption, sort_keys=_REDEMPTION_SORT_KEYS
    )


async def list_redemptions_by_status(
    session: AsyncSession, status: RedemptionStatus, page_request: PageRequest
) -> Page[Redemption]:
    return await fetch_page(
        session,
        _SELECT_REDEMPTIONS.where(RedemptionRow.status == status),
        page_request,
        item_schema=Redemption,
        sort_keys=_REDEMPTION_SORT_KEYS,
        descending=status is not RedemptionStatus.PENDING,
    )


async def fetch_redemption(session: AsyncSession, user: Profile, redemption_id: UUID) -> Redemption:
    redemption = await session.scalar(_SELECT_REDEMPTIONS.where(RedemptionRow.id == redemption_id))
    if redemption is None:
        raise NotFoundError(f"Redemption {redemption_id} does not exist")

    check_redemption_access(user, redemption.user_id)
    return Redemption.model_validate(redemption)


async def list_points_entries(
    session: AsyncSession, user: Profile, page_request: PageRequest
) -> Page[PointsEntry]:
    return await fetch_page(
        session,
        _SELECT_POINTS_ENTRIES.where(PointsEntryRow.profile_id == user.id),
        page_request,
        item_schema=PointsEntry,
        sort_keys=(PointsEntryRow.created_at, PointsEntryRow.id),
    )
