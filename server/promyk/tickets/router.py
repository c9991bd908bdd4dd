from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from promyk.accounts.dependencies import CurrentStaff, CurrentUser
from promyk.database import DatabaseSession
from promyk.pagination import Page, Pagination
from promyk.rate_limits.limiter import Limiter, RateLimit
from promyk.search import SearchQuery
from promyk.tickets import queries, queue, service
from promyk.tickets.models import TicketCategory
from promyk.tickets.schemas import (
    QueueCounts,
    QueueTicket,
    QueueView,
    Ticket,
    TicketAttachmentCreate,
    TicketCreate,
    TicketMessageCreate,
    TicketStatusChange,
    TicketSummary,
)

# An urgent ticket mails the company.
TICKETS_PER_USER = RateLimit("ticket_per_user", 60, timedelta(hours=1))

router = APIRouter(tags=["tickets"])


@router.post("/tickets", status_code=201)
async def create_ticket(
    body: TicketCreate, session: DatabaseSession, user: CurrentUser, limiter: Limiter
) -> Ticket:
    """Report a problem, as the customer or as staff on their behalf. A replay changes nothing."""
    await limiter.count_attempt(TICKETS_PER_USER, user.id)
    return Ticket.model_validate(await service.create_ticket(session, user, body))


@router.get("/tickets")
async def list_tickets(
    session: DatabaseSession, user: CurrentUser, page: Pagination, customer_id: UUID | None = None
) -> Page[TicketSummary]:
    """One customer's tickets, by default the caller's: open ones first, then newest first."""
    return await queries.list_tickets(session, user, customer_id or user.id, page)


@router.get("/tickets/{ticket_id}")
async def get_ticket(ticket_id: UUID, session: DatabaseSession, user: CurrentUser) -> Ticket:
    return Ticket.model_validate(await queries.fetch_ticket(session, user, ticket_id))


@router.post("/tickets/{ticket_id}/status")
async def change_ticket_status(
    ticket_id: UUID, body: TicketStatusChange, session: DatabaseSession, user: CurrentUser
) -> Ticket:
    """Staff advance or reschedule. The customer closes a resolved ticket or reopens it."""
    return Ticket.model_validate(await service.change_status(session, user, ticket_id, body))


@router.post("/tickets/{ticket_id}/messages", status_code=201)
async def add_ticket_message(
    ticket_id: UUID, body: TicketMessageCreate, session: DatabaseSession, user: CurrentUser
) -> Ticket:
    """A replay changes nothing."""
    return Ticket.model_validate(await service.add_message(session, user, ticket_id, body))


@router.post("/tickets/{ticket_id}/attachments", status_code=201)
async def add_ticket_attachment(
    ticket_id: UUID, body: TicketAttachmentCreate, session: DatabaseSession, user: CurrentUser
) -> Ticket:
    """Attach a file uploaded with the purpose `ticket_attachment`. A replay changes nothing."""
    return Ticket.model_validate(await service.add_attachment(session, user, ticket_id, body))


@router.get("/staff/tickets")
async def list_ticket_queue(
    session: DatabaseSession,
    _user: CurrentStaff,
    page: Pagination,
    view: QueueView = QueueView.OPEN,
    category: TicketCategory | None = None,
    search: SearchQuery = "",
) -> Page[QueueTicket]:
    """Urgent first, then by the customer's latest activity.

    `search` matches the number, the customer's name and phone, and the address.
    """
    return await queue.list_queue(session, view, category, search, page)


@router.get("/staff/tickets/counts")
async def count_ticket_queue(
    session: DatabaseSession,
    _user: CurrentStaff,
    view: QueueView = QueueView.OPEN,
    category: TicketCategory | None = None,
) -> QueueCounts:
    return await queue.count_queue(session, view, category)
