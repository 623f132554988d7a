"""Revisions that plan whole days again."""

from dataclasses import replace

from roamlark.trip_planner.itinerary import Day, Itinerary, Role
from roamlark.trip_planner.notes import iterate_interest_notes
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.requests import Pace
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revising.selection import select_days, select_one_day
from roamlark.trip_planner.revisions import ChangePace, RedoDay
from roamlark.trip_planner.scheduling.filling import fill_day
from roamlark.trip_planner.scheduling.quotas import (
    ORDINARY_SIGHT_EFFORT,
    build_meal_quota,
    build_quota,
    build_sight_quota,
    count_usage,
    get_daily_effort,
)
from roamlark.trip_planner.scheduling.rearranging import LOOSE_TIME_SCORE, list_kept_options
from roamlark.trip_planner.scheduling.routing import route_day
from roamlark.trip_planner.scheduling.scoring import score_place
from roamlark.trip_planner.wording import summarize_names

SLOWER_PACES = {Pace.PACKED: Pace.BALANCED, Pace.BALANCED: Pace.RELAXED, Pace.RELAXED: Pace.RELAXED}
FASTER_PACES = {Pace.RELAXED: Pace.BALANCED, Pace.BALANCED: Pace.PACKED, Pace.PACKED: Pace.PACKED}


def change_pace(itinerary: Itinerary, revision: ChangePace, context: RevisionContext) -> Outcome:
    is_slower = revision.direction == "slower"
    paces = SLOWER_PACES if is_slower else FASTER_PACES
    revised = itinerary.replace_preferences(pace=paces[itinerary.preferences.pace])
    days = select_days(itinerary, revision.day)
    for day in days:
        new_day = (
            _remove_sights(revised, day, revision.removed_count)
            if is_slower
            else _add_sights(revised, day, context)
        )
        revised = revised.replace_day(new_day)
    if revision.day is not None or revision.removed_count:
        revised = replace(revised, preferences=itinerary.preferences)

    scope = f" on day {itinerary.get_day_number(days[0])}" if revision.day else ""
    if names := itinerary.list_names_absent_from(revised):
        summary = f"I took out {summarize_names(names)}{scope}, and gave the rest more time."
        return Outcome(revised, summary)
    if names := revised.list_names_absent_from(itinerary):
        return Outcome(revised, f"I kept everything and added {summarize_names(names)}{scope}.")
    if is_slower:
        raise RefusalError("That’s already as slow as I can make it. You can still remove a stop.")
    raise RefusalError("Nothing more that I know of fits in.", ["Add a day"])


def redo_day(itinerary: Itinerary, revision: RedoDay, context: RevisionContext) -> Outcome:
    day = select_one_day(itinerary, revision.day, "Redo day {}")
    day_number = itinerary.get_day_number(day)
    old_stops = [
        stop
        for stop in day.upcoming_stops
        if not stop.is_must_see and stop.place.labels.isdisjoint(revision.interests)
    ]
    cleared_day = day.remove_stops(old_stops)
    old_sights = [stop for stop in old_stops if stop.role == Role.SIGHT]
    itinerary = itinerary.replace_day(cleared_day).reject_stops(old_sights)
    interests = revision.interests or itinerary.preferences.interests
    new_day = fill_day(
        itinerary.replace_preferences(interests=interests), cleared_day, context.candidates
    )
    if len(new_day.sights) <= len(cleared_day.sights):
        raise RefusalError(
            f"I know no other sights in {day.city.name} that fit day {day_number}, "
            "so I’ve left it as it is."
        )
    return Outcome(
        itinerary.replace_day(new_day),
        f"Here’s a different day {day_number}.",
        list(iterate_interest_notes(new_day.stops, revision.interests, itinerary.preferences)),
    )


def _remove_sights(itinerary: Itinerary, day: Day, removed_count: int | None) -> Day:
    """Drop the weakest sights down to the pace, and at least one. Then spread out the rest."""
    preferences = itinerary.preferences
    weakest_first = sorted(
        (stop for stop in day.upcoming_stops if stop.role == Role.SIGHT and not stop.is_must_see),
        key=lambda stop: score_place(stop.place, preferences),
    )
    effort = count_usage(day.stops)[Role.SIGHT]
    max_effort = min(get_daily_effort(preferences), effort - 1)
    if removed_count:
        weakest_first, max_effort = weakest_first[:removed_count], 0
    slow_day = day
    while effort > max_effort and weakest_first and len(slow_day.sights) > 1:
        slow_day = slow_day.remove_stops([weakest_first.pop(0)])
        effort = count_usage(slow_day.stops)[Role.SIGHT]
    if slow_day == day:
        return day
    options = list_kept_options(slow_day, preferences, time_score=-LOOSE_TIME_SCORE)
    quota = build_meal_quota(slow_day) | build_sight_quota(effort)
    spread_day = route_day(slow_day, options, quota, preferences)
    return spread_day if len(spread_day.stops) == len(slow_day.stops) else slow_day


def _add_sights(itinerary: Itinerary, day: Day, context: RevisionContext) -> Day:
    preferences = itinerary.preferences
    effort = count_usage(day.stops)[Role.SIGHT] + ORDINARY_SIGHT_EFFORT
    quota = build_quota(max(effort, get_daily_effort(preferences)), preferences)
    new_day = fill_day(itinerary, day, context.candidates, quota=quota, time_score=LOOSE_TIME_SCORE)
    has_more = len(new_day.stops) > len(day.stops) and not day.list_stops_absent_from(new_day)
    return replace(new_day, lacks_sights=False) if has_more else day
