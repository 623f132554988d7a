"""The walking and driving estimate. It uses straight-line distance, not a street network."""

import math
from dataclasses import dataclass
from enum import StrEnum

from roamlark.core.geometry import HasCoordinates, compute_distance_meters

# The assumed ratio of a route along streets to the straight line.
DETOUR_FACTOR = 1.3
MAX_WALKING_METERS = 1_800
WALKING_METERS_PER_MINUTE = 80
DRIVING_OVERHEAD_MINUTES = 3
# (length in metres, km/h): a drive starts in city traffic and continues on faster roads.
DRIVING_SEGMENTS = ((5_000, 22), (15_000, 40), (math.inf, 80))


class TravelMode(StrEnum):
    WALK = "walk"
    DRIVE = "drive"


@dataclass(frozen=True)
class TravelEstimate:
    mode: TravelMode
    distance_meters: int
    duration_minutes: int


def estimate_travel(
    origin: HasCoordinates, destination: HasCoordinates, mode: TravelMode | None = None
) -> TravelEstimate:
    """Without `mode`, walk up to MAX_WALKING_METERS and drive beyond that."""
    distance_meters = round(compute_distance_meters(origin, destination) * DETOUR_FACTOR)
    if mode is None:
        mode = TravelMode.WALK if distance_meters <= MAX_WALKING_METERS else TravelMode.DRIVE
    if mode == TravelMode.WALK:
        minutes = distance_meters / WALKING_METERS_PER_MINUTE
    else:
        minutes = _compute_driving_minutes(distance_meters)
    return TravelEstimate(mode, distance_meters, max(1, math.ceil(minutes)))


def _compute_driving_minutes(distance_meters: float) -> float:
    minutes: float = DRIVING_OVERHEAD_MINUTES
    for segment_meters, kilometers_per_hour in DRIVING_SEGMENTS:
        driven_meters = min(distance_meters, segment_meters)
        minutes += driven_meters / 1000 / kilometers_per_hour * 60
        distance_meters -= driven_meters
    return minutes
