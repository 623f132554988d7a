"""Shares a city's places among the days of a stay."""

import math
from collections import Counter
from collections.abc import Sequence

from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Itinerary, Role, TripPlace
from roamlark.trip_planner.scheduling.quotas import Quota, build_quota, get_sight_effort
from roamlark.trip_planner.scheduling.windows import AFTERNOON_START


def list_later_days(itinerary: Itinerary, day: Day) -> list[Day]:
    """List the empty days after `day` in its city, which share the remaining places with it."""
    return [
        other
        for other in itinerary.days
        if other.city.id == day.city.id and other.date > day.date and not other.stops
    ]


def allocate_quota(
    itinerary: Itinerary, day: Day, places: Sequence[TripPlace], max_effort: int
) -> Quota:
    """Return the quota for `max_effort`, adjusted so that few `places` last for the whole stay."""
    later_days = list_later_days(itinerary, day)
    day_count = 1 + sum(other.latest_minute > AFTERNOON_START for other in later_days)
    distinct_places = {place.name_key: place for place in places}.values()
    sights = [*day.sights, *(place for place in distinct_places if place.is_sight)]
    efforts = [get_sight_effort(place) for place in sights]
    daily_share = max([math.ceil(sum(efforts) / day_count), *efforts])
    sight_effort = min(max_effort, daily_share)
    quota = build_quota(sight_effort, itinerary.preferences)
    # Where most sights are of one category, its usual limit would leave the day half empty.
    for category, count in Counter(place.category for place in sights).items():
        if count > len(sights) / 2:
            quota[category] += 1
    restaurant_count = sum(place.roles == MEAL_ROLES for place in distinct_places)
    if day_count > 1 and restaurant_count <= day_count:
        quota[Role.LUNCH] = 0
    return quota
