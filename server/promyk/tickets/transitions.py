"""Which status changes each role may make."""

from datetime import date, datetime, timedelta

from promyk.accounts.models import Role
from promyk.clock import BUSINESS_TIME_ZONE, get_business_date
from promyk.errors import ConflictError, ErrorCode, ForbiddenError
from promyk.tickets.models import TicketRow, TicketStatus

REOPEN_PERIOD = timedelta(days=14)
STATUS_ORDER = list(TicketStatus)
CUSTOMER_TARGET_STATUSES = {TicketStatus.CLOSED, TicketStatus.ASSIGNED}


def get_last_reopen_date(status: TicketStatus, resolved_at: datetime | None) -> date | None:
    if status is not TicketStatus.RESOLVED or resolved_at is None:
        return None
    return resolved_at.astimezone(BUSINESS_TIME_ZONE).date() + REOPEN_PERIOD


def check_staff_transition(ticket: TicketRow, target: TicketStatus) -> None:
    is_forward = STATUS_ORDER.index(target) > STATUS_ORDER.index(ticket.status)
    is_rescheduling = ticket.status is target is TicketStatus.SCHEDULED
    if not (is_forward or is_rescheduling):
        raise ConflictError(
            f"status cannot change from {ticket.status} to {target}",
            code=ErrorCode.INVALID_TRANSITION,
        )


def check_customer_transition(ticket: TicketRow, target: TicketStatus) -> None:
    last_reopen_date = get_last_reopen_date(ticket.status, ticket.resolved_at)
    if last_reopen_date is None or target not in CUSTOMER_TARGET_STATUSES:
        raise ForbiddenError(f"A customer cannot change status from {ticket.status} to {target}")

    if target is TicketStatus.ASSIGNED and get_business_date() > last_reopen_date:
        raise ConflictError(
            f"The ticket could be reopened until {last_reopen_date}",
            code=ErrorCode.REOPEN_PERIOD_ENDED,
        )


def check_transition(
    ticket: TicketRow, role: Role, expected_status: TicketStatus, target: TicketStatus
) -> None:
    if ticket.status is not expected_status:
        raise ConflictError(
            f"status is {ticket.status}, not expected_status {expected_status}",
            code=ErrorCode.STALE_STATUS,
        )

    if role is Role.STAFF:
        check_staff_transition(ticket, target)
    else:
        check_customer_transition(ticket, target)
