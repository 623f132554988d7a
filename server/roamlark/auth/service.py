"""What all sign-in methods share."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.adapters.container import Adapters
from roamlark.auth.models import Identity, IdentityProvider
from roamlark.core.errors import UnavailableError
from roamlark.core.rate_limits import RateLimit
from roamlark.users.models import AuthMethod, User
from roamlark.users.service import create_user

ATTEMPTS_PER_IP = RateLimit("sign_in_attempts_per_ip", "100/15 minutes")

AUTH_METHOD_BY_PROVIDER = {
    IdentityProvider.APPLE: AuthMethod.PLATFORM,
    IdentityProvider.GOOGLE: AuthMethod.PLATFORM,
    IdentityProvider.PHONE: AuthMethod.PHONE,
    IdentityProvider.EMAIL: AuthMethod.EMAIL,
}


class SignInMethodUnavailableError(UnavailableError):
    code = "sign_in_method_unavailable"


def list_sign_in_providers(adapters: Adapters) -> list[IdentityProvider]:
    senders = {
        IdentityProvider.PHONE: adapters.sms_sender,
        IdentityProvider.EMAIL: adapters.mail_sender,
    }
    return [
        *adapters.identity_platforms,
        *(provider for provider, sender in senders.items() if sender),
    ]


async def get_or_create_user(
    db: AsyncSession,
    *,
    provider: IdentityProvider,
    subject: str,
    contact: str | None,
    now: datetime,
) -> User:
    # The lock makes parallel first sign-ins of one identity create one account.
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"{provider}:{subject}"))))
    user = await db.scalar(
        select(User)
        .join(Identity)
        .where(Identity.provider == provider, Identity.subject == subject)
    )
    if user is None:
        auth_method = AUTH_METHOD_BY_PROVIDER[provider]
        user = await create_user(db, auth_method=auth_method, contact=contact, now=now)
        db.add(Identity(provider=provider, subject=subject, user_id=user.id))
        await db.flush()
    return user
