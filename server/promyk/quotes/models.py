from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from promyk.catalog.schemas.enums import QuoteType
from promyk.database import Base, CreatedAt, UpdatedAt, UuidPrimaryKey
from promyk.quotes.schemas.quote import QuoteStatus


class QuoteRow(Base):
    __tablename__ = "quotes"
    __table_args__ = (
        CheckConstraint("net_pln = gross_pln - subsidy_pln AND net_pln >= 0", name="totals"),
        Index(None, "created_at", "id"),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "sales_id", "created_at", "id"),
        Index(None, "lead_id", "created_at", "id"),
        Index(None, "sales_id", "accepted_at"),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    # The owner of a salesperson's quote, or the assignee of a customer's contact request.
    sales_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id", ondelete="SET NULL"))
    lead_id: Mapped[UUID | None] = mapped_column(ForeignKey("leads.id", ondelete="SET NULL"))
    status: Mapped[QuoteStatus] = mapped_column(default=QuoteStatus.DRAFT)
    # Null unless the status is accepted.
    accepted_at: Mapped[datetime | None]
    contact_requested_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]

    # The snapshot. `result` holds its fields that have no column of their own.
    type: Mapped[QuoteType]
    inputs: Mapped[dict[str, Any]]
    items: Mapped[list[dict[str, Any]]] = mapped_column(ARRAY(JSONB, dimensions=1))
    size_w: Mapped[int]
    individual_design_reason: Mapped[str | None]
    gross_pln: Mapped[Decimal]
    subsidy_pln: Mapped[Decimal]
    net_pln: Mapped[Decimal]
    annual_savings_pln: Mapped[Decimal]
    payback_years: Mapped[float | None]
    result: Mapped[dict[str, Any]]


class QuoteSubsidy(Base):
    __tablename__ = "quote_subsidies"

    quote_id: Mapped[UUID] = mapped_column(
        ForeignKey("quotes.id", ondelete="CASCADE"), primary_key=True
    )
    # No foreign key: a quote made offline must save even if its programme no longer exists.
    program_id: Mapped[UUID] = mapped_column(primary_key=True)
    amount_pln: Mapped[Decimal]


class SalesTotals(Base):
    """Maintained by triggers on quotes, which also see the rows that a cascade changes."""

    __tablename__ = "sales_totals"

    sales_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    draft_count: Mapped[int]
    sent_count: Mapped[int]
    sent_gross_pln: Mapped[Decimal] = mapped_column(Numeric())
