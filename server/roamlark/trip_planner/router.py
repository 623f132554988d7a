from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.plans.models import MAX_DAY_COUNT
from roamlark.trip_planner import drafts, tidying
from roamlark.trip_planner.cards import get_draft_card
from roamlark.trip_planner.schemas import TidyResultRead, TripDraftRead

router = APIRouter(tags=["trip_planner"])


@router.get("/trip-drafts/{draft_id}")
async def get_trip_draft(draft_id: UUID, user: AuthenticatedUser, db: Database) -> TripDraftRead:
    return await get_draft_card(db, user_id=user.id, draft_id=draft_id)


@router.post("/trip-drafts/{draft_id}/save")
async def save_trip_draft(
    draft_id: UUID, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> TripDraftRead:
    await drafts.save_draft(db, runtime, draft_id=draft_id, user=user)
    return await get_draft_card(db, user_id=user.id, draft_id=draft_id)


@router.post("/trip-drafts/{draft_id}/apply")
async def apply_trip_draft(
    draft_id: UUID, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> TripDraftRead:
    await drafts.apply_proposal(db, runtime, draft_id=draft_id, user_id=user.id)
    return await get_draft_card(db, user_id=user.id, draft_id=draft_id)


@router.post("/plans/{plan_id}/days/{day}/tidy")
async def tidy_plan_day(
    plan_id: UUID,
    day: Annotated[int, Path(ge=1, le=MAX_DAY_COUNT)],
    user: AuthenticatedUser,
    db: Database,
    runtime: AppRuntime,
) -> TidyResultRead:
    return await tidying.tidy_plan_day(
        db, runtime, plan_id=plan_id, owner_id=user.id, day_number=day
    )
