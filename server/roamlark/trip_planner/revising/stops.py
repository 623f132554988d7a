"""Revisions of a single stop."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import islice

from roamlark.trip_planner.itinerary import (
    MEAL_ROLES,
    Day,
    Itinerary,
    Stop,
    TripPlace,
    find_nearest_trip_city,
)
from roamlark.trip_planner.minutes import format_minute
from roamlark.trip_planner.new_trip import explain_misfit
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revising.replacement import (
    find_gap,
    find_replacement,
    get_replacement_role,
)
from roamlark.trip_planner.revising.selection import select_days, select_stop
from roamlark.trip_planner.revisions import AddPlace, RemoveStop, SwapStop
from roamlark.trip_planner.scheduling.eligibility import (
    is_unsuitable_for_children,
    list_offered_places,
    list_unused_places,
)
from roamlark.trip_planner.scheduling.insertion import (
    MAX_ATTEMPT_COUNT,
    insert_place,
    measure_day_distance,
)
from roamlark.trip_planner.scheduling.rearranging import insert_stop
from roamlark.trip_planner.scheduling.scoring import DETOUR_COST_PER_METER, score_place
from roamlark.trip_planner.scheduling.windows import is_visitable
from roamlark.trip_planner.wording import join_words


def remove_stop(itinerary: Itinerary, revision: RemoveStop, context: RevisionContext) -> Outcome:
    day, stop = select_stop(itinerary, revision.stop, "Remove")
    return Outcome(
        itinerary.replace_day(day.remove_stops([stop])).reject_stops([stop]),
        f"I took {stop.place.name} off day {itinerary.get_day_number(day)}.",
    )


def swap_stop(itinerary: Itinerary, revision: SwapStop, context: RevisionContext) -> Outcome:
    day, stop = select_stop(itinerary, revision.stop, "Swap")
    if context.named_place:
        _require_addable(itinerary, context.named_place, itinerary.days)
        places = [context.named_place]
    else:
        places = _list_places(itinerary, day, context, revision.replacement_label)
        same_role_places = [place for place in places if stop.role in place.roles]
        places = same_role_places or (places if revision.replacement_label else [])

    new_day = _exchange_stop(day, stop, places, itinerary.preferences)
    if new_day is None and context.named_place:
        raise RefusalError(explain_misfit(context.named_place, [day]))
    if new_day is None:
        raise RefusalError(
            f"I know nothing else like that which is open and fits in place of {stop.place.name}.",
            [f"Remove {stop.place.name}"],
        )
    [new_stop] = new_day.list_stops_absent_from(day)
    if context.named_place:
        new_day = new_day.replace_stop(new_stop, replace(new_stop, is_must_see=True))
    return Outcome(
        itinerary.replace_day(new_day).reject_stops([stop]),
        f"I swapped {stop.place.name} for {new_stop.place.name} "
        f"on day {itinerary.get_day_number(day)}.",
    )


def add_place(itinerary: Itinerary, revision: AddPlace, context: RevisionContext) -> Outcome:
    days = select_days(itinerary, revision.day)
    if place := context.named_place:
        _require_addable(itinerary, place, days)
        new_day = _add_named_place(itinerary, place, days)
        # Adding a place to another day moves it.
        for day in itinerary.days:
            old_stops = [stop for stop in day.upcoming_stops if stop.place.id == place.id]
            itinerary = itinerary.replace_day(day.remove_stops(old_stops))
    else:
        new_day = _add_best_place(itinerary, days, context, revision.label)

    day_number = itinerary.get_day_number(new_day)
    old_day = itinerary.days[day_number - 1]
    [new_stop] = new_day.list_stops_absent_from(old_day)
    at_time = f" at {format_minute(new_stop.span.start)}" if new_stop.span else ""
    summary = f"I added {new_stop.place.name} on day {day_number}{at_time}"
    if displaced_stops := old_day.list_stops_absent_from(new_day):
        summary += f", in place of {join_words(stop.place.name for stop in displaced_stops)}"
    return Outcome(itinerary.replace_day(new_day), f"{summary}.")


def _require_addable(itinerary: Itinerary, place: TripPlace, days: Sequence[Day]) -> None:
    if is_unsuitable_for_children(place, itinerary.preferences):
        raise RefusalError(f"{place.name} isn’t a place for children, so I’ve left it out.")
    for day in days:
        if any(stop.place.name_key == place.name_key for stop in day.stops):
            raise RefusalError(f"{place.name} is already on day {itinerary.get_day_number(day)}.")


def _list_places(
    itinerary: Itinerary, day: Day, context: RevisionContext, label: str | None
) -> list[TripPlace]:
    if label is None:
        return list_offered_places(itinerary, day, context.candidates)
    places = list_unused_places(itinerary, day, context.candidates)
    return [place for place in places if label in place.labels]


def _exchange_stop(
    day: Day, stop: Stop, places: Sequence[TripPlace], preferences: TripPreferences
) -> Day | None:
    """Use the time of `stop` if any place fits there. Otherwise let the other stops move."""
    # A restaurant in the time of a sight would be a second lunch or dinner.
    gap_places = [place for place in places if stop.role in MEAL_ROLES or place.roles != MEAL_ROLES]
    if new_stop := find_replacement(day, stop, gap_places, preferences):
        return day.replace_stop(stop, new_stop)
    open_places = [place for place in places if is_visitable(place, day, preferences)]
    for place in find_gap(day, stop, preferences).rank_places(open_places)[:MAX_ATTEMPT_COUNT]:
        new_stop = Stop(place, get_replacement_role(stop, place))
        new_day = insert_stop(day.remove_stops([stop]), new_stop, preferences)
        if new_day and len(new_day.stops) == len(day.stops):
            return new_day
    return None


def _add_named_place(itinerary: Itinerary, place: TripPlace, days: Sequence[Day]) -> Day:
    city = find_nearest_trip_city(place, itinerary.cities)
    city_days = [day for day in days if day.city.id == city.id]
    if not city_days:
        raise RefusalError(f"{place.name} is in {city.name}, and you aren’t there then.")
    if new_day := insert_place(place, city_days, itinerary.preferences, is_must_see=True):
        return new_day
    raise RefusalError(explain_misfit(place, city_days))


def _add_best_place(
    itinerary: Itinerary, days: Sequence[Day], context: RevisionContext, label: str | None
) -> Day:
    preferences = itinerary.preferences

    def compute_net_score(choice: tuple[TripPlace, Day]) -> float:
        detour_cost = DETOUR_COST_PER_METER * measure_day_distance(*choice)
        return score_place(choice[0], preferences) - detour_cost

    choices = [
        (place, day)
        for day in days
        for place in _list_places(itinerary, day, context, label)
        if label or place.roles != MEAL_ROLES
    ]
    open_choices = (
        (place, day)
        for place, day in sorted(choices, key=compute_net_score, reverse=True)
        if is_visitable(place, day, preferences)
    )
    for place, day in islice(open_choices, MAX_ATTEMPT_COUNT):
        if new_day := insert_place(place, [day], preferences, is_must_see=False):
            return new_day
    raise RefusalError("I know nothing else like that which is open and suits this trip.")
