"""One-time codes: creation, verification and lockout."""

import asyncio
import math
import secrets
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from passlib.context import CryptContext
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.auth.models import IdentityProvider, SignInChallenge
from roamlark.core.errors import InvalidRequestError, RateLimitError

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
FIRST_LOCKOUT_MINUTES = 5
MAX_LOCKOUT_MINUTES = 24 * 60

code_hasher = CryptContext(schemes=["pbkdf2_sha256"], pbkdf2_sha256__rounds=29_000)


class IncorrectCodeError(InvalidRequestError):
    code = "code_incorrect"


class ExpiredCodeError(InvalidRequestError):
    code = "code_expired"


class SignInLockedError(RateLimitError):
    code = "sign_in_locked"


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"


def reject_locked_challenge(challenge: SignInChallenge | None, now: datetime) -> None:
    if challenge and challenge.locked_until and challenge.locked_until > now:
        raise SignInLockedError(
            f"sign-in is locked after failure_count={challenge.failure_count}",
            retry_after_minutes=math.ceil((challenge.locked_until - now) / timedelta(minutes=1)),
        )


async def store_challenge(
    db: AsyncSession, *, provider: IdentityProvider, address: str, code: str, now: datetime
) -> UUID:
    """Replace the code of `address`, keep its failure count, and return the new challenge id."""
    challenge_id = uuid4()
    code_columns = {
        "id": challenge_id,
        "code_hash": await asyncio.to_thread(code_hasher.hash, code),
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await db.execute(
        insert(SignInChallenge)
        .values(provider=provider, address=address, **code_columns)
        .on_conflict_do_update(index_elements=["provider", "address"], set_=code_columns)
    )
    return challenge_id


async def consume_challenge(
    db: AsyncSession, *, challenge_id: UUID, code: str, now: datetime
) -> SignInChallenge:
    """Delete and return the challenge if `code` is correct. Otherwise count a failure and raise."""
    # The row lock makes parallel attempts count one by one.
    challenge = await db.scalar(
        select(SignInChallenge).where(SignInChallenge.id == challenge_id).with_for_update()
    )
    reject_locked_challenge(challenge, now)
    if challenge is None or challenge.expires_at <= now:
        raise ExpiredCodeError(f"challenge_id={challenge_id} is expired, replaced or used")

    if await asyncio.to_thread(code_hasher.verify, code, challenge.code_hash):
        await db.delete(challenge)
        return challenge

    _record_failure(challenge, now)
    # The failure count must outlive the error raised below.
    await db.commit()
    reject_locked_challenge(challenge, now)
    raise IncorrectCodeError(
        f"code does not match challenge_id={challenge_id}",
        count=MAX_ATTEMPT_COUNT - challenge.failure_count % MAX_ATTEMPT_COUNT,
    )


def _record_failure(challenge: SignInChallenge, now: datetime) -> None:
    """Each `MAX_ATTEMPT_COUNT` failures expire the code and double the lockout."""
    challenge.failure_count += 1
    lockout_count, remainder = divmod(challenge.failure_count, MAX_ATTEMPT_COUNT)
    if remainder == 0:
        lockout_minutes = min(FIRST_LOCKOUT_MINUTES * 2 ** (lockout_count - 1), MAX_LOCKOUT_MINUTES)
        challenge.locked_until = now + timedelta(minutes=lockout_minutes)
        challenge.expires_at = now
