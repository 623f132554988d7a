from fastapi import APIRouter

from roamlark.account_deletion.service import request_deletion
from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database

router = APIRouter(tags=["users"])


@router.delete("/profile", status_code=204)
async def delete_account(user: AuthenticatedUser, db: Database, runtime: AppRuntime) -> None:
    await request_deletion(db, runtime, user_id=user.id)
