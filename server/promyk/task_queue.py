"""The API's side of Celery.

A task takes no arguments: it scans PostgreSQL for due work, and beat runs it periodically. A
message only makes it run sooner, so a Redis outage loses nothing and blocks no request.
"""

import asyncio
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from typing import Any

import structlog
from celery import Celery
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.settings import Settings

BROKER_TIMEOUT_SECONDS = 2
DISPATCHER_INFO_KEY = "task_dispatcher"

TaskFunction = Callable[[Settings], Coroutine[Any, Any, None]]

logger = structlog.get_logger()


def create_celery(settings: Settings) -> Celery:
    celery = Celery("promyk", broker=str(settings.redis_url))
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
    )
    return celery


class TaskDispatcher:
    """Publishes task messages in the background, coalescing requests for the same task."""

    def __init__(self, celery: Celery) -> None:
        self.celery = celery
        # Opened on first use. Its Redis client reconnects by itself after an outage.
        self.connection = celery.connection_for_write()
        self.requested_names: set[str] = set()
        self.has_requests = asyncio.Event()

    def request_task(self, task_name: str) -> None:
        self.requested_names.add(task_name)
        self.has_requests.set()

    def publish_task(self, task_name: str) -> None:
        try:
            self.connection.connect()
            self.celery.send_task(task_name, connection=self.connection, retry=False)
        except Exception as error:
            logger.warning("task_dispatch_failed", task_name=task_name, exc_info=error)

    async def publish_requests(self) -> None:
        while await self.has_requests.wait():
            self.has_requests.clear()
            while self.requested_names:
                await asyncio.to_thread(self.publish_task, self.requested_names.pop())


@asynccontextmanager
async def open_task_dispatcher(settings: Settings) -> AsyncIterator[TaskDispatcher]:
    dispatcher = TaskDispatcher(create_celery(settings))
    publisher = asyncio.create_task(dispatcher.publish_requests())
    try:
        yield dispatcher
    finally:
        publisher.cancel()


def run_task_after_commit(session: AsyncSession, task: TaskFunction) -> None:
    """Outside the API process a session has no dispatcher, and the task runs on its schedule."""
    dispatcher: TaskDispatcher | None = session.info.get(DISPATCHER_INFO_KEY)
    if dispatcher is not None:
        event.listen(
            session.sync_session, "after_commit", lambda _: dispatcher.request_task(task.__name__)
        )
