"""What a user has planned, across the Plans that they own or have not declined."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.places.categories import Category
from roamlark.places.cities import City
from roamlark.places.models import Place
from roamlark.plans.days import get_day_city
from roamlark.plans.models import Plan, PlanItem, Rsvp
from roamlark.plans.queries import build_visibility_condition, select_plans
from roamlark.plans.schedule import get_day_end, get_day_start, get_item_start


@dataclass(frozen=True)
class DatedItem:
    plan: Plan
    date: dt.date
    item: PlanItem
    starts_at: dt.datetime | None


@dataclass(frozen=True)
class Stay:
    plan: Plan
    day: int
    is_in_progress: bool
    city: City | None
    hotel: Place | None


def _select_attended_plans(user_id: UUID) -> Select[Plan]:
    has_declined = Plan.guests.any(user_id=user_id, rsvp=Rsvp.DECLINED)
    return (
        select_plans()
        .where(build_visibility_condition(user_id), ~has_declined)
        .order_by(Plan.start_date, Plan.id)
    )


async def list_items_by_date(
    db: AsyncSession, *, user_id: UUID, start_date: dt.date, end_date: dt.date
) -> list[DatedItem]:
    """Return the items between two dates, inclusive, by date and then in each Plan's order."""
    plans = await db.scalars(
        _select_attended_plans(user_id).where(
            Plan.start_date <= end_date, Plan.end_date >= start_date
        )
    )
    dated_items = [
        DatedItem(plan, plan.get_date(item.day), item, get_item_start(plan, item))
        for plan in plans.unique()
        for item in plan.items
        if start_date <= plan.get_date(item.day) <= end_date
    ]
    return sorted(dated_items, key=lambda dated_item: dated_item.date)


async def find_current_stay(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> Stay | None:
    """Return today's city and hotel in the Plan in progress, or else day 1 of the next Plan."""
    now = runtime.clock.now()
    plan = await db.scalar(_select_attended_plans(user_id).where(Plan.ends_at > now).limit(1))
    if plan is None:
        return None
    plan_day = next(plan_day for plan_day in plan.days if get_day_end(plan, plan_day.day) > now)
    return Stay(
        plan=plan,
        day=plan_day.day,
        is_in_progress=get_day_start(plan, 1) <= now,
        city=get_day_city(plan_day),
        hotel=find_hotel(plan, plan_day.day),
    )


def find_hotel(plan: Plan, day: int) -> Place | None:
    """Return the hotel among the items in the city of `day`: the latest so far, else the next."""
    hotels_by_day = {
        item.day: item.place
        for item in plan.items
        if item.place
        and item.place.category == Category.HOTEL
        and plan.days[item.day - 1].city_id == plan.days[day - 1].city_id
    }
    if not hotels_by_day:
        return None
    elapsed_days = (hotel_day for hotel_day in hotels_by_day if hotel_day <= day)
    return hotels_by_day[max(elapsed_days, default=min(hotels_by_day))]
