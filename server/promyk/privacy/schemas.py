from datetime import datetime

from pydantic import Field

from promyk.accounts.schemas import OwnProfile
from promyk.catalog.schemas.localized_text import LocalizedText
from promyk.installations.schemas import Installation
from promyk.leads.schemas import Lead
from promyk.quotes.schemas.quote import Quote
from promyk.referrals.schemas import Referral
from promyk.rewards.schemas import PointsEntry, Redemption
from promyk.schemas import Schema
from promyk.tickets.schemas import Ticket


class PrivacyNotice(Schema):
    """The public part of the company's details."""

    name: str
    address: str
    email: str
    privacy_notice: LocalizedText


class DataExport(Schema):
    exported_at: datetime
    profile: OwnProfile
    quotes: list[Quote]
    leads: list[Lead] = Field(description="The leads that a salesperson entered.")
    installations: list[Installation]
    tickets: list[Ticket]
    referrals: list[Referral]
    redemptions: list[Redemption]
    points_history: list[PointsEntry]
