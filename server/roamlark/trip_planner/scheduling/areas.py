"""Gives each day an area of its city, so that no day crosses town and the days differ."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache

from roamlark.trip_planner.itinerary import Role, TripPlace
from roamlark.trip_planner.scheduling.quotas import (
    SIGHT_COUNT,
    Quota,
    get_sight_effort,
    list_limited_labels,
)

ScoredSight = tuple[float, TripPlace]

MAX_RADIUS_RATIO = 1.25
SAME_AREA_METERS = 1000
SAME_AREA_FACTOR = 0.5
DEMAND_CACHE_SIZE = 128


@dataclass(frozen=True)
class DayLimits:
    quota: Quota
    open_ids: Collection[str]


def assign_areas(
    limits: Sequence[DayLimits],
    sights: Sequence[TripPlace],
    scores: Mapping[str, float],
    radius: float,
) -> list[set[str]]:
    """Return, for each of `limits`, the ids of the sights in that day's area.

    The best remaining area goes to the earliest day on which it scores highest.
    """
    areas: dict[int, set[str]] = {}
    spare_sights = list(sights)
    while spare_sights and len(areas) < len(limits):
        rankings = [_rank_around(center, spare_sights, scores, radius) for center in spare_sights]
        index, center, group = max(
            (
                (index, center, _select_group(ranking, day.open_ids, day.quota))
                for index, day in enumerate(limits)
                if index not in areas
                for center, ranking in zip(spare_sights, rankings, strict=True)
            ),
            key=lambda choice: sum(score for score, _ in choice[2]),
        )
        areas[index] = {place.id for _, place in _rank_around(center, sights, scores, radius)}
        places = [place for _, place in group]
        spare_sights = [place for place in spare_sights if place not in places]
        scores = {
            **scores,
            **{
                place.id: scores[place.id] * SAME_AREA_FACTOR
                for place in spare_sights
                if place.measure_distance([center, *places]) < SAME_AREA_METERS
            },
        }
    return [areas.get(index, {place.id for place in sights}) for index in range(len(limits))]


def _rank_around(
    center: TripPlace, sights: Sequence[TripPlace], scores: Mapping[str, float], radius: float
) -> list[ScoredSight]:
    """Order `sights` by a score that halves at `radius` from `center` and falls steeply beyond."""
    ratios = ((place.measure_distance([center]) / radius, place) for place in sights)
    ranking = [
        (scores[place.id] / (1 + ratio**4), place)
        for ratio, place in ratios
        if ratio <= MAX_RADIUS_RATIO
    ]
    return sorted(ranking, key=lambda item: -item[0])


def _select_group(
    ranking: Sequence[ScoredSight], open_ids: Collection[str], quota: Quota
) -> list[ScoredSight]:
    """Take each open sight of `ranking` that `quota` still has room for."""
    spare_quota = dict(quota)
    group = []
    for score, place in ranking:
        demands = _list_demands(place)
        if place.id in open_ids and all(spare_quota[key] >= amount for key, amount in demands):
            group.append((score, place))
            for key, amount in demands:
                spare_quota[key] -= amount
            if not (spare_quota[Role.SIGHT] and spare_quota[SIGHT_COUNT]):
                break
    return group


@lru_cache(DEMAND_CACHE_SIZE)
def _list_demands(place: TripPlace) -> list[tuple[str, int]]:
    counted_keys = [SIGHT_COUNT, *list_limited_labels(place)]
    return [(Role.SIGHT, get_sight_effort(place)), *((key, 1) for key in counted_keys)]
