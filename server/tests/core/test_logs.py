import logging
from unittest.mock import AsyncMock

import httpx
import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from dev.fakes.mail import MAIL_CONTROL
from roamlark.core.logs import render_json_line
from roamlark.users.models import User
from tests.fixtures.api import PUBLIC_URL

EMAIL_BODY = {"email": "maya@example.com"}


async def test_request_log_omits_the_query_string(client, caplog):
    with caplog.at_level(logging.INFO):
        response = await client.get("/v1/profile?lat=38.71234")

    assert response.headers["X-Request-Id"] in caplog.text
    assert "38.71234" not in caplog.text


async def test_production_log_omits_the_row_that_a_database_error_quotes(db, user):
    with pytest.raises(IntegrityError, match=user.contact) as error:
        await db.execute(update(User).values(display_name=None))

    line = render_json_line(None, "error", {"exc_info": error.value})

    assert "NotNullViolation" in line
    assert user.contact not in line


async def test_failed_delivery_is_logged(anonymous_client, dev_store, caplog):
    MAIL_CONTROL.set_value(dev_store, "fail")

    await anonymous_client.post("/v1/auth/email-codes", json=EMAIL_BODY)

    assert "mail_delivery_failed" in caplog.text


async def test_unhandled_exception_answers_with_the_request_id(start_app):
    app = await start_app(mail_sender=AsyncMock(**{"send_mail.side_effect": KeyError}))
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport, base_url=PUBLIC_URL) as client:
        response = await client.post("/v1/auth/email-codes", json=EMAIL_BODY)

    assert response.status_code == 500
    assert response.headers["X-Request-Id"] in response.json()["detail"]
