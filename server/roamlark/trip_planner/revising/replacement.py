"""Puts other places into the time that stops occupied, without moving any other stop."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from roamlark.trip_planner.itinerary import Day, Role, Stop, TripPlace
from roamlark.trip_planner.minutes import MINUTES_PER_DAY, Span, round_up
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.quotas import SIGHT_LABEL_LIMITS, list_limited_labels
from roamlark.trip_planner.scheduling.routing import REPETITION_COST, is_repetitive
from roamlark.trip_planner.scheduling.scoring import measure_leg, score_place
from roamlark.trip_planner.scheduling.windows import Window, list_windows

MIN_SIGHT_DURATION_RATIO = 2 / 3

Predicate = Callable[[Stop, TripPlace], bool]


@dataclass(frozen=True)
class Gap:
    """The time of `old_stop` and the free time around it."""

    day: Day
    old_stop: Stop
    previous_stop: Stop | None
    next_stop: Stop | None
    preferences: TripPreferences

    def rank_places(self, places: Sequence[TripPlace]) -> list[TripPlace]:
        neighbours = [stop.place for stop in (self.previous_stop, self.next_stop) if stop]

        def compute_net_score(place: TripPlace) -> int:
            route = neighbours or [self.old_stop.place]
            travel_cost = sum(measure_leg(other, place, self.preferences).cost for other in route)
            repetition_count = sum(is_repetitive(other, place) for other in neighbours)
            cost = travel_cost + REPETITION_COST * repetition_count
            return score_place(place, self.preferences) - cost

        return sorted(places, key=compute_net_score, reverse=True)

    def fit_place(self, place: TripPlace) -> Stop | None:
        role = get_replacement_role(self.old_stop, place)
        for window in list_windows(place, role, self.day, self.preferences):
            if self.old_stop.span is None:
                return Stop(place, role)
            if span := self._fit_window(place, window, self.old_stop.span.start):
                return Stop(place, role, span)
        return None

    def _fit_window(self, place: TripPlace, window: Window, old_start: int) -> Span | None:
        free_span = self._get_free_span(place)
        earliest_start = max(window.earliest_start, free_span.start)
        latest_end = min(window.latest_end, free_span.end)
        start = min(old_start, window.latest_start, latest_end - window.duration)
        start = max(start, earliest_start)
        end = min(start + window.duration, latest_end)
        min_ratio = MIN_SIGHT_DURATION_RATIO if window.role == Role.SIGHT else 1
        if start > window.latest_start or end - start < round_up(min_ratio * window.duration):
            return None
        return Span(start, end)

    def _get_free_span(self, place: TripPlace) -> Span:
        """Return when the traveller can be at `place`, given the stops before and after."""
        origin, start = self.day.hotel, self.day.earliest_minute
        if self.previous_stop and self.previous_stop.span:
            origin, start = self.previous_stop.place, self.previous_stop.span.end
        end = MINUTES_PER_DAY
        if self.next_stop and self.next_stop.span:
            onward_leg = measure_leg(place, self.next_stop.place, self.preferences)
            end = self.next_stop.span.start - onward_leg.minutes
        return Span(start + measure_leg(origin, place, self.preferences).minutes, end)


def get_replacement_role(old_stop: Stop, place: TripPlace) -> Role:
    return old_stop.role if old_stop.role in place.roles else place.roles[0]


def find_gap(day: Day, stop: Stop, preferences: TripPreferences) -> Gap:
    index = day.stops.index(stop)
    previous_stop = next((other for other in reversed(day.stops[:index]) if other.span), None)
    next_stop = next((other for other in day.stops[index + 1 :] if other.span), None)
    return Gap(day, stop, previous_stop, next_stop, preferences)


def find_replacement(
    day: Day, stop: Stop, places: Sequence[TripPlace], preferences: TripPreferences
) -> Stop | None:
    """Return a stop at the best of `places` that fits between the neighbours of `stop`."""
    gap = find_gap(day, stop, preferences)
    return next(filter(None, map(gap.fit_place, gap.rank_places(places))), None)


def replace_stops(
    day: Day,
    old_stops: Sequence[Stop],
    places: Sequence[TripPlace],
    preferences: TripPreferences,
    *,
    is_suitable: Predicate,
    drops_unreplaced: bool,
) -> Day:
    """Replace each of `old_stops` by a suitable place for the same role."""
    for index, old_stop in enumerate(old_stops):
        # Stops that are certain to go leave their time to the replacement of an earlier one.
        open_day = day.remove_stops(old_stops[index + 1 :]) if drops_unreplaced else day
        other_places = [stop.place for stop in open_day.stops if stop != old_stop]
        suitable_places = [
            place
            for place in places
            if old_stop.role in place.roles
            and is_suitable(old_stop, place)
            and _adds_variety(place, other_places)
        ]
        if new_stop := find_replacement(open_day, old_stop, suitable_places, preferences):
            day = day.replace_stop(old_stop, new_stop)
        elif drops_unreplaced:
            day = day.remove_stops([old_stop])
    return day


def _adds_variety(place: TripPlace, other_places: Sequence[TripPlace]) -> bool:
    if any(other.name_key == place.name_key for other in other_places):
        return False
    return all(
        sum(label in list_limited_labels(other) for other in other_places)
        < SIGHT_LABEL_LIMITS[label]
        for label in list_limited_labels(place)
    )
