"""A user's own data, read through the API's own queries so that their access rules apply."""

from collections.abc import Awaitable, Callable
from functools import partial

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.accounts.schemas import OwnProfile
from promyk.clock import get_now
from promyk.installations.service import list_installations
from promyk.leads.models import LeadRow
from promyk.leads.queries import fetch_lead
from promyk.pagination import MAX_PAGE_SIZE, ItemT, Page, PageRequest
from promyk.privacy.schemas import DataExport
from promyk.quotes.models import QuoteRow
from promyk.quotes.queries import fetch_quote
from promyk.referrals.queries import list_own_referrals
from promyk.rewards.queries import list_own_redemptions, list_points_entries
from promyk.tickets.queries import fetch_ticket, list_tickets
from promyk.tickets.schemas import Ticket


async def export_user_data(session: AsyncSession, user: Profile) -> DataExport:
    quote_ids = await session.scalars(
        select(QuoteRow.id).where(QuoteRow.owner_id == user.id).order_by(QuoteRow.created_at)
    )
    lead_ids = await session.scalars(
        select(LeadRow.id)
        .where(LeadRow.owner_id == user.id, LeadRow.sales_id == user.id)
        .order_by(LeadRow.created_at)
    )
    tickets = await _fetch_all_pages(partial(list_tickets, session, user, user.id))

    return DataExport(
        exported_at=get_now(),
        profile=OwnProfile.model_validate(user),
        quotes=[await fetch_quote(session, user, quote_id) for quote_id in quote_ids],
        leads=[await fetch_lead(session, user, lead_id) for lead_id in lead_ids],
        installations=await _fetch_all_pages(partial(list_installations, session, user, user.id)),
        tickets=[
            Ticket.model_validate(await fetch_ticket(session, user, ticket.id))
            for ticket in tickets
        ],
        referrals=await _fetch_all_pages(partial(list_own_referrals, session, user)),
        redemptions=await _fetch_all_pages(partial(list_own_redemptions, session, user)),
        points_history=await _fetch_all_pages(partial(list_points_entries, session, user)),
    )


async def _fetch_all_pages(
    fetch_page: Callable[[PageRequest], Awaitable[Page[ItemT]]],
) -> list[ItemT]:
    page = await fetch_page(PageRequest(None, MAX_PAGE_SIZE))
    items = page.items
    while page.next_cursor is not None:
        page = await fetch_page(PageRequest(page.next_cursor, MAX_PAGE_SIZE))
        items.extend(page.items)
    return items
