"""Test logins: accounts that have completed Onboarding."""

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.auth.models import IdentityProvider
from roamlark.auth.service import get_or_create_user
from roamlark.core.runtime import Runtime
from roamlark.core.schemas import RequestModel
from roamlark.onboarding.schemas import OnboardingCreate
from roamlark.onboarding.service import complete_onboarding
from roamlark.users.models import Tier, User


class Login(RequestModel):
    email: str
    display_name: str
    tier: Tier = Tier.FREE


FREE_LOGIN = Login(email="free@example.com", display_name="Jonas")
PLATINUM_LOGIN = Login(email="platinum@example.com", display_name="Maya", tier=Tier.PLATINUM)
TEST_LOGINS = [FREE_LOGIN, PLATINUM_LOGIN]


async def get_or_create_login_user(db: AsyncSession, runtime: Runtime, login: Login) -> User:
    user = await get_or_create_user(
        db,
        provider=IdentityProvider.EMAIL,
        subject=login.email,
        contact=login.email,
        now=runtime.clock.now(),
    )
    if not user.is_onboarded:
        answers = OnboardingCreate(
            display_name=login.display_name,
            currency="EUR",
            companion_name="Pip",
            time_zone="Europe/Lisbon",
        )
        await complete_onboarding(db, runtime, user_id=user.id, answers=answers)
        user.tier = login.tier
        await db.flush()
    return user
