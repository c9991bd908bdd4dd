from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, joinedload

from promyk.accounts.models import Profile
from promyk.customers.access import can_access_customer_record, check_customer_record_access
from promyk.errors import NotFoundError
from promyk.pagination import Page, PagedSelect, PageRequest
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
_TICKET_LIST = PagedSelect(
    _SELECT_SUMMARIES.where(TicketRow.customer_id == bindparam("customer_id")),
    item_schema=TicketSummary,
    sort_keys=(TicketRow.is_open, TicketRow.number),
)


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
    if not can_access_customer_record(user, customer_id):
        return Page(items=[], next_cursor=None)

    return await _TICKET_LIST.fetch_page(session, page_request, customer_id=customer_id)
