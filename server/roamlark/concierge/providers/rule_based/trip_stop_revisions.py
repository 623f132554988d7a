"""Reads one clause as changes to the stops of a trip."""

import datetime as dt

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_additions import build_addition, is_addition
from roamlark.concierge.providers.rule_based.trip_moves import read_exchange, read_move, read_resize
from roamlark.concierge.providers.rule_based.trip_references import (
    build_selector,
    list_matching_stops,
)
from roamlark.concierge.providers.rule_based.trip_stop_subjects import list_stop_subjects
from roamlark.concierge.providers.rule_based.trip_times import (
    MEAL_START_RANGES,
    read_start_range,
)
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb
from roamlark.concierge.understanding.trip_subjects import Subject
from roamlark.concierge.understanding.vocabulary.terms import DIET_TAGS
from roamlark.places.categories import Category
from roamlark.trip_planner.revisions import (
    AddPlace,
    AddPreferences,
    LimitStops,
    RemoveStop,
    Revision,
    StopSelector,
    SwapStop,
)

MAX_DAILY_LIMIT = 9


def read_stop_revisions(clause: TripClause, state: DialogueState) -> list[Revision]:
    if exchange := read_exchange(clause, state):
        return [exchange]
    subjects, utterance = list_stop_subjects(clause), clause.utterance
    if not subjects:
        return []
    are_stops = all(subject.stops for subject in subjects)
    if are_stops and clause.dates and utterance.contains("only_stops"):
        return _remove_other_sights(clause, state)
    if len(subjects) > 1 and utterance.contains("shared_day") and not clause.dates:
        return _join_days(clause, subjects)
    if clause.verb == Verb.KEEP:
        return []
    if clause.replacements:
        return [_build_swap(clause, subjects[0], clause.replacements[0], state)]
    if change := _read_meal_change(clause, subjects, state):
        return [change]
    return [item for subject in subjects for item in _read_changes(clause, subject, state)]


def _join_days(clause: TripClause, subjects: list[Subject]) -> list[Revision]:
    """Bring `subjects` to the day of the first that the trip has."""
    day = next((stop.date for subject in subjects for stop in subject.stops), None)
    if clause.verb == Verb.REJECT:
        return []
    return [AddPlace(name=subject.name, label=subject.label, day=day) for subject in subjects]


def _remove_other_sights(clause: TripClause, state: DialogueState) -> list[Revision]:
    kept_stops = [stop for subject in clause.subjects for stop in subject.stops]
    sights = list_matching_stops(StopSelector(day=clause.dates[0], label="sight"), state)
    return [
        RemoveStop(stop=StopSelector(name=stop.name)) for stop in sights if stop not in kept_stops
    ]


def _build_swap(clause: TripClause, old: Subject, new: Subject, state: DialogueState) -> SwapStop:
    selector = build_selector(old, clause.first_date, state)
    return SwapStop(stop=selector, replacement_name=new.name, replacement_label=new.label)


def _read_meal_change(
    clause: TripClause, subjects: list[Subject], state: DialogueState
) -> Revision | None:
    """Read "let's have sushi for dinner" and "make lunch special"."""
    utterance = clause.utterance
    meal = next((subject for subject in subjects if subject.meal), None)
    if meal is None or meal.meal is None:
        return None
    selector = build_selector(meal, clause.first_date, state)
    is_wish = clause.verb in (Verb.ADD, Verb.WISH, Verb.SWAP) or utterance.contains(
        "replacement_marker"
    )
    is_search = utterance.contains("open_choice") and not clause.is_command
    venue = next(filter(_may_be_restaurant, subjects), None)
    if venue and is_wish and not is_search:
        is_one_meal = len(list_matching_stops(selector, state)) == 1
        if is_one_meal and not (clause.times or venue.stops):
            return _build_swap(clause, meal, venue, state)
        start_range = (
            read_start_range(clause, state) if clause.times else MEAL_START_RANGES[meal.meal]
        )
        return AddPlace(
            name=venue.name, label=venue.label, day=clause.first_date, start_range=start_range
        )
    if (is_wish or meal.is_pronoun) and utterance.contains("special_meal"):
        return SwapStop(stop=selector, replacement_label="fine_dining")
    return None


def _may_be_restaurant(subject: Subject) -> bool:
    if subject.term:
        return subject.term.tag is not None
    return subject.name is not None and all(
        Category.RESTAURANT in stop.labels for stop in subject.stops
    )


def _read_changes(clause: TripClause, subject: Subject, state: DialogueState) -> list[Revision]:
    days: list[dt.date | None] = [*clause.dates] or [None]
    label = None if subject.is_pronoun else subject.label
    if label and (changes := _read_kind_changes(clause, subject, label, days)):
        return changes
    if clause.verb == Verb.SWAP and _is_substitute(clause, subject):
        return [build_addition(clause, subject, days[0], state)]
    if change := read_resize(clause, subject, state) or read_move(clause, subject, state):
        return [change]
    if clause.verb in (Verb.REMOVE, Verb.REJECT, Verb.SWAP, Verb.SEEN):
        is_other_place = subject.is_pronoun and subject.name and not subject.stops
        return (
            [] if is_other_place else [_build_removal(clause, subject, day, state) for day in days]
        )
    if is_addition(clause, subject):
        return [build_addition(clause, subject, day, state) for day in days]
    return []


def _build_removal(
    clause: TripClause, subject: Subject, day: dt.date | None, state: DialogueState
) -> RemoveStop | SwapStop:
    """A sight that was seen before and a restaurant that is disliked get a replacement."""
    selector = build_selector(subject, day, state)
    is_meal = subject.meal or any(Category.RESTAURANT in stop.labels for stop in subject.stops)
    needs_replacement = (
        clause.verb == Verb.SWAP
        or (clause.verb == Verb.SEEN and not subject.meal)
        or (clause.verb == Verb.REJECT and is_meal and clause.utterance.contains("dislike"))
    )
    if needs_replacement:
        return SwapStop(stop=selector)
    return RemoveStop(stop=selector, removes_every_match=subject.is_plural)


def _is_substitute(clause: TripClause, subject: Subject) -> bool:
    """In "swap the afternoon for shopping", the only subject is the new one."""
    is_new = not (subject.stops or subject.meal or subject.position)
    return is_new and clause.utterance.has_prefix(subject.span[0], "substitute_prefix")


def _read_kind_changes(
    clause: TripClause, subject: Subject, label: str, days: list[dt.date | None]
) -> list[Revision]:
    """Read "fewer museums", "one museum a day" and "no museums"."""
    utterance, offset = clause.utterance, subject.span[0]
    if limit := utterance.restore().find_match("daily_limit"):
        count = min(int(limit["count"]), MAX_DAILY_LIMIT)
        return [
            LimitStops(
                label=label, day=day, max_count=count, is_per_day=utterance.contains("per_day")
            )
            for day in days
        ]
    if utterance.has_prefix(offset, "fewer_prefix") or utterance.contains("excess"):
        return [LimitStops(label=label, day=day) for day in days]
    is_one_stop = not subject.is_plural and utterance.has_prefix(offset, "single_stop_prefix")
    is_negative = clause.verb in (Verb.REMOVE, Verb.REJECT) or (
        clause.verb == Verb.SWAP and subject.is_plural
    )
    if is_one_stop or not is_negative or label in (*DIET_TAGS, Category.RESTAURANT):
        return []
    if clause.dates:
        return [LimitStops(label=label, day=day, max_count=0) for day in days]
    return [AddPreferences(exclusions=[label])]
