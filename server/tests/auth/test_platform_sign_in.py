import pytest
from jose import jwt
from sqlalchemy import select

from dev.fakes.identity import (
    KEY_ID,
    PRIVATE_KEY_KEY,
    REVOKED_TOKENS_KEY,
    build_claims,
    sign_claims,
)
from roamlark.account_deletion.tasks import erase_deleted_users, revoke_apple_tokens
from roamlark.auth.models import Identity, IdentityProvider
from tests.fixtures.api import build_client


@pytest.fixture
def create_credentials(anonymous_client, dev_store, clock):
    """Return a sign-in body with a valid token. A claim override of None removes the claim."""

    async def create(provider=IdentityProvider.APPLE, **claim_overrides):
        nonce = (await anonymous_client.post("/v1/auth/nonces")).json()["nonce"]
        claims = build_claims(provider, nonce=nonce, now=clock.now()) | {"sub": "subject-1"}
        claims = {name: value for name, value in (claims | claim_overrides).items() if value}
        return {
            "provider": provider,
            "identityToken": sign_claims(dev_store, claims),
            "authorizationCode": "code-1",
            "givenName": "Amara",
        }

    return create


@pytest.fixture
def submit_credentials(anonymous_client):
    return lambda body: anonymous_client.post("/v1/auth/platform-sessions", json=body)


@pytest.mark.parametrize("provider", [IdentityProvider.APPLE, IdentityProvider.GOOGLE])
async def test_valid_token_signs_in_with_the_given_name(
    create_credentials, submit_credentials, provider
):
    response = await submit_credentials(await create_credentials(provider))

    assert response.json()["profile"]["displayName"] == "Amara"


@pytest.mark.parametrize(
    "claim_overrides",
    [
        {"iss": "https://accounts.google.com"},
        {"iss": None},
        {"aud": "another-app"},
        {"aud": None},
        {"exp": 1},
        {"exp": None},
        {"nonce": "0" * 64},
        {"nonce": None},
        {"sub": None},
    ],
    ids=str,
)
async def test_invalid_claim_is_refused(create_credentials, submit_credentials, claim_overrides):
    response = await submit_credentials(await create_credentials(**claim_overrides))

    assert response.json()["code"] == "identity_token_invalid"


async def test_token_signed_with_another_key_is_refused(
    create_credentials, submit_credentials, dev_store
):
    credentials = await create_credentials()
    dev_store.set_value(PRIVATE_KEY_KEY, None)

    response = await submit_credentials(credentials)

    assert response.json()["code"] == "identity_token_invalid"


async def test_token_with_a_symmetric_algorithm_is_refused(create_credentials, submit_credentials):
    credentials = await create_credentials()
    claims = jwt.get_unverified_claims(credentials["identityToken"])
    token = jwt.encode(claims, "key", "HS256", headers={"kid": KEY_ID})

    response = await submit_credentials(credentials | {"identityToken": token})

    assert response.json()["code"] == "identity_token_invalid"


async def test_apple_token_cannot_be_replayed(create_credentials, submit_credentials):
    credentials = await create_credentials()

    responses = [await submit_credentials(credentials) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 422]


async def test_email_claim_does_not_open_the_account_of_that_address(
    create_credentials, submit_credentials, user
):
    response = await submit_credentials(await create_credentials(email=user.contact))

    assert response.json()["profile"]["id"] != str(user.id)


async def test_apple_refresh_token_is_stored_encrypted(create_credentials, submit_credentials, db):
    await submit_credentials(await create_credentials())

    assert "refresh-code-1" not in await db.scalar(select(Identity.encrypted_refresh_token))


async def test_account_deletion_revokes_the_apple_token_once(
    create_credentials, submit_credentials, app, runtime, dev_store
):
    session = (await submit_credentials(await create_credentials())).json()
    await build_client(app, session["token"]).delete("/v1/profile")

    await erase_deleted_users(runtime)
    await revoke_apple_tokens(runtime)
    await revoke_apple_tokens(runtime)

    assert dev_store.get_value(REVOKED_TOKENS_KEY) == ["refresh-code-1"]
