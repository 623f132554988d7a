"""Finds what a message asks of a trip that no revision reflects, so that the reply can name it."""

from dataclasses import replace

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_references import list_clauses
from roamlark.concierge.providers.rule_based.trip_revisions import read_clause, read_trip_facts
from roamlark.concierge.providers.rule_based.trip_stop_subjects import list_stop_subjects
from roamlark.concierge.understanding.parser import parse_request
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb
from roamlark.trip_planner.revisions import ClearTime, MakeCheaper


def list_unread_clauses(request: ParsedRequest, state: DialogueState) -> list[str]:
    """Return the clauses that ask for something and change nothing, as the user typed them."""
    state = replace(state, is_trip_topic=True)
    clauses = list_clauses(request, state)
    unread_clauses = [
        clause
        for clause in clauses
        if not (read_clause(clause, state) or read_trip_facts(clause.utterance.text, state))
    ]
    if len(unread_clauses) == len(clauses):
        # The message as a whole changed a city or amended the last revision.
        return []
    details = [text for clause in clauses for text in _list_unused_details(clause, state)]
    return details + [_get_clause_text(item) for item in unread_clauses if _is_request(item, state)]


def _list_unused_details(clause: TripClause, state: DialogueState) -> list[str]:
    """Return the kinds of places and their modifiers that the revisions of `clause` lack."""
    revisions = [
        item for item in read_clause(clause, state) if not isinstance(item, ClearTime | MakeCheaper)
    ]
    arguments = "".join(revision.model_dump_json() for revision in revisions)
    details = [
        subject.modifier
        if subject.label in arguments
        else clause.utterance.get_source(subject.span)
        for subject in [*list_stop_subjects(clause), *clause.replacements]
        if revisions and subject.label and not subject.is_pronoun
    ]
    return list(filter(None, details))


def _is_request(clause: TripClause, state: DialogueState) -> bool:
    if clause.is_question or clause.verb in (Verb.KEEP, Verb.SEEN):
        return False
    has_object = any(not subject.is_pronoun for subject in clause.subjects) or clause.times
    conditions = parse_request(
        clause.utterance.text, state.local_time.date()
    ).trip.unsupported_conditions
    return bool(conditions or (clause.verb and has_object))


def _get_clause_text(clause: TripClause) -> str:
    return clause.utterance.text.strip(" ,.!?-").removeprefix("and ").removeprefix("but ")
