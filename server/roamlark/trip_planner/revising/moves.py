"""Revisions of the day, the start or the length of a stop."""

from collections.abc import Sequence

from roamlark.trip_planner.itinerary import Day, Itinerary, Role, Stop, find_nearest_trip_city
from roamlark.trip_planner.minutes import MINUTES_PER_DAY, Span, format_minute, round_down, round_up
from roamlark.trip_planner.new_trip import explain_misfit
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revising.selection import (
    select_day,
    select_stop,
    select_stops,
)
from roamlark.trip_planner.revisions import ExchangeStops, MoveStop, ResizeStop
from roamlark.trip_planner.scheduling.insertion import insert_on_best_day
from roamlark.trip_planner.scheduling.opening_times import list_known_spans
from roamlark.trip_planner.scheduling.rearranging import insert_timed_stop
from roamlark.trip_planner.scheduling.windows import list_start_spans
from roamlark.trip_planner.wording import (
    describe_day_numbers,
    describe_dropped_stops,
    describe_duration,
    describe_slot,
    describe_span,
    join_words,
)

MAX_SHIFT_MINUTES = 60


def move_stop(itinerary: Itinerary, revision: MoveStop, context: RevisionContext) -> Outcome:
    selector = revision.stop
    start_span = revision.start_range.span if revision.start_range else None
    if start_span and selector.meal and not (selector.day or selector.name or revision.day):
        return _move_daily_meals(itinerary, revision, start_span)
    target_day = select_day(itinerary, revision.day) if revision.day else None
    suffix = f"to day {itinerary.get_day_number(target_day)}" if target_day else ""
    if start_span:
        suffix = f"{suffix} at {format_minute(round_down(sum(start_span) / 2))}".strip()
    day, stop = select_stop(itinerary, selector, "Move", suffix)
    return _move_to_day(itinerary, day, stop, target_day or day, start_span)


def exchange_stops(
    itinerary: Itinerary, revision: ExchangeStops, context: RevisionContext
) -> Outcome:
    matches = [
        select_stop(itinerary, selector, "Move")
        for selector in (revision.first_stop, revision.second_stop)
    ]
    if matches[0] == matches[1]:
        raise RefusalError("Those are the same stop. Which two should I swap?")
    for day, stop in matches:
        itinerary = itinerary.replace_day(select_day(itinerary, day.date).remove_stops([stop]))
    summaries = []
    for (_, stop), (day, other_stop) in zip(matches, matches[::-1], strict=True):
        days = [select_day(itinerary, day.date)]
        new_day = insert_on_best_day(
            stop,
            days,
            itinerary.preferences,
            _find_similar_starts(other_stop, itinerary.preferences),
        )
        new_day = new_day or schedule_stop(itinerary, stop, days, None)
        summaries.append(f"I moved {stop.place.name} to {describe_insertion(itinerary, new_day)}.")
        itinerary = itinerary.replace_day(new_day)
    return Outcome(itinerary, " ".join(summaries))


def resize_stop(itinerary: Itinerary, revision: ResizeStop, context: RevisionContext) -> Outcome:
    minutes = round_up(revision.visit_minutes)
    day, stop = select_stop(itinerary, revision.stop, f"{minutes} minutes at")
    itinerary = itinerary.replace_day(other_stops_day := day.remove_stops([stop]))
    current_starts = [Span(stop.span.start, stop.span.start)] if stop.span else []
    new_days = [
        insert_timed_stop(other_stops_day, stop, itinerary.preferences, start_span, minutes)
        for start_span in [*current_starts, *[Span(0, MINUTES_PER_DAY)] * stop.place.is_sight]
    ]
    new_day = max(filter(None, new_days), key=lambda day: len(day.stops), default=None)
    if new_day is None:
        raise RefusalError(f"I couldn’t fit {minutes} minutes at {stop.place.name} into that day.")
    slot = describe_insertion(itinerary, new_day)
    summary = f"You now have {describe_duration(minutes)} at {stop.place.name}, on {slot}."
    return Outcome(itinerary.replace_day(new_day), summary, subject=stop.place)


