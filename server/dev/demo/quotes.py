"""Stores the quotes that dev/demo-quotes.ts prices against this database's catalog."""

import subprocess
from datetime import timedelta
from uuid import uuid4

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.settings import SERVER_DIRECTORY
from promyk.accounts.models import Profile, Role
from promyk.catalog.schemas.catalog import Catalog
from promyk.catalog.service import fetch_catalog
from promyk.clock import get_now
from promyk.leads.contact_requests import add_contact_request
from promyk.leads.models import LeadRow
from promyk.leads.schemas import ContactRequestCreate
from promyk.leads.service import assign_lead
from promyk.quotes.schemas.quote import QuoteCreate, QuoteStatus
from promyk.quotes.schemas.snapshot import QuoteSnapshot
from promyk.quotes.service import create_quote

INTERVAL_BETWEEN_QUOTES = timedelta(hours=9)


class DemoContactRequest(ContactRequestCreate):
    is_assigned: bool


class DemoQuote(BaseModel):
    snapshot: QuoteSnapshot
    lead_name: str | None = None
    status: QuoteStatus = QuoteStatus.DRAFT
    contact_request: DemoContactRequest | None = None


def price_demo_quotes(catalog: Catalog) -> list[DemoQuote]:
    output = subprocess.check_output(
        ["node", "--import", "tsx", "dev/demo-quotes.ts"],
        input=catalog.model_dump_json().encode(),
        cwd=SERVER_DIRECTORY.parent,
    )
    return TypeAdapter(list[DemoQuote]).validate_json(output)


async def load_quotes(session: AsyncSession, profiles: dict[Role, Profile]) -> None:
    lead_ids = {lead.name: lead.id for lead in await session.scalars(select(LeadRow))}

    for index, demo in enumerate(price_demo_quotes(await fetch_catalog(session))):
        lead_id = lead_ids[demo.lead_name] if demo.lead_name else None
        owner = profiles[Role.SALES if lead_id else Role.CUSTOMER]
        body = QuoteCreate(id=uuid4(), lead_id=lead_id, status=demo.status, snapshot=demo.snapshot)

        quote = await create_quote(session, owner, body)
        quote.created_at = get_now() - index * INTERVAL_BETWEEN_QUOTES

        if demo.contact_request:
            lead = await add_contact_request(session, owner, quote, demo.contact_request)
            lead.created_at = get_now() - timedelta(hours=index)

            if demo.contact_request.is_assigned:
                await assign_lead(session, profiles[Role.STAFF], lead.id, profiles[Role.SALES].id)
