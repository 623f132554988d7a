"""Apple requires an app to revoke its refresh token when the account is deleted."""

from typing import Protocol

import httpx
from jose import jwt

from roamlark.core.clock import Clock
from roamlark.core.errors import UnavailableError
from roamlark.core.http import open_http_client
from roamlark.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SECONDS = 300


class AppleTokenClient(Protocol):
    """Both methods raise `UnavailableError` if Apple does not accept the request."""

    async def fetch_refresh_token(self, authorization_code: str) -> str: ...

    async def revoke_refresh_token(self, refresh_token: str) -> None: ...


class HttpAppleTokenClient:
    def __init__(self, settings: Settings, clock: Clock, base_url: str = APPLE_ISSUER) -> None:
        self._settings = settings
        self._clock = clock
        self._base_url = base_url

    async def fetch_refresh_token(self, authorization_code: str) -> str:
        response = await self._post_form(
            "/auth/token", code=authorization_code, grant_type="authorization_code"
        )
        return str(response.json()["refresh_token"])

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        await self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    async def _post_form(self, path: str, **fields: str) -> httpx.Response:
        credentials = {
            "client_id": self._settings.apple_client_id,
            "client_secret": self._sign_client_secret(),
        }
        try:
            async with open_http_client(base_url=self._base_url) as client:
                return (await client.post(path, data=credentials | fields)).raise_for_status()
        except httpx.HTTPError as error:
            raise UnavailableError(f"Apple {path} failed: {type(error).__name__}") from error

    def _sign_client_secret(self) -> str:
        settings = self._settings
        issued_at = int(self._clock.now().timestamp())
        claims = {
            "iss": settings.apple_team_id,
            "sub": settings.apple_client_id,
            "aud": APPLE_ISSUER,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        private_key = settings.apple_private_key.get_secret_value()
        return jwt.encode(claims, private_key, "ES256", headers={"kid": settings.apple_key_id})


def create_apple_token_client(settings: Settings, clock: Clock) -> AppleTokenClient | None:
    return HttpAppleTokenClient(settings, clock) if settings.apple_client_id else None
