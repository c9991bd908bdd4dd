from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Language, Profile
from promyk.catalog.schemas.enums import QuoteType
from promyk.catalog.service import fetch_company
from promyk.leads.models import LeadRow
from promyk.leads.schemas import ContactRequestCreate
from promyk.notifications.mail import MailContent, queue_mail
from promyk.quotes.models import QuoteRow
from promyk.quotes.service import lock_quote
from promyk.rate_limits.limiter import RateLimit, RateLimiter
from promyk.schemas import format_phone

CONTACT_REQUESTS_PER_USER = RateLimit("contact_request_per_user", 10, timedelta(hours=1))

# The company's mailbox has no language setting, so its mail is Polish.
QUOTE_TYPE_NAMES = {
    QuoteType.HEAT_PUMP: "pompa ciepła",
    QuoteType.PV: "fotowoltaika",
    QuoteType.AC: "klimatyzacja",
    QuoteType.HEATING: "ogrzewanie i ciepła woda",
}


async def request_contact(
    session: AsyncSession,
    limiter: RateLimiter,
    customer: Profile,
    quote_id: UUID,
    body: ContactRequestCreate,
) -> None:
    """Create the quote's unassigned lead and mail the company, once: a replay changes nothing."""
    quote = await lock_quote(session, customer, quote_id, "edit")
    if quote.contact_requested_at is not None:
        return

    await limiter.count_attempt(CONTACT_REQUESTS_PER_USER, customer.id)
    lead = await add_contact_request(session, customer, quote, body)

    if company := await fetch_company(session):
        content = build_mail_content(lead, quote.type)
        queue_mail(
            session, content, recipient=company.email, language=Language.PL, profile_id=customer.id
        )


async def add_contact_request(
    session: AsyncSession, customer: Profile, quote: QuoteRow, body: ContactRequestCreate
) -> LeadRow:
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
    return lead


def build_mail_content(lead: LeadRow, quote_type: QuoteType) -> MailContent:
    details = {
        "Wycena": QUOTE_TYPE_NAMES[quote_type],
        "Telefon": format_phone(lead.phone),
        "E-mail": lead.email,
        "Miejscowość": lead.city,
        "Wiadomość": lead.notes,
    }
    return MailContent(
        subject=f"Prośba o kontakt: {lead.name}",
        paragraphs=[f"{label}: {value}" for label, value in details.items() if value],
        footnote="Przydziel handlowca w aplikacji Promyk, w zakładce Klienci.",
    )
