"""Divides a city's best sights among the next few days, one compact group a day.

This is a team orienteering problem with one tour per day. Its clock counts days, so that a sight's
time windows are the runs of days on which it is open and in the day's area.
"""

import math
from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from itertools import combinations, groupby, islice
from statistics import median

from roamlark.trip_planner.itinerary import Day, Itinerary, Role, TripPlace
from roamlark.trip_planner.minutes import MINUTES_PER_DAY
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.allocation import allocate_quota, list_later_days
from roamlark.trip_planner.scheduling.areas import DayLimits, assign_areas
from roamlark.trip_planner.scheduling.eligibility import MAJOR_QUALITY_SCORE
from roamlark.trip_planner.scheduling.orienteering import (
    OrienteeringProblem,
    TourLimits,
    Visit,
    is_feasible_tour,
)
from roamlark.trip_planner.scheduling.quotas import (
    LONG_SIGHT_EFFORT,
    SIGHT_COUNT,
    Quota,
    get_daily_effort,
    get_sight_effort,
    list_limited_labels,
)
from roamlark.trip_planner.scheduling.ranking import is_destination, score_sights
from roamlark.trip_planner.scheduling.routing import (
    build_matrices,
    get_search_length,
    solve_problem,
)
from roamlark.trip_planner.scheduling.windows import compute_sightseeing_share, is_visitable

HighlightsByDayId = Mapping[int, Sequence[TripPlace]]

MAX_DAY_COUNT = 5
FIRST_SEARCH_FACTOR = 3
BASE_SIGHT_COUNT = 22
SIGHT_COUNT_PER_DAY = 6
ESSENTIAL_SIGHT_COUNT_PER_DAY = 1.4
ESSENTIAL_SIGHT_FACTOR = 1.5
MIN_ESSENTIAL_VISIT_MINUTES = 30
ORDINARY_SIGHT_SCORE = 230
MAX_TRAVEL_COST_FACTOR = 2.2
MAX_AREA_RADIUS_METERS = 3600
# A sight with this multiple of the median score is worth crossing town for.
OUTSTANDING_SCORE_FACTOR = 4.5
VISITED_AREA_RADIUS_METERS = 1300
NEW_AREA_FACTOR = 1.4


def assign_highlights(
    itinerary: Itinerary,
    first_day: Day,
    places: Sequence[TripPlace],
    must_see_ids: Collection[str] = (),
) -> HighlightsByDayId:
    """Return the highlights of `first_day`, and of the next empty days in its city."""
    preferences = itinerary.preferences
    days = [first_day, *list_later_days(itinerary, first_day)][:MAX_DAY_COUNT]
    sights = [
        place
        for place in places
        if place.is_sight and (place.id in must_see_ids or is_destination(place, preferences))
    ]
    city_days = [day for day in itinerary.days if day.city == first_day.city]
    scores = _boost_new_areas(city_days, sights, score_sights(itinerary, sights, must_see_ids))
    quota = allocate_quota(itinerary, first_day, sights, get_daily_effort(preferences))
    open_sights = (
        place
        for place in sorted(sights, key=lambda place: -scores[place.id])
        if any(is_visitable(place, day, preferences) for day in days)
    )
    sights = list(islice(open_sights, BASE_SIGHT_COUNT + SIGHT_COUNT_PER_DAY * len(days)))
    scores = _boost_essential_sights(len(days), sights, scores)

    limits = _list_day_limits(days, sights, scores, quota, preferences, must_see_ids)
    problem = _build_problem(limits, sights, scores, quota, preferences)
    # The first division in a city places its best sights, so it gets the longest search.
    is_first = not any(day.sights for day in city_days)
    search_length = get_search_length(itinerary) * (FIRST_SEARCH_FACTOR if is_first else 1)
    tours = _order_by_score(problem, solve_problem(problem, search_length))
    return {
        day.id: [sights[problem.visits[index].location_index - 1] for index in sorted(tour)]
        for day, tour in zip(days, tours, strict=True)
    }


