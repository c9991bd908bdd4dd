from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from promyk.accounts.links import queue_link_mail
from promyk.accounts.models import LinkPurpose, Profile, Role
from promyk.accounts.schemas import PersonalDetails
from promyk.accounts.service import create_profile
from promyk.customers.schemas import Customer
from promyk.errors import NotFoundError
from promyk.installations.models import InstallationRow
from promyk.pagination import Page, PageRequest, fetch_page
from promyk.quotes.queries import list_quotes
from promyk.quotes.schemas.quote import QuoteSummary
from promyk.search import match_search
from promyk.settings import Settings

_IS_OWN_INSTALLATION = InstallationRow.customer_id == Profile.id
_INSTALLATION_COUNT = select(func.count()).where(_IS_OWN_INSTALLATION).scalar_subquery()
_LATEST_CITY = (
    select(InstallationRow.city)
    .where(_IS_OWN_INSTALLATION)
    .order_by(InstallationRow.installed_on.desc())
    .limit(1)
    .scalar_subquery()
)

_SELECT_CUSTOMERS: Select[Any] = select(
    Bundle(
        "customer",
        Profile.id,
        Profile.full_name,
        Profile.phone,
        Profile.email,
        Profile.created_at,
        Profile.email_verified_at.is_not(None).label("is_email_verified"),
        _INSTALLATION_COUNT.label("installation_count"),
        _LATEST_CITY.label("city"),
    )
).where(Profile.role == Role.CUSTOMER, ~Profile.is_disabled)


async def list_customers(
    session: AsyncSession, search: str, page_request: PageRequest
) -> Page[Customer]:
    return await fetch_page(
        session,
        _SELECT_CUSTOMERS.where(match_search(Profile.search_text, search)),
        page_request,
        item_schema=Customer,
        sort_keys=(Profile.created_at, Profile.id),
    )


async def fetch_customer(session: AsyncSession, customer_id: UUID) -> Customer:
    customer = await session.scalar(_SELECT_CUSTOMERS.where(Profile.id == customer_id))
    if customer is None:
        raise NotFoundError(f"Customer {customer_id} does not exist")
    return Customer.model_validate(customer)


async def create_customer(
    session: AsyncSession, settings: Settings, details: PersonalDetails
) -> Customer:
    """The account has no password. Its owner signs in by the mailed link, or by a magic link."""
    profile = await create_profile(session, details, Role.CUSTOMER)
    queue_link_mail(session, settings, profile, LinkPurpose.VERIFY_EMAIL)
    return await fetch_customer(session, profile.id)


async def list_customer_quotes(
    session: AsyncSession, customer_id: UUID, page_request: PageRequest
) -> Page[QuoteSummary]:
    await fetch_customer(session, customer_id)
    profile = await session.get_one(Profile, customer_id)
    return await list_quotes(session, profile, None, page_request)
