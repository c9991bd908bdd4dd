"""Redeeming, shipping and cancelling. Rows are locked in one order: profile, redemption, reward."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.clock import get_now
from promyk.errors import ConflictError, ErrorCode, NotFoundError
from promyk.rewards.ledger import add_points_entry, lock_points_balance
from promyk.rewards.models import (
    PointsEntryKind,
    PointsEntryRow,
    RedemptionRow,
    RedemptionStatus,
    RewardRow,
)
from promyk.rewards.notifications import notify_redemption_settled
from promyk.rewards.queries import check_redemption_access
from promyk.rewards.schemas import RedemptionCreate
from promyk.tombstones.service import lock_row


async def redeem_reward(session: AsyncSession, customer: Profile, body: RedemptionCreate) -> None:
    """Deduct the points and one item of stock, unless the request is a replay."""
    customer = await lock_points_balance(session, customer.id)
    if stored_redemption := await lock_row(session, RedemptionRow, body.id):
        check_redemption_access(customer, stored_redemption.user_id)
        # The user may have corrected the address after a lost response.
        if stored_redemption.status is RedemptionStatus.PENDING:
            stored_redemption.address = body.address
        return

    reward = await session.get(RewardRow, body.reward_id, with_for_update={"key_share": True})
    if reward is None:
        raise NotFoundError(f"Reward {body.reward_id} does not exist")
    _check_redeemable(reward, body.points, customer.points_balance)

    reward.stock -= 1
    session.add(RedemptionRow(**body.model_dump(), user_id=customer.id))
    await session.flush()

    entry = PointsEntryRow(
        kind=PointsEntryKind.REDEMPTION, points=-body.points, redemption_id=body.id
    )
    add_points_entry(session, customer, entry)


async def settle_redemption(
    session: AsyncSession, user: Profile, redemption_id: UUID, status: RedemptionStatus
) -> None:
    """Move a pending redemption to `status`. Repeating the same status changes nothing."""
    redemption = await session.get(RedemptionRow, redemption_id)
    if redemption is None:
        raise NotFoundError(f"Redemption {redemption_id} does not exist")
    check_redemption_access(user, redemption.user_id)

    owner = await lock_points_balance(session, redemption.user_id) if redemption.user_id else None
    await session.refresh(redemption, with_for_update=True)
    if redemption.status is status:
        return
    if owner is None or redemption.status is not RedemptionStatus.PENDING:
        raise ConflictError(
            f"Redemption {redemption_id} is {redemption.status}, not pending",
            code=ErrorCode.ALREADY_SETTLED,
        )

    await _apply_status(session, owner, redemption, status)
    if user.id != owner.id:
        await notify_redemption_settled(session, owner, redemption)


async def cancel_pending_redemptions(session: AsyncSession, profile_id: UUID) -> None:
    owner = await lock_points_balance(session, profile_id)
    redemptions = await session.scalars(
        select(RedemptionRow)
        .where(RedemptionRow.user_id == owner.id, RedemptionRow.status == RedemptionStatus.PENDING)
        .order_by(RedemptionRow.reward_id)
        .with_for_update()
    )
    for redemption in redemptions.all():
        await _apply_status(session, owner, redemption, RedemptionStatus.CANCELLED)


def _check_redeemable(reward: RewardRow, expected_cost: int, points_balance: int) -> None:
    if not reward.active or reward.stock == 0:
        raise ConflictError(
            f"Reward {reward.id} is out of stock or withdrawn", code=ErrorCode.OUT_OF_STOCK
        )
    if reward.points_cost != expected_cost:
        raise ConflictError(
            f"points is {expected_cost}, but the reward costs {reward.points_cost}",
            code=ErrorCode.COST_CHANGED,
        )
    if points_balance < reward.points_cost:
        raise ConflictError(
            f"points_balance {points_balance} is below points_cost {reward.points_cost}",
            code=ErrorCode.INSUFFICIENT_POINTS,
        )


async def _apply_status(
    session: AsyncSession, owner: Profile, redemption: RedemptionRow, status: RedemptionStatus
) -> None:
    redemption.status = status
    redemption.settled_at = get_now()

    if status is RedemptionStatus.CANCELLED:
        entry = PointsEntryRow(
            kind=PointsEntryKind.REFUND, points=redemption.points, redemption_id=redemption.id
        )
        add_points_entry(session, owner, entry)
        await session.execute(
            update(RewardRow)
            .where(RewardRow.id == redemption.reward_id)
            .values(stock=RewardRow.stock + 1)
        )
