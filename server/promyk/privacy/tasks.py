from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.clock import get_now
from promyk.database import open_session_factory
from promyk.media.tasks import delete_unused_media
from promyk.privacy.models import DeletionRequest
from promyk.privacy.purge import purge_account
from promyk.settings import Settings

logger = structlog.get_logger()


async def purge_deleted_accounts(settings: Settings) -> None:
    """Use one transaction for each account, so that a failure holds back no other."""
    select_pending_ids = select(DeletionRequest.id).where(DeletionRequest.done_at.is_(None))

    async with open_session_factory(settings) as session_factory:
        async with session_factory() as session:
            request_ids = (await session.scalars(select_pending_ids)).all()

        for request_id in request_ids:
            try:
                async with session_factory.begin() as session:
                    await _complete_request(session, request_id)
            except SQLAlchemyError as error:
                logger.error("purge_failed", deletion_request_id=str(request_id), exc_info=error)

    await delete_unused_media(settings)


async def _complete_request(session: AsyncSession, request_id: UUID) -> None:
    request = await session.get_one(DeletionRequest, request_id, with_for_update=True)
    if request.done_at is None:
        await purge_account(session, request.user_id)
        request.done_at = get_now()
