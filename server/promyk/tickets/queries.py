from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from promyk.accounts.models import Profile
from promyk.customers.access import check_customer_record_access, match_customer_records
from promyk.errors import NotFoundError
from promyk.pagination import Page, PageRequest, fetch_page
from promyk.tickets.models import TicketRow
from promyk.tickets.schemas import TicketSummary

_SELECT_TICKET_DETAILS = select(TicketRow).options(
    joinedload(TicketRow.customer),
    joinedload(TicketRow.installation, innerjoin=True),
    selectinload(TicketRow.attachments),
    selectinload(TicketRow.events),
)


def check_ticket_access(user: Profile, ticket: TicketRow | None) -> TicketRow:
    if ticket is None:
        raise NotFoundError("The ticket does not exist")

    check_customer_record_access(user, ticket.customer_id)
    return ticket


async def fetch_ticket(session: AsyncSession, user: Profile, ticket_id: UUID) -> TicketRow:
    """Return the ticket with its customer, installation, attachments and events."""
    ticket = await session.scalar(_SELECT_TICKET_DETAILS.where(TicketRow.id == ticket_id))
    return check_ticket_access(user, ticket)


async def list_tickets(
    session: AsyncSession, user: Profile, customer_id: UUID, page_request: PageRequest
) -> Page[TicketSummary]:
    statement = select(TicketRow).where(
        TicketRow.customer_id == customer_id, match_customer_records(user, TicketRow.customer_id)
    )
    return await fetch_page(
        session,
        statement,
        page_request,
        item_schema=TicketSummary,
        sort_keys=(TicketRow.is_open, TicketRow.number),
    )
