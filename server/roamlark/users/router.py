from fastapi import APIRouter

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.users import service
from roamlark.users.currencies import CurrencyRead, get_currencies_by_code
from roamlark.users.schemas import ProfileRead, ProfileUpdate

router = APIRouter(tags=["users"])


@router.get("/profile")
async def get_profile(user: AuthenticatedUser) -> ProfileRead:
    return ProfileRead.model_validate(user)


@router.patch("/profile")
async def update_profile(
    body: ProfileUpdate, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> ProfileRead:
    await service.update_profile(db, runtime, user=user, changes=body)
    return ProfileRead.model_validate(user)


@router.get("/currencies")
async def list_currencies() -> list[CurrencyRead]:
    return list(get_currencies_by_code().values())
