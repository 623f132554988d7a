"""Creates, changes and deletes Plans. A `plan` argument comes from `lock_owned_plan`."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.places.cities import City
from roamlark.plans.changes import notify_members, save_itinerary_change
from roamlark.plans.days import require_day_count, set_city, set_dates
from roamlark.plans.items import NewItem, build_day_rows, require_day, require_item_capacity
from roamlark.plans.models import Plan, PlanDay
from roamlark.plans.queries import load_plan, lock_owned_plan
from roamlark.users.models import User

TOKEN_BYTE_COUNT = 16


@dataclass(frozen=True)
class NewDay:
    city: City | None
    items: Sequence[NewItem] = ()
    title: str | None = None


def generate_link_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


async def create_plan(
    db: AsyncSession,
    runtime: Runtime,
    *,
    plan_id: UUID,
    owner: User,
    title: str,
    start_date: date,
    days: Sequence[NewDay],
) -> Plan:
    """Create a Plan. A repeated call with the same `plan_id` returns the existing one."""
    now = runtime.clock.now()
    # `replace_itinerary` sets `end_date`, `ends_at` and the first version.
    statement = insert(Plan).values(
        id=plan_id,
        owner_id=owner.id,
        title=title,
        start_date=start_date,
        end_date=start_date,
        ends_at=now,
        share_token=generate_link_token(),
        version=0,
        created_at=now,
        updated_at=now,
    )
    inserted_id = await db.scalar(statement.on_conflict_do_nothing().returning(Plan.id))
    plan = await lock_owned_plan(db, plan_id=plan_id, owner_id=owner.id)
    if inserted_id is None:
        return plan
    return await replace_itinerary(db, runtime, plan=plan, start_date=start_date, days=days)


async def replace_itinerary(
    db: AsyncSession, runtime: Runtime, *, plan: Plan, start_date: date, days: Sequence[NewDay]
) -> Plan:
    """Replace the dates, days and items. An item whose id is absent from `days` is deleted."""
    require_day_count(len(days))
    require_item_capacity(sum(len(new_day.items) for new_day in days))
    plan.start_date = start_date
    plan.end_date = plan.get_date(len(days))
    plan.days = [
        PlanDay(
            day=day,
            title=new_day.title,
            city_id=new_day.city.id if new_day.city else None,
            time_zone=(new_day.city or plan.owner).time_zone,
        )
        for day, new_day in enumerate(days, start=1)
    ]
    plan.items = [
        row
        for day, new_day in enumerate(days, start=1)
        for row in build_day_rows(plan, day, new_day.items)
    ]
    await save_itinerary_change(db, runtime, plan=plan)
    return await load_plan(db, plan_id=plan.id)


async def update_plan(
    db: AsyncSession,
    runtime: Runtime,
    *,
    plan: Plan,
    title: str | None = None,
    city: City | None = None,
    start_date: date | None = None,
    end_date: date | None = None,
) -> None:
    """Change the values that are given. `city` replaces the first city of the trip."""
    plan.title = title or plan.title
    if start_date or end_date:
        set_dates(plan, start_date or plan.start_date, end_date or plan.end_date)
    if city:
        set_city(plan, 1, city)
    await save_itinerary_change(db, runtime, plan=plan)


async def change_city(
    db: AsyncSession, runtime: Runtime, *, plan: Plan, first_day: int, city: City
) -> None:
    require_day(plan, first_day)
    set_city(plan, first_day, city)
    await save_itinerary_change(db, runtime, plan=plan)


async def delete_plan(db: AsyncSession, runtime: Runtime, *, plan: Plan) -> None:
    notify_members(db, runtime, plan=plan)
    await db.execute(delete(Plan).where(Plan.id == plan.id))
