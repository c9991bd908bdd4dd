"""What users read in ticket mails and notifications."""

from dataclasses import dataclass

from promyk.accounts.models import Language
from promyk.tickets.models import TicketCategory, TicketStatus


@dataclass(frozen=True)
class TicketTexts:
    title: str
    statuses: dict[TicketStatus, str]
    visit: str
    technician: str
    note: str
    new_message: str
    footnote: str


TICKET_TEXTS = {
    Language.PL: TicketTexts(
        title="Zgłoszenie {number}",
        statuses={
            TicketStatus.NEW: "Przyjęliśmy Twoje zgłoszenie",
            TicketStatus.ASSIGNED: "Zajmujemy się Twoim zgłoszeniem",
            TicketStatus.SCHEDULED: "Wizyta serwisanta jest zaplanowana",
            TicketStatus.IN_PROGRESS: "Naprawa jest w toku",
            TicketStatus.RESOLVED: "Problem został rozwiązany",
            TicketStatus.CLOSED: "Zgłoszenie zostało zamknięte",
        },
        visit="Termin: {time:%d.%m.%Y}, godz. {time:%H:%M}.",
        technician="Serwisant: {name}",
        note="Wiadomość od serwisu: {note}",
        new_message="Masz nową wiadomość od serwisu.",
        footnote="Szczegóły znajdziesz w aplikacji Promyk, w zakładce Serwis. "
        "Te wiadomości możesz wyłączyć w swoim profilu.",
    ),
    Language.EN: TicketTexts(
        title="Request {number}",
        statuses={
            TicketStatus.NEW: "We have received your request",
            TicketStatus.ASSIGNED: "We are looking into your request",
            TicketStatus.SCHEDULED: "Your technician is booked",
            TicketStatus.IN_PROGRESS: "The repair is under way",
            TicketStatus.RESOLVED: "The problem has been resolved",
            TicketStatus.CLOSED: "The request has been closed",
        },
        visit="Visit: {time.day} {time:%B %Y} at {time:%H:%M}.",
        technician="Technician: {name}",
        note="From the service team: {note}",
        new_message="You have a new message from the service team.",
        footnote="The details are in the Service tab of the Promyk app. "
        "You can turn these messages off in your profile.",
    ),
}

# Mail to the company's service address is in Polish.
URGENT_CATEGORY_NAMES = {TicketCategory.NO_HEAT: "brak ogrzewania", TicketCategory.LEAK: "wyciek"}
