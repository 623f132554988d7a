"""Words the net difference between two versions of a trip."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from roamlark.trip_planner.itinerary import Itinerary
from roamlark.trip_planner.notes import iterate_day_notes, iterate_timing_notes
from roamlark.trip_planner.outcome import Outcome
from roamlark.trip_planner.revisions import (
    AddDays,
    ChangeLogistics,
    ClearTime,
    MoveDates,
    RedoDay,
    RemoveDay,
    ResizeStop,
    Revision,
    SwapDays,
)
from roamlark.trip_planner.wording import (
    describe_date,
    describe_slot,
    describe_stays,
    join_words,
    summarize_names,
)

# The summaries of these revisions list no stops, so a later revision cannot outdate them.
LastingRevision = (
    AddDays | RemoveDay | SwapDays | MoveDates | ChangeLogistics | ClearTime | RedoDay | ResizeStop
)


def combine_outcomes(itinerary: Itinerary, steps: Sequence[tuple[Revision, Outcome]]) -> Outcome:
    """Return one outcome for revisions that were applied to `itinerary` one after another."""
    last_outcome = steps[-1][1]
    if len(steps) == 1:
        return last_outcome
    revised = last_outcome.itinerary
    requested_ids = {outcome.subject.id for _, outcome in steps if outcome.subject}
    sentences = [outcome.summary for item, outcome in steps if isinstance(item, LastingRevision)]
    if sum(isinstance(item, AddDays | RemoveDay | MoveDates) for item, _ in steps) > 1:
        sentences = [
            f"It’s now {describe_stays(revised.days)} from {describe_date(revised.days[0].date)}.",
            *(outcome.summary for item, outcome in steps if isinstance(item, ChangeLogistics)),
        ]
    sentences += _describe_stop_changes(itinerary, revised, requested_ids)
    summary = " ".join(dict.fromkeys(sentences)) or last_outcome.summary
    return Outcome(
        revised, summary, list_change_notes(itinerary, revised), subject=last_outcome.subject
    )


def list_change_notes(itinerary: Itinerary, revised: Itinerary) -> list[str]:
    """Return what falls short in `revised` and did not in `itinerary`."""
    old_days_by_id = {day.id: day for day in itinerary.days}
    days = [
        day
        for day in revised.days
        if revised.preferences != itinerary.preferences
        or day.id not in old_days_by_id
        or day.list_stops_absent_from(old_days_by_id[day.id])
    ]
    old_days = [old_days_by_id[day.id] for day in days if day.id in old_days_by_id]
    old_notes = {*iterate_timing_notes(itinerary), *iterate_day_notes(itinerary, old_days)}
    new_notes = [*iterate_timing_notes(revised), *iterate_day_notes(revised, days)]
    notes = [note for note in new_notes if note not in old_notes]
    if lost_names := _list_lost_must_sees(itinerary, revised):
        notes.append(f"That leaves out {join_words(lost_names)}, which you asked for.")
    if _get_ride_dates(revised) != _get_ride_dates(itinerary):
        notes.append("Your rides keep their pickup times, so check that they still suit you.")
    return notes


def _get_ride_dates(itinerary: Itinerary) -> dict[UUID, date]:
    days = itinerary.days
    return {item.item_id: day.date for day in days for item in day.fixed_items if item.is_ride}


def _describe_stop_changes(
    itinerary: Itinerary, revised: Itinerary, requested_ids: set[str]
) -> list[str]:
    """Days that were added or removed are left out, because another sentence covers them."""
    day_ids = {day.id for day in itinerary.days} & {day.id for day in revised.days}
    old_slots = {stop.key: (day.id, stop.span) for day in itinerary.days for stop in day.stops}
    new_keys = {stop.key for stop in revised.stops}
    removed = [
        stop.place.name
        for day in itinerary.days
        for stop in day.stops
        if day.id in day_ids and stop.key not in new_keys
    ]
    added, moved = [], []
    for number, day in enumerate(revised.days, start=1):
        for stop in day.stops:
            is_requested = stop.place.id in requested_ids or stop.has_requested_time
            if stop.key not in old_slots and (is_requested or day.id in day_ids):
                added.append(f"{stop.place.name} ({describe_slot(number, stop)})")
            elif is_requested and old_slots[stop.key] != (day.id, stop.span):
                moved.append(f"{stop.place.name} to {describe_slot(number, stop)}")
    changes = {"took out": removed, "added": added, "moved": moved}
    return [f"I {verb} {summarize_names(names)}." for verb, names in changes.items() if names]


def _list_lost_must_sees(itinerary: Itinerary, revised: Itinerary) -> list[str]:
    name_keys = {*(stop.place.name_key for stop in revised.stops), *revised.rejected_name_keys}
    return [
        stop.place.name
        for stop in itinerary.stops
        if stop.is_must_see and stop.place.name_key not in name_keys
    ]
