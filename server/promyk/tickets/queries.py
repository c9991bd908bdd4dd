from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, joinedload

from promyk.accounts.models import Profile
from promyk.customers.access import check_customer_record_access, match_customer_records
from promyk.errors import NotFoundError
from promyk.pagination import Page, PageRequest, fetch_page
from promyk.tickets.models import TicketRow
from promyk.tickets.schemas import TicketSummary

# One query: its rows are the events times the attachments, of which there are at most 5.
_SELECT_TICKET = (
    select(TicketRow)
    .options(
        joinedload(TicketRow.customer),
        joinedload(TicketRow.installation, innerjoin=True),
        joinedload(TicketRow.attachments),
        joinedload(TicketRow.events),
    )
    .where(TicketRow.id == bindparam("ticket_id"))
)
_SUMMARY_COLUMNS = [getattr(TicketRow, name) for name in TicketSummary.model_fields]
_SELECT_SUMMARIES: Select[Any] = select(Bundle("ticket", *_SUMMARY_COLUMNS, TicketRow.is_open))


def check_ticket_access(user: Profile, ticket: TicketRow | None) -> TicketRow:
    if ticket is None:
        raise NotFoundError("The ticket does not exist")

    check_customer_record_access(user, ticket.customer_id)
    return ticket


async def fetch_ticket(session: AsyncSession, user: Profile, ticket_id: UUID) -> TicketRow:
    """Return the ticket with its customer, installation, attachments and events."""
    tickets = await session.scalars(_SELECT_TICKET, {"ticket_id": ticket_id})
    return check_ticket_access(user, tickets.unique().one_or_none())


async def list_tickets(
    session: AsyncSession, user: Profile, customer_id: UUID, page_request: PageRequest
) -> Page[TicketSummary]:
    statement = _SELECT_SUMMARIES.where(
        TicketRow.customer_id == customer_id, match_customer_records(user, TicketRow.customer_id)
    )
    return await fetch_page(
        session,
        statement,
        page_request,
        item_schema=TicketSummary,
        sort_keys=(TicketRow.is_open, TicketRow.number),
    )
