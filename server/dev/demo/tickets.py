"""Backdated tickets with their threads. Rows are inserted directly, so nobody is notified."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel

from dev.demo.installations import DemoFiles
from dev.demo.working_hours import get_working_time
from promyk.accounts.models import Profile
from promyk.clock import get_now
from promyk.installations.models import InstallationRow
from promyk.media.models import MediaPurpose
from promyk.tickets.models import (
    TicketAttachmentRow,
    TicketCategory,
    TicketEventKind,
    TicketEventRow,
    TicketRow,
    TicketStatus,
)

TICKETS_PATH = Path(__file__).parent / "tickets.toml"


class DemoEvent(BaseModel):
    hours_ago: float
    status: TicketStatus | None = None
    body: str = ""
    is_from_customer: bool = False


class DemoTicket(BaseModel):
    customer: int
    category: TicketCategory
    description: str
    hours_ago: float
    photos: list[str] = []
    technician_name: str | None = None
    visit_in_hours: int | None = None
    events: list[DemoEvent] = []

    def get_event_time(self, hours_ago: float) -> datetime:
        """A report that staff have not handled yet can arrive outside working hours."""
        age = timedelta(hours=hours_ago)
        return get_working_time(-age) if self.events else get_now() - age

    def get_report_time(self) -> datetime:
        return self.get_event_time(self.hours_ago)


def append_event(ticket: TicketRow, demo: DemoEvent, author: Profile, created_at: datetime) -> None:
    event = TicketEventRow(
        id=uuid4(),
        author_id=author.id,
        author_role=author.role,
        kind=TicketEventKind.STATUS if demo.status else TicketEventKind.MESSAGE,
        status=demo.status,
        body=demo.body,
        scheduled_at=ticket.scheduled_at if demo.status is TicketStatus.SCHEDULED else None,
        created_at=created_at,
    )
    ticket.events.append(event)

    ticket.status = demo.status or ticket.status
    ticket.updated_at = event.created_at
    ticket.has_customer_reply = demo.is_from_customer and demo.status is None
    if demo.body:
        ticket.last_message_id = event.id
    if demo.is_from_customer:
        ticket.customer_activity_at = event.created_at
    if demo.status is TicketStatus.RESOLVED:
        ticket.resolved_at = event.created_at


async def add_ticket(files: DemoFiles, demo: DemoTicket, installation: InstallationRow) -> None:
    customer = await files.session.get_one(Profile, installation.customer_id)
    photos = [
        await files.attach_demo_file(name, MediaPurpose.TICKET_ATTACHMENT, name, customer)
        for name in demo.photos
    ]
    ticket = TicketRow(
        installation_id=installation.id,
        customer_id=customer.id,
        category=demo.category,
        description=demo.description,
        technician_name=demo.technician_name,
        created_at=demo.get_report_time(),
        attachments=[TicketAttachmentRow(file=photo) for photo in photos],
    )
    if demo.visit_in_hours is not None:
        visit_time = get_working_time(timedelta(hours=demo.visit_in_hours))
        ticket.scheduled_at = visit_time.replace(minute=0, second=0, microsecond=0)

    report = DemoEvent(hours_ago=demo.hours_ago, status=TicketStatus.NEW, is_from_customer=True)
    for event in [report, *demo.events]:
        author = customer if event.is_from_customer else files.staff
        append_event(ticket, event, author, demo.get_event_time(event.hours_ago))

    files.session.add(ticket)
    await files.session.flush()


async def load_tickets(files: DemoFiles, installations: list[InstallationRow]) -> None:
    entries = tomllib.loads(TICKETS_PATH.read_text(encoding="utf-8"))["tickets"]
    for demo in sorted(map(DemoTicket.model_validate, entries), key=DemoTicket.get_report_time):
        await add_ticket(files, demo, installations[demo.customer])
