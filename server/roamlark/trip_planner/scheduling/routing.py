"""States one day as an orienteering problem, and turns the solver's tour into timed stops."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import combinations, pairwise

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import Day, Stop, TripPlace
from roamlark.trip_planner.minutes import MINUTES_PER_DAY
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.greedy_tour import build_greedy_tour
from roamlark.trip_planner.scheduling.orienteering import Matrix, OrienteeringProblem, Visit
from roamlark.trip_planner.scheduling.quotas import Quota, count_demands
from roamlark.trip_planner.scheduling.scoring import measure_leg
from roamlark.trip_planner.scheduling.timing import assign_spans
from roamlark.trip_planner.scheduling.windows import Window, get_day_start

MAX_ITERATION_COUNT = 200
MAX_SOLVER_SECONDS = 0.2
REPETITION_COST = 140
FOOD_CATEGORIES = {Category.RESTAURANT, Category.CAFE}


@dataclass(frozen=True)
class Option:
    """A stop at one of its possible times. The solver selects at most one option per stop."""

    stop: Stop
    window: Window
    score: int

    def count_demands(self) -> Counter[str]:
        return count_demands(self.stop.place, self.window.role, self.window.earliest_start)


def route_day(
    day: Day,
    options: Sequence[Option],
    quota: Quota,
    preferences: TripPreferences,
    *,
    repetition_cost: int = REPETITION_COST,
) -> Day:
    """Return `day` with its upcoming stops replaced by the best route through `options`."""
    # Imported on use, so that only the planner's worker processes load PyVRP.
    from roamlark.trip_planner.scheduling.solver import solve_orienteering

    origin, start_minute = find_departure(day, preferences)
    quota = _select_binding_limits(quota, options)
    places = list({option.stop.place.id: option.stop.place for option in options}.values())
    location_indexes = {place.id: index for index, place in enumerate(places, start=1)}
    travel_times, travel_costs = _build_matrices(day, origin, places, preferences, repetition_cost)
    visits = [
        _build_visit(option, location_indexes[option.stop.place.id], quota) for option in options
    ]
    problem = OrienteeringProblem(
        visits=visits,
        travel_times=travel_times,
        travel_costs=travel_costs,
        start_time=start_minute,
        # Each window already ends within the day, and the way home may take longer.
        end_time=2 * MINUTES_PER_DAY,
        capacities=list(quota.values()),
    )
    tours = solve_orienteering(
        problem,
        max_seconds=MAX_SOLVER_SECONDS,
        max_iteration_count=MAX_ITERATION_COUNT,
        initial_tour=build_greedy_tour(problem),
    )
    tour = tours[0] if tours else []

    path = [0, *(visits[index].location_index for index in tour)]
    leg_minutes = [travel_times[start][end] for start, end in pairwise(path)]
    spans = assign_spans([options[index].window for index in tour], leg_minutes, start_minute)
    stops = (
        replace(options[index].stop, role=options[index].window.role, span=span)
        for index, span in zip(tour, spans, strict=True)
    )
    return replace(day, stops=(*day.past_stops, *stops))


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
        demands += option.count_demands()
    return {key: limit for key, limit in quota.items() if demands[key] > limit}


def _build_visit(option: Option, location_index: int, quota: Quota) -> Visit:
    stop, window = option.stop, option.window
    demands = option.count_demands()
    return Visit(
        location_index=location_index,
        duration=window.duration,
        earliest_start=window.earliest_start,
        latest_start=window.latest_start,
        score=option.score,
        group=stop.item_id or stop.place.name_key,
        demands=[demands[key] for key in quota],
    )


def _build_matrices(
    day: Day,
    origin: TripPlace | None,
    places: Sequence[TripPlace],
    preferences: TripPreferences,
    repetition_cost: int,
) -> tuple[Matrix, Matrix]:
    """Return travel times and costs. Location 0 is `origin` outbound and the hotel inbound."""
    size = len(places) + 1
    times = [[0] * size for _ in range(size)]
    costs = [[0] * size for _ in range(size)]
    for index, place in enumerate(places, start=1):
        times[0][index], costs[0][index] = measure_leg(origin, place, preferences)
        times[index][0], costs[index][0] = measure_leg(place, day.hotel, preferences)
    for (row, place), (column, other) in combinations(enumerate(places, start=1), 2):
        minutes, cost = measure_leg(place, other, preferences)
        if is_repetitive(place, other):
            cost += repetition_cost
        times[row][column] = times[column][row] = minutes
        costs[row][column] = costs[column][row] = cost
    return times, costs
