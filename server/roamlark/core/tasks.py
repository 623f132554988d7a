"""Background tasks.

A task takes no arguments besides the runtime. It finds its due rows in PostgreSQL and is safe to
run concurrently with itself, so a lost or repeated Celery message has no effect on the outcome.
"""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

import structlog
from kombu.exceptions import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.database import run_after_commit
from roamlark.core.runtime import Runtime

logger = structlog.get_logger()


@dataclass(frozen=True)
class PeriodicTask:
    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return f"{self.run.__module__}.{self.run.__name__}"


def enqueue_after_commit(db: AsyncSession, runtime: Runtime, task: PeriodicTask) -> None:
    """Run `task` once `db` commits, without waiting for its next interval."""

    async def send_task() -> None:
        try:
            await asyncio.to_thread(runtime.task_queue.send_task, task.name, retry=False)
        except OperationalError:
            logger.warning("enqueue_failed", task=task.name)

    run_after_commit(db, send_task)


@contextmanager
def isolate_row_failure(event_name: str) -> Iterator[None]:
    """Log an exception as `event_name` and continue, so that one row cannot block the others."""
    try:
        yield
    except Exception:
        logger.exception(event_name)
