from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from promyk.accounts.models import Profile, Role
from promyk.leads.access import check_lead_access, match_accessible_leads
from promyk.leads.models import LeadRow
from promyk.leads.schemas import Lead, LeadFilter, Salesperson
from promyk.pagination import Page, PagedSelect, PageRequest, fetch_page
from promyk.quotes.models import QuoteRow
from promyk.quotes.schemas.quote import QuoteStatus
from promyk.search import match_search
from promyk.tombstones.service import raise_missing_row

_QUOTE_COUNT = select(func.count()).where(QuoteRow.lead_id == LeadRow.id).scalar_subquery()
_SALES_NAME = select(Profile.full_name).where(Profile.id == LeadRow.sales_id).scalar_subquery()

# The count runs only for contact requests. PostgreSQL may plan NOT EXISTS as a scan of all quotes.
IS_AWAITING_CONTACT = and_(
    LeadRow.is_contact_request,
    _QUOTE_COUNT.where(QuoteRow.status != QuoteStatus.DRAFT) == 0,
).label("is_awaiting_contact")

_SELECT_LEADS: Select[Any] = select(
    Bundle(
        "lead",
        LeadRow.id,
        LeadRow.sales_id,
        LeadRow.is_contact_request,
        LeadRow.name,
        LeadRow.phone,
        LeadRow.email,
        LeadRow.city,
        LeadRow.notes,
        LeadRow.created_at,
        LeadRow.updated_at,
        _SALES_NAME.label("sales_name"),
        _QUOTE_COUNT.label("quote_count"),
        IS_AWAITING_CONTACT,
    )
)
_SELECT_LEAD = _SELECT_LEADS.where(LeadRow.id == bindparam("lead_id"))

_CONDITION_BY_FILTER: dict[LeadFilter, ColumnElement[bool]] = {
    LeadFilter.ALL: true(),
    LeadFilter.CONTACT_REQUESTS: LeadRow.is_contact_request.expression,
    LeadFilter.UNASSIGNED: LeadRow.sales_id.is_(None),
}


@cache
def _build_lead_list(role: Role, lead_filter: LeadFilter) -> PagedSelect[Lead]:
    return PagedSelect(
        _SELECT_LEADS.where(match_accessible_leads(role), _CONDITION_BY_FILTER[lead_filter]),
        item_schema=Lead,
        sort_keys=(LeadRow.created_at, LeadRow.id),
    )


async def list_leads(
    session: AsyncSession,
    user: Profile,
    lead_filter: LeadFilter,
    search: str,
    page_request: PageRequest,
) -> Page[Lead]:
    lead_list = _build_lead_list(user.role, lead_filter)
    if search:
        lead_list = lead_list.where(match_search(LeadRow.search_text, search))

    return await lead_list.fetch_page(session, page_request, user_id=user.id)


async def fetch_lead(session: AsyncSession, user: Profile, lead_id: UUID) -> Lead:
    lead = await session.scalar(_SELECT_LEAD, {"lead_id": lead_id})
    if lead is None:
        return await raise_missing_row(session, LeadRow, lead_id)

    check_lead_access(user, lead)
    return Lead.model_validate(lead)


async def list_salespeople(session: AsyncSession, page_request: PageRequest) -> Page[Salesperson]:
    return await fetch_page(
        session,
        select_active_salespeople(),
        page_request,
        item_schema=Salesperson,
        sort_keys=(Profile.full_name, Profile.id),
        descending=False,
    )


def select_active_salespeople() -> Select[Profile]:
    return select(Profile).where(Profile.role == Role.SALES, ~Profile.is_disabled)
