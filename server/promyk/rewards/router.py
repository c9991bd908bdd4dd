from uuid import UUID

from fastapi import APIRouter

from promyk.accounts.dependencies import CurrentCustomer, CurrentStaff, CurrentUser
from promyk.database import DatabaseSession
from promyk.pagination import Page, Pagination
from promyk.rewards import queries, redemptions, store
from promyk.rewards.models import RedemptionStatus
from promyk.rewards.schemas import (
    PointsEntry,
    Redemption,
    RedemptionCreate,
    Reward,
    RewardCreate,
    RewardUpdate,
)

router = APIRouter(tags=["rewards"])


@router.get("/points/history")
async def list_points_entries(
    session: DatabaseSession, user: CurrentCustomer, page: Pagination
) -> Page[PointsEntry]:
    """Every change of the caller's balance, newest first."""
    return await queries.list_points_entries(session, user, page)


@router.get("/rewards")
async def list_rewards(
    session: DatabaseSession, _user: CurrentUser, page: Pagination
) -> Page[Reward]:
    """Active rewards, cheapest first."""
    return await queries.list_rewards(session, page, include_inactive=False)


@router.get("/rewards/{reward_id}")
async def get_reward(reward_id: UUID, session: DatabaseSession, user: CurrentUser) -> Reward:
    return await queries.fetch_reward(session, user, reward_id)


@router.post("/redemptions", status_code=201)
async def redeem_reward(
    body: RedemptionCreate, session: DatabaseSession, user: CurrentCustomer
) -> Redemption:
    """A replay returns the stored redemption and deducts nothing."""
    await redemptions.redeem_reward(session, user, body)
    return await queries.fetch_redemption(session, user, body.id)


@router.get("/redemptions")
async def list_redemptions(
    session: DatabaseSession, user: CurrentCustomer, page: Pagination
) -> Page[Redemption]:
    """The caller's own redemptions, newest first."""
    return await queries.list_own_redemptions(session, user, page)


@router.get("/redemptions/{redemption_id}")
async def get_redemption(
    redemption_id: UUID, session: DatabaseSession, user: CurrentUser
) -> Redemption:
    return await queries.fetch_redemption(session, user, redemption_id)


@router.post("/redemptions/{redemption_id}/cancel")
async def cancel_redemption(
    redemption_id: UUID, session: DatabaseSession, user: CurrentUser
) -> Redemption:
    """For the owner or staff. Returns the points and the stock."""
    await redemptions.settle_redemption(session, user, redemption_id, RedemptionStatus.CANCELLED)
    return await queries.fetch_redemption(session, user, redemption_id)


@router.get("/staff/redemptions")
async def list_staff_redemptions(
    session: DatabaseSession,
    _user: CurrentStaff,
    page: Pagination,
    status: RedemptionStatus = RedemptionStatus.PENDING,
) -> Page[Redemption]:
    """Pending redemptions are listed oldest first, the others newest first."""
    return await queries.list_redemptions_by_status(session, status, page)


@router.post("/staff/redemptions/{redemption_id}/ship")
async def ship_redemption(
    redemption_id: UUID, session: DatabaseSession, user: CurrentStaff
) -> Redemption:
    await redemptions.settle_redemption(session, user, redemption_id, RedemptionStatus.SHIPPED)
    return await queries.fetch_redemption(session, user, redemption_id)


@router.get("/staff/rewards")
async def list_staff_rewards(
    session: DatabaseSession, _user: CurrentStaff, page: Pagination
) -> Page[Reward]:
    """Inactive rewards too."""
    return await queries.list_rewards(session, page, include_inactive=True)


@router.post("/staff/rewards", status_code=201)
async def create_reward(body: RewardCreate, session: DatabaseSession, user: CurrentStaff) -> Reward:
    """A replay returns the stored reward."""
    return Reward.model_validate(await store.create_reward(session, user, body))


@router.put("/staff/rewards/{reward_id}")
async def update_reward(
    reward_id: UUID, body: RewardUpdate, session: DatabaseSession, user: CurrentStaff
) -> Reward:
    return Reward.model_validate(await store.update_reward(session, user, reward_id, body))
