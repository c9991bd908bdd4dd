from uuid import UUID

from fastapi import APIRouter

from promyk.accounts.dependencies import CurrentStaff
from promyk.accounts.schemas import PersonalDetails
from promyk.customers import service
from promyk.customers.schemas import Customer
from promyk.database import DatabaseSession
from promyk.pagination import Page, Pagination
from promyk.quotes.schemas.quote import QuoteSummary
from promyk.search import SearchQuery
from promyk.settings import AppSettings

router = APIRouter(prefix="/staff/customers", tags=["customers"])


@router.get("")
async def list_customers(
    session: DatabaseSession, _user: CurrentStaff, page: Pagination, search: SearchQuery = ""
) -> Page[Customer]:
    """Newest first. `search` matches the name, the phone and the email address."""
    return await service.list_customers(session, search, page)


@router.post("", status_code=201)
async def create_customer(
    body: PersonalDetails, session: DatabaseSession, _user: CurrentStaff, settings: AppSettings
) -> Customer:
    """Create an account and mail its owner a link that signs them in."""
    return await service.create_customer(session, settings, body)


@router.get("/{customer_id}")
async def get_customer(
    customer_id: UUID, session: DatabaseSession, _user: CurrentStaff
) -> Customer:
    return await service.fetch_customer(session, customer_id)


@router.get("/{customer_id}/quotes")
async def list_customer_quotes(
    customer_id: UUID, session: DatabaseSession, _user: CurrentStaff, page: Pagination
) -> Page[QuoteSummary]:
    """The quotes that the customer saved, from which an installation can be prefilled."""
    return await service.list_customer_quotes(session, customer_id, page)
