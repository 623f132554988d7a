import asyncio
from uuid import uuid4

import pytest
from structlog.processors import JSONRenderer
from typer.testing import CliRunner

from roamlark.app import create_app
from roamlark.cli import create_cli
from roamlark.core.commands import EntryPoint


@pytest.fixture
def run_command(runtime):
    entry_point = EntryPoint(
        load_settings=lambda: runtime.settings,
        create_adapters=lambda settings: runtime.adapters,
        create_app=create_app,
        log_renderer=JSONRenderer(),
    )

    async def run(*arguments):
        cli = create_cli(entry_point)
        return await asyncio.to_thread(CliRunner().invoke, cli, ["receipts", *arguments])

    return run


@pytest.fixture
async def receipt_id(upload_receipt):
    return (await upload_receipt()).json()["id"]


async def test_list_shows_a_pending_receipt_with_its_place(run_command, receipt_id):
    result = await run_command("list")

    assert result.output.startswith(f"{receipt_id}\t2027-05-14 12:00\tunread\tTaberna do Arco\t")


async def test_approve_awards_20_stars(run_command, receipt_id, get_stars):
    await run_command("approve", receipt_id)

    assert (await get_stars())["balance"] == 20


async def test_reject_shows_the_reason_to_the_user(run_command, receipt_id, get_latest_receipt):
    await run_command("reject", receipt_id, "--reason=wrong_place")

    assert (await get_latest_receipt())["rejectionReason"] == "wrong_place"


async def test_approved_receipt_cannot_be_rejected(run_command, receipt_id):
    await run_command("approve", receipt_id)

    result = await run_command("reject", receipt_id, "--reason=unreadable")

    assert "already has status=approved" in result.output


async def test_unknown_receipt_fails(run_command):
    assert (await run_command("approve", str(uuid4()))).exit_code == 1
