import secrets
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.auth.identity_tokens import (
    IdentityClaims,
    IdentityTokenError,
    hash_nonce,
    verify_identity_token,
)
from roamlark.auth.models import Identity, IdentityProvider
from roamlark.auth.schemas import PlatformSessionCreate
from roamlark.auth.service import ATTEMPTS_PER_IP, SignInMethodUnavailableError, get_or_create_user
from roamlark.core.encryption import encrypt_text
from roamlark.core.runtime import Runtime
from roamlark.users.models import User
from roamlark.users.schemas import MAX_NAME_LENGTH

NONCE_LIFETIME = timedelta(minutes=10)


async def create_nonce(runtime: Runtime, *, client_ip: str) -> str:
    await runtime.rate_limiter.consume(ATTEMPTS_PER_IP, client_ip)
    nonce = secrets.token_urlsafe()
    await runtime.redis.set(_get_nonce_key(runtime, hash_nonce(nonce)), 1, ex=NONCE_LIFETIME)
    return nonce


async def verify_platform_credentials(
    db: AsyncSession, runtime: Runtime, *, credentials: PlatformSessionCreate, client_ip: str
) -> User:
    """Return the user of the identity token, creating the account on first use."""
    provider, now = credentials.provider, runtime.clock.now()
    platform = runtime.adapters.identity_platforms.get(provider)
    if platform is None:
        raise SignInMethodUnavailableError(f"provider={provider} is not configured")
    await runtime.rate_limiter.consume(ATTEMPTS_PER_IP, client_ip)
    claims = await verify_identity_token(
        credentials.identity_token, provider=provider, platform=platform, now=now
    )

    # Google's sign-in library supports neither a nonce nor a revocable token.
    refresh_token = None
    if provider is IdentityProvider.APPLE:
        await _consume_nonce(runtime, claims)
        refresh_token = await _fetch_apple_refresh_token(runtime, credentials.authorization_code)

    # The identity is keyed by `sub`. The e-mail claim is only displayed and links no accounts.
    user = await get_or_create_user(
        db, provider=provider, subject=claims.sub, contact=claims.email, now=now
    )
    if not user.display_name and credentials.given_name:
        user.display_name = credentials.given_name[:MAX_NAME_LENGTH]
    if refresh_token:
        identity = await db.get_one(Identity, (provider, claims.sub))
        identity.encrypted_refresh_token = encrypt_text(runtime.settings, refresh_token)
    return user


async def _consume_nonce(runtime: Runtime, claims: IdentityClaims) -> None:
    if not claims.nonce or not await runtime.redis.delete(_get_nonce_key(runtime, claims.nonce)):
        raise IdentityTokenError("nonce claim is missing, expired or already used")


async def _fetch_apple_refresh_token(runtime: Runtime, authorization_code: str | None) -> str:
    token_client = runtime.adapters.apple_token_client
    if token_client is None or not authorization_code:
        raise IdentityTokenError("provider=apple requires authorization_code")
    return await token_client.fetch_refresh_token(authorization_code)


def _get_nonce_key(runtime: Runtime, nonce_hash: str) -> str:
    return f"{runtime.settings.redis_key_prefix}:nonces:{nonce_hash}"
