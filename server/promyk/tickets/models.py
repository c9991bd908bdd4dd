from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, FetchedValue, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from promyk.accounts.models import Profile, Role
from promyk.database import Base, CreatedAt, UpdatedAt, UuidPrimaryKey
from promyk.installations.models import InstallationRow
from promyk.media.models import MediaFileRow
from promyk.search import create_search_index

FIRST_TICKET_NUMBER = 1001
IS_OPEN_SQL = "status NOT IN ('resolved', 'closed')"
QUEUE_ORDER = ("is_urgent", "customer_activity_at", "number")


class TicketCategory(StrEnum):
    NO_HEAT = auto()
    ERROR_CODE = auto()
    LEAK = auto()
    NOISE = auto()
    OTHER = auto()


class TicketStatus(StrEnum):
    """In the order in which a ticket advances."""

    NEW = auto()
    ASSIGNED = auto()
    SCHEDULED = auto()
    IN_PROGRESS = auto()
    RESOLVED = auto()
    CLOSED = auto()


class TicketEventKind(StrEnum):
    STATUS = auto()
    MESSAGE = auto()


class TicketEventRow(Base):
    __tablename__ = "ticket_events"

    id: Mapped[UuidPrimaryKey]
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), index=True)
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    author_role: Mapped[Role]
    kind: Mapped[TicketEventKind]
    status: Mapped[TicketStatus | None]
    body: Mapped[str]
    scheduled_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


class TicketAttachmentRow(Base):
    __tablename__ = "ticket_attachments"

    id: Mapped[UuidPrimaryKey]
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), index=True)
    file_key: Mapped[str] = mapped_column(ForeignKey("media_files.file_key"), unique=True)
    created_at: Mapped[CreatedAt]

    file: Mapped[MediaFileRow] = relationship(lazy="joined", innerjoin=True)


class TicketRow(Base):
    __tablename__ = "tickets"
    __table_args__ = (
        Index(None, "customer_id", "is_open", "number"),
        Index("ix_tickets_queue", *QUEUE_ORDER),
        Index("ix_tickets_queue_open", *QUEUE_ORDER, postgresql_where=text("is_open")),
        Index(
            "ix_tickets_queue_replied", *QUEUE_ORDER, postgresql_where=text("has_customer_reply")
        ),
        Index("ix_tickets_queue_by_status", "status", *QUEUE_ORDER),
        Index("ix_tickets_queue_by_category", "category", *QUEUE_ORDER),
        Index(
            "ix_tickets_queue_open_by_category",
            "category",
            *QUEUE_ORDER,
            postgresql_where=text("is_open"),
        ),
        Index(
            "ix_tickets_queue_replied_by_category",
            "category",
            *QUEUE_ORDER,
            postgresql_where=text("has_customer_reply"),
        ),
        Index("ix_tickets_queue_by_status_and_category", "status", "category", *QUEUE_ORDER),
        create_search_index(__tablename__),
    )

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(Identity(start=FIRST_TICKET_NUMBER), unique=True)
    installation_id: Mapped[UUID] = mapped_column(ForeignKey("installations.id"), index=True)
    # Null once the account is deleted.
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id", ondelete="SET NULL"))
    category: Mapped[TicketCategory]
    description: Mapped[str]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.NEW)
    technician_name: Mapped[str | None]
    scheduled_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]

    # What the staff queue filters, sorts and previews by.
    is_open: Mapped[bool] = mapped_column(Computed(IS_OPEN_SQL, persisted=True))
    is_urgent: Mapped[bool] = mapped_column(
        Computed(f"category IN ('no_heat', 'leak') AND {IS_OPEN_SQL}", persisted=True)
    )
    has_customer_reply: Mapped[bool] = mapped_column(default=False)
    customer_activity_at: Mapped[CreatedAt]
    last_message_id: Mapped[UUID | None]
    # The number, the customer's name and phone, and the address. Triggers keep it current.
    search_text: Mapped[str] = mapped_column(server_default=FetchedValue(), deferred=True)

    customer: Mapped[Profile | None] = relationship(lazy="raise")
    installation: Mapped[InstallationRow] = relationship(lazy="raise")
    events: Mapped[list[TicketEventRow]] = relationship(
        lazy="raise", order_by=TicketEventRow.created_at
    )
    attachments: Mapped[list[TicketAttachmentRow]] = relationship(
        lazy="raise", order_by=TicketAttachmentRow.created_at
    )
