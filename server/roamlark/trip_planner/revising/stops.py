"""Revisions that remove or replace a single stop."""

from collections.abc import Sequence
from dataclasses import replace

from roamlark.trip_planner.itinerary import (
    MEAL_ROLES,
    Day,
    Itinerary,
    Stop,
    TripPlace,
)
from roamlark.trip_planner.new_trip import explain_misfit
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.revising.additions import list_addable_places, require_addable
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revising.replacement import (
    find_gap,
    find_replacement,
    get_replacement_role,
)
from roamlark.trip_planner.revising.selection import select_stop, select_stops
from roamlark.trip_planner.revisions import RemoveStop, SwapStop
from roamlark.trip_planner.scheduling.insertion import (
    MAX_ATTEMPT_COUNT,
)
from roamlark.trip_planner.scheduling.rearranging import insert_stop
from roamlark.trip_planner.scheduling.windows import is_visitable
from roamlark.trip_planner.wording import describe_day_numbers, describe_label, summarize_names


def remove_stop(itinerary: Itinerary, revision: RemoveStop, context: RevisionContext) -> Outcome:
    if revision.removes_every_match:
        matches = select_stops(itinerary, revision.stop)
    else:
        matches = [select_stop(itinerary, revision.stop, "Remove")]
    stops = [stop for _, stop in matches]
    names = summarize_names([stop.place.name for stop in stops])
    day_numbers = sorted({itinerary.get_day_number(day) for day, _ in matches})
    days = tuple(day.remove_stops(stops) for day in itinerary.days)
    summary = f"I took {names} off {describe_day_numbers(day_numbers)}."
    return Outcome(replace(itinerary, days=days).reject_stops(stops), summary)


def swap_stop(itinerary: Itinerary, revision: SwapStop, context: RevisionContext) -> Outcome:
    label = revision.replacement_label
    replacement = describe_label(label) if label else revision.replacement_name
    day, stop = select_stop(
        itinerary, revision.stop, "Swap", f"for {replacement}" if replacement else ""
    )
    if context.named_place:
        require_addable(
            itinerary, context.named_place, [f"Remove {stop.place.name}", f"Swap {stop.place.name}"]
        )
        places = [] if day.has_visited(context.named_place) else [context.named_place]
    else:
        places = list_addable_places(itinerary, day, context, revision.replacement_label)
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
        subject=new_stop.place,
    )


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
