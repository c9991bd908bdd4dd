from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.administration import disable_account
from promyk.catalog.service import fetch_company
from promyk.errors import NotFoundError
from promyk.privacy.models import DeletionRequest
from promyk.privacy.schemas import PrivacyNotice
from promyk.rewards.redemptions import cancel_pending_redemptions


async def fetch_privacy_notice(session: AsyncSession) -> PrivacyNotice:
    company = await fetch_company(session)
    if company is None:
        raise NotFoundError("Staff have not entered the company details yet")
    return PrivacyNotice.model_validate(company.model_dump(include=set(PrivacyNotice.model_fields)))


async def request_deletion(session: AsyncSession, user_id: UUID) -> None:
    """Close the account now. The task purge_deleted_accounts erases its data."""
    await disable_account(session, user_id)
    await cancel_pending_redemptions(session, user_id)
    await session.execute(insert(DeletionRequest).values(user_id=user_id).on_conflict_do_nothing())
