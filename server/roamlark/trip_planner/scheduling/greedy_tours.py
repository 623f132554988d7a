"""First tours for the solver, which ensure that the highest-scoring visits are considered.

Local search alone can miss a valuable visit that is far from all the others.
"""

from collections.abc import Sequence

from roamlark.trip_planner.scheduling.orienteering import (
    OrienteeringProblem,
    is_on_time,
    is_within_capacities,
)

# Starting a tour costs this share of the visit's score, so that neighbours share a tour.
NEW_TOUR_COST_RATIO = 0.5


def build_greedy_tours(problem: OrienteeringProblem) -> list[list[int]]:
    """Insert visits by descending score, each at its cheapest feasible and worthwhile position."""
    visits = problem.visits
    tours: list[list[int]] = [[] for _ in problem.tours]
    used_groups = set()
    for index in sorted(range(len(visits)), key=lambda index: -visits[index].score):
        group = visits[index].group
        if group is not None and group in used_groups:
            continue
        insertions = sorted(
            (_compute_insertion_cost(problem, tour, position, index), tour_index, position)
            for tour_index, tour in enumerate(tours)
            if is_within_capacities(problem, problem.tours[tour_index], [*tour, index])
            for position in range(len(tour) + 1)
        )
        for cost, tour_index, position in insertions:
            if cost > visits[index].score:
                break
            tour = [*tours[tour_index][:position], index, *tours[tour_index][position:]]
            if is_on_time(problem, problem.tours[tour_index], tour):
                tours[tour_index] = tour
                used_groups.add(group)
                break
    return tours


def _compute_insertion_cost(
    problem: OrienteeringProblem, tour: Sequence[int], position: int, visit_index: int
) -> int:
    costs, visits = problem.travel_costs or problem.travel_times, problem.visits
    location = visits[visit_index].location_index
    origin = visits[tour[position - 1]].location_index if position else 0
    destination = visits[tour[position]].location_index if position < len(tour) else 0
    cost = costs[origin][location] + costs[location][destination] - costs[origin][destination]
    return cost if tour else cost + round(NEW_TOUR_COST_RATIO * visits[visit_index].score)
