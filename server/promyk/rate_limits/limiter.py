"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from promyk.accounts.tokens import sign_text
from promyk.clock import get_now
from promyk.database import open_engine
from promyk.errors import RateLimitedError
from promyk.rate_limits.models import RateLimitCounter
from promyk.settings import Settings

LIMITER_POOL_SIZE = 2


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimiter:
    """Commits on its own connections, so an attempt counts even if its request rolls back."""

    engine: AsyncEngine
    settings: Settings

    async def count_attempt(self, limit: RateLimit, subject: str | UUID) -> None:
        """Raise RateLimitedError if this attempt by `subject` exceeds `limit`."""
        now = get_now()
        window_end = now + limit.window
        is_open = RateLimitCounter.expires_at > now
        statement = (
            insert(RateLimitCounter)
            .values(key=self.build_key(limit, subject), attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "attempt_count": case((is_open, RateLimitCounter.attempt_count + 1), else_=1),
                    "expires_at": case((is_open, RateLimitCounter.expires_at), else_=window_end),
                },
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        )
        async with self.engine.begin() as connection:
            attempt_count, expires_at = (await connection.execute(statement)).one()

        max_attempt_count = limit.max_attempt_count * self.settings.rate_limit_multiplier
        if attempt_count > max_attempt_count:
            raise RateLimitedError(
                f"{limit.name} allows {max_attempt_count} attempts in {limit.window}",
                retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
            )

    async def clear_attempts(self, limit: RateLimit, subject: str | UUID) -> None:
        key = self.build_key(limit, subject)
        async with self.engine.begin() as connection:
            await connection.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))

    def build_key(self, limit: RateLimit, subject: str | UUID) -> str:
        """A keyed hash, because a subject can be an email or IP address."""
        return sign_text(self.settings, f"rate_limit:{limit.name}:{subject}")


@asynccontextmanager
async def open_rate_limiter(settings: Settings) -> AsyncIterator[RateLimiter]:
    # A separate pool: requests that held every pooled connection would wait here for each other.
    async with open_engine(settings, pool_size=LIMITER_POOL_SIZE) as engine:
        yield RateLimiter(engine, settings)


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


async def get_client_address(request: Request) -> str:
    """Uvicorn takes it from X-Forwarded-For only if the peer is in FORWARDED_ALLOW_IPS."""
    return request.client.host if request.client else "unknown"


Limiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str, Depends(get_client_address)]
