"""Builds the arguments of `get_trip` for a question about particular stops."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_references import (
    build_selector,
    find_stop,
    list_clauses,
    list_matching_stops,
)
from roamlark.concierge.providers.rule_based.trip_stop_subjects import NON_STOP_LABELS
from roamlark.concierge.providers.rule_based.trip_times import FIRST_VISIT_HOUR
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.trip_clauses import TripClause
from roamlark.concierge.understanding.trip_subjects import Subject
from roamlark.trip_planner.minutes import convert_to_minute


def build_stop_lookup(request: ParsedRequest, state: DialogueState) -> TripLookup | None:
    """Read "is the Louvre in there?", "which museums do we see?" and "what's after lunch?"."""
    clauses = list_clauses(request, state)
    if any(
        clause.is_command and not clause.is_question for clause in clauses
    ) or request.utterance.contains_any("topic_hours", "ride_request"):
        return None
    for clause in clauses:
        utterance = clause.utterance
        if lookup := _build_neighbor_lookup(clause, state):
            return lookup
        if lookup := _build_position_lookup(clause, state):
            return lookup
        subjects = [item for item in clause.subjects if item.label not in NON_STOP_LABELS]
        subject = max(subjects, key=lambda item: (bool(item.stops), bool(item.term)), default=None)
        if subject is None or subject.position:
            continue
        is_about_slot = (
            subject.stops and utterance.contains("slot_question") and not request.place.topics
        )
        is_asked = clause.is_question and (
            is_about_slot or utterance.contains("trip_question_stop")
        )
        is_definite = subject.name or utterance.has_prefix(subject.span[0], "known_stop_prefix")
        is_queried = utterance.contains("stop_query") and is_definite and not clause.dates
        if is_asked or (
            is_queried and (state.follows_trip_answer or (subject.stops and clause.is_question))
        ):
            date = None if subject.name else clause.first_date
            return TripLookup(
                stop_name=subject.name, label=subject.label, meal=subject.meal, date=date
            )
    return None


def _build_position_lookup(clause: TripClause, state: DialogueState) -> TripLookup | None:
    subject = next((subject for subject in clause.subjects if subject.position), None)
    stop = find_stop(subject, clause, state)
    if clause.times and not clause.subjects and clause.utterance.contains("time_slot_question"):
        minute = convert_to_minute(clause.times[0].resolve(first_hour=FIRST_VISIT_HOUR))
        stops = list_matching_stops(build_selector(Subject(), clause.first_date, state), state)
        stop = next(
            (item for item in stops if (item.start_minute or 0) + item.visit_minutes > minute), None
        )
    is_asked = clause.utterance.contains("position_question")
    return TripLookup(date=stop.date, stop_name=stop.name) if stop and is_asked else None


def _build_neighbor_lookup(clause: TripClause, state: DialogueState) -> TripLookup | None:
    anchor = find_stop(clause.anchor, clause, state)
    if not (
        anchor
        and clause.anchor
        and state.outline
        and clause.utterance.contains("neighbor_question")
    ):
        return None
    stops = [stop for stop in state.outline.stops if stop.date == anchor.date]
    is_after = clause.utterance.has_prefix(clause.anchor.span[0], "following_prefix")
    index = stops.index(anchor) + (1 if is_after else -1)
    return TripLookup(
        date=anchor.date, stop_name=stops[index].name if 0 <= index < len(stops) else None
    )
