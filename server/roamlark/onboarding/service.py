from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.onboarding.schemas import OnboardingCreate
from roamlark.stars.models import Companion
from roamlark.stars.referrals import apply_referral
from roamlark.users.models import User
from roamlark.users.service import lock_user


async def complete_onboarding(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, answers: OnboardingCreate
) -> User:
    """Store `answers`, create the companion and apply the referral, on the first call only."""
    user = await lock_user(db, user_id=user_id)
    if user.is_onboarded:
        return user

    user.display_name = answers.display_name
    user.currency = answers.currency
    user.time_zone = answers.time_zone
    user.onboarded_at = runtime.clock.now()
    db.add(Companion(user_id=user.id, name=answers.companion_name))
    await apply_referral(db, runtime, code=answers.referral_code, new_user=user)
    await db.flush()
    return user
