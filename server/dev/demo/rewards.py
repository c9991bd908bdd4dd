import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.uploads import upload_demo_file
from promyk.accounts.models import Profile
from promyk.media.models import MediaPurpose
from promyk.referrals.models import ReferralStatus
from promyk.referrals.schemas import ReferralCreate
from promyk.referrals.service import create_referral, set_referral_status
from promyk.rewards.models import PointsEntryRow, RedemptionRow, RedemptionStatus, RewardRow
from promyk.rewards.redemptions import redeem_reward
from promyk.rewards.schemas import RedemptionCreate, RewardCreate
from promyk.rewards.store import create_reward
from promyk.settings import Settings

REWARDS_PATH = Path(__file__).with_suffix(".toml")
INTERVAL_BETWEEN_REFERRALS = timedelta(days=9)
SHIPPED_ORDER_AGE = timedelta(days=12)
SHIPPING_DELAY = timedelta(days=2)

# Oldest first.
REFERRALS = [
    ("Halina Krawczyk", ReferralStatus.CONTRACTED),
    ("Paweł Kowalski", ReferralStatus.CONTRACTED),
    ("Marta Jabłońska", ReferralStatus.CONTRACTED),
    ("Robert Sowa", ReferralStatus.REJECTED),
    ("Zofia Mazur", ReferralStatus.CONTRACTED),
    ("Grzegorz Wójcik", ReferralStatus.CONTACTED),
    ("Iwona Baran", ReferralStatus.SUBMITTED),
    ("Michał Górecki", ReferralStatus.SUBMITTED),
]


async def load_rewards(
    session: AsyncSession, settings: Settings, staff: Profile, customer: Profile
) -> None:
    for index, (name, status) in enumerate(REFERRALS):
        body = ReferralCreate(friend_name=name, friend_phone=f"6000004{index:02}", consent=True)
        referral = await create_referral(session, customer, body)
        await set_referral_status(session, referral.id, status)

        referral.created_at -= (len(REFERRALS) - 1 - index) * INTERVAL_BETWEEN_REFERRALS
        await session.execute(
            update(PointsEntryRow)
            .where(PointsEntryRow.referral_id == referral.id)
            .values(created_at=referral.created_at + INTERVAL_BETWEEN_REFERRALS)
        )

    cheapest_reward, *_ = await load_store(session, settings, staff)
    await _mark_shipped_earlier(session, await _order_reward(session, customer, cheapest_reward))
    await _order_reward(session, customer, cheapest_reward)


async def _order_reward(session: AsyncSession, customer: Profile, reward: RewardRow) -> UUID:
    redemption = RedemptionCreate(
        id=uuid4(),
        reward_id=reward.id,
        points=reward.points_cost,
        address="ul. Lipowa 7\n90-001 Łódź",
    )
    await redeem_reward(session, customer, redemption)
    return redemption.id


async def _mark_shipped_earlier(session: AsyncSession, redemption_id: UUID) -> None:
    redemption = await session.get_one(RedemptionRow, redemption_id)
    redemption.created_at -= SHIPPED_ORDER_AGE
    redemption.status = RedemptionStatus.SHIPPED
    redemption.settled_at = redemption.created_at + SHIPPING_DELAY
    await session.execute(
        update(PointsEntryRow)
        .where(PointsEntryRow.redemption_id == redemption_id)
        .values(created_at=redemption.created_at)
    )


async def load_store(session: AsyncSession, settings: Settings, staff: Profile) -> list[RewardRow]:
    rewards = []
    for name, fields in tomllib.loads(REWARDS_PATH.read_text(encoding="utf-8")).items():
        key = upload_demo_file(session, settings, staff, f"{name}.png", MediaPurpose.REWARD_IMAGE)
        body = RewardCreate(image_key=key, active=True, **fields)
        rewards.append(await create_reward(session, staff, body))
    return rewards
