import asyncio
import email
import re

import pytest
from aiosmtpd.smtp import SMTP

from roamlark.adapters.mail import SmtpMailSender
from tests.fixtures.api import build_client


class Inbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (named by aiosmtpd)
        self.messages.append(email.message_from_bytes(envelope.content))
        return self.reply


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def smtp_client(inbox, settings, start_app):
    """An API client whose server sends mail to `inbox` through a local SMTP server."""
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    smtp_settings = settings.model_copy(
        update={
            "smtp_host": "127.0.0.1",
            "smtp_port": server.sockets[0].getsockname()[1],
            "smtp_security": "none",
            "smtp_sender": "Roamlark <hello@roamlark.example>",
        }
    )
    async with server:
        yield build_client(await start_app(mail_sender=SmtpMailSender(smtp_settings)))


async def test_code_delivered_by_smtp_signs_in(smtp_client, inbox):
    challenge = await smtp_client.post("/v1/auth/email-codes", json={"email": "ana@example.com"})
    [message] = inbox.messages
    code = re.search(r"\d{6}", message.get_payload())[0]

    response = await smtp_client.post(
        "/v1/auth/sessions", json={"challengeId": challenge.json()["challengeId"], "code": code}
    )

    assert response.json()["profile"]["contact"] == message["To"] == "ana@example.com"


async def test_smtp_refusal_is_reported(smtp_client, inbox):
    inbox.reply = "554 Transaction failed"

    response = await smtp_client.post("/v1/auth/email-codes", json={"email": "ana@example.com"})

    assert response.json()["code"] == "mail_delivery_failed"
