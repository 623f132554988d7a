"""The dev entry point: the operator CLI on the dev database, with fakes as adapters."""

import asyncio
import json
from pathlib import Path
from typing import Annotated

import typer

from dev.adapters import create_fake_adapters
from dev.app import create_dev_app
from dev.databases import create_database_if_absent, drop_database
from dev.e2e_server import serve_e2e
from dev.logins import TEST_LOGINS
from dev.logs import render_console_line
from dev.seeds.database import seed_database
from dev.settings import load_dev_settings
from roamlark.app import create_app
from roamlark.cli import create_cli
from roamlark.core.commands import EntryPoint
from roamlark.core.migrations import apply_migrations
from roamlark.core.startup import require_redis

OPENAPI_FILE = Path(__file__).parents[1] / "openapi.json"

cli = create_cli(
    EntryPoint(
        load_settings=load_dev_settings,
        create_adapters=create_fake_adapters,
        create_app=create_dev_app,
        log_renderer=render_console_line,
    )
)
cli.command("serve-e2e")(serve_e2e)


@cli.command("prepare")
def prepare_database(
    reset: Annotated[bool, typer.Option(help="Delete the dev database first.")] = False,
) -> None:
    """Create, migrate and seed the dev database."""
    settings = load_dev_settings()
    require_redis(settings.redis_url)
    if reset:
        drop_database(settings.database_url)
    create_database_if_absent(settings.database_url)
    apply_migrations(settings.database_url)
    asyncio.run(seed_database(settings))
    for login in TEST_LOGINS:
        print(f"Test login: {login.email} ({login.tier})")


@cli.command("write-openapi")
def write_openapi(
    check: Annotated[bool, typer.Option(help="Only fail if the file is stale.")] = False,
) -> None:
    """Write the production API's description to openapi.json."""
    settings = load_dev_settings()
    description = create_app(settings, create_fake_adapters(settings)).openapi()
    content = json.dumps(description, indent=2) + "\n"
    if not check:
        OPENAPI_FILE.write_text(content)
    elif OPENAPI_FILE.read_text() != content:
        raise SystemExit("openapi.json is stale. Run `npm run generate:api`.")


if __name__ == "__main__":
    cli()
