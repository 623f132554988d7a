"""Summaries of a user's Plans, for the Plans list and Today."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.plans.models import Plan
from roamlark.plans.queries import (
    STOP_COUNT,
    build_visibility_condition,
    select_plans_without_items,
)
from roamlark.plans.response_schemas import PlanPage, TodayRead
from roamlark.plans.responses import build_plan_summary
from roamlark.plans.timeline import build_plan_ride
from roamlark.rides.service import list_booked_rides

MAX_TODAY_PLAN_COUNT = 100
RIDE_DISPLAY_DURATION = timedelta(hours=1)


class PlanPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


async def list_plans(
    db: AsyncSession,
    runtime: Runtime,
    *,
    user_id: UUID,
    period: PlanPeriod,
    limit: int,
    offset: int = 0,
) -> PlanPage:
    """Return Plans nearest to the present first. `UPCOMING` includes Plans in progress."""
    statement = select_plans_without_items().where(build_visibility_condition(user_id))
    now = runtime.clock.now()
    if period == PlanPeriod.UPCOMING:
        statement = statement.where(Plan.ends_at > now).order_by(Plan.start_date, Plan.id)
    else:
        statement = statement.where(Plan.ends_at <= now).order_by(Plan.start_date.desc(), Plan.id)

    result = await db.execute(statement.add_columns(STOP_COUNT).offset(offset).limit(limit + 1))
    rows = result.unique().all()
    return PlanPage(
        items=[
            build_plan_summary(plan, viewer_id=user_id, stop_count=stop_count)
            for plan, stop_count in rows[:limit]
        ],
        next_offset=offset + limit if len(rows) > limit else None,
    )


async def get_today(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> TodayRead:
    """Return what the app keeps offline. It picks the current item itself, by the phone's clock."""
    page = await list_plans(
        db, runtime, user_id=user_id, period=PlanPeriod.UPCOMING, limit=MAX_TODAY_PLAN_COUNT
    )
    rides = await list_booked_rides(
        db, user_id=user_id, since=runtime.clock.now() - RIDE_DISPLAY_DURATION
    )
    return TodayRead(
        plans=page.items, rides=[build_plan_ride(ride, viewer_id=user_id) for ride in rides]
    )
