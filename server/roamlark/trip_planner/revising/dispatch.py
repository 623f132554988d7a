"""Applies any revision, then brings the titles and notes up to date."""

from collections.abc import Callable
from dataclasses import replace
from typing import Any

from roamlark.trip_planner import revisions
from roamlark.trip_planner.itinerary import Itinerary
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
from roamlark.trip_planner.revising.differences import list_change_notes
from roamlark.trip_planner.titles import build_trip_title, retitle_day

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

    notes = [*outcome.notes, *list_change_notes(itinerary, revised)]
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
