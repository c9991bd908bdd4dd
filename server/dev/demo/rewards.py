import tomllib
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.uploads import upload_demo_file
from dev.demo.working_hours import WORKING_DAY, get_working_time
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

# In working time.
REFERRAL_INTERVAL = 7.7 * WORKING_DAY
CONTRACT_DELAY = 5.2 * WORKING_DAY
SHIPPING_DELAY = 1.3 * WORKING_DAY


@dataclass(frozen=True)
class DemoOrder:
    reward_name: str
    working_days_ago: float
    is_shipped: bool


@dataclass(frozen=True)
class DemoActivity:
    address: str
    last_referral_working_days_ago: float
    # Oldest first.
    referrals: list[tuple[str, ReferralStatus]]
    orders: list[DemoOrder]


# In the order of the demo installations, which starts with the test login's.
ACTIVITIES = [
    DemoActivity(
        address="ul. Lipowa 7\n90-001 Łódź",
        last_referral_working_days_ago=0.6,
        referrals=[
            ("Halina Krawczyk", ReferralStatus.CONTRACTED),
            ("Paweł Kowalski", ReferralStatus.CONTRACTED),
            ("Marta Jabłońska", ReferralStatus.CONTRACTED),
            ("Robert Sowa", ReferralStatus.REJECTED),
            ("Teresa Malinowska", ReferralStatus.CONTRACTED),
            ("Grzegorz Wójcik", ReferralStatus.CONTACTED),
            ("Iwona Baran", ReferralStatus.SUBMITTED),
            ("Michał Górecki", ReferralStatus.SUBMITTED),
        ],
        orders=[
            DemoOrder("smart-plug", working_days_ago=10.4, is_shipped=True),
            DemoOrder("smart-plug", working_days_ago=0.3, is_shipped=False),
        ],
    ),
    DemoActivity(
        address="ul. Ogrodowa 18\n26-600 Radom",
        last_referral_working_days_ago=2.4,
        referrals=[
            ("Wiktor Pietrzak", ReferralStatus.CONTRACTED),
            ("Natalia Sadowska", ReferralStatus.SUBMITTED),
        ],
        orders=[DemoOrder("smart-plug", working_days_ago=3.5, is_shipped=True)],
    ),
    DemoActivity(
        address="ul. Świerkowa 4\n25-001 Kielce",
        last_referral_working_days_ago=1.2,
        referrals=[
            ("Danuta Walczak", ReferralStatus.CONTRACTED),
            ("Jacek Ostrowski", ReferralStatus.CONTRACTED),
            ("Karolina Duda", ReferralStatus.SUBMITTED),
        ],
        orders=[DemoOrder("thermostat", working_days_ago=1.7, is_shipped=False)],
    ),
]


async def load_rewards(
    session: AsyncSession, settings: Settings, staff: Profile, customer_ids: list[UUID]
) -> None:
    rewards = await load_store(session, settings, staff)

    for index, activity in enumerate(ACTIVITIES):
        customer = await session.get_one(Profile, customer_ids[index])
        await _add_referrals(session, customer, activity, phone_prefix=f"6000004{index}")
        for order in activity.orders:
            await _add_order(session, customer, rewards[order.reward_name], order, activity.address)


async def _add_referrals(
    session: AsyncSession, customer: Profile, activity: DemoActivity, phone_prefix: str
) -> None:
    last_referral_age = activity.last_referral_working_days_ago * WORKING_DAY

    for index, (name, status) in enumerate(activity.referrals):
        body = ReferralCreate(friend_name=name, friend_phone=f"{phone_prefix}{index}", consent=True)
        referral = await create_referral(session, customer, body)
        await set_referral_status(session, referral.id, status)

        age = last_referral_age + (len(activity.referrals) - 1 - index) * REFERRAL_INTERVAL
        referral.created_at = referral.consented_at = get_working_time(-age)
        await session.execute(
            update(PointsEntryRow)
            .where(PointsEntryRow.referral_id == referral.id)
            .values(created_at=get_working_time(CONTRACT_DELAY - age))
        )


async def _add_order(
    session: AsyncSession, customer: Profile, reward: RewardRow, order: DemoOrder, address: str
) -> None:
    body = RedemptionCreate(
        id=uuid4(), reward_id=reward.id, points=reward.points_cost, address=address
    )
    await redeem_reward(session, customer, body)

    age = order.working_days_ago * WORKING_DAY
    redemption = await session.get_one(RedemptionRow, body.id)
    redemption.created_at = get_working_time(-age)
    if order.is_shipped:
        redemption.status = RedemptionStatus.SHIPPED
        redemption.settled_at = get_working_time(SHIPPING_DELAY - age)
    await session.execute(
        update(PointsEntryRow)
        .where(PointsEntryRow.redemption_id == redemption.id)
        .values(created_at=redemption.created_at)
    )


async def load_store(
    session: AsyncSession, settings: Settings, staff: Profile
) -> dict[str, RewardRow]:
    rewards = {}
    for name, fields in tomllib.loads(REWARDS_PATH.read_text(encoding="utf-8")).items():
        key = upload_demo_file(session, settings, staff, f"{name}.png", MediaPurpose.REWARD_IMAGE)
        body = RewardCreate(image_key=key, active=True, **fields)
        rewards[name] = await create_reward(session, staff, body)
    return rewards
