from urllib.parse import parse_qsl

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jose import jwt

from dev.settings import load_dev_settings
from roamlark.adapters.apple_tokens import APPLE_ISSUER, HttpAppleTokenClient
from roamlark.core.clock import SystemClock
from roamlark.core.errors import UnavailableError

BASE_URL = "https://apple.example"
PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())


def read_last_form(route):
    return dict(parse_qsl(route.calls.last.request.content.decode()))


@pytest.fixture
def token_client():
    encoded_key = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    settings = load_dev_settings(
        apple_client_id="com.roamlark.app",
        apple_team_id="TEAM",
        apple_key_id="KEY",
        apple_private_key=encoded_key.decode(),
    )
    return HttpAppleTokenClient(settings, SystemClock(), BASE_URL)


async def test_authorization_code_is_exchanged_for_a_refresh_token(token_client, respx_mock):
    route = respx_mock.post(f"{BASE_URL}/auth/token").respond(json={"refresh_token": "token-1"})

    assert await token_client.fetch_refresh_token("code-1") == "token-1"
    assert read_last_form(route)["code"] == "code-1"


async def test_revocation_carries_a_signed_client_secret(token_client, respx_mock):
    route = respx_mock.post(f"{BASE_URL}/auth/revoke")

    await token_client.revoke_refresh_token("token-1")

    client_secret = read_last_form(route)["client_secret"]
    claims = jwt.decode(client_secret, PRIVATE_KEY.public_key(), ["ES256"], audience=APPLE_ISSUER)
    assert (claims["iss"], claims["sub"]) == ("TEAM", "com.roamlark.app")


async def test_refusal_raises_unavailable(token_client, respx_mock):
    respx_mock.post(f"{BASE_URL}/auth/token").respond(400, json={"error": "invalid_grant"})

    with pytest.raises(UnavailableError):
        await token_client.fetch_refresh_token("code-1")
