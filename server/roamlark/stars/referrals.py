from datetime import timedelta

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.core.short_codes import normalize_short_code
from roamlark.stars.ledger import award_stars
from roamlark.stars.models import StarEvent, StarEventKind
from roamlark.users.models import User

DAILY_REFERRAL_LIMIT = 5


def _select_referrer(code: str, new_user: User) -> Select[User]:
    """Select the owner of `code`, if that is another user who has completed Onboarding."""
    return select(User).where(
        User.referral_code == normalize_short_code(code),
        User.id != new_user.id,
        User.onboarded_at.is_not(None),
        User.deleted_at.is_(None),
    )


async def is_valid_code(db: AsyncSession, *, code: str, new_user: User) -> bool:
    return await db.scalar(_select_referrer(code, new_user)) is not None


async def apply_referral(db: AsyncSession, runtime: Runtime, *, code: str, new_user: User) -> None:
    """Link `new_user` to the owner of `code`, who earns Stars within the daily limit."""
    # The row lock prevents concurrent sign-ups from exceeding DAILY_REFERRAL_LIMIT.
    referrer = await db.scalar(_select_referrer(code, new_user).with_for_update(key_share=True))
    if referrer is None:
        return
    new_user.referred_by = referrer.id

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
