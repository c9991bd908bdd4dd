import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta

import time_machine
import uvicorn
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


@asynccontextmanager
async def serve_application(application):
    """Serve an ASGI application on a free loopback port, and yield its URL."""
    config = uvicorn.Config(application, port=0, lifespan="off", log_config=None)
    config.load()
    server = uvicorn.Server(config)
    server.lifespan = config.lifespan_class(config)

    await server.startup()
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        await server.shutdown()
