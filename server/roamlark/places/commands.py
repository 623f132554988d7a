"""Operator commands. They import the importer on use, so API processes do not load it."""

from functools import partial
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import BarColumn, Progress, TaskProgressColumn, TimeElapsedColumn

from roamlark.core.commands import run_with_runtime
from roamlark.places.importing.report import ImportReport

commands = typer.Typer()


@commands.command("import-places")
def import_place_files(
    context: typer.Context,
    files: Annotated[list[str], typer.Argument(help="Paths or http(s) addresses.")],
    close_missing: Annotated[
        bool, typer.Option(help="Close places in the files' area that they no longer list.")
    ] = False,
) -> None:
    """Import OpenStreetMap (PBF, GeoJSON, Overpass JSON), Overture GeoParquet or CSV files."""
    from roamlark.places.importing.pipeline import import_places

    with Progress(
        "{task.description}",
        BarColumn(),
        TaskProgressColumn(),
        "{task.completed:,}",
        TimeElapsedColumn(),
        console=Console(stderr=True),
        transient=True,
    ) as progress:
        report = run_with_runtime(
            context,
            lambda runtime: import_places(
                runtime,
                files,
                close_missing=close_missing,
                on_progress=partial(_show_progress, progress),
            ),
        )
    _print_report(report)
    if report.errors:
        raise typer.Exit(code=1)


@commands.command("compute-blurhashes")
def compute_blurhashes(
    context: typer.Context,
    hosts: Annotated[list[str], typer.Argument(help="The only hosts to download photos from.")],
) -> None:
    """Download place photos that lack a BlurHash placeholder, and compute it."""
    from roamlark.places.importing.photos import compute_missing_blurhashes

    report = run_with_runtime(context, partial(compute_missing_blurhashes, hosts=hosts))
    typer.echo(
        f"Computed {report.computed_count:,}, failed {report.failed_count:,}, "
        f"on other hosts {report.other_host_count:,}"
    )


def _show_progress(progress: Progress, stage: str, completed: int, total: int | None) -> None:
    if not progress.tasks or progress.tasks[0].description != stage:
        for task_id in progress.task_ids:
            progress.remove_task(task_id)
        progress.add_task(stage, total=total)
    progress.update(progress.task_ids[0], completed=completed)


def _print_report(report: ImportReport) -> None:
    counts = {
        "Added": report.added_count,
        "Updated": report.updated_count,
        "Merged": report.merged_count,
        "Unchanged": report.unchanged_count,
        "Closed": report.closed_count,
        "Skipped": report.skipped_counts.total(),
        **{f"  {reason}": count for reason, count in report.skipped_counts.most_common()},
    }
    for label, count in counts.items():
        typer.echo(f"{label:<30}{count:>12,}")
    for error in report.errors:
        typer.echo(f"Error: {error}", err=True)
