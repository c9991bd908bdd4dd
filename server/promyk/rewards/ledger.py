"""The only code that changes Profile.points_balance."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.rewards.models import PointsEntryRow


async def lock_points_balance(session: AsyncSession, profile_id: UUID) -> Profile:
    """Lock the profile and reload it: the copy that authentication loaded can be stale."""
    return await session.get_one(
        Profile, profile_id, with_for_update={"key_share": True}, populate_existing=True
    )


def add_points_entry(session: AsyncSession, locked_profile: Profile, entry: PointsEntryRow) -> None:
    locked_profile.points_balance += entry.points
    entry.profile_id = locked_profile.id
    entry.balance_after = locked_profile.points_balance
    session.add(entry)