def schedule_stop(
    itinerary: Itinerary, stop: Stop, days: Sequence[Day], start_span: Span | None
) -> Day:
    """Return the best of `days` with `stop` added, or raise the reason why it fits none."""
    place = stop.place
    city = find_nearest_trip_city(place, itinerary.cities)
    city_days = [day for day in days if day.city.id == city.id]
    if not city_days:
        raise RefusalError(f"{place.name} is in {city.name}, and you aren’t there then.")
    if new_day := insert_on_best_day(stop, city_days, itinerary.preferences, start_span):
        return new_day
    open_spans = list_known_spans(place, city_days[0].date)
    if start_span is None or open_spans == []:
        raise RefusalError(explain_misfit(place, city_days))
    hours = f" It’s open {join_words(map(describe_span, open_spans))}." if open_spans else ""
    raise RefusalError(f"I couldn’t fit {place.name} in at that time.{hours}")


def describe_insertion(itinerary: Itinerary, new_day: Day) -> str:
    """Describe the one stop that `new_day` has gained: "day 2 at 10:00, in place of MoMA"."""
    day_number = itinerary.get_day_number(new_day)
    old_day = itinerary.days[day_number - 1]
    [new_stop] = new_day.list_stops_absent_from(old_day)
    names = [stop.place.name for stop in old_day.list_stops_absent_from(new_day)]
    slot = describe_slot(day_number, new_stop)
    return f"{slot}, in place of {join_words(names)}" if names else slot


def _move_to_day(
    itinerary: Itinerary, day: Day, stop: Stop, target_day: Day, start_span: Span | None
) -> Outcome:
    name = stop.place.name
    if target_day.id == day.id and (start_span is None or _starts_within(stop, start_span)):
        slot = describe_slot(itinerary.get_day_number(day), stop)
        raise RefusalError(f"{name} is already on {slot}.")
    itinerary = itinerary.replace_day(day.remove_stops([stop]))
    target_day = itinerary.days[itinerary.get_day_number(target_day) - 1]
    if start_span is None and not stop.place.is_sight:
        # A lunch stays a lunch on its new day.
        start_span = _find_similar_starts(stop, itinerary.preferences)
    new_day = schedule_stop(itinerary, stop, [target_day], start_span)
    summary = f"I moved {name} to {describe_insertion(itinerary, new_day)}."
    return Outcome(itinerary.replace_day(new_day), summary, subject=stop.place)


def _move_daily_meals(itinerary: Itinerary, revision: MoveStop, start_span: Span) -> Outcome:
    matches = select_stops(itinerary, revision.stop)
    revised = itinerary
    moved_numbers, notes = [], []
    for day, stop in matches:
        if len(matches) == 1:
            return _move_to_day(itinerary, day, stop, day, start_span)
        if _starts_within(stop, start_span):
            continue
        try:
            revised = _move_to_day(revised, day, stop, day, start_span).itinerary
            moved_numbers.append(itinerary.get_day_number(day))
        except RefusalError as refusal:
            notes.append(refusal.reason)
    if not moved_numbers:
        raise RefusalError(
            " ".join(notes) or f"Every {revision.stop.meal} is already at that time."
        )
    if names := itinerary.list_names_absent_from(revised):
        notes.append(describe_dropped_stops(names))
    when = (
        format_minute(start_span.start)
        if start_span.start == start_span.end
        else f"start {describe_span(start_span)}"
    )
    summary = f"I moved {revision.stop.meal} to {when} on {describe_day_numbers(moved_numbers)}."
    return Outcome(revised, summary, notes)


def _find_similar_starts(stop: Stop, preferences: TripPreferences) -> Span | None:
    """Return the usual starts of a meal or a break, or those around the start of a sight."""
    if stop.role != Role.SIGHT:
        return next(iter(list_start_spans(stop.role, preferences)), None)
    return stop.span and Span(
        stop.span.start - MAX_SHIFT_MINUTES, stop.span.start + MAX_SHIFT_MINUTES
    )


def _starts_within(stop: Stop, start_span: Span) -> bool:
    return stop.span is not None and start_span.start <= stop.span.start <= start_span.end
