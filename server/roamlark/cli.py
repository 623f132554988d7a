import gc
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from roamlark.celery_app import create_celery_app
from roamlark.concierge.preload import preload_language_data
from roamlark.core.commands import EntryPoint, load_command_settings
from roamlark.core.logs import configure_logging
from roamlark.core.migrations import apply_migrations
from roamlark.core.request_guard import MAX_JSON_BYTES
from roamlark.core.startup import require_redis
from roamlark.places.commands import commands as place_commands
from roamlark.stars.commands import commands as receipt_commands

# At the default of 700, a request for a long Plan spends a tenth of its time in collections.
GC_ALLOCATION_THRESHOLD = 50_000
# Longer than the usual 60 s of a proxy, which could otherwise reuse a connection as it closes.
KEEP_ALIVE_SECONDS = 75


def create_cli(entry_point: EntryPoint) -> typer.Typer:
    cli = typer.Typer(
        help="Run and operate the Roamlark server.",
        context_settings={"obj": entry_point},
        no_args_is_help=True,
        add_completion=False,
        pretty_exceptions_enable=False,
    )

    @cli.command("migrate")
    def migrate_database(context: typer.Context) -> None:
        """Apply all pending database migrations."""
        apply_migrations(load_command_settings(context).database_url)

    @cli.command("serve")
    def serve_api(context: typer.Context, host: str = "127.0.0.1", port: int = 8000) -> None:
        """Run one API process."""
        configure_logging(entry_point.log_renderer)
        settings = load_command_settings(context)
        require_redis(settings.redis_url)
        app = entry_point.create_app(settings, entry_point.create_adapters(settings))
        preload_language_data()
        # Excludes the preloaded objects from garbage collection, which would stall requests.
        gc.collect()
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        uvicorn.run(
            app,
            host=host,
            port=port,
            log_config=None,
            log_level="warning",
            ws_max_size=MAX_JSON_BYTES,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            timeout_graceful_shutdown=15,
        )

    @cli.command("worker")
    def run_worker(
        context: typer.Context,
        beat: Annotated[bool, typer.Option(help="Also schedule the periodic tasks.")] = True,
        concurrency: int = 2,
    ) -> None:
        """Run a Celery worker."""
        configure_logging(entry_point.log_renderer)
        settings = load_command_settings(context)
        require_redis(settings.redis_url)
        celery_app = create_celery_app(settings, entry_point.create_adapters(settings))
        with TemporaryDirectory() as schedule_directory:
            arguments = ["--quiet", "worker", f"--concurrency={concurrency}", "--without-mingle"]
            if beat:
                arguments += ["--beat", f"--schedule={Path(schedule_directory) / 'schedule'}"]
            raise typer.Exit(celery_app.start(arguments) or 0)

    cli.add_typer(place_commands)
    cli.add_typer(receipt_commands, name="receipts")
    return cli
