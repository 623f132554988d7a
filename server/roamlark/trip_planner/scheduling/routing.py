"""States one day as an orienteering problem, and turns the solver's tour into timed stops."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import combinations, pairwise

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import Day, Itinerary, Stop, TripPlace
from roamlark.trip_planner.minutes import MINUTES_PER_DAY
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.greedy_tours import build_greedy_tours
from roamlark.trip_planner.scheduling.orienteering import (
    Matrix,
    OrienteeringProblem,
    TourLimits,
    Visit,
)
from roamlark.trip_planner.scheduling.quotas import Quota, count_demands
from roamlark.trip_planner.scheduling.scoring import measure_leg
from roamlark.trip_planner.scheduling.timing import assign_spans
from roamlark.trip_planner.scheduling.windows import Window, get_day_start

# A search length is the number of iterations without improvement after which the solver stops.
MIN_SEARCH_LENGTH = 25
MAX_SEARCH_LENGTH = 80
SEARCH_LENGTH_PER_TRIP = 220
NEIGHBOR_COUNT = 14
MAX_SOLVER_SECONDS = 0.5
REPETITION_COST = 140
FOOD_CATEGORIES = {Category.RESTAURANT, Category.CAFE}


@dataclass(frozen=True)
class Option:
    """A stop at one of its possible times. The solver selects at most one option per stop."""

    stop: Stop
    window: Window
    score: int
    group_key: str | None = None
    """Of the options that share this key, the solver also selects at most one."""

    @cached_property
    def demands(self) -> Counter[str]:
        return count_demands(self.stop.place, self.window.role, self.window.earliest_start)


def route_day(
    day: Day,
    options: Sequence[Option],
    quota: Quota,
    preferences: TripPreferences,
    *,
    repetition_cost: int = REPETITION_COST,
    search_length: int = MAX_SEARCH_LENGTH,
) -> Day:
    """Return `day` with its upcoming stops replaced by the best route through `options`."""
    origin, start_minute = find_departure(day, preferences)
    quota = _select_binding_limits(quota, options)
    places = list({option.stop.place.id: option.stop.place for option in options}.values())
    location_indexes = {place.id: index for index, place in enumerate(places, start=1)}
    travel_times, travel_costs = build_matrices(
        places, preferences, origin=origin, destination=day.hotel, repetition_cost=repetition_cost
    )
    visits = [
        _build_visit(option, location_indexes[option.stop.place.id], quota) for option in options
    ]
    # Each window already ends within the day, and the way home may take longer.
    limits = TourLimits(start_minute, 2 * MINUTES_PER_DAY, tuple(quota.values()))
    problem = OrienteeringProblem(visits, travel_times, [limits], travel_costs)
    [tour] = solve_problem(problem, search_length)

    path = [0, *(visits[index].location_index for index in tour)]
    leg_minutes = [travel_times[start][end] for start, end in pairwise(path)]
    spans = assign_spans([options[index].window for index in tour], leg_minutes, start_minute)
    stops = (
        replace(options[index].stop, role=options[index].window.role, span=span)
        for index, span in zip(tour, spans, strict=True)
    )
    return replace(day, stops=(*day.past_stops, *stops))


def get_search_length(itinerary: Itinerary) -> int:
    """A long trip searches less for each day, which bounds the time that its answer takes."""
    search_length = SEARCH_LENGTH_PER_TRIP // len(itinerary.days)
    return min(max(search_length, MIN_SEARCH_LENGTH), MAX_SEARCH_LENGTH)


def solve_problem(problem: OrienteeringProblem, search_length: int) -> list[list[int]]:
    # Imported on use, so that only the planner's worker processes load PyVRP.
    from roamlark.trip_planner.scheduling.solver import solve_orienteering

    return solve_orienteering(
        problem,
        max_seconds=MAX_SOLVER_SECONDS * len(problem.tours),
        max_stalled_iteration_count=search_length,
        neighbor_count=NEIGHBOR_COUNT,
        initial_tours=build_greedy_tours(problem),
    )


def is_repetitive(place: TripPlace, next_place: TripPlace) -> bool:
    if place.category == next_place.category == Category.LANDMARK:
        return place.kind == next_place.kind
    categories = {place.category, next_place.category}
    return len(categories) == 1 or categories == FOOD_CATEGORIES


def find_departure(day: Day, preferences: TripPreferences) -> tuple[TripPlace | None, int]:
    """Return where and when the traveller sets out for the first upcoming stop."""
    start_minute = max(get_day_start(preferences), day.earliest_minute, day.elapsed_minute)
    past_stops = day.past_stops
    end_minutes = [stop.span.end for stop in past_stops if stop.span]
    return past_stops[-1].place if past_stops else day.hotel, max([start_minute, *end_minutes])


def _select_binding_limits(quota: Quota, options: Sequence[Option]) -> Quota:
    """Drop the limits that `options` cannot exceed, because each one slows the solver."""
    demands: Counter[str] = Counter()
    for option in options:
        demands.update(option.demands)
    return {key: limit for key, limit in quota.items() if demands[key] > limit}


def _build_visit(option: Option, location_index: int, quota: Quota) -> Visit:
    stop, window = option.stop, option.window
    return Visit(
        location_index=location_index,
        duration=window.duration,
        earliest_start=window.earliest_start,
        latest_start=window.latest_start,
        score=option.score,
        group=option.group_key or stop.item_id or stop.place.name_key,
        demands=[option.demands[key] for key in quota],
    )


def build_matrices(
    places: Sequence[TripPlace],
    preferences: TripPreferences,
    *,
    origin: TripPlace | None = None,
    destination: TripPlace | None = None,
    repetition_cost: int = 0,
) -> tuple[Matrix, Matrix]:
    """Return travel times and costs. Location 0 is `origin` outbound and `destination` inbound."""
    size = len(places) + 1
    times = [[0] * size for _ in range(size)]
    costs = [[0] * size for _ in range(size)]
    for index, place in enumerate(places, start=1):
        times[0][index], costs[0][index] = measure_leg(origin, place, preferences)
        times[index][0], costs[index][0] = measure_leg(place, destination, preferences)
    for (row, place), (column, other) in combinations(enumerate(places, start=1), 2):
        minutes, cost = measure_leg(place, other, preferences)
        if is_repetitive(place, other):
            cost += repetition_cost
        times[row][column] = times[column][row] = minutes
        costs[row][column] = costs[column][row] = cost
    return times, costs
