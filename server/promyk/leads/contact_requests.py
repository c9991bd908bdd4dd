from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.leads.models import LeadRow
from promyk.leads.schemas import ContactRequestCreate
from promyk.quotes.models import QuoteRow
from promyk.quotes.service import lock_quote


async def request_contact(
    session: AsyncSession, customer: Profile, quote_id: UUID, body: ContactRequestCreate
) -> QuoteRow:
    """Create the quote's unassigned lead, once: a replay changes nothing."""
    quote = await lock_quote(session, customer, quote_id, "edit")
    if quote.contact_requested_at is not None:
        return quote

    lead = LeadRow(
        owner_id=customer.id,
        is_contact_request=True,
        name=customer.full_name,
        phone=customer.phone,
        email=customer.email,
        city=body.city,
        notes=body.notes,
    )
    session.add(lead)
    await session.flush()

    quote.lead_id = lead.id
    quote.contact_requested_at = lead.created_at
    return quote
