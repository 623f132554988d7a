"""A first tour for the solver, which ensures that the highest-scoring visits are considered.

Local search alone can miss a valuable visit that is far from all the others.
"""

from collections.abc import Sequence
from functools import partial
from itertools import pairwise

from roamlark.trip_planner.scheduling.orienteering import OrienteeringProblem, Visit


def build_greedy_tour(problem: OrienteeringProblem) -> list[int]:
    """Insert visits by descending score, each at its cheapest feasible position."""
    visits = problem.visits
    tour: list[int] = []
    for index in sorted(range(len(visits)), key=lambda index: -visits[index].score):
        if not _has_room(problem, [visits[other] for other in tour], visits[index]):
            continue
        tours = ([*tour[:position], index, *tour[position:]] for position in range(len(tour) + 1))
        feasible_tours = (candidate for candidate in tours if _is_on_time(problem, candidate))
        tour = min(feasible_tours, key=partial(_sum_travel_costs, problem), default=tour)
    return tour


def _has_room(problem: OrienteeringProblem, tour_visits: Sequence[Visit], visit: Visit) -> bool:
    if visit.group is not None and any(other.group == visit.group for other in tour_visits):
        return False
    return all(
        sum(other.demands[index] for other in [*tour_visits, visit]) <= capacity
        for index, capacity in enumerate(problem.capacities)
        if visit.demands[index]
    )


def _is_on_time(problem: OrienteeringProblem, tour: Sequence[int]) -> bool:
    current_time, location_index = problem.start_time, 0
    for visit in (problem.visits[index] for index in tour):
        current_time += problem.travel_times[location_index][visit.location_index]
        if current_time > visit.latest_start:
            return False
        current_time = max(current_time, visit.earliest_start) + visit.duration
        location_index = visit.location_index
    return current_time + problem.travel_times[location_index][0] <= problem.end_time


def _sum_travel_costs(problem: OrienteeringProblem, tour: Sequence[int]) -> int:
    costs = problem.travel_costs or problem.travel_times
    path = [0, *(problem.visits[index].location_index for index in tour), 0]
    return sum(costs[origin][destination] for origin, destination in pairwise(path))
