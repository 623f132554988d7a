"""Dependencies and responses that the Plan routers share."""

from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Response

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.plans.models import Plan
from roamlark.plans.queries import (
    get_visible_plan_without_items,
    load_plan_without_items,
    lock_owned_plan,
)
from roamlark.plans.response_schemas import PlanDetail
from roamlark.plans.responses import load_plan_detail


class CalendarResponse(Response):
    media_type = "text/calendar"


async def get_requested_plan(plan_id: UUID, user: AuthenticatedUser, db: Database) -> Plan:
    return await get_visible_plan_without_items(db, plan_id=plan_id, user_id=user.id)


async def lock_requested_plan(plan_id: UUID, user: AuthenticatedUser, db: Database) -> Plan:
    return await lock_owned_plan(db, plan_id=plan_id, owner_id=user.id)


async def create_detail_loader(
    user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> Callable[[UUID], Awaitable[PlanDetail]]:
    """Return a function that reads a changed Plan again, as the response to the change."""

    async def load_detail(plan_id: UUID) -> PlanDetail:
        plan = await load_plan_without_items(db, plan_id=plan_id)
        return await load_plan_detail(db, runtime, plan=plan, viewer_id=user.id)

    return load_detail


VisiblePlan = Annotated[Plan, Depends(get_requested_plan)]
OwnedPlan = Annotated[Plan, Depends(lock_requested_plan)]
DetailLoader = Annotated[Callable[[UUID], Awaitable[PlanDetail]], Depends(create_detail_loader)]
