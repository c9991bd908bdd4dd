from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from promyk.media.schemas import FileKey
from promyk.rewards.models import PointsEntryKind, RedemptionStatus
from promyk.schemas import MultilineText, Schema, SingleLineText

PointsCost = Annotated[int, Field(ge=1, le=1_000_000)]
Stock = Annotated[int, Field(ge=0, le=100_000)]


class RewardName(Schema):
    pl: SingleLineText = Field(min_length=1, max_length=80)
    en: SingleLineText = Field(min_length=1, max_length=80)


class RewardDescription(Schema):
    pl: MultilineText = Field(max_length=500)
    en: MultilineText = Field(max_length=500)


class RewardFields(Schema):
    name: RewardName
    description: RewardDescription
    image_key: FileKey | None
    points_cost: PointsCost
    active: bool


class Reward(RewardFields):
    id: UUID
    stock: int


class RewardCreate(RewardFields):
    id: UUID
    stock: Stock


class RewardUpdate(RewardFields):
    stock: Stock | None = Field(
        description="Null keeps the stock, which redemptions may have changed since it was read."
    )


class RedemptionCreate(Schema):
    id: UUID
    reward_id: UUID
    points: PointsCost = Field(description="The cost that the user saw.")
    address: MultilineText = Field(min_length=10, max_length=300)


class Redemption(Schema):
    id: UUID
    reward_id: UUID
    reward_name: RewardName
    reward_image_key: str | None
    points: int
    address: str
    status: RedemptionStatus
    created_at: datetime
    settled_at: datetime | None
    customer_name: str | None = Field(description="Null after an account deletion.")
    customer_phone: str | None


class PointsEntry(Schema):
    id: UUID
    kind: PointsEntryKind
    points: int = Field(description="Negative for a redemption.")
    balance_after: int
    friend_name: str | None
    reward_name: RewardName | None
    created_at: datetime
