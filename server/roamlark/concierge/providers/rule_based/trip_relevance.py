"""Decides whether a change is meant for the trip, or for the last search, table or ride."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_stop_subjects import list_stop_subjects
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.plan_items import PlanItemQuery
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.trip_planner.revisions import (
    AddPlace,
    AddPreferences,
    ChangeLogistics,
    ChangePace,
    ClearTime,
    LimitStops,
    RedoDay,
    RemoveDay,
    Revision,
    SwapDays,
)


def is_about_trip(clause: TripClause, revision: Revision, state: DialogueState) -> bool:
    """The further the conversation has moved from the trip, the more explicit a change must be."""
    if state.is_trip_topic or isinstance(state.last_query, PlanItemQuery):
        # On a trip in progress, "I want a spa" is a search.
        is_kind = isinstance(revision, AddPlace) and not revision.name
        is_search = is_kind and clause.verb == Verb.WISH and not clause.dates
        return state.outline is not None and (state.has_unsaved_draft or not is_search)

    has_day_number = any(day.is_trip_relative for day in clause.days)
    names_trip = has_day_number or clause.utterance.contains("own_trip")
    if state.outline is None:
        return names_trip and clause.is_command and not _has_pronoun(clause)
    is_on_trip = bool(clause.dates) and set(clause.dates) <= set(state.outline.list_dates())
    match revision:
        case ChangeLogistics():
            return not (follows_booking(state) or state.problem)
        case LimitStops() | SwapDays():
            return True
        case ChangePace() | ClearTime() | RedoDay() | RemoveDay():
            return (names_trip or is_on_trip) and clause.verb != Verb.REJECT
        case AddPreferences():
            return names_trip or clause.is_command
    if clause.names_stop and not isinstance(state.last_query, RideQuery):
        return clause.verb is not None or clause.utterance.contains_any(
            "longer_visit", "shorter_visit"
        )
    return (
        _is_dated_change(clause, state)
        if names_trip or is_on_trip
        else _is_undated_change(clause, state)
    )


def follows_booking(state: DialogueState) -> bool:
    query = state.last_query
    return isinstance(query, RideQuery) or (isinstance(query, Visit) and query.is_table_request)


def _is_dated_change(clause: TripClause, state: DialogueState) -> bool:
    """Tell "have it for dinner on Friday" from "move it to Friday", said of a table."""
    subjects = list_stop_subjects(clause)
    if clause.verb is None:
        return False
    if not subjects and not clause.utterance.contains("place_noun"):
        return True
    if _has_pronoun(clause) and any(subject.meal for subject in subjects):
        return True
    if clause.verb == Verb.WISH:
        return any(subject.name for subject in subjects) and not follows_booking(state)
    if clause.verb in (Verb.MOVE, Verb.SWAP) and (follows_booking(state) or _has_pronoun(clause)):
        return any(subject.stops for subject in subjects)
    return clause.is_command


def _is_undated_change(clause: TripClause, state: DialogueState) -> bool:
    """After a search, "add Lello" is about the trip, but "add outdoor seating" is not."""
    kinds = {subject.term.kind for subject in list_stop_subjects(clause) if subject.term}
    if kinds & {TermKind.FEATURE, TermKind.FOOD}:
        return False
    if isinstance(state.last_query, RideQuery):
        return clause.verb == Verb.REMOVE
    return clause.verb in (Verb.REMOVE, Verb.ADD) if follows_booking(state) else clause.is_command


def _has_pronoun(clause: TripClause) -> bool:
    return any(subject.is_pronoun for subject in clause.subjects)
