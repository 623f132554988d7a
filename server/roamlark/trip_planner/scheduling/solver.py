"""Solves an `OrienteeringProblem` with PyVRP's iterated local search."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import Any

import numpy as np
import pyvrp
from pyvrp import search, stop

from roamlark.trip_planner.scheduling.orienteering import OrienteeringProblem

SEED = 1
# PyVRP's costs are integers. Scores are scaled so that one time unit is worth about this much.
COST_PER_TIME_UNIT = 100
DEFAULT_NEIGHBOR_COUNT = 30
MAX_PERTURBATION_COUNT = 40
HISTORY_LENGTH = 50
PENALTY_PARAMS = pyvrp.PenaltyParams(
    solutions_between_updates=50,
    penalty_increase=1.3,
    penalty_decrease=0.85,
    target_feasible=0.3,
    min_penalty=1,
    max_penalty=1e9,
)
INITIAL_LATENESS_PENALTY = 3 * COST_PER_TIME_UNIT
# Among tours of equal score, shorter ones leave room for further visits.
TRAVEL_TIME_COST = 10


def solve_orienteering(
    problem: OrienteeringProblem,
    *,
    max_seconds: float,
    max_stalled_iteration_count: int | None = None,
    neighbor_count: int = DEFAULT_NEIGHBOR_COUNT,
    initial_tours: Sequence[Sequence[int]] = (),
) -> list[list[int]]:
    """Return the indexes of `problem.visits` for each of `problem.tours`, in visiting order.

    `initial_tours` must be feasible. The result depends only on the arguments, unless
    `max_seconds` ends the search.
    """
    if not problem.visits:
        return [[] for _ in problem.tours]
    criteria: list[stop.StoppingCriterion] = [stop.MaxRuntime(max_seconds)]
    if max_stalled_iteration_count is not None:
        criteria.append(stop.NoImprovement(max_stalled_iteration_count))
    data = _build_problem_data(problem)
    # The initial solution is feasible, so the best solution always is.
    distinct_limits = list(dict.fromkeys(problem.tours))
    initial_routes = [
        pyvrp.Route(data, list(tour), distinct_limits.index(limits))
        for tour, limits in zip(initial_tours, problem.tours, strict=False)
        if tour
    ]
    algorithm = _build_algorithm(data, pyvrp.Solution(data, initial_routes), neighbor_count)
    solution = algorithm.run(stop.MultipleCriteria(criteria), collect_stats=False).best
    tours_by_limits = defaultdict(list)
    for route in solution.routes():
        tour = [activity.idx for activity in route if activity.is_client()]
        tours_by_limits[distinct_limits[route.vehicle_type()]].append(tour)
    return [(tours_by_limits[limits] or [[]]).pop() for limits in problem.tours]


def _build_algorithm(
    data: pyvrp.ProblemData, initial_solution: pyvrp.Solution, neighbor_count: int
) -> pyvrp.IteratedLocalSearch:
    neighbourhood = search.NeighbourhoodParams(num_neighbours=neighbor_count)
    perturbation_count = min(MAX_PERTURBATION_COUNT, max(3, data.num_locations // 4))
    local_search = search.LocalSearch(
        data,
        pyvrp.RandomNumberGenerator(seed=SEED),
        search.compute_neighbours(data, neighbourhood),
        search.PerturbationManager(search.PerturbationParams(1, perturbation_count)),
    )
    for operator in search.OPERATORS:
        if operator.supports(data):
            local_search.add_operator(operator(data))

    # `pyvrp.solve` starts from penalties that take longer to adapt than this search runs.
    load_penalties = [2.0 * max(client.prize for client in data.clients())]
    penalty_manager = pyvrp.PenaltyManager(
        (load_penalties * data.num_load_dimensions, INITIAL_LATENESS_PENALTY, 0), PENALTY_PARAMS
    )
    params = pyvrp.IteratedLocalSearchParams(history_length=HISTORY_LENGTH)
    return pyvrp.IteratedLocalSearch(data, penalty_manager, local_search, initial_solution, params)


def _build_problem_data(problem: OrienteeringProblem) -> pyvrp.ProblemData:
    travel_times: np.ndarray[Any] = np.array(problem.travel_times, dtype=np.int64)
    cost_per_score = _compute_cost_per_score(problem)
    travel_costs: np.ndarray[Any] = TRAVEL_TIME_COST * travel_times
    if problem.travel_costs is not None:
        travel_costs += cost_per_score * np.array(problem.travel_costs, dtype=np.int64)

    visit_indexes_by_group = defaultdict(list)
    for visit_index, visit in enumerate(problem.visits):
        if visit.group is not None:
            visit_indexes_by_group[visit.group].append(visit_index)
    group_indexes = {group: index for index, group in enumerate(visit_indexes_by_group)}

    clients = [
        pyvrp.Client(
            visit.location_index,
            delivery=list(visit.demands),
            service_duration=visit.duration,
            tw_early=visit.earliest_start,
            tw_late=visit.latest_start,
            prize=visit.score * cost_per_score,
            required=False,
            group=group_indexes.get(visit.group),
        )
        for visit in problem.visits
    ]
    vehicle_types = [
        pyvrp.VehicleType(
            tour_count,
            capacity=list(limits.capacities),
            tw_early=limits.start_time,
            tw_late=limits.end_time,
        )
        for limits, tour_count in Counter(problem.tours).items()
    ]
    return pyvrp.ProblemData(
        # The search reads only the matrices, not the coordinates.
        locations=[pyvrp.Location(0, 0) for _ in problem.travel_times],
        clients=clients,
        depots=[pyvrp.Depot(0)],
        vehicle_types=vehicle_types,
        distance_matrices=[travel_costs],
        duration_matrices=[travel_times],
        groups=[
            pyvrp.ClientGroup(visit_indexes, required=False)
            for visit_indexes in visit_indexes_by_group.values()
        ],
    )


def _compute_cost_per_score(problem: OrienteeringProblem) -> int:
    """Scale scores by the time that an average visit takes, with travel from a near location."""
    near_travel_time = np.sort(problem.travel_times, axis=1)[:, 1:11].mean()
    visit_time = np.mean([visit.duration for visit in problem.visits]) + near_travel_time
    mean_score = max(1.0, float(np.mean([visit.score for visit in problem.visits])))
    return max(1, round(float(COST_PER_TIME_UNIT * visit_time / mean_score)))
