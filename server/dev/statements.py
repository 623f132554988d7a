import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import event

from roamlark.core.runtime import Runtime


@contextmanager
def record_statements(runtime: Runtime) -> Iterator[list[str]]:
    """Yield a list that receives the current task's SQL statements, but no background task's."""
    statements: list[str] = []
    task = asyncio.current_task()

    def append_statement(*, statement: str, **_: object) -> None:
        if asyncio.current_task() is task:
            statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(runtime.engine.sync_engine, "before_cursor_execute", append_statement)
