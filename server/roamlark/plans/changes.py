"""Records that a Plan changed, and tells its members' open apps."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.plans.models import Guest, Plan, PlanItem
from roamlark.plans.schedule import get_day_end

PLAN_TOPICS = [Topic.PLANS, Topic.TODAY]


def notify_members(db: AsyncSession, runtime: Runtime, *, plan: Plan) -> None:
    user_ids = [plan.owner_id, *(guest.user_id for guest in plan.guests if guest.user_id)]
    notify_after_commit(db, runtime, user_ids=user_ids, topics=PLAN_TOPICS)


async def save_change(db: AsyncSession, runtime: Runtime, *, plan: Plan) -> None:
    plan.updated_at = runtime.clock.now()
    await db.flush()
    notify_members(db, runtime, plan=plan)


async def save_itinerary_change(db: AsyncSession, runtime: Runtime, *, plan: Plan) -> None:
    plan.version += 1
    plan.ends_at = get_day_end(plan, plan.day_count)
    await save_change(db, runtime, plan=plan)


async def save_ride_change(db: AsyncSession, runtime: Runtime, *, ride_id: UUID) -> None:
    """Record a change to every Plan that shows the ride. The ride's service notifies the owner."""
    plan_ids = select(PlanItem.plan_id).where(PlanItem.ride_id == ride_id)
    now = runtime.clock.now()
    await db.execute(update(Plan).where(Plan.id.in_(plan_ids)).values(updated_at=now))
    user_ids = await db.scalars(select(Guest.user_id).where(Guest.plan_id.in_(plan_ids)))
    notify_after_commit(db, runtime, user_ids=filter(None, user_ids), topics=PLAN_TOPICS)
