"""Reads one clause as changes to whole days of a trip."""

import datetime as dt
from collections.abc import Iterator

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_references import (
    find_discussed_date,
    list_matching_stops,
)
from roamlark.concierge.providers.rule_based.trip_stop_subjects import list_stop_subjects
from roamlark.concierge.providers.rule_based.trip_times import (
    read_daily_hours,
    read_free_range,
    read_start_range,
)
from roamlark.concierge.tools.schedule import END_OF_NIGHT
from roamlark.concierge.understanding.quantities import parse_amount
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb
from roamlark.places.categories import Category
from roamlark.trip_planner.minutes import convert_to_minute
from roamlark.trip_planner.requests import LAST_MINUTE_TIME, TimeRange
from roamlark.trip_planner.revisions import (
    AddPlace,
    ChangeLogistics,
    ChangePace,
    ClearTime,
    MakeCheaper,
    MoveIndoors,
    MoveStop,
    RedoDay,
    RemoveDay,
    RemoveStop,
    Revision,
    StopSelector,
    SwapDays,
)


def read_day_revisions(clause: TripClause, state: DialogueState) -> list[Revision]:
    if clause.verb == Verb.KEEP:
        return []
    if swap := _read_day_swap(clause, state):
        return [swap]
    default_day = None if clause.utterance.contains("every_day") else state.discussed_date
    if clause.utterance.contains_any("discussed_day", "repeated_complaint"):
        default_day = find_discussed_date(state)
    days: list[dt.date | None] = [*clause.dates] or [default_day]
    if (
        state.outline
        and clause.utterance.contains("indoors")
        and clause.utterance.contains("every_day")
    ):
        days = [*clause.dates] or [*state.outline.list_dates()]
    return [item for day in days for item in _read_changes(clause, day, state)]


def _read_day_swap(clause: TripClause, state: DialogueState) -> SwapDays | None:
    dates = clause.dates
    if clause.subjects or clause.verb is None or not clause.days or not state.outline:
        return None
    trip_dates = state.outline.list_dates()
    if position := clause.utterance.find_match("day_position"):
        dates = [*dates, trip_dates[-1 if position[0] == "last" else 0]]
    is_exchange = position or clause.utterance.contains("day_exchange")
    is_within_trip = all(day.is_trip_relative or day.date in trip_dates for day in clause.days)
    if (
        len(dates) == 2
        and is_exchange
        and (is_within_trip or not clause.utterance.contains("move_destination"))
    ):
        return SwapDays(first_day=dates[0], second_day=dates[1])
    return None


def _read_changes(clause: TripClause, day: dt.date | None, state: DialogueState) -> list[Revision]:
    if changes := [*_iterate_quality_changes(clause, day), *_iterate_hours(clause, day, state)]:
        return changes
    utterance, subjects = clause.utterance, list_stop_subjects(clause)
    time_range = read_free_range(clause)
    is_whole_day = time_range == TimeRange()
    is_negative = clause.verb in (Verb.REMOVE, Verb.REJECT)
    is_plain = not (subjects or utterance.list_unparsed_words() or len(clause.times) == 1)
    is_own_plan = utterance.contains("own_plan") and not any(item.name for item in subjects)
    if is_own_plan and day and (meal := next((item.meal for item in subjects if item.meal), None)):
        return [RemoveStop(stop=StopSelector(day=day, meal=meal))]
    is_free = (utterance.contains("free_time") and not subjects) or (
        is_own_plan and day and not is_whole_day
    )
    if is_free and (clause.dates or not is_whole_day or utterance.contains("rest_day")):
        return [ClearTime(day=day, time_range=time_range)]
    if is_plain and is_negative and not is_whole_day:
        return [ClearTime(day=day, time_range=time_range)]
    if not subjects and clause.verb == Verb.ADD and utterance.contains("unspecified_stop"):
        return [AddPlace(day=day, start_range=read_start_range(clause, state))]
    if is_plain and clause.dates and clause.verb == Verb.REMOVE:
        return [RemoveDay(day=day or -1)]

    labels = [
        item.label
        for item in subjects
        if item.label and item.term and not item.term.is_food_or_drink
    ]
    is_theme = bool(labels and clause.dates) and utterance.contains("day_theme")
    is_replaced = (
        is_plain
        and is_whole_day
        and len(clause.dates) == 1
        and clause.verb in (Verb.SWAP, Verb.REJECT)
    )
    if (
        utterance.contains("revision_redo")
        or is_theme
        or (is_replaced and not utterance.contains("move_destination"))
    ):
        return [RedoDay(day=day, interests=labels)]
    return []


def _iterate_quality_changes(clause: TripClause, day: dt.date | None) -> Iterator[Revision]:
    utterance, subjects = clause.utterance, list_stop_subjects(clause)
    if utterance.contains("indoors"):
        yield MoveIndoors(day=day)
    if match := utterance.restore().find_match("removed_count"):
        yield ChangePace(direction="slower", day=day, removed_count=parse_amount(match["amount"]))
    elif utterance.contains("revision_slower") and not utterance.contains("price_word"):
        yield ChangePace(direction="slower", day=day)
    elif utterance.contains("revision_faster"):
        yield ChangePace(direction="faster", day=day)
    if utterance.contains("revision_cheaper"):
        meals = [subject.meal for subject in subjects if subject.meal]
        is_about_food = bool(meals) or any(item.label == Category.RESTAURANT for item in subjects)
        yield MakeCheaper(
            day=day, keeps_sights=is_about_food, meal=meals[0] if len(meals) == 1 else None
        )


def _iterate_hours(
    clause: TripClause, day: dt.date | None, state: DialogueState
) -> Iterator[Revision]:
    """Read when `day`, or every day, starts and ends."""
    start, end = read_daily_hours(clause)
    if clause.visit_minutes and not clause.subjects and (start or clause.verb == Verb.MOVE):
        # "An hour later" counts from the first stop.
        first_stop = next(iter(list_matching_stops(StopSelector(day=day), state)), None)
        shifted_range = read_start_range(clause, state, first_stop)
        start = shifted_range.start if shifted_range else start
    if day is None and (start or end):
        yield ChangeLogistics(earliest_start_time=start, latest_end_time=end)
    if day and start:
        yield _build_day_start(day, start, state)
    if day and end:
        # "Back by 1 am" is the end of `day`, not its start.
        free_start = LAST_MINUTE_TIME if end < END_OF_NIGHT else end
        yield ClearTime(day=day, time_range=TimeRange(start=free_start))


def _build_day_start(day: dt.date, start: dt.time, state: DialogueState) -> Revision:
    selector = StopSelector(day=day, position=1)
    start_minutes = (stop.start_minute or 0 for stop in list_matching_stops(selector, state))
    if next(start_minutes, 0) > convert_to_minute(start):
        return MoveStop(stop=selector, start_range=TimeRange(start=start, end=start))
    return ClearTime(day=day, time_range=TimeRange(end=start))
