"""Writes to tickets. Each locks the ticket, so its events have one order."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile, Role
from promyk.clock import get_now
from promyk.errors import ConflictError, ErrorCode, ForbiddenError
from promyk.installations.service import fetch_installation
from promyk.media.models import MediaPurpose
from promyk.media.service import attach_file
from promyk.tickets import notifications
from promyk.tickets.live.frames import ChangeKind, publish_change
from promyk.tickets.models import (
    TicketAttachmentRow,
    TicketEventKind,
    TicketEventRow,
    TicketRow,
    TicketStatus,
)
from promyk.tickets.queries import fetch_ticket
from promyk.tickets.schemas import (
    TicketAttachmentCreate,
    TicketCreate,
    TicketMessageCreate,
    TicketStatusChange,
)
from promyk.tickets.transitions import check_transition
from promyk.tombstones.service import lock_row

MAX_ATTACHMENT_COUNT = 5
MAX_MESSAGE_COUNT = 300
VISIT_FIELDS = {"technician_name", "scheduled_at"}


async def lock_ticket(session: AsyncSession, user: Profile, ticket_id: UUID) -> TicketRow:
    await lock_row(session, TicketRow, ticket_id)
    return await fetch_ticket(session, user, ticket_id)


async def is_replay(
    session: AsyncSession,
    model: type[TicketEventRow | TicketAttachmentRow],
    row_id: UUID,
    ticket: TicketRow,
) -> bool:
    stored_row: TicketEventRow | TicketAttachmentRow | None = await session.get(model, row_id)
    if stored_row is not None and stored_row.ticket_id != ticket.id:
        raise ConflictError(f"id {row_id} is in use on another ticket")
    return stored_row is not None


def build_status_event(author: Profile, status: TicketStatus, note: str = "") -> TicketEventRow:
    return TicketEventRow(
        id=uuid4(),
        author_id=author.id,
        author_role=author.role,
        kind=TicketEventKind.STATUS,
        status=status,
        body=note,
    )


def is_visit_moved(previous_time: datetime | None, new_time: datetime | None) -> bool:
    return previous_time is not None and new_time is not None and new_time != previous_time


async def record_event(session: AsyncSession, ticket: TicketRow, event: TicketEventRow) -> None:
    ticket.events.append(event)
    ticket.updated_at = get_now()
    if event.body:
        ticket.last_message_id = event.id

    is_from_customer = event.author_role is Role.CUSTOMER
    ticket.has_customer_reply = is_from_customer and ticket.status is not TicketStatus.CLOSED
    if is_from_customer:
        ticket.customer_activity_at = ticket.updated_at

    await session.flush()
    await publish_change(session, ChangeKind(event.kind), ticket.id, event.id)


async def create_ticket(session: AsyncSession, user: Profile, body: TicketCreate) -> TicketRow:
    """Staff create a ticket for the installation's customer. A replay returns the stored one."""
    if await lock_row(session, TicketRow, body.id) is not None:
        return await fetch_ticket(session, user, body.id)

    installation = await fetch_installation(session, user, body.installation_id)
    first_event = build_status_event(user, TicketStatus.NEW)
    session.add(
        TicketRow(**body.model_dump(), customer_id=installation.customer_id, events=[first_event])
    )

    ticket = await fetch_ticket(session, user, body.id)
    if ticket.is_urgent:
        await notifications.queue_urgent_mail(session, ticket)
    if user.role is Role.STAFF:
        await notifications.notify_of_status(session, ticket, note="")
    return ticket


async def change_status(
    session: AsyncSession, user: Profile, ticket_id: UUID, change: TicketStatusChange
) -> TicketRow:
    ticket = await lock_ticket(session, user, ticket_id)
    check_transition(ticket, user.role, change.expected_status, change.status)

    previous_visit_time = ticket.scheduled_at if ticket.status is TicketStatus.SCHEDULED else None
    visit = change.model_dump(include=VISIT_FIELDS, exclude_unset=True)
    if visit and user.role is not Role.STAFF:
        raise ForbiddenError("Only staff set technician_name and scheduled_at")
    for name, value in visit.items():
        setattr(ticket, name, value)

    is_reopening = user.role is Role.CUSTOMER and change.status is TicketStatus.ASSIGNED
    ticket.status = change.status
    if change.status is TicketStatus.RESOLVED:
        ticket.resolved_at = get_now()
    if is_reopening:
        ticket.resolved_at = ticket.scheduled_at = None

    event = build_status_event(user, change.status, change.note or "")
    if change.status is TicketStatus.SCHEDULED:
        event.scheduled_at = ticket.scheduled_at
    await record_event(session, ticket, event)

    if user.role is Role.STAFF:
        await notifications.notify_of_status(
            session,
            ticket,
            note=event.body,
            is_rescheduled=is_visit_moved(previous_visit_time, event.scheduled_at),
        )
    return ticket


async def add_message(
    session: AsyncSession, user: Profile, ticket_id: UUID, body: TicketMessageCreate
) -> TicketRow:
    ticket = await lock_ticket(session, user, ticket_id)
    if await is_replay(session, TicketEventRow, body.id, ticket):
        return ticket

    if ticket.status is TicketStatus.CLOSED:
        raise ConflictError("A closed ticket takes no messages", code=ErrorCode.TICKET_CLOSED)
    if sum(event.kind is TicketEventKind.MESSAGE for event in ticket.events) >= MAX_MESSAGE_COUNT:
        raise ConflictError(
            f"A ticket has at most {MAX_MESSAGE_COUNT} messages", code=ErrorCode.TOO_MANY_MESSAGES
        )

    message = TicketEventRow(
        **body.model_dump(), author_id=user.id, author_role=user.role, kind=TicketEventKind.MESSAGE
    )
    await record_event(session, ticket, message)

    if user.role is Role.STAFF:
        await notifications.notify_of_message(session, ticket)
    return ticket


async def add_attachment(
    session: AsyncSession, user: Profile, ticket_id: UUID, body: TicketAttachmentCreate
) -> TicketRow:
    """Any status accepts a file, because a video can arrive long after its report."""
    ticket = await lock_ticket(session, user, ticket_id)
    if await is_replay(session, TicketAttachmentRow, body.id, ticket):
        return ticket

    if len(ticket.attachments) >= MAX_ATTACHMENT_COUNT:
        raise ConflictError(
            f"A ticket has at most {MAX_ATTACHMENT_COUNT} attachments",
            code=ErrorCode.TOO_MANY_FILES,
        )

    media_file = await attach_file(
        session, user, body.file_key, MediaPurpose.TICKET_ATTACHMENT, customer_id=ticket.customer_id
    )
    ticket.attachments.append(TicketAttachmentRow(id=body.id, file=media_file))
    await publish_change(session, ChangeKind.ATTACHMENT, ticket.id, event_id=None)
    return ticket
