from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from promyk.catalog.schemas.enums import QuoteType
from promyk.quotes.schemas.snapshot import QuoteSnapshot
from promyk.schemas import Money, Schema


class QuoteStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    ACCEPTED = "accepted"
    LOST = "lost"


class QuoteUpdate(Schema):
    """Only a salesperson sets lead_id and status. Anyone else's update leaves both as stored."""

    lead_id: UUID | None
    status: QuoteStatus
    snapshot: QuoteSnapshot


class QuoteCreate(QuoteUpdate):
    id: UUID


class QuoteStatusUpdate(Schema):
    status: QuoteStatus


class BaseQuote(Schema):
    id: UUID
    owner_id: UUID
    lead_id: UUID | None
    lead_name: str | None = Field(description="Always null for a customer.")
    lead_city: str | None = Field(description="Always null for a customer.")
    status: QuoteStatus
    contact_requested_at: datetime | None
    created_at: datetime
    updated_at: datetime


class Quote(BaseQuote):
    snapshot: QuoteSnapshot


class QuoteSummary(BaseQuote):
    type: QuoteType
    size_w: int
    net_pln: Money
    needs_individual_design: bool


class SalesSummary(Schema):
    sent_gross_pln: float = Field(description="The value, before subsidies, of the sent quotes.")
    sent_count: int
    draft_count: int
    accepted_this_month_count: int
