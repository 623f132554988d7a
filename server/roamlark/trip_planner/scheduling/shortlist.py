"""Chooses a day's neighbourhood, and the few places in it that the solver considers."""

import math
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from heapq import nlargest
from itertools import islice

from roamlark.core.geometry import HasCoordinates, compute_distance_meters
from roamlark.places.tags import CUISINE_TAGS
from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Itinerary, Role, Stop, TripPlace
from roamlark.trip_planner.scheduling.quotas import (
    DISH_LIMITS,
    ORDINARY_SIGHT_EFFORT,
    Quota,
    get_sight_effort,
)
from roamlark.trip_planner.scheduling.routing import Option
from roamlark.trip_planner.scheduling.scoring import (
    DETOUR_COST_PER_METER,
    is_famous_sight,
    score_place,
)
from roamlark.trip_planner.scheduling.windows import AFTERNOON_START, is_visitable, list_windows

PLACE_COUNTS = {Role.SIGHT: 16, Role.LUNCH: 7, Role.DINNER: 7, Role.COFFEE: 4, Role.EVENING: 5}
SPARE_PLACE_COUNT = 2
ROUTE_POINT_COUNT = 4
TOP_SIGHT_COUNT = 30
ANCHOR_CANDIDATE_COUNT = 5
NEIGHBOURHOOD_RADIUS_METERS = 1500
# No later day can pick up a distant sight, so the last day in a city ranges further.
LAST_DAY_RADIUS_METERS = 3000
VISITED_NEIGHBOURHOOD_FACTOR = 0.8
RECENT_DAY_COUNT = 4
MUST_SEE_SCORE = 5000
ANCHOR_SCORE = 1000
NEW_CUISINE_SCORE = 50
# Added to every option of a role. It exceeds the cost of the travel that the role justifies.
ROLE_SCORES = {
    Role.SIGHT: 170,
    Role.LUNCH: 3500,
    Role.DINNER: 3500,
    Role.COFFEE: 70,
    Role.EVENING: 300,
}
# A café only fills spare time, so it must score less than any sight.
COFFEE_SCORE_FACTOR = 0.25


