from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select

from roamlark.core.commands import run_with_runtime
from roamlark.core.runtime import Runtime
from roamlark.places.models import Place
from roamlark.stars.models import Receipt, ReceiptStatus, RejectionReason
from roamlark.stars.receipts import decisions

commands = typer.Typer(help="Review the receipts that OCR left pending.", no_args_is_help=True)


@commands.command("list")
def list_pending_receipts(
    context: typer.Context, limit: Annotated[int, typer.Option(min=1, max=10_000)] = 50
) -> None:
    """Print the oldest pending receipts, tab-separated: id, time, reason, place, image file."""

    async def format_lines(runtime: Runtime) -> list[str]:
        async with runtime.open_transaction() as db:
            rows = await db.execute(
                select(Receipt, Place.name)
                .join(Place)
                .where(Receipt.status == ReceiptStatus.PENDING)
                .order_by(Receipt.created_at)
                .limit(limit)
            )
        return [
            f"{receipt.id}\t{receipt.created_at:%Y-%m-%d %H:%M}\t"
            f"{receipt.review_reason or 'unread'}\t{place_name}\t"
            f"{runtime.settings.receipt_directory / receipt.image_path}"
            for receipt, place_name in rows
        ]

    typer.echo("\n".join(run_with_runtime(context, format_lines)) or "No receipts are pending.")


@commands.command("approve")
def approve_receipt(context: typer.Context, receipt_id: UUID) -> None:
    """Approve a pending receipt and award its Stars."""

    async def save_approval(runtime: Runtime) -> None:
        async with runtime.open_transaction() as db:
            await decisions.approve_receipt(db, runtime, receipt_id=receipt_id)

    run_with_runtime(context, save_approval)
    typer.echo(f"Approved {receipt_id}.")


@commands.command("reject")
def reject_receipt(
    context: typer.Context,
    receipt_id: UUID,
    reason: Annotated[RejectionReason, typer.Option(help="The app explains it to the user.")],
) -> None:
    """Reject a pending receipt."""

    async def save_rejection(runtime: Runtime) -> None:
        async with runtime.open_transaction() as db:
            await decisions.reject_receipt(db, runtime, receipt_id=receipt_id, reason=reason)

    run_with_runtime(context, save_rejection)
    typer.echo(f"Rejected {receipt_id}.")
