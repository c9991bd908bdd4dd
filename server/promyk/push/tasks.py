"""Delivers pending notifications at least once. Concurrent runs skip each other's rows."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog
from httpx import HTTPError
from pydantic import ValidationError
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from promyk.clock import get_now
from promyk.database import open_session_factory
from promyk.push.gateway import MAX_BATCH_SIZE, post_notifications
from promyk.push.models import PendingPush, PushDevice
from promyk.settings import Settings

RETRY_DELAY = timedelta(seconds=30)
PUSH_LIFETIME = timedelta(days=1)

logger = structlog.get_logger()


async def lock_next_batch(session: AsyncSession, due_at: datetime) -> Sequence[PendingPush]:
    pushes = await session.scalars(
        select(PendingPush)
        .options(joinedload(PendingPush.device, innerjoin=True))
        .where(PendingPush.next_attempt_at <= due_at)
        .order_by(PendingPush.created_at)
        .limit(MAX_BATCH_SIZE)
        .with_for_update(of=PendingPush, skip_locked=True)
    )
    return pushes.all()


async def send_batch(
    session: AsyncSession, settings: Settings, pushes: Sequence[PendingPush]
) -> None:
    try:
        revoked_tokens = await post_notifications(settings, pushes)
    except (HTTPError, ValidationError) as error:
        logger.warning("push_failed", push_count=len(pushes), error_type=type(error).__name__)
        for push in pushes:
            push.next_attempt_at = get_now() + RETRY_DELAY
        return

    await session.execute(delete(PendingPush).where(PendingPush.id.in_(push.id for push in pushes)))
    await session.execute(delete(PushDevice).where(PushDevice.token.in_(revoked_tokens)))


async def send_pending_pushes(settings: Settings) -> None:
    started_at = get_now()
    async with open_session_factory(settings) as session_factory, session_factory() as session:
        await session.execute(
            delete(PendingPush).where(PendingPush.created_at < started_at - PUSH_LIFETIME)
        )
        await session.commit()

        if settings.push_gateway_url is None:
            return

        while pushes := await lock_next_batch(session, started_at):
            await send_batch(session, settings, pushes)
            await session.commit()
