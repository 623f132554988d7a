"""Verification of the identity tokens of Apple and Google."""

import hashlib
from datetime import datetime

from jose import JOSEError, jwt
from pydantic import BaseModel, ValidationError

from roamlark.adapters.apple_tokens import APPLE_ISSUER
from roamlark.adapters.identity import IdentityPlatform
from roamlark.auth.models import IdentityProvider
from roamlark.core.errors import InvalidRequestError

TOKEN_ALGORITHM = "RS256"
ISSUERS_BY_PROVIDER = {
    IdentityProvider.APPLE: (APPLE_ISSUER,),
    IdentityProvider.GOOGLE: ("https://accounts.google.com", "accounts.google.com"),
}


class IdentityTokenError(InvalidRequestError):
    code = "identity_token_invalid"


class IdentityClaims(BaseModel):
    sub: str
    exp: datetime
    nonce: str | None = None
    email: str | None = None


def hash_nonce(nonce: str) -> str:
    """Return the `nonce` claim that Apple issues for `nonce`."""
    return hashlib.sha256(nonce.encode()).hexdigest()


async def verify_identity_token(
    token: str, *, provider: IdentityProvider, platform: IdentityPlatform, now: datetime
) -> IdentityClaims:
    """Check the signature, issuer, audience and expiry of `token`, and return its claims."""
    try:
        key = await platform.key_set.get_key(str(jwt.get_unverified_header(token).get("kid")))
        if key is None:
            raise IdentityTokenError("identity token names an unknown key id")
        payload = jwt.decode(
            token,
            key,
            algorithms=[TOKEN_ALGORITHM],
            audience=platform.client_id,
            issuer=ISSUERS_BY_PROVIDER[provider],
            # The expiry is checked below, against the injected clock.
            options={"require_aud": True, "verify_exp": False, "verify_at_hash": False},
        )
        claims = IdentityClaims.model_validate(payload)
    except (JOSEError, RecursionError, ValidationError) as error:
        raise IdentityTokenError(f"identity token is invalid: {type(error).__name__}") from None
    if claims.exp <= now:
        raise IdentityTokenError(f"identity token expired at exp={claims.exp}")
    return claims
