"""Queues notifications in the caller's transaction, so that they are sent only if it commits."""

from dataclasses import dataclass

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import AuthSession, Profile
from promyk.push.models import PendingPush, PushDevice
from promyk.push.schemas import PushRegistration
from promyk.push.tasks import send_pending_pushes
from promyk.task_queue import run_task_after_commit


@dataclass(frozen=True)
class PushContent:
    """Text in the recipient's language. `data["event"]` tells the app what a tap opens."""

    title: str
    message: str
    data: dict[str, str]


async def register_device(
    session: AsyncSession, auth_session: AuthSession, registration: PushRegistration
) -> None:
    # A session that signed out while offline still holds the token, and may be another account's.
    await session.execute(
        delete(PushDevice).where(
            PushDevice.token == registration.token, PushDevice.auth_session_id != auth_session.id
        )
    )

    values = registration.model_dump()
    await session.execute(
        insert(PushDevice)
        .values(auth_session_id=auth_session.id, **values)
        .on_conflict_do_update(index_elements=[PushDevice.auth_session_id], set_=values)
    )


async def queue_push(session: AsyncSession, profile: Profile, content: PushContent) -> None:
    """Notify each signed-in device of `profile`, if its notification settings allow."""
    if not profile.push_notifications_enabled:
        return

    # The lock keeps a concurrent sign-out from failing the caller's transaction.
    device_ids = await session.scalars(
        select(PushDevice.auth_session_id)
        .join(AuthSession)
        .where(AuthSession.profile_id == profile.id)
        .with_for_update(of=PushDevice, read=True, key_share=True)
    )
    session.add_all(
        PendingPush(
            device_id=device_id, title=content.title, message=content.message, data=content.data
        )
        for device_id in device_ids
    )
    run_task_after_commit(session, send_pending_pushes)
