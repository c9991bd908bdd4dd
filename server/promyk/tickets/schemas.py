from datetime import UTC, date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, computed_field

from promyk.accounts.models import Role
from promyk.customers.schemas import CustomerContact
from promyk.installations.schemas import InstallationSummary
from promyk.media.schemas import FileKey, MediaFile
from promyk.schemas import MultilineText, PersonName, Schema
from promyk.tickets.models import TicketCategory, TicketEventKind, TicketStatus
from promyk.tickets.transitions import get_last_reopen_date

MAX_TEXT_LENGTH = 2000

VisitTime = Annotated[
    AwareDatetime, Field(gt=datetime(2020, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]


class TicketCreate(Schema):
    id: UUID
    installation_id: UUID
    category: TicketCategory
    description: MultilineText = Field(min_length=10, max_length=MAX_TEXT_LENGTH)


class TicketMessageCreate(Schema):
    id: UUID
    body: MultilineText = Field(min_length=1, max_length=MAX_TEXT_LENGTH)


class TicketAttachmentCreate(Schema):
    id: UUID
    file_key: FileKey


class TicketStatusChange(Schema):
    """An omitted `technician_name` or `scheduled_at` stays as it is, and null clears it."""

    expected_status: TicketStatus = Field(description="The status that the caller last saw.")
    status: TicketStatus
    note: Annotated[MultilineText, Field(max_length=MAX_TEXT_LENGTH)] | None = Field(
        default=None, description="The customer sees it."
    )
    technician_name: PersonName | None = None
    scheduled_at: VisitTime | None = None


class TicketEvent(Schema):
    id: UUID
    author_role: Role
    kind: TicketEventKind
    status: TicketStatus | None
    body: str = Field(description="A message, or the note of a status change.")
    scheduled_at: datetime | None = Field(description="The visit that this change booked.")
    created_at: datetime


class TicketAttachment(Schema):
    id: UUID
    file: MediaFile


class TicketSummary(Schema):
    id: UUID
    number: int
    installation_id: UUID
    category: TicketCategory
    status: TicketStatus
    technician_name: str | None
    scheduled_at: datetime | None
    resolved_at: datetime | None
    created_at: datetime
    updated_at: datetime

    @computed_field(description="The last day on which the customer may reopen the ticket.")
    def reopen_until(self) -> date | None:
        return get_last_reopen_date(self.status, self.resolved_at)


class Ticket(TicketSummary):
    description: str
    customer: CustomerContact | None = Field(description="Null once the account is deleted.")
    installation: InstallationSummary
    attachments: list[TicketAttachment]
    events: list[TicketEvent] = Field(description="Oldest first, starting with the status `new`.")


class QueueView(StrEnum):
    """A single status, or a selection across statuses."""

    OPEN = auto()
    CUSTOMER_REPLIED = auto()
    NEW = auto()
    ASSIGNED = auto()
    SCHEDULED = auto()
    IN_PROGRESS = auto()
    RESOLVED = auto()
    CLOSED = auto()
    ALL = auto()


class QueueTicket(Schema):
    id: UUID
    number: int
    category: TicketCategory
    status: TicketStatus
    scheduled_at: datetime | None
    is_urgent: bool
    has_customer_reply: bool
    is_reopened: bool = Field(description="The customer's reopening is the latest event.")
    customer_activity_at: datetime = Field(description="The report, or the customer's last reply.")
    customer_name: str | None
    city: str
    preview: str = Field(description="The start of the last message, or of the description.")
    is_preview_from_staff: bool


class QueueCounts(Schema):
    count_limit: int = Field(description="A count that equals it means that many or more.")
    urgent: int
    by_view: dict[QueueView, int] = Field(description="Within the requested category.")
    by_category: dict[TicketCategory, int] = Field(description="Within the requested view.")
