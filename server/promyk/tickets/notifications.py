"""Mail and push about a ticket. A lock screen is public, so a push quotes no message."""

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Language, Profile
from promyk.catalog.service import fetch_company
from promyk.clock import BUSINESS_TIME_ZONE
from promyk.customers.access import can_access_customer_record
from promyk.notifications.mail import MailContent, queue_mail, queue_mail_to_profile
from promyk.push.service import PushContent, queue_push
from promyk.schemas import format_phone
from promyk.tickets.models import TicketRow, TicketStatus
from promyk.tickets.texts import TICKET_TEXTS, URGENT_CATEGORY_NAMES, TicketTexts


def get_recipient(ticket: TicketRow) -> Profile | None:
    customer = ticket.customer
    if customer is None or customer.is_disabled:
        return None
    return customer


def describe_visit(ticket: TicketRow, texts: TicketTexts) -> str | None:
    if ticket.status is not TicketStatus.SCHEDULED or ticket.scheduled_at is None:
        return None
    return texts.visit.format(time=ticket.scheduled_at.astimezone(BUSINESS_TIME_ZONE))


def build_status_mail(
    ticket: TicketRow, texts: TicketTexts, headline: str, note: str
) -> MailContent:
    """The subject is also the mail's heading, so the paragraphs do not repeat `headline`."""
    paragraphs = []
    if visit := describe_visit(ticket, texts):
        paragraphs.append(visit)
    if ticket.status is TicketStatus.SCHEDULED and ticket.technician_name:
        paragraphs.append(texts.technician.format(name=ticket.technician_name))
    if note:
        paragraphs.append(texts.note.format(note=note))

    return MailContent(
        subject=f"{texts.title.format(number=ticket.number)}: {headline}",
        paragraphs=[*paragraphs, texts.next_steps[ticket.status]],
        footnote=texts.footnote,
    )


async def queue_ticket_push(
    session: AsyncSession, customer: Profile, ticket: TicketRow, event: str, message: str
) -> None:
    if can_access_customer_record(customer, ticket.customer_id):
        title = TICKET_TEXTS[customer.language].title.format(number=ticket.number)
        data = {"event": event, "ticket_id": str(ticket.id), "status": ticket.status}
        await queue_push(session, customer, PushContent(title, message, data))


async def notify_of_status(
    session: AsyncSession, ticket: TicketRow, *, note: str, is_rescheduled: bool = False
) -> None:
    customer = get_recipient(ticket)
    if customer is None:
        return

    texts = TICKET_TEXTS[customer.language]
    headline = texts.rescheduled if is_rescheduled else texts.statuses[ticket.status]
    visit = describe_visit(ticket, texts)
    message = f"{headline}. {visit}" if visit else f"{headline}."

    await queue_ticket_push(session, customer, ticket, "ticket.status", message)
    if customer.email_notifications_enabled:
        queue_mail_to_profile(session, customer, build_status_mail(ticket, texts, headline, note))


async def notify_of_message(session: AsyncSession, ticket: TicketRow) -> None:
    if customer := get_recipient(ticket):
        message = TICKET_TEXTS[customer.language].new_message
        await queue_ticket_push(session, customer, ticket, "ticket.message", message)


async def queue_urgent_mail(session: AsyncSession, ticket: TicketRow) -> None:
    company = await fetch_company(session)
    customer = ticket.customer
    if company is None or customer is None:
        return

    content = MailContent(
        subject=f"Pilne zgłoszenie {ticket.number}: {URGENT_CATEGORY_NAMES[ticket.category]}",
        paragraphs=[
            f"Klient: {customer.full_name}",
            f"Telefon: {format_phone(customer.phone)}",
            f"Adres: {ticket.installation.address}, {ticket.installation.city}",
            f"Opis: {ticket.description}",
        ],
        footnote="Obsłuż zgłoszenie w aplikacji Promyk, w zakładce Zgłoszenia.",
    )
    queue_mail(
        session,
        content,
        recipient=company.service_email,
        language=Language.PL,
        profile_id=customer.id,
    )
