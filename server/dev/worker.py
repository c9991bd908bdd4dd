"""Runs the Celery worker with beat: `python -m dev.worker`."""

from structlog.dev import ConsoleRenderer

from dev.settings import load_dev_settings
from promyk.logs import configure_logging
from promyk.worker import start_worker

if __name__ == "__main__":
    configure_logging(ConsoleRenderer(colors=False))
    start_worker(load_dev_settings())
