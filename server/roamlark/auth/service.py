from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.auth import challenges
from roamlark.auth.models import Identity, IdentityProvider, SignInChallenge
from roamlark.core.errors import UnavailableError
from roamlark.core.rate_limits import RateLimit
from roamlark.core.runtime import Runtime
from roamlark.users.models import AuthMethod, User
from roamlark.users.service import create_user

CODES_PER_ADDRESS = RateLimit("codes_per_address", "5/15 minutes")
CODES_PER_IP = RateLimit("codes_per_ip", "30/15 minutes")
ATTEMPTS_PER_IP = RateLimit("code_attempts_per_ip", "100/15 minutes")

AUTH_METHOD_BY_PROVIDER = {IdentityProvider.EMAIL: AuthMethod.EMAIL}


class SignInMethodUnavailableError(UnavailableError):
    code = "sign_in_method_unavailable"


def list_sign_in_providers(runtime: Runtime) -> list[IdentityProvider]:
    return [IdentityProvider.EMAIL] if runtime.adapters.mail_sender else []


async def send_email_code(
    db: AsyncSession, runtime: Runtime, *, email: str, client_ip: str
) -> UUID:
    """Mail a one-time code to the normalized address `email`, and return its challenge id."""
    mail_sender = runtime.adapters.mail_sender
    if mail_sender is None:
        raise SignInMethodUnavailableError("SMTP_HOST is not configured")
    await runtime.rate_limiter.consume(CODES_PER_IP, client_ip)
    await runtime.rate_limiter.consume(CODES_PER_ADDRESS, email)
    previous_challenge = await db.get(SignInChallenge, (IdentityProvider.EMAIL, email))
    challenges.reject_locked_challenge(previous_challenge, runtime.clock.now())
    # Releases the connection for the duration of the SMTP call.
    await db.commit()

    code = challenges.generate_code()
    await mail_sender.send_mail(
        recipient=email,
        subject=f"{code} is your Roamlark code",
        body=(
            f"Your Roamlark sign-in code is {code}.\n\n"
            f"It works once, for {challenges.CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this e-mail.\n"
        ),
    )
    return await challenges.store_challenge(
        db, provider=IdentityProvider.EMAIL, address=email, code=code, now=runtime.clock.now()
    )


async def verify_code(
    db: AsyncSession, runtime: Runtime, *, challenge_id: UUID, code: str, client_ip: str
) -> User:
    """Return the user who owns the challenge's address, creating the account on first use."""
    await runtime.rate_limiter.consume(ATTEMPTS_PER_IP, client_ip)
    now = runtime.clock.now()
    challenge = await challenges.consume_challenge(
        db, challenge_id=challenge_id, code=code, now=now
    )
    return await get_or_create_user(
        db,
        provider=challenge.provider,
        subject=challenge.address,
        contact=challenge.address,
        now=now,
    )


async def get_or_create_user(
    db: AsyncSession,
    *,
    provider: IdentityProvider,
    subject: str,
    contact: str | None,
    now: datetime,
) -> User:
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
