"""Chooses the few places around a day's highlights that the solver considers, and scores them."""

from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, replace
from itertools import cycle, islice

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Itinerary, Point, Role, Stop, TripPlace
from roamlark.trip_planner.scheduling.cuisines import (
    get_cuisine_key,
    list_adjacent_meals,
    score_cuisine,
)
from roamlark.trip_planner.scheduling.quotas import Quota, get_sight_effort, list_limited_labels
from roamlark.trip_planner.scheduling.ranking import MUST_SEE_SCORE, score_sights
from roamlark.trip_planner.scheduling.routing import Option
from roamlark.trip_planner.scheduling.scoring import DETOUR_COST_PER_METER, score_place
from roamlark.trip_planner.scheduling.windows import (
    Window,
    get_role_start,
    is_visitable,
    list_windows,
)

Route = Sequence[Point]
ScoresById = Mapping[str, float]

PLACE_COUNTS = {Role.SIGHT: 13, Role.LUNCH: 5, Role.DINNER: 5, Role.COFFEE: 3, Role.EVENING: 4}
NEARBY_PLACE_COUNT = 100
ROUTE_POINT_COUNT = 4
SPARE_PLACE_COUNT = 1
HIGHLIGHT_SCORE = 450
NEIGHBORHOOD_RADIUS_METERS = 1200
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
MAX_REMOTENESS_COST = 150
LATE_OPENING_COST_PER_MINUTE = 3
# An open-air sight can use the time between the closing of the museums and dinner.
PRE_DINNER_SCORE = 130
PRE_DINNER_VIEW_SCORE = 230
PRE_DINNER_MARGIN_MINUTES = 45


