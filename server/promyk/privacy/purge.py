"""Erasing one account.

A table with ON DELETE CASCADE to profiles needs nothing here. Every other table that can hold
personal data needs a step, which runs while its rows still name the profile.
"""

from uuid import UUID

from sqlalchemy import and_, delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.installations.models import DocumentRow, InstallationRow
from promyk.leads.models import LeadRow
from promyk.media.models import MediaFileRow, MediaState
from promyk.media.service import release_files
from promyk.referrals.models import ReferralRow
from promyk.rewards.models import RedemptionRow
from promyk.rewards.redemptions import cancel_pending_redemptions
from promyk.tickets.models import TicketAttachmentRow, TicketEventKind, TicketEventRow, TicketRow
from promyk.tombstones.service import add_tombstone


async def purge_account(session: AsyncSession, user_id: UUID) -> None:
    # The lock keeps new rows from referring to the profile.
    profile = await session.get(Profile, user_id, with_for_update=True)
    if profile is None:
        return

    await _anonymize_tickets(session, user_id)
    await _anonymize_installations(session, user_id)
    await _anonymize_redemptions(session, user_id)
    await _anonymize_referrals(session, profile)
    await _release_user_files(session, user_id)
    await _add_lead_tombstones(session, user_id)
    await session.delete(profile)


async def _anonymize_tickets(session: AsyncSession, user_id: UUID) -> None:
    """Staff's messages and notes go too, because they can quote the customer."""
    is_own_ticket = TicketRow.customer_id == user_id
    ticket_ids = select(TicketRow.id).where(is_own_ticket)
    is_own_event = TicketEventRow.ticket_id.in_(ticket_ids)

    await session.execute(
        delete(TicketAttachmentRow).where(TicketAttachmentRow.ticket_id.in_(ticket_ids))
    )
    await session.execute(
        delete(TicketEventRow).where(is_own_event, TicketEventRow.kind == TicketEventKind.MESSAGE)
    )
    await session.execute(update(TicketEventRow).where(is_own_event).values(body=""))
    await session.execute(
        update(TicketRow)
        .where(is_own_ticket)
        .values(
            description="",
            technician_name=None,
            has_customer_reply=False,
            last_message_id=None,
            updated_at=TicketRow.updated_at,
        )
    )


async def _anonymize_installations(session: AsyncSession, user_id: UUID) -> None:
    """An installation stays only for the tickets that refer to it."""
    is_own = InstallationRow.customer_id == user_id
    has_ticket = exists().where(TicketRow.installation_id == InstallationRow.id)
    installation_ids = select(InstallationRow.id).where(is_own)

    await session.execute(
        delete(DocumentRow).where(DocumentRow.installation_id.in_(installation_ids))
    )
    await session.execute(delete(InstallationRow).where(is_own, ~has_ticket))

    for installation in await session.scalars(select(InstallationRow).where(is_own)):
        installation.address = ""
        installation.city = ""
        installation.equipment = [item | {"serial_number": None} for item in installation.equipment]


async def _anonymize_redemptions(session: AsyncSession, user_id: UUID) -> None:
    # A redemption that was in flight at the deletion request can still be pending.
    await cancel_pending_redemptions(session, user_id)
    await session.execute(
        update(RedemptionRow).where(RedemptionRow.user_id == user_id).values(address="")
    )


async def _anonymize_referrals(session: AsyncSession, profile: Profile) -> None:
    is_by_or_of_user = or_(
        ReferralRow.referrer_id == profile.id,
        ReferralRow.friend_id == profile.id,
        ReferralRow.friend_phone == profile.phone,
    )
    await session.execute(
        update(ReferralRow).where(is_by_or_of_user).values(friend_name=None, friend_phone=None)
    )


async def _release_user_files(session: AsyncSession, user_id: UUID) -> None:
    """A file that a staff member attached to another record belongs to that record."""
    is_unattached_upload = and_(
        MediaFileRow.uploader_id == user_id, MediaFileRow.state == MediaState.UPLOADED
    )
    await release_files(session, or_(MediaFileRow.customer_id == user_id, is_unattached_upload))


async def _add_lead_tombstones(session: AsyncSession, user_id: UUID) -> None:
    """A salesperson's outbox can hold a quote for a contact request that the cascade deletes."""
    for lead_id in await session.scalars(select(LeadRow.id).where(LeadRow.owner_id == user_id)):
        await add_tombstone(session, LeadRow, lead_id)
