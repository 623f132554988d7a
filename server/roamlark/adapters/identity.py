"""The signing keys of Apple and Google, and the audiences that their tokens must name."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Protocol

import httpx

from roamlark.auth.models import IdentityProvider
from roamlark.core.clock import Clock
from roamlark.core.errors import UnavailableError
from roamlark.core.http import open_http_client
from roamlark.settings import Settings

APPLE_KEY_SET_URL = "https://appleid.apple.com/auth/keys"
GOOGLE_KEY_SET_URL = "https://www.googleapis.com/oauth2/v3/certs"
MAX_KEY_AGE = timedelta(hours=6)
MIN_REFETCH_INTERVAL = timedelta(minutes=1)

JsonWebKey = dict[str, Any]


class KeySet(Protocol):
    async def get_key(self, key_id: str) -> JsonWebKey | None: ...


@dataclass(frozen=True)
class IdentityPlatform:
    client_id: str
    key_set: KeySet


class RemoteKeySet:
    """A cached JWKS. An unknown key id refetches it, at most once per `MIN_REFETCH_INTERVAL`."""

    def __init__(self, url: str, clock: Clock) -> None:
        self._url = url
        self._clock = clock
        self._keys_by_id: dict[str, JsonWebKey] = {}
        self._fetched_at = datetime.min.replace(tzinfo=UTC)

    async def get_key(self, key_id: str) -> JsonWebKey | None:
        max_age = MAX_KEY_AGE if key_id in self._keys_by_id else MIN_REFETCH_INTERVAL
        if self._clock.now() - self._fetched_at >= max_age:
            self._keys_by_id = await self._fetch_keys()
            self._fetched_at = self._clock.now()
        return self._keys_by_id.get(key_id)

    async def _fetch_keys(self) -> dict[str, JsonWebKey]:
        try:
            async with open_http_client() as client:
                response = (await client.get(self._url)).raise_for_status()
            return {key["kid"]: key for key in response.json()["keys"]}
        except (httpx.HTTPError, KeyError, ValueError) as error:
            raise UnavailableError(f"key set at url={self._url} is unavailable") from error


def create_identity_platforms(
    settings: Settings, clock: Clock
) -> dict[IdentityProvider, IdentityPlatform]:
    candidates = [
        (IdentityProvider.APPLE, settings.apple_client_id, APPLE_KEY_SET_URL),
        (IdentityProvider.GOOGLE, settings.google_client_id, GOOGLE_KEY_SET_URL),
    ]
    return {
        provider: IdentityPlatform(client_id, RemoteKeySet(url, clock))
        for provider, client_id, url in candidates
        if client_id
    }
