"""The staff queue. Each filter has an index in queue order, so a page reads only its own rows."""

import re
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
    Label,
    Select,
    exists,
    false,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from promyk.accounts.models import Profile, Role
from promyk.installations.models import InstallationRow
from promyk.pagination import Page, PageRequest, fetch_page
from promyk.search import match_search
from promyk.tickets.models import (
    TicketCategory,
    TicketEventKind,
    TicketEventRow,
    TicketRow,
    TicketStatus,
)
from promyk.tickets.schemas import QueueCounts, QueueTicket, QueueView

PREVIEW_LENGTH = 140
# Counting stops here, so that its cost does not grow with the table.
MAX_QUEUE_COUNT = 1000
TICKET_NUMBER = re.compile(r"#?([0-9]{4,8})")

_SORT_KEYS = (TicketRow.is_urgent, TicketRow.customer_activity_at, TicketRow.number)

_CONDITION_BY_VIEW: dict[QueueView, ColumnElement[bool]] = {
    QueueView.OPEN: TicketRow.is_open.expression,
    QueueView.CUSTOMER_REPLIED: TicketRow.has_customer_reply.expression,
    QueueView.ALL: true(),
    **{QueueView(status): TicketRow.status == status for status in TicketStatus},
}

# Subqueries, unlike joins, run for the rows of the page only, whichever plan finds them.
_CUSTOMER_NAME = select(Profile.full_name).where(Profile.id == TicketRow.customer_id)
_CITY = select(InstallationRow.city).where(InstallationRow.id == TicketRow.installation_id)
_IS_LAST_MESSAGE = TicketEventRow.id == TicketRow.last_message_id
_LAST_MESSAGE = select(TicketEventRow.body).where(_IS_LAST_MESSAGE).scalar_subquery()
_IS_FROM_STAFF = select(TicketEventRow.author_role == Role.STAFF).where(_IS_LAST_MESSAGE)
_LAST_EVENT_KIND = (
    select(TicketEventRow.kind)
    .where(TicketEventRow.ticket_id == TicketRow.id)
    .order_by(TicketEventRow.created_at.desc())
    .limit(1)
    .scalar_subquery()
)
# The only status change that counts as a customer's reply is a reopening.
_IS_REOPENED = TicketRow.has_customer_reply & _LAST_EVENT_KIND.is_not_distinct_from(
    TicketEventKind.STATUS
)

_SELECT_QUEUE: Select[Any] = select(
    Bundle(
        "ticket",
        *_SORT_KEYS,
        TicketRow.id,
        TicketRow.category,
        TicketRow.status,
        TicketRow.scheduled_at,
        TicketRow.has_customer_reply,
        _IS_REOPENED.label("is_reopened"),
        _CUSTOMER_NAME.label("customer_name"),
        _CITY.label("city"),
        func.left(func.coalesce(_LAST_MESSAGE, TicketRow.description), PREVIEW_LENGTH).label(
            "preview"
        ),
        func.coalesce(_IS_FROM_STAFF.scalar_subquery(), false()).label("is_preview_from_staff"),
    )
)


def build_filters(view: QueueView, category: TicketCategory | None) -> list[ColumnElement[bool]]:
    return [_CONDITION_BY_VIEW[view], TicketRow.category == category if category else true()]


async def build_search_filter(session: AsyncSession, search: str) -> ColumnElement[bool]:
    """A ticket's number finds that ticket alone, not every phone that contains those digits."""
    if number := TICKET_NUMBER.fullmatch(search):
        has_number = TicketRow.number == int(number[1])
        if await session.scalar(select(exists().where(has_number))):
            return has_number
    return match_search(TicketRow.search_text, search)


async def list_queue(
    session: AsyncSession,
    view: QueueView,
    category: TicketCategory | None,
    search: str,
    page_request: PageRequest,
) -> Page[QueueTicket]:
    statement = _SELECT_QUEUE.where(
        *build_filters(view, category), await build_search_filter(session, search)
    )
    return await fetch_page(
        session, statement, page_request, item_schema=QueueTicket, sort_keys=_SORT_KEYS
    )


def build_count(name: str, *filters: ColumnElement[bool]) -> Label[int]:
    # The ordering makes the planner read the filter's index and not scan the table.
    rows = select(literal(1)).select_from(TicketRow).where(*filters).order_by(*_SORT_KEYS)
    return select(func.count()).select_from(rows.limit(MAX_QUEUE_COUNT).subquery()).label(name)


@cache
def select_counts(view: QueueView, category: TicketCategory | None) -> Executable:
    return select(
        build_count("urgent", TicketRow.is_urgent.expression),
        *(build_count(other, *build_filters(other, category)) for other in QueueView),
        *(build_count(other, *build_filters(view, other)) for other in TicketCategory),
    )


async def count_queue(
    session: AsyncSession, view: QueueView, category: TicketCategory | None
) -> QueueCounts:
    counts = (await session.execute(select_counts(view, category))).mappings().one()
    return QueueCounts(
        count_limit=MAX_QUEUE_COUNT,
        urgent=counts["urgent"],
        by_view={name: counts[name] for name in QueueView},
        by_category={name: counts[name] for name in TicketCategory},
    )
