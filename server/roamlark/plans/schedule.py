"""Converts a Plan's day numbers and wall-clock times to instants in the destination's zone."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from roamlark.plans.models import Plan, PlanItem


def get_day_zone(plan: Plan, day: int) -> ZoneInfo:
    return ZoneInfo(plan.days[day - 1].time_zone)


def get_day_start(plan: Plan, day: int) -> datetime:
    return datetime.combine(plan.get_date(day), time.min, get_day_zone(plan, day))


def get_day_end(plan: Plan, day: int) -> datetime:
    return get_day_start(plan, day) + timedelta(days=1)


def get_item_time(item: PlanItem) -> time | None:
    return item.ride.local_pickup_at.time() if item.ride else item.time


def get_item_start(plan: Plan, item: PlanItem) -> datetime | None:
    if item.ride:
        return item.ride.local_pickup_at
    if item.time is None:
        return None
    zone = ZoneInfo(item.place.time_zone) if item.place else get_day_zone(plan, item.day)
    return datetime.combine(plan.get_date(item.day), item.time, zone)


def add_minutes(instant: datetime, minute_count: int) -> datetime:
    """Add elapsed time. Plain addition would ignore a change of UTC offset in between."""
    return (instant.astimezone(UTC) + timedelta(minutes=minute_count)).astimezone(instant.tzinfo)
