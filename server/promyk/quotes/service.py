from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile, Role
from promyk.clock import get_now
from promyk.errors import ForbiddenError, NotFoundError
from promyk.leads.access import check_lead_access
from promyk.leads.models import LeadRow
from promyk.quotes.access import QuoteAction, check_not_locked, check_quote_access
from promyk.quotes.models import QuoteRow, QuoteSubsidy
from promyk.quotes.schemas.quote import QuoteCreate, QuoteStatus, QuoteUpdate
from promyk.quotes.snapshots import build_snapshot_columns, has_snapshot
from promyk.tombstones.service import (
    add_tombstone,
    check_not_deleted,
    is_deleted,
    lock_existing_row,
    lock_row,
)


async def create_quote(session: AsyncSession, user: Profile, body: QuoteCreate) -> QuoteRow:
    """Store the quote, or return the stored one unchanged if the request is a replay."""
    if stored_quote := await lock_row(session, QuoteRow, body.id):
        check_quote_access(user, stored_quote, "edit")
        return stored_quote

    await check_not_deleted(session, QuoteRow, body.id)
    is_salesperson = user.role is Role.SALES
    if not is_salesperson and body.status is not QuoteStatus.DRAFT:
        raise ForbiddenError(f"Only a salesperson can create a quote with status {body.status}")

    quote = QuoteRow(id=body.id, owner_id=user.id, sales_id=user.id if is_salesperson else None)
    await _write_quote(session, user, quote, body)
    return quote


async def update_quote(
    session: AsyncSession, user: Profile, quote_id: UUID, body: QuoteUpdate
) -> None:
    quote = await lock_quote(session, user, quote_id, "edit")
    # The status may have changed between an applied update and its replay.
    if not has_snapshot(quote, body.snapshot):
        check_not_locked(user, quote)

    await session.execute(delete(QuoteSubsidy).where(QuoteSubsidy.quote_id == quote.id))
    await _write_quote(session, user, quote, body)


async def set_quote_status(
    session: AsyncSession, user: Profile, quote_id: UUID, status: QuoteStatus
) -> None:
    quote = await lock_quote(session, user, quote_id, "set_status")
    _change_status(quote, status)


async def delete_quote(session: AsyncSession, user: Profile, quote_id: UUID) -> None:
    """An unknown ID gets a tombstone too, because its POST may still be in flight."""
    if quote := await lock_row(session, QuoteRow, quote_id):
        check_quote_access(user, quote, "edit")
        check_not_locked(user, quote)
        await session.delete(quote)
    await add_tombstone(session, QuoteRow, quote_id)


async def lock_quote(
    session: AsyncSession, user: Profile, quote_id: UUID, action: QuoteAction
) -> QuoteRow:
    quote = await lock_existing_row(session, QuoteRow, quote_id)

    check_quote_access(user, quote, action)
    return quote


async def _write_quote(
    session: AsyncSession, user: Profile, quote: QuoteRow, body: QuoteUpdate
) -> None:
    if user.role is Role.SALES:
        if body.lead_id != quote.lead_id:
            quote.lead_id = await _resolve_lead_id(session, user, body.lead_id)
        _change_status(quote, body.status)
    else:
        _check_no_sales_fields(quote, body)

    for name, value in build_snapshot_columns(body.snapshot).items():
        setattr(quote, name, value)
    session.add(quote)
    await session.flush()

    session.add_all(
        QuoteSubsidy(
            quote_id=quote.id, program_id=subsidy.program_id, amount_pln=subsidy.amount_pln
        )
        for subsidy in body.snapshot.subsidies
    )


def _check_no_sales_fields(quote: QuoteRow, body: QuoteUpdate) -> None:
    if any(item.kind == "discount" for item in body.snapshot.items):
        raise ForbiddenError("Only a salesperson's quote can have a discount item")

    # After a contact request the app echoes the lead_id that it last saw, which may be stale.
    if body.lead_id is not None and quote.contact_requested_at is None:
        raise ForbiddenError(f"Only a salesperson can assign a quote to lead {body.lead_id}")


async def _resolve_lead_id(
    session: AsyncSession, user: Profile, lead_id: UUID | None
) -> UUID | None:
    if lead_id is None:
        return None

    if lead := await session.get(LeadRow, lead_id, with_for_update={"read": True}):
        check_lead_access(user, lead)
        return lead.id

    # Deleting a lead keeps its quotes, including those that were still waiting in an outbox.
    if await is_deleted(session, LeadRow, lead_id):
        return None
    raise NotFoundError(f"lead_id {lead_id} does not exist")


def _change_status(quote: QuoteRow, status: QuoteStatus) -> None:
    if status is not quote.status:
        quote.status = status
        quote.accepted_at = get_now() if status is QuoteStatus.ACCEPTED else None
