"""The Celery worker and its schedule."""

import asyncio
from datetime import timedelta

from celery import Celery

from promyk.accounts.tasks import delete_expired_credentials
from promyk.media.tasks import delete_unused_media
from promyk.notifications.tasks import send_pending_mail
from promyk.privacy.tasks import purge_deleted_accounts
from promyk.push.tasks import send_pending_pushes
from promyk.rate_limits.tasks import delete_expired_counters
from promyk.settings import Settings
from promyk.task_queue import TaskFunction, create_celery

TASK_INTERVALS: dict[TaskFunction, timedelta] = {
    send_pending_mail: timedelta(seconds=30),
    send_pending_pushes: timedelta(seconds=30),
    delete_expired_credentials: timedelta(hours=1),
    purge_deleted_accounts: timedelta(hours=1),
    delete_unused_media: timedelta(hours=1),
    delete_expired_counters: timedelta(hours=1),
}


def register_task(
    celery: Celery, settings: Settings, task: TaskFunction, interval: timedelta
) -> None:
    # Celery does not await coroutines: an `async def` task would succeed without running.
    @celery.task(name=task.__name__, shared=False)
    def run_task() -> None:
        asyncio.run(task(settings))

    seconds = interval.total_seconds()
    celery.add_periodic_task(seconds, run_task.s(), name=task.__name__, expires=seconds)


def create_worker(settings: Settings) -> Celery:
    celery = create_celery(settings)
    celery.conf.update(
        # Tasks are idempotent scans, so the schedule needs no state on disk.
        beat_scheduler="celery.beat:Scheduler",
        worker_concurrency=4,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_pool="threads",
    )
    for task, interval in TASK_INTERVALS.items():
        register_task(celery, settings, task, interval)
    return celery


def start_worker(settings: Settings) -> None:
    """Run the worker with beat until SIGTERM or SIGINT. Several may run at once."""
    create_worker(settings).worker_main(
        ["--quiet", "worker", "--beat", "--without-gossip", "--without-mingle"]
    )
