from sqlalchemy import delete

from promyk.accounts.models import AuthSession, EmailLink, Invite
from promyk.clock import get_now
from promyk.database import open_transaction
from promyk.settings import Settings


async def delete_expired_credentials(settings: Settings) -> None:
    async with open_transaction(settings) as session:
        for model in (EmailLink, AuthSession, Invite):
            await session.execute(delete(model).where(model.expires_at <= get_now()))
