"""Structured logs. They hold no tokens and no user text."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger

logger = structlog.get_logger()


def log_error(error: Exception) -> None:
    logger.error("unexpected_error", exc_info=error)


def summarize_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Replace an exception with its class and stack. Its message can quote a row or a request."""
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["error"] = type(error).__name__
        event["sqlstate"] = getattr(getattr(error, "orig", error), "sqlstate", None)
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_json_logs() -> None:
    """Write one JSON object per line to standard output, for libraries' warnings too."""
    processors: list[structlog.typing.Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        summarize_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(processors=[*processors, renderer], cache_logger_on_first_use=True)
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