@dataclass(frozen=True)
class Shortlister:
    itinerary: Itinerary
    day: Day
    quota: Quota
    must_see_ids: frozenset[str]

    def list_options(self, places: Sequence[TripPlace]) -> list[Option]:
        options = self._list_sight_options([place for place in places if Role.SIGHT in place.roles])
        sights = list(dict.fromkeys([*self.day.sights, *(option.stop.place for option in options)]))
        route_points: Sequence[HasCoordinates] = sights[:ROUTE_POINT_COUNT]
        route_points = route_points or [self.day.hotel or self.day.city]

        venues = [place for place in places if Role.SIGHT not in place.roles]
        scores = self._score_venues(venues)
        venues.sort(key=lambda place: _compute_detour_cost(place, route_points) - scores[place.id])
        for role in (*MEAL_ROLES, Role.COFFEE, Role.EVENING):
            role_venues = (place for place in venues if role in place.roles)
            options += self._take_best(role_venues, role, scores)
        return options

    def _list_sight_options(self, sights: list[TripPlace]) -> list[Option]:
        """Discount each sight by its distance from the day's own sights, or from a new anchor."""
        scores = {place.id: self._score_sight(place) for place in sights}
        anchors = self.day.sights
        if not anchors:
            anchor = self._choose_anchor(sights, scores)
            if anchor is None:
                return []
            scores[anchor.id] += ANCHOR_SCORE
            anchors = [anchor]
        for place in sights:
            proximity = max(self._compute_proximity(place, anchor) for anchor in anchors)
            # A famous sight justifies a longer detour.
            scores[place.id] *= math.sqrt(proximity) if is_famous_sight(place) else proximity
        sights.sort(key=lambda place: -scores[place.id])
        return self._take_best(sights, Role.SIGHT, scores)

    def _choose_anchor(self, sights: list[TripPlace], scores: dict[str, float]) -> TripPlace | None:
        """Return the best open sight of the neighbourhood that has the best open sights."""
        scores = {place.id: scores[place.id] * self._get_novelty_factor(place) for place in sights}
        open_sights = (
            place
            for place in sorted(sights, key=lambda place: -scores[place.id])
            if is_visitable(place, self.day, self.itinerary.preferences)
        )
        top_sights = list(islice(open_sights, TOP_SIGHT_COUNT))

        def score_neighbourhood(anchor: TripPlace) -> float:
            nearby_scores = (
                scores[place.id] * self._compute_proximity(place, anchor) for place in top_sights
            )
            return scores[anchor.id] + sum(nlargest(ROUTE_POINT_COUNT, nearby_scores))

        # The last day is the last chance for the best sight, wherever it is.
        centres = top_sights[: 1 if self._is_last_day else ANCHOR_CANDIDATE_COUNT]
        centre = max(centres, key=score_neighbourhood, default=None)
        if centre is None:
            return None
        return next(place for place in top_sights if self._compute_proximity(place, centre) > 0.5)

    def _take_best(
        self, ranked_places: Iterable[TripPlace], role: Role, scores: dict[str, float]
    ) -> list[Option]:
        options: list[Option] = []
        counts: Counter[str] = Counter()
        for place in ranked_places:
            if counts[role] == PLACE_COUNTS[role] or self.quota[role] == 0:
                break
            # Seven pizzerias would leave a meal unfilled, since a day has pizza only once.
            labels = ({place.category} | (place.labels & DISH_LIMITS.keys())) & self.quota.keys()
            if any(counts[label] >= self.quota[label] + SPARE_PLACE_COUNT for label in labels):
                continue
            if windows := list_windows(place, role, self.day, self.itinerary.preferences):
                stop = Stop(place, role, is_must_see=place.id in self.must_see_ids)
                effort = get_sight_effort(place) if role == Role.SIGHT else 1
                factor = COFFEE_SCORE_FACTOR if role == Role.COFFEE else 1
                score = round(ROLE_SCORES[role] * effort + scores[place.id] * factor)
                options += [Option(stop, window, score) for window in windows]
                counts.update([role, *labels])
        return options

    def _score_place(self, place: TripPlace) -> float:
        bonus = MUST_SEE_SCORE if place.id in self.must_see_ids else 0
        return score_place(place, self.itinerary.preferences) + bonus

    def _score_sight(self, place: TripPlace) -> float:
        """Discount a brief sight, so that two statues do not displace a museum."""
        if is_famous_sight(place):
            return self._score_place(place)
        return self._score_place(place) * min(1, get_sight_effort(place) / ORDINARY_SIGHT_EFFORT)

    def _score_venues(self, venues: Sequence[TripPlace]) -> dict[str, float]:
        """Favour the cuisines that the adjacent days lack or that the traveller asked for."""
        recent_cuisines = {
            tag
            for day in self.itinerary.days
            if abs((day.date - self.day.date).days) <= 1
            for stop in day.stops
            for tag in stop.place.labels & CUISINE_TAGS
        }.difference(self.itinerary.preferences.interests)
        return {
            place.id: self._score_place(place)
            + (NEW_CUISINE_SCORE if place.labels.isdisjoint(recent_cuisines) else 0)
            for place in venues
        }

    def _get_novelty_factor(self, place: TripPlace) -> float:
        """Discount a neighbourhood that another day visits, so that a trip covers the city."""
        distances = (compute_distance_meters(place, other) for other in self._other_day_anchors)
        is_visited = any(distance < NEIGHBOURHOOD_RADIUS_METERS for distance in distances)
        return VISITED_NEIGHBOURHOOD_FACTOR if is_visited else 1

    @cached_property
    def _other_day_anchors(self) -> list[TripPlace]:
        """The middle sight of each recent day, which stands for that day's neighbourhood."""
        days = [day for day in self.itinerary.days if day.id != self.day.id and day.sights]
        return [day.sights[len(day.sights) // 2] for day in days[-RECENT_DAY_COUNT:]]

    def _compute_proximity(self, place: TripPlace, anchor: TripPlace) -> float:
        """Return 1 at `anchor`, falling to 0.5 at the edge of its neighbourhood."""
        radius_meters = LAST_DAY_RADIUS_METERS if self._is_last_day else NEIGHBOURHOOD_RADIUS_METERS
        return 1 / (1 + (compute_distance_meters(place, anchor) / radius_meters) ** 2)

    @cached_property
    def _is_last_day(self) -> bool:
        return count_days_to_plan(self.itinerary, self.day) == 1


def count_days_to_plan(itinerary: Itinerary, day: Day) -> int:
    """Count `day` and the later empty days in its city, which share the remaining places."""
    return 1 + sum(
        other.city.id == day.city.id
        and other.date > day.date
        and not other.stops
        and other.latest_minute > AFTERNOON_START
        for other in itinerary.days
    )


def _compute_detour_cost(place: TripPlace, route_points: Sequence[HasCoordinates]) -> float:
    distance_meters = min(compute_distance_meters(place, point) for point in route_points)
    return DETOUR_COST_PER_METER * distance_meters
