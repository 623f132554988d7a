"""Applies any revision, then brings the titles and notes up to date."""

from collections.abc import Callable
from dataclasses import replace
from typing import Any

from roamlark.trip_planner import revisions
from roamlark.trip_planner.itinerary import Itinerary
from roamlark.trip_planner.notes import iterate_day_notes, iterate_timing_notes
from roamlark.trip_planner.outcome import Outcome
from roamlark.trip_planner.revising import (
    additions,
    conditions,
    dates,
    logistics,
    moves,
    pace,
    stops,
)
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.titles import build_trip_title, retitle_day
from roamlark.trip_planner.wording import join_words

HANDLERS: dict[type, Callable[[Itinerary, Any, RevisionContext], Outcome]] = {
    revisions.ChangePace: pace.change_pace,
    revisions.RedoDay: pace.redo_day,
    revisions.SwapStop: stops.swap_stop,
    revisions.RemoveStop: stops.remove_stop,
    revisions.AddPlace: additions.add_place,
    revisions.MoveStop: moves.move_stop,
    revisions.ExchangeStops: moves.exchange_stops,
    revisions.ResizeStop: moves.resize_stop,
    revisions.LimitStops: conditions.limit_stops,
    revisions.ClearTime: logistics.clear_time,
    revisions.AddDays: dates.add_days,
    revisions.RemoveDay: dates.remove_day,
    revisions.SwapDays: dates.swap_days,
    revisions.MoveDates: dates.move_dates,
    revisions.MakeCheaper: conditions.make_cheaper,
    revisions.MoveIndoors: conditions.move_indoors,
    revisions.AddPreferences: conditions.add_preferences,
    revisions.ChangeLogistics: logistics.change_logistics,
}


def apply_revision(
    itinerary: Itinerary, revision: revisions.Revision, context: RevisionContext
) -> Outcome:
    outcome = HANDLERS[type(revision)](itinerary, revision, context)
    revised = _update_titles(itinerary, outcome.itinerary)

    old_keys = {stop.key for stop in itinerary.stops}
    old_day_ids = {day.id for day in itinerary.days}
    has_new_needs = isinstance(revision, revisions.AddPreferences) and bool(
        revision.diets or revision.needs_wheelchair_access
    )
    affected_days = [
        day
        for day in revised.days
        if has_new_needs
        or day.id not in old_day_ids
        or any(stop.key not in old_keys for stop in day.stops)
    ]
    old_timing_notes = set(iterate_timing_notes(itinerary))
    timing_notes = (note for note in iterate_timing_notes(revised) if note not in old_timing_notes)
    affected_ids = {day.id for day in affected_days}
    old_day_notes = set(
        iterate_day_notes(itinerary, [day for day in itinerary.days if day.id in affected_ids])
    )
    day_notes = (
        note for note in iterate_day_notes(revised, affected_days) if note not in old_day_notes
    )
    notes = [*outcome.notes, *timing_notes, *day_notes]
    if lost_names := _list_lost_must_sees(itinerary, revised):
        notes.append(f"That leaves out {join_words(lost_names)}, which you asked for.")
    return replace(outcome, itinerary=revised, notes=notes)


def _update_titles(itinerary: Itinerary, revised: Itinerary) -> Itinerary:
    """Retitle the days whose sights changed, and the trip unless its owner named it."""
    old_sights_by_day_id = {day.id: set(day.sights) for day in itinerary.days}
    for day in revised.days:
        if set(day.sights) != old_sights_by_day_id.get(day.id):
            revised = retitle_day(revised, day)
    if itinerary.title == build_trip_title(itinerary):
        return replace(revised, title=build_trip_title(revised))
    return revised


def _list_lost_must_sees(itinerary: Itinerary, revised: Itinerary) -> list[str]:
    name_keys = {*(stop.place.name_key for stop in revised.stops), *revised.rejected_name_keys}
    return [
        stop.place.name
        for stop in itinerary.stops
        if stop.is_must_see and stop.place.name_key not in name_keys
    ]
