import asyncio
from datetime import timedelta

import time_machine
from sqlalchemy import func, select

from promyk.clock import get_now

WAIT_TIMEOUT_SECONDS = 30


def get_error(response):
    return response.status_code, response.json()["code"]


def advance_clock(**duration):
    """A context manager. Takes the keyword arguments of timedelta."""
    return time_machine.travel(get_now() + timedelta(**duration))


async def count_rows(session_factory, model):
    async with session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def wait_until(predicate):
    """Poll the async function `predicate`, and return its first truthy result."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if result := await predicate():
                return result
            await asyncio.sleep(0.05)
