"""Structured logs that hold no tokens and no personal data."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def format_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Keep the stack and the first line. PostgreSQL and Pydantic quote values in later lines."""
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        summary = str(error).partition("\n")[0]
        stack = "".join(traceback.format_tb(error.__traceback__))
        event["exception"] = f"{stack}{type(error).__name__}: {summary}"
    return event


def configure_logging(renderer: Processor) -> None:
    """Send the records of structlog and of every library through `renderer` to stderr."""
    context_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        format_exception,
    ]
    structlog.configure(
        processors=[*context_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer, foreign_pre_chain=context_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("promyk").setLevel(logging.INFO)

    # Uvicorn's INFO records hold client addresses and query strings, link tokens included.
    for logger_name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(logger_name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.setLevel(logging.WARNING)
        uvicorn_logger.propagate = True
