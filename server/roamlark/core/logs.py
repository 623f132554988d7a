"""Structured logs, for this package and for the libraries that use `logging`."""

import logging
import traceback
from collections.abc import Iterator

import structlog
from structlog.processors import ExceptionRenderer, JSONRenderer
from structlog.stdlib import ProcessorFormatter
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

from roamlark.core.errors import AppError


def configure_logging(renderer: Processor) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*shared_processors, ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(ProcessorFormatter(renderer, foreign_pre_chain=shared_processors))
    logging.basicConfig(handlers=[handler], level=logging.INFO)
    # At level INFO, these libraries log complete URLs.
    for logger_name in ("httpx", "uvicorn.access"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)


def render_json_line(logger: WrappedLogger, method_name: str, event: EventDict) -> str | bytes:
    """The production renderer. It omits exception messages, which can quote rows and input."""
    event = ExceptionRenderer(_format_exception)(logger, method_name, event)
    return JSONRenderer()(logger, method_name, event)


def _format_exception(exc_info: ExcInfo) -> str:
    return "Caused by ".join(
        f"{_describe_error(error)}\n{''.join(traceback.format_tb(error.__traceback__))}"
        for error in _iterate_causes(exc_info[1])
    )


def _describe_error(error: BaseException) -> str:
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"{type_name}: {error.detail}" if isinstance(error, AppError) else type_name


def _iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    while error is not None:
        yield error
        error = error.__cause__
