from fastapi import APIRouter

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.subscriptions import service
from roamlark.subscriptions.schemas import SubscriptionCreate
from roamlark.users.schemas import ProfileRead

router = APIRouter(tags=["subscriptions"])


@router.post("/subscriptions")
async def activate_subscription(
    body: SubscriptionCreate, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> ProfileRead:
    """Set the user's tier from a proof of purchase that the store accepts."""
    subscriber = await service.activate_subscription(db, runtime, user_id=user.id, proof=body.proof)
    return ProfileRead.model_validate(subscriber)
