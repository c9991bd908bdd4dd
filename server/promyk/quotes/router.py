from uuid import UUID

from fastapi import APIRouter

from promyk.accounts.dependencies import CurrentSalesperson, CurrentUser
from promyk.database import DatabaseSession
from promyk.pagination import Page, Pagination
from promyk.quotes import queries, service
from promyk.quotes.schemas.quote import (
    Quote,
    QuoteCreate,
    QuoteStatusUpdate,
    QuoteSummary,
    QuoteUpdate,
    SalesSummary,
)

router = APIRouter(tags=["quotes"])


@router.post("/quotes", status_code=201)
async def create_quote(body: QuoteCreate, session: DatabaseSession, user: CurrentUser) -> Quote:
    """A replay returns the stored quote, or 410 if the quote has been deleted."""
    await service.create_quote(session, user, body)
    return await queries.fetch_quote(session, user, body.id)


@router.get("/quotes")
async def list_quotes(
    session: DatabaseSession, user: CurrentUser, page: Pagination, lead_id: UUID | None = None
) -> Page[QuoteSummary]:
    """Newest first. A salesperson's list includes the quotes of assigned contact requests."""
    return await queries.list_quotes(session, user, lead_id, page)


@router.get("/quotes/{quote_id}")
async def get_quote(quote_id: UUID, session: DatabaseSession, user: CurrentUser) -> Quote:
    return await queries.fetch_quote(session, user, quote_id)


@router.put("/quotes/{quote_id}")
async def update_quote(
    quote_id: UUID, body: QuoteUpdate, session: DatabaseSession, user: CurrentUser
) -> Quote:
    """A customer's change to a quote that has left draft gives 409 quote_locked."""
    await service.update_quote(session, user, quote_id, body)
    return await queries.fetch_quote(session, user, quote_id)


@router.put("/quotes/{quote_id}/status")
async def set_quote_status(
    quote_id: UUID, body: QuoteStatusUpdate, session: DatabaseSession, user: CurrentUser
) -> Quote:
    await service.set_quote_status(session, user, quote_id, body.status)
    return await queries.fetch_quote(session, user, quote_id)


@router.delete("/quotes/{quote_id}", status_code=204)
async def delete_quote(quote_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    """A customer's deletion of a quote that has left draft gives 409 quote_locked."""
    await service.delete_quote(session, user, quote_id)


@router.get("/sales/summary")
async def get_sales_summary(session: DatabaseSession, user: CurrentSalesperson) -> SalesSummary:
    return await queries.fetch_sales_summary(session, user)
