from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.core.short_codes import normalize_short_code
from roamlark.stars.ledger import award_stars
from roamlark.stars.models import StarEvent, StarEventKind
from roamlark.users.models import User
from roamlark.users.service import lock_user

DAILY_REFERRAL_LIMIT = 5


async def find_referrer(db: AsyncSession, *, code: str, new_user: User) -> User | None:
    """Return the owner of `code`, if that is another user who has completed Onboarding."""
    referrers = await db.scalars(
        select(User).where(
            User.referral_code == normalize_short_code(code),
            User.id != new_user.id,
            User.onboarded_at.is_not(None),
            User.deleted_at.is_(None),
        )
    )
    return referrers.one_or_none()


async def apply_referral(db: AsyncSession, runtime: Runtime, *, code: str, new_user: User) -> None:
    """Link `new_user` to the owner of `code`, who earns Stars within the daily limit."""
    referrer = await find_referrer(db, code=code, new_user=new_user)
    if referrer is None:
        return
    new_user.referred_by = referrer.id

    # The row lock prevents concurrent sign-ups from exceeding DAILY_REFERRAL_LIMIT.
    await lock_user(db, user_id=referrer.id)
    recent_referrals = select(func.count()).where(
        StarEvent.user_id == referrer.id,
        StarEvent.kind == StarEventKind.REFERRAL,
        StarEvent.created_at > runtime.clock.now() - timedelta(days=1),
    )
    if (await db.scalars(recent_referrals)).one() < DAILY_REFERRAL_LIMIT:
        await award_stars(
            db,
            runtime,
            user_id=referrer.id,
            kind=StarEventKind.REFERRAL,
            ref_id=str(new_user.id),
            referred_user_id=new_user.id,
        )
