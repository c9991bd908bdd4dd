import asyncio
import socket
from unittest.mock import Mock

import pytest
from celery.contrib.testing.worker import start_worker
from pydantic import RedisDsn
from structlog.testing import capture_logs

from dev.broker import delete_broker_keys
from promyk.notifications.models import PendingMail
from promyk.notifications.tasks import send_pending_mail
from promyk.task_queue import (
    DISPATCHER_INFO_KEY,
    TaskDispatcher,
    create_celery,
    run_task_after_commit,
)
from promyk.worker import create_worker
from tests.accounts.helpers import request_magic_link
from tests.helpers import count_rows, wait_until


@pytest.fixture
def unresponsive_celery(settings):
    """Its broker accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        redis_url = RedisDsn(f"redis://127.0.0.1:{server.getsockname()[1]}")
        yield create_celery(settings.model_copy(update={"redis_url": redis_url}))


async def test_a_worker_sends_the_mail_of_a_request(
    anonymous_client, customer, settings, session_factory, deliver_mail
):
    async def is_queue_empty():
        return await count_rows(session_factory, PendingMail) == 0

    delete_broker_keys(settings)
    with start_worker(create_worker(settings), pool="threads", perform_ping_check=False):
        await request_magic_link(anonymous_client, customer.email)
        await wait_until(is_queue_empty)

    assert [message.subject for message in await deliver_mail()] == ["Twój link do logowania"]


def test_beat_sweeps_pending_mail_every_30_seconds(settings):
    entry = create_worker(settings).conf.beat_schedule["send_pending_mail"]

    assert (entry["task"], entry["schedule"]) == ("send_pending_mail", 30)


@pytest.mark.parametrize(("ending", "expected_call_count"), [("commit", 1), ("rollback", 0)])
async def test_only_a_commit_requests_the_task(session_factory, ending, expected_call_count):
    dispatcher = Mock()

    async with session_factory(info={DISPATCHER_INFO_KEY: dispatcher}) as session:
        await session.begin()
        run_task_after_commit(session, send_pending_mail)
        await getattr(session, ending)()

    assert dispatcher.request_task.call_count == expected_call_count


async def test_an_unresponsive_broker_is_logged_and_not_raised(unresponsive_celery):
    with capture_logs() as records:
        await asyncio.to_thread(TaskDispatcher(unresponsive_celery).publish_task, "task")

    assert [record["event"] for record in records] == ["task_dispatch_failed"]
