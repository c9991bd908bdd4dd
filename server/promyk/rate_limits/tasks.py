from sqlalchemy import delete

from promyk.clock import get_now
from promyk.database import open_transaction
from promyk.rate_limits.models import RateLimitCounter
from promyk.settings import Settings


async def delete_expired_counters(settings: Settings) -> None:
    async with open_transaction(settings) as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_now())
        )
