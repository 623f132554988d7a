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
    """How much of each of the problem's `capacities` the visit uses."""


@dataclass(frozen=True)
class OrienteeringProblem:
    """Every tour leaves location 0 no earlier than `start_time` and returns by `end_time`."""

    visits: Sequence[Visit]
    travel_times: Matrix
    start_time: int
    end_time: int
    tour_count: int = 1
    travel_costs: Matrix | None = None
    """The score that is lost by going from one location to another."""
    capacities: Sequence[int] = ()
