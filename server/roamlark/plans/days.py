"""Rules for a Plan's dates and for the city of each day."""

from datetime import date

from roamlark.places.cities import City, find_nearest_city, get_city
from roamlark.places.models import Place
from roamlark.plans.errors import InvalidDatesError
from roamlark.plans.models import MAX_DAY_COUNT, Plan, PlanDay, PlanItem
from roamlark.plans.ordering import assign_positions


def require_day_count(day_count: int) -> None:
    if not 1 <= day_count <= MAX_DAY_COUNT:
        raise InvalidDatesError(f"{day_count=} is outside 1..{MAX_DAY_COUNT}", limit=MAX_DAY_COUNT)


def count_days(start_date: date, end_date: date) -> int:
    """Return the length of a Plan with these dates. Raise if a Plan cannot have that length."""
    day_count = (end_date - start_date).days + 1
    require_day_count(day_count)
    return day_count


def set_dates(plan: Plan, start_date: date, end_date: date) -> None:
    """Change the dates, keeping every item.

    Items keep their dates if only the first day changes, and their day numbers otherwise. Items
    of a removed day lose their times and move to the end of the nearest remaining day.
    """
    day_count = count_days(start_date, end_date)
    day_shift = (plan.start_date - start_date).days if end_date == plan.end_date else 0
    days = range(1, day_count + 1)

    items_by_day: dict[int, list[PlanItem]] = {day: [] for day in days}
    displaced_items: list[PlanItem] = []
    for item in plan.items:
        items_by_day.get(item.day + day_shift, displaced_items).append(item)
    for item in displaced_items:
        item.time = None
        items_by_day[_clamp_day(item.day + day_shift, day_count)].append(item)
    for day, items in items_by_day.items():
        assign_positions(items, day)

    plan.days = [_copy_day(plan, old_day=day - day_shift, new_day=day) for day in days]
    plan.start_date = start_date
    plan.end_date = end_date


def get_day_city(plan_day: PlanDay) -> City | None:
    return get_city(plan_day.city_id) if plan_day.city_id else None


def set_city(plan: Plan, first_day: int, city: City) -> None:
    """Set the city of `first_day` and of the following days, up to the next change of city."""
    previous_city_id = plan.days[first_day - 1].city_id
    for plan_day in plan.days[first_day - 1 :]:
        if plan_day.city_id != previous_city_id or plan_day.city_id == city.id:
            break
        plan_day.city_id = city.id
        plan_day.time_zone = city.time_zone
        plan_day.title = None


def adopt_place_city(plan: Plan, place: Place) -> None:
    """Give a Plan that has no city the one nearest to `place`."""
    if all(plan_day.city_id is None for plan_day in plan.days):
        set_city(plan, 1, find_nearest_city(place))


def _clamp_day(day: int, day_count: int) -> int:
    return min(max(day, 1), day_count)


def _copy_day(plan: Plan, *, old_day: int, new_day: int) -> PlanDay:
    source = plan.days[_clamp_day(old_day, plan.day_count) - 1]
    return PlanDay(
        day=new_day,
        title=source.title if source.day == old_day else None,
        city_id=source.city_id,
        time_zone=source.time_zone,
    )
