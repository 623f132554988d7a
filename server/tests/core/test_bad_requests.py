from base64 import urlsafe_b64encode

import pytest

from tests.fixtures.api import build_client

JSON_HEADERS = {"Content-Type": "application/json"}
NESTED_TOKEN = f"{urlsafe_b64encode(b'[' * 5_700).decode()}.e30.e30"


@pytest.mark.parametrize(
    ("body", "expected_cause"),
    [
        (rb'{"displayName": "a\u0000b"}', "U+0000"),
        (rb'{"displayName": "a\ud800b"}', "unicode"),
        (b'{"displayName": ', "JSON decode error"),
    ],
)
async def test_malformed_body_is_refused_with_its_cause(client, body, expected_cause):
    response = await client.patch("/v1/profile", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert expected_cause in response.json()["detail"]


async def test_oversized_body_is_refused(client):
    response = await client.patch("/v1/profile", json={"displayName": "a" * 300_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_nul_in_the_query_string_is_refused(client):
    response = await client.get("/v1/profile?query=a%00b")

    assert "U+0000" in response.json()["detail"]


async def test_validation_error_does_not_echo_the_input(client):
    response = await client.patch("/v1/profile", json={"displayName": "555 123 4567 " * 10})

    assert "4567" not in response.text


async def test_deeply_nested_session_token_is_refused(app):
    response = await build_client(app, NESTED_TOKEN).get("/v1/profile")

    assert response.status_code == 401


async def test_deeply_nested_identity_token_is_refused(anonymous_client):
    body = {"provider": "google", "identityToken": NESTED_TOKEN}

    response = await anonymous_client.post("/v1/auth/platform-sessions", json=body)

    assert response.json()["code"] == "identity_token_invalid"