@dataclass(frozen=True)
class Shortlister:
    itinerary: Itinerary
    day: Day
    quota: Quota
    must_see_ids: Collection[str] = ()

    def list_options(
        self, places: Sequence[TripPlace], highlights: Sequence[TripPlace]
    ) -> list[Option]:
        """Offer `highlights`, and the other `places` at a discount for their distance from them."""
        route: Route = [*self.day.sights, *highlights] or [self._find_center(places)]
        distances = {place.id: place.measure_distance(route) for place in places}
        nearest_places = sorted(places, key=lambda place: distances[place.id])
        sights = [place for place in nearest_places if place.is_sight]
        venues = [place for place in nearest_places if not place.is_sight]
        sights, venues = self._keep_nearest(sights), self._keep_nearest(venues)

        scores = score_sights(self.itinerary, sights, self.must_see_ids)
        highlight_ids = {place.id for place in highlights}
        for place in sights:
            scores[place.id] *= _compute_proximity(distances[place.id])
            scores[place.id] += HIGHLIGHT_SCORE if place.id in highlight_ids else 0
        return self._list_sight_options(sights, scores) + self._list_venue_options(venues, route)

    def _find_center(self, places: Sequence[TripPlace]) -> Point:
        """Without highlights, the day centres on the best minor sight that is open."""
        open_sights = (
            place
            for place in sorted(places, key=lambda place: -place.quality_score)
            if place.is_sight and is_visitable(place, self.day, self.itinerary.preferences)
        )
        return next(open_sights, self.day.hotel or self.day.city)

    def _keep_nearest(self, nearest_places: list[TripPlace]) -> list[TripPlace]:
        """Keep the first of `nearest_places`, and any that the traveller specifically needs."""
        diets = self.itinerary.preferences.diets
        return nearest_places[:NEARBY_PLACE_COUNT] + [
            place
            for place in nearest_places[NEARBY_PLACE_COUNT:]
            if place.id in self.must_see_ids or not place.labels.isdisjoint(diets)
        ]

    def _list_sight_options(self, sights: Sequence[TripPlace], scores: ScoresById) -> list[Option]:
        options: list[Option] = []
        counts: Counter[str] = Counter()
        for place in sorted(sights, key=lambda place: -scores[place.id]):
            if counts[Role.SIGHT] == PLACE_COUNTS[Role.SIGHT]:
                break
            labels = list_limited_labels(place)
            if any(counts[label] >= self.quota[label] + SPARE_PLACE_COUNT for label in labels):
                continue
            score = ROLE_SCORES[Role.SIGHT] * get_sight_effort(place) + scores[place.id]
            if place_options := self._build_options(place, Role.SIGHT, score):
                options += place_options + self._list_pre_dinner_options(place_options[-1])
                counts.update([Role.SIGHT, *labels])
        return options

    def _list_pre_dinner_options(self, option: Option) -> list[Option]:
        """Repeat the `option` of an open-air sight with a bonus for ending just before dinner."""
        place, window = option.stop.place, option.window
        dinner_start = get_role_start(Role.DINNER, self.itinerary.preferences)
        start = dinner_start - PRE_DINNER_MARGIN_MINUTES - window.duration
        if (
            place.is_indoor is not False
            or not window.earliest_start <= start <= window.latest_start
        ):
            return []
        bonus = PRE_DINNER_VIEW_SCORE if place.category == Category.VIEWPOINT else PRE_DINNER_SCORE
        # The window is too narrow for a second such visit to follow.
        latest_start = min(window.latest_start, start + window.duration)
        late_window = replace(window, earliest_start=start, latest_start=latest_start)
        return [Option(option.stop, late_window, option.score + bonus)]

    def _list_venue_options(self, venues: Sequence[TripPlace], route: Route) -> list[Option]:
        adjacent_kinds = [place.kind for place in list_adjacent_meals(self.itinerary, self.day)]
        scores = {
            place.id: self._score_venue(place, adjacent_kinds)
            - _compute_remoteness_cost(place, route)
            for place in venues
        }
        rankings = [_rank_venues(venues, scores, point) for point in _select_spread_points(route)]
        return [
            option
            for role in (*MEAL_ROLES, Role.COFFEE, Role.EVENING)
            if self.quota[role]
            for option in self._list_role_options(rankings, role, scores)
        ]

    def _list_role_options(
        self, rankings: Sequence[Sequence[TripPlace]], role: Role, scores: ScoresById
    ) -> list[Option]:
        """Take the best open venue of each of `rankings` in turn, at most one of each cuisine."""
        options: list[Option] = []
        group_keys = {_get_group_key(stop.place) for stop in self.day.stops}
        factor = COFFEE_SCORE_FACTOR if role == Role.COFFEE else 1
        for ranking in islice(cycle(map(iter, rankings)), PLACE_COUNTS[role]):
            for place in ranking:
                if role not in place.roles or _get_group_key(place) in group_keys:
                    continue
                score = ROLE_SCORES[role] + scores[place.id] * factor
                if place_options := self._build_options(place, role, score):
                    options += place_options
                    group_keys.add(_get_group_key(place))
                    break
        return options

    def _build_options(self, place: TripPlace, role: Role, score: float) -> list[Option]:
        stop = Stop(place, role, is_must_see=place.id in self.must_see_ids)
        return [
            Option(
                stop, window, round(score) - self._compute_delay_cost(window), _get_group_key(place)
            )
            for window in list_windows(place, role, self.day, self.itinerary.preferences)
        ]

    def _compute_delay_cost(self, window: Window) -> int:
        """A restaurant that opens late leaves a gap before the meal."""
        if window.role not in MEAL_ROLES:
            return 0
        usual_start = get_role_start(window.role, self.itinerary.preferences)
        return LATE_OPENING_COST_PER_MINUTE * (window.earliest_start - usual_start)

    def _score_venue(self, place: TripPlace, adjacent_kinds: Sequence[str]) -> float:
        score = score_place(place, self.itinerary.preferences)
        if place.roles == MEAL_ROLES:
            score += score_cuisine(place, adjacent_kinds)
        return score + (MUST_SEE_SCORE if place.id in self.must_see_ids else 0)


def _select_spread_points(route: Route) -> Route:
    """Return points of `route` that are far apart, so that each part of the day has venues."""
    points = [route[0]]
    while len(points) < min(len(route), ROUTE_POINT_COUNT):
        points.append(max(route, key=lambda point: point.measure_distance(points)))
    return points


def _rank_venues(venues: Sequence[TripPlace], scores: ScoresById, point: Point) -> list[TripPlace]:
    return sorted(
        venues,
        key=lambda place: (
            DETOUR_COST_PER_METER * place.measure_distance([point]) - scores[place.id]
        ),
    )


def _compute_remoteness_cost(venue: TripPlace, route: Route) -> float:
    """The first tour takes its meals by score alone, and a search rarely leaves a remote one."""
    return MAX_REMOTENESS_COST * (1 - _compute_proximity(venue.measure_distance(route)))


def _compute_proximity(distance_meters: float) -> float:
    """Return 1 for no distance, falling to 0.5 at the edge of a neighbourhood."""
    return 1 / (1 + (distance_meters / NEIGHBORHOOD_RADIUS_METERS) ** 2)


def _get_group_key(place: TripPlace) -> str:
    return get_cuisine_key(place) if place.roles == MEAL_ROLES else place.name_key
