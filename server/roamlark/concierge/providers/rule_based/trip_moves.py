"""Reads a clause as a change to the day, the start or the length of a stop."""

import datetime as dt
from functools import partial

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_references import (
    build_selector,
    find_stop,
    list_matching_stops,
)
from roamlark.concierge.providers.rule_based.trip_times import read_start_range
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb
from roamlark.concierge.understanding.trip_subjects import Subject
from roamlark.trip_planner.requests import Meal
from roamlark.trip_planner.revisions import (
    MAX_VISIT_MINUTES,
    ExchangeStops,
    MoveStop,
    ResizeStop,
)

LONGER_VISIT_FACTOR = 1.5
MIN_VISIT_MINUTES = 15


def read_move(clause: TripClause, subject: Subject, state: DialogueState) -> MoveStop | None:
    if not _allows_move(clause, subject):
        return None
    utterance = clause.utterance
    origin_day, target_day = _read_move_days(clause, subject, state)
    selector = build_selector(subject, origin_day, state)
    is_today = selector.day == state.local_time.date()
    is_one_day = origin_day or state.discussed_date or is_today or subject.is_pronoun
    if subject.meal and (utterance.contains("every_day") or not is_one_day):
        selector = selector.model_copy(update={"day": None})
    stops = list_matching_stops(selector, state)

    # In "dinner on Friday night", the part of the day is no new time.
    has_new_time = clause.times or utterance.contains_any("later_start", "earlier_start")
    keeps_time = subject.meal and not has_new_time
    start_range = None if keeps_time else read_start_range(clause, state, next(iter(stops), None))
    # The planner knows other names of a stop, so "move X" need not match one here.
    may_be_stop = stops or (clause.verb == Verb.MOVE and not subject.is_pronoun)
    if may_be_stop and (start_range or target_day):
        return MoveStop(stop=selector, day=target_day, start_range=start_range)
    return None


def read_resize(clause: TripClause, subject: Subject, state: DialogueState) -> ResizeStop | None:
    utterance, minutes = clause.utterance, clause.visit_minutes
    direction = utterance.contains("longer_visit") - utterance.contains("shorter_visit")
    selector = build_selector(subject, clause.first_date, state)
    stops = list_matching_stops(selector, state)
    if not (stops and (direction or minutes)) or utterance.contains_any(
        "later_start", "earlier_start"
    ):
        return None
    if minutes is None or utterance.contains("length_complaint"):
        minutes = round(stops[0].visit_minutes * LONGER_VISIT_FACTOR**direction)
    elif direction and utterance.contains("length_difference"):
        minutes = stops[0].visit_minutes + direction * minutes
    return ResizeStop(
        stop=selector, visit_minutes=min(max(minutes, MIN_VISIT_MINUTES), MAX_VISIT_MINUTES)
    )


def read_exchange(clause: TripClause, state: DialogueState) -> ExchangeStops | None:
    """Read "swap the Louvre and the Orsay", in which both are stops of the trip."""
    subjects = [subject for subject in [*clause.subjects, *clause.replacements] if subject.stops]
    if {subject.meal for subject in [*clause.subjects, *clause.replacements]} == set(Meal):
        subjects = [Subject(meal=meal) for meal in Meal]
    if clause.utterance.contains("first_two_stops"):
        subjects = [Subject(position=1), Subject(position=2)]
    has_other_replacement = any(
        not (subject.stops or subject.meal) for subject in clause.replacements
    )
    if len(subjects) != 2 or has_other_replacement or not clause.utterance.contains("day_exchange"):
        return None
    first, second = (build_selector(item, clause.first_date, state) for item in subjects)
    return ExchangeStops(first_stop=first, second_stop=second)


def find_anchor_day(clause: TripClause, state: DialogueState) -> dt.date | None:
    anchor = find_stop(clause.anchor, clause, state)
    return anchor.date if anchor and clause.anchor and not clause.anchor.meal else None


def _read_move_days(
    clause: TripClause, subject: Subject, state: DialogueState
) -> tuple[dt.date | None, dt.date | None]:
    """Return the day that `subject` is on, and the day that it goes to."""
    origin_day = target_day = None
    for day in clause.days:
        has_prefix = partial(clause.utterance.has_prefix, day.span[0])
        is_origin = has_prefix("origin_day_prefix") or subject.meal or subject.position
        if has_prefix("target_day_prefix"):
            origin_day, target_day = origin_day or target_day, day.date
        elif is_origin or target_day:
            origin_day = day.date
        else:
            target_day = day.date
    return origin_day, target_day or find_anchor_day(clause, state)


def _allows_move(clause: TripClause, subject: Subject) -> bool:
    utterance = clause.utterance
    if clause.verb == Verb.MOVE:
        return True
    if subject.term and not utterance.has_prefix(subject.span[0], "known_stop_prefix"):
        return False
    if clause.verb == Verb.SWAP:
        return utterance.contains("move_destination")
    if clause.verb:
        return clause.verb in (Verb.ADD, Verb.WISH)
    has_other_words = len(clause.subjects) > 1 or utterance.list_unparsed_words()
    is_remark = has_other_words or utterance.contains_any("nearby_word", "stop_remark")
    return not is_remark or utterance.contains("time_complaint")
