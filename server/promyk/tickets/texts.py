"""What users read in ticket mails and notifications."""

from dataclasses import dataclass

from promyk.accounts.models import Language
from promyk.tickets.models import TicketCategory, TicketStatus


@dataclass(frozen=True)
class TicketTexts:
    title: str
    statuses: dict[TicketStatus, str]
    rescheduled: str
    next_steps: dict[TicketStatus, str]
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
        rescheduled="Zmieniliśmy termin wizyty",
        next_steps={
            TicketStatus.NEW: "Damy znać, kto się nim zajmie.",
            TicketStatus.ASSIGNED: "Odezwiemy się w sprawie dalszych kroków.",
            TicketStatus.SCHEDULED: "Jeśli termin Ci nie pasuje, napisz do nas w aplikacji.",
            TicketStatus.IN_PROGRESS: "Damy znać, gdy skończymy.",
            TicketStatus.RESOLVED: "Jeśli problem wróci, możesz wznowić zgłoszenie przez 14 dni.",
            TicketStatus.CLOSED: "Jeśli problem wróci, zgłoś go ponownie.",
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
        rescheduled="We have rescheduled your visit",
        next_steps={
            TicketStatus.NEW: "We will let you know who is taking it on.",
            TicketStatus.ASSIGNED: "We will be in touch about the next step.",
            TicketStatus.SCHEDULED: "If the time does not suit you, write to us in the app.",
            TicketStatus.IN_PROGRESS: "We will tell you when it is done.",
            TicketStatus.RESOLVED: "If it returns, you can reopen the request within 14 days.",
            TicketStatus.CLOSED: "If the problem returns, report it again.",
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
