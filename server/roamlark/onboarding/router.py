from fastapi import APIRouter

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.onboarding import service
from roamlark.onboarding.schemas import OnboardingCreate
from roamlark.users.schemas import ProfileRead

router = APIRouter(tags=["onboarding"])


@router.post("/onboarding")
async def complete_onboarding(
    body: OnboardingCreate, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> ProfileRead:
    onboarded_user = await service.complete_onboarding(db, runtime, user_id=user.id, answers=body)
    return ProfileRead.model_validate(onboarded_user)
