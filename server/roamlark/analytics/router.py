from fastapi import APIRouter

from roamlark.analytics import service
from roamlark.analytics.schemas import EventCreate
from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.core.rate_limits import RateLimit

EVENTS_PER_USER = RateLimit("events_per_user", "120/minute")

router = APIRouter(tags=["analytics"])


@router.post("/events", status_code=204)
async def record_event(
    body: EventCreate, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> None:
    await runtime.rate_limiter.consume(EVENTS_PER_USER, str(user.id))
    await service.record_event(db, name=body.name, day=runtime.clock.now().date())
