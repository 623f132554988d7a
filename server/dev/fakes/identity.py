"""Signs Apple-style and Google-style identity tokens with a local key, for the real verifier."""

from datetime import datetime, timedelta
from typing import Any

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi import APIRouter
from jose import jwk, jwt

from dev.dependencies import Store
from dev.store import DevStore
from roamlark.adapters.identity import IdentityPlatform, JsonWebKey
from roamlark.auth.identity_tokens import ISSUERS_BY_PROVIDER, TOKEN_ALGORITHM, hash_nonce
from roamlark.auth.models import IdentityProvider
from roamlark.auth.schemas import PlatformProvider
from roamlark.core.dependencies import AppRuntime
from roamlark.core.schemas import RequestModel

CLIENT_ID = "roamlark-dev"
KEY_ID = "dev-key"
PRIVATE_KEY_KEY = "identity_private_key"
REVOKED_TOKENS_KEY = "revoked_apple_tokens"

router = APIRouter()


def get_private_key(store: DevStore) -> str:
    if store.get_value(PRIVATE_KEY_KEY) is None:
        key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        encoded_key = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        store.set_value_if_absent(PRIVATE_KEY_KEY, encoded_key.decode())
    return str(store.get_value(PRIVATE_KEY_KEY))


def build_claims(provider: IdentityProvider, *, nonce: str | None, now: datetime) -> dict[str, Any]:
    return {
        "iss": ISSUERS_BY_PROVIDER[provider][0],
        "aud": CLIENT_ID,
        "exp": int((now + timedelta(minutes=10)).timestamp()),
        "nonce": nonce and hash_nonce(nonce),
    }


def sign_claims(store: DevStore, claims: dict[str, Any]) -> str:
    return jwt.encode(claims, get_private_key(store), TOKEN_ALGORITHM, headers={"kid": KEY_ID})


class IdentityTokenCreate(RequestModel):
    provider: PlatformProvider
    subject: str
    nonce: str | None = None


@router.post("/dev/identity-tokens", status_code=201)
async def create_identity_token(
    body: IdentityTokenCreate, store: Store, runtime: AppRuntime
) -> str:
    claims = build_claims(body.provider, nonce=body.nonce, now=runtime.clock.now())
    return sign_claims(store, claims | {"sub": body.subject, "email": "amara@example.com"})


class LocalKeySet:
    def __init__(self, store: DevStore) -> None:
        self._store = store

    async def get_key(self, key_id: str) -> JsonWebKey | None:
        if key_id != KEY_ID:
            return None
        return jwk.construct(get_private_key(self._store), TOKEN_ALGORITHM).public_key().to_dict()


def create_fake_identity_platforms(store: DevStore) -> dict[IdentityProvider, IdentityPlatform]:
    return dict.fromkeys(ISSUERS_BY_PROVIDER, IdentityPlatform(CLIENT_ID, LocalKeySet(store)))


class FakeAppleTokenClient:
    def __init__(self, store: DevStore) -> None:
        self._store = store

    async def fetch_refresh_token(self, authorization_code: str) -> str:
        return f"refresh-{authorization_code}"

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        revoked_tokens = self._store.get_value(REVOKED_TOKENS_KEY, [])
        self._store.set_value(REVOKED_TOKENS_KEY, [*revoked_tokens, refresh_token])
