from datetime import datetime, time
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from promyk.accounts.models import Profile, Role
from promyk.clock import BUSINESS_TIME_ZONE, get_business_date
from promyk.leads.access import check_lead_access
from promyk.leads.models import LeadRow
from promyk.pagination import Page, PagedSelect, PageRequest
from promyk.quotes.access import check_quote_access, match_readable_quotes
from promyk.quotes.models import QuoteRow, SalesTotals
from promyk.quotes.schemas.quote import Quote, QuoteSummary, SalesSummary
from promyk.quotes.snapshots import read_snapshot_fields
from promyk.tombstones.service import raise_missing_row

_EMPTY_SUMMARY = SalesSummary(
    sent_gross_pln=0, sent_count=0, draft_count=0, accepted_this_month_count=0
)

_BASE_COLUMNS = (
    QuoteRow.id,
    QuoteRow.owner_id,
    QuoteRow.lead_id,
    QuoteRow.status,
    QuoteRow.contact_requested_at,
    QuoteRow.created_at,
    QuoteRow.updated_at,
)


def _select_summaries(lead_name: ColumnElement[Any], lead_city: ColumnElement[Any]) -> Select[Any]:
    return select(
        Bundle(
            "summary",
            *_BASE_COLUMNS,
            QuoteRow.type,
            QuoteRow.size_w,
            QuoteRow.net_pln,
            QuoteRow.individual_design_reason.is_not(None).label("needs_individual_design"),
            lead_name.label("lead_name"),
            lead_city.label("lead_city"),
        )
    )


# A lead is the company's record, which a salesperson can rewrite, so customers never see it.
_SELECT_WITHOUT_LEAD = _select_summaries(null(), null())
_SELECT_WITH_LEAD = _select_summaries(
    LeadRow.name.expression, LeadRow.city.expression
).outerjoin_from(QuoteRow, LeadRow)
_SELECT_QUOTE = (
    select(QuoteRow, LeadRow)
    .outerjoin_from(QuoteRow, LeadRow)
    .where(QuoteRow.id == bindparam("quote_id"))
)


@cache
def _build_quote_list(role: Role) -> PagedSelect[QuoteSummary]:
    statement = _SELECT_WITHOUT_LEAD if role is Role.CUSTOMER else _SELECT_WITH_LEAD
    return PagedSelect(
        statement.where(match_readable_quotes(role)),
        item_schema=QuoteSummary,
        sort_keys=(QuoteRow.created_at, QuoteRow.id),
    )


async def list_quotes(
    session: AsyncSession, user: Profile, lead_id: UUID | None, page_request: PageRequest
) -> Page[QuoteSummary]:
    quote_list = _build_quote_list(user.role)

    if lead_id is not None:
        # A lead that is still in the app's outbox is unknown here and has no quotes.
        if lead := await session.get(LeadRow, lead_id):
            check_lead_access(user, lead)
        quote_list = quote_list.where(QuoteRow.lead_id == lead_id)

    return await quote_list.fetch_page(session, page_request, user_id=user.id)


async def fetch_quote(session: AsyncSession, user: Profile, quote_id: UUID) -> Quote:
    row = (await session.execute(_SELECT_QUOTE, {"quote_id": quote_id})).one_or_none()
    if row is None:
        return await raise_missing_row(session, QuoteRow, quote_id)

    quote, lead = row
    check_quote_access(user, quote, "read")
    return _build_quote(quote, None if user.role is Role.CUSTOMER else lead)


def _build_quote(quote: QuoteRow, lead: LeadRow | None) -> Quote:
    return Quote.model_validate(
        {
            **{column.key: getattr(quote, column.key) for column in _BASE_COLUMNS},
            "lead_name": lead.name if lead else None,
            "lead_city": lead.city if lead else None,
            "snapshot": read_snapshot_fields(quote),
        }
    )


async def fetch_sales_summary(session: AsyncSession, salesperson: Profile) -> SalesSummary:
    month_start = datetime.combine(get_business_date().replace(day=1), time(), BUSINESS_TIME_ZONE)
    accepted_count = select(func.count()).where(
        QuoteRow.sales_id == salesperson.id, QuoteRow.accepted_at >= month_start
    )
    statement = select(
        SalesTotals.sent_gross_pln,
        SalesTotals.sent_count,
        SalesTotals.draft_count,
        accepted_count.scalar_subquery().label("accepted_this_month_count"),
    ).where(SalesTotals.sales_id == salesperson.id)

    totals = (await session.execute(statement)).one_or_none()
    return _EMPTY_SUMMARY if totals is None else SalesSummary.model_validate(totals)
