"""The team orienteering problem with time windows: select and order visits for the best score."""

from collections.abc import Hashable, Sequence
from dataclasses import dataclass

Matrix = Sequence[Sequence[int]]


@dataclass(frozen=True)
class Visit:
    location_index: int
    duration: int
    earliest_start: int
    latest_start: int
    score: int
    group: Hashable | None = None
    """At most one visit of a group is selected."""
    demands: Sequence[int] = ()
    """How much of each of its tour's `capacities` the visit uses."""


@dataclass(frozen=True)
class TourLimits:
    """The tour leaves location 0 no earlier than `start_time`, and returns by `end_time`."""

    start_time: int
    end_time: int
    capacities: tuple[int, ...] = ()


@dataclass(frozen=True)
class OrienteeringProblem:
    visits: Sequence[Visit]
    travel_times: Matrix
    tours: Sequence[TourLimits]
    travel_costs: Matrix | None = None
    """The score that is lost by going from one location to another."""


def is_within_capacities(
    problem: OrienteeringProblem, limits: TourLimits, tour: Sequence[int]
) -> bool:
    totals = map(sum, zip(*(problem.visits[index].demands for index in tour), strict=True))
    return all(
        total <= capacity for total, capacity in zip(totals, limits.capacities, strict=False)
    )


def is_on_time(problem: OrienteeringProblem, limits: TourLimits, tour: Sequence[int]) -> bool:
    current_time, location_index = limits.start_time, 0
    for visit in (problem.visits[index] for index in tour):
        current_time += problem.travel_times[location_index][visit.location_index]
        if current_time > visit.latest_start:
            return False
        current_time = max(current_time, visit.earliest_start) + visit.duration
        location_index = visit.location_index
    return current_time + problem.travel_times[location_index][0] <= limits.end_time


def is_feasible_tour(problem: OrienteeringProblem, limits: TourLimits, tour: Sequence[int]) -> bool:
    return is_within_capacities(problem, limits, tour) and is_on_time(problem, limits, tour)
