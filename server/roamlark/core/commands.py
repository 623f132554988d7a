"""Gives CLI commands the runtime of the entry point that started them."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import TypeVar

import typer
from fastapi import FastAPI
from structlog.typing import Processor

from roamlark.adapters.container import Adapters
from roamlark.core.errors import AppError
from roamlark.core.runtime import Runtime, open_runtime
from roamlark.core.startup import require_database
from roamlark.settings import Settings

Result = TypeVar("Result")


@dataclass(frozen=True)
class EntryPoint:
    """What differs between `python -m roamlark` and `python -m dev`."""

    load_settings: Callable[[], Settings]
    create_adapters: Callable[[Settings], Adapters]
    create_app: Callable[[Settings, Adapters], FastAPI]
    log_renderer: Processor


def load_command_settings(context: typer.Context) -> Settings:
    entry_point: EntryPoint = context.obj
    settings = entry_point.load_settings()
    require_database(settings.database_url)
    return settings


def run_with_runtime(
    context: typer.Context, operation: Callable[[Runtime], Awaitable[Result]]
) -> Result:
    """Return `operation(runtime)`. An `AppError` ends the process with its message."""
    entry_point: EntryPoint = context.obj
    settings = load_command_settings(context)

    async def run_operation() -> Result:
        async with open_runtime(settings, entry_point.create_adapters(settings)) as runtime:
            return await operation(runtime)

    try:
        return asyncio.run(run_operation())
    except AppError as error:
        raise SystemExit(f"Error: {error.detail}") from None
