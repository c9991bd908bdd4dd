from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from promyk.database import Base, CreatedAt, UpdatedAt, UuidPrimaryKey
from promyk.search import create_search_column, create_search_index


class LeadRow(Base):
    __tablename__ = "leads"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "sales_id", "created_at", "id"),
        Index("ix_leads_unassigned", "created_at", "id", postgresql_where=text("sales_id IS NULL")),
        Index(
            "ix_leads_contact_requests",
            "created_at",
            "id",
            postgresql_where=text("is_contact_request"),
        ),
        create_search_index(__tablename__),
    )

    id: Mapped[UuidPrimaryKey]
    # The account whose deletion removes the lead: the customer for a contact request, otherwise
    # the salesperson. It grants no access.
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    sales_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id", ondelete="SET NULL"))
    is_contact_request: Mapped[bool] = mapped_column(default=False)
    name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str | None]
    city: Mapped[str]
    notes: Mapped[str]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]
    search_text: Mapped[str] = create_search_column("name", "phone", "city")
