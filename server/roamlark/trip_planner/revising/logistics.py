"""Revisions of the arrival, the departure, the daily start and end, free time and the hotel."""

from dataclasses import replace
from itertools import takewhile

from roamlark.trip_planner.itinerary import (
    Day,
    Itinerary,
    Role,
    Stop,
    TripPlace,
    find_nearest_trip_city,
)
from roamlark.trip_planner.minutes import MINUTES_PER_DAY, Span
from roamlark.trip_planner.notes import find_end_before_dinner
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revising.dates import has_more_time
from roamlark.trip_planner.revising.selection import select_days, select_one_day
from roamlark.trip_planner.revisions import ChangeLogistics, ClearTime
from roamlark.trip_planner.scheduling.day_bounds import apply_day_bounds, require_daily_hours
from roamlark.trip_planner.scheduling.filling import fill_day
from roamlark.trip_planner.scheduling.quotas import build_meal_quota
from roamlark.trip_planner.scheduling.rearranging import (
    MODERATE_TIME_SCORE,
    insert_timed_stop,
    list_kept_options,
)
from roamlark.trip_planner.scheduling.routing import find_departure, route_day
from roamlark.trip_planner.scheduling.scoring import measure_leg
from roamlark.trip_planner.scheduling.windows import find_current_window, get_day_start
from roamlark.trip_planner.wording import (
    describe_day_numbers,
    describe_dropped_stops,
    describe_span,
    join_words,
)


def change_logistics(
    itinerary: Itinerary, revision: ChangeLogistics, context: RevisionContext
) -> Outcome:
    preference_changes = revision.model_dump(
        include=set(TripPreferences.model_fields), exclude_none=True, by_alias=False
    )
    revised = replace(
        itinerary.replace_preferences(**preference_changes),
        arrival_time=revision.arrival_time or itinerary.arrival_time,
        departure_time=revision.departure_time or itinerary.departure_time,
    )
    require_daily_hours(revised.preferences)
    if hotel := context.named_place:
        revised = _set_hotel(revised, hotel)
    revised = apply_day_bounds(revised, revised.days[0].date, context.now)

    preferences = revised.preferences
    dropped_stops: list[Stop] = []
    for old_day, day in zip(itinerary.days, revised.days, strict=True):
        if has_more_time(day, old_day):
            new_day = fill_day(revised, day, context.candidates)
        else:
            new_day = _refit_day(day, preferences)
        if get_day_start(preferences) < get_day_start(itinerary.preferences):
            new_day = _start_earlier(new_day, preferences)
        dropped_stops += day.list_stops_absent_from(new_day)
        revised = revised.replace_day(new_day)
    if find_end_before_dinner(revised):
        # Another note explains the dinners.
        dropped_stops = [stop for stop in dropped_stops if stop.role != Role.DINNER]
    names = [stop.place.name for stop in dropped_stops]
    notes = [describe_dropped_stops(names)] if names else []
    return Outcome(revised, _summarize_change(revision, hotel), notes)


def clear_time(itinerary: Itinerary, revision: ClearTime, context: RevisionContext) -> Outcome:
    span = revision.time_range.span
    days = select_days(itinerary, revision.day)
    if span == Span(0, MINUTES_PER_DAY):
        days = [select_one_day(itinerary, revision.day, "Keep day {} free")]
    revised = (
        itinerary.replace_preferences(free_time=revision.time_range) if len(days) > 1 else itinerary
    )
    for day in days:
        cleared_day = replace(day, cleared_spans=(*day.cleared_spans, span))
        revised = revised.replace_day(_refit_day(cleared_day, itinerary.preferences))
    day_numbers = describe_day_numbers(list(map(itinerary.get_day_number, days)))
    names = itinerary.list_names_absent_from(revised)
    return Outcome(
        revised,
        f"I’m keeping {day_numbers} free {describe_span(span)}.",
        [describe_dropped_stops(names)] if names else [],
    )


def _start_earlier(day: Day, preferences: TripPreferences) -> Day:
    """Open `day` with the first of its morning sights that is open at the new start."""
    origin, start_minute = find_departure(day, preferences)
    for stop in takewhile(lambda stop: stop.role == Role.SIGHT, day.upcoming_stops):
        minute = start_minute + measure_leg(origin, stop.place, preferences).minutes
        new_day = insert_timed_stop(
            day.remove_stops([stop]), stop, preferences, Span(minute, minute)
        )
        if new_day and len(new_day.stops) == len(day.stops):
            return new_day
    return day


def _refit_day(day: Day, preferences: TripPreferences) -> Day:
    """Retime or drop the stops that no longer fit `day`."""
    if _is_feasible(day, preferences):
        return day
    options = list_kept_options(day, preferences, MODERATE_TIME_SCORE)
    return route_day(day, options, build_meal_quota(day), preferences)


def _set_hotel(itinerary: Itinerary, hotel: TripPlace) -> Itinerary:
    if any(day.saved_item_ids for day in itinerary.days):
        raise RefusalError(
            f"To make {hotel.name} your hotel, tap Add to Plan on its card.",
            [f"Tell me about {hotel.name}"],
        )
    city = find_nearest_trip_city(hotel, itinerary.cities)
    days = (replace(day, hotel=hotel) if day.city == city else day for day in itinerary.days)
    return replace(itinerary, days=tuple(days))


def _is_feasible(day: Day, preferences: TripPreferences) -> bool:
    origin, start_minute = find_departure(day, preferences)
    return all(
        find_current_window(stop, day)
        and stop.span.start >= start_minute + measure_leg(origin, stop.place, preferences).minutes
        for stop in day.upcoming_stops
        if stop.span
    )


def _summarize_change(revision: ChangeLogistics, hotel: TripPlace | None) -> str:
    times_by_phrase = {
        "your arrival at": revision.arrival_time,
        "your departure at": revision.departure_time,
        "a start no earlier than": revision.earliest_start_time,
        "being back by": revision.latest_end_time,
    }
    changes = [f"{phrase} {time:%H:%M}" for phrase, time in times_by_phrase.items() if time]
    if hotel:
        changes.append(f"your stay at {hotel.name}")
    sentences = [f"Noted: a party of {revision.party_size}."] if revision.party_size else []
    if changes:
        sentences.append(f"I fitted the trip around {join_words(changes)}.")
    return " ".join(sentences) or "Nothing changed."
