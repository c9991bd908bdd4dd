"""How staff edit the store. A reward is deactivated, never deleted: redemptions refer to it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.errors import NotFoundError
from promyk.media.models import MediaPurpose
from promyk.media.replacement import replace_file
from promyk.rewards.models import RewardRow
from promyk.rewards.schemas import RewardCreate, RewardUpdate
from promyk.tombstones.service import lock_row


async def create_reward(session: AsyncSession, staff: Profile, body: RewardCreate) -> RewardRow:
    if stored_reward := await lock_row(session, RewardRow, body.id):
        return stored_reward

    await replace_file(
        session, staff, MediaPurpose.REWARD_IMAGE, old_key=None, new_key=body.image_key
    )
    reward = RewardRow(**body.model_dump())
    session.add(reward)
    return reward


async def update_reward(
    session: AsyncSession, staff: Profile, reward_id: UUID, body: RewardUpdate
) -> RewardRow:
    reward = await lock_row(session, RewardRow, reward_id)
    if reward is None:
        raise NotFoundError(f"Reward {reward_id} does not exist")

    await replace_file(
        session, staff, MediaPurpose.REWARD_IMAGE, old_key=reward.image_key, new_key=body.image_key
    )
    for name, value in body.model_dump(exclude={"stock"}).items():
        setattr(reward, name, value)
    if body.stock is not None:
        reward.stock = body.stock
    return reward
