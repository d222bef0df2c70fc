"""Structured logs: one JSON object a line on standard output."""

import traceback

import structlog
from structlog.typing import Processor

# One list for every call of `configure_logging`, because a cached logger keeps its first.
PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.JSONRenderer(),
]


def configure_logging() -> None:
    structlog.configure(
        processors=PROCESSORS,
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )


def log_exception(event: str, error: BaseException) -> None:
    """Log the type and stack of `error` without its text, which can quote row or request values."""
    structlog.get_logger().error(
        event, error_type=type(error).__name__, stack=traceback.format_tb(error.__traceback__)
    )
