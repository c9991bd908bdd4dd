from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from promyk.referrals.models import ReferralSource, ReferralStatus
from promyk.schemas import PersonName, Phone, Schema


class ReferralCreate(Schema):
    friend_name: PersonName
    friend_phone: Phone
    consent: Literal[True]


class ReferralStatusChange(Schema):
    status: Literal[ReferralStatus.CONTACTED, ReferralStatus.CONTRACTED, ReferralStatus.REJECTED]


class Referral(Schema):
    id: UUID
    source: ReferralSource
    friend_name: str | None = Field(description="Null after an account deletion.")
    friend_phone: str | None = Field(
        description="Null after an account deletion, and for the referrer if source is code."
    )
    status: ReferralStatus
    points_awarded: int
    created_at: datetime


class StaffReferral(Referral):
    referrer_name: str | None
