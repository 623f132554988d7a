"""Runs `python -m roamlark serve` with the example settings of docs/deployment.md."""

import asyncio
import os
import re
import secrets
import shlex
import sys
from contextlib import suppress
from pathlib import Path

import httpx
import pytest

from dev.fakes.entitlement import record_purchase
from roamlark.auth.code_sign_in import CODES_PER_IP
from roamlark.users.models import Tier
from tests.fixtures.smtp import Inbox, serve_smtp

SERVER_DIRECTORY = Path(__file__).parents[1]


def read_documented_settings():
    manual = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
    return {
        name: shlex.split(value)[0]
        for name, value in re.findall(r"^export (\w+)=(.+)$", manual, re.MULTILINE)
    }


async def wait_until_ready(client, process):
    while process.returncode is None:
        with suppress(httpx.ConnectError):
            return (await client.get("/v1/readiness")).raise_for_status()
        await asyncio.sleep(0.1)
    raise RuntimeError(f"server exited with returncode={process.returncode}")


@pytest.fixture(scope="module")
def inbox():
    return Inbox()


@pytest.fixture(scope="module")
async def production_url(settings, inbox, unused_tcp_port_factory):
    port = unused_tcp_port_factory()
    async with serve_smtp(inbox) as smtp_port:
        local_values = {
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": settings.redis_url,
            "REDIS_KEY_PREFIX": settings.redis_key_prefix,
            "RECEIPT_DIRECTORY": str(settings.receipt_directory),
            "SECRET_KEY": secrets.token_hex(32),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
        }
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "roamlark", "serve", f"--port={port}"),
            cwd=SERVER_DIRECTORY,
            env=os.environ | read_documented_settings() | local_values,
        )
        url = f"http://127.0.0.1:{port}"
        async with httpx.AsyncClient(base_url=url) as client:
            await wait_until_ready(client, process)
        yield url
        process.terminate()
        await process.wait()


@pytest.fixture
async def production_client(production_url, app):
    async with httpx.AsyncClient(base_url=production_url, timeout=30) as client:
        yield client


async def sign_in(client, inbox, email):
    challenge = await client.post("/v1/auth/email-codes", json={"email": email})
    credentials = {"challengeId": challenge.json()["challengeId"], "code": inbox.get_last_code()}
    return (await client.post("/v1/auth/sessions", json=credentials)).json()


async def test_code_delivered_by_smtp_signs_in(production_client, inbox):
    session = await sign_in(production_client, inbox, "ana@example.com")

    assert session["profile"]["contact"] == inbox.messages[-1]["To"] == "ana@example.com"


async def test_address_of_a_test_login_is_an_ordinary_new_account(production_client, inbox):
    profile = (await sign_in(production_client, inbox, "platinum@example.com"))["profile"]

    assert (profile["tier"], profile["isOnboarded"]) == ("free", False)


async def test_dev_routes_do_not_exist(production_client):
    response = await production_client.post("/dev/sessions")

    assert response.status_code == 404


async def test_proof_of_the_fake_store_is_rejected(production_client, inbox, dev_store, clock):
    session = await sign_in(production_client, inbox, "ana@example.com")
    proof = record_purchase(dev_store, tier=Tier.PLUS, now=clock.now())

    response = await production_client.post(
        "/v1/subscriptions",
        json={"proof": proof},
        headers={"Authorization": f"Bearer {session['token']}"},
    )

    assert response.json()["code"] == "proof_rejected"


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"),
    [("203.0.113.1", 429), ("203.0.113.9, 203.0.113.1", 429), ("203.0.113.2", 201)],
)
async def test_rate_limit_counts_the_address_that_the_proxy_appended(
    production_client, runtime, forwarded_for, expected_status
):
    for _ in range(30):
        await runtime.rate_limiter.consume(CODES_PER_IP, "203.0.113.1")

    response = await production_client.post(
        "/v1/auth/email-codes",
        json={"email": "ana@example.com"},
        headers={"X-Forwarded-For": forwarded_for},
    )

    assert response.status_code == expected_status
