"""Sign-in with a one-time code sent by e-mail or SMS."""

from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.auth import challenges
from roamlark.auth.models import IdentityProvider, SignInChallenge
from roamlark.auth.phone_numbers import format_phone_number
from roamlark.auth.service import ATTEMPTS_PER_IP, SignInMethodUnavailableError, get_or_create_user
from roamlark.core.errors import RateLimitError
from roamlark.core.rate_limits import RateLimit
from roamlark.core.runtime import Runtime
from roamlark.users.models import User

CODES_PER_ADDRESS = RateLimit("codes_per_address", "5/15 minutes")
CODES_PER_IP = RateLimit("codes_per_ip", "30/15 minutes")
SMS_PER_IP = RateLimit("sms_per_ip", "30/day")


async def send_email_code(
    db: AsyncSession, runtime: Runtime, *, email: str, client_ip: str
) -> UUID:
    mail_sender = runtime.adapters.mail_sender
    if mail_sender is None:
        raise SignInMethodUnavailableError("SMTP_HOST is not configured")

    async def deliver_code(code: str) -> None:
        await mail_sender.send_mail(
            recipient=email,
            subject=f"{code} is your Roamlark code",
            body=(
                f"Your Roamlark sign-in code is {code}.\n\n"
                f"It works once, for {challenges.CODE_LIFETIME_MINUTES} minutes. "
                "If you didn't ask for it, you can ignore this e-mail.\n"
            ),
        )

    return await _start_challenge(
        db, runtime, IdentityProvider.EMAIL, email, client_ip, deliver_code
    )


async def send_phone_code(
    db: AsyncSession, runtime: Runtime, *, phone_number: str, client_ip: str
) -> UUID:
    sms_sender = runtime.adapters.sms_sender
    if sms_sender is None:
        raise SignInMethodUnavailableError("SMS_GATEWAY_URL is not configured")
    overall_limit = RateLimit("sms_overall", f"{runtime.settings.sms_daily_limit}/day")

    async def deliver_code(code: str) -> None:
        await runtime.rate_limiter.consume(SMS_PER_IP, client_ip)
        try:
            await runtime.rate_limiter.consume(overall_limit, "all")
        except RateLimitError as error:
            raise SignInMethodUnavailableError("SMS_DAILY_LIMIT is reached") from error
        await sms_sender.send_sms(phone_number=phone_number, text=f"Your Roamlark code is {code}.")

    return await _start_challenge(
        db, runtime, IdentityProvider.PHONE, phone_number, client_ip, deliver_code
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
    provider, address = challenge.provider, challenge.address
    contact = format_phone_number(address) if provider is IdentityProvider.PHONE else address
    return await get_or_create_user(
        db, provider=provider, subject=address, contact=contact, now=now
    )


async def _start_challenge(
    db: AsyncSession,
    runtime: Runtime,
    provider: IdentityProvider,
    address: str,
    client_ip: str,
    deliver_code: Callable[[str], Awaitable[None]],
) -> UUID:
    """Deliver a new code to the normalized `address`, and return its challenge id."""
    await runtime.rate_limiter.consume(CODES_PER_IP, client_ip)
    await runtime.rate_limiter.consume(CODES_PER_ADDRESS, address)
    previous_challenge = await db.get(SignInChallenge, (provider, address))
    challenges.reject_locked_challenge(previous_challenge, runtime.clock.now())
    # Releases the connection for the duration of the delivery.
    await db.commit()

    code = challenges.generate_code()
    await deliver_code(code)
    return await challenges.store_challenge(
        db, provider=provider, address=address, code=code, now=runtime.clock.now()
    )
