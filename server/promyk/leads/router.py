from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from promyk.accounts.dependencies import (
    CurrentCustomer,
    CurrentSalesperson,
    CurrentStaff,
    require_role,
)
from promyk.accounts.models import Profile, Role
from promyk.database import DatabaseSession
from promyk.leads import contact_requests, queries, service
from promyk.leads.schemas import (
    ContactRequestCreate,
    Lead,
    LeadAssignment,
    LeadCreate,
    LeadFilter,
    LeadUpdate,
    Salesperson,
)
from promyk.pagination import Page, Pagination
from promyk.quotes.queries import fetch_quote
from promyk.quotes.schemas.quote import Quote
from promyk.rate_limits.limiter import Limiter
from promyk.search import SearchQuery

router = APIRouter(tags=["leads"])

CurrentEmployee = Annotated[Profile, Depends(require_role(Role.SALES, Role.STAFF))]


@router.post("/leads", status_code=201)
async def create_lead(body: LeadCreate, session: DatabaseSession, user: CurrentSalesperson) -> Lead:
    """A replay returns the stored lead, or 410 if the lead has been deleted."""
    await service.create_lead(session, user, body)
    return await queries.fetch_lead(session, user, body.id)


@router.get("/leads")
async def list_leads(
    session: DatabaseSession,
    user: CurrentEmployee,
    page: Pagination,
    search: SearchQuery = "",
    lead_filter: Annotated[LeadFilter, Query(alias="filter")] = LeadFilter.ALL,
) -> Page[Lead]:
    """Newest first: a salesperson's own leads, or everyone's for staff."""
    return await queries.list_leads(session, user, lead_filter, search, page)


@router.get("/leads/{lead_id}")
async def get_lead(lead_id: UUID, session: DatabaseSession, user: CurrentEmployee) -> Lead:
    return await queries.fetch_lead(session, user, lead_id)


@router.put("/leads/{lead_id}")
async def update_lead(
    lead_id: UUID, body: LeadUpdate, session: DatabaseSession, user: CurrentEmployee
) -> Lead:
    await service.update_lead(session, user, lead_id, body)
    return await queries.fetch_lead(session, user, lead_id)


@router.delete("/leads/{lead_id}", status_code=204)
async def delete_lead(lead_id: UUID, session: DatabaseSession, user: CurrentEmployee) -> None:
    await service.delete_lead(session, user, lead_id)


@router.post("/quotes/{quote_id}/contact-request")
async def request_contact(
    quote_id: UUID,
    body: ContactRequestCreate,
    session: DatabaseSession,
    limiter: Limiter,
    user: CurrentCustomer,
) -> Quote:
    await contact_requests.request_contact(session, limiter, user, quote_id, body)
    return await fetch_quote(session, user, quote_id)


@router.put("/staff/leads/{lead_id}/assignment")
async def assign_lead(
    lead_id: UUID, body: LeadAssignment, session: DatabaseSession, user: CurrentStaff
) -> Lead:
    await service.assign_lead(session, user, lead_id, body.sales_id)
    return await queries.fetch_lead(session, user, lead_id)


@router.get("/staff/salespeople")
async def list_salespeople(
    session: DatabaseSession, _user: CurrentStaff, page: Pagination
) -> Page[Salesperson]:
    return await queries.list_salespeople(session, page)
