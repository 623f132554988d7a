"""Records that a Plan changed, and tells its members' open apps."""

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.plans.models import Plan
from roamlark.plans.schedule import get_day_end


def notify_members(db: AsyncSession, runtime: Runtime, *, plan: Plan) -> None:
    user_ids = [plan.owner_id, *(guest.user_id for guest in plan.guests if guest.user_id)]
    notify_after_commit(db, runtime, user_ids=user_ids, topics=[Topic.PLANS, Topic.TODAY])


async def save_change(db: AsyncSession, runtime: Runtime, *, plan: Plan) -> None:
    plan.updated_at = runtime.clock.now()
    await db.flush()
    notify_members(db, runtime, plan=plan)


async def save_itinerary_change(db: AsyncSession, runtime: Runtime, *, plan: Plan) -> None:
    plan.version += 1
    plan.ends_at = get_day_end(plan, plan.day_count)
    await save_change(db, runtime, plan=plan)
