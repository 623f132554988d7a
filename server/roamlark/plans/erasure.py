from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.plans.guests import delete_guest
from roamlark.plans.models import Plan
from roamlark.plans.queries import build_visibility_condition, lock_plan
from roamlark.plans.service import delete_plan


async def erase_user_data(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> None:
    """Delete the user's Plans and guest rows. Unlike a cascade, this notifies other members."""
    plan_ids = await db.scalars(
        select(Plan.id).where(build_visibility_condition(user_id)).order_by(Plan.id)
    )
    for plan_id in plan_ids.all():
        plan = await lock_plan(db, Plan.id == plan_id)
        if plan and plan.owner_id == user_id:
            await delete_plan(db, runtime, plan=plan)
        elif plan and (guest := plan.find_guest(user_id)):
            await delete_guest(db, runtime, plan=plan, guest=guest)
