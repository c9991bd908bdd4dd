from fastapi import APIRouter

from promyk.accounts.dependencies import CurrentAuthSession
from promyk.database import DatabaseSession
from promyk.push.schemas import PushRegistration
from promyk.push.service import register_device

router = APIRouter(tags=["push"])


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    body: PushRegistration, session: DatabaseSession, auth_session: CurrentAuthSession
) -> None:
    """Send this session's notifications to the device until the session ends."""
    await register_device(session, auth_session, body)
