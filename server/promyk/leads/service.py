from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.errors import InvalidInputError
from promyk.leads.access import check_lead_access
from promyk.leads.models import LeadRow
from promyk.leads.queries import select_active_salespeople
from promyk.leads.schemas import LeadCreate, LeadUpdate
from promyk.quotes.models import QuoteRow
from promyk.tombstones.service import add_tombstone, check_not_deleted, lock_existing_row, lock_row


async def create_lead(session: AsyncSession, salesperson: Profile, body: LeadCreate) -> None:
    """Store the lead, unless the request is a replay."""
    if stored_lead := await lock_row(session, LeadRow, body.id):
        check_lead_access(salesperson, stored_lead)
        return

    await check_not_deleted(session, LeadRow, body.id)
    session.add(LeadRow(**body.model_dump(), owner_id=salesperson.id, sales_id=salesperson.id))


async def update_lead(
    session: AsyncSession, user: Profile, lead_id: UUID, body: LeadUpdate
) -> None:
    lead = await _lock_lead(session, user, lead_id)
    for name, value in body:
        setattr(lead, name, value)


async def delete_lead(session: AsyncSession, user: Profile, lead_id: UUID) -> None:
    """Keep the lead's quotes, but end the salesperson's access to a customer's quote."""
    if lead := await lock_row(session, LeadRow, lead_id):
        check_lead_access(user, lead)
        await session.execute(
            update(QuoteRow)
            .where(QuoteRow.lead_id == lead.id, QuoteRow.contact_requested_at.is_not(None))
            .values(sales_id=None)
        )
        await session.delete(lead)
    await add_tombstone(session, LeadRow, lead_id)


async def assign_lead(session: AsyncSession, staff: Profile, lead_id: UUID, sales_id: UUID) -> None:
    """Hand the lead and its quotes over to a salesperson. A customer's quote stays their own."""
    lead = await _lock_lead(session, staff, lead_id)
    if await session.scalar(select_active_salespeople().where(Profile.id == sales_id)) is None:
        raise InvalidInputError(
            f"sales_id {sales_id} is not an active salesperson",
            fields={"sales_id": "Not an active salesperson"},
        )

    lead.sales_id = sales_id
    if not lead.is_contact_request:
        lead.owner_id = sales_id

    update_quotes = update(QuoteRow).where(QuoteRow.lead_id == lead.id)
    await session.execute(update_quotes.values(sales_id=sales_id))
    await session.execute(
        update_quotes.where(QuoteRow.contact_requested_at.is_(None)).values(owner_id=sales_id)
    )


async def _lock_lead(session: AsyncSession, user: Profile, lead_id: UUID) -> LeadRow:
    lead = await lock_existing_row(session, LeadRow, lead_id)

    check_lead_access(user, lead)
    return lead