def _boost_new_areas(
    days: Sequence[Day], sights: Sequence[TripPlace], scores: dict[str, float]
) -> dict[str, float]:
    """Raise the scores of the sights that are far from the middle of each of `days`."""
    centers = [day.sights[len(day.sights) // 2] for day in days if day.sights]
    return scores | {
        place.id: scores[place.id] * NEW_AREA_FACTOR
        for place in sights
        if centers and place.measure_distance(centers) > VISITED_AREA_RADIUS_METERS
    }


def _boost_essential_sights(
    day_count: int, ranked_sights: Sequence[TripPlace], scores: dict[str, float]
) -> dict[str, float]:
    """Raise the scores of the very best sights, so that no compact day displaces them."""
    major_sights = [
        place
        for place in ranked_sights
        if place.quality_score >= MAJOR_QUALITY_SCORE
        and place.visit_minutes >= MIN_ESSENTIAL_VISIT_MINUTES
    ]
    return scores | {
        place.id: scores[place.id] * ESSENTIAL_SIGHT_FACTOR
        for place in major_sights[: math.ceil(ESSENTIAL_SIGHT_COUNT_PER_DAY * day_count)]
    }


def _list_day_limits(
    days: Sequence[Day],
    sights: Sequence[TripPlace],
    scores: Mapping[str, float],
    quota: Quota,
    preferences: TripPreferences,
    must_see_ids: Collection[str],
) -> list[DayLimits]:
    """A day may take the open sights of its area, and any that is a must-see or outstanding."""
    limits = [
        DayLimits(
            quota
            | {Role.SIGHT: min(quota[Role.SIGHT], _compute_available_effort(day, preferences))},
            {place.id for place in sights if is_visitable(place, day, preferences)},
        )
        for day in days
    ]
    # The more good sights a city has, the less a day needs to travel.
    radius = MAX_AREA_RADIUS_METERS / _compute_travel_cost_factor(
        [scores[place.id] for place in sights]
    )
    min_score = OUTSTANDING_SCORE_FACTOR * median([scores[place.id] for place in sights] or [0])
    outstanding_ids = [place.id for place in sights if scores[place.id] >= min_score]
    return [
        DayLimits(day.quota, area.union(must_see_ids, outstanding_ids).intersection(day.open_ids))
        for day, area in zip(limits, assign_areas(limits, sights, scores, radius), strict=True)
    ]


def _build_problem(
    days: Sequence[DayLimits],
    sights: Sequence[TripPlace],
    scores: Mapping[str, float],
    quota: Quota,
    preferences: TripPreferences,
) -> OrienteeringProblem:
    labels_by_id = {place.id: [SIGHT_COUNT, *list_limited_labels(place)] for place in sights}
    label_counts = Counter(label for labels in labels_by_id.values() for label in labels)
    labels = [label for label, count in label_counts.items() if count > quota[label]]
    visits = [
        Visit(
            location_index=location_index,
            duration=0,
            earliest_start=first_index * MINUTES_PER_DAY,
            latest_start=last_index * MINUTES_PER_DAY,
            score=round(scores[place.id]),
            group=place.name_key,
            demands=[
                get_sight_effort(place),
                *(int(label in labels_by_id[place.id]) for label in labels),
            ],
        )
        for location_index, place in enumerate(sights, start=1)
        for first_index, last_index in _list_open_runs(place, days)
    ]
    tours = [
        TourLimits(
            start_time=index * MINUTES_PER_DAY,
            end_time=index * MINUTES_PER_DAY,
            capacities=(
                day.quota[Role.SIGHT],
                *(quota[label] for label in labels),
            ),
        )
        for index, day in enumerate(days)
    ]
    _, leg_costs = build_matrices(sights, preferences)
    cost_factor = _compute_travel_cost_factor([scores[place.id] for place in sights])
    travel_costs = [[round(cost_factor * cost) for cost in row] for row in leg_costs]
    travel_times = [[0] * len(travel_costs) for _ in travel_costs]
    return OrienteeringProblem(visits, travel_times, tours, travel_costs)


def _compute_travel_cost_factor(scores: Sequence[float]) -> float:
    """Travel takes no time on this problem's clock, so it costs the visits that it displaces."""
    return min(max(median(scores or [0]) / ORDINARY_SIGHT_SCORE, 1), MAX_TRAVEL_COST_FACTOR)


def _list_open_runs(place: TripPlace, days: Sequence[DayLimits]) -> list[tuple[int, int]]:
    """Return the first and last index of each run of `days` on which `place` can be visited."""
    groups = groupby(range(len(days)), lambda index: place.id in days[index].open_ids)
    runs = [list(indexes) for is_open, indexes in groups if is_open]
    return [(run[0], run[-1]) for run in runs]


def _compute_available_effort(day: Day, preferences: TripPreferences) -> int:
    effort = get_daily_effort(preferences, day) * compute_sightseeing_share(day, preferences)
    return max(math.ceil(effort), LONG_SIGHT_EFFORT)


def _order_by_score(problem: OrienteeringProblem, tours: Sequence[list[int]]) -> list[list[int]]:
    """Put the better groups on the earlier days, where both days allow it."""
    tours = list(tours)
    for earlier, later in combinations(range(len(tours)), 2):
        earlier_score, later_score = (
            sum(problem.visits[index].score for index in tours[day_index])
            for day_index in (earlier, later)
        )
        if (
            later_score > earlier_score
            and is_feasible_tour(problem, problem.tours[earlier], tours[later])
            and is_feasible_tour(problem, problem.tours[later], tours[earlier])
        ):
            tours[earlier], tours[later] = tours[later], tours[earlier]
    return tours
